import { arrayOf, extended, integer, orNull, record, text, time } from "#server/platform/http/shapes.js";
import { contactShape, personShape } from "#server/profiles/shapes.js";

export const serviceShape = record({
  id: text,
  ownerId: text,
  title: text,
  categoryId: integer,
  description: text,
  priceNote: orNull(text),
  areaProvinceIds: arrayOf(integer),
  status: text,
  createdAt: time,
  updatedAt: time,
  owner: personShape,
});

/** What only its owner, or a moderator, learns about a service. */
export const ownServiceShape = extended(serviceShape, { hiddenCauses: arrayOf(text) });

export const serviceDetailShape = extended(ownServiceShape, { owner: contactShape });
