import { idParams, pageQuery } from "@tarim-agi/rules/schemas/query";
import { newVerificationRequestSchema } from "@tarim-agi/rules/schemas/verification";

import { creationRoute } from "#server/platform/http/creation.js";
import { listOf, noContent } from "#server/platform/http/shapes.js";

import { cancelOwnRequest, listOwnRequests, requestVerification } from "./actions.js";
import { requestShape } from "./shapes.js";

export default async function verificationRoutes(app) {
  const { context } = app;

  app.post(
    "/verification-requests",
    creationRoute(requestVerification, {
      summary: "Apply for verification; the same id again answers the first request",
      body: newVerificationRequestSchema,
      shape: requestShape,
    }),
  );

  app.delete("/verification-requests/:id", {
    config: { access: "account" },
    schema: {
      summary: "Cancel a pending request and erase its document",
      params: idParams,
      response: noContent,
    },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await cancelOwnRequest(context, caller, params.id)),
  });

  app.get("/me/verification-requests", {
    config: { access: "account" },
    schema: {
      summary: "List the caller's requests, newest first",
      querystring: pageQuery,
      response: { 200: listOf(requestShape) },
    },
    handler: ({ caller, query }) => listOwnRequests(context, caller, query),
  });
}
