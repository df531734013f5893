import { readFile } from "node:fs/promises";
import path from "node:path";

import staticFiles from "@fastify/static";
import { WEB_SECTIONS } from "@tarim-agi/rules/webAddresses";
import escapeHtml from "escape-html";

import { notFound, Refusal } from "#server/platform/errors.js";

export const BUILT_WEB_APP = path.join(import.meta.dirname, "../../../dist");

export const CACHE_FOR_GOOD = "public, max-age=31536000, immutable";

const HASHED_NAME = /[.-][0-9a-f]{16,}\.\w+(\.br|\.gz)?$/;

/** The base of links that leave the app. */
export const publicOrigin = (request) =>
  request.server.context.settings.publicUrl ?? `${request.protocol}://${request.host}`;

function previewTags(request, { title, description, imageUrl }) {
  const origin = publicOrigin(request);
  const properties = {
    "og:site_name": "Tarım Ağı",
    "og:locale": "tr_TR",
    "og:type": "website",
    "og:title": title,
    "og:description": description,
    "og:url": origin + request.url.split("?")[0],
    "og:image": origin + (imageUrl ?? "/icon-512.png"),
  };
  const tags = Object.entries(properties).map(
    ([name, value]) => `<meta property="${name}" content="${escapeHtml(value)}">`,
  );
  return `<title>${escapeHtml(title)} · Tarım Ağı</title>${tags.join("")}`;
}

/**
 * Serves the built web app. `reply.sendApp(preview)` answers with its page; a preview
 * `{ title, description, imageUrl }` adds what chat apps show for a link.
 */
export async function useWebApp(app, folder) {
  await app.register(staticFiles, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  app.get("/*", { config: { access: "open", rateLimit: false } }, (request, reply) => {
    const file = request.params["*"];
    if (WEB_SECTIONS.includes(file.split("/")[0])) return reply.sendApp();
    return reply.header("cache-control", HASHED_NAME.test(file) ? CACHE_FOR_GOOD : "no-cache").sendFile(file);
  });

  app.setNotFoundHandler((request, reply) => {
    if (request.method === "GET" && request.headers.accept?.includes("text/html"))
      return reply.code(404).sendApp();
    throw notFound();
  });

  app.decorateReply("sendApp", async function sendApp(preview) {
    const page = await readFile(path.join(folder, "index.html"), "utf8").catch(() => {
      throw new Refusal(503, "web_app_missing", "Web uygulaması bu sunucuda kurulu değil.");
    });
    // A function, since a replacement string would expand the "$&" of a user's title.
    const html = preview
      ? page.replace(/<title>.*?<\/title>/, () => previewTags(this.request, preview))
      : page;
    return this.type("text/html; charset=utf-8").header("cache-control", "no-cache").send(html);
  });
}
