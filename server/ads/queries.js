import { expiryCutoff, WAITING_FOR_RENEWAL } from "@tarim-agi/rules/adLife";
import { sql } from "kysely";

import { fetchAll } from "#server/platform/batches.js";
import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { claimNumber, isAmong } from "#server/platform/database/dialects.js";
import { fetchPage } from "#server/platform/paging.js";
import { PERSON_COLUMNS } from "#server/profiles/person.js";
import { deleteEntries, indexRecords } from "#server/search/entryQueries.js";

import { enqueuePriceChanges } from "./priceChangeQueries.js";
import { AD_INDEX, EXPIRY_STEPS } from "./searchIndex.js";

const NEWEST_FIRST = { by: { "ads.publishedAt": "integer" }, direction: "desc" };

export const adsWithOwner = (db) =>
  db
    .selectFrom("ads")
    .innerJoin("profiles", "profiles.id", "ads.ownerId")
    .selectAll("ads")
    .select(PERSON_COLUMNS);

/** A condition for `where`: `isListed` of the rules, in SQL, given the `expiryCutoff`. */
export const isListedSince = (cutoff) =>
  sql`(ads.state = 'active' and ads."hiddenBy" = 0 and ads."updatedAt" > ${cutoff})`;

/** A condition for `where`: anyone may open the ad, which is listed or sold. */
export const isPublicSince = (cutoff) =>
  sql`(${isListedSince(cutoff)} or (ads.state = 'sold' and ads."hiddenBy" = 0))`;

const selectAd = compiledQuery((db, { id }) => adsWithOwner(db).where("ads.id", "=", id));

export const findAd = async (db, id) => (await selectAd(db, { id }))[0];

/** Every ad of an owner that is not deleted, newest first. */
export function findAdsOf(db, ownerId) {
  return undeletedAdsOf(db, ownerId).orderBy("ads.publishedAt", "desc").execute();
}

export const findAllAdsOf = (db, ownerId, present) =>
  fetchAll(undeletedAdsOf(db, ownerId), NEWEST_FIRST, present);

export function findPageOfAdsOf(db, ownerId, { status, page }, now) {
  const ads = undeletedAdsOf(db, ownerId).$if(Boolean(status), (all) => all.where(groupAt(now), "=", status));
  return fetchPage(ads, NEWEST_FIRST, page);
}

/** `ownAdGroup` of the rules, in SQL. */
const groupAt = (now) => sql`case
  when ${isListedSince(expiryCutoff(now))} then 'active'
  when (ads."hiddenBy" & ${sql.lit(~WAITING_FOR_RENEWAL)}) != 0 then 'hidden'
  when ads.state = 'sold' and ads."hiddenBy" = 0 then 'sold'
  else 'expired' end`;

/** Rows of `{ group, count }`. */
export function countAdsByGroup(db, ownerId, now) {
  return db
    .selectFrom("ads")
    .select([groupAt(now).as("group"), db.fn.countAll().as("count")])
    .where("ownerId", "=", ownerId)
    .where("state", "!=", "deleted")
    .groupBy("group")
    .execute();
}

const undeletedAdsOf = (db, ownerId) =>
  adsWithOwner(db).where("ads.ownerId", "=", ownerId).where("ads.state", "!=", "deleted");

const selectListedCount = compiledQuery((db, { ownerId, cutoff }) =>
  db
    .selectFrom("ads")
    .select(db.fn.countAll().as("count"))
    .where("ownerId", "=", ownerId)
    .where(isListedSince(cutoff)),
);

export async function countListedAds(db, ownerId, now) {
  const [{ count }] = await selectListedCount(db, { ownerId, cutoff: expiryCutoff(now) });
  return count;
}

const selectPublishedAt = compiledQuery((db, { moment }) =>
  db.selectFrom("ads").select("id").where("publishedAt", "=", moment),
);

/** The first millisecond from `moment` on in which no other ad was, or is being, published. */
async function freeMoment(db, moment) {
  const isFree = (await claimNumber(db, moment)) && (await selectPublishedAt(db, { moment })).length === 0;
  return isFree ? moment : freeMoment(db, moment + 1);
}

/** Call this and `updateAds` within a transaction, so that the search index changes with the ads. */
export async function insertAds(db, ads) {
  const rows = [];
  for (const ad of ads) {
    const earliest = Math.max(ad.publishedAt, (rows.at(-1)?.publishedAt ?? 0) + 1);
    rows.push({ ...ad, publishedAt: await freeMoment(db, earliest) });
  }
  await indexRecords(db, AD_INDEX, await db.insertInto("ads").values(rows).returningAll().execute());
  await enqueuePriceChanges(db, rows);
}

const selectProductIds = compiledQuery((db, { ids }) =>
  db
    .selectFrom("ads")
    .select("productId")
    .where(isAmong(db, "id", ids)),
);

/** Each of `updates` is an ad's `id` with the columns that change. */
export async function updateAds(db, updates) {
  const before = await selectProductIds(db, { ids: updates.map(({ id }) => id) });
  const updated = new Map();
  for (const { id, ...changes } of updates) {
    const columns = {
      ...changes,
      ...(changes.publishedAt && { publishedAt: await freeMoment(db, changes.publishedAt) }),
      ...(changes.updatedAt && { expiryStep: EXPIRY_STEPS.none }),
    };
    // An entry cannot follow its ad to another key.
    if (changes.publishedAt) await deleteEntries(db, AD_INDEX, [(await findAd(db, id)).publishedAt]);
    const update = db.updateTable("ads").set(columns).where("id", "=", id);
    for (const row of await update.returningAll().execute()) updated.set(id, row);
  }
  await indexRecords(db, AD_INDEX, [...updated.values()]);
  await enqueuePriceChanges(db, [...before, ...updated.values()]);
}

export const updateAd = (db, id, changes) => updateAds(db, [{ ...changes, id }]);

export function deleteSomeAdsOf(db, ownerId, limit) {
  const some = db.selectFrom("ads").select("id").where("ownerId", "=", ownerId).limit(limit);
  return db.deleteFrom("ads").where("id", "in", some).returning("id").execute();
}
