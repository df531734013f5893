import { countRows } from "#server/platform/database/counting.js";
import { isAmong } from "#server/platform/database/dialects.js";

export async function insertUpload(db, upload) {
  await db.insertInto("uploads").values(upload).execute();
}

export function findUpload(db, id) {
  return db.selectFrom("uploads").selectAll().where("id", "=", id).executeTakeFirst();
}

export function findUploadsOf(db, ownerId) {
  return db.selectFrom("uploads").selectAll().where("ownerId", "=", ownerId).execute();
}

/** Marks an owner's uploads as in use, which locks them against the sweep. Returns those that exist. */
export function markUsed(db, { ownerId, purpose }, ids) {
  return db
    .updateTable("uploads")
    .set({ unusedSince: null })
    .where("ownerId", "=", ownerId)
    .where("purpose", "=", purpose)
    .where("id", "in", ids)
    .returningAll()
    .execute();
}

export async function markShown(db, holderId) {
  const held = db.selectFrom("uploadUses").select("uploadId").where("holderId", "=", holderId);
  await db.updateTable("uploads").set({ isFresh: 0 }).where("id", "in", held).execute();
}

export async function markUnusedIfFree(db, ids, now) {
  await db
    .updateTable("uploads")
    .set({ unusedSince: now })
    .where("id", "in", ids)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("uploadUses").select("holderId").whereRef("uploadId", "=", "uploads.id"))),
    )
    .execute();
}

export async function insertUses(db, holderId, uploadIds) {
  await db
    .insertInto("uploadUses")
    .values(uploadIds.map((uploadId) => ({ holderId, uploadId })))
    .execute();
}

/** Returns the ids of the uploads that the record no longer refers to. */
export async function deleteUses(db, holderId) {
  const deleted = await db
    .deleteFrom("uploadUses")
    .where("holderId", "=", holderId)
    .returning("uploadId")
    .execute();
  return deleted.map(({ uploadId }) => uploadId);
}

/** Deletes up to `limit` uploads that nothing has used since `moment`, and returns them. */
export function deleteUnusedSince(db, moment, limit) {
  const oldest = db.selectFrom("uploads").select("id").where("unusedSince", "<=", moment).limit(limit);
  return db
    .deleteFrom("uploads")
    .where("id", "in", oldest)
    .where("unusedSince", "<=", moment)
    .returningAll()
    .execute();
}

export function countUsedUploads(db, ownerId, most) {
  const used = db.selectFrom("uploads").where("ownerId", "=", ownerId).where("unusedSince", "is", null);
  return countRows(db, used, most);
}

/** Up to `limit` of an owner's unused uploads, past the `kept` that were used or made last. */
export async function findSurplusIds(db, ownerId, { kept, limit }) {
  const surplus = await db
    .selectFrom("uploads")
    .select("id")
    .where("ownerId", "=", ownerId)
    .where("unusedSince", "is not", null)
    .orderBy("unusedSince", "desc")
    .limit(limit)
    .offset(kept)
    .execute();
  return surplus.map(({ id }) => id);
}

export async function findUploadIdsOf(db, ownerId, limit) {
  const rows = await db
    .selectFrom("uploads")
    .select("id")
    .where("ownerId", "=", ownerId)
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}

const deleteAmong = (db, ids) =>
  db
    .deleteFrom("uploads")
    .where(isAmong(db, "id", ids))
    .returningAll();

export const deleteUploads = (db, ids) => deleteAmong(db, ids).execute();

export const deleteUnused = (db, ids) => deleteAmong(db, ids).where("unusedSince", "is not", null).execute();
