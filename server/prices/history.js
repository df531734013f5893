import { dayAt } from "@tarim-agi/rules/days";
import { GOING_PRICE_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { scopeOf } from "#server/ads/criteria.js";
import { findGoingPrice } from "#server/ads/goingPrice.js";
import { inSteps } from "#server/platform/steps.js";
import { atomically } from "#server/platform/transactions.js";

import { deletePrices, findOfferedProductIds, insertPrices } from "./queries.js";

/** The criteria of every listed ad. Prices name nobody, so they are the same for all callers. */
export const wholeMarket = async (context) => ({ ...(await scopeOf(context, null, {})), terms: [] });

export const firstDayOfHistory = (now) => dayAt(now - (GOING_PRICE_LIMITS.historyDays - 1) * DAY);

/** Replaces today's prices with those of this moment. A product with too few ads gets none. */
export async function recordPrices(context) {
  const { db, now } = context;
  const day = dayAt(now());
  const market = await wholeMarket(context);
  const waiting = await findOfferedProductIds(db);

  const prices = [];
  await inSteps(context, async () => {
    const price = waiting.length > 0 && (await findGoingPrice(db, market, waiting.pop()));
    if (price) prices.push({ ...price, day });
    return waiting.length > 0;
  });

  await atomically(context, async ({ db }) => {
    await deletePrices(db, "=", day);
    await insertPrices(db, prices);
  });
}

export const pruneHistory = ({ db, now }) => deletePrices(db, "<", firstDayOfHistory(now()));
