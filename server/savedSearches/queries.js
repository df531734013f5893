import { insertIfNew } from "#server/platform/database/writing.js";
import { indexRecords } from "#server/search/entryQueries.js";
import { entriesMatching, toExpression } from "#server/search/matchQueries.js";

import { REVERSE_INDEX } from "./reverseIndex.js";

export const findSearchesOf = (db, ownerId) =>
  REVERSE_INDEX.records(db).where("ownerId", "=", ownerId).orderBy("createdAt", "desc").execute();

/** Returns whether its id was free. Call it within a transaction. */
export async function insertSearch(db, row) {
  const isInserted = await insertIfNew(db, "savedSearches", row);
  if (isInserted) await indexRecords(db, REVERSE_INDEX, [row]);
  return isInserted;
}

export async function deleteSearch(db, ownerId, id) {
  await db.deleteFrom("savedSearches").where("ownerId", "=", ownerId).where("id", "=", id).execute();
}

/** The searches that were saved by a moment and meet some terms of the reverse index, as `{ ownerId, filters }`. */
export function findCandidates(db, terms, savedBy) {
  return db
    .selectFrom("savedSearches")
    .select(["ownerId", "filters"])
    .where("id", "in", entriesMatching(db, REVERSE_INDEX, toExpression(db, terms)))
    .where("createdAt", "<=", savedBy)
    .execute();
}
