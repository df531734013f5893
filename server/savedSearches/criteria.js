import { productOf } from "@tarim-agi/rules/catalogue/products";
import { roundPoint } from "@tarim-agi/rules/distance";
import { districtOf } from "@tarim-agi/rules/places";

import { readWords, toCriteria } from "#server/ads/criteria.js";
import { sectionsOf } from "#server/ads/listing.js";

/**
 * Reads saved filters as the market does, but with the last word finished. `criteria` are those of
 * the ads above the list's divider, and undefined where nothing can match.
 */
export function readSavedFilters({ terms, nearDistrict, ...rest }) {
  // A later catalogue may have dropped the product.
  if (rest.product && !productOf(rest.product)) return {};
  const near = nearDistrict && roundPoint(districtOf(nearDistrict));
  const filters = { ...rest, near, terms: terms?.split(",") };
  const reading = readWords(filters, { finished: true });
  return { reading, criteria: sectionsOf(toCriteria({}, filters, reading), reading)[0] };
}
