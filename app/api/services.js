import { api, path } from "./client";

export const servicesApi = {
  list: (query) => api.get("/services", query),
  listOwn: (query) => api.get("/me/services", query),
  read: (id) => api.get(path`/services/${id}`),
  publish: (service) => api.post("/services", service),
  change: ({ id, ...changes }) => api.put(path`/services/${id}`, changes),
  countContact: (id) => api.post(path`/services/${id}/contacts`),
  pause: (id) => api.post(path`/services/${id}/pause`),
  resume: (id) => api.post(path`/services/${id}/resume`),
  remove: (id) => api.delete(path`/services/${id}`),
};
