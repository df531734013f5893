import { arrayOf, extended, integer, number, orNull, record, text } from "#server/platform/http/shapes.js";
import { personShape } from "#server/profiles/shapes.js";

export const foundPersonShape = extended(personShape, { profession: orNull(text) });

const pinShape = record({
  key: text,
  lat: number,
  lng: number,
  provinceId: integer,
  districtId: orNull(integer),
  count: integer,
  expertCount: integer,
  profile: orNull(foundPersonShape),
});

export const pinsShape = record({ level: text, count: integer, pins: arrayOf(pinShape) });
