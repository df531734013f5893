import { withdrawNotifications } from "#server/notifications/notify.js";
import { toIso } from "#server/platform/http/shapes.js";

import { findFavouritesOf } from "./favouriteQueries.js";
import { findAdsOf } from "./queries.js";
import { toOwnAd } from "./records.js";

/** Everything that the marketplace holds about a profile, as `{ ads, favourites }`. */
export async function exportAds({ db, now }, profileId) {
  const ads = await findAdsOf(db, profileId);
  const favourites = await findFavouritesOf(db, profileId);
  return {
    ads: ads.map((row) => ({ ...toOwnAd(row, now()), owner: undefined })),
    favourites: favourites.map(({ adId, favouredAt }) => ({ adId, createdAt: toIso(favouredAt) })),
  };
}

/** Removes what would outlast the profile's row. Call it before that row is deleted. */
export async function eraseAds(context, profileId) {
  for (const { id } of await findAdsOf(context.db, profileId)) await withdrawNotifications(context, id);
}
