import { idParams } from "@tarim-agi/rules/schemas/query";
import { savedSearchSchema } from "@tarim-agi/rules/schemas/savedSearch";

import { creationRoute } from "#server/platform/http/creation.js";
import { boolean, listOf, noContent, record, text, time } from "#server/platform/http/shapes.js";

import { listSavedSearches, removeSearch, saveSearch } from "./actions.js";

const savedSearchShape = record({
  id: text,
  filters: { type: "object", additionalProperties: true },
  isPerKg: boolean,
  createdAt: time,
});

export default async function savedSearchRoutes(app) {
  const { context } = app;

  app.get("/me/saved-searches", {
    config: { access: "account" },
    schema: { summary: "List the caller's saved searches", response: { 200: listOf(savedSearchShape) } },
    handler: async ({ caller }) => ({ items: await listSavedSearches(context, caller.id), nextPage: null }),
  });

  app.post(
    "/me/saved-searches",
    creationRoute(saveSearch, {
      summary: "Save a search, to be told of new ads that match; the same search again returns the first one",
      body: savedSearchSchema,
      shape: savedSearchShape,
    }),
  );

  app.delete("/me/saved-searches/:id", {
    config: { access: "account" },
    schema: { summary: "Remove a saved search", params: idParams, response: noContent },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await removeSearch(context, caller, params.id)),
  });
}
