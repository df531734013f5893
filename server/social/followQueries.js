import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { sql } from "kysely";

import { fetchAll } from "#server/platform/batches.js";
import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { countUpTo } from "#server/platform/database/counting.js";
import { throughIndex } from "#server/platform/database/dialects.js";
import { fetchPage } from "#server/platform/paging.js";
import { withoutBlocked } from "#server/profiles/blockQueries.js";
import { PERSON_COLUMNS } from "#server/profiles/person.js";

// The two sides of `follows`: `own` is the column of the profile asked about, `other` that of those listed.
export const FOLLOWERS = { own: "followeeId", other: "followerId" };
export const FOLLOWING = { own: "followerId", other: "followeeId" };

const followsOf = (db, { own, other }, profileId, blockerId) =>
  db.selectFrom("follows").where(own, "=", profileId).$call(withoutBlocked(blockerId, other));

export const findFollow = (db, followerId, followeeId) =>
  followsOf(db, FOLLOWING, followerId).selectAll().where("followeeId", "=", followeeId).executeTakeFirst();

export async function deleteFollow(db, followerId, followeeId) {
  await db
    .deleteFrom("follows")
    .where((row) => row.and({ followerId, followeeId }))
    .execute();
}

const selectCount = compiledQuery((db, { profileId, blockerId }, side) => {
  // The few hidden profiles have an index of their own, which is quicker to read than all.
  const hidden = db
    .selectFrom(throughIndex(db, "profiles", "profilesHidden"))
    .select("id")
    .where("hiddenBy", ">", sql.lit(0))
    .whereRef("id", "=", side.other);
  const visible = followsOf(db, side, profileId, blockerId).where((row) => row.not(row.exists(hidden)));
  return countUpTo(db, visible, MOST_COUNTED);
});

/** Counts the visible people on one side. */
export const countFollows = async (db, side, profileId, blockerId) =>
  (await selectCount(db, { profileId, blockerId }, side))[0].count;

const latestFirst = ({ other }) => ({
  by: { "follows.createdAt": "integer", [`follows.${other}`]: "text" },
  direction: "desc",
});

const peopleOn = (db, side, profileId, blockerId) =>
  followsOf(db, side, profileId, blockerId)
    .innerJoin("profiles", "profiles.id", side.other)
    .select(["follows.createdAt", side.other]);

/** The visible people on one side. */
export function findFollowPage(db, side, profileId, { page, blockerId }) {
  const people = peopleOn(db, side, profileId, blockerId).select(PERSON_COLUMNS).where("hiddenBy", "=", 0);
  return fetchPage(people, latestFirst(side), page);
}

export function findAllFollows(db, side, profileId, present) {
  const people = peopleOn(db, side, profileId).select(["id as profileId", "displayName", "hiddenBy"]);
  return fetchAll(people, latestFirst(side), present);
}
