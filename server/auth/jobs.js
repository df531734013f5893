import { deleteExpiredSessions } from "./queries.js";

export default async function accountJobs(app) {
  app.jobs.add("remove-expired-sessions", "11 3 * * *", ({ db, now }) => deleteExpiredSessions(db, now()), {
    isIrreversible: true,
  });
}
