import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";
import { sql } from "kysely";

import { withdrawNotifications } from "#server/notifications/notify.js";
import { toIso } from "#server/platform/http/shapes.js";

import { findAllFavourites } from "./favouriteQueries.js";
import { hideAds, restoreAds } from "./hiding.js";
import { refiledColumns } from "./product.js";
import { deleteSomeAdsOf, findAd, findAllAdsOf, isPublicSince, updateAd } from "./queries.js";
import { toAd, toOwnAd } from "./records.js";
import { AD_INDEX } from "./searchIndex.js";
import { addStats } from "./stats.js";

const ERASED_AT_ONCE = 5;

export default {
  name: "ad",
  table: "ads",
  ownerColumn: "ownerId",
  label: "İlanınız",
  isListing: true,
  hasPhotos: true,
  isPublic: (now) => isPublicSince(sql`${now} - ${sql.lit(AD_LIMITS.lifeDays * DAY)}`),
  searchIndex: AD_INDEX,
  hide: hideAds,
  restore: restoreAds,

  async findContent({ db, now }, id) {
    const row = await findAd(db, id);
    if (!row || row.state === "deleted") return null;
    const { title, description, photos, categoryId, productId, price, unit, pack, terms } = toAd(row, now());
    return { title, text: description, photos, categoryId, productId, price, unit, pack, terms };
  },

  async refile({ db }, id, filing) {
    await updateAd(db, id, refiledColumns(await findAd(db, id), filing));
  },

  async erase(context, profileId) {
    const deleted = await deleteSomeAdsOf(context.db, profileId, ERASED_AT_ONCE);
    for (const { id } of deleted) await withdrawNotifications(context, id);
    return deleted.length === ERASED_AT_ONCE;
  },

  async export(context, profileId) {
    const { db, now } = context;
    const ads = await findAllAdsOf(db, profileId, (row) => ({ ...toOwnAd(row, now()), owner: undefined }));
    await addStats(context, ads);
    const toFavourite = ({ adId, title, favouredAt }) => ({ adId, title, createdAt: toIso(favouredAt) });
    return {
      ads,
      favourites: await findAllFavourites(db, profileId, now(), toFavourite),
    };
  },
};
