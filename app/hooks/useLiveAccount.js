import debounce from "lodash.debounce";
import { useEffect } from "react";

import { queryClient, refetch } from "#/api/cache";
import { ALL_CONTENT, KEYS } from "#/api/keys";
import { connectLive } from "#/api/live";
import { refreshProfile } from "#/api/session";
import { useIsOnline } from "#/stores/connection";
import { useUnreadCount } from "#/stores/inbox";

import { useLatestNotifications } from "./useInbox";
import { useListeningToken, useLiveEvent } from "./useLive";

const DECISIONS = ["verification_result", "moderation_notice"];

// If the sign-in has ended, this is the call whose 401 opens the welcome.
const checkProfile = () => refreshProfile().catch(() => {});

// A farmer's twenty ads in a row need not cost twenty fetches.
const refetchInbox = debounce(
  async () => {
    // A response that is already on its way may be older than the event.
    await queryClient.cancelQueries({ queryKey: KEYS.notifications.all });
    refetch(KEYS.notifications.all);
  },
  250,
  { maxWait: 2000 },
);

/** Keeps the socket open, and the inbox, the bell and the own profile in step with it. */
export function useLiveAccount() {
  const token = useListeningToken();
  const isOnline = useIsOnline();

  useEffect(
    () => (token && isOnline ? connectLive(token, { onSignedOut: checkProfile }) : undefined),
    [token, isOnline],
  );
  useLiveEvent("notification", () => refetchInbox());
  useLiveEvent("notification:read", () => refetchInbox());
  useLiveEvent("connect", () => {
    refetchInbox();
    refetch(KEYS.topics.all, KEYS.replies.all);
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
    refetch(KEYS.verification.all, ...ALL_CONTENT);
  }, [decisionId]);
}
