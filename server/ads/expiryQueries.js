import { isListedSince } from "./queries.js";
import { EXPIRY_STEPS } from "./searchIndex.js";

/** Sets `expiryStep` on up to `limit` ads that `due` selects, and returns them. */
function setStep(db, due, step, limit) {
  // Asked twice, since another server may change an ad between the choice and the update.
  return due(db.updateTable("ads"))
    .set({ expiryStep: step })
    .where("publishedAt", "in", due(db.selectFrom("ads")).select("publishedAt").limit(limit))
    .returningAll()
    .execute();
}

/** Takes ads that were last updated by `cutoff` to `step`. */
export function advanceExpiry(db, { step, cutoff }, limit) {
  const earlierSteps = Object.values(EXPIRY_STEPS).filter((other) => other < step);
  const due = (ads) =>
    ads.where(isListedSince(0)).where("expiryStep", "in", earlierSteps).where("updatedAt", "<=", cutoff);
  return setStep(db, due, step, limit);
}

/** Takes back the expiry of ads that are listed after all, since a clock that ran ahead was corrected. */
export function undoExpiry(db, cutoff, limit) {
  const due = (ads) => ads.where(isListedSince(cutoff)).where("expiryStep", "=", EXPIRY_STEPS.expired);
  return setStep(db, due, EXPIRY_STEPS.none, limit);
}
