import { PAGE_SIZE } from "@tarim-agi/rules/limits";
import { sql } from "kysely";

import { firstIdsOfEach } from "#server/platform/database/dialects.js";
import { readPage, toPage } from "#server/platform/paging.js";

import {
  centresAround,
  isAtCentre,
  isAtExactPoint,
  isWithin,
  squaredDistanceAt,
  squaredDistanceOf,
} from "./nearness.js";

// Most people stand at their district's centre, thousands to a point, and the others each on a
// point of their own. So a page is the nearest of both kinds, and each is found in its own way.

// How far past the previous page to look for exact points, one try after another.
const STEPS_KM = [2, 15, 100];

const nearerFirst = (a, b) => a.squaredDistance - b.squaredDistance || (a.id < b.id ? -1 : 1);

/** Sorts all the rows within reach. */
function findWithin(rows, { table, near, after, limit }, reach) {
  const [squaredDistance, id] = [squaredDistanceOf(table, near), sql.ref(`${table}.id`)];
  return rows
    .select([id.as("id"), squaredDistance.as("squaredDistance")])
    .where(isWithin(table, near, reach))
    .$if(Boolean(after), (rest) =>
      rest.where(sql`(${squaredDistance}, ${id})`, ">", sql`(${sql.join(after)})`),
    )
    .orderBy("squaredDistance")
    .orderBy(id)
    .limit(sql.lit(limit))
    .execute();
}

/** Goes from centre to centre, and reads no more of each one's rows than it still lacks. */
async function findAtCentres(db, rows, { table, near, after, limit, isCandidate }, reach) {
  const [lastSquaredDistance, lastId] = after ?? [-1, ""];
  const centres = centresAround(near)
    .filter(
      ({ id, squaredDistance }) =>
        squaredDistance >= lastSquaredDistance && squaredDistance <= reach && isCandidate(id),
    )
    .sort(nearerFirst);
  const resumedId = centres[0]?.squaredDistance === lastSquaredDistance ? centres[0].id : 0;

  const id = `${table}.id`;
  const idsAt = (centreId) =>
    rows
      .select(id)
      .where(isAtCentre)
      .where("centreId", "=", centreId)
      .where(id, ">", sql`case when ${centreId} = ${resumedId} then ${lastId} else '' end`)
      .orderBy(id);
  const found = await firstIdsOfEach(
    db,
    centres.map(({ id }) => id),
    idsAt,
    limit,
  );
  return found.map(({ id, index }) => ({ id, squaredDistance: centres[index].squaredDistance }));
}

async function findAtExactPoints(rows, wanted, reach) {
  const exact = rows.where(isAtExactPoint);
  const start = Math.sqrt(Math.abs(wanted.after?.[0] ?? 0));
  // Four times the rows take four times the area, which is twice as far.
  const tries = STEPS_KM.map((km) => (start + km * Math.sqrt(wanted.limit / PAGE_SIZE)) ** 2);
  for (const closer of tries.filter((closer) => closer < reach)) {
    const found = await findWithin(exact, wanted, closer);
    if (found.length === wanted.limit) return found;
  }
  return findWithin(exact, wanted, reach);
}

async function findAmongMany(db, rows, wanted, reach) {
  const atCentres = await findAtCentres(db, rows, wanted, reach);
  const atExactPoints = await findAtExactPoints(
    rows,
    wanted,
    atCentres[wanted.limit - 1]?.squaredDistance ?? reach,
  );
  return [...atCentres, ...atExactPoints].sort(nearerFirst);
}

/**
 * One page of the ids of those `rows` of `table` that lie within a `radius`, if there is one, nearest
 * to `near` first. Say so if the rows `areFew`, or come from a search: they are then simply sorted.
 * It also helps to say for which district ids `isCandidate`.
 */
export async function fetchNearest(db, rows, { radius, areFew, isCandidate = () => true, ...where }, page) {
  const { offset, after } = readPage(page, ["number", "text"]);
  const wanted = { ...where, isCandidate, after, limit: offset + PAGE_SIZE + 1 };
  const reach = radius ? squaredDistanceAt(radius) : Infinity;

  const found = await (areFew ? findWithin(rows, wanted, reach) : findAmongMany(db, rows, wanted, reach));
  return toPage(found.slice(offset), ({ squaredDistance, id }) => [squaredDistance, id]);
}
