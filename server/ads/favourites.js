import { mapPage } from "#server/platform/paging.js";

import { deleteFavourite, findPageOfFavourites, insertFavourite } from "./favouriteQueries.js";
import { adNotFound, findPublicAd } from "./reading.js";
import { toAd } from "./records.js";

export async function listFavourites({ db, now }, caller, { page }) {
  const moment = now();
  const favourites = await findPageOfFavourites(db, caller.id, page, moment);
  return mapPage(favourites, (row) => ({ ...toAd(row, moment), isFavourite: true }));
}

export async function addFavourite(context, caller, adId) {
  if (!(await findPublicAd(context, adId))) throw adNotFound();
  await insertFavourite(context.db, { profileId: caller.id, adId, favouredAt: context.now() });
}

export const removeFavourite = ({ db }, caller, adId) => deleteFavourite(db, caller.id, adId);
