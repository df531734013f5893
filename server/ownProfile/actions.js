import { mergeSet } from "@tarim-agi/rules/changes";
import { canOfferServices, canPublishAds } from "@tarim-agi/rules/permissions";

import { hideAds } from "#server/ads/hiding.js";
import { requireNoConflict } from "#server/platform/errors.js";
import { atomically } from "#server/platform/transactions.js";
import { changeProfile, readOwnProfile } from "#server/profiles/actions.js";
import { lockProfile } from "#server/profiles/queries.js";
import serviceKind from "#server/services/kind.js";
import { copyAvailability } from "#server/services/queries.js";
import { cancelPendingRequest } from "#server/verification/actions.js";

async function followChangeOfType(context, before, after) {
  const owner = { ownerId: before.id };
  const loses = (may) => may(before) && !may(after);

  if (loses(canPublishAds)) await hideAds(context, owner, "type_change");
  if (loses(canOfferServices)) {
    await serviceKind.hide(context, owner, "type_change");
    await cancelPendingRequest(context, before.id);
  }
  // Ads wait for renewal, since their goods may be gone by now. Services do not go stale.
  if (canOfferServices(after) && !canOfferServices(before))
    await serviceKind.restore(context, owner, "type_change");
}

/** The changes to make, given the `base` from which their user made them. */
async function reconcile(context, id, { mutedPushes, ...others }, base) {
  await lockProfile(context.db, id);
  const current = await readOwnProfile(context, id);
  requireNoConflict(current, others, base);
  // Each kind of push is a switch of its own, so two devices' choices add up.
  const merges = mutedPushes && Array.isArray(base.mutedPushes);
  return {
    ...others,
    mutedPushes: merges ? mergeSet(current.mutedPushes, mutedPushes, base.mutedPushes) : mutedPushes,
  };
}

/** Changes the caller's profile, and with a change of type hides what the old type had published. */
export function changeOwnProfile(context, { id }, { base, ...sent }) {
  return atomically(context, async (context) => {
    const changes = base ? await reconcile(context, id, sent, base) : sent;
    const before = await changeProfile(context, id, changes);
    await followChangeOfType(context, before, { ...before, ...changes });
    const profile = await readOwnProfile(context, id);
    if (["phone", "hours", "onCall"].some((field) => field in changes))
      await copyAvailability(context.db, profile);
    if (sent.mutedPushes) context.afterCommit(() => context.realtime.emitToEach([id], "pushes:changed", {}));
    return profile;
  });
}
