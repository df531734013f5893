// Browsers have no keychain. The server's content policy lets no script but ours read this.
const KEY = "token";

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  async write(token) {
    localStorage.setItem(KEY, token);
    // Or the browser may clear the sign-in and the drafts to make room. Plain HTTP has no `storage`.
    navigator.storage?.persist();
  },
  erase: async () => localStorage.removeItem(KEY),
};
