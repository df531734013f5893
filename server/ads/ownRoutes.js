import { favouriteParams, ownAdListQuery, priceListSchema } from "@tarim-agi/rules/schemas/ad";
import { pageQuery } from "@tarim-agi/rules/schemas/query";

import { listOf, noContent } from "#server/platform/http/shapes.js";

import { renewAllAds } from "./actions.js";
import { addFavourite, listFavourites, removeFavourite } from "./favourites.js";
import { changePrices } from "./priceList.js";
import { countOwnAds, listOwnAds } from "./reading.js";
import { adShape, ownAdShape, ownSummaryShape, renewalShape } from "./shapes.js";

export default async function ownAdRoutes(app) {
  const { context } = app;

  app.get("/me/ads", {
    config: { access: "account" },
    schema: {
      summary: "List the caller's ads, in one status or in all but deleted",
      querystring: ownAdListQuery,
      response: { 200: listOf(ownAdShape) },
    },
    handler: ({ caller, query }) => listOwnAds(context, caller, query),
  });

  app.get("/me/ads/summary", {
    config: { access: "account" },
    schema: { summary: "Count the caller's ads by status", response: { 200: ownSummaryShape } },
    handler: ({ caller }) => countOwnAds(context, caller),
  });

  app.post("/me/ads/renew", {
    config: { access: "member" },
    schema: {
      summary: "Renew the caller's active and expired ads, as far as places allow",
      response: { 200: renewalShape },
    },
    handler: ({ caller }) => renewAllAds(context, caller),
  });

  app.put("/me/ads/prices", {
    config: { access: "member" },
    schema: {
      summary: "Change the prices and quantities of several of the caller's ads, all or none",
      body: priceListSchema,
      response: { 200: listOf(ownAdShape) },
    },
    handler: ({ caller, body }) => changePrices(context, caller, body),
  });

  app.get("/me/favourites", {
    config: { access: "account" },
    schema: {
      summary: "List the caller's favourite ads, active and sold, the latest choice first",
      querystring: pageQuery,
      response: { 200: listOf(adShape) },
    },
    handler: ({ caller, query }) => listFavourites(context, caller, query),
  });

  app.put("/me/favourites/:adId", {
    config: { access: "account" },
    schema: { summary: "Add an ad to the favourites", params: favouriteParams, response: noContent },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await addFavourite(context, caller, params.adId)),
  });

  app.delete("/me/favourites/:adId", {
    config: { access: "account" },
    schema: { summary: "Remove an ad from the favourites", params: favouriteParams, response: noContent },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await removeFavourite(context, caller, params.adId)),
  });
}
