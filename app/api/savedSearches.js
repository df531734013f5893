import { api, path } from "./client";

export const savedSearchesApi = {
  list: () => api.get("/me/saved-searches"),
  save: (filters) => api.post("/me/saved-searches", { filters, finishLastWord: true }),
  remove: (id) => api.delete(path`/me/saved-searches/${id}`),
};
