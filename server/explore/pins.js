import { distanceKm } from "@tarim-agi/rules/distance";
import { districtOf, DISTRICTS, provinceOf } from "@tarim-agi/rules/places";

import { countRows } from "#server/platform/database/counting.js";
import { invalid } from "#server/platform/errors.js";
import { personWithProfession } from "#server/profiles/person.js";

import { countPeopleIn, countPeopleWithin, findPeopleIn, findPeopleWithin } from "./pinQueries.js";
import { admitsDistrict, circleAround, filteredBusinesses, findVisiblePeople } from "./queries.js";

// More than the 81 provinces, so the coarsest level always fits.
const MOST_PINS = 150;

// A search has no kept counts, so it reads each of its matches several times.
export const MOST_SEARCHED = 3000;

const total = (pins, field) => pins.reduce((sum, pin) => sum + pin[field], 0);

function personPin(row) {
  const profile = personWithProfession(row);
  return { ...profile, key: profile.id, count: 1, expertCount: Number(profile.type === "expert"), profile };
}

/** It stands on the district's centre, unless the counts come with a point. */
function districtPin(counts) {
  const { id, provinceId, lat, lng } = districtOf(counts.districtId);
  return { key: `district:${id}`, lat, lng, provinceId, ...counts, profile: null };
}

/** Makes one pin of those that share a `field`. It is the first of them, with their counts. */
function joinedBy(field, pins) {
  return [...new Set(pins.map((pin) => pin[field]))].map((value) => {
    const inside = pins.filter((pin) => pin[field] === value);
    return { ...inside[0], count: total(inside, "count"), expertCount: total(inside, "expertCount") };
  });
}

function provincePins(districts) {
  return joinedBy("provinceId", districts).map((pin) => {
    const { id, lat, lng } = provinceOf(pin.provinceId);
    return pin.count === 1 ? pin : { ...pin, key: `province:${id}`, lat, lng, districtId: null };
  });
}

/** Puts the person in place of each pin that counts only one. */
async function withLonePeople(db, filters, pins) {
  const lone = pins.filter(({ count }) => count === 1);
  const personIds = lone.flatMap(({ personId }) => personId ?? []);
  const districtIds = lone.flatMap(({ personId, districtId }) => (personId ? [] : districtId));
  const people = [
    ...(personIds.length > 0 ? await findVisiblePeople(db, personIds) : []),
    ...(districtIds.length > 0 ? await findPeopleIn(db, filters, districtIds) : []),
  ];
  return [...pins.filter(({ count }) => count > 1), ...people.map(personPin)];
}

/** Groups the people within all of the `circles` at the finest level that keeps the pins few. */
async function groupPeople(db, filters, circles) {
  const isInView = (point) => circles.every(({ centre, km }) => distanceKm(centre, point) <= km);
  const admitted = DISTRICTS.map(({ id }) => id).filter(admitsDistrict(filters));
  const inView = admitted.filter((id) => isInView(districtOf(id)));

  // A view of many districts gets the whole country by province, which the kept counts alone tell.
  if (inView.length > MOST_PINS && !filters.radius) {
    const districts = (await countPeopleIn(db, filters, admitted)).map(districtPin);
    if (districts.filter(isInView).length > MOST_PINS)
      return { level: "province", pins: await withLonePeople(db, filters, provincePins(districts)) };
  }

  const atCentre = { ...filters, onlyAtCentre: true };
  const centres = (await countPeopleIn(db, atCentre, inView)).map(districtPin);
  const exact = await findPeopleWithin(db, filters, circles, MOST_PINS + 1);
  if (centres.length + exact.length <= MOST_PINS)
    return {
      level: "point",
      pins: [...(await withLonePeople(db, atCentre, centres)), ...exact.map(personPin)],
    };

  const crowds = (await countPeopleWithin(db, filters, circles)).map(districtPin);
  const districts = joinedBy("districtId", [...centres, ...crowds]);
  const [level, pins] =
    districts.length <= MOST_PINS ? ["district", districts] : ["province", provincePins(districts)];
  return { level, pins: await withLonePeople(db, atCentre, pins) };
}

/** The pins of a map. One that stands for a single person carries their `profile`. */
export async function listPins({ db }, { bounds, ...filters }) {
  if (filters.q && (await countRows(db, filteredBusinesses(db, filters), MOST_SEARCHED)) === MOST_SEARCHED)
    throw invalid({ q: "Sonuçlar haritaya sığmayacak kadar çok. Listeye geçin veya bir yer adı ekleyin." });

  const { near, radius } = filters;
  const circles = [bounds && circleAround(bounds), radius && { centre: near, km: radius }].filter(Boolean);
  const { level, pins } = await groupPeople(db, filters, circles);
  return { level, count: total(pins, "count"), pins };
}
