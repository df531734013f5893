import { toIso } from "#server/platform/http/shapes.js";

import { findAllBlocks } from "./blockQueries.js";
import { findAllFollows, FOLLOWERS, FOLLOWING } from "./followQueries.js";

const dated = (rows) => rows.map((row) => ({ ...row, createdAt: toIso(row.createdAt) }));

/** Erasure needs nothing here: follows and blocks go with either of their profiles. */
export async function exportSocial({ db }, profileId) {
  return {
    follows: dated(await findAllFollows(db, FOLLOWING, profileId)),
    followers: dated(await findAllFollows(db, FOLLOWERS, profileId)),
    blocks: dated(await findAllBlocks(db, profileId)),
  };
}
