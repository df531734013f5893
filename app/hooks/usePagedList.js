import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { firstPages } from "#/api/cache";
import { useIsOnline } from "#/stores/connection";

/** While a new search is on its way the old results stay; offline, they would pass for the new ones. */
export const usePlaceholder = () => (useIsOnline() ? keepPreviousData : undefined);

const pagedQuery = (key, fetchPage, query) => ({
  queryKey: [...key, query],
  queryFn: ({ pageParam }) => fetchPage({ ...query, page: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextPage,
});

/**
 * A list of the API, page by page, for `PagedList`. It is cached under `[...key, query]`, and
 * `fetchPage` is called with `query` and the page. `items` is undefined until the first page is there.
 * `belongs(item)` leaves out an item that has changed since, such as an ad that turned out to be sold.
 * Like `useScreenQuery`, it refreshes when its screen comes back into view, keeping its pages.
 */
export function usePagedList(key, fetchPage, query = {}, { belongs, ...options } = {}) {
  const client = useQueryClient();
  const paged = pagedQuery(key, fetchPage, query);
  const list = useInfiniteQuery({
    ...paged,
    subscribed: useIsFocused(),
    ...options,
  });

  // An item that moved while the pages were being fetched is shown once.
  const items = useMemo(
    () =>
      list.data &&
      [
        ...new Map(list.data.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
      ].filter((item) => belongs?.(item) ?? true),
    [list.data, belongs],
  );

  function refresh() {
    client.setQueryData(paged.queryKey, (data) => data && firstPages(data, 1));
    return list.refetch();
  }

  return { ...list, items, refresh };
}
