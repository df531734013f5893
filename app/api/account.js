import { api } from "./client";

// The server then asks for a new code until one is confirmed.
const postForCode = (path) => (form) => api.post(path, { ...form, willConfirmCode: true });

export const accountApi = {
  signUp: postForCode("/auth/sign-up"),
  signIn: (form) => api.post("/auth/sign-in", form),
  recover: postForCode("/auth/recover"),
  revoke: (tokenHash) => api.post("/auth/revoke", { tokenHash }),
  read: () => api.get("/me"),
  change: (changes) => api.put("/me", changes),
  changePassword: (form) => api.put("/me/password", form),
  changeLogin: (form) => api.put("/me/login", form),
  renewRecoveryCode: postForCode("/me/recovery-code"),
  confirmRecoveryCode: (recoveryCode) => api.post("/me/recovery-code/confirmation", { recoveryCode }),
};
