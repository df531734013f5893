import { toKurus, toLira } from "@tarim-agi/rules/money";

import { isListedSince } from "#server/ads/queries.js";
import { EXPIRY_STEPS } from "#server/ads/searchIndex.js";
import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { isAmong } from "#server/platform/database/dialects.js";

const fromRow = ({ productId, day, lowKurus, medianKurus, highKurus, count, sellers }) => ({
  productId,
  day,
  low: toLira(lowKurus),
  median: toLira(medianKurus),
  high: toLira(highKurus),
  count,
  sellers,
});

const toRow = ({ productId, day, low, median, high, count, sellers }) => ({
  productId,
  day,
  lowKurus: toKurus(low),
  medianKurus: toKurus(median),
  highKurus: toKurus(high),
  count,
  sellers,
});

const selectHistory = compiledQuery((db, { productId, from, before }) =>
  db
    .selectFrom("priceHistory")
    .selectAll()
    .where("productId", "=", productId)
    .where("day", ">=", from)
    .where("day", "<", before)
    .orderBy("day"),
);

export const findHistory = async (db, range) => (await selectHistory(db, range)).map(fromRow);

const selectDay = compiledQuery((db, { day }) =>
  db.selectFrom("priceHistory").selectAll().where("day", "=", day),
);

export const findPricesOn = async (db, day) => (await selectDay(db, { day })).map(fromRow);

export async function insertPrices(db, prices) {
  if (prices.length === 0) return;
  await db
    .insertInto("priceHistory")
    .values(prices.map(toRow))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deletePricesOn(db, day, productIds) {
  await db
    .deleteFrom("priceHistory")
    .where("day", "=", day)
    .where(isAmong(db, "productId", productIds))
    .execute();
}

export async function deletePricesBefore(db, day) {
  await db.deleteFrom("priceHistory").where("day", "<", day).execute();
}

/** The ads whose days ran out between two expiry cutoffs, as `{ productId }`. */
export const findExpiredBetween = compiledQuery((db, { from, to }) =>
  db
    .selectFrom("ads")
    .select("productId")
    // Every step is named because the index begins with it.
    .where("expiryStep", "in", Object.values(EXPIRY_STEPS))
    .where(isListedSince(from))
    .where("updatedAt", "<=", to),
);

export async function findOfferedProductIds(db) {
  const products = db.selectFrom("adSearch").select("productId").where("productId", "is not", null);
  return (await products.distinct().execute()).map(({ productId }) => productId);
}
