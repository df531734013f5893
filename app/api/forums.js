import { api, createOnce, path } from "./client";

export const topicsApi = {
  list: (query) => api.get("/topics", query),
  read: (id) => api.get(path`/topics/${id}`),
  publish: (topic) => createOnce("/topics", topic),
  change: ({ id, ...changes }) => api.put(path`/topics/${id}`, changes),
  setSolution: ({ id, replyId }) => api.put(path`/topics/${id}/solution`, { replyId }),
  remove: (id) => api.delete(path`/topics/${id}`),
};

export const repliesApi = {
  list: (query) => api.get("/replies", query),
  read: (id) => api.get(path`/replies/${id}`),
  publish: (reply) => createOnce("/replies", reply),
  change: ({ id, body }) => api.put(path`/replies/${id}`, { body }),
  remove: (id) => api.delete(path`/replies/${id}`),
};
