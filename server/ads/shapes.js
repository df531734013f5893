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
  priceChangedAt: orNull(time),
  owner: personShape,
  isFavourite: boolean,
});

/** What only its owner, or a moderator, learns about an ad. */
export const ownAdShape = extended(adShape, {
  hiddenCauses: arrayOf(text),
  expiresAt: time,
  stats: record({ views: integer, contacts: integer, favourites: integer }),
});

export const adDetailShape = extended(ownAdShape, { owner: extended(contactShape, { adCount: integer }) });

/** In a search, `isMention` marks the ads that only mention what is sought. They come last. */
export const listedAdShape = extended(adShape, { isMention: boolean });

const COUNT = { count: integer, countIsCapped: boolean };

// What a part of a query, or a suggestion, stands for.
const MEANING = { type: text, label: text, productId: text, provinceId: integer, districtId: integer };

const understoodShape = record({
  productId: orNull(text),
  provinceId: orNull(integer),
  districtId: orNull(integer),
  corrected: orNull(text),
  parts: arrayOf(
    record({ ...MEANING, categoryId: integer, minKg: number, typed: text, corrected: text, without: text }),
  ),
});

export const priceFiguresShape = record({
  median: number,
  low: number,
  high: number,
  count: integer,
  sellers: integer,
});

export const goingPriceShape = extended(priceFiguresShape, { productId: text, productName: text });

export const marketSummaryShape = record({
  ...COUNT,
  understood: understoodShape,
  isSoldByWeight: boolean,
  perKg: orNull(goingPriceShape),
  wider: orNull(record({ ...COUNT, filters: { type: "object", additionalProperties: true } })),
});

export const suggestionsShape = record({ items: arrayOf(record({ q: text, ...MEANING, ...COUNT })) });

export const ownSummaryShape = record(Object.fromEntries(OWN_AD_GROUPS.map((group) => [group, integer])));

export const renewalShape = record({ renewed: integer, left: integer });
