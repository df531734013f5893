import { api, path } from "./client";

const list = (name) => (query) => api.get(`/moderation/${name}`, query);

// A deletion request is known by its account, and lists tell their items apart by `id`.
const withIds = (page) => ({ ...page, items: page.items.map((item) => ({ ...item, id: item.profileId })) });

export const MODERATION_LISTS = {
  verificationRequests: list("verification-requests"),
  reports: list("reports"),
  deletionRequests: (query) => list("deletion-requests")(query).then(withIds),
  hidings: list("hidings"),
  suspensions: list("suspensions"),
  verifiedProfiles: list("verified-profiles"),
  log: list("log"),
};

/** Each takes what it decides on and what its form asked for, such as `{ reason }`. */
export const DECISION_CALLS = {
  approve: ({ id, profile }) =>
    api.post(path`/moderation/verification-requests/${id}/approve`, { displayName: profile.displayName }),
  reject: ({ id }, why) => api.post(path`/moderation/verification-requests/${id}/reject`, why),
  revoke: ({ id }, why) => api.post(path`/moderation/profiles/${id}/revoke-verification`, why),
  uphold: ({ id }, why) => api.post(path`/moderation/reports/${id}/hide`, why),
  dismiss: ({ id }) => api.post(path`/moderation/reports/${id}/dismiss`),
  upholdAll: ({ ids }, why) => api.post("/moderation/reports/decisions", { decision: "hide", ids, ...why }),
  dismissAll: ({ ids }) => api.post("/moderation/reports/decisions", { decision: "dismiss", ids }),
  hide: ({ targetType, targetId }, why) => api.post("/moderation/hidings", { targetType, targetId, ...why }),
  correct: ({ targetType, targetId }, filing) =>
    api.post("/moderation/corrections", { targetType, targetId, ...filing }),
  undo: ({ id }) => api.post(path`/moderation/hidings/${id}/undo`),
  suspend: ({ id }, why) => api.post(path`/moderation/profiles/${id}/suspend`, why),
  lift: ({ id }) => api.post(path`/moderation/profiles/${id}/lift-suspension`),
  erase: ({ id }) => api.post(path`/moderation/deletion-requests/${id}/complete`),
};

export const moderationApi = {
  readOverview: () => api.get("/moderation/overview"),
  readItem: ({ targetType, targetId }) => api.get(path`/moderation/items/${targetType}/${targetId}`),
  readVerificationRequest: (id) => api.get(path`/moderation/verification-requests/${id}`),
};
