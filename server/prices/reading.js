import { productOf, PRODUCTS } from "@tarim-agi/rules/catalogue/products";
import { dayAt } from "@tarim-agi/rules/days";
import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { compareTurkish } from "@tarim-agi/rules/text";
import { DAY } from "@tarim-agi/rules/time";

import {
  findGoingPrice,
  findOffers,
  goingPriceOf,
  nameProduct,
  priceOfOffers,
  withoutUnitSlips,
} from "#server/ads/goingPrice.js";
import { countMatches } from "#server/ads/listQueries.js";
import { notFound } from "#server/platform/errors.js";
import { groupBy } from "#server/platform/groups.js";
import { mapInTurns } from "#server/platform/steps.js";

import { findOutdated, firstDayOfHistory, wholeMarket } from "./history.js";
import { findHistory, findPricesOn } from "./queries.js";

/** A market of up to MOST_COUNTED offers is priced on the spot, and of a larger one only what has changed. */
async function findCurrentPrices(context) {
  const { db, now } = context;
  const market = await wholeMarket(context);
  if ((await countMatches(db, { ...market, byWeight: true }, MOST_COUNTED + 1)) <= MOST_COUNTED) {
    return groupBy(await findOffers(db, market, ["productId"]), "productId")
      .map(([productId, offers]) => productId && goingPriceOf(productId, withoutUnitSlips(offers)))
      .filter(Boolean);
  }
  // In this order, a change that the job records meanwhile is seen in one of the two.
  const { productIds } = await findOutdated(db, market);
  const today = await findPricesOn(db, dayAt(now()));
  // Just after midnight the job has not run yet.
  const recorded = today.length > 0 ? today : await findPricesOn(db, dayAt(now() - DAY));
  const unchanged = recorded.filter(({ productId }) => !productIds.includes(productId));
  const changed = await mapInTurns(productIds, (productId) => findGoingPrice(db, market, productId));
  return [...unchanged, ...changed.filter(Boolean)];
}

const PRODUCTS_BY_NAME = [...PRODUCTS].sort((a, b) => compareTurkish(a.name, b.name));

const byProduct = (prices) => new Map(prices.map((price) => [price.productId, price]));

/** The products that have a going price, by name, each with its median of a week ago. */
export async function listPrices(context) {
  const current = byProduct(await findCurrentPrices(context));
  const earlier = byProduct(await findPricesOn(context.db, dayAt(context.now() - 7 * DAY)));
  const items = PRODUCTS_BY_NAME.filter(({ id }) => current.has(id)).map(({ id, name, categoryId }) =>
    Object.assign(current.get(id), {
      productName: name,
      categoryId,
      weekAgo: earlier.get(id)?.median ?? null,
    }),
  );
  return { items, nextPage: null };
}

function pricesByProvince(offers) {
  return groupBy(offers, "provinceId")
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
  const criteria = { ...(await wholeMarket(context)), productId };
  const offers = withoutUnitSlips(await findOffers(db, criteria, ["provinceId"]));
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
