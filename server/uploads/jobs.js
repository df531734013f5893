import { sweepUnusedUploads } from "./removal.js";

export default async function uploadJobs(app) {
  app.jobs.add("sweep-uploads", "23 * * * *", sweepUnusedUploads, { isIrreversible: true });
}
