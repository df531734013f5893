import { ofEachAdField } from "@tarim-agi/rules/adFields";
import { OWN_AD_GROUPS } from "@tarim-agi/rules/adLife";

import {
  arrayOf,
  boolean,
  extended,
  integer,
  number,
  orNull,
  record,
  text,
  time,
} from "#server/platform/http/shapes.js";
import { contactShape, personShape } from "#server/profiles/shapes.js";

export const adShape = record({
  id: text,
  ownerId: text,
  ...ofEachAdField("shape"),
  status: text,
  createdAt: time,
  publishedAt: time,
  updatedAt: time,
  owner: personShape,
  isFavourite: boolean,
});

/** What only its owner, or a moderator, learns about an ad. */
export const ownAdShape = extended(adShape, { hiddenCauses: arrayOf(text), expiresAt: time });

export const adDetailShape = extended(ownAdShape, { owner: extended(contactShape, { adCount: integer }) });

export const marketSummaryShape = record({
  count: integer,
  countIsCapped: boolean,
  perKg: orNull(record({ median: number, low: number, high: number, count: integer })),
});

export const ownSummaryShape = record(Object.fromEntries(OWN_AD_GROUPS.map((group) => [group, integer])));

export const renewalShape = record({ renewed: integer, left: integer });
