import { newReplySchema, replyListQuery, replyChangesSchema } from "@tarim-agi/rules/schemas/forum";
import { idParams } from "@tarim-agi/rules/schemas/query";

import { publishingRoute } from "#server/drafts/publishing.js";
import { listOf, noContent } from "#server/platform/http/shapes.js";

import { listReplies, readReply } from "./reading.js";
import { deleteReply, editReply, postReply } from "./replyActions.js";
import { replyShape } from "./shapes.js";

export default async function replyRoutes(app) {
  const { context } = app;

  app.get("/replies", {
    config: { access: "visitor" },
    schema: {
      summary: "List the replies of a topic or of an author, oldest first",
      querystring: replyListQuery,
      response: { 200: listOf(replyShape) },
    },
    handler: ({ caller, query }) => listReplies(context, caller, query),
  });

  app.get("/replies/:id", {
    config: { access: "visitor" },
    schema: { summary: "Read a reply", params: idParams, response: { 200: replyShape } },
    handler: ({ caller, params }) => readReply(context, caller, params.id),
  });

  app.post(
    "/replies",
    publishingRoute(postReply, {
      summary: "Post a reply; the same id again answers the first one",
      body: newReplySchema,
      queueKey: ({ topicId }) => topicId,
      shape: replyShape,
    }),
  );

  app.put("/replies/:id", {
    config: { access: "member" },
    schema: {
      summary: "Change a reply",
      params: idParams,
      body: replyChangesSchema,
      response: { 200: replyShape },
    },
    handler: ({ caller, params, body }) => editReply(context, caller, params.id, body),
  });

  app.delete("/replies/:id", {
    config: { access: "account" },
    schema: { summary: "Delete a reply", params: idParams, response: noContent },
    handler: async ({ caller, params }, response) =>
      response.code(204).send(await deleteReply(context, caller, params.id)),
  });
}
