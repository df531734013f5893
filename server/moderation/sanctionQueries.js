import { insertIfNew } from "#server/platform/database/writing.js";
import { fetchPage } from "#server/platform/paging.js";

const NEWEST_FIRST = { by: { createdAt: "integer", id: "text" }, direction: "desc" };

/** Returns whether it was not yet in force. */
export const insertSanction = (db, sanction) => insertIfNew(db, "sanctions", sanction);

export function findSanction(db, kind, id) {
  return db
    .selectFrom("sanctions")
    .selectAll()
    .where((row) => row.and({ id, kind }))
    .executeTakeFirst();
}

export function findSanctionOn(db, kind, { ownerId, targetType, targetId }) {
  return db
    .selectFrom("sanctions")
    .selectAll()
    .where((row) => row.and({ ownerId, targetId, targetType, kind }))
    .executeTakeFirst();
}

/** Returns whether it was still in force. */
export async function deleteSanction(db, kind, { ownerId, targetType, targetId }) {
  const deleted = await db
    .deleteFrom("sanctions")
    .where((row) => row.and({ ownerId, targetId, targetType, kind }))
    .returning("id")
    .executeTakeFirst();
  return Boolean(deleted);
}

export function findSanctionPage(db, kind, page) {
  return fetchPage(db.selectFrom("sanctions").selectAll().where("kind", "=", kind), NEWEST_FIRST, page);
}

export function findSanctionPageOf(db, ownerId, page) {
  return fetchPage(db.selectFrom("sanctions").selectAll().where("ownerId", "=", ownerId), NEWEST_FIRST, page);
}
