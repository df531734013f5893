/**
 * Why something is hidden. A record's `hiddenBy` holds one bit per cause, so clearing one cause
 * never clears another, and `hiddenBy = 0` is the one test of whether others may see it.
 * The values are stored: never change one.
 */
export const HIDDEN_BY = {
  reports: 1,
  moderator: 2,
  type_change: 4,
  deletion_request: 8,
  // A listing that goes with its owner's profile, which a moderator hid or suspended.
  owner_moderated: 16,
  // An ad that was restored while its owner had no place free, and waits for renewal.
  no_place: 32,
  // The profile of a suspended account.
  suspension: 64,
};

export const withCause = (hiddenBy, cause) => hiddenBy | HIDDEN_BY[cause];
export const withoutCause = (hiddenBy, cause) => hiddenBy & ~HIDDEN_BY[cause];
export const hasCause = (hiddenBy, cause) => (hiddenBy & HIDDEN_BY[cause]) !== 0;
export const causesOf = (hiddenBy) => Object.keys(HIDDEN_BY).filter((cause) => hasCause(hiddenBy, cause));

/** Whether a moderator hid or suspended this profile, which takes its listings along. */
export const isModerated = ({ hiddenBy }) =>
  hasCause(hiddenBy, "moderator") || hasCause(hiddenBy, "suspension");

/** The causes that close every photo of an account, also those in its topics, whose words can still be read. */
export const CLOSES_PHOTOS = HIDDEN_BY.suspension | HIDDEN_BY.deletion_request;
