import { changesIn } from "@tarim-agi/rules/priceList";

import { allPages, api, path } from "./client";

export const adsApi = {
  list: (query) => api.get("/ads", query),
  summarise: (query) => api.get("/ads/summary", query),
  suggest: (query) => api.get("/ads/suggestions", query),
  read: (id) => api.get(path`/ads/${id}`),
  publish: (ad) => api.post("/ads", ad),
  change: ({ id, ...changes }) => api.put(path`/ads/${id}`, changes),
  changePrices: ({ base, ...cells }) => api.put("/me/ads/prices", { prices: changesIn(cells), base }),
  countContact: (id) => api.post(path`/ads/${id}/contacts`),
  markSold: (id) => api.post(path`/ads/${id}/sold`),
  renew: (id) => api.post(path`/ads/${id}/renew`),
  remove: (id) => api.delete(path`/ads/${id}`),

  listOwn: (query) => api.get("/me/ads", query),
  listAllOwnActive: () => allPages("/me/ads", { status: "active" }),
  summariseOwn: () => api.get("/me/ads/summary"),
  renewAll: () => api.post("/me/ads/renew"),

  listFavourites: (query) => api.get("/me/favourites", query),
  setFavourite: ({ id, isFavourite }) => api[isFavourite ? "put" : "delete"](path`/me/favourites/${id}`),
};
