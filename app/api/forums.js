import { api, path } from "./client";

export const topicsApi = {
  list: (query) => api.get("/topics", query),
  read: (id) => api.get(path`/topics/${id}`),
  publish: (topic) => api.post("/topics", topic),
  change: ({ id, ...changes }) => api.put(path`/topics/${id}`, changes),
  setSolution: ({ id, replyId }) => api.put(path`/topics/${id}/solution`, { replyId }),
  remove: (id) => api.delete(path`/topics/${id}`),
};

export const repliesApi = {
  list: (query) => api.get("/replies", query),
  read: (id) => api.get(path`/replies/${id}`),
  publish: (reply) => api.post("/replies", reply),
  change: ({ id, ...changes }) => api.put(path`/replies/${id}`, changes),
  remove: (id) => api.delete(path`/replies/${id}`),
};
