import { hasBusinessPage, PROFILE_TYPES } from "@tarim-agi/rules/permissions";
import { districtOf } from "@tarim-agi/rules/places";

import { fetchPage, loadPage } from "#server/platform/paging.js";
import { BY_NAME, fetchNamed, planNameSearch } from "#server/profiles/nameQueries.js";
import { fetchNearest } from "#server/profiles/nearestQueries.js";
import { PERSON_COLUMNS } from "#server/profiles/person.js";
import { visibleProfiles } from "#server/profiles/queries.js";

export const BUSINESS_TYPES = PROFILE_TYPES.filter((type) => hasBusinessPage({ type }));

function filteredProfiles(db, { type, province, district }) {
  return visibleProfiles(db)
    .$if(Boolean(type), (rest) => rest.where("type", "=", type))
    .$if(Boolean(province), (rest) => rest.where("provinceId", "=", province))
    .$if(Boolean(district), (rest) => rest.where("districtId", "=", district));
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
    .select(["id", ...PERSON_COLUMNS])
    .where("id", "in", ids)
    .execute();

async function findNearestPeople(db, { near, radius, q, ...filters }, page) {
  const search = q && (await planNameSearch(db, q));
  const wanted = { table: "profiles", near, radius, search, isCandidate: admitsDistrict(filters) };
  return fetchNearest(db, filteredBusinesses(db, filters), wanted, page);
}

export async function findPeople(db, { page, ...filters }) {
  const { near, q } = filters;
  const people = filteredProfiles(db, filters);
  if (!near && !q) return fetchPage(people.select(["id", "nameKey", ...PERSON_COLUMNS]), BY_NAME, page);

  const keys = await (near ? findNearestPeople(db, filters, page) : fetchNamed(db, people, q, page));
  return loadPage(keys, (ids) => findVisiblePeople(db, ids));
}
