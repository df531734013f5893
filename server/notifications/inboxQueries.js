import { sql } from "kysely";

import { countRows } from "#server/platform/database/counting.js";
import { inPageOrder } from "#server/platform/paging.js";

import { isShown } from "./visibilityQueries.js";

const NEWEST_FIRST = {
  by: { "notifications.createdAt": "integer", "notifications.noticeId": "text" },
  direction: "desc",
};

// A literal, since a bound value would keep the planner from the index of unread rows.
const isUnread = (row) => row("notifications.read", "=", sql.lit(0));

export const NOTICE_COLUMNS = ["id", "kind", "targetType", "targetId", "replyId", "title", "body"].map(
  (name) => `notices.${name}`,
);

/** A condition for `where` on `notices`. */
export const isShownTo = (recipientId) => (row) =>
  row.and([
    isShown(row),
    row.not(
      row.exists(
        row
          .selectFrom("blocks")
          .select("blocks.blockedId")
          .where("blocks.blockerId", "=", recipientId)
          .whereRef("blocks.blockedId", "=", "notices.actorId"),
      ),
    ),
  ]);

const inboxOf = (db, recipientId) =>
  db
    .selectFrom("notifications")
    .innerJoin("notices", "notices.id", "notifications.noticeId")
    .where("notifications.recipientId", "=", recipientId)
    .where(isShownTo(recipientId));

/** A user's inbox rows from a page's token on: all of them, or up to `limit`. */
export const findOwnEntries = (db, recipientId, { page, limit } = {}) =>
  inPageOrder(inboxOf(db, recipientId), NEWEST_FIRST, page)
    .selectAll("notifications")
    .select(NOTICE_COLUMNS)
    .$if(Boolean(limit), (all) => all.limit(sql.lit(limit)))
    .execute();

export const countUnread = (db, recipientId) => countRows(db, inboxOf(db, recipientId).where(isUnread));

/** The ids of a user's unread notifications that announce these replies. */
export async function findUnreadOfReplies(db, recipientId, replyIds) {
  const unread = await inboxOf(db, recipientId)
    .select("notices.id")
    .where("notices.replyId", "in", replyIds)
    .where("notices.kind", "=", "new_reply")
    .where(isUnread)
    .execute();
  return unread.map(({ id }) => id);
}

/** Marks these notifications as read, or without `ids` all of them. */
export async function markAsRead(db, recipientId, ids) {
  await db
    .updateTable("notifications")
    .set({ read: 1 })
    .where("recipientId", "=", recipientId)
    .where(isUnread)
    .$if(Boolean(ids), (query) => query.where("noticeId", "in", ids))
    .execute();
}

/** Deletes at most `limit` of a user's inbox rows, and returns their notices' ids. */
export async function deleteSomeOfInbox(db, recipientId, limit) {
  const some = db
    .selectFrom("notifications")
    .select("noticeId")
    .where("recipientId", "=", recipientId)
    .limit(limit);
  const deleted = await db
    .deleteFrom("notifications")
    .where("recipientId", "=", recipientId)
    .where("noticeId", "in", some)
    .returning("noticeId")
    .execute();
  return deleted.map(({ noticeId }) => noticeId);
}
