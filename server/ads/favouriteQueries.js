import { expiryCutoff } from "@tarim-agi/rules/adLife";
import { sql } from "kysely";

import { fetchAll } from "#server/platform/batches.js";
import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { isAmong } from "#server/platform/database/dialects.js";
import { insertIfNew } from "#server/platform/database/writing.js";
import { fetchPage } from "#server/platform/paging.js";
import { withoutBlocked } from "#server/profiles/blockQueries.js";

import { adsWithOwner, isPublicSince } from "./queries.js";

const LATEST_FIRST = {
  by: { "favourites.favouredAt": "integer", "favourites.adId": "text" },
  direction: "desc",
};

export function findPageOfFavourites(db, profileId, page, now) {
  const favourites = adsWithOwner(db)
    .innerJoin("favourites", "favourites.adId", "ads.id")
    .select(["favourites.favouredAt", "favourites.adId"])
    .where("favourites.profileId", "=", profileId)
    .$call(withoutBlocked(profileId, "ads.ownerId"))
    .where(isPublicSince(expiryCutoff(now)));
  return fetchPage(favourites, LATEST_FIRST, page);
}

/** Every favourite, with its ad's `title` while that is public. */
export function findAllFavourites(db, profileId, now, present) {
  const favourites = db
    .selectFrom("favourites")
    .innerJoin("ads", "ads.id", "favourites.adId")
    .select([
      "adId",
      "favouredAt",
      sql`case when ${isPublicSince(expiryCutoff(now))} then ads.title end`.as("title"),
    ])
    .where("profileId", "=", profileId);
  return fetchAll(favourites, LATEST_FIRST, present);
}

const selectFavoured = compiledQuery((db, { profileId, adIds }) =>
  db
    .selectFrom("favourites")
    .select("adId")
    .where("profileId", "=", profileId)
    .where(isAmong(db, "adId", adIds)),
);

/** Those of `adIds` that are among a profile's favourites. */
export async function findFavouredIds(db, profileId, adIds) {
  return (await selectFavoured(db, { profileId, adIds })).map(({ adId }) => adId);
}

const selectCounts = compiledQuery((db, { ownerId, adIds }) =>
  db
    .selectFrom("favourites")
    .select(["adId", db.fn.countAll().as("count")])
    .where(isAmong(db, "adId", adIds))
    .where("profileId", "!=", ownerId)
    .groupBy("adId"),
);

/** How many people other than their owner have saved these ads, as rows of `{ adId, count }`. */
export const countFavourites = (db, ownerId, adIds) => selectCounts(db, { ownerId, adIds });

export async function findFavourerIds(db, adId) {
  const favourites = await db.selectFrom("favourites").select("profileId").where("adId", "=", adId).execute();
  return favourites.map(({ profileId }) => profileId);
}

export async function insertFavourite(db, favourite) {
  await insertIfNew(db, "favourites", favourite);
}

export async function deleteFavourite(db, profileId, adId) {
  await db.deleteFrom("favourites").where("profileId", "=", profileId).where("adId", "=", adId).execute();
}

export async function deleteFavouritesOfAd(db, adId) {
  await db.deleteFrom("favourites").where("adId", "=", adId).execute();
}
