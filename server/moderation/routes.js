import {
  hidingSchema,
  logQuery,
  reportSchema,
  sanctionSchema,
  upholdingSchema,
} from "@tarim-agi/rules/schemas/moderation";
import { idParams, pageQuery } from "@tarim-agi/rules/schemas/query";

import { creationRoute } from "#server/platform/http/creation.js";
import { listOf, noContent } from "#server/platform/http/shapes.js";

import { dismissReport, hideItem, liftSuspension, suspend, undoHiding, upholdReport } from "./decisions.js";
import { listLog, listOwnSanctions, listReportedItems, listSanctions } from "./reading.js";
import { fileReport } from "./reporting.js";
import { logEntryShape, ownSanctionShape, reportedItemShape, reportShape, sanctionShape } from "./shapes.js";

export default async function moderationRoutes(app) {
  const { context } = app;

  function list(url, { summary, querystring = pageQuery, shape }, handler) {
    app.get(url, {
      config: { access: "moderator" },
      schema: { summary, querystring, response: { 200: listOf(shape) } },
      handler,
    });
  }

  function decision(url, schema, decide) {
    app.post(url, {
      config: { access: "moderator" },
      schema: { params: idParams, ...schema, response: noContent },
      handler: async ({ caller, params, body }, reply) =>
        reply.code(204).send(await decide(context, caller, params.id, body)),
    });
  }

  app.post(
    "/reports",
    creationRoute(fileReport, {
      summary: "Report an item; while the caller's report on it is open, new words are added to that one",
      body: reportSchema,
      shape: reportShape,
    }),
  );

  app.get("/me/sanctions", {
    config: { access: "account" },
    schema: {
      summary: "List the hidings and the suspension in force on the caller, with their reasons",
      querystring: pageQuery,
      response: { 200: listOf(ownSanctionShape) },
    },
    handler: ({ caller, query }) => listOwnSanctions(context, caller, query),
  });

  list(
    "/moderation/reports",
    { summary: "List the items with open reports, oldest first", shape: reportedItemShape },
    ({ caller, query }) => listReportedItems(context, caller, query),
  );
  decision(
    "/moderation/reports/:id/hide",
    { summary: "Hide a reported item, settling its open reports", body: upholdingSchema },
    upholdReport,
  );
  decision(
    "/moderation/reports/:id/dismiss",
    { summary: "Dismiss an item's open reports, and restore it" },
    dismissReport,
  );

  list(
    "/moderation/hidings",
    { summary: "List the items that moderators hid, latest first", shape: sanctionShape },
    ({ query }) => listSanctions(context, "hiding", query),
  );
  app.post("/moderation/hidings", {
    config: { access: "moderator" },
    schema: { summary: "Hide an item without waiting for a report", body: hidingSchema, response: noContent },
    handler: async ({ caller, body }, reply) => reply.code(204).send(await hideItem(context, caller, body)),
  });
  decision("/moderation/hidings/:id/undo", { summary: "Undo a hiding" }, undoHiding);

  list(
    "/moderation/suspensions",
    { summary: "List the suspended accounts, latest first", shape: sanctionShape },
    ({ query }) => listSanctions(context, "suspension", query),
  );
  decision(
    "/moderation/profiles/:id/suspend",
    { summary: "Suspend an account", body: sanctionSchema },
    suspend,
  );
  decision("/moderation/profiles/:id/lift-suspension", { summary: "Lift a suspension" }, liftSuspension);

  list(
    "/moderation/log",
    { summary: "List the moderators' decisions, latest first", querystring: logQuery, shape: logEntryShape },
    ({ query }) => listLog(context, query),
  );
}
