import { removeEndedCounters } from "./counters.js";

export default async function platformJobs(app) {
  app.jobs.add("remove-ended-counters", "7 * * * *", removeEndedCounters);
  // A backup that was killed could not do this itself.
  app.jobs.add("clear-set-aside-files", "*/10 * * * *", ({ files }) => files.backupRetention.clearIfIdle());
}
