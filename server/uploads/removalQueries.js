import { countRows } from "#server/platform/database/counting.js";
import { isAmong } from "#server/platform/database/dialects.js";

/** Queues files for removal from `dueAt` on. */
export async function insertRemovals(db, names, dueAt) {
  if (names.length === 0) return;
  await db
    .insertInto("fileRemovals")
    .values(names.map((name) => ({ name, dueAt })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteRemovals(db, names) {
  await db
    .deleteFrom("fileRemovals")
    .where(isAmong(db, "name", names))
    .execute();
}

const dueRemovals = (db, now) => db.selectFrom("fileRemovals").where("dueAt", "<=", now);

export async function findDueRemovals(db, now, limit) {
  return (await dueRemovals(db, now).select("name").limit(limit).execute()).map(({ name }) => name);
}

export const countDueRemovals = (db, now) => countRows(db, dueRemovals(db, now));

export const findAnyUsedUpload = (db) =>
  db.selectFrom("uploads").selectAll().where("unusedSince", "is", null).limit(1).executeTakeFirst();
