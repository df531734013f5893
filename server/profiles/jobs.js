import { DAY } from "@tarim-agi/rules/time";

import { forgetPhoneViews } from "./phoneViewQueries.js";

export default async function profileJobs(app) {
  app.jobs.add("forget-phone-views", "17 * * * *", ({ db, now }) => forgetPhoneViews(db, now() - DAY));
}
