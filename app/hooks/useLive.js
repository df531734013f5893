import { useEffect, useEffectEvent } from "react";

import { onLive, watchLive } from "#/api/live";
import { useSession } from "#/stores/session";

/** The token, while its account is one that the server lets listen. */
export const useListeningToken = () =>
  useSession(({ token, profile }) => (profile?.type && !profile.deletionRequestedAt ? token : null));

/** Calls `handler` with each such event of the server. A visitor has no socket, and gets none. */
export function useLiveEvent(event, handler) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => onLive(event, (payload) => onEvent(payload)), [event]);
}

/**
 * Has the server send `reply:new` for a "topic", or `topic:new` for a "forum". Topics and replies
 * are fetched again whenever the socket connects, so what was posted in a gap needs no handling.
 */
export function useLiveWatch(kind, id) {
  useEffect(() => (id ? watchLive(kind, id) : undefined), [kind, id]);
}
