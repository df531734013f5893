import { isSameValue } from "@tarim-agi/rules/changes";
import { cellsOf, unitCellsOf } from "@tarim-agi/rules/priceList";

import { breaksRule, requireNoConflict } from "#server/platform/errors.js";
import { atomically } from "#server/platform/transactions.js";
import { lockProfile } from "#server/profiles/queries.js";

import { editAds, readAhead } from "./actions.js";
import { findAdsOf } from "./queries.js";
import { readAd } from "./reading.js";
import { toAd } from "./records.js";

function requireSeenUnit(ad, base = {}) {
  const isSeen = ([name, value]) => !Object.hasOwn(base, name) || isSameValue(base[name], value);
  if (Object.entries(unitCellsOf(ad)).every(isSeen)) return;
  throw breaksRule(
    "unit_changed",
    `“${ad.title}” ilanının birimi başka bir yerde değiştirilmiş. Son hâline bakıp yeniden kaydedin.`,
  );
}

/** Changes the prices and quantities of several of the caller's ads, all or none. */
export async function changePrices(context, caller, { prices, base }) {
  const isChanged = (ad) => prices.some(({ id }) => id === ad.id);
  await readAhead((await findAdsOf(context.db, caller.id)).filter(isChanged));
  return atomically(context, async (context) => {
    await lockProfile(context.db, caller.id);
    const ads = (await findAdsOf(context.db, caller.id)).map((row) => toAd(row, context.now()));
    if (prices.some(({ id }) => !ads.some((ad) => ad.id === id)))
      throw breaksRule("ad_missing", "İlanlardan biri silindiği için liste kaydedilmedi. Yeniden kaydedin.");
    for (const ad of ads) requireSeenUnit(ad, base);
    requireNoConflict(cellsOf(ads), cellsOf(prices), base);

    await editAds(context, prices);
    const items = [];
    for (const { id } of prices) items.push(await readAd(context, caller, id));
    return { items };
  });
}
