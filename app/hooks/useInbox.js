import { useQuery } from "@tanstack/react-query";

import { patchCached, refetch } from "#/api/cache";
import { repliesApi } from "#/api/forums";
import { KEYS } from "#/api/keys";
import { notificationsApi } from "#/api/notifications";
import { pushGateway } from "#/api/pushGateway";

import { useAction } from "./useAction";
import { usePagedList } from "./usePagedList";

export const useNotifications = () => usePagedList(KEYS.notifications.list, notificationsApi.list);

/** The inbox's first page with `unreadCount`. Fetching it also shows any push that was missed. */
export const useLatestNotifications = (options) =>
  useQuery({ queryKey: KEYS.notifications.named("latest"), queryFn: pushGateway.catchUp, ...options });

/** It goes with opening something, which is what the user asked for: a failure only leaves it unread. */
export function markRead({ id, read }) {
  if (read) return;
  patchCached(KEYS.notifications.all, id, { read: true });
  notificationsApi.markRead([id]).then(
    () => refetch(KEYS.notifications.all),
    () => patchCached(KEYS.notifications.all, id, { read: false }),
  );
}

export const useMarkAllRead = () =>
  useAction(() => notificationsApi.markRead(), { refetches: [KEYS.notifications.all] });

export const topicIdOfReply = async (id) => (await repliesApi.read(id)).topicId;
