import { isModerated, withCause, withoutCause } from "@tarim-agi/rules/hiding";

import { hideAds, restoreAds } from "#server/ads/hiding.js";
import { lockProfile, updateProfile } from "#server/profiles/queries.js";
import { hideServices, restoreServices } from "#server/services/hiding.js";

export async function hideListings(context, ownerId, cause) {
  await hideAds(context, { ownerId }, cause);
  await hideServices(context, { ownerId }, cause);
}

export async function restoreListings(context, ownerId, cause) {
  await restoreAds(context, { ownerId }, cause);
  await restoreServices(context, { ownerId }, cause);
}

/** Reports hide the page alone. Listings are hidden for as long as any decision of a moderator stands. */
const changeCause =
  (change) =>
  async (context, { id }, cause) => {
    const before = await lockProfile(context.db, id);
    const after = { hiddenBy: change(before.hiddenBy, cause) };
    await updateProfile(context.db, id, after);
    if (isModerated(before) !== isModerated(after))
      await (isModerated(after) ? hideListings : restoreListings)(context, id, "owner_moderated");
  };

export const hideProfile = changeCause(withCause);
export const restoreProfile = changeCause(withoutCause);
