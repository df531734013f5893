import { notFound } from "#server/platform/errors.js";

import { drawingOf, renderDrawing } from "./drawings.js";

// Not for good: a new catalogue may give a product another drawing.
const CACHE_FOR_A_MONTH = "public, max-age=2592000";

export default async function pictureRoutes(app) {
  app.get("/pictures/:id.png", {
    config: { access: "open", rateLimit: false },
    schema: {
      summary: "The drawing of a product or a category; with `?preview`, as wide as a link's preview",
    },
    async handler({ params, query }, reply) {
      const drawing = drawingOf(params.id);
      if (!drawing) throw notFound();
      const png = await renderDrawing(drawing, "preview" in query ? "preview" : "plain");
      return reply.type("image/png").header("cache-control", CACHE_FOR_A_MONTH).send(png);
    },
  });
}
