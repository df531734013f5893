import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { NOTIFICATION_LIMITS } from "@tarim-agi/rules/limits";
import { useCallback, useEffect, useState } from "react";

import { notificationsApi } from "#/api/notifications";
import { useUnreadCount } from "#/stores/inbox";

// One request for a whole scroll.
const WAIT_MS = 400;

/** Returns a `PagedList`'s `onSeen`, which marks the notifications of those replies as read. */
export function useSeenReplies() {
  const [unsent, setUnsent] = useState([]);
  const isOnTop = useIsFocused();
  // A reply may be on screen before its notification is counted, so it waits in `unsent`.
  const hasUnread = useUnreadCount((count) => count > 0);

  useEffect(() => {
    if (!isOnTop || !hasUnread || unsent.length === 0) return undefined;

    function send() {
      if (!focusManager.isFocused()) return;
      const ids = unsent.slice(-NOTIFICATION_LIMITS.markedAtOnce);
      notificationsApi.markRepliesRead(ids).then(
        () => setUnsent((all) => all.filter((id) => !ids.includes(id))),
        // They go with the next ones.
        () => {},
      );
    }
    const timer = setTimeout(send, WAIT_MS);
    const stopWatching = focusManager.subscribe(send);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [isOnTop, hasUnread, unsent]);

  return useCallback(
    (replies) => setUnsent((ids) => [...new Set([...ids, ...replies.map(({ id }) => id)])]),
    [],
  );
}
