import {
  batchSchema,
  correctionSchema,
  hidingSchema,
  logQuery,
  queueQuery,
  reportSchema,
  suspensionSchema,
  targetParams,
  upholdingSchema,
} from "@tarim-agi/rules/schemas/moderation";
import { idParams, pageQuery } from "@tarim-agi/rules/schemas/query";
import { object } from "@tarim-agi/rules/schemas/yup";

import { creationRoute } from "#server/platform/http/creation.js";
import { integer, listOf, noContent } from "#server/platform/http/shapes.js";

import { correctItem } from "./corrections.js";
import {
  decideReports,
  dismissReport,
  hideItem,
  liftSuspension,
  suspend,
  undoHiding,
  upholdReport,
} from "./decisions.js";
import { readOverview } from "./overview.js";
import { listLog, listOwnSanctions, listReportedItems, listSanctions, readItem } from "./reading.js";
import { fileReport } from "./reporting.js";
import {
  batchShape,
  itemShape,
  logEntryShape,
  overviewShape,
  ownSanctionShape,
  reportedItemShape,
  reportShape,
  sanctionShape,
} from "./shapes.js";

export default async function moderationRoutes(app) {
  const { context } = app;

  function list(url, { summary, querystring = pageQuery, shape, more }, handler) {
    app.get(url, {
      config: { access: "moderator" },
      schema: { summary, querystring, response: { 200: listOf(shape, more) } },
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

  /** A decision on the item that its body names. */
  function itemDecision(url, schema, decide) {
    decision(url, { ...schema, params: object() }, (context, caller, _id, body) =>
      decide(context, caller, body),
    );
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
    {
      summary: "List the items with open reports, oldest first",
      querystring: queueQuery,
      shape: reportedItemShape,
      more: { count: integer },
    },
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
  app.post("/moderation/reports/decisions", {
    config: { access: "moderator" },
    schema: {
      summary: "Hide or dismiss several reported items",
      body: batchSchema,
      response: { 200: batchShape },
    },
    handler: ({ caller, body }) => decideReports(context, caller, body),
  });

  app.get("/moderation/items/:targetType/:targetId", {
    config: { access: "moderator" },
    schema: {
      summary: "Read any item with its owner and standing",
      params: targetParams,
      response: { 200: itemShape },
    },
    handler: ({ caller, params }) => readItem(context, caller, params),
  });
  itemDecision(
    "/moderation/corrections",
    { summary: "Correct an item's category or product", body: correctionSchema },
    correctItem,
  );

  list(
    "/moderation/hidings",
    { summary: "List the items that moderators hid, latest first", shape: sanctionShape },
    ({ caller, query }) => listSanctions(context, caller, "hiding", query),
  );
  itemDecision(
    "/moderation/hidings",
    { summary: "Hide an item without waiting for a report", body: hidingSchema },
    hideItem,
  );
  decision("/moderation/hidings/:id/undo", { summary: "Undo a hiding" }, undoHiding);

  list(
    "/moderation/suspensions",
    { summary: "List the suspended accounts, latest first", shape: sanctionShape },
    ({ caller, query }) => listSanctions(context, caller, "suspension", query),
  );
  decision(
    "/moderation/profiles/:id/suspend",
    { summary: "Suspend an account, and maybe uphold the reports about it", body: suspensionSchema },
    suspend,
  );
  decision("/moderation/profiles/:id/lift-suspension", { summary: "Lift a suspension" }, liftSuspension);

  list(
    "/moderation/log",
    { summary: "List the moderators' decisions, latest first", querystring: logQuery, shape: logEntryShape },
    ({ caller, query }) => listLog(context, caller, query),
  );

  app.get("/moderation/overview", {
    config: { access: "moderator" },
    schema: { summary: "The site's figures", response: { 200: overviewShape } },
    handler: () => readOverview(context),
  });
}
