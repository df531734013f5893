import { EARTH_RADIUS_KM, toRadians } from "@tarim-agi/rules/distance";
import { DISTRICTS } from "@tarim-agi/rules/places";
import { sql } from "kysely";

// A point is stored as a position `x, y, z` in kilometres from the Earth's centre. The straight line
// between two positions grows with the haversine distance, so it gives the same order, and takes
// only arithmetic that both databases can do on an index. `squaredDistance` is its square.

export function positionOf({ lat, lng }) {
  const [north, east] = [lat, lng].map(toRadians);
  return {
    x: EARTH_RADIUS_KM * Math.cos(north) * Math.cos(east),
    y: EARTH_RADIUS_KM * Math.cos(north) * Math.sin(east),
    z: EARTH_RADIUS_KM * Math.sin(north),
  };
}

/** The squaredDistance of the ends of a way of `km` over the ground. */
export const squaredDistanceAt = (km) =>
  (2 * EARTH_RADIUS_KM * Math.sin(Math.min(km / EARTH_RADIUS_KM, Math.PI) / 2)) ** 2;

/** The squaredDistance of a row of `table` from a point, in SQL. */
export function squaredDistanceOf(table, point) {
  const squares = Object.entries(positionOf(point)).map(([axis, value]) => {
    const difference = sql`(${sql.ref(`${table}.${axis}`)} - ${value})`;
    return sql`${difference} * ${difference}`;
  });
  return sql`(${sql.join(squares, sql` + `)})`;
}

const CENTRES = DISTRICTS.map((district) => ({ id: district.id, ...positionOf(district) }));

/** Every district's centre as `{ id, squaredDistance }`, by the same arithmetic. */
export function centresAround(point) {
  const from = positionOf(point);
  const square = (difference) => difference * difference;
  return CENTRES.map(({ id, x, y, z }) => ({
    id,
    squaredDistance: square(x - from.x) + square(y - from.y) + square(z - from.z),
  }));
}

/** A condition for `where`: the row is at most this remote from a point. */
export function isWithin(table, point, squaredDistance) {
  if (squaredDistance === Infinity) return sql`true`;
  const chord = Math.sqrt(squaredDistance) + Number.EPSILON * EARTH_RADIUS_KM;
  // The box around the ball adds nothing but a way into the index, and a quick no for most rows.
  const box = Object.entries(positionOf(point)).map(
    ([axis, value]) => sql`${sql.ref(`${table}.${axis}`)} between ${value - chord} and ${value + chord}`,
  );
  return sql`(${sql.join(box, sql` and `)} and ${squaredDistanceOf(table, point)} <= ${squaredDistance})`;
}

// Conditions for `where`, spelt as those of the indexes are, or the databases would not use them.

export const isAtExactPoint = sql`"centreId" = 0`;

export const isAtCentre = sql`"centreId" > 0`;
