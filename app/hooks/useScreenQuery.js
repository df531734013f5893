import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { findListed } from "#/api/cache";

/** A query that rests while its screen is covered, and refreshes when that comes back into view. */
export const useScreenQuery = (options) => useQuery({ ...options, subscribed: useIsFocused() });

/** One record of a kind. With `opensFromList`, a list's copy shows at once, also offline. */
export const useRecord = (keys, read, id, { opensFromList } = {}) =>
  useScreenQuery({
    queryKey: keys.one(id),
    queryFn: () => read(id),
    placeholderData: opensFromList && (() => findListed(keys.all, id)),
    enabled: Boolean(id),
  });
