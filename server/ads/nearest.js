import { distanceKm } from "@tarim-agi/rules/distance";
import { DISTRICTS } from "@tarim-agi/rules/places";

import { badPage } from "#server/platform/paging.js";

import { findByDistrict, findInOrder } from "./listQueries.js";

// After the first district, so many more are read at a time, so that ads far off cost nothing.
const RING_SIZES = [8, 64, Infinity];

/** The ids of the districts that a list's criteria admit, nearest first. */
export function districtsByDistance({ provinceId, districtId }, near) {
  return DISTRICTS.filter((district) => district.provinceId === (provinceId ?? district.provinceId))
    .filter(({ id }) => id === (districtId ?? id))
    .map((district) => ({ id: district.id, km: distanceKm(near, district) }))
    .sort((a, b) => a.km - b.km || a.id - b.id)
    .map(({ id }) => id);
}

/** At least `limit` matches if there are so many: in the order of `districts`, and newest first within each. */
export async function findNearest(db, criteria, districts, { after, limit }) {
  const start = after ? districts.indexOf(after[0]) : 0;
  if (start < 0) throw badPage();
  const [districtId, ...farther] = districts.slice(start);
  if (!districtId) return [];

  const range = { after: after?.slice(1), limit, also: ["districtId"] };
  const found = await findInOrder(db, { ...criteria, districtId }, range);
  for (const size of RING_SIZES) {
    if (found.length < limit && farther.length > 0)
      found.push(...(await findByDistrict(db, criteria, farther.splice(0, size), limit)));
  }
  return found;
}
