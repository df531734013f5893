import { districtOf, PROVINCES } from "./places.js";
import { fold, tidyLine } from "./text.js";

export const WHOLE_COUNTRY = PROVINCES.map(({ id }) => id);

export const coversCountry = (provinceIds) => provinceIds.length === WHOLE_COUNTRY.length;

/** The provinces of a service's area, in Turkish alphabetical order. */
export const provincesIn = (provinceIds) => PROVINCES.filter(({ id }) => provinceIds.includes(id));

/** Those of the districts that lie in one of the provinces. */
export const districtsWithin = (provinceIds, districtIds) =>
  districtIds.filter((id) => provinceIds.includes(districtOf(id)?.provinceId));

/** Whether a service comes to a district. It covers a province whole unless it names districts of it. */
export function comesTo({ areaProvinceIds, areaDistrictIds }, districtId) {
  const { provinceId } = districtOf(districtId);
  const named = districtsWithin([provinceId], areaDistrictIds);
  return areaProvinceIds.includes(provinceId) && (named.length === 0 || named.includes(districtId));
}

/** Provinces by plate code or by any part of the name, since people say "Urfa" and "Antep". Beginnings come first. */
export function provincesMatching(typed) {
  const wanted = fold(tidyLine(typed));
  const placeIn = ({ id, name }) => (id === Number(wanted) ? 0 : fold(name).indexOf(wanted));
  return [
    ...PROVINCES.filter((province) => placeIn(province) === 0),
    ...PROVINCES.filter((province) => placeIn(province) > 0),
  ];
}
