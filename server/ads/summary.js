import { MOST_COUNTED } from "@tarim-agi/rules/limits";

import { readAdQuery, scopeOf, toCriteria } from "./criteria.js";
import { findGoingPrice } from "./goingPrice.js";
import { sectionsOf } from "./listing.js";
import { countMatches } from "./listQueries.js";
import { isSoldByWeight } from "./soldByWeight.js";
import { toParameters, widerSearches, withoutPart } from "./widening.js";

/** How many ads a list with these filters holds, as `{ count, countIsCapped }`. */
export async function countAds(db, scope, filters, reading) {
  reading ??= await readAdQuery(db, filters);
  const criteria = toCriteria(scope, filters, reading);
  const count = reading.terms ? await countMatches(db, criteria, MOST_COUNTED + 1) : 0;
  return { count: Math.min(count, MOST_COUNTED), countIsCapped: count > MOST_COUNTED };
}

function describeQuery(parts) {
  const only = (type) => {
    const found = parts.filter((part) => part.type === type);
    return found.length === 1 ? found[0] : {};
  };
  const { provinceId = null, districtId = null } = only("place");
  const isCorrected = parts.some(({ corrected }) => corrected);
  return {
    productId: only("product").productId ?? null,
    provinceId,
    districtId,
    corrected: isCorrected ? parts.map(({ corrected, typed }) => corrected ?? typed).join(" ") : null,
    parts: parts.map((part) => ({ ...part, without: withoutPart(parts, part) })),
  };
}

async function findWider(db, scope, filters, reading) {
  // If no ad has the words together, giving up filters cannot help.
  const neverMeet = reading.terms?.length > 1 && !(await countMatches(db, toCriteria(scope, {}, reading), 1));
  for (const wider of widerSearches(filters, reading.understood)) {
    const hasSameWords = wider.q === filters.q;
    if (neverMeet && hasSameWords) continue;
    const found = await countAds(db, scope, wider, hasSameWords ? reading : null);
    if (found.count > 0) return { filters: toParameters(wider), ...found };
  }
  return null;
}

/** What stands above a list: its size, how `q` was read, the going price, and a way out if it is empty. */
export async function summariseMarket(context, caller, filters) {
  const { db } = context;
  const scope = await scopeOf(context, caller, filters);
  const reading = await readAdQuery(db, filters);
  const understood = describeQuery(reading.understood);
  const found = await countAds(db, scope, filters, reading);
  const summary = { ...found, understood, isSoldByWeight: isSoldByWeight(filters, reading.understood) };
  if (found.count === 0)
    return { ...summary, perKg: null, wider: await findWider(db, scope, filters, reading) };

  const productId = filters.product ?? understood.productId;
  const [things] = sectionsOf(toCriteria(scope, filters, reading), reading);
  return { ...summary, perKg: productId && (await findGoingPrice(db, things, productId)), wider: null };
}
