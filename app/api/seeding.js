import { readEmbeddedData } from "#/device/serverPage";
import { useSession } from "#/stores/session";

import { queryClient } from "./cache";
import { KEYS } from "./keys";

const asPages = (page) => page && { pages: [page], pageParams: [null] };

/** Pairs of a query's key and its data, from the responses that server/pages/data.js names. */
function toQueries({ site, ad, ads, summary, price, profile, service, services }) {
  return [
    [KEYS.site.all, site],
    [KEYS.ads.one(ad?.id), ad],
    [[...KEYS.ads.list, { owner: ad?.ownerId }], asPages(ads)],
    [KEYS.ads.named("summary", {}), summary],
    [KEYS.prices.one(price?.productId), price],
    [KEYS.profiles.one(profile?.id), profile],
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

/** Caches what came with the server's page. That is a visitor's view, so an account still fetches its own. */
export function seedCache() {
  const queries = toQueries(readEmbeddedData());
  for (const [key, data] of queries) queryClient.setQueryData(key, data);
  if (!useSession.getState().token) skipFirstFetch(queries.map(([key]) => key));
}
