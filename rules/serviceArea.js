import { PROVINCES } from "./places.js";
import { fold, tidyLine } from "./text.js";

export const WHOLE_COUNTRY = PROVINCES.map(({ id }) => id);

export const coversCountry = (provinceIds) => provinceIds.length === WHOLE_COUNTRY.length;

/** The provinces of a service's area, in Turkish alphabetical order. */
export const provincesIn = (provinceIds) => PROVINCES.filter(({ id }) => provinceIds.includes(id));

/** Provinces by plate code or by any part of the name, since people say "Urfa" and "Antep". Beginnings come first. */
export function provincesMatching(typed) {
  const wanted = fold(tidyLine(typed));
  const placeIn = ({ id, name }) => (id === Number(wanted) ? 0 : fold(name).indexOf(wanted));
  return [
    ...PROVINCES.filter((province) => placeIn(province) === 0),
    ...PROVINCES.filter((province) => placeIn(province) > 0),
  ];
}
