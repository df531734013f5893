import { readEmbeddedData } from "#/device/serverPage";
import { useSession } from "#/stores/session";

import { queryClient } from "./cache";
import { KEYS } from "./keys";

const asPages = (page) => page && { pages: [page], pageParams: [null] };

const withOwner = (ads, { owner }) => ({ items: ads.map((ad) => ({ ...ad, owner })), nextPage: null });

/** Pairs of a query's key and its data, from the responses that server/pages/data.js names. */
function toQueries({ site, ad, seller, sellerAds, ads, summary, price, service, services }) {
  return [
    [KEYS.site.all, site],
    [KEYS.ads.one(ad?.id), ad],
    [KEYS.profiles.named("figures", ad?.ownerId), seller],
    [KEYS.ads.named("ofSeller", { owner: ad?.ownerId }), asPages(sellerAds && withOwner(sellerAds, ad))],
    [[...KEYS.ads.list, {}], asPages(ads)],
    [KEYS.ads.named("summary", {}), summary],
    [KEYS.prices.one(price?.productId), price],
    [KEYS.services.one(service?.id), service],
    [[...KEYS.services.list, { owner: service?.ownerId }], asPages(services)],
  ].filter(([, data]) => data);
}

/** Keeps the first screen from fetching these queries again. Once it has left them, they refresh like any other. */
function skipFirstFetch(keys) {
  const cache = queryClient.getQueryCache();
  const fresh = new Set(keys.map((queryKey) => cache.find({ queryKey })));
  for (const key of keys) queryClient.setQueryDefaults(key, { refetchOnMount: (query) => !fresh.has(query) });
  cache.subscribe(({ type, query }) => type === "observerRemoved" && fresh.delete(query));
}

const isSignedIn = () => Boolean(useSession.getState().token);

/**
 * Caches what came with the server's page, which is a visitor's view. An account fetches its own, and
 * never takes the market's list, which may hold sellers whom it blocks.
 */
export function seedCache() {
  const queries = toQueries({ ...readEmbeddedData(), ...(isSignedIn() && { ads: null, summary: null }) });
  for (const [key, data] of queries) queryClient.setQueryData(key, data);
  if (!isSignedIn()) skipFirstFetch(queries.map(([key]) => key));
}

/** True while an account's own view of a record is on its way. */
export const awaitsOwnView = () =>
  isSignedIn() && queryClient.isFetching({ predicate: ({ queryKey: [, kind] }) => kind === "one" }) > 0;
