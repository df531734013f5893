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

export const personShape = record({
  id: text,
  type: orNull(text),
  displayName: orNull(text),
  photoUrl: orNull(text),
  verified: boolean,
  verifiedProfession: orNull(text),
  provinceId: orNull(integer),
  districtId: orNull(integer),
  lat: orNull(number),
  lng: orNull(number),
  hasPhone: boolean,
  isHidden: boolean,
});

/** Only for a single ad, service or profile: a list's shape has no room for a phone. */
export const contactShape = extended(personShape, {
  phone: text,
  phoneLimitReached: boolean,
  callerSuspended: boolean,
});

/** What a profile's page, and the owner of a service, add to a person. */
export const expertFields = {
  profession: orNull(text),
  hours: orNull(arrayOf(record({ days: arrayOf(integer), opens: text, closes: text }))),
  onCall: boolean,
};

export const publicProfileShape = extended(personShape, {
  description: orNull(text),
  website: orNull(text),
  ...expertFields,
  showExactLocation: boolean,
  badge: orNull(record({ profession: text, verifiedAt: time, name: orNull(text) })),
  hiddenCauses: arrayOf(text),
  createdAt: time,
});

export const ownProfileShape = extended(publicProfileShape, {
  authId: text,
  login: text,
  needsRecoveryCode: boolean,
  role: text,
  phone: orNull(text),
  declinesPhone: boolean,
  verification: text,
  interests: arrayOf(integer),
  theme: text,
  mutedPushes: arrayOf(text),
  pushToken: orNull(text),
  suspendedAt: orNull(time),
  deletionRequestedAt: orNull(time),
});
