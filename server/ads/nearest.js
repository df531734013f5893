import { distanceKm } from "@tarim-agi/rules/distance";
import { DISTRICTS, districtsIn } from "@tarim-agi/rules/places";

import { badPage } from "#server/platform/paging.js";

import { findMatches } from "./listQueries.js";

// Several districts are read at once only while they hold fewer matches than this.
const CROWD = 300;
const UP_TO_A_CROWD = { limit: CROWD, direction: null };
const GROWTH = 6;

function districtsByDistance({ provinceId, districtId }, near) {
  return (provinceId ? districtsIn(provinceId) : DISTRICTS)
    .filter(({ id }) => !districtId || id === districtId)
    .map((district) => ({ id: district.id, km: distanceKm(near, district) }))
    .sort((a, b) => a.km - b.km || a.id - b.id)
    .map(({ id }) => id);
}

/** Matches in the order of `districts`, without those of any other district. */
function inOrderOf(districts, matches) {
  const ranks = new Map(districts.map((id, rank) => [id, rank]));
  const rankOf = ({ districtId }) => ranks.get(districtId);
  return matches
    .filter(({ districtId }) => ranks.has(districtId))
    .sort((a, b) => rankOf(a) - rankOf(b) || b.publishedAt - a.publishedAt);
}

/** Reads outward in ever wider rings until it has enough, so the ads farther off cost nothing. */
async function findOutward(find, districts, limit) {
  const found = [];
  let width = 1;
  for (let start = 0; found.length < limit && start < districts.length;) {
    const ring = districts.slice(start, start + width);
    const isSingle = ring.length === 1;
    const matches = await (isSingle
      ? find({ districtId: ring[0] }, { limit })
      : find({ districtIds: ring }, UP_TO_A_CROWD));

    if (!isSingle && matches.length === CROWD) {
      width = Math.ceil(ring.length / 2 / GROWTH);
    } else {
      found.push(...inOrderOf(ring, matches));
      start += width;
      width *= GROWTH;
    }
  }
  return found;
}

/** The matches by the distance of their district, and within one district newest first. */
export async function findNearest(db, criteria, near, { after, limit }) {
  const districts = districtsByDistance(criteria, near);
  const find = (where, range) => findMatches(db, { ...criteria, ...where }, { also: "districtId", ...range });

  const [districtId, publishedAt] = after ?? [];
  if (after && !districts.includes(districtId)) throw badPage();
  const restOfDistrict = after ? await find({ districtId }, { after: [publishedAt], limit }) : [];
  const fartherDistricts = districts.slice(districts.indexOf(districtId) + 1);

  const anywhere = await find({}, UP_TO_A_CROWD);
  const farther =
    anywhere.length < CROWD
      ? inOrderOf(fartherDistricts, anywhere)
      : await findOutward(find, fartherDistricts, limit - restOfDistrict.length);
  return [...restOfDistrict, ...farther].slice(0, limit);
}
