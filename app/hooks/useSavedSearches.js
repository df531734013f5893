import { dropListed, refetch } from "#/api/cache";
import { KEYS } from "#/api/keys";
import { savedSearchesApi } from "#/api/savedSearches";
import { toast } from "#/stores/messages";
import { useSession } from "#/stores/session";
import { SAVED_SEARCHES } from "#/text/savedSearches";

import { useAction } from "./useAction";
import { usePagedList } from "./usePagedList";

export function useSavedSearches() {
  const enabled = useSession(({ token, profile }) => Boolean(token && profile?.type));
  return usePagedList(KEYS.savedSearches.list, savedSearchesApi.list, {}, { enabled });
}

/** `mutate(filters)`. It stays pending until the list has the search. */
export const useSaveSearch = () =>
  useAction(savedSearchesApi.save, {
    onSuccess({ filters }) {
      toast(SAVED_SEARCHES.saved(filters.q));
      return refetch(KEYS.savedSearches.all);
    },
  });

/** `mutate(search)`. The toast offers to save it again. */
export function useRemoveSearch() {
  const save = useSaveSearch();
  return useAction(({ id }) => savedSearchesApi.remove(id), {
    onSuccess(_response, { id, filters }) {
      dropListed(KEYS.savedSearches.all, id);
      toast(SAVED_SEARCHES.removed, {
        action: { label: SAVED_SEARCHES.undo, onPress: () => save.mutate(filters) },
      });
    },
  });
}
