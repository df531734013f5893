import { useEffect, useEffectEvent, useState } from "react";

import { sendPhoto } from "#/api/uploads";
import { openPhoto } from "#/device/photoFiles";
import { useIsOnline } from "#/stores/connection";
import { useSession } from "#/stores/session";
import { PHOTOS } from "#/text/photos";

/** Uploads the photos that have no URL yet, one at a time: on a weak signal, two only stall each other. */
export function useUploads(photos, purpose, onUploaded) {
  const [states, setStates] = useState({});
  const [isBusy, setIsBusy] = useState(false);
  const update = (key, changes) => setStates((all) => ({ ...all, [key]: { ...all[key], ...changes } }));

  const upload = useEffectEvent(async (key) => {
    setIsBusy(true);
    try {
      const file = await openPhoto(key);
      if (!file) throw new Error(PHOTOS.gone);
      onUploaded(
        key,
        await sendPhoto(file.part, { purpose, onProgress: (progress) => update(key, { progress }) }),
      );
    } catch (error) {
      update(key, { problem: error.message, progress: 0 });
    }
    setIsBusy(false);
  });

  const next = photos.find(({ key, url }) => !url && !states[key]?.problem)?.key;
  useEffect(() => {
    if (next && !isBusy) upload(next);
  }, [next, isBusy]);

  // Failed uploads start again by themselves when the signal, or the sign-in, is back.
  const canSend = [useIsOnline(), useSession((session) => session.token)].every(Boolean);
  useEffect(() => {
    if (canSend) setStates({});
  }, [canSend]);

  return { states, retry: (key) => update(key, { problem: null }) };
}
