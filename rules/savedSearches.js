import { distanceKm, roundPoint } from "./distance.js";
import { districtOf, DISTRICTS, provinceOf } from "./places.js";

/** A search's filters as they are saved: those that are set, in one order. */
export function tidyFilters(filters) {
  const isSet = ([, value]) => ![undefined, null, false, ""].includes(value);
  const entries = Object.entries(filters).filter(isSet);
  return Object.fromEntries(entries.sort(([a], [b]) => (a < b ? -1 : 1)));
}

const identityOf = (filters) =>
  JSON.stringify(tidyFilters({ ...filters, sort: null })).toLocaleLowerCase("tr");

/** Whether two searches find the same ads, in whichever order. */
export const isSameSearch = (one, other) => identityOf(one) === identityOf(other);

function nearestDistrictId([lat, lng]) {
  const distances = DISTRICTS.map((district) => distanceKm({ lat, lng }, district));
  return DISTRICTS[distances.indexOf(Math.min(...distances))].id;
}

/** Parameters of `GET /ads` as the filters to save. A district takes the place of the point, which may be a device's. */
export function toSavedFilters({ near, per, ...query }) {
  // Without a price range, `per=auto` came with the sort, and is no filter that the buyer chose.
  const isChosen = per !== "auto" || (query.min ?? query.max) !== undefined;
  return tidyFilters({
    ...query,
    per: isChosen && per,
    nearDistrict: query.radius && nearestDistrictId(near.split(",").map(Number)),
  });
}

/** The place that a saved radius is around. "İstanbul" is saved as its central district, and reads as İstanbul again. */
export function savedCentre(nearDistrict) {
  const province = districtOf(nearDistrict).provinceId;
  const { lat, lng } = roundPoint(provinceOf(province));
  return nearestDistrictId([lat, lng]) === nearDistrict ? { province } : { province, district: nearDistrict };
}
