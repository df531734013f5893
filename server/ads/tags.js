import { fromTermBits } from "@tarim-agi/rules/adTerms";
import { districtOf } from "@tarim-agi/rules/places";

import { isPostgres } from "#server/platform/database/columns.js";

// Tags are tokens for an ad's columns. With them the text index passes over the ads that a filter
// rules out, which would otherwise be read one by one.

/** A tag of one of these columns stands for its value exactly. */
export const TAGGED_COLUMNS = ["districtId", "productId", "provinceId", "categoryId"];

export const PRICE_COLUMNS = ["priceKurus", "tonKurus"];

const LETTERS = {
  districtId: "d",
  productId: "p",
  provinceId: "i",
  categoryId: "c",
  priceKurus: "k",
  tonKurus: "t",
  lotKg: "w",
  terms: "s",
  ownerId: "o",
};

/** No token of a text begins with "_". */
export const tagOf = (column, value) => `_${LETTERS[column]}${value}`;

// Each band of prices reaches twice as high as the one before. The first and the last are open.
const BANDS = { first: 6, last: 30 };
const bandOf = (kurus) => Math.min(BANDS.last, Math.max(BANDS.first, Math.floor(Math.log2(kurus))));

const ownerTag = (ownerId) => tagOf("ownerId", ownerId.slice(0, 3));

const termTags = (bits) => fromTermBits(bits).map((term) => tagOf("terms", term.toLowerCase()));

// A lot has a tag for each of these that it weighs at least, so a least quantity needs only one.
const LOT_STEPS_KG = [100, 1000, 5000, 20_000, 100_000, 1_000_000];

const lotTags = (kilograms) =>
  LOT_STEPS_KG.filter((step) => step <= kilograms).map((step) => tagOf("lotKg", step));

const exactTags = (values) =>
  TAGGED_COLUMNS.filter((column) => values[column]).map((column) => tagOf(column, values[column]));

export const tagsOf = (ad) => [
  ...exactTags(ad),
  ...PRICE_COLUMNS.filter((column) => ad[column]).map((column) => tagOf(column, bandOf(ad[column]))),
  ...lotTags(ad.lotKg),
  ...termTags(ad.terms),
  ownerTag(ad.ownerId),
];

// With more alternatives than these, a term costs the text index more than it saves.
const MOST = { districts: 16, provinces: 8, fts5Bands: 8, ginBands: 3 };

/** The tags of these districts, or else of their provinces, unless they are too many. */
function placeTags(districtIds) {
  if (districtIds.length <= MOST.districts) return districtIds.map((id) => tagOf("districtId", id));
  const provinceIds = [...new Set(districtIds.map((id) => districtOf(id).provinceId))];
  return provinceIds.length <= MOST.provinces ? provinceIds.map((id) => tagOf("provinceId", id)) : [];
}

function priceTags({ min, max, price }, mostBands) {
  const [first, last] = [bandOf(min || 1), bandOf(max || Infinity)];
  const length = (min || max) && last - first < mostBands ? last - first + 1 : 0;
  return Array.from({ length }, (_, index) => tagOf(price, first + index));
}

/** Terms that every ad within these criteria meets, and few others. */
export function narrowingTerms(db, criteria) {
  const { districtIds, minKg, termBits, ownerId, isAtEndOfPrices } = criteria;
  // Few ads are in the bands at either end, however many bands those are.
  const fts5Bands = isAtEndOfPrices ? Infinity : MOST.fts5Bands;
  return [
    ...exactTags(criteria).map((tag) => [tag]),
    placeTags(districtIds ?? []),
    lotTags(minKg).slice(-1),
    priceTags(criteria, isPostgres(db) ? MOST.ginBands : fts5Bands),
    ...termTags(termBits).map((tag) => [tag]),
    ownerId && [ownerTag(ownerId)],
  ].filter((alternatives) => alternatives?.length > 0);
}
