import { districtOf } from "@tarim-agi/rules/places";

import { AD_INDEX } from "#server/ads/searchIndex.js";
import { TAGGED_COLUMNS, tagOf } from "#server/ads/tags.js";

import { readSavedFilters } from "./criteria.js";

// Search in reverse: the saved searches are indexed, and a new ad is the query. A search is indexed
// under three terms that an ad must meet, each in a numbered slot. A slot's bare number admits any ad.
const SLOTS = ["1", "2", "3"];

const inSlot = (slot, tokens) => tokens.map((token) => slot + token);

/** Terms that every ad of a search meets, the most telling first. */
function requiredTerms({ reading, criteria }) {
  const provincesInRadius = criteria.districtIds?.map((id) => tagOf("provinceId", districtOf(id).provinceId));
  return [
    ...(reading.primary ?? []),
    ...TAGGED_COLUMNS.filter((column) => criteria[column]).map((column) => [tagOf(column, criteria[column])]),
    ...(provincesInRadius ? [[...new Set(provincesInRadius)]] : []),
    ...reading.terms,
  ];
}

function tokensOf(row) {
  const search = readSavedFilters(JSON.parse(row.filters));
  if (!search.criteria) return null;
  const terms = requiredTerms(search);
  return SLOTS.flatMap((slot, index) => inSlot(slot, terms[index] ?? [""]));
}

/** @type {import("#server/search/entryQueries.js").SearchIndex} */
export const REVERSE_INDEX = {
  table: "reverseSearch",
  source: "savedSearches",
  key: "id",
  // It names the tokens of ads, so it is rebuilt with theirs.
  revision: `1/${AD_INDEX.revision}`,
  records: (db) => db.selectFrom("savedSearches").selectAll(),
  tokensOf,
};

/** The terms that find the searches which an ad could match, or null if it is not listed. */
export function reverseTermsOf(ad) {
  const tokens = AD_INDEX.tokensOf(ad);
  return tokens && SLOTS.map((slot) => inSlot(slot, ["", ...tokens]));
}
