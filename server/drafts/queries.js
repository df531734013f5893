import { countRows } from "#server/platform/database/counting.js";
import { fetchPage } from "#server/platform/paging.js";

const LATEST_FIRST = { by: { "drafts.updatedAt": "integer", "drafts.id": "text" }, direction: "desc" };

const draftsOf = (db, ownerId) => db.selectFrom("drafts").where("ownerId", "=", ownerId);

export function findDraft(db, ownerId, id) {
  return draftsOf(db, ownerId).selectAll().where("id", "=", id).executeTakeFirst();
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

export async function deleteDraft(db, ownerId, id) {
  await db.deleteFrom("drafts").where("ownerId", "=", ownerId).where("id", "=", id).execute();
}
