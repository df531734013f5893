import { randomUUID } from "node:crypto";

import { isAmong } from "#server/platform/database/dialects.js";

// The queue of products whose recorded going price is out of date. Each change has a row of its own,
// so sellers of one product never wait for each other.

export async function enqueuePriceChanges(db, ads) {
  const productIds = new Set(ads.map((ad) => ad.productId).filter(Boolean));
  const rows = [...productIds].map((productId) => ({ id: randomUUID(), productId }));
  if (rows.length > 0) await db.insertInto("priceChanges").values(rows).execute();
}

export const findPriceChanges = (db) => db.selectFrom("priceChanges").selectAll().execute();

export async function dequeuePriceChanges(db, ids) {
  await db
    .deleteFrom("priceChanges")
    .where(isAmong(db, "id", ids))
    .execute();
}
