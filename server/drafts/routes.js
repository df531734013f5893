import { discardQuery, draftSchema } from "@tarim-agi/rules/schemas/draft";
import { idParams, pageQuery } from "@tarim-agi/rules/schemas/query";

import { listOf, noContent } from "#server/platform/http/shapes.js";

import { discardDraft, listDrafts, saveDraft } from "./actions.js";
import { draftShape, savedDraftShape } from "./shapes.js";

export default async function draftRoutes(app) {
  const { context } = app;

  app.get("/me/drafts", {
    config: { access: "account" },
    schema: {
      summary: "List the caller's drafts, the latest change first",
      querystring: pageQuery,
      response: { 200: listOf(draftShape) },
    },
    handler: ({ caller, query }) => listDrafts(context, caller, query),
  });

  app.put("/me/drafts/:id", {
    config: { access: "account" },
    schema: {
      summary: "Save a draft; if another device changed or published it, returns a copy with a new id",
      params: idParams,
      body: draftSchema,
      response: { 200: savedDraftShape },
    },
    handler: ({ caller, params, body }) => saveDraft(context, caller, params.id, body),
  });

  app.delete("/me/drafts/:id", {
    config: { access: "account" },
    schema: { summary: "Discard a draft", params: idParams, querystring: discardQuery, response: noContent },
    handler: async ({ caller, params, query }, reply) =>
      reply.code(204).send(await discardDraft(context, caller, params.id, query)),
  });
}
