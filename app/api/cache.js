import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import { DAY } from "@tarim-agi/rules/time";

import { RELEASE } from "#/device/release";
import { CACHE_KEY } from "#/stores/storage";

const KEPT_FOR = 14 * DAY;
// Android holds about 2 MB in one entry and 6 MB in all, and drafts come first.
const KEPT_CHARACTERS = 600_000;
const KEPT_PAGES = 3;

const isRefusal = (error) => [403, 404].includes(error?.status);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // A record that is gone leaves the lists too, where it could still be opened offline.
    onError(error, { queryKey: [root, kind, id] }) {
      if (kind === "one" && isRefusal(error)) changeLists(root, id, () => []);
    },
  }),
  defaultOptions: {
    // The user decides when to try again, and coming back online does it for them.
    queries: { retry: false, gcTime: KEPT_FOR },
    // A write is refused while offline, never queued to surprise the user later.
    mutations: { networkMode: "always" },
  },
});

export const firstPages = (data, count) => ({
  pages: data.pages.slice(0, count),
  pageParams: data.pageParams.slice(0, count),
});

/** The most recently fetched answers that fit, with the first pages of each list. */
function serialize({ clientState, ...client }) {
  let room = KEPT_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ state: { data, ...state }, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: data.pages ? firstPages(data, KEPT_PAGES) : data,
        status: "success",
        error: null,
      },
    }))
    .filter((query) => room > 0 && (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: CACHE_KEY, serialize });

const isWorthKeeping = ({ state, meta }) =>
  Boolean(state.data) && !isRefusal(state.error) && !meta?.isPrivate;

/** Keeps fetched pages for use offline. A query opts out with `meta: { isPrivate: true }`. */
export const cachePersistence = {
  persister,
  maxAge: KEPT_FOR,
  // Another release may expect other fields.
  buster: RELEASE,
  dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
};

/** Forgets every answer, in memory and on the device. What is on screen is fetched anew. */
export async function wipeCache() {
  queryClient.removeQueries({ type: "inactive" });
  queryClient.resetQueries();
  await persister.removeClient();
}

/** Refetches what is on screen under these first parts of query keys, and marks the rest stale. */
export const refetch = (...roots) =>
  Promise.all(roots.map((root) => queryClient.invalidateQueries({ queryKey: [root] })));

/** A record as some list under `root` holds it. */
export function findCached(root, id) {
  const pages = queryClient.getQueriesData({ queryKey: [root] }).flatMap(([, data]) => data?.pages ?? []);
  return pages.flatMap((page) => page.items).find((item) => item.id === id);
}

/** Puts `replace(item)`, an array, in a record's place in the lists under `root` that hold it. */
function changeLists(root, id, replace) {
  const isIt = (item) => item.id === id;
  const change = (page) => ({
    ...page,
    items: page.items.flatMap((item) => (isIt(item) ? replace(item) : [item])),
  });
  // Setting a query's data also clears its error, so the others are left alone.
  queryClient.setQueriesData({ queryKey: [root] }, (data) =>
    data?.pages?.some(({ items }) => items.some(isIt))
      ? { ...data, pages: data.pages.map(change) }
      : undefined,
  );
}

/** Changes a record in the lists under `root`. */
export const patchListed = (root, id, changes) => changeLists(root, id, (item) => [{ ...item, ...changes }]);

export const dropListed = (root, id) => changeLists(root, id, () => []);

/** Changes a record wherever it is cached under `root`: by itself, or as an item of a list. */
export function patchCached(root, id, changes) {
  patchListed(root, id, changes);
  queryClient.setQueriesData({ queryKey: [root] }, (data) =>
    data?.id === id ? { ...data, ...changes } : undefined,
  );
}
