import { breaksRule, requireNoConflict } from "#server/platform/errors.js";
import { atomically } from "#server/platform/transactions.js";
import { lockProfile } from "#server/profiles/queries.js";

import { editAd } from "./actions.js";
import { findAdsOf } from "./queries.js";
import { toAd } from "./records.js";

const pricesById = (ads) => Object.fromEntries(ads.map(({ id, price }) => [id, price]));

/** Changes the prices of several of the caller's ads, all or none. */
export function changePrices(context, caller, { prices, base }) {
  return atomically(context, async (context) => {
    await lockProfile(context.db, caller.id);
    const rows = await findAdsOf(context.db, caller.id);
    const current = pricesById(rows.map((row) => toAd(row, context.now())));
    if (prices.some(({ id }) => !(id in current)))
      throw breaksRule(
        "ad_missing",
        "İlanlardan biri silindiği için fiyatlar kaydedilmedi. Yeniden kaydedin.",
      );
    requireNoConflict(current, pricesById(prices), base);

    const items = [];
    for (const { id, price } of prices) items.push(await editAd(context, caller, id, { price }));
    return { items };
  });
}
