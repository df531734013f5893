import { sql } from "kysely";

import { countRows } from "#server/platform/database/counting.js";
import { throughIndex } from "#server/platform/database/dialects.js";
import { insertIfNew } from "#server/platform/database/writing.js";
import { fetchPage } from "#server/platform/paging.js";
import { PERSON_COLUMNS } from "#server/profiles/person.js";

// A tie is a follow or a block. Each of these reads one from one end: `own` is the column of the
// profile asked about, and `other` that of the people listed.

export const FOLLOWERS = { table: "follows", own: "followeeId", other: "followerId" };
export const FOLLOWING = { table: "follows", own: "followerId", other: "followeeId" };
export const BLOCKED = { table: "blocks", own: "blockerId", other: "blockedId" };

const tiesOf = (db, { table, own }, profileId) => db.selectFrom(table).where(own, "=", profileId);

export function findTie(db, tie, profileId, otherId) {
  return tiesOf(db, tie, profileId).select("createdAt").where(tie.other, "=", otherId).executeTakeFirst();
}

export const hasTie = async (...asked) => Boolean(await findTie(...asked));

/** Answers whether the tie is new. */
export const insertTie = (db, { table, own, other }, profileId, otherId, createdAt) =>
  insertIfNew(db, table, { [own]: profileId, [other]: otherId, createdAt });

export async function deleteTie(db, { table, own, other }, profileId, otherId) {
  await db.deleteFrom(table).where(own, "=", profileId).where(other, "=", otherId).execute();
}

/** Counts the visible people at the other end. Only finished profiles can be tied. */
export function countTies(db, tie, profileId) {
  // The few hidden profiles have an index of their own, which is quicker to ask than all.
  const hidden = db
    .selectFrom(throughIndex(db, "profiles", "profilesHidden"))
    .select("id")
    .where("hiddenBy", ">", sql.lit(0))
    .whereRef("id", "=", tie.other);
  return countRows(
    db,
    tiesOf(db, tie, profileId).where((row) => row.not(row.exists(hidden))),
  );
}

/** The visible people at the other end, latest tie first. */
export function findPageOfTies(db, tie, profileId, page) {
  const [since, other] = [`${tie.table}.createdAt`, `${tie.table}.${tie.other}`];
  const people = tiesOf(db, tie, profileId)
    .innerJoin("profiles", "profiles.id", other)
    .select([since, other, ...PERSON_COLUMNS])
    .where("profiles.hiddenBy", "=", 0);
  return fetchPage(people, { by: { [since]: "integer", [other]: "text" }, direction: "desc" }, page);
}

export function findAllTies(db, tie, profileId) {
  return tiesOf(db, tie, profileId)
    .select([`${tie.other} as profileId`, "createdAt"])
    .orderBy("createdAt")
    .execute();
}
