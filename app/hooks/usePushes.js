import { useEffect, useEffectEvent } from "react";

import { accountApi } from "#/api/account";
import { pushGateway } from "#/api/pushGateway";
import { notificationTray } from "#/device/notificationTray";
import { useSession } from "#/stores/session";

import { useListeningToken } from "./useLive";

async function registerDevice() {
  const pushToken = await pushGateway.register();
  if (!useSession.getState().profile.pushToken) await accountApi.change({ pushToken });
}

/** Registers this device for the account's pushes, until sign-out. `onTap` is called for a tap in the system's tray. */
export function usePushes({ onReceive, onTap }) {
  const token = useListeningToken();
  const receive = useEffectEvent(onReceive);
  const tap = useEffectEvent(onTap);

  useEffect(() => {
    // Nothing waits for the token, and the next start sends it.
    if (token) registerDevice().catch(() => {});
  }, [token]);

  useEffect(() => {
    const stops = [
      pushGateway.onReceive((pushes) => receive(pushes)),
      notificationTray.onTap((notification) => tap(notification)),
      // Not on unmounting: Android also unmounts a closed app, whose background check must go on.
      useSession.subscribe(({ profile }, before) => {
        if (before.profile && profile?.id !== before.profile.id) pushGateway.unregister();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
