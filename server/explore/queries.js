import { distanceKm } from "@tarim-agi/rules/distance";
import { hasBusinessPage, PROFILE_TYPES } from "@tarim-agi/rules/permissions";
import { districtOf } from "@tarim-agi/rules/places";

import { fetchPage, loadPage } from "#server/platform/paging.js";
import { withoutBlocked } from "#server/profiles/blockQueries.js";
import { fetchNearest } from "#server/profiles/nearestQueries.js";
import { isWithin, squaredDistanceAt } from "#server/profiles/nearness.js";
import { PROFESSION_COLUMNS } from "#server/profiles/person.js";
import { BY_NAME, visibleProfiles } from "#server/profiles/queries.js";
import { PROFILE_INDEX } from "#server/profiles/searchIndex.js";
import { matching } from "#server/search/matchQueries.js";

export const BUSINESS_TYPES = PROFILE_TYPES.filter((type) => hasBusinessPage({ type }));

const WIDEST_VIEW_DEGREES = 10;

/** The circle around a map's edges. A view of half the country costs less without one. */
export function circleAround({ west, south, east, north }) {
  if (east - west > WIDEST_VIEW_DEGREES) return undefined;
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return { centre, km: Math.max(...[south, north].map((lat) => distanceKm(centre, { lat, lng: west }))) };
}

export const isInCircle = ({ centre, km }) => isWithin("profiles", centre, squaredDistanceAt(km));

function filteredProfiles(db, { type, province, district, q, bounds, blockerId }) {
  const view = bounds && circleAround(bounds);
  return visibleProfiles(db)
    .$call(matching(db, PROFILE_INDEX, q))
    .$call(withoutBlocked(blockerId, "profiles.id"))
    .$if(Boolean(type), (rest) => rest.where("type", "=", type))
    .$if(Boolean(province), (rest) => rest.where("provinceId", "=", province))
    .$if(Boolean(district), (rest) => rest.where("districtId", "=", district))
    .$if(Boolean(view), (rest) => rest.where(isInCircle(view)));
}

export const filteredBusinesses = (db, filters) =>
  filteredProfiles(db, filters).where("type", "in", BUSINESS_TYPES);

/** Tells by a district's id whether the filters let its people through. */
export const admitsDistrict =
  ({ province, district }) =>
  (id) =>
    (!district || id === district) && (!province || districtOf(id).provinceId === province);

export const findVisiblePeople = (db, ids) =>
  visibleProfiles(db)
    .select(["id", ...PROFESSION_COLUMNS])
    .where("id", "in", ids)
    .execute();

function findNearestPeople(db, { near, radius, ...filters }, page) {
  const wanted = {
    table: "profiles",
    near,
    radius,
    areFew: Boolean(filters.q),
    isCandidate: admitsDistrict(filters),
  };
  return fetchNearest(db, filteredBusinesses(db, filters), wanted, page);
}

export async function findPeople(db, { page, ...filters }) {
  if (filters.near)
    return loadPage(await findNearestPeople(db, filters, page), (ids) => findVisiblePeople(db, ids));
  return fetchPage(
    filteredProfiles(db, filters).select(["id", "nameKey", ...PROFESSION_COLUMNS]),
    BY_NAME,
    page,
  );
}
