import { mapPage } from "#server/platform/paging.js";

import { countUnread, findInboxPage, markAsRead } from "./inboxQueries.js";
import { toNotification } from "./records.js";

export async function listInbox({ db }, caller, { page }) {
  return {
    ...mapPage(await findInboxPage(db, caller.id, page), toNotification),
    unreadCount: await countUnread(db, caller.id),
  };
}

/** Marks `ids` as read, or without them everything, and answers the inbox's first page. */
export async function readNotifications(context, caller, { ids }) {
  if (ids?.length !== 0) await markAsRead(context.db, caller.id, ids);
  return listInbox(context, caller, {});
}
