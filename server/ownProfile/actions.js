import { canOfferServices, canPublishAds } from "@tarim-agi/rules/permissions";

import { hideAds } from "#server/ads/hiding.js";
import { atomically } from "#server/platform/transactions.js";
import { changeProfile, readOwnProfile } from "#server/profiles/actions.js";
import { hideServices, restoreServices } from "#server/services/hiding.js";
import { cancelPendingRequest } from "#server/verification/actions.js";

async function followChangeOfType(context, before, after) {
  const owner = { ownerId: before.id };
  const loses = (may) => may(before) && !may(after);

  if (loses(canPublishAds)) await hideAds(context, owner, "type_change");
  if (loses(canOfferServices)) {
    await hideServices(context, owner, "type_change");
    await cancelPendingRequest(context, before.id);
  }
  // Ads wait for renewal, since their goods may be gone by now. Services do not go stale.
  if (canOfferServices(after) && !canOfferServices(before))
    await restoreServices(context, owner, "type_change");
}

/** Changes the caller's profile, and with a change of type hides what the old type had published. */
export function changeOwnProfile(context, { id }, changes) {
  return atomically(context, async (context) => {
    const before = await changeProfile(context, id, changes);
    await followChangeOfType(context, before, { ...before, ...changes });
    return readOwnProfile(context, id);
  });
}
