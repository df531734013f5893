import { distanceKm } from "@tarim-agi/rules/distance";
import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { districtOf, DISTRICTS, provinceOf } from "@tarim-agi/rules/places";

import { admitsDistrict } from "./exploreQueries.js";
import { countByDistrict, findAtExactPoints, findInDistricts } from "./pinQueries.js";
import { invalid } from "../platform/errors.js";
import { planNameSearch } from "../profiles/nameQueries.js";
import { personOf } from "../profiles/person.js";

// More than the 81 provinces, so the coarsest level always fits.
const MOST_PINS = 150;

const WIDEST_VIEW_DEGREES = 10;

/** The circle around a map's edges. A view of half the country costs less without one. */
function circleAround({ west, south, east, north }) {
  if (east - west > WIDEST_VIEW_DEGREES) return undefined;
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return { centre, km: Math.max(...[south, north].map((lat) => distanceKm(centre, { lat, lng: west }))) };
}

const total = (pins, field) => pins.reduce((sum, pin) => sum + pin[field], 0);

function personPin(profile) {
  const { id, type, lat, lng, provinceId, districtId } = profile;
  return {
    key: id,
    lat,
    lng,
    provinceId,
    districtId,
    count: 1,
    expertCount: Number(type === "expert"),
    profile,
  };
}

function districtPin({ districtId, count, expertCount }) {
  const { lat, lng, provinceId } = districtOf(districtId);
  return {
    key: `district:${districtId}`,
    lat,
    lng,
    provinceId,
    districtId,
    count,
    expertCount,
    profile: null,
  };
}

function provincePins(districts) {
  return [...new Set(districts.map((pin) => pin.provinceId))].map((provinceId) => {
    const inside = districts.filter((pin) => pin.provinceId === provinceId);
    const [count, expertCount] = [total(inside, "count"), total(inside, "expertCount")];
    if (count === 1) return inside[0];
    const { lat, lng } = provinceOf(provinceId);
    return {
      key: `province:${provinceId}`,
      lat,
      lng,
      provinceId,
      districtId: null,
      count,
      expertCount,
      profile: null,
    };
  });
}

/** Puts the person in place of each pin that counts only one. */
async function withLonePeople(db, filters, pins) {
  const districtIds = pins.filter(({ count }) => count === 1).map(({ districtId }) => districtId);
  const lone = districtIds.length > 0 ? await findInDistricts(db, filters, districtIds) : [];
  return [...pins.filter(({ count }) => count > 1), ...lone.map(personOf).map(personPin)];
}

/** Groups the people within all of the `circles` at the finest level that keeps the pins few. */
async function groupPeople(db, filters, circles) {
  const isInView = (point) => circles.every(({ centre, km }) => distanceKm(centre, point) <= km);
  const centres = DISTRICTS.filter(isInView)
    .map(({ id }) => id)
    .filter(admitsDistrict(filters));
  const pinsFor = async (filters, districtIds) =>
    (await countByDistrict(db, filters, districtIds)).map(districtPin);

  const exact = (await findAtExactPoints(db, filters, circles, MOST_PINS + 1)).map(personOf).map(personPin);
  if (exact.length <= MOST_PINS) {
    const atCentre = { ...filters, onlyAtCentre: true };
    const shared = await pinsFor(atCentre, centres);
    if (exact.length + shared.length <= MOST_PINS)
      return { level: "point", pins: [...exact, ...(await withLonePeople(db, atCentre, shared))] };
  }

  const districts = await pinsFor(filters, [...centres, ...exact.map(({ districtId }) => districtId)]);
  const [level, pins] =
    districts.length <= MOST_PINS ? ["district", districts] : ["province", provincePins(districts)];
  return { level, pins: await withLonePeople(db, filters, pins) };
}

/** The pins of a map. One that stands for a single person carries their `profile`. */
export async function listPins({ db }, { bounds, near, radius, q, ...filters }) {
  const circles = [bounds && circleAround(bounds), radius && { centre: near, km: radius }].filter(Boolean);
  const search = q && (await planNameSearch(db, q, MOST_COUNTED));
  if (search?.areCommon)
    throw invalid({
      q: "Bu adı taşıyanlar haritaya sığmayacak kadar çok. Listeye geçin veya adın tamamını yazın.",
    });
  const { level, pins } = await groupPeople(db, { ...filters, search }, circles);
  return { level, count: total(pins, "count"), pins };
}
