import { inSteps } from "#server/platform/steps.js";

import { deliveryStep } from "./announce.js";
import { countAnnouncements } from "./announcementQueries.js";
import { categoryStep } from "./categoryNotices.js";
import { pruneChunk } from "./pruning.js";
import { createWorker } from "./worker.js";

export default async function notificationJobs(app) {
  const { context } = app;
  const logFailure = (error) => app.log.error({ err: error }, "a delivery of notifications failed");
  const sendLive = categoryStep(context, { wake: () => courier.wake(), onError: logFailure });
  const fillInboxes = deliveryStep(context, logFailure);
  const courier = createWorker(
    context,
    async () => [await sendLive(), await fillInboxes()].includes(true),
    logFailure,
  );
  context.courier = courier;

  // The job takes over what a failure, or another server's end, left undelivered.
  app.jobs.add("deliver-announcements", "*/30 * * * * *", courier.run, {
    backlog: ({ db }) => countAnnouncements(db),
  });
  app.jobs.add(
    "prune-notifications",
    "41 3 * * *",
    (context) => inSteps(context, () => pruneChunk(context)),
    { isIrreversible: true },
  );

  app.addHook("onListen", async () => courier.wake());
  app.addHook("preClose", courier.stop);
}
