import { check } from "@tarim-agi/rules/schemas/check";
import { idParams } from "@tarim-agi/rules/schemas/query";

import { notFound } from "#server/platform/errors.js";
import { publicOrigin } from "#server/platform/site.js";

import { adPage } from "./adPage.js";
import { forumPage, topicPage } from "./forumPages.js";
import { marketPage } from "./marketPage.js";
import { pricePage } from "./pricePage.js";
import { profilePage } from "./profilePage.js";
import { servicePage } from "./servicePage.js";
import { robotsTxt, sitemapFile, sitemapIndex } from "./sitemap.js";

const config = { access: "open" };

function idOf({ params }) {
  const { value } = check(idParams, { ...params });
  if (!value) throw notFound();
  return value.id;
}

async function unlessMissing(read) {
  try {
    return await read();
  } catch (error) {
    if (error.statusCode === 404) return undefined;
    throw error;
  }
}

export default async function pageRoutes(app) {
  const { context } = app;

  // With a 404 the app still starts: it says what is missing, or shows a hidden record to its owner.
  const page = (url, describe) =>
    app.get(url, { config }, async (request, reply) => {
      const found = await unlessMissing(() => describe(request));
      return reply.code(found ? 200 : 404).sendApp(found);
    });

  page("/pazar", ({ query }) => marketPage(context, query));
  page("/ilan/:id", (request) => adPage(context, idOf(request), request));
  page("/hizmet/:id", (request) => servicePage(context, idOf(request), request));
  page("/fiyatlar/:productId", ({ params }) => pricePage(context, params.productId));
  page("/profil/:id", (request) => profilePage(context, idOf(request)));
  page("/konu/:id", (request) => topicPage(context, idOf(request)));
  page("/forum/:id", ({ params }) => forumPage(Number(params.id)));

  const file = (url, type, write) =>
    app.get(url, { config }, async (request, reply) => {
      const text = await write(publicOrigin(request), request.params);
      return reply.type(`${type}; charset=utf-8`).header("cache-control", "no-cache").send(text);
    });

  file("/robots.txt", "text/plain", robotsTxt);
  file("/sitemap.xml", "application/xml", (origin) => sitemapIndex(context, origin));
  file("/sitemap-:id.xml", "application/xml", (origin, { id }) => sitemapFile(context, origin, id));
}
