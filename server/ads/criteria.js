import { expiryCutoff } from "@tarim-agi/rules/adLife";
import { toTermBits } from "@tarim-agi/rules/adTerms";
import { toKurus } from "@tarim-agi/rules/money";
import { readQuery } from "@tarim-agi/rules/search/query";
import { KILOGRAMS_IN } from "@tarim-agi/rules/units";
import { LRUCache } from "lru-cache";

import { blockerIdOf } from "#server/profiles/blockQueries.js";
import { findExpansions } from "#server/search/prefixQueries.js";

import { districtsByDistance } from "./nearest.js";
import { requireKnownProduct } from "./product.js";
import { AD_INDEX } from "./searchIndex.js";
import { isSoldByWeight } from "./soldByWeight.js";

const NO_WORDS = { terms: [], primary: null, understood: [] };

/** What was typed, as the reader understands it. Its `terms` are null if nothing can match. */
export const readWords = ({ q, exact }, options) =>
  q ? readQuery(q, { kind: "ad", exact, ...options }) : NO_WORDS;

// A list, its summary, its next pages and its wider searches all have the same words.
const readings = new LRUCache({ max: 1000, memoMethod: (_key, _stale, { context }) => readWords(context) });

/** The same for a list, whose last word may be half typed. */
export async function readAdQuery(db, { q = "", exact = false }) {
  const { terms, primary, understood } = readings.memo(`${exact} ${q}`, { context: { q, exact } });
  return { terms, primary, understood, expansions: await findExpansions(db, AD_INDEX, terms) };
}

/** What every list of one request leaves out: expired ads, and those of people whom the caller blocks. */
export async function scopeOf({ db, now }, caller, { owner }) {
  return { cutoff: expiryCutoff(now()), blockerId: owner ? undefined : await blockerIdOf(db, caller) };
}

/** A request's filters as listQueries.js takes them. */
export function toCriteria({ cutoff, blockerId }, filters, { terms, expansions, understood }) {
  const { province, district, category, product, min, max, minKg, radius, near, owner } = filters;
  requireKnownProduct("product", product);
  const byWeight = filters.per === "auto" ? isSoldByWeight(filters, understood) : filters.per === "kg";
  const toBound = (lira) => lira && toKurus(lira) * (byWeight ? KILOGRAMS_IN.ton : 1);
  return {
    cutoff,
    blockerId,
    terms,
    expansions,
    ownerId: owner,
    provinceId: province,
    districtId: district,
    categoryId: category,
    productId: product,
    districtIds: radius && districtsByDistance({ provinceId: province, districtId: district }, near, radius),
    minKg,
    termBits: toTermBits(filters.terms ?? []) || null,
    byWeight: byWeight || null,
    price: byWeight ? "tonKurus" : "priceKurus",
    min: toBound(min),
    max: toBound(max),
  };
}
