import { api } from "./client";

export const accountApi = {
  signUp: (form) => api.post("/auth/sign-up", form),
  signIn: (form) => api.post("/auth/sign-in", form),
  recover: (form) => api.post("/auth/recover", form),
  read: () => api.get("/me"),
  change: (changes) => api.put("/me", changes),
  changePassword: (form) => api.put("/me/password", form),
  renewRecoveryCode: (form) => api.post("/me/recovery-code", form),
};
