import { eraseDueAccounts } from "./erasure.js";
import { emptyWriteAheadLog } from "./vacuum.js";

export default async function personalDataJobs(app) {
  app.jobs.add("erase-due-accounts", "41 * * * *", eraseDueAccounts, { isIrreversible: true });
  app.jobs.add("empty-write-ahead-log", "*/10 * * * *", emptyWriteAheadLog);
}
