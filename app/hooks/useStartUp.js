import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { keepCacheSaved, restoreCache } from "#/api/cache";
import { watchConnection } from "#/api/connection";
import { draftEngine } from "#/api/draftSync";
import { sendRevocations } from "#/api/revocations";
import { seedCache } from "#/api/seeding";
import { followOtherTabs, refreshProfile, restoreSession } from "#/api/session";
import { forgetPhotosExcept } from "#/device/photoFiles";
import { forgetPickedFiles } from "#/device/savedFile";
import { useIsOnline } from "#/stores/connection";
import { draftStore, loadDrafts } from "#/stores/drafts";
import { usePreferences } from "#/stores/preferences";
import { isLeaving, useSession } from "#/stores/session";
import { relocateViewer } from "#/stores/viewerLocation";

async function restoreDrafts() {
  await loadDrafts();
  const photos = Object.values(draftStore.getState().drafts).flatMap((draft) => draft.photos);
  // Tidying up can fail, or finish, after the first screen.
  Promise.allSettled([forgetPhotosExcept(photos.map(({ key }) => key)), forgetPickedFiles()]);
}

async function restoreDevice() {
  await Promise.allSettled([
    usePreferences.persist.rehydrate(),
    restoreSession(),
    restoreDrafts(),
    restoreCache(),
  ]);
  seedCache();
}

function catchUpWithAccount() {
  // What is on the device serves until the next try.
  refreshProfile().catch(() => {});
  draftEngine.sync();
}

/** Reads what the device kept, and stays in step with the account. True once screens can be drawn. */
export function useStartUp() {
  const [hasStarted, setHasStarted] = useState(false);
  const token = useSession((session) => session.token);
  // What waited while the account was to be erased is sent once that is cancelled.
  const isStaying = !useSession(isLeaving);
  const isOnline = useIsOnline();

  useEffect(() => {
    restoreDevice().then(() => setHasStarted(true));
    return watchConnection();
  }, []);

  useEffect(followOtherTabs, []);
  useEffect(() => (hasStarted ? keepCacheSaved() : undefined), [hasStarted]);

  useEffect(() => {
    if (isOnline) sendRevocations();
  }, [isOnline]);
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && relocateViewer()), []);

  useEffect(() => {
    if (!hasStarted || !token || !isOnline) return undefined;
    catchUpWithAccount();
    return focusManager.subscribe((isFocused) => isFocused && catchUpWithAccount());
  }, [hasStarted, token, isStaying, isOnline]);

  return hasStarted;
}
