import { createHash } from "node:crypto";
import { OutgoingMessage } from "node:http";

import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import { MINUTE } from "@tarim-agi/rules/time";
import helmet from "helmet";

import { tooOften } from "#server/platform/errors.js";

// A whole village may share one carrier address, so an address gets far more than an account.
const REQUESTS_PER_MINUTE = { account: 600, address: 6000 };

const MAPBOX_HOSTS = ["https://api.mapbox.com", "https://*.tiles.mapbox.com", "https://events.mapbox.com"];

function contentPolicy({ mapboxToken }, inlineScript) {
  return {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", `'sha256-${createHash("sha256").update(inlineScript).digest("base64")}'`],
      // React Native for Web writes its styles while it runs.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A photo that was just picked is read from a blob: or data: address.
      imgSrc: ["'self'", "blob:", "data:"],
      connectSrc: ["'self'", "blob:", "data:", ...(mapboxToken ? MAPBOX_HOSTS : [])],
      workerSrc: ["'self'", ...(mapboxToken ? ["blob:"] : [])],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  };
}

/** Helmet's headers are the same for every response, so they are worked out once. */
function securityHeaders(settings, inlineScript) {
  const setHeaders = helmet({
    contentSecurityPolicy: contentPolicy(settings, inlineScript),
    crossOriginResourcePolicy: { policy: "same-site" },
    // Mapbox checks a token that is restricted by URL against the referrer.
    referrerPolicy: { policy: settings.mapboxToken ? "strict-origin" : "no-referrer" },
    // Other subdomains of the host's domain are not ours to force onto HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
  });
  const response = new OutgoingMessage();
  setHeaders({}, response, () => {});
  return response.getHeaders();
}

/** `inlineScript` is the one script that a page may hold in itself. */
export async function useSecurityHeaders(app, settings, inlineScript) {
  // Routes that serve files replace `no-store` with their own lifetime.
  const headers = { ...securityHeaders(settings, inlineScript), "cache-control": "no-store" };
  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(headers);
    done();
  });

  if (settings.appOrigin)
    await app.register(cors, { origin: settings.appOrigin, methods: "GET,POST,PUT,DELETE" });
}

/** Limits each caller's requests. A route sets a limit of its own with `config.rateLimit`. */
export async function useRateLimits(app) {
  await app.register(rateLimit, {
    hook: "preParsing",
    cache: 50_000,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.caller?.id ?? request.ip,
    max: (request) => (request.caller ? REQUESTS_PER_MINUTE.account : REQUESTS_PER_MINUTE.address),
    errorResponseBuilder: (_request, { ttl }) => tooOften(ttl),
  });
}
