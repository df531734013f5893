import { countRows } from "#server/platform/database/counting.js";

// The queue of published ads that have yet to be matched against the saved searches.

export async function enqueueNewAds(db, ads) {
  const rows = ads.map(({ id, createdAt }) => ({ adId: id, queuedAt: createdAt }));
  await db.insertInto("newAds").values(rows).execute();
}

export function findNextNewAd(db) {
  const next = db.selectFrom("newAds").select("adId").orderBy("queuedAt").limit(1);
  return db.selectFrom("ads").selectAll().where("id", "=", next).executeTakeFirst();
}

/** Returns whether the ad was still waiting. */
export async function dequeueNewAd(db, adId) {
  return (await db.deleteFrom("newAds").where("adId", "=", adId).executeTakeFirst()).numDeletedRows > 0;
}

export const countNewAds = (db) => countRows(db, db.selectFrom("newAds"));
