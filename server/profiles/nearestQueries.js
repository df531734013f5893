import { PAGE_SIZE } from "@tarim-agi/rules/limits";
import { sql } from "kysely";

import { firstIdsOfEach } from "#server/platform/database/dialects.js";
import { mapPage, readPage, toPage } from "#server/platform/paging.js";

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

// Equally near rows are ordered by the text columns `thenBy`, of which the last is the row's id. Until
// the page is made, a found row's `id` is all of them, joined by spaces.
const tieBreakers = ({ table, thenBy }) => thenBy.map((column) => sql.ref(`${table}.${column}`));
const joined = (columns) => sql`${sql.join(columns, sql` || ' ' || `)}`.as("id");

/** Sorts all the rows within reach. */
function findWithin(rows, wanted, reach) {
  const { table, near, after, limit } = wanted;
  const [squaredDistance, ties] = [squaredDistanceOf(table, near), tieBreakers(wanted)];
  return rows
    .select([joined(ties), squaredDistance.as("squaredDistance")])
    .where(isWithin(table, near, reach))
    .$if(Boolean(after), (rest) =>
      rest.where(sql`(${squaredDistance}, ${sql.join(ties)})`, ">", sql`(${sql.join(after)})`),
    )
    .orderBy("squaredDistance")
    .orderBy(sql.join(ties))
    .limit(sql.lit(limit))
    .execute();
}

/** Goes from centre to centre, and reads no more of each one's rows than it still lacks. */
async function findAtCentres(db, rows, wanted, reach) {
  const { near, after, limit, thenBy, isCandidate } = wanted;
  const [lastSquaredDistance, ...lastTies] = after ?? [-1, ...thenBy.map(() => "")];
  const centres = centresAround(near)
    .filter(
      ({ id, squaredDistance }) =>
        squaredDistance >= lastSquaredDistance && squaredDistance <= reach && isCandidate(id),
    )
    .sort(nearerFirst);
  const resumedId = centres[0]?.squaredDistance === lastSquaredDistance ? centres[0].id : 0;

  const ties = tieBreakers(wanted);
  const startAt = (centreId) =>
    lastTies.map((last) => sql`case when ${centreId} = ${resumedId} then ${last} else '' end`);
  const idsAt = (centreId) =>
    rows
      .select(joined(ties))
      .where(isAtCentre)
      .where("centreId", "=", centreId)
      .where(sql`(${sql.join(ties)})`, ">", sql`(${sql.join(startAt(centreId))})`)
      .orderBy(sql.join(ties));
  const found = await firstIdsOfEach(
    db,
    centres.map(({ id }) => id),
    idsAt,
    limit,
  );
  return found.map(({ id, index }) => ({ id, squaredDistance: centres[index].squaredDistance }));
}

async function findInTries(exact, wanted, reach) {
  const start = Math.sqrt(Math.abs(wanted.after?.[0] ?? 0));
  // Four times the rows take four times the area, which is twice as far.
  const tries = STEPS_KM.map((km) => (start + km * Math.sqrt(wanted.limit / PAGE_SIZE)) ** 2);
  // A try that covers much of the area within reach would save less than it costs.
  for (const closer of tries.filter((closer) => 8 * closer < reach)) {
    const found = await findWithin(exact, wanted, closer);
    if (found.length === wanted.limit) return found;
  }
  return findWithin(exact, wanted, reach);
}

async function findAmongMany(db, rows, wanted, reach) {
  const atCentres = await findAtCentres(db, rows, wanted, reach);
  const exact = rows.where(isAtExactPoint);
  // Rows that cannot fill a page from all the centres are rare, so no nearer try would fill it.
  const atExactPoints = await (atCentres.length < wanted.limit
    ? findWithin(exact, wanted, reach)
    : findInTries(exact, wanted, atCentres.at(-1).squaredDistance));
  return [...atCentres, ...atExactPoints].sort(nearerFirst);
}

/**
 * One page of the ids of those `rows` of `table` that lie within a `radius`, if there is one, nearest
 * to `near` first. Say so if the rows `areFew`, or come from a search: they are then simply sorted.
 * It also helps to say for which district ids `isCandidate`.
 */
export async function fetchNearest(db, rows, options, page) {
  const { radius, areFew, isCandidate = () => true, thenBy = ["id"], ...where } = options;
  const { offset, after } = readPage(page, ["number", ...thenBy.map(() => "text")]);
  const wanted = { ...where, isCandidate, thenBy, after, limit: offset + PAGE_SIZE + 1 };
  const reach = radius ? squaredDistanceAt(radius) : Infinity;

  const found = await (areFew ? findWithin(rows, wanted, reach) : findAmongMany(db, rows, wanted, reach));
  const positions = found.slice(offset).map(({ squaredDistance, id }) => [squaredDistance, ...id.split(" ")]);
  return mapPage(
    toPage(positions, (position) => position),
    (position) => ({ id: position.at(-1) }),
  );
}
