import { KEYS } from "#/api/keys";
import { profilesApi } from "#/api/profiles";

import { usePagedList, usePlaceholder } from "./usePagedList";

export const usePeopleSearch = (query) =>
  usePagedList(KEYS.profiles.named("search"), profilesApi.list, query, { placeholderData: usePlaceholder() });

/** `direction` is "followers" or "following". */
export const useFollows = (id, direction) =>
  usePagedList(KEYS.profiles.named("follows"), profilesApi.listFollows, { id, direction });
