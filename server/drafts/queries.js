import { countRows } from "#server/platform/database/counting.js";
import { allKinds } from "#server/platform/kinds.js";
import { fetchPage } from "#server/platform/paging.js";

const LATEST_FIRST = { by: { "drafts.updatedAt": "integer", "drafts.id": "text" }, direction: "desc" };

const rowsOf = (db, ownerId) => db.selectFrom("drafts").where("ownerId", "=", ownerId);
const draftsOf = (db, ownerId) => rowsOf(db, ownerId).where("isClosed", "=", 0);

/** A draft, open or closed. */
export function findDraft(db, ownerId, id) {
  return rowsOf(db, ownerId).selectAll().where("id", "=", id).executeTakeFirst();
}

export function findDraftsOf(db, ownerId) {
  return draftsOf(db, ownerId).selectAll().orderBy("updatedAt").execute();
}

export function findPageOfDrafts(db, ownerId, page) {
  return fetchPage(draftsOf(db, ownerId).selectAll(), LATEST_FIRST, page);
}

export const countDrafts = (db, ownerId) => countRows(db, draftsOf(db, ownerId));

export async function upsertDraft(db, { ownerId, id, ...columns }) {
  await db
    .insertInto("drafts")
    .values({ ownerId, id, ...columns })
    .onConflict((conflict) => conflict.columns(["ownerId", "id"]).doUpdateSet(columns))
    .execute();
}

/** Deletes all but the `kept` latest of an owner's closed drafts. */
export async function pruneClosedDrafts(db, ownerId, kept) {
  const latest = rowsOf(db, ownerId)
    .select("id")
    .where("isClosed", "=", 1)
    .orderBy("updatedAt", "desc")
    .limit(kept);
  await db
    .deleteFrom("drafts")
    .where("ownerId", "=", ownerId)
    .where("isClosed", "=", 1)
    .where("id", "not in", latest)
    .execute();
}

export async function isPostId(db, id) {
  const [first, ...others] = allKinds().map(({ table }) =>
    db.selectFrom(table).select("id").where("id", "=", id),
  );
  return Boolean(await first.unionAll(others).executeTakeFirst());
}
