import { api, path } from "./client";

export const profilesApi = {
  list: (query) => api.get("/profiles", query),
  read: (id) => api.get(path`/profiles/${id}`),
  listFollows: ({ id, direction, page }) => api.get(path`/profiles/${id}/${direction}`, { page }),
  follow: (followeeId) => api.post("/follows", { followeeId }),
  unfollow: (followeeId) => api.delete(path`/follows/${followeeId}`),
};
