import { arrayOf, extended, integer, orNull, record, text, time } from "#server/platform/http/shapes.js";
import { contactShape, expertFields, personShape } from "#server/profiles/shapes.js";

export const serviceShape = record({
  id: text,
  ownerId: text,
  title: text,
  categoryId: integer,
  description: text,
  priceNote: orNull(text),
  areaProvinceIds: arrayOf(integer),
  areaDistrictIds: arrayOf(integer),
  status: text,
  createdAt: time,
  updatedAt: time,
  owner: extended(personShape, expertFields),
});

/** What only its owner, or a moderator, learns about a service. */
export const ownServiceShape = extended(serviceShape, {
  hiddenCauses: arrayOf(text),
  stats: record({ views: integer, contacts: integer }),
});

export const serviceDetailShape = extended(ownServiceShape, { owner: extended(contactShape, expertFields) });
