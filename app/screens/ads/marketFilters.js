import { categoryOf } from "@tarim-agi/rules/categories";
import { readLira } from "@tarim-agi/rules/money";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";

/** Each order by its name in the web address, with what it asks of the API. */
export const SORTS = {
  yeni: {},
  ucuz: { sort: "price_asc" },
  pahali: { sort: "price_desc" },
  "kilo-ucuz": { sort: "price_asc", per: "kg" },
  "kilo-pahali": { sort: "price_desc", per: "kg" },
  yakin: { sort: "nearest" },
};

const PARAMETERS = {
  q: "ara",
  province: "il",
  district: "ilce",
  category: "kategori",
  min: "enaz",
  max: "encok",
  order: "sirala",
};

export const NO_FILTERS = { province: null, district: null, category: null, min: null, max: null };

/** The filters in a web address. Whatever in it names nothing, or cannot be met, is left out. */
export function filtersFrom(params = {}) {
  const given = (name) => String(params[PARAMETERS[name]] ?? "");
  const district = districtOf(Number(given("district")));
  const category = categoryOf(Number(given("category")));

  const [min, max] = ["min", "max"].map((name) => readLira(given(name)).value);

  return {
    q: given("q") || undefined,
    province: district?.provinceId ?? provinceOf(Number(given("province")))?.id,
    district: district?.id,
    category: category?.kind === "product" ? category.id : undefined,
    min,
    max: max < min ? undefined : max,
    order: Object.hasOwn(SORTS, given("order")) ? given("order") : "yeni",
  };
}

/** Changes of filters as changes of the web address, which holds only what is set. */
export function paramsFor(changes) {
  const written = (value) => ([null, undefined, "", "yeni"].includes(value) ? undefined : String(value));
  return Object.fromEntries(
    Object.entries(changes).map(([name, value]) => [PARAMETERS[name], written(value)]),
  );
}
