import { expiryCutoff } from "@tarim-agi/rules/adLife";

import { adsWithOwner, isListedSince } from "#server/ads/queries.js";

/** An owner's active ads, newest first, as in the app's price list. */
export function findListedAdsOf(db, ownerId, now) {
  return adsWithOwner(db)
    .where("ads.ownerId", "=", ownerId)
    .where(isListedSince(expiryCutoff(now)))
    .orderBy("ads.publishedAt", "desc")
    .execute();
}
