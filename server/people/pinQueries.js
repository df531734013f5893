import { sql } from "kysely";

import { BUSINESS_TYPES, filteredBusinesses } from "./exploreQueries.js";
import { isAmong } from "../platform/database/dialects.js";
import { isAtCentre, isAtExactPoint, isWithin, remotenessAt } from "../profiles/nearness.js";
import { PERSON_COLUMNS } from "../profiles/person.js";

// Besides those of a request, the `filters` here may hold a planned `search`, and `onlyAtCentre`.

const pinnedPeople = (db, { search, ...filters }) =>
  filteredBusinesses(db, filters).$if(Boolean(search), (rest) => rest.where(search.fromWords));

const inDistricts =
  (db, { onlyAtCentre }, districtIds) =>
  (rows) =>
    rows
      .where(isAmong(db, "districtId", districtIds))
      .$if(Boolean(onlyAtCentre), (rest) => rest.where(isAtCentre));

/** Up to `limit` people whose exact point lies within all of the `circles`. */
export function findAtExactPoints(db, filters, circles, limit) {
  return circles
    .reduce(
      (people, { centre, km }) => people.where(isWithin("profiles", centre, remotenessAt(km))),
      pinnedPeople(db, filters).where(isAtExactPoint),
    )
    .select(PERSON_COLUMNS)
    .limit(sql.lit(limit))
    .execute();
}

export const findInDistricts = (db, filters, districtIds) =>
  pinnedPeople(db, filters)
    .$call(inDistricts(db, filters, districtIds))
    .select(PERSON_COLUMNS)
    .execute();

/** `{ districtId, count, expertCount }` for each of these districts that has anyone. */
export function countByDistrict(db, filters, districtIds) {
  // No counts are kept by name, so a search counts its matches.
  const [rows, count] = filters.search
    ? [pinnedPeople(db, filters), sql`1`]
    : [db.selectFrom("headcounts").where("type", "in", BUSINESS_TYPES).where("count", ">", 0), sql`count`];
  return rows
    .$if(Boolean(filters.type), (rest) => rest.where("type", "=", filters.type))
    .$call(inDistricts(db, filters, districtIds))
    .select("districtId")
    .select([
      sql`sum(${count})`.as("count"),
      sql`sum(case when type = 'expert' then ${count} else 0 end)`.as("expertCount"),
    ])
    .groupBy("districtId")
    .execute();
}
