import { expiryCutoff } from "@tarim-agi/rules/adLife";
import { PAGE_SIZE } from "@tarim-agi/rules/limits";
import { toKurus } from "@tarim-agi/rules/money";
import { districtOf } from "@tarim-agi/rules/places";
import { searchTerms } from "@tarim-agi/rules/text";
import { KILOGRAMS_IN } from "@tarim-agi/rules/units";

import { readPage, toPage } from "#server/platform/paging.js";

import { findMatches, findRowsOf, keyColumns } from "./listQueries.js";
import { findNearest } from "./nearest.js";
import { planWords } from "./wordQueries.js";

/** A request's filters as the queries take them, or null if nothing can match. */
export async function toCriteria(db, { province, district, category, min, max, per, q, owner }, now) {
  const words = q ? searchTerms(q).map(({ word }) => word) : [];
  if (q && words.length === 0) return null;

  const toBound = (lira) => lira && toKurus(lira) * (per ? KILOGRAMS_IN.ton : 1);
  return {
    ownerId: owner,
    provinceId: province ?? districtOf(district)?.provinceId,
    districtId: district,
    categoryId: category,
    byWeight: Boolean(per),
    price: per ? "tonKurus" : "priceKurus",
    min: toBound(min),
    max: toBound(max),
    ...(await planWords(db, words)),
    cutoff: expiryCutoff(now),
  };
}

/** The columns of a token for this sort, and how to find the matches that follow one. */
function orderOf(db, criteria, { sort, near }) {
  if (sort === "nearest") {
    return { keys: ["districtId", "publishedAt"], find: (range) => findNearest(db, criteria, near, range) };
  }
  const by = sort?.startsWith("price") ? criteria.price : "publishedAt";
  const direction = sort === "price_asc" ? "asc" : "desc";
  return { keys: keyColumns(by), find: (range) => findMatches(db, criteria, { by, direction, ...range }) };
}

export async function findListedAds(db, query, now) {
  const criteria = await toCriteria(db, query, now);
  if (!criteria) return { items: [], nextPage: null };

  const { keys, find } = orderOf(db, criteria, query);
  const { offset, after } = readPage(
    query.page,
    keys.map(() => "integer"),
  );
  const found = await find({ after, limit: offset + PAGE_SIZE + 1 });
  const { items, nextPage } = toPage(found.slice(offset), (match) => keys.map((key) => match[key]));
  return { items: await findRowsOf(db, items, criteria), nextPage };
}
