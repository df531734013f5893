import { sql } from "kysely";

import { throughIndex } from "../platform/database/dialects.js";
import { fetchPage } from "../platform/paging.js";
import { PERSON_COLUMNS } from "../profiles/person.js";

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
export async function insertTie(db, { table, own, other }, profileId, otherId, createdAt) {
  const inserted = await db
    .insertInto(table)
    .values({ [own]: profileId, [other]: otherId, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning(other)
    .executeTakeFirst();
  return Boolean(inserted);
}

export async function deleteTie(db, { table, own, other }, profileId, otherId) {
  await db.deleteFrom(table).where(own, "=", profileId).where(other, "=", otherId).execute();
}

// Up to this many ties are each looked up. Of more, the hidden profiles are the shorter list.
const FEW_TIES = 300;

/** Counts the visible people at the other end. Only finished profiles can be tied. */
export async function countTies(db, tie, profileId) {
  const ties = tiesOf(db, tie, profileId).select(db.fn.countAll().as("count"));
  const { count } = await ties.executeTakeFirst();
  if (count === 0) return 0;

  const hiddenIds = db
    .selectFrom(throughIndex(db, "profiles", "profilesHidden"))
    .select("id")
    .where("hiddenBy", ">", sql.lit(0));
  const hidden = await ties
    .where((row) =>
      count <= FEW_TIES
        ? row.exists(hiddenIds.whereRef("id", "=", tie.other))
        : row(tie.other, "in", hiddenIds),
    )
    .executeTakeFirst();
  return Math.max(0, count - hidden.count);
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
