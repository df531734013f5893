import { AD_FIELDS } from "@tarim-agi/rules/adFields";
import { productSearchQuery, proposalQuery } from "@tarim-agi/rules/schemas/product";

import { arrayOf, boolean, integer, orNull, record, text } from "#server/platform/http/shapes.js";

import { proposeAd, searchProducts } from "./proposals.js";

const productShape = record({ id: text, name: text, categoryId: integer, units: arrayOf(text) });

const proposalShape = record({
  product: orNull(productShape),
  isChosen: boolean,
  unit: orNull(text),
  pack: AD_FIELDS.pack.shape,
  isForRent: boolean,
});

export default async function productRoutes(app) {
  app.get("/products", {
    config: { access: "open" },
    schema: {
      summary: "Find products of the catalogue by name",
      querystring: productSearchQuery,
      response: { 200: record({ items: arrayOf(productShape) }) },
    },
    handler: async ({ query }) => searchProducts(query),
  });

  app.get("/products/proposal", {
    config: { access: "open" },
    schema: {
      summary: "Read an ad's product, unit and pack from its title",
      querystring: proposalQuery,
      response: { 200: proposalShape },
    },
    handler: async ({ query }) => proposeAd(query),
  });
}
