import { api } from "./client";

export const siteApi = { read: () => api.get("/site") };
