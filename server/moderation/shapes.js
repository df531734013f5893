import { topicShape } from "#server/forums/shapes.js";
import {
  arrayOf,
  extended,
  integer,
  number,
  orNull,
  record,
  text,
  time,
} from "#server/platform/http/shapes.js";
import { personShape } from "#server/profiles/shapes.js";

export const partyShape = extended(personShape, { createdAt: time, suspendedAt: orNull(time) });

export const reportShape = record({
  id: text,
  reporterId: orNull(text),
  targetType: text,
  targetId: text,
  reason: orNull(text),
  note: orNull(text),
  status: text,
  createdAt: time,
});

/** Any kind of item. All have the first three; each kind adds its own of the rest. */
const contentShape = record({
  title: orNull(text),
  text: orNull(text),
  photos: arrayOf(text),
  categoryId: integer,
  price: number,
  unit: text,
  priceNote: orNull(text),
  profession: orNull(text),
  website: orNull(text),
  phone: orNull(text),
  blocks: topicShape.properties.blocks,
  topicId: text,
});

const item = {
  owner: orNull(partyShape),
  content: orNull(contentShape),
  itemStatus: text,
  hiddenCauses: arrayOf(text),
};

export const reportedItemShape = extended(reportShape, {
  ...item,
  currentContent: orNull(contentShape),
  reportCount: integer,
  reports: arrayOf(extended(reportShape, { reporter: orNull(partyShape), content: orNull(contentShape) })),
});

export const sanctionShape = record({
  id: text,
  targetType: text,
  targetId: text,
  reason: text,
  createdAt: time,
  ...item,
});

export const logEntryShape = record({
  id: text,
  action: text,
  moderator: orNull(partyShape),
  subject: orNull(partyShape),
  targetType: text,
  targetId: orNull(text),
  reason: orNull(text),
  createdAt: time,
});
