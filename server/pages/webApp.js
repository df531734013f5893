import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import staticFiles from "@fastify/static";
import { PUBLIC_SECTIONS, WEB_SECTIONS } from "@tarim-agi/rules/webAddresses";

import { notFound, Refusal } from "#server/platform/errors.js";

import { asksForGzip } from "./compression.js";
import { documentWriter } from "./document.js";

export const BUILT_WEB_APP = path.join(import.meta.dirname, "../../dist");

const CACHE_FOR_GOOD = "public, max-age=31536000, immutable";

const HASHED_NAME = /[.-][0-9a-f]{16,}\.\w+(\.br|\.gz)?$/;

/** Returns a function that gives the `documentWriter` of the app's HTML file, which is read again only after a new build. */
function shellReader(file) {
  let shell = {};
  return () => {
    const { mtimeMs } = statSync(file, { throwIfNoEntry: false }) ?? {};
    if (!mtimeMs) throw new Refusal(503, "web_app_missing", "Web uygulaması bu sunucuda kurulu değil.");
    if (mtimeMs !== shell.mtimeMs) shell = { mtimeMs, write: documentWriter(readFileSync(file, "utf8")) };
    return shell.write;
  };
}

/** Serves the built web app. `reply.sendApp(page)` sends its HTML, with a page of document.js in it. */
export async function useWebApp(app, folder) {
  const readShell = shellReader(path.join(folder, "index.html"));

  await app.register(staticFiles, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  app.get("/*", { config: { access: "open", rateLimit: false } }, (request, reply) => {
    const file = request.params["*"];
    if (WEB_SECTIONS.includes(file.split("/")[0]))
      return reply.sendApp(PUBLIC_SECTIONS.includes(file) ? { path: `/${file}` } : {});
    return reply.header("cache-control", HASHED_NAME.test(file) ? CACHE_FOR_GOOD : "no-cache").sendFile(file);
  });

  app.setNotFoundHandler((request, reply) => {
    if (request.method === "GET" && request.headers.accept?.includes("text/html"))
      return reply.code(404).sendApp();
    throw notFound();
  });

  app.decorateReply("sendApp", async function sendApp(page = {}) {
    const { start, rest, gzip } = readShell()(page, this.request);
    this.type("text/html; charset=utf-8").header("cache-control", "no-cache");
    if (!asksForGzip(this.request)) return this.send(start + rest);
    const vary = [this.getHeader("vary"), "accept-encoding"].filter(Boolean).join(", ");
    return this.headers({ "content-encoding": "gzip", vary }).send(gzip());
  });
}
