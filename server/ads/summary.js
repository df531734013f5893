import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { toLira } from "@tarim-agi/rules/money";
import { KILOGRAMS_IN } from "@tarim-agi/rules/units";

import { toCriteria } from "./listing.js";
import { countSellers, findMatches } from "./listQueries.js";

// Fewer would be one seller's price list, not a market.
const ENOUGH = { ads: 5, sellers: 3 };

function quantile(sorted, share) {
  const position = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(position)], sorted[Math.ceil(position)]];
  return below + (above - below) * (position % 1);
}

async function goingPrice(db, matches) {
  const ads = matches.filter(({ tonKurus }) => tonKurus !== null);
  if (ads.length < ENOUGH.ads || (await countSellers(db, ads, ENOUGH.sellers)) < ENOUGH.sellers) return null;

  const prices = ads.map(({ tonKurus }) => tonKurus).sort((a, b) => a - b);
  const perKg = (share) => toLira(Math.round(quantile(prices, share) / KILOGRAMS_IN.ton));
  return { low: perKg(0.25), median: perKg(0.5), high: perKg(0.75), count: ads.length };
}

/** How many ads match, and what those sold by weight ask for a kilogram. Both cover only the newest. */
export async function summariseMarket({ db, now }, filters) {
  const criteria = await toCriteria(db, filters, now());
  const found = criteria
    ? await findMatches(db, criteria, { limit: MOST_COUNTED + 1, also: "tonKurus" })
    : [];
  const matches = found.slice(0, MOST_COUNTED);
  return {
    count: matches.length,
    countIsCapped: found.length > MOST_COUNTED,
    perKg: await goingPrice(db, matches),
  };
}
