// Browsers have no keychain. The server's content policy lets no script but ours read this.
const KEY = "token";

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};
