import { expiryCutoff } from "@tarim-agi/rules/adLife";

import { isListed } from "#server/services/queries.js";

const count = async (rows) =>
  (await rows.select(({ fn }) => fn.countAll().as("count")).executeTakeFirst()).count;

/** Rows of `{ type, count }`, from the counts that are kept for the map. */
export const countProfilesByType = (db) =>
  db
    .selectFrom("headcounts")
    .select(({ fn, cast }) => ["type", cast(fn.sum("count"), "integer").as("count")])
    .groupBy("type")
    .execute();

export const countListedAdsIn = (db, provinceId, now) =>
  count(
    db.selectFrom("adSearch").where("provinceId", "=", provinceId).where("updatedAt", ">", expiryCutoff(now)),
  );

export const countListedServices = (db) => count(db.selectFrom("services").where(isListed));

export const countPublicTopics = (db) =>
  count(db.selectFrom("topics").where((row) => row.and({ state: "posted", hiddenBy: 0 })));

export const countCreated = (db, table, from, until) =>
  count(db.selectFrom(table).where("createdAt", ">=", from).where("createdAt", "<", until));

const earliest = async (rows, column) =>
  (await rows.select(column).orderBy(column).limit(1).executeTakeFirst())?.[column];

/** Since when the first of each queue has waited. Deletions that run by themselves wait for nobody. */
export async function findWaitingTimes(db) {
  const leaving = db.selectFrom("profiles").where("deletionRequestedAt", "is not", null);
  return [
    await earliest(db.selectFrom("reports").where("status", "=", "open"), "createdAt"),
    await earliest(db.selectFrom("verificationRequests").where("status", "=", "pending"), "createdAt"),
    await earliest(leaving.where("allowsEarlyErasure", "=", 1), "deletionRequestedAt"),
  ].filter(Boolean);
}
