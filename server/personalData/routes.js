import { deletionRequestSchema } from "@tarim-agi/rules/schemas/deletion";
import { HOUR } from "@tarim-agi/rules/time";

import { publicOrigin } from "#server/platform/http/webApp.js";
import { ownProfileShape } from "#server/profiles/shapes.js";

import { cancelDeletion, requestDeletion } from "./deletionRequests.js";
import { exportOwnData } from "./export.js";
import { deletionRequestShape, exportShape } from "./shapes.js";

const EXPORTS = { max: 10, timeWindow: HOUR };

export default async function leavingRoutes(app) {
  const { context } = app;

  app.get("/me/export", {
    config: { access: "session", rateLimit: EXPORTS },
    schema: { summary: "Everything held about the caller", response: { 200: exportShape } },
    handler(request, reply) {
      reply.header("content-disposition", 'attachment; filename="tarim-agi-verilerim.json"');
      return exportOwnData(context, request.caller.id, publicOrigin(request));
    },
  });

  app.post("/me/deletion-request", {
    config: { access: "session" },
    schema: {
      summary: "Ask for deletion, which hides the caller and ends all their sign-ins",
      body: deletionRequestSchema,
      response: { 201: deletionRequestShape },
    },
    handler: async ({ caller, body }, reply) =>
      reply.code(201).send(await requestDeletion(context, caller, body)),
  });

  app.delete("/me/deletion-request", {
    config: { access: "session" },
    schema: { summary: "Cancel the deletion", response: { 200: ownProfileShape } },
    handler: ({ caller }) => cancelDeletion(context, caller),
  });
}
