import { productOf } from "@tarim-agi/rules/catalogue/products";
import { GOING_PRICE_LIMITS, MOST_COUNTED } from "@tarim-agi/rules/limits";
import { toLira } from "@tarim-agi/rules/money";
import { soldToken } from "@tarim-agi/rules/search/tokens";
import { KILOGRAMS_IN } from "@tarim-agi/rules/units";

import { groupBy } from "#server/platform/groups.js";

import { findInOrder } from "./listQueries.js";

// An offer is an ad that is sold by weight, as `{ ownerId, tonKurus }`.

/** The newest offers that meet some criteria, with `also` some more columns. */
export function findOffers(db, criteria, also = []) {
  // A buyer's own price range would only be read back to them.
  const byWeight = { ...criteria, byWeight: true, min: null, max: null };
  return findInOrder(db, byWeight, { limit: MOST_COUNTED, also: ["ownerId", "tonKurus", ...also] });
}

const ascending = (values) => values.sort((a, b) => a - b);

function quantile(sorted, share) {
  const position = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(position)], sorted[Math.ceil(position)]];
  return below + (above - below) * (position % 1);
}

/** Each seller's median value, in ascending order. */
function mediansBySeller(offers, valueOf) {
  const medians = groupBy(offers, "ownerId").map(([, own]) => quantile(ascending(own.map(valueOf)), 0.5));
  return new Float64Array(medians).sort();
}

/** Leaves out prices so far from the others that their unit must be wrong, such as a ton's entered by the kilogram. */
export function withoutUnitSlips(offers) {
  // Between a price and its thousandfold, the plain median would side with the thousandfold.
  const logOf = ({ tonKurus }) => Math.log(tonKurus);
  const middle = quantile(mediansBySeller(offers, logOf), 0.5);
  return offers.filter((offer) => Math.abs(logOf(offer) - middle) < Math.log(GOING_PRICE_LIMITS.slipFactor));
}

/** What these offers ask for a kilogram, or null if they are too few. Each seller counts once. */
export function priceOfOffers(offers) {
  const prices = mediansBySeller(offers, ({ tonKurus }) => tonKurus);
  if (offers.length < GOING_PRICE_LIMITS.ads || prices.length < GOING_PRICE_LIMITS.sellers) return null;

  const perKg = (share) => toLira(Math.round(quantile(prices, share) / KILOGRAMS_IN.ton));
  return {
    low: perKg(0.25),
    median: perKg(0.5),
    high: perKg(0.75),
    count: offers.length,
    sellers: prices.length,
  };
}

export const nameProduct = (productId) => ({ productId, productName: productOf(productId).name });

/** The going price of one product, from its offers without slips, or null. */
export function goingPriceOf(productId, offers) {
  const price = priceOfOffers(offers);
  return price && { ...nameProduct(productId), ...price };
}

export async function findGoingPrice(db, criteria, productId) {
  // Every ad of the product meets the term that names it, and without words its own index serves.
  const terms = criteria.terms.filter((term) => !term.includes(soldToken(productId)));
  return goingPriceOf(productId, withoutUnitSlips(await findOffers(db, { ...criteria, terms, productId })));
}
