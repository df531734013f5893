import { adStatus, OWN_AD_GROUPS } from "@tarim-agi/rules/adLife";
import { seesHidden } from "@tarim-agi/rules/permissions";

import { notFound } from "#server/platform/errors.js";
import { mapPage } from "#server/platform/paging.js";
import { contactFor } from "#server/profiles/contact.js";
import { joinedProfile } from "#server/profiles/person.js";

import { findFavouredIds } from "./favouriteQueries.js";
import { findListedAds } from "./listing.js";
import { countAdsByGroup, countListedAds, findAd, findPageOfAdsOf } from "./queries.js";
import { toAd, toOwnAd } from "./records.js";
import { addStats } from "./stats.js";

export const adNotFound = () => notFound("Bu ilan yayında değil.");

/** Tells a signed-in caller which of these ads are among their favourites. */
async function markFavourites(db, caller, ads) {
  if (!caller || ads.length === 0) return;
  const favoured = await findFavouredIds(
    db,
    caller.id,
    ads.map(({ id }) => id),
  );
  for (const ad of ads) ad.isFavourite = favoured.includes(ad.id);
}

export async function listAds(context, caller, query) {
  const page = await findListedAds(context, caller, query);
  await markFavourites(context.db, caller, page.items);
  return page;
}

export async function listOwnAds(context, caller, query) {
  const { db, now } = context;
  const moment = now();
  const page = mapPage(await findPageOfAdsOf(db, caller.id, query, moment), (row) => toOwnAd(row, moment));
  await markFavourites(db, caller, page.items);
  await addStats(context, page.items);
  return page;
}

export async function countOwnAds({ db, now }, caller) {
  const counts = Object.fromEntries(OWN_AD_GROUPS.map((group) => [group, 0]));
  for (const { group, count } of await countAdsByGroup(db, caller.id, now())) counts[group] = count;
  return counts;
}

/** The row of an ad that anyone may see, which is an active or a sold one. */
export async function findPublicAd({ db, now }, id) {
  const row = await findAd(db, id);
  return row && ["active", "sold"].includes(adStatus(row, now())) ? row : undefined;
}

/** One ad. Others see it while it is active or sold, and the seller's phone only while it is active. */
export async function readAd(context, caller, id) {
  const now = context.now();
  const row = await findAd(context.db, id);
  const status = row ? adStatus(row, now) : "deleted";
  const seesAll = seesHidden(caller, row?.ownerId);
  if (status === "deleted" || (status === "hidden" && !seesAll)) throw adNotFound();

  const ad = seesAll ? toOwnAd(row, now) : toAd(row, now);
  const contact = status === "active" ? await contactFor(context, caller, joinedProfile(row)) : {};
  const adCount = await countListedAds(context.db, row.ownerId, now);
  await markFavourites(context.db, caller, [ad]);
  if (caller?.id === ad.ownerId) await addStats(context, [ad]);
  return { ...ad, owner: { ...ad.owner, ...contact, adCount } };
}
