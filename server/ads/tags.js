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

// Prices double in four bands. The first band and the last are open. Eight bands also share a tag, so
// a range needs single bands only at its ends.
const BANDS = { perDoubling: 4, perGroup: 8, first: 24, last: 127 };

const bandOf = (kurus) =>
  Math.min(BANDS.last, Math.max(BANDS.first, Math.floor(BANDS.perDoubling * Math.log2(kurus))));

const groupOf = (band) => `x${Math.floor(band / BANDS.perGroup)}`;

const bandTags = (column, band) => [tagOf(column, band), tagOf(column, groupOf(band))];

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
  ...PRICE_COLUMNS.filter((column) => ad[column]).flatMap((column) => bandTags(column, bandOf(ad[column]))),
  ...lotTags(ad.lotKg),
  ...termTags(ad.terms),
  ownerTag(ad.ownerId),
];

// With more alternatives than these, a term costs the text index more than it saves.
const MOST = {
  fts5: { districts: 16, provinces: 32, bands: 32 },
  gin: { districts: 16, provinces: 6, bands: 12 },
};

/** The tags of these districts, or else of their provinces, unless they are too many. */
function placeTags(districtIds, most) {
  if (districtIds.length <= most.districts) return districtIds.map((id) => tagOf("districtId", id));
  const provinceIds = [...new Set(districtIds.map((id) => districtOf(id).provinceId))];
  return provinceIds.length <= most.provinces ? provinceIds.map((id) => tagOf("provinceId", id)) : [];
}

function priceTags({ min, max, price }, mostBands) {
  const [first, last] = [bandOf(min || 1), bandOf(max || Infinity)];
  if (!(min || max) || last - first >= mostBands) return [];
  const tags = new Set();
  for (let band = first; band <= last; band += 1) {
    const isGroupCut = [first - 1, last + 1].some((outside) => groupOf(outside) === groupOf(band));
    tags.add(tagOf(price, isGroupCut ? band : groupOf(band)));
  }
  return [...tags];
}

/** Terms that every ad within these criteria meets, and few others. */
export function narrowingTerms(db, criteria) {
  const { districtIds, minKg, termBits, ownerId, isAtEndOfPrices } = criteria;
  const most = isPostgres(db) ? MOST.gin : MOST.fts5;
  return [
    ...exactTags(criteria).map((tag) => [tag]),
    placeTags(districtIds ?? [], most),
    lotTags(minKg).slice(-1),
    // Few matches are in the bands at either end, however many bands those are.
    priceTags(criteria, isAtEndOfPrices ? Infinity : most.bands),
    ...termTags(termBits).map((tag) => [tag]),
    ownerId && [ownerTag(ownerId)],
  ].filter((alternatives) => alternatives?.length > 0);
}
