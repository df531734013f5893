import { sql } from "kysely";

import { countRows } from "#server/platform/database/counting.js";
import { isAmong, throughIndex } from "#server/platform/database/dialects.js";
import { inPageOrder } from "#server/platform/paging.js";

import { isShownTo, NOTICE_COLUMNS } from "./inboxQueries.js";

// A category's notice is stored once, and each `reader`, `{ id, interests }`, finds it by interest.

const NEWEST_FIRST = { by: { "notices.createdAt": "integer", "notices.id": "text" }, direction: "desc" };

export async function findReader(db, id) {
  return {
    id,
    interests: await db.selectFrom("interests").selectAll().where("profileId", "=", id).execute(),
  };
}

/** The reader's notices that are newer than `mark`, a column of the interest that each belongs to. */
const noticesAfter = (db, { id, interests }, mark) =>
  db
    .selectFrom(throughIndex(db, "notices", "noticesOfCategories"))
    .where("notices.categoryId", "is not", null)
    .where(
      "notices.createdAt",
      ">",
      Math.min(Number.MAX_SAFE_INTEGER, ...interests.map((each) => each[mark])),
    )
    .where((row) =>
      row.or(
        interests.map((each) =>
          row("notices.categoryId", "=", each.categoryId).and("notices.createdAt", ">", each[mark]),
        ),
      ),
    )
    .where("notices.actorId", "!=", id)
    .where(isShownTo(id));

const readsOf = (db, { id }) => db.selectFrom("noticeReads").select("noticeId").where("readerId", "=", id);

const unreadOf = (db, reader) =>
  noticesAfter(db, reader, "readUntil").where("notices.id", "not in", readsOf(db, reader));

/** The reader's entries from a page's token on, in the shape of inbox rows: all of them, or up to `limit`. */
export async function findCategoryEntries(db, reader, { page, limit } = {}) {
  const rows = await inPageOrder(noticesAfter(db, reader, "since"), NEWEST_FIRST, page)
    .select([...NOTICE_COLUMNS, "notices.categoryId", "notices.createdAt"])
    .select((row) => row("notices.id", "in", readsOf(db, reader)).as("read"))
    .$if(Boolean(limit), (all) => all.limit(sql.lit(limit)))
    .execute();
  const readUntil = new Map(reader.interests.map((each) => [each.categoryId, each.readUntil]));
  return rows.map((row) => ({
    ...row,
    recipientId: reader.id,
    read: row.read || row.createdAt <= readUntil.get(row.categoryId),
  }));
}

export const countUnreadInCategories = (db, reader) => countRows(db, unreadOf(db, reader));

/** Marks these notices as read, or without `ids` each that is still unread. */
export async function insertReads(db, reader, ids) {
  const unread = unreadOf(db, reader)
    .select([sql.val(reader.id).as("readerId"), "notices.id"])
    .$if(Boolean(ids), (all) => all.where("notices.id", "in", ids));
  await db
    .insertInto("noticeReads")
    .columns(["readerId", "noticeId"])
    .expression(unread)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function moveReadMarks(db, profileId, readUntil) {
  await db.updateTable("interests").set({ readUntil }).where("profileId", "=", profileId).execute();
  await db.deleteFrom("noticeReads").where("readerId", "=", profileId).execute();
}

/** Those of these profiles whose interests bring them a category's notice. */
export async function findInterested(db, { categoryId, createdAt }, profileIds) {
  const rows = await db
    .selectFrom("interests")
    .select("profileId")
    .where("categoryId", "=", categoryId)
    .where(isAmong(db, "profileId", profileIds))
    .where("since", "<", createdAt)
    .execute();
  return rows.map(({ profileId }) => profileId);
}
