import { arrayOf, extended, integer, orNull, record, text, time } from "#server/platform/http/shapes.js";

export const draftShape = record({
  id: text,
  kind: text,
  content: { type: "object", additionalProperties: true },
  photos: arrayOf(text),
  photoSlots: arrayOf(record({ key: text, url: orNull(text) })),
  missingPhotos: arrayOf(text),
  revision: integer,
  device: orNull(text),
  updatedAt: time,
});

export const savedDraftShape = extended(draftShape, { publishedId: text });
