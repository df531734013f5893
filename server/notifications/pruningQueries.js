import { deleteSomePushPauses } from "./queries.js";

export function findOldestNoticeBefore(db, cutoff) {
  return db
    .selectFrom("notices")
    .select("id")
    .where("createdAt", "<", cutoff)
    .orderBy("createdAt")
    .limit(1)
    .executeTakeFirst();
}

/** Takes a notice out of at most `limit` inboxes, and deletes it with the last of them. */
export async function deletePartOfNotice(db, noticeId, limit) {
  const some = db
    .selectFrom("notifications")
    .select("recipientId")
    .where("noticeId", "=", noticeId)
    .limit(limit);
  const { numDeletedRows } = await db
    .deleteFrom("notifications")
    .where("noticeId", "=", noticeId)
    .where("recipientId", "in", some)
    .executeTakeFirst();
  if (numDeletedRows < limit) await db.deleteFrom("notices").where("id", "=", noticeId).execute();
}

export const deleteEndedPushPauses = (db, cutoff, limit) =>
  deleteSomePushPauses(db, (row) => row("endsAt", "<=", cutoff), limit);
