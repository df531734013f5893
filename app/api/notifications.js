import { api } from "./client";

export const notificationsApi = {
  list: (query) => api.get("/notifications", query),
  /** Without `ids`, marks all. */
  markRead: (ids) => api.post("/notifications/read", { ids }),
  markRepliesRead: (replyIds) => api.post("/notifications/read", { replyIds }),
};
