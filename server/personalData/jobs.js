import { eraseDueAccounts } from "./erasure.js";
import { rewriteAfterErasures } from "./vacuum.js";

export default async function personalDataJobs(app) {
  app.jobs.add("erase-due-accounts", "41 * * * *", eraseDueAccounts);
  app.jobs.add("rewrite-after-erasures", "51 3 * * *", ({ db }) => rewriteAfterErasures(db));
}
