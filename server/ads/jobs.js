import { tendExpiry } from "./expiry.js";

export default async function adJobs(app) {
  // Daytime in Türkiye, whether the server keeps local time or UTC.
  app.jobs.add("warn-of-expiry", "20 8-17 * * *", tendExpiry, { isIrreversible: true });
}
