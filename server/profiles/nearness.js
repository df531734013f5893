import { EARTH_RADIUS_KM, toRadians } from "@tarim-agi/rules/distance";
import { PAGE_SIZE } from "@tarim-agi/rules/limits";
import { sql } from "kysely";

import { limitToPage, readPage, toPage } from "../platform/paging.js";
import { matchesAtTop } from "../platform/search.js";

// A point is stored as a position `x, y, z` in kilometres from the Earth's centre. The straight line
// between two positions grows with the haversine distance, so it gives the same order, and takes
// only arithmetic that both databases can do on an index.

// How far past the previous page to look, one try after another, before looking everywhere.
const STEPS_KM = [5, 35, 120];

// How many of the nearest rows each try asks for the words of a search.
const MOST_ASKED = 1000;

export function positionOf({ lat, lng }) {
  const [north, east] = [lat, lng].map(toRadians);
  return {
    x: EARTH_RADIUS_KM * Math.cos(north) * Math.cos(east),
    y: EARTH_RADIUS_KM * Math.cos(north) * Math.sin(east),
    z: EARTH_RADIUS_KM * Math.sin(north),
  };
}

/** The straight line between the ends of a way of `km` over the ground. */
const chordOf = (km) => 2 * EARTH_RADIUS_KM * Math.sin(Math.min(km / EARTH_RADIUS_KM, Math.PI) / 2);

function squaredChord(table, point) {
  const squares = Object.entries(positionOf(point)).map(([axis, value]) => {
    const difference = sql`(${sql.ref(`${table}.${axis}`)} - ${value})`;
    return sql`${difference} * ${difference}`;
  });
  return sql`(${sql.join(squares, sql` + `)})`;
}

function isWithinChord(table, point, chord) {
  // The box around the ball adds nothing but a way into the index, and a quick no for most rows.
  const box = Object.entries(positionOf(point)).map(
    ([axis, value]) => sql`${sql.ref(`${table}.${axis}`)} between ${value - chord} and ${value + chord}`,
  );
  return sql`(${sql.join(box, sql` and `)} and ${squaredChord(table, point)} <= ${chord ** 2})`;
}

/** A condition for `where`: the row lies within `km` of a point. */
export const isWithin = (table, point, km) => isWithinChord(table, point, chordOf(km));

function reachesFrom({ offset, after }) {
  const start = Math.min(Math.sqrt(Math.abs(after?.[0] ?? 0)), 2 * EARTH_RADIUS_KM);
  // Four times the pages take four times the area, which is twice the reach.
  return STEPS_KM.map((km) => start + km * Math.sqrt(1 + offset / PAGE_SIZE));
}

/**
 * One page of the ids of those `rows` of `table` that match a `search`, if there is one, and lie
 * within a `radius`, if there is one, nearest to `near` first.
 */
export async function fetchNearest(db, rows, { table, near, radius, search }, page) {
  const { offset, after } = readPage(page, ["number", "text"]);
  const id = sql.ref(`${table}.id`);
  const remoteness = squaredChord(table, near);
  const inOrder = (query) => query.orderBy("remoteness").orderBy(id);
  const within = (chord) =>
    inOrder(rows.select(search?.areCommon ? search.ids : id.as("id")).select(remoteness.as("remoteness")))
      .$if(chord < Infinity, (rest) => rest.where(isWithinChord(table, near, chord)))
      .$if(Boolean(after), (rest) => rest.where(sql`(${remoteness}, ${id})`, ">", sql`(${sql.join(after)})`));
  async function pageOf(query) {
    const found = await limitToPage(query, offset).execute();
    return toPage(found, (row) => [row.remoteness, row.id]);
  }

  const farthest = radius ? chordOf(radius) : Infinity;
  const reaches = search && !search.areCommon ? [] : reachesFrom({ offset, after });
  for (const reach of reaches.filter((reach) => reach < farthest)) {
    const close = within(reach);
    const found = await pageOf(search ? inOrder(matchesAtTop(db, close, search, MOST_ASKED)) : close);
    if (found.nextPage) return found;
  }
  return pageOf(search ? within(farthest).where(search.fromWords) : within(farthest));
}
