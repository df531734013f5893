import {
  newTopicSchema,
  solutionSchema,
  topicChangesSchema,
  topicListQuery,
} from "@tarim-agi/rules/schemas/forum";
import { idParams } from "@tarim-agi/rules/schemas/query";

import { publishingRoute } from "#server/drafts/publishing.js";
import { listOf, noContent } from "#server/platform/http/shapes.js";

import { listTopics, readTopic } from "./reading.js";
import { topicShape, topicSummaryShape } from "./shapes.js";
import { chooseSolution, deleteTopic, editTopic, postTopic } from "./topicActions.js";

export default async function topicRoutes(app) {
  const { context } = app;

  app.get("/topics", {
    config: { access: "visitor" },
    schema: {
      summary: "List topics, latest activity first",
      querystring: topicListQuery,
      response: { 200: listOf(topicSummaryShape) },
    },
    handler: ({ caller, query }) => listTopics(context, caller, query),
  });

  app.get("/topics/:id", {
    config: { access: "visitor" },
    schema: { summary: "Read a topic, with its solution", params: idParams, response: { 200: topicShape } },
    handler: ({ caller, params }) => readTopic(context, caller, params.id),
  });

  app.post(
    "/topics",
    publishingRoute(postTopic, {
      summary: "Post a topic; the same id again answers the first one",
      body: newTopicSchema,
      shape: topicShape,
    }),
  );

  app.put("/topics/:id", {
    config: { access: "member" },
    schema: {
      summary: "Change a topic",
      params: idParams,
      body: topicChangesSchema,
      response: { 200: topicShape },
    },
    handler: ({ caller, params, body }) => editTopic(context, caller, params.id, body),
  });

  app.put("/topics/:id/solution", {
    config: { access: "member" },
    schema: {
      summary: "Mark a reply as the solution, or with null none",
      params: idParams,
      body: solutionSchema,
      response: { 200: topicShape },
    },
    handler: ({ caller, params, body }) => chooseSolution(context, caller, params.id, body.replyId),
  });

  app.delete("/topics/:id", {
    config: { access: "account" },
    schema: { summary: "Delete a topic", params: idParams, response: noContent },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await deleteTopic(context, caller, params.id)),
  });
}
