import { arrayOf, integer, record, text, time } from "#server/platform/http/shapes.js";

export const draftShape = record({
  id: text,
  kind: text,
  content: { type: "object", additionalProperties: true },
  photos: arrayOf(text),
  missingPhotos: arrayOf(text),
  revision: integer,
  updatedAt: time,
});
