import { distanceKm } from "@tarim-agi/rules/distance";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";

import { findPeople, findVisibleProfiles, groupBusinesses } from "./exploreQueries.js";
import { mapPage } from "../platform/paging.js";
import { personOf, publicPoint } from "../profiles/person.js";

// More than the 81 provinces, so the coarsest level always fits.
const MOST_PINS = 150;

const WIDEST_VIEW_DEGREES = 10;

export async function listPeople({ db }, filters) {
  return mapPage(await findPeople(db, filters), personOf);
}

/** The circle around a map's edges. A view of half the country costs less without one. */
function viewOf({ west, south, east, north }) {
  if (east - west > WIDEST_VIEW_DEGREES) return undefined;
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return { centre, km: Math.max(...[south, north].map((lat) => distanceKm(centre, { lat, lng: west }))) };
}

const total = (groups, field) => groups.reduce((sum, group) => sum + group[field], 0);

function districtPin({ districtId, lat = null, lng = null, ...group }) {
  return {
    ...group,
    provinceId: districtOf(districtId).provinceId,
    districtId,
    ...publicPoint({ lat, lng, districtId }),
  };
}

function provincePins(districts) {
  return [...new Set(districts.map((pin) => pin.provinceId))].map((provinceId) => {
    const inside = districts.filter((pin) => pin.provinceId === provinceId);
    const { lat, lng } = provinceOf(provinceId);
    const counts = { count: total(inside, "count"), expertCount: total(inside, "expertCount") };
    return { ...inside[0], ...counts, districtId: null, lat, lng };
  });
}

/** Groups people at the finest level that keeps the pins few. */
async function groupedPins(db, filters) {
  const districts = (await groupBusinesses(db, filters, ["districtId"])).map(districtPin);
  if (districts.length > MOST_PINS) return { level: "province", pins: provincePins(districts) };

  const sharedCentres = districts.filter(({ count, exactCount }) => count > exactCount).length;
  if (sharedCentres + total(districts, "exactCount") > MOST_PINS)
    return { level: "district", pins: districts };

  const points = await groupBusinesses(db, filters, ["districtId", "lat", "lng"]);
  return { level: "point", pins: points.map(districtPin) };
}

/** The pins of a map. One that stands for a single person carries their `profile`. */
export async function listPins({ db }, { bounds, ...filters }) {
  const { level, pins } = await groupedPins(db, { ...filters, view: bounds && viewOf(bounds) });

  const loneIds = pins.filter(({ count }) => count === 1).map(({ firstId }) => firstId);
  const lone = loneIds.length > 0 ? await findVisibleProfiles(db, loneIds) : [];
  const people = new Map(lone.map((row) => [row.id, personOf(row)]));

  return {
    level,
    count: total(pins, "count"),
    pins: pins.map((pin) => {
      const profile = people.get(pin.firstId) ?? null;
      const { lat, lng, districtId } = profile ?? pin;
      return { ...pin, key: `${level}:${pin.firstId}`, lat, lng, districtId, profile };
    }),
  };
}
