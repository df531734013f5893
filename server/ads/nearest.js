import { distanceKm } from "@tarim-agi/rules/distance";
import { DISTRICTS } from "@tarim-agi/rules/places";

import { badPage } from "#server/platform/paging.js";

import { findByDistrict, findInOrder } from "./listQueries.js";

// So many districts are read at a time before all the rest, so that ads far off seldom cost anything.
// Each ring repeats a search's work, and a wide one would cost it as much as all the rest.
const RING_SIZES = { list: [1, 16, 128], search: [16] };

/** The ids of the districts that a list's criteria admit, up to `radius` km away, nearest first. */
export function districtsByDistance({ provinceId, districtId }, near, radius = Infinity) {
  return DISTRICTS.filter((district) => district.provinceId === (provinceId ?? district.provinceId))
    .filter(({ id }) => id === (districtId ?? id))
    .map((district) => ({ id: district.id, km: distanceKm(near, district) }))
    .filter(({ km }) => km <= radius)
    .sort((a, b) => a.km - b.km || a.id - b.id)
    .map(({ id }) => id);
}

/** At least `limit` matches if there are so many: in the order of `districts`, and newest first within each. */
export async function findNearest(db, criteria, districts, { after, limit }) {
  const sizes = [...RING_SIZES[criteria.terms.length > 0 ? "search" : "list"], Infinity];
  const findIn = (districtId, after) =>
    findInOrder(
      db,
      { ...criteria, districtId, districtIds: null },
      { after, limit, also: ["districtId", "stamp"] },
    );

  let read = after ? districts.indexOf(after[0]) + 1 : 0;
  if (after && read === 0) throw badPage();
  const found = after ? await findIn(after[0], after.slice(1)) : [];

  for (const size of sizes) {
    const ring = districts.slice(read, read + size);
    if (found.length >= limit || ring.length === 0) break;
    const inRing = size < Infinity ? { districtIds: ring } : { exceptDistrictIds: districts.slice(0, read) };
    found.push(
      ...(await (ring.length === 1
        ? findIn(ring[0])
        : findByDistrict(db, { ...criteria, ...inRing }, ring, limit))),
    );
    read += size;
  }
  return found;
}
