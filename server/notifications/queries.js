import { DAY } from "@tarim-agi/rules/time";
import { sql } from "kysely";

import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { idTable, isAmong } from "#server/platform/database/dialects.js";

/** Inserts the same `values` once for each recipient. */
function insertForEach(db, table, recipientIds, values) {
  const constants = Object.entries(values).map(([column, value]) => sql.val(value).as(column));
  // Without a WHERE, SQLite would read a following ON CONFLICT as a join's ON.
  const rows = db
    .selectFrom(idTable(db, recipientIds))
    .select(["ids.value", ...constants])
    .where(sql`true`);
  return db
    .insertInto(table)
    .columns(["recipientId", ...Object.keys(values)])
    .expression(rows);
}

export async function insertNotice(db, notice) {
  await db.insertInto("notices").values(notice).execute();
}

export const findNotice = (db, id) =>
  db.selectFrom("notices").selectAll().where("id", "=", id).executeTakeFirst();

export async function insertNotifications(db, recipientIds, notification) {
  if (recipientIds.length > 0) await insertForEach(db, "notifications", recipientIds, notification).execute();
}

const selectRecipients = compiledQuery((db, { ids, first, last, actorId }) =>
  db
    .selectFrom("profiles")
    .select(["id", "mutedPushes"])
    .where(isAmong(db, "id", ids))
    // Without the range, PostgreSQL reads every profile for each chunk of a large audience.
    .$if(Boolean(first), (query) => query.where((row) => row.between("id", first, last)))
    .where("deletionRequestedAt", "is", null)
    .$if(Boolean(actorId), (query) =>
      query
        .where("id", "!=", actorId)
        .where("id", "not in", db.selectFrom("blocks").select("blockerId").where("blockedId", "=", actorId)),
    )
    .orderBy("id"),
);

/**
 * Those of these profiles that may be notified by the actor: not the actor, not leaving, not blocking
 * them. They come in the order of their ids, so that parallel deliveries lock rows in one order.
 */
export function findRecipients(db, profileIds, actorId) {
  const ids = profileIds.toSorted();
  return selectRecipients(db, { ids, first: ids[0], last: ids.at(-1), actorId });
}

/**
 * Pauses a source's pushes for those of these users who have no pause running, and returns their ids.
 * A pause that the same notice started does not count: a user's devices may each ask about it.
 */
export async function startPushPauses(db, recipientIds, { source, noticeId, now, endsAt }) {
  const started = await insertForEach(db, "pushPauses", recipientIds, { source, noticeId, endsAt })
    .onConflict((conflict) =>
      conflict
        .columns(["source", "recipientId"])
        .doUpdateSet({ noticeId, endsAt })
        .where((row) =>
          row.or([
            row("pushPauses.endsAt", "<=", now),
            // Started on a wrong clock.
            row("pushPauses.endsAt", ">", endsAt + DAY),
            row("pushPauses.noticeId", "=", noticeId),
          ]),
        ),
    )
    .returning("recipientId")
    .execute();
  return started.map(({ recipientId }) => recipientId);
}

export const findPushPause = (db, recipientId, source) =>
  db
    .selectFrom("pushPauses")
    .selectAll()
    .where((row) => row.and({ source, recipientId }))
    .executeTakeFirst();

/** Deletes at most `limit` of the pauses that match `isMeant`, and returns how many. */
export async function deleteSomePushPauses(db, isMeant, limit) {
  const some = db.selectFrom("pushPauses").select(["source", "recipientId"]).where(isMeant).limit(limit);
  const { numDeletedRows } = await db
    .deleteFrom("pushPauses")
    .where((row) => row(row.refTuple("source", "recipientId"), "in", some))
    .where(isMeant)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

export const deletePushPausesOf = (db, profileId, limit) =>
  deleteSomePushPauses(db, (row) => row.or({ source: profileId, recipientId: profileId }), limit);

export async function rewordNotices(db, targetId, words) {
  await db
    .updateTable("notices")
    .set(words)
    .where("targetId", "=", targetId)
    .where("actorId", "is not", null)
    .execute();
}

const emptyNotices = (db) =>
  db.updateTable("notices").set({ withdrawn: 1, title: "", body: null, actorId: null, targetId: "" });

/**
 * Empties the notices that match any of `{ column: id }`, but for those that explain a moderator's
 * decision. Their inbox rows wait to be pruned.
 */
export async function withdrawNotices(db, idsByColumn) {
  await emptyNotices(db)
    .where((row) => row.or(idsByColumn))
    .where("kind", "!=", "moderation_notice")
    .execute();
}

/** Empties at most `limit` of the notices that a user caused, and returns how many. */
export async function withdrawSomeNoticesBy(db, actorId, limit) {
  const some = db.selectFrom("notices").select("id").where("actorId", "=", actorId).limit(limit);
  return Number((await emptyNotices(db).where("id", "in", some).executeTakeFirst()).numUpdatedRows);
}

/** Empties those of these notices that nobody else received, since they may speak of the one who did. */
export async function withdrawUnreceivedNotices(db, ids) {
  const inInbox = db.selectFrom("notifications").select("noticeId").whereRef("noticeId", "=", "notices.id");
  await emptyNotices(db)
    .where(isAmong(db, "id", ids))
    .where("id", "not in", db.selectFrom("announcements").select("noticeId"))
    .where((row) => row.not(row.exists(inInbox)))
    .execute();
}
