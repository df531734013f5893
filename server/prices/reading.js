import { productOf } from "@tarim-agi/rules/catalogue/products";
import { dayAt } from "@tarim-agi/rules/days";
import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { compareTurkish } from "@tarim-agi/rules/text";
import { DAY } from "@tarim-agi/rules/time";

import {
  findOffers,
  goingPriceOf,
  groupOffers,
  nameProduct,
  priceOfOffers,
  withoutUnitSlips,
} from "#server/ads/goingPrice.js";
import { countMatches } from "#server/ads/listQueries.js";
import { notFound } from "#server/platform/errors.js";

import { firstDayOfHistory, wholeMarket } from "./history.js";
import { findHistory, findPricesOn } from "./queries.js";

/** A market of up to MOST_COUNTED offers is priced on the spot, and a larger one as it was last recorded. */
async function findCurrentPrices(context) {
  const { db, now } = context;
  const market = await wholeMarket(context);
  if ((await countMatches(db, { ...market, byWeight: true }, MOST_COUNTED + 1)) <= MOST_COUNTED) {
    return groupOffers(await findOffers(db, market, ["productId"]), "productId")
      .map(([productId, offers]) => productId && goingPriceOf(productId, offers))
      .filter(Boolean);
  }
  const today = await findPricesOn(db, dayAt(now()));
  // Just after midnight the job has not run yet.
  return today.length > 0 ? today : findPricesOn(db, dayAt(now() - DAY));
}

/** The products that have a going price, by name, each with its median of a week ago. */
export async function listPrices(context) {
  const earlier = await findPricesOn(context.db, dayAt(context.now() - 7 * DAY));
  const weekAgo = new Map(earlier.map(({ productId, median }) => [productId, median]));
  const items = (await findCurrentPrices(context))
    .filter(({ productId }) => productOf(productId))
    .map((price) => ({
      ...price,
      ...nameProduct(price.productId),
      categoryId: productOf(price.productId).categoryId,
      weekAgo: weekAgo.get(price.productId) ?? null,
    }))
    .sort((a, b) => compareTurkish(a.productName, b.productName));
  return { items, nextPage: null };
}

function pricesByProvince(offers) {
  return groupOffers(withoutUnitSlips(offers), "provinceId")
    .map(([provinceId, own]) => ({ provinceId, ...priceOfOffers(own) }))
    .filter(({ sellers }) => sellers)
    .sort((a, b) => a.median - b.median || a.provinceId - b.provinceId);
}

/** One product's price as it stands now: in the whole country, by province, and on each day that had one. */
export async function readPrice(context, productId) {
  const product = productOf(productId);
  if (!product) throw notFound("Böyle bir ürün bulunamadı.");

  const { db } = context;
  const now = context.now();
  const today = dayAt(now);
  const offers = await findOffers(db, { ...(await wholeMarket(context)), productId }, ["provinceId"]);
  const perKg = goingPriceOf(productId, offers);
  const history = await findHistory(db, { productId, from: firstDayOfHistory(now), before: today });
  return {
    ...nameProduct(productId),
    categoryId: product.categoryId,
    today,
    perKg,
    byProvince: pricesByProvince(offers),
    history: perKg ? [...history, { ...perKg, day: today }] : history,
  };
}
