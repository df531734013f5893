import { profilesApi } from "#/api/profiles";

import { usePagedList, usePlaceholder } from "./usePagedList";

export const usePeopleSearch = (query) =>
  usePagedList(["profiles", "search"], profilesApi.list, query, { placeholderData: usePlaceholder() });

/** `direction` is "followers" or "following". */
export const useFollows = (id, direction) =>
  usePagedList(["profiles", "follows"], profilesApi.listFollows, { id, direction });
