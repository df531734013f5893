import { sampleAd } from "#server/testing/samples.js";

export const listedIds = async (user, path) => (await user.all(path)).map(({ id }) => id);

/** Publishes one ad for each set of changes to the sample, in turn, and returns their ids. */
export async function publishEach(farmer, changes) {
  const ids = [];
  for (const change of changes) ids.push((await farmer.ok.post("/ads", sampleAd(change))).id);
  return ids;
}

export const publishMany = (farmer, count) => publishEach(farmer, Array(count).fill({}));
