import { ACCOUNT_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { atomically } from "#server/platform/transactions.js";

import { hasBlocked } from "./blockQueries.js";
import { countPhoneViews, recordPhoneView, wasPhoneShown } from "./phoneViewQueries.js";
import { lockProfile } from "./queries.js";

async function mayShowPhone(context, viewerId, ownerId) {
  const since = context.now() - DAY;
  if (await wasPhoneShown(context.db, { viewerId, ownerId }, since)) return true;

  return atomically(context, async ({ db, now }) => {
    await lockProfile(db, viewerId);
    if ((await countPhoneViews(db, viewerId, since)) >= ACCOUNT_LIMITS.phonesShownPerDay) return false;
    await recordPhoneView(db, { viewerId, ownerId, shownAt: now() });
    return true;
  });
}

/**
 * What to add to a person on a single ad, service or profile: `{ phone }` for a signed-in caller,
 * or the reason why not. Someone whom the person blocks is given no reason.
 */
export async function contactFor(context, caller, { id, phone }) {
  if (!caller || !phone) return {};
  if (caller.id === id) return { phone };
  if (caller.suspendedAt) return { callerSuspended: true };
  if (caller.deletionRequestedAt || (await hasBlocked(context.db, id, caller.id))) return {};
  return (await mayShowPhone(context, caller.id, id)) ? { phone } : { phoneLimitReached: true };
}
