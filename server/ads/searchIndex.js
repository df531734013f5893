import { isListed } from "@tarim-agi/rules/adLife";
import { documentTokens } from "@tarim-agi/rules/search/documents";

import { rereadProducts } from "./product.js";
import { PRICE_COLUMNS, TAGGED_COLUMNS, tagsOf } from "./tags.js";

/** How far the job has taken an ad toward its expiry. Every update of its days starts it anew. */
export const EXPIRY_STEPS = { none: 0, warned: 1, expired: 2 };

// An entry outlasts its ad's days until the job next runs, so lists still compare `updatedAt`.
const hasEntry = (ad) => isListed(ad, ad.updatedAt) && ad.expiryStep < EXPIRY_STEPS.expired;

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
  columns: [...TAGGED_COLUMNS, ...PRICE_COLUMNS, "lotKg", "terms", "ownerId", "updatedAt"],
  revision: 4,
  records: (db) => db.selectFrom("ads").selectAll(),
  tokensOf: (ad) => (hasEntry(ad) ? [...documentTokens({ ...ad, kind: "ad" }), ...tagsOf(ad)] : null),
  reread: rereadProducts,
};
