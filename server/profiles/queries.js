import { lockRow } from "#server/platform/database/writing.js";
import { indexWhere } from "#server/search/entryQueries.js";
import { allSearchIndexes } from "#server/search/rebuild.js";

import { addToHeadcounts, affectsHeadcounts } from "./headcountQueries.js";
import { SEARCHED_COLUMNS } from "./searchIndex.js";

export const BY_NAME = { by: { "profiles.nameKey": "text", "profiles.id": "text" }, direction: "asc" };

export const visibleProfiles = (db) =>
  db.selectFrom("profiles").where("hiddenBy", "=", 0).where("type", "is not", null);

export async function insertProfile(db, profile) {
  await db.insertInto("profiles").values(profile).execute();
}

export function findProfile(db, id) {
  return db.selectFrom("profiles").selectAll().where("id", "=", id).executeTakeFirst();
}

export const findProfiles = (db, ids) =>
  db.selectFrom("profiles").selectAll().where("id", "in", ids).execute();

/**
 * Locks a profile's row until the transaction ends, and returns it. Whatever counts or changes
 * what a user owns takes this lock first, so that parallel requests take turns on both databases.
 */
export const lockProfile = (db, id) =>
  lockRow(db, "profiles", id, "createdAt").returningAll().executeTakeFirst();

/** Locks in the order of the ids, so that two users who act on each other cannot deadlock. */
export async function lockProfiles(db, ids) {
  for (const id of ids.toSorted()) await lockProfile(db, id);
}

/** Changes of type, place or hiding need the profile's lock. */
export async function updateProfile(db, id, changes) {
  const isRecounted = affectsHeadcounts(changes);
  const ifVisible = visibleProfiles(db).where("id", "=", id);
  if (isRecounted) await addToHeadcounts(db, ifVisible, -1);
  await db.updateTable("profiles").set(changes).where("id", "=", id).execute();
  if (isRecounted) await addToHeadcounts(db, ifVisible);

  const isReworded = SEARCHED_COLUMNS.some((column) => column in changes);
  for (const index of allSearchIndexes()) {
    if (index.readsProfile && isReworded) await indexWhere(db, index, "profiles.id", id);
    await index.onOwnerChange?.(db, id);
  }
}

export async function findInterests(db, profileId) {
  const rows = await db
    .selectFrom("interests")
    .select("categoryId")
    .where("profileId", "=", profileId)
    .orderBy("categoryId")
    .execute();
  return rows.map(({ categoryId }) => categoryId);
}

/** An interest that stays keeps its row, which says what the inbox holds of it. */
export async function replaceInterests(db, profileId, categoryIds, now) {
  await db
    .deleteFrom("interests")
    .where("profileId", "=", profileId)
    .where("categoryId", "not in", categoryIds)
    .execute();
  await db
    .insertInto("interests")
    .values(categoryIds.map((categoryId) => ({ profileId, categoryId, since: now, readUntil: now })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The parts of an account that its owner's profile shows. */
export const findLogin = (db, authId) =>
  db
    .selectFrom("accounts")
    .select(["login", "codeShownTo"])
    .where("id", "=", authId)
    .executeTakeFirstOrThrow();
