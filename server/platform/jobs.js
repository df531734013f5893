import { removeEndedCounters } from "./counters.js";

export default async function platformJobs(app) {
  app.jobs.add("remove-ended-counters", "7 * * * *", removeEndedCounters);
}
