import { StorageError } from "#server/platform/outages.js";

import { fileNamesOf } from "./addresses.js";
import { removeDueFiles, sweepUnusedUploads } from "./removal.js";
import { countDueRemovals, findAnyUsedUpload } from "./removalQueries.js";

/** A volume that was not mounted, or another bucket, is within reach but lacks what the records name. */
async function probeStorage({ db, files }) {
  try {
    await files.check();
    const upload = await findAnyUsedUpload(db);
    return !upload || (await files.read(fileNamesOf(upload).at(-1))) ? [] : ["files_missing"];
  } catch (error) {
    if (error instanceof StorageError) return ["storage_lost"];
    throw error;
  }
}

export default async function uploadJobs(app) {
  app.jobs.add("sweep-uploads", "23 * * * *", sweepUnusedUploads, { isIrreversible: true });
  app.jobs.add("remove-files", "*/5 * * * *", removeDueFiles, {
    backlog: ({ db, now }) => countDueRemovals(db, now()),
  });
  app.health.addProbe(() => probeStorage(app.context));
}
