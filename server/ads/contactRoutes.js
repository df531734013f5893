import { idParams } from "@tarim-agi/rules/schemas/query";

import { noContent } from "#server/platform/http/shapes.js";

import { adNotFound, findPublicAd } from "./reading.js";

export default async function adContactRoutes(app) {
  const { context } = app;

  app.post("/ads/:id/contacts", {
    config: { access: "account" },
    schema: {
      summary: "Count that the caller asked to call or write to an ad's seller",
      params: idParams,
      response: noContent,
    },
    async handler(request, reply) {
      const ad = await findPublicAd(context, request.params.id);
      if (!ad) throw adNotFound();
      context.visits.countContact(request, ad);
      return reply.code(204).send();
    },
  });
}
