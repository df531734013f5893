import { arrayOf, orNull, record, text, time } from "#server/platform/http/shapes.js";

export const requestShape = record({
  id: text,
  profileId: text,
  displayName: orNull(text),
  profession: text,
  documentUrl: orNull(text),
  pageUrls: arrayOf(text),
  note: orNull(text),
  status: text,
  reason: orNull(text),
  createdAt: time,
  reviewedAt: orNull(time),
  revokedAt: orNull(time),
});
