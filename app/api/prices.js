import { api, path } from "./client";

export const pricesApi = {
  list: () => api.get("/prices"),
  read: (productId) => api.get(path`/prices/${productId}`),
};
