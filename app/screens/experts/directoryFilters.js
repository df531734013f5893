import { categoryOf } from "@tarim-agi/rules/categories";
import { provinceOf } from "@tarim-agi/rules/places";

export const NO_FILTERS = { q: null, province: null, category: null, verified: null };

/** The filters in a web address. Whatever in it names nothing is left out. */
export function filtersFrom({ ara, il, kategori, dogrulanmis } = {}) {
  const category = categoryOf(Number(kategori));
  return {
    q: String(ara ?? "") || undefined,
    province: provinceOf(Number(il))?.id,
    category: category?.kind === "service" ? category.id : undefined,
    verified: dogrulanmis === "1" || undefined,
  };
}

/** Filters as the parameters of a web address, which holds only what is set. */
export const paramsFor = ({ q, province, category, verified }) => ({
  ara: q || undefined,
  il: province?.toString(),
  kategori: category?.toString(),
  dogrulanmis: verified ? "1" : undefined,
});
