import { GROUPS, productOf, PRODUCTS } from "@tarim-agi/rules/catalogue/products";
import { SEARCH_LIMITS } from "@tarim-agi/rules/limits";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";

// Ways to widen a search that finds nothing. Each step changes `{ filters, parts }`, where `parts`
// are those of the understood query.

const GOODS = ["product", "group", "category"];

const toQuery = (parts) => parts.map(({ typed }) => typed).join(" ");

/** The query that is left when one of its parts is removed. */
export const withoutPart = (parts, part) => toQuery(parts.filter((other) => other !== part));

const changeFilters = (changes) => (search) => ({ ...search, filters: { ...search.filters, ...changes } });

/** A step that types something else in place of a part, or nothing. */
const retype = (part, typed) => (search) => ({
  ...search,
  parts: search.parts.flatMap((other) => (other.id !== part.id ? other : typed ? { ...other, typed } : [])),
});

const sizeOf = (group) => PRODUCTS.filter(({ groups }) => groups.includes(group.id)).length;

const NARROWEST_FIRST = GROUPS.map((group) => ({ ...group, size: sizeOf(group) })).sort(
  (a, b) => a.size - b.size,
);

const groupsOf = (productId) => NARROWEST_FIRST.filter(({ id }) => productOf(productId)?.groups.includes(id));

/** From what a buyer gives up most easily to what they give up last. */
function stepsFor(filters, parts) {
  const { district, province, radius, min, max, per, minKg, terms, category, product } = filters;
  const places = parts.filter(({ type }) => type === "place");
  const goods = parts.filter(({ type }) => GOODS.includes(type));
  const details = parts.filter((part) => !places.includes(part) && !goods.includes(part));

  return [
    district && changeFilters({ district: null, province: districtOf(district).provinceId }),
    ...places.map((part) => part.districtId && retype(part, provinceOf(part.provinceId).name)),
    2 * radius <= SEARCH_LIMITS.radius && changeFilters({ radius: 2 * radius }),
    terms && changeFilters({ terms: null }),
    (min || max) && changeFilters({ min: null, max: null }),
    per && changeFilters({ min: null, max: null, per: null }),
    minKg && changeFilters({ minKg: null }),
    category && changeFilters({ category: null }),
    (district || province || radius) &&
      changeFilters({ district: null, province: null, radius: null, near: null }),
    ...places.map((part) => retype(part)),
    ...details.map((part) => retype(part)),
    ...goods.slice(1).map((part) => retype(part)),
    product && changeFilters({ product: null }),
    ...goods.slice(0, 1).flatMap((part) => groupsOf(part.productId).map(({ name }) => retype(part, name))),
  ].filter(Boolean);
}

function toFilters({ filters, parts }) {
  const entries = Object.entries({ ...filters, q: toQuery(parts) });
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Filters as a request writes them, where a point and a list are text. */
export const toParameters = ({ near, terms, ...filters }) => ({
  ...filters,
  ...(near && { near: `${near.lat},${near.lng}` }),
  ...(terms && { terms: terms.join(",") }),
});

/** Filters of `GET /ads`, the nearest to `filters` first: each step alone, then more and more of them. */
export function widerSearches(filters, understood) {
  const start = { filters, parts: understood.map((part, id) => ({ ...part, id })) };
  const steps = stepsFor(filters, start.parts);
  const alone = steps.map((step) => step(start));
  let search = start;
  const together = steps.map((step) => (search = step(search))).slice(1);

  // Other goods are the last resort, and a search that has lost all its words is no longer this one.
  const keepsGoods = ({ parts }) =>
    parts.every(({ id, type, typed }) => type !== "product" || typed === understood[id].typed);
  const all = [...alone, ...together].filter(({ parts }) => parts.length > 0 || understood.length === 0);
  const ordered = [...all.filter(keepsGoods), ...all.filter((wider) => !keepsGoods(wider))].map(toFilters);
  return [...new Map(ordered.map((wider) => [JSON.stringify(wider), wider])).values()];
}
