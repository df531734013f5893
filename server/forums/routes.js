import { whenAnnounced } from "#server/notifications/delivery.js";
import { arrayOf } from "#server/platform/http/shapes.js";

import { emitReplyToNotified, emitTopicToNotified, serveWatches } from "./live.js";
import { listForums } from "./reading.js";
import { forumShape } from "./shapes.js";

export default async function forumRoutes(app) {
  const { context } = app;
  context.realtime.io.on("connection", serveWatches);
  whenAnnounced("new_topic", emitTopicToNotified);
  whenAnnounced("new_reply", emitReplyToNotified);

  app.get("/forums", {
    config: { access: "visitor" },
    schema: {
      summary: "List the general forums, then the regional ones with the caller's own first",
      response: { 200: arrayOf(forumShape) },
    },
    handler: ({ caller }) => listForums(context, caller),
  });
}
