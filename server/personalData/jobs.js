import { erasureCutoff } from "@tarim-agi/rules/deletion";

import { eraseDueAccounts } from "./erasure.js";
import { findLeavingSince } from "./queries.js";
import { compactSearchIndexes, emptyWriteAheadLog } from "./vacuum.js";

export default async function personalDataJobs(app) {
  app.jobs.add("erase-due-accounts", "41 * * * *", eraseDueAccounts, {
    isIrreversible: true,
    backlog: async ({ db, now }) => (await findLeavingSince(db, erasureCutoff(now()))).length,
  });
  app.jobs.add("compact-search-indexes", "51 3 * * *", compactSearchIndexes, { skipsFirstTurn: true });
  app.jobs.add("empty-write-ahead-log", "*/10 * * * *", emptyWriteAheadLog);
}
