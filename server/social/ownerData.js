import { toIso } from "#server/platform/http/shapes.js";

import { findAllBlocks } from "./blockQueries.js";
import { findAllFollows, FOLLOWERS, FOLLOWING } from "./followQueries.js";

const toEntry = ({ profileId, displayName, hiddenBy, createdAt }) => ({
  profileId,
  displayName: hiddenBy ? null : displayName,
  createdAt: toIso(createdAt),
});

/** Erasure needs nothing here: follows and blocks go with either of their profiles. */
export async function exportSocial({ db }, profileId) {
  return {
    follows: await findAllFollows(db, FOLLOWING, profileId, toEntry),
    followers: await findAllFollows(db, FOLLOWERS, profileId, toEntry),
    blocks: await findAllBlocks(db, profileId, toEntry),
  };
}
