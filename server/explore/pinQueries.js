import { sql } from "kysely";

import { isAmong } from "#server/platform/database/dialects.js";
import { blockedBy } from "#server/profiles/blockQueries.js";
import { isAtCentre, isAtExactPoint } from "#server/profiles/nearness.js";
import { PROFESSION_COLUMNS } from "#server/profiles/person.js";
import { visibleProfiles } from "#server/profiles/queries.js";

import { BUSINESS_TYPES, filteredBusinesses, isInCircle } from "./queries.js";

// Besides those of a request, the `filters` here may hold `blockerId` and `onlyAtCentre`.

const inDistricts =
  (db, { onlyAtCentre }, districtIds) =>
  (rows) =>
    rows
      .where(isAmong(db, "districtId", districtIds))
      .$if(Boolean(onlyAtCentre), (rest) => rest.where(isAtCentre));

const atExactPoints = (db, filters, circles) =>
  circles.reduce(
    (people, circle) => people.where(isInCircle(circle)),
    filteredBusinesses(db, filters).where(isAtExactPoint),
  );

/** `{ districtId, count, expertCount }` for each district of some rows, which each stand for `count`. */
const byDistrict = (rows, count = sql`1`) =>
  rows
    .select("districtId")
    .select([
      sql`sum(${count})`.as("count"),
      sql`sum(case when type = 'expert' then ${count} else 0 end)`.as("expertCount"),
    ])
    .groupBy("districtId");

export const findPeopleIn = (db, filters, districtIds) =>
  filteredBusinesses(db, filters)
    .$call(inDistricts(db, filters, districtIds))
    .select(PROFESSION_COLUMNS)
    .execute();

/** The kept counts, less the people whom the viewer blocks. */
function headcountsFor(db, blockerId) {
  if (!blockerId) return "headcounts";
  const columns = ["districtId", "type", "centreId"];
  const blocked = visibleProfiles(db).where("id", "in", blockedBy(blockerId));
  return db
    .selectFrom("headcounts")
    .select([...columns, "count"])
    .unionAll(blocked.select([...columns, sql.lit(-1).as("count")]))
    .as("headcounts");
}

export function countPeopleIn(db, filters, districtIds) {
  const only = inDistricts(db, filters, districtIds);
  // No counts are kept by name, so a search counts its matches.
  if (filters.q) return byDistrict(filteredBusinesses(db, filters).$call(only)).execute();

  const types = BUSINESS_TYPES.filter((type) => !filters.type || type === filters.type);
  const kept = db.selectFrom(headcountsFor(db, filters.blockerId)).where(isAmong(db, "type", types));
  return byDistrict(kept.$call(only), sql`count`)
    .having(sql`sum(count) > 0`)
    .execute();
}

/** Up to `limit` people whose exact point lies within all of the `circles`. */
export const findPeopleWithin = (db, filters, circles, limit) =>
  atExactPoints(db, filters, circles).select(PROFESSION_COLUMNS).limit(sql.lit(limit)).execute();

/** All of those people by district, with their mean point and the id of one of them. */
export const countPeopleWithin = (db, filters, circles) =>
  byDistrict(atExactPoints(db, filters, circles))
    .select(({ fn }) => [fn.avg("lat").as("lat"), fn.avg("lng").as("lng"), fn.min("id").as("personId")])
    .execute();
