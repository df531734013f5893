import debounce from "lodash.debounce";
import { useEffect, useEffectEvent } from "react";

import { useLatestNotifications } from "./useInbox";
import { useLiveEvent } from "./useLive";
import { accountApi } from "../api/account";
import { queryClient, refetch } from "../api/cache";
import { connectLive } from "../api/live";
import { pushGateway } from "../api/pushGateway";
import { refreshProfile } from "../api/session";
import { notificationTray } from "../device/notificationTray";
import { useIsOnline } from "../stores/connection";
import { useUnreadCount } from "../stores/inbox";
import { useSession } from "../stores/session";

const DECISIONS = ["verification_result", "moderation_notice"];

// If the sign-in has ended, this is the call whose 401 opens the welcome.
const checkProfile = () => refreshProfile().catch(() => {});

// A farmer's twenty ads in a row need not cost twenty fetches.
const refetchInbox = debounce(
  async () => {
    // An answer that is already on its way may be older than the event.
    await queryClient.cancelQueries({ queryKey: ["notifications"] });
    refetch("notifications");
  },
  250,
  { maxWait: 2000 },
);

/** The token, while its account is one that the server lets listen. */
const useListeningToken = () =>
  useSession(({ token, profile }) => (profile?.type && !profile.deletionRequestedAt ? token : null));

/** Keeps the socket open, and the inbox, the bell and the own profile in step with it. */
export function useLiveAccount() {
  const token = useListeningToken();
  const isOnline = useIsOnline();

  useEffect(
    () => (token && isOnline ? connectLive(token, { onSignedOut: checkProfile }) : undefined),
    [token, isOnline],
  );
  useLiveEvent("notification", () => refetchInbox());
  useLiveEvent("connect", () => {
    refetchInbox();
    refetch("topics", "replies");
  });

  const latest = useLatestNotifications({ enabled: Boolean(token) }).data;
  const unreadCount = latest?.unreadCount ?? 0;
  useEffect(() => {
    useUnreadCount.setState(unreadCount);
    return () => useUnreadCount.setState(0);
  }, [unreadCount]);

  // Read from the inbox and not from the event, so that a decision made in a gap counts too.
  const decisionId = latest?.items.find(({ kind, read }) => !read && DECISIONS.includes(kind))?.id;
  useEffect(() => {
    if (!decisionId) return;
    checkProfile();
    refetch("verification", "profiles", "ads", "services", "topics", "replies");
  }, [decisionId]);
}

async function registerDevice() {
  const pushToken = await pushGateway.register();
  if (!useSession.getState().profile.pushToken) await accountApi.change({ pushToken });
}

/** Registers this device for the account's pushes, until sign-out. `onTap` hears of a tap in the system's tray. */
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
