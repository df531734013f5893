import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryCache, QueryClient, replaceEqualDeep } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { DAY } from "@tarim-agi/rules/time";

import { RELEASE } from "#/device/release";
import { CACHE_KEY } from "#/stores/storage";

import { isContentKey } from "./keys";
import { mapRecords, recordsById, updateCopy } from "./records";

const KEPT_FOR = 14 * DAY;
// Android holds about 2 MB in one entry and 6 MB in all, and drafts come first.
const KEPT_CHARACTERS = 600_000;
const KEPT_PAGES = 3;

const isRefusal = (error) => [403, 404].includes(error?.status);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onSuccess(data, { queryKey, state }) {
      // Of a list that grew, only the last page is news.
      if (isContentKey(queryKey)) updateCopies(state.fetchMeta?.fetchMore ? data.pages.at(-1) : data);
    },
    // A record that is gone leaves the lists too, where it could still be opened offline.
    onError(error, { queryKey: [root, kind, id] }) {
      if (kind === "one" && isRefusal(error)) dropListed([root], id);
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

/** The most recently fetched responses that fit, with the first pages of each list. */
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
const persistence = {
  queryClient,
  persister,
  maxAge: KEPT_FOR,
  // Another release may expect other fields.
  buster: RELEASE,
  dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
};

export const restoreCache = () => persistQueryClientRestore(persistence);

/** Stores the cache now, with what came with the server's page, and after each change. Returns a function that stops. */
export function keepCacheSaved() {
  persistQueryClientSave(persistence);
  return persistQueryClientSubscribe(persistence);
}

/** Forgets every response, in memory and on the device. What is on screen is fetched anew. */
export async function wipeCache() {
  queryClient.removeQueries({ type: "inactive" });
  queryClient.resetQueries();
  await persister.removeClient();
}

/** Refetches what is on screen under these keys, and marks the rest stale. */
export const refetch = (...keys) =>
  Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

/** A record as some list under `queryKey` holds it. */
export function findListed(queryKey, id) {
  const pages = queryClient.getQueriesData({ queryKey }).flatMap(([, data]) => data?.pages ?? []);
  return pages.flatMap((page) => page.items).find((item) => item.id === id);
}

// Not `setQueriesData`, which would also clear a query's error and mark it as fresh.
function changeQueries(filters, change) {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const data = query.state.data && change(query.state.data);
    if (data !== query.state.data) query.setState({ data });
  }
}

/** Brings every cached copy of the records in a response up to date. Each fetch of content does this. */
export function updateCopies(response) {
  const fresh = recordsById(response);
  if (fresh.size === 0) return;
  changeQueries({ predicate: ({ queryKey }) => isContentKey(queryKey) }, (data) =>
    mapRecords(data, (copy) => updateCopy(copy, fresh.get(copy.id))),
  );
}

/** Caches a record that a write returned, under `keys.one` and in its copies, and refetches its kind. */
export function adoptRecord(keys, record) {
  queryClient.setQueryData(keys.one(record.id), record);
  updateCopies(record);
  refetch(keys.all);
  return record;
}

/** Sets fields of a record wherever it is cached under `queryKey`. */
export const patchCached = (queryKey, id, changes) =>
  changeQueries({ queryKey }, (data) =>
    mapRecords(data, (record) => (record.id === id ? { ...record, ...changes } : record)),
  );

/** Takes a record out of the lists under `queryKey`. */
export function dropListed(queryKey, id) {
  const without = (page) => ({ ...page, items: page.items.filter((item) => item.id !== id) });
  changeQueries({ queryKey }, (data) =>
    data.pages ? replaceEqualDeep(data, { ...data, pages: data.pages.map(without) }) : data,
  );
}
