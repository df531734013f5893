import { MOST_COUNTED, PAGE_SIZE } from "@tarim-agi/rules/limits";
import { impliedBy } from "@tarim-agi/rules/search/tokens";

import { badPage, readPage, toPage } from "#server/platform/paging.js";

import { readAdQuery, scopeOf, toCriteria } from "./criteria.js";
import { findAdsOfEntries } from "./listedAds.js";
import { findInOrder, keyColumns } from "./listQueries.js";
import { districtsByDistance, findNearest } from "./nearest.js";

/** The columns that a page token holds for this sort, and how to find the matches that follow one. */
function orderOf(db, criteria, { sort, near }) {
  if (sort === "nearest") {
    const districts = criteria.districtIds ?? districtsByDistance(criteria, near);
    return {
      keys: ["districtId", "publishedAt"],
      // No index has this order, so a far page by number would sort all the ads before it.
      lastNumbered: MOST_COUNTED / PAGE_SIZE,
      find: (section, range) => findNearest(db, section, districts, range),
    };
  }
  const by = sort?.startsWith("price") ? criteria.price : "publishedAt";
  const direction = sort === "price_asc" ? "asc" : "desc";
  return {
    keys: keyColumns(by),
    find: (section, range) => findInOrder(db, section, { by, direction, ...range }),
  };
}

/** Leaves out the terms that `primary` implies, since they would only cost time. */
function withPrimary(terms, primary) {
  const meets = (term) => (token) => term.includes(token) || term.includes(impliedBy(token));
  return [...terms.filter((term) => !primary.some((tokens) => tokens.every(meets(term)))), ...primary];
}

/** The criteria of a list's sections: the ads that are the thing sought, then those that only mention it. */
export function sectionsOf(criteria, { terms, primary }) {
  if (!terms) return [];
  if (!primary || terms.length === 0) return [criteria];
  return [
    { ...criteria, terms: withPrimary(terms, primary) },
    { ...criteria, except: primary },
  ];
}

/** One page of ads. Its token names a section and a position in that. */
export async function findListedAds(context, caller, query) {
  const { db } = context;
  const reading = await readAdQuery(db, query);
  const criteria = toCriteria(await scopeOf(context, caller, query), query, reading);
  const { keys, find, lastNumbered } = orderOf(db, criteria, query);

  const { offset, after } = readPage(query.page, Array(keys.length + 1).fill("integer"), lastNumbered);
  const [first = 0, ...position] = after ?? [];
  if (first !== 0 && first !== 1) throw badPage();

  const limit = offset + PAGE_SIZE + 1;
  const found = [];
  for (const [section, each] of sectionsOf(criteria, reading).entries()) {
    if (section < first || found.length >= limit) continue;
    const matches = await find(each, { after: after && section === first ? position : undefined, limit });
    for (const match of matches) found.push({ section, match });
  }

  const positionOf = ({ section, match }) => [section, ...keys.map((key) => match[key])];
  const { items, nextPage } = toPage(found.slice(offset), positionOf);
  const entries = items.map(({ match }) => match);
  const ads = await findAdsOfEntries(db, entries, criteria);
  const toItem = (ad, index) => ad && { ...ad, isMention: query.q ? items[index].section > 0 : undefined };
  return { items: ads.map(toItem).filter(Boolean), nextPage };
}
