import { hasBusinessPage, PROFILE_TYPES } from "@tarim-agi/rules/permissions";

import { fetchPage, loadPage } from "../platform/paging.js";
import { BY_NAME, fetchNamed, planNameSearch } from "../profiles/nameQueries.js";
import { fetchNearest, isWithin } from "../profiles/nearness.js";
import { PERSON_COLUMNS } from "../profiles/person.js";

const BUSINESS_TYPES = PROFILE_TYPES.filter((type) => hasBusinessPage({ type }));

const visibleProfiles = (db) =>
  db.selectFrom("profiles").where("hiddenBy", "=", 0).where("type", "is not", null);

function filteredProfiles(db, { type, province, district }) {
  return visibleProfiles(db)
    .$if(Boolean(type), (rest) => rest.where("type", "=", type))
    .$if(Boolean(province), (rest) => rest.where("provinceId", "=", province))
    .$if(Boolean(district), (rest) => rest.where("districtId", "=", district));
}

const filteredBusinesses = (db, filters) => filteredProfiles(db, filters).where("type", "in", BUSINESS_TYPES);

export function findVisibleProfiles(db, ids) {
  return visibleProfiles(db)
    .select(["id", ...PERSON_COLUMNS])
    .where("id", "in", ids)
    .execute();
}

async function findNearest(db, { near, radius, q, ...filters }, page) {
  const search = q && (await planNameSearch(db, q));
  return fetchNearest(db, filteredBusinesses(db, filters), { table: "profiles", near, radius, search }, page);
}

export async function findPeople(db, { page, ...filters }) {
  const { near, q } = filters;
  const people = filteredProfiles(db, filters);
  if (!near && !q) return fetchPage(people.select(["id", "nameKey", ...PERSON_COLUMNS]), BY_NAME, page);

  const keys = await (near ? findNearest(db, filters, page) : fetchNamed(db, people, q, page));
  return loadPage(keys, (ids) => findVisibleProfiles(db, ids));
}

/** Counts the Farmers and Experts in a `view`, which is a circle, for each value of `columns`. */
export async function groupBusinesses(db, { view, near, radius, q, ...filters }, columns) {
  const search = q && (await planNameSearch(db, q));
  return filteredBusinesses(db, filters)
    .$if(Boolean(search), (rest) => rest.where(search.fromWords))
    .$if(Boolean(radius), (rest) => rest.where(isWithin("profiles", near, radius)))
    .$if(Boolean(view), (rest) => rest.where(isWithin("profiles", view.centre, view.km)))
    .select(columns)
    .select(({ fn }) => [
      fn.countAll().as("count"),
      fn.countAll().filterWhere("type", "=", "expert").as("expertCount"),
      fn.count("lat").as("exactCount"),
      fn.min("id").as("firstId"),
    ])
    .groupBy(columns)
    .execute();
}
