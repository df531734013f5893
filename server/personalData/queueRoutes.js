import { deletionQueueQuery } from "@tarim-agi/rules/schemas/deletion";
import { idParams } from "@tarim-agi/rules/schemas/query";

import { countQueue } from "#server/moderation/reportQueries.js";
import { countPendingRequests } from "#server/moderation/verificationQueries.js";
import { integer, listOf, noContent, record } from "#server/platform/http/shapes.js";

import { listDeletionRequests } from "./deletionRequests.js";
import { eraseEarly } from "./erasure.js";
import { countLeaving } from "./queries.js";
import { queuedDeletionShape } from "./shapes.js";

export default async function queueRoutes(app) {
  const { context } = app;

  app.get("/moderation/summary", {
    config: { access: "moderator" },
    schema: {
      summary: "How many items wait in each queue",
      response: {
        200: record({
          verificationRequests: integer,
          reports: integer,
          deletionRequests: integer,
          earlyDeletions: integer,
        }),
      },
    },
    handler: async ({ caller }) => ({
      verificationRequests: await countPendingRequests(context.db),
      reports: await countQueue(context.db, caller.id),
      deletionRequests: await countLeaving(context.db),
      earlyDeletions: await countLeaving(context.db, { early: true }),
    }),
  });

  app.get("/moderation/deletion-requests", {
    config: { access: "moderator" },
    schema: {
      summary: "List the accounts that wait for erasure, oldest request first",
      querystring: deletionQueueQuery,
      response: { 200: listOf(queuedDeletionShape) },
    },
    handler: ({ query }) => listDeletionRequests(context, query),
  });

  app.post("/moderation/deletion-requests/:id/complete", {
    config: { access: "moderator" },
    schema: {
      summary: "Erase an account now, if its owner allowed that",
      params: idParams,
      response: noContent,
    },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await eraseEarly(context, caller, params.id)),
  });
}
