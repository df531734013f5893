import { partyShape } from "#server/moderation/shapes.js";
import {
  arrayOf,
  boolean,
  extended,
  integer,
  orNull,
  record,
  text,
  time,
} from "#server/platform/http/shapes.js";
import { ownProfileShape } from "#server/profiles/shapes.js";

export const deletionRequestShape = record({
  profileId: text,
  deletionRequestedAt: time,
  erasureAt: time,
  early: boolean,
});

export const queuedDeletionShape = extended(deletionRequestShape, {
  profile: partyShape,
  openReportCount: integer,
});

/** Each area shapes its own part of the export. */
export const exportShape = {
  ...record({
    exportedAt: time,
    profile: extended(ownProfileShape, {
      province: text,
      district: text,
      interestNames: arrayOf(text),
      verifiedName: orNull(text),
      verifiedAt: orNull(time),
    }),
  }),
  additionalProperties: true,
};
