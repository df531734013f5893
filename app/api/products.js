import { api } from "./client";

export const productsApi = {
  search: (query) => api.get("/products", query),
  propose: (query) => api.get("/products/proposal", query),
};
