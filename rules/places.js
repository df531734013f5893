import districts from "./geography/districts.json" with { type: "json" };
import provinces from "./geography/provinces.json" with { type: "json" };
import { compareTurkish } from "./text.js";

export const PROVINCES = [...provinces].sort((a, b) => compareTurkish(a.name, b.name));
export const DISTRICTS = districts;

const provincesById = new Map(provinces.map((province) => [province.id, province]));
const districtsById = new Map(districts.map((district) => [district.id, district]));

export const provinceOf = (id) => provincesById.get(id);
export const districtOf = (id) => districtsById.get(id);

/** A province's districts, in Turkish alphabetical order. */
export const districtsIn = (provinceId) => districts.filter((district) => district.provinceId === provinceId);

/** "Konya / Karatay", or "Konya" where no district is given. */
export function placeName({ provinceId, districtId }) {
  return [provinceOf(provinceId)?.name, districtOf(districtId)?.name].filter(Boolean).join(" / ");
}
