import { productOf } from "@tarim-agi/rules/catalogue/products";
import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { toLira } from "@tarim-agi/rules/money";
import { KILOGRAMS_IN } from "@tarim-agi/rules/units";

import { findInOrder } from "./listQueries.js";

// Fewer would be one seller's price list, not a market.
const ENOUGH = { ads: 5, sellers: 3 };

function quantile(values, share) {
  const sorted = Float64Array.from(values).sort();
  const position = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(position)], sorted[Math.ceil(position)]];
  return below + (above - below) * (position % 1);
}

/** What the newest ads of one product ask for a kilogram, or null if they are too few. Each seller counts once. */
export async function findGoingPrice(db, criteria, productId) {
  // A buyer's own price range would only be read back to them.
  const byWeight = { ...criteria, productId, byWeight: true, min: null, max: null };
  const ads = await findInOrder(db, byWeight, { limit: MOST_COUNTED, also: ["ownerId", "tonKurus"] });

  const bySeller = new Map(ads.map(({ ownerId }) => [ownerId, []]));
  for (const { ownerId, tonKurus } of ads) bySeller.get(ownerId).push(tonKurus);
  if (ads.length < ENOUGH.ads || bySeller.size < ENOUGH.sellers) return null;

  const prices = [...bySeller.values()].map((own) => quantile(own, 0.5));
  const perKg = (share) => toLira(Math.round(quantile(prices, share) / KILOGRAMS_IN.ton));
  return {
    productId,
    productName: productOf(productId).name,
    low: perKg(0.25),
    median: perKg(0.5),
    high: perKg(0.75),
    count: ads.length,
    sellers: bySeller.size,
  };
}
