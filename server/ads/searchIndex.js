import { isListed } from "@tarim-agi/rules/adLife";
import { documentTokens } from "@tarim-agi/rules/search/documents";

import { newStamp } from "#server/search/entryQueries.js";

import { rereadProducts } from "./product.js";
import { PRICE_COLUMNS, TAGGED_COLUMNS, tagsOf } from "./tags.js";

/** How far the job has taken an ad toward its expiry. Every update of its days starts it anew. */
export const EXPIRY_STEPS = { none: 0, warned: 1, expired: 2 };

// An entry outlasts its ad's days until the job next runs, so lists still compare `updatedAt`.
const hasEntry = (ad) => isListed(ad, ad.updatedAt) && ad.expiryStep < EXPIRY_STEPS.expired;

// A listed ad shows its seller. Adding its key gives each entry a stamp of its own.
async function restampAdsOf(db, ownerId) {
  await db
    .updateTable("adSearch")
    .set((entry) => ({ stamp: entry("publishedAt", "+", newStamp()) }))
    .where("publishedAt", "in", db.selectFrom("ads").select("publishedAt").where("ownerId", "=", ownerId))
    .execute();
}

/**
 * Every list of the market reads these entries, with or without words, so ads of past years cost nothing.
 *
 * @type {import("#server/search/entryQueries.js").SearchIndex}
 */
export const AD_INDEX = {
  kind: "ad",
  table: "adSearch",
  source: "ads",
  key: "publishedAt",
  columns: [...TAGGED_COLUMNS, ...PRICE_COLUMNS, "lotKg", "terms", "ownerId", "updatedAt", "stamp"],
  revision: 5,
  records: (db) => db.selectFrom("ads").selectAll(),
  tokensOf: (ad) => (hasEntry(ad) ? [...documentTokens({ ...ad, kind: "ad" }), ...tagsOf(ad)] : null),
  reread: rereadProducts,
  onOwnerChange: restampAdsOf,
};
