import { deletionRequestSchema } from "@tarim-agi/rules/schemas/deletion";
import { HOUR } from "@tarim-agi/rules/time";

import { publicOrigin } from "#server/platform/site.js";
import { ownProfileShape } from "#server/profiles/shapes.js";

import { streamArchive } from "./archive.js";
import { cancelDeletion, requestDeletion } from "./deletionRequests.js";
import { EXPORT_NAME, streamOwnData } from "./export.js";
import { deletionRequestShape, exportShape } from "./shapes.js";

const EXPORTS = { max: 10, timeWindow: HOUR };

const asDownload = (reply, extension) =>
  reply
    .type(`application/${extension}`)
    .header("content-disposition", `attachment; filename="${EXPORT_NAME}.${extension}"`);

export default async function personalDataRoutes(app) {
  const { context } = app;

  app.get("/me/export", {
    config: { access: "session", rateLimit: EXPORTS },
    schema: { summary: "Everything held about the caller", response: { 200: exportShape } },
    async handler(request, reply) {
      const json = await streamOwnData(context, request.caller.id, publicOrigin(request));
      return asDownload(reply, "json").send(json);
    },
  });

  app.get("/me/export.zip", {
    config: { access: "session", rateLimit: EXPORTS },
    schema: { summary: "The same, with every photo and document that the caller owns" },
    handler: ({ caller }, reply) => asDownload(reply, "zip").send(streamArchive(context, caller.id)),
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
