import { TERMS } from "@tarim-agi/rules/adTerms";
import { categoryOf } from "@tarim-agi/rules/categories";
import { roundPoint } from "@tarim-agi/rules/distance";
import { SEARCH_LIMITS } from "@tarim-agi/rules/limits";
import { readLira } from "@tarim-agi/rules/money";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";

// The market's filters live in its web address. They are those of `GET /ads`, except that `radius`
// turns `province` and `district` into its centre, and `per` holds only the buyer's own choice.

/** The API's sort for each order, by the order's name in the web address. */
export const SORTS = { yeni: undefined, ucuz: "price_asc", pahali: "price_desc", yakin: "nearest" };

/** The values of `per`: by the kilogram, or by the price as it is listed. */
export const PER = { kg: "kilo", listed: "ilan" };

const PARAMETERS = {
  q: "ara",
  exact: "aynen",
  province: "il",
  district: "ilce",
  radius: "km",
  category: "kategori",
  minKg: "miktar",
  terms: "kosul",
  min: "enaz",
  max: "encok",
  per: "fiyat",
  order: "sirala",
};

const NARROWING = ["province", "district", "radius", "category", "minKg", "terms", "min", "max"];

export const NO_FILTERS = Object.fromEntries(NARROWING.map((name) => [name, undefined]));

export const hasFilters = (filters) => NARROWING.some((name) => String(filters[name] ?? "") !== "");

/** The filters in a web address. Whatever in it names nothing, or cannot be met, is left out. */
export function filtersFrom(params = {}) {
  const given = (name) => String(params[PARAMETERS[name]] ?? "");
  const upTo = (name) => {
    const value = Number(given(name));
    return Number.isInteger(value) && value > 0 && value <= SEARCH_LIMITS[name] ? value : undefined;
  };
  const district = districtOf(Number(given("district")));
  const category = categoryOf(Number(given("category")));
  const terms = TERMS.filter((term) => given("terms").split(",").includes(term));
  const [min, max] = ["min", "max"].map((name) => (given(name) ? readLira(given(name)).value : undefined));

  return {
    q: given("q") || undefined,
    exact: given("exact") === "true" || undefined,
    province: district?.provinceId ?? provinceOf(Number(given("province")))?.id,
    district: district?.id,
    radius: upTo("radius"),
    category: category?.kind === "product" ? category.id : undefined,
    minKg: upTo("minKg"),
    terms: terms.length > 0 ? terms : undefined,
    min,
    max: max < min ? undefined : max,
    per: Object.values(PER).find((per) => per === given("per")),
    order: Object.hasOwn(SORTS, given("order")) ? given("order") : "yeni",
  };
}

/** Changes of filters as changes of the web address, which holds only what is set. */
export function paramsFor(changes) {
  const written = (name, value) => (name === "order" && value === "yeni" ? "" : String(value ?? ""));
  return Object.fromEntries(
    Object.entries(changes).map(([name, value]) => [PARAMETERS[name], written(name, value) || undefined]),
  );
}

/** The chosen place, if it is the centre of a radius. Distances are then measured from there. */
export function centreOf({ province, district, radius }) {
  if (!radius || !province) return null;
  return { ...roundPoint(districtOf(district) ?? provinceOf(province)), districtId: district };
}

export const comparesPrices = ({ min, max, order }) =>
  Boolean(SORTS[order]?.startsWith("price")) || (min ?? max) !== undefined;

/** Whether prices are compared by the kilogram: as the buyer said, or else as the goods are sold. */
export const isPerKg = ({ per }, summary) => (per ? per === PER.kg : Boolean(summary?.isSoldByWeight));

const API_PER = { [PER.kg]: "kg", [PER.listed]: undefined, undefined: "auto" };

const toNear = (point) => (point ? `${point.lat},${point.lng}` : undefined);

/** The filters as parameters of the API. Without a centre or a `viewerPoint`, a radius has to wait. */
export function toQuery({ order, ...filters }, viewerPoint) {
  const near = filters.radius && toNear(centreOf(filters) ?? viewerPoint);
  return {
    ...filters,
    ...(near ? { near, province: undefined, district: undefined } : { radius: undefined }),
    terms: filters.terms?.join(",") || undefined,
    per: comparesPrices({ ...filters, order }) ? API_PER[filters.per] : undefined,
  };
}

/** The API's parameters for an order. Until there is a point to measure from, the newest come first. */
export function toOrdering(order, origin) {
  const sort = SORTS[order];
  return sort === "nearest" ? origin && { sort, near: toNear(origin) } : { sort };
}

/** The filters that ask for `wider`, which the server derived from the query of `filters`. */
export function widened(filters, wider) {
  const { q, exact, province, district, radius, category, minKg, terms, min, max, per } = wider;
  return {
    ...{ q, exact, radius, category, minKg, min, max },
    terms: terms?.split(","),
    ...(radius ? { province: filters.province, district: filters.district } : { province, district }),
    per: !per && SORTS[filters.order]?.startsWith("price") ? PER.listed : filters.per,
  };
}

/** The `to` of a link to the market with these filters. Back returns to where it was followed. */
export const marketLink = (filters) => ["Home", { screen: "AdList", params: paramsFor(filters) }];
