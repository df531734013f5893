import { api } from "./client";

export const exploreApi = {
  pins: (query) => api.get("/profiles/pins", query),
};
