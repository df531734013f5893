import { notFound } from "#server/platform/errors.js";

import { drawingOf, renderDrawing, svgOf } from "./drawings.js";

// Not for good: a new catalogue may give a product another drawing.
const CACHE_FOR_A_MONTH = "public, max-age=2592000";

export default async function pictureRoutes(app) {
  app.get("/pictures/:id.png", {
    config: { access: "open", rateLimit: false },
    schema: {
      summary: "The drawing of a product or a category; with `?preview`, as wide as a link's preview",
    },
    async handler({ params, query, headers }, reply) {
      const drawing = drawingOf(params.id);
      if (!drawing) throw notFound();
      const layout = "preview" in query ? "preview" : "plain";
      reply.headers({ "cache-control": CACHE_FOR_A_MONTH, vary: "accept" });

      // A browser's first visit shows every category, and an SVG is a small part of a PNG's size.
      if (layout === "plain" && headers.accept?.includes("image/svg+xml"))
        return reply.type("image/svg+xml").send(await svgOf(drawing, layout));
      return reply.type("image/png").send(await renderDrawing(drawing, layout));
    },
  });
}
