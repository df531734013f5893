import { dayAt } from "@tarim-agi/rules/days";
import { PROFILE_TYPES } from "@tarim-agi/rules/permissions";
import { PROVINCES } from "@tarim-agi/rules/places";
import { DAY } from "@tarim-agi/rules/time";

import { toIso } from "#server/platform/http/shapes.js";
import { mapInTurns } from "#server/platform/steps.js";

import {
  countCreated,
  countListedAdsIn,
  countListedServices,
  countProfilesByType,
  countPublicTopics,
  findWaitingTimes,
} from "./overviewQueries.js";

const DAYS_SHOWN = 30;
const TABLES = { accounts: "profiles", ads: "ads", services: "services", topics: "topics" };

async function countDay(db, moment) {
  const day = dayAt(moment);
  const start = Date.parse(`${day}T00:00+03:00`);
  const counts = await mapInTurns(Object.entries(TABLES), async ([name, table]) => [
    name,
    await countCreated(db, table, start, start + DAY),
  ]);
  return { day, ...Object.fromEntries(counts) };
}

export async function readOverview(context) {
  const { db } = context;
  const now = context.now();
  const moments = Array.from({ length: DAYS_SHOWN }, (_, index) => now - (DAYS_SHOWN - 1 - index) * DAY);
  const provinces = await mapInTurns(PROVINCES, async ({ id }) => ({
    provinceId: id,
    count: await countListedAdsIn(db, id, now),
  }));
  const [types, services, topics, waiting] = await mapInTurns(
    [countProfilesByType, countListedServices, countPublicTopics, findWaitingTimes],
    (read) => read(db),
  );

  return {
    accounts: Object.fromEntries(
      PROFILE_TYPES.map((type) => [type, types.find((row) => row.type === type)?.count ?? 0]),
    ),
    ads: provinces.reduce((sum, { count }) => sum + count, 0),
    adsByProvince: provinces.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count),
    services,
    topics,
    days: await mapInTurns(moments, (moment) => countDay(db, moment)),
    oldestWaitingAt: toIso(waiting.length > 0 ? Math.min(...waiting) : null),
  };
}
