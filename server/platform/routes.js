import { CATEGORIES } from "@tarim-agi/rules/categories";
import { sql } from "kysely";

import { unavailable } from "./errors.js";
import { arrayOf, integer, record, text } from "./http/shapes.js";
import { readSite, siteShape } from "./site.js";

export default async function platformRoutes(app) {
  const { db } = app.context;

  app.get("/health", {
    config: { access: "open", rateLimit: false, isAlwaysServed: true },
    schema: {
      summary: "200 while the database responds, with what else needs the host's attention",
      response: { 200: record({ status: text, problems: arrayOf(text) }) },
    },
    async handler() {
      await sql`select 1`.execute(db).catch(() => {
        throw unavailable();
      });
      return { status: "ok", problems: app.health.problems() };
    },
  });

  app.get("/openapi.json", { config: { access: "open" }, handler: async () => app.swagger() });

  app.get("/categories", {
    config: { access: "open" },
    schema: {
      summary: "The product, service and forum categories",
      response: { 200: arrayOf(record({ id: integer, name: text, kind: text })) },
    },
    handler: async () => CATEGORIES,
  });

  app.get("/site", {
    config: { access: "open" },
    schema: {
      summary: "What the host has set that the app needs to know",
      response: { 200: siteShape },
    },
    handler: async (request) => readSite(request),
  });
}
