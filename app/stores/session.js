import { create } from "zustand";
import { persist } from "zustand/middleware";

import { keptOnDevice } from "./storage";

export const SESSION_KEY = "session";
export const NO_SESSION = { token: null, profile: null, newCode: null, isCodePutOff: false };

/**
 * Who is signed in. A profile without a token is a sign-in that has expired: screens stay as they
 * are beneath the sign-in form. The token is kept in the token store. The rest is only in memory:
 * `newCode` is `{ recoveryCode, isFirst }` until the user confirms it, and `deletionNotice` says why
 * a deleted account has left this device.
 */
export const useSession = create(
  persist(
    () => ({ ...NO_SESSION, deletionNotice: null }),
    keptOnDevice(SESSION_KEY, ({ profile }) => ({ profile })),
  ),
);

/** The profile that the device holds, which another tab may have changed. */
export const readKeptProfile = async () =>
  (await useSession.persist.getOptions().storage.getItem(SESSION_KEY))?.state.profile;

/** The signed-in user's own profile, or null for a visitor. */
export const useOwnProfile = () => useSession((session) => session.profile);

/** True while the account waits for erasure. The server then refuses its settings, drafts and inbox. */
export const isLeaving = ({ profile } = useSession.getState()) => Boolean(profile?.deletionRequestedAt);

/** What stands between this session and using the app with an account; null if nothing does. */
export function welcomeStep({ token, profile, newCode, isCodePutOff }) {
  if (!token) return "signIn";
  if (isLeaving({ profile })) return "pendingErasure";
  if (!profile.type) return "profileSetup";
  return (newCode || profile.needsRecoveryCode) && !isCodePutOff ? "recoveryCode" : null;
}
