import { dayAt } from "@tarim-agi/rules/days";
import { GOING_PRICE_LIMITS } from "@tarim-agi/rules/limits";
import { DAY, MINUTE } from "@tarim-agi/rules/time";

import { scopeOf } from "#server/ads/criteria.js";
import { findGoingPrice } from "#server/ads/goingPrice.js";
import { dequeuePriceChanges, findPriceChanges } from "#server/ads/priceChangeQueries.js";
import { inSteps } from "#server/platform/steps.js";
import { atomically } from "#server/platform/transactions.js";

import {
  deletePricesBefore,
  deletePricesOn,
  findExpiredBetween,
  findOfferedProductIds,
  findPricesOn,
  insertPrices,
} from "./queries.js";

/** The criteria of every listed ad. Prices name nobody, so they are the same for all callers. */
export const wholeMarket = async (context) => ({ ...(await scopeOf(context, null, {})), terms: [] });

export const firstDayOfHistory = (now) => dayAt(now - (GOING_PRICE_LIMITS.historyDays - 1) * DAY);

/** The products whose recorded price may no longer hold, and the queued changes that say so. */
export async function findOutdated(db, { cutoff }) {
  const changes = await findPriceChanges(db);
  // Nothing is written when an ad expires. The job runs several times within a minute.
  const expired = await findExpiredBetween(db, { from: cutoff - MINUTE, to: cutoff });
  return {
    productIds: [...new Set([...changes, ...expired].map(({ productId }) => productId))],
    changeIds: changes.map(({ id }) => id),
  };
}

/**
 * Brings today's prices up to date: the outdated ones, or all with `isWhole` and on a new day. A
 * product with too few ads gets none.
 */
export async function recordPrices(context, { isWhole } = {}) {
  const { db, now } = context;
  const day = dayAt(now());
  const market = await wholeMarket(context);
  const { productIds, changeIds } = await findOutdated(db, market);
  const recorded = await findPricesOn(db, day);
  if (isWhole || recorded.length === 0)
    productIds.push(...recorded.map(({ productId }) => productId), ...(await findOfferedProductIds(db)));
  if (productIds.length === 0) return;

  const [waiting, prices] = [[...new Set(productIds)], []];
  await inSteps(context, async () => {
    const price = await findGoingPrice(db, market, waiting.pop());
    if (price) prices.push({ ...price, day });
    return waiting.length > 0;
  });

  await atomically(context, async ({ db }) => {
    await deletePricesOn(db, day, productIds);
    await insertPrices(db, prices);
    await dequeuePriceChanges(db, changeIds);
  });
}

export const pruneHistory = ({ db, now }) => deletePricesBefore(db, firstDayOfHistory(now()));
