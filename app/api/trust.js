import { allPages, api, path } from "./client";

export const trustApi = {
  report: (report) => api.post("/reports", report),
  listSanctions: () => allPages("/me/sanctions"),

  listBlocked: (query) => api.get("/me/blocks", query),
  block: (id) => api.put(path`/me/blocks/${id}`),
  unblock: (id) => api.delete(path`/me/blocks/${id}`),

  requestDeletion: (choice) => api.post("/me/deletion-request", choice),
  cancelDeletion: () => api.delete("/me/deletion-request"),
};
