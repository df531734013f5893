import { api, path } from "./client";

export const verificationApi = {
  listOwn: () => api.get("/me/verification-requests"),
  apply: (request) => api.post("/verification-requests", request),
  cancel: (id) => api.delete(path`/verification-requests/${id}`),
};
