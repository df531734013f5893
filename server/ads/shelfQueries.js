import { sql } from "kysely";

// The shelf is what the indexes of lists and search hold: the listed ads, and those that have
// expired since the job last ran. So ads of past years cost a list nothing.

/** How far an ad has come toward its expiry. Every update of its days starts it anew. */
export const EXPIRY_STEPS = { none: 0, warned: 1, offShelf: 2 };

export const isOnShelf = (ad) =>
  ad.state === "active" && ad.hiddenBy === 0 && ad.expiryStep < EXPIRY_STEPS.offShelf;

/** The same in SQL, spelt as the indexes' condition is, or the databases would not use them. */
export const ON_SHELF = sql`state = 'active' and "hiddenBy" = 0 and "expiryStep" < ${sql.lit(EXPIRY_STEPS.offShelf)}`;

/** Takes up to `limit` ads that were last updated by `cutoff` to `step`, and answers them. */
export function advanceExpiry(db, { step, cutoff, limit }) {
  const earlierSteps = Object.values(EXPIRY_STEPS).filter((other) => other < step);
  const due = (query) =>
    query.where(ON_SHELF).where("expiryStep", "in", earlierSteps).where("updatedAt", "<=", cutoff);
  // Asked twice, since another server may change an ad between the choice and the update.
  return due(db.updateTable("ads"))
    .set({ expiryStep: step })
    .where("publishedAt", "in", due(db.selectFrom("ads")).select("publishedAt").limit(limit))
    .returningAll()
    .execute();
}
