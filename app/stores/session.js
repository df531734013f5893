import { create } from "zustand";
import { persist } from "zustand/middleware";

import { keptOnDevice } from "./storage";

export const SESSION_KEY = "session";
export const NO_SESSION = { token: null, profile: null, recoveryCode: null, newLogin: null };

/**
 * Who is signed in. A profile without a token is a sign-in that has expired: screens stay as they
 * are beneath the sign-in form. The token is kept in the token store. The recovery code, until it has
 * been shown, and the login that was just signed up with are only in memory.
 */
export const useSession = create(
  persist(
    () => NO_SESSION,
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
export function welcomeStep({ token, profile, recoveryCode }) {
  if (!token) return "signIn";
  if (recoveryCode) return "recoveryCode";
  if (isLeaving({ profile })) return "pendingErasure";
  return profile.type ? null : "profileSetup";
}
