import { countNewAds } from "#server/ads/newAdQueries.js";

import { matchNewAds } from "./matching.js";

export default async function savedSearchJobs(app) {
  app.jobs.add("match-saved-searches", "*/10 * * * * *", matchNewAds, {
    backlog: ({ db }) => countNewAds(db),
  });
}
