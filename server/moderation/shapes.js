import { arrayOf, extended, integer, orNull, record, text, time } from "#server/platform/http/shapes.js";
import { personShape } from "#server/profiles/shapes.js";

export const partyShape = extended(personShape, { createdAt: time, suspendedAt: orNull(time) });

const ownerShape = extended(partyShape, { waitingCount: integer });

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

/** What every kind of item has. Each kind's `findContent` adds fields of its own. */
const contentShape = {
  ...record({ title: orNull(text), text: orNull(text), photos: arrayOf(text) }),
  additionalProperties: true,
};

const item = {
  owner: orNull(ownerShape),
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

export const ownSanctionShape = record({
  id: text,
  kind: text,
  targetType: text,
  targetId: text,
  reason: text,
  createdAt: time,
});

export const sanctionShape = extended(ownSanctionShape, item);

export const itemShape = record({
  targetType: text,
  targetId: text,
  ...item,
  hiding: orNull(ownSanctionShape),
});

export const batchShape = record({ decided: arrayOf(text), skipped: arrayOf(text) });

export const overviewShape = record({
  accounts: record({ member: integer, farmer: integer, expert: integer }),
  ads: integer,
  adsByProvince: arrayOf(record({ provinceId: integer, count: integer })),
  services: integer,
  topics: integer,
  days: arrayOf(record({ day: text, accounts: integer, ads: integer, services: integer, topics: integer })),
  oldestWaitingAt: orNull(time),
});

export const logEntryShape = record({
  id: text,
  action: text,
  moderator: orNull(partyShape),
  subject: orNull(ownerShape),
  targetType: text,
  targetId: orNull(text),
  reason: orNull(text),
  createdAt: time,
});
