import { productParams } from "@tarim-agi/rules/schemas/price";

import { listPrices, readPrice } from "./reading.js";
import { priceListShape, productPriceShape } from "./shapes.js";

export default async function priceRoutes(app) {
  const { context } = app;

  app.get("/prices", {
    config: { access: "open" },
    schema: { summary: "List the products that have a going price", response: { 200: priceListShape } },
    handler: () => listPrices(context),
  });

  app.get("/prices/:productId", {
    config: { access: "open" },
    schema: {
      summary: "Read a product's asking price by the kilogram: now, by province and by day",
      params: productParams,
      response: { 200: productPriceShape },
    },
    handler: ({ params }) => readPrice(context, params.productId),
  });
}
