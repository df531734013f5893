import { isListed, restored } from "@tarim-agi/rules/adLife";
import { hasCause, withCause } from "@tarim-agi/rules/hiding";
import { AD_LIMITS } from "@tarim-agi/rules/limits";

import { atomically } from "#server/platform/transactions.js";
import { lockProfile } from "#server/profiles/queries.js";

import { countListedAds, findAdsOf, updateAd, updateAds } from "./queries.js";

// For the areas above this one. `{ ownerId }` names all of an owner's ads, `{ ownerId, id }` one.

async function lockAds(db, { ownerId, id }) {
  await lockProfile(db, ownerId);
  const ads = await findAdsOf(db, ownerId);
  return id ? ads.filter((ad) => ad.id === id) : ads;
}

export function hideAds(context, which, cause) {
  return atomically(context, async ({ db }) => {
    // A sold ad is no offer, so it stays sold through a change of type.
    const isAffected = (ad) => cause !== "type_change" || ad.state === "active";
    const hide = ({ id, hiddenBy }) => ({ id, hiddenBy: withCause(hiddenBy, cause) });
    await updateAds(db, (await lockAds(db, which)).filter(isAffected).map(hide));
  });
}

/** Lifts a cause. Ads for which the owner has no place left wait for renewal. */
export function restoreAds(context, which, cause) {
  return atomically(context, async (context) => {
    const { db } = context;
    const now = context.now();
    const ads = await lockAds(db, which);
    let listed = await countListedAds(db, which.ownerId, now);

    for (const ad of ads.filter(({ hiddenBy }) => hasCause(hiddenBy, cause))) {
      const changes = restored(ad, cause, { now, hasFreePlace: listed < AD_LIMITS.active });
      await updateAd(db, ad.id, changes);
      if (isListed({ ...ad, ...changes }, now)) listed += 1;
    }
  });
}
