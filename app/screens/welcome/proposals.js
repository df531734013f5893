import { distanceKm } from "@tarim-agi/rules/distance";
import { DISTRICTS } from "@tarim-agi/rules/places";

// The forum in which each category of products and of services is discussed.
// prettier-ignore
const FORUM_OF = {
  1: 201, 2: 201, 3: 202, 4: 203, 5: 203, 6: 205, 7: 201, 8: 206, 9: 207, 10: 208, 11: 206, 12: 206,
  13: 201, 14: 210, 15: 212, 16: 213, 17: 213,
  101: 213, 102: 209, 103: 210, 104: 211, 105: 204, 106: 203, 107: 206, 108: 206, 109: 212, 110: 212,
  111: 213, 112: 213,
};

const TYPE_FOR_REASON = { ilan: "farmer", numara: "member", favori: "member" };

// Further from every district's centre than this, the device is abroad.
const NEARBY_KM = 60;

function districtAt(point) {
  const [nearest] = DISTRICTS.map((district) => ({ district, km: distanceKm(point, district) })).sort(
    (a, b) => a.km - b.km,
  );
  return nearest.km <= NEARBY_KM ? nearest.district : undefined;
}

/**
 * What Profile Setup can fill in from a newcomer's visit: why they came, the category of the listing
 * that they tapped on, and the device's `point` or the province that they picked.
 */
export function proposeProfile({ reason, categoryId, point, provinceId }) {
  const district = point && districtAt(point);
  return {
    type: Object.hasOwn(TYPE_FOR_REASON, reason) ? TYPE_FOR_REASON[reason] : null,
    provinceId: district?.provinceId ?? provinceId,
    districtId: district?.id ?? null,
    interests: FORUM_OF[categoryId] ? [FORUM_OF[categoryId]] : [],
  };
}
