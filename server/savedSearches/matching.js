import { expiryCutoff } from "@tarim-agi/rules/adLife";
import { LRUCache } from "lru-cache";

import { countMatches } from "#server/ads/listQueries.js";
import { dequeueNewAd, findNextNewAd } from "#server/ads/newAdQueries.js";
import { notify } from "#server/notifications/notify.js";
import { lockRow } from "#server/platform/database/writing.js";
import { groupBy } from "#server/platform/groups.js";
import { inSteps } from "#server/platform/steps.js";
import { atomically } from "#server/platform/transactions.js";

import { readSavedFilters } from "./criteria.js";
import { findCandidates } from "./queries.js";
import { reverseTermsOf } from "./reverseIndex.js";

// Each takes up to a millisecond, during which SQLite serves no request.
const CHECKED_AT_ONCE = 5;

// One import's ads tend to meet the same searches.
const criteriaByFilters = new LRUCache({
  max: 5000,
  memoMethod: (filters) => readSavedFilters(JSON.parse(filters)).criteria,
});

/** The searches that an ad could match, grouped as `[filters, searches]`. */
export async function findSearchesToCheck(db, ad) {
  const terms = reverseTermsOf(ad);
  return groupBy(terms ? await findCandidates(db, terms, ad.createdAt) : [], "filters");
}

/** Whose saved searches list an ad. The market's own query decides, narrowed to that one ad. */
async function findBuyers(context, ad) {
  const { db, now } = context;
  const scope = { cutoff: expiryCutoff(now()), publishedAt: ad.publishedAt };
  const waiting = await findSearchesToCheck(db, ad);
  const buyers = new Set();

  await inSteps(context, async () => {
    for (const [filters, searches] of waiting.splice(-CHECKED_AT_ONCE)) {
      if (await countMatches(db, { ...criteriaByFilters.memo(filters), ...scope }, 1))
        for (const { ownerId } of searches) buyers.add(ownerId);
    }
    return waiting.length > 0;
  });
  return [...buyers];
}

/** The ad leaves the queue in the transaction that notifies, so no restart or second server doubles anything. */
function tellBuyers(context, adId, buyerIds) {
  return atomically(context, async (context) => {
    // It may have been deleted or reworded while it was matched.
    const ad = await lockRow(context.db, "ads", adId, "createdAt").returningAll().executeTakeFirst();
    if (!(await dequeueNewAd(context.db, adId)) || ad.state === "deleted") return;
    await notify(context, buyerIds, {
      actorId: ad.ownerId,
      kind: "new_ad_for_search",
      targetType: "ad",
      targetId: ad.id,
      title: "Aramanıza uyan yeni bir ilan var",
      body: ad.title,
    });
  });
}

/** Tells buyers of each ad that was published since the last run. */
export function matchNewAds(context) {
  return inSteps(context, async () => {
    const ad = await findNextNewAd(context.db);
    if (ad) await tellBuyers(context, ad.id, await findBuyers(context, ad));
    return Boolean(ad);
  });
}
