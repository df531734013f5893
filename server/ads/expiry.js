import { expiryCutoff } from "@tarim-agi/rules/adLife";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { notify } from "#server/notifications/notify.js";
import { inSteps } from "#server/platform/steps.js";
import { atomically } from "#server/platform/transactions.js";
import { indexRecords } from "#server/search/entryQueries.js";

import { advanceExpiry, undoExpiry } from "./expiryQueries.js";
import { AD_INDEX, EXPIRY_STEPS } from "./searchIndex.js";

const BATCH = 10;

/** Calls `change` until it finds no more ads, and `handle` with each batch, in the batch's transaction. */
const inBatches = (context, change, handle) =>
  inSteps(context, () =>
    atomically(context, async (context) => {
      const ads = await change(context.db);
      await handle(context, ads);
      return ads.length === BATCH;
    }),
  );

const warnOwner = (context, { id, ownerId, title }) =>
  notify(context, [ownerId], {
    kind: "ad_expiring",
    targetType: "ad",
    targetId: id,
    title: "İlanınızın süresi dolmak üzere",
    body: `“${title}” ilanınızın yayında kalması için süresini uzatın.`,
  });

async function warnOwners(context, ads) {
  for (const ad of ads) await warnOwner(context, ad);
}

const reindex = ({ db }, ads) => indexRecords(db, AD_INDEX, ads);

/** Takes expired ads out of the index, and warns of those in their last days, once in each life. */
export async function tendExpiry(context) {
  const now = context.now();
  const advanceTo = (step, deadline) => (db) =>
    advanceExpiry(db, { step, cutoff: expiryCutoff(deadline) }, BATCH);

  await inBatches(context, (db) => undoExpiry(db, expiryCutoff(now), BATCH), reindex);
  await inBatches(context, advanceTo(EXPIRY_STEPS.expired, now), reindex);
  await inBatches(context, advanceTo(EXPIRY_STEPS.warned, now + AD_LIMITS.warningDays * DAY), warnOwners);
}
