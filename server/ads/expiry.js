import { setImmediate } from "node:timers/promises";

import { expiryCutoff } from "@tarim-agi/rules/adLife";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { notify } from "#server/notifications/notify.js";
import { atomically } from "#server/platform/transactions.js";

import { advanceExpiry, EXPIRY_STEPS } from "./shelfQueries.js";
import { indexAd } from "./wordQueries.js";

const BATCH = 50;

/** Takes every ad that expires by `deadline` to `step`, and has `handle` see to each as it does. */
async function advanceAll(context, { step, deadline }, handle) {
  const advanceBatch = async (context) => {
    const ads = await advanceExpiry(context.db, { step, cutoff: expiryCutoff(deadline), limit: BATCH });
    for (const ad of ads) await handle(context, ad);
    return ads.length;
  };
  // SQLite answers without yielding, so requests get their turn between batches.
  while ((await atomically(context, advanceBatch)) === BATCH) await setImmediate();
}

const warnOwner = (context, { id, ownerId, title }) =>
  notify(context, [ownerId], {
    kind: "ad_expiring",
    targetType: "ad",
    targetId: id,
    title: "İlanınızın süresi dolmak üzere",
    body: `“${title}” ilanınızın yayında kalması için süresini yenileyin.`,
  });

/** Clears expired ads from the shelf, and warns of those in their last days, once in each life. */
export async function tendExpiry(context) {
  const now = context.now();
  const warnBy = now + AD_LIMITS.warningDays * DAY;
  await advanceAll(context, { step: EXPIRY_STEPS.offShelf, deadline: now }, ({ db }, ad) => indexAd(db, ad));
  await advanceAll(context, { step: EXPIRY_STEPS.warned, deadline: warnBy }, warnOwner);
}
