import { watchOtherTabs } from "#/device/otherTabs";
import { forgetPhotosExcept } from "#/device/photoFiles";
import { forgetSavedFiles } from "#/device/savedFile";
import { tokenStore } from "#/device/tokenStore";
import { loadDrafts, wipeDrafts } from "#/stores/drafts";
import { usePreferences } from "#/stores/preferences";
import { forgetSearches } from "#/stores/recentSearches";
import { isLeaving, NO_SESSION, readKeptProfile, SESSION_KEY, useSession } from "#/stores/session";

import { accountApi } from "./account";
import { queryClient, wipeCache } from "./cache";
import { saveChanges } from "./changes";

export async function restoreSession() {
  await useSession.persist.rehydrate();
  // iOS keeps a token through a reinstall; the profile beside it does not survive one.
  if (useSession.getState().profile) useSession.setState({ token: await tokenStore.read() });
}

/** Forgets what an account searched for and looked at. */
function forgetBrowsing() {
  forgetSearches();
  return wipeCache();
}

/** Follows a sign-in or sign-out in another tab, or this one would put the old account back on the device. */
export const followOtherTabs = () =>
  watchOtherTabs(SESSION_KEY, async () => {
    const [profile, token] = await Promise.all([readKeptProfile(), tokenStore.read()]);
    if (profile?.id === useSession.getState().profile?.id) return;
    useSession.setState(profile ? { ...NO_SESSION, token, profile, deletionNotice: null } : NO_SESSION);
    await Promise.all([loadDrafts(), profile ? wipeCache() : forgetBrowsing()]);
  });

// Orders the profile's copies, so that a slow read cannot undo a save that overtook it.
let lastTurn = 0;
let adoptedTurn = 0;

/** Takes the server's copy of the own profile, and with it the account's theme. */
export function adoptProfile(profile, turn = (lastTurn += 1)) {
  if (useSession.getState().profile?.id !== profile.id || turn < adoptedTurn) return;
  adoptedTurn = turn;
  useSession.setState({ profile });
  usePreferences.setState({ loginKind: profile.login.includes("@") ? "email" : "phone" });
  if (!usePreferences.getState().isThemeUnsent) usePreferences.setState({ theme: profile.theme });
}

/** Sends a theme that was chosen as a visitor or offline, and reads what other devices changed. */
export async function refreshProfile() {
  const { theme, isThemeUnsent } = usePreferences.getState();
  if (!isThemeUnsent || isLeaving()) {
    const turn = (lastTurn += 1);
    return adoptProfile(await accountApi.read(), turn);
  }
  const base = useSession.getState().profile;
  const profile = await saveChanges({ id: "theme", base, values: { theme }, send: accountApi.change });
  if (usePreferences.getState().theme === theme) usePreferences.setState({ isThemeUnsent: false });
  return adoptProfile(profile);
}

export async function beginSession({ token, profile, newCode = null }) {
  const before = useSession.getState().profile;
  // On a full device the sign-in still lasts until the app closes.
  await tokenStore.write(token).catch(() => {});
  useSession.setState({ ...NO_SESSION, token, profile, newCode, deletionNotice: null });
  usePreferences.setState({ hasBeenWelcomed: true });
  adoptProfile(profile);
  if (before && before.id !== profile.id) await forgetBrowsing();
  else queryClient.invalidateQueries();
}

/** Goes on as a visitor after an expired sign-in. Drafts wait for their owner to come back. */
export async function abandonSession() {
  useSession.setState(NO_SESSION);
  await forgetBrowsing();
}

/** Leaves nothing of the account on the device. */
export async function wipeSession() {
  useSession.setState(NO_SESSION);
  await Promise.allSettled([tokenStore.erase(), wipeDrafts(), forgetPhotosExcept([]), forgetSavedFiles()]);
  // Last: by now the account's screens have gone, and do not fetch their pages into the empty cache.
  await forgetBrowsing();
}
