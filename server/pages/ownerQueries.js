import { expiryCutoff } from "@tarim-agi/rules/adLife";
import { OTHER_ADS_SHOWN } from "@tarim-agi/rules/adWording";
import { sql } from "kysely";

import { adsWithOwner, isListedSince } from "#server/ads/queries.js";
import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { isListed, withOwner } from "#server/services/queries.js";

// What stands beneath a listing: its owner's others, as the API lists them but without filters or paging.

const selectAds = compiledQuery((db, { ownerId, cutoff }) =>
  adsWithOwner(db)
    .where("ads.ownerId", "=", ownerId)
    .where(isListedSince(cutoff))
    .orderBy("ads.publishedAt", "desc")
    // The page's own ad may be among them.
    .limit(sql.lit(OTHER_ADS_SHOWN + 1)),
);

export const findNewestAdsOf = ({ db, now }, ownerId) =>
  selectAds(db, { ownerId, cutoff: expiryCutoff(now()) });

export const findListedServicesOf = compiledQuery((db, { ownerId }) =>
  withOwner(db.selectFrom("services"))
    .where("services.ownerId", "=", ownerId)
    .where(isListed)
    .orderBy("services.createdAt", "desc")
    .orderBy("services.id", "desc"),
);
