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

/** Deletes at most `limit` pauses that ended by `cutoff`, and returns how many. */
export async function deleteEndedPushPauses(db, cutoff, limit) {
  const some = db
    .selectFrom("pushPauses")
    .select(["source", "recipientId"])
    .where("endsAt", "<=", cutoff)
    .limit(limit);
  const { numDeletedRows } = await db
    .deleteFrom("pushPauses")
    .where((row) => row(row.refTuple("source", "recipientId"), "in", some))
    .where("endsAt", "<=", cutoff)
    .executeTakeFirst();
  return Number(numDeletedRows);
}
