import { toIso } from "#server/platform/http/shapes.js";

import { BLOCKED, findAllTies, FOLLOWERS, FOLLOWING } from "./tieQueries.js";

// Erasure needs nothing here: follows and blocks go with either of their profiles.

async function exportTies(db, tie, profileId) {
  const ties = await findAllTies(db, tie, profileId);
  return ties.map((row) => ({ ...row, createdAt: toIso(row.createdAt) }));
}

export const exportFollows = ({ db }, profileId) => exportTies(db, FOLLOWING, profileId);

export const exportFollowers = ({ db }, profileId) => exportTies(db, FOLLOWERS, profileId);

export const exportBlocks = ({ db }, profileId) => exportTies(db, BLOCKED, profileId);
