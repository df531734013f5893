import { cellName, cellsOf } from "@tarim-agi/rules/priceList";

import { breaksRule, invalid, requireNoConflict } from "#server/platform/errors.js";
import { atomically } from "#server/platform/transactions.js";
import { lockProfile } from "#server/profiles/queries.js";

import { editAd } from "./actions.js";
import { findAdsOf } from "./queries.js";
import { toAd } from "./records.js";

/** A refusal names the cell that caused it, such as a quantity below the ad's minimum order. */
function editRow(context, caller, { id, ...changes }) {
  return editAd(context, caller, id, changes).catch((error) => {
    throw error.fields
      ? invalid({ [cellName(id, "quantity" in changes ? "quantity" : "price")]: error.message })
      : error;
  });
}

/** Changes the prices and quantities of several of the caller's ads, all or none. */
export function changePrices(context, caller, { prices, base }) {
  return atomically(context, async (context) => {
    await lockProfile(context.db, caller.id);
    const ads = (await findAdsOf(context.db, caller.id)).map((row) => toAd(row, context.now()));
    if (prices.some(({ id }) => !ads.some((ad) => ad.id === id)))
      throw breaksRule("ad_missing", "İlanlardan biri silindiği için liste kaydedilmedi. Yeniden kaydedin.");
    requireNoConflict(cellsOf(ads), cellsOf(prices), base);

    const items = [];
    for (const change of prices) items.push(await editRow(context, caller, change));
    return { items };
  });
}
