import { countFavourites } from "./favouriteQueries.js";

/** Gives each of one owner's ads its `stats`. */
export async function addStats({ db, visits }, ads) {
  if (ads.length === 0) return;
  const ids = ads.map(({ id }) => id);
  const totals = await visits.totalsOf(db, ids);
  const saved = await countFavourites(db, ads[0].ownerId, ids);
  const favourites = new Map(saved.map(({ adId, count }) => [adId, count]));
  for (const [index, ad] of ads.entries())
    ad.stats = { ...totals[index], favourites: favourites.get(ad.id) ?? 0 };
}
