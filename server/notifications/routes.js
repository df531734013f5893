import { markReadSchema } from "@tarim-agi/rules/schemas/notification";
import { pageQuery } from "@tarim-agi/rules/schemas/query";

import { listInbox, readNotifications } from "./inbox.js";
import { inboxShape } from "./shapes.js";

export default async function notificationRoutes(app) {
  const { context } = app;

  app.get("/notifications", {
    config: { access: "account" },
    schema: {
      summary: "List the caller's notifications, newest first",
      querystring: pageQuery,
      response: { 200: inboxShape },
    },
    handler: ({ caller, query }) => listInbox(context, caller, query),
  });

  app.post("/notifications/read", {
    config: { access: "account" },
    schema: {
      summary: "Mark some notifications as read, or all of them",
      body: markReadSchema,
      response: { 200: inboxShape },
    },
    handler: ({ caller, body }) => readNotifications(context, caller, body),
  });
}
