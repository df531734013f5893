import {
  adChangesSchema,
  adFilterSchema,
  adListQuery,
  adSuggestionQuery,
  newAdSchema,
} from "@tarim-agi/rules/schemas/ad";
import { idParams } from "@tarim-agi/rules/schemas/query";

import { publishingRoute } from "#server/drafts/publishing.js";
import { noContent } from "#server/platform/http/shapes.js";
import { useReadPool } from "#server/platform/readPool/pool.js";

import { deleteAd, editAd, markAdSold, publishAd, renewAd } from "./actions.js";
import * as pooled from "./pooledReads.js";
import { readAd } from "./reading.js";
import { adDetailShape } from "./shapes.js";

export default async function adRoutes(app) {
  const { context } = app;
  const handlerFor = useReadPool(app, import.meta.resolve("./pooledReads.js"), pooled);

  app.get("/ads", {
    config: { access: "visitor" },
    schema: {
      summary: "List the active ads",
      querystring: adListQuery,
      response: { 200: pooled.list.shape },
    },
    handler: handlerFor("list"),
  });

  app.get("/ads/summary", {
    config: { access: "visitor" },
    schema: {
      summary: "Count the ads that match, say how the words were read, and give the going price",
      querystring: adFilterSchema,
      response: { 200: pooled.summary.shape },
    },
    handler: handlerFor("summary"),
  });

  app.get("/ads/suggestions", {
    config: { access: "visitor" },
    schema: {
      summary: "Complete a search, with the number of ads for each completion",
      querystring: adSuggestionQuery,
      response: { 200: pooled.suggestions.shape },
    },
    handler: handlerFor("suggestions"),
  });

  app.get("/ads/:id", {
    config: { access: "visitor" },
    schema: { summary: "Read an ad", params: idParams, response: { 200: adDetailShape } },
    async handler(request) {
      const ad = await readAd(context, request.caller, request.params.id);
      if (ad.status === "active") context.visits.countView(request, ad);
      return ad;
    },
  });

  app.post(
    "/ads",
    publishingRoute(publishAd, {
      summary: "Publish an ad; the same id again answers the first one",
      body: newAdSchema,
      shape: adDetailShape,
    }),
  );

  app.put("/ads/:id", {
    config: { access: "member" },
    schema: {
      summary: "Change an ad",
      params: idParams,
      body: adChangesSchema,
      response: { 200: adDetailShape },
    },
    handler: ({ caller, params, body }) => editAd(context, caller, params.id, body),
  });

  app.post("/ads/:id/sold", {
    config: { access: "member" },
    schema: { summary: "Mark an ad as sold", params: idParams, response: { 200: adDetailShape } },
    handler: ({ caller, params }) => markAdSold(context, caller, params.id),
  });

  app.post("/ads/:id/renew", {
    config: { access: "member" },
    schema: {
      summary: "Restart an ad's days, or put it back on sale",
      params: idParams,
      response: { 200: adDetailShape },
    },
    handler: ({ caller, params }) => renewAd(context, caller, params.id),
  });

  app.delete("/ads/:id", {
    config: { access: "account" },
    schema: { summary: "Delete an ad", params: idParams, response: noContent },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await deleteAd(context, caller, params.id)),
  });
}
