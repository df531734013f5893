import { categoryOf } from "@tarim-agi/rules/categories";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";

export const NO_FILTERS = {
  q: null,
  province: null,
  district: null,
  category: null,
  verified: null,
  availableNow: null,
};

/** The filters in a web address. Whatever in it names nothing is left out. */
export function filtersFrom({ ara, il, ilce, kategori, dogrulanmis, acik } = {}) {
  const category = categoryOf(Number(kategori));
  const district = districtOf(Number(ilce));
  return {
    q: String(ara ?? "") || undefined,
    province: district?.provinceId ?? provinceOf(Number(il))?.id,
    district: district?.id,
    category: category?.kind === "service" ? category.id : undefined,
    verified: dogrulanmis === "1" || undefined,
    availableNow: acik === "1" || undefined,
  };
}

/** Filters as the parameters of a web address, which holds only what is set. */
export const paramsFor = ({ q, province, district, category, verified, availableNow }) => ({
  ara: q || undefined,
  il: province?.toString(),
  ilce: district?.toString(),
  kategori: category?.toString(),
  dogrulanmis: verified ? "1" : undefined,
  acik: availableNow ? "1" : undefined,
});
