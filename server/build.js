import autoload from "@fastify/autoload";
import compress from "@fastify/compress";
import compileSerialiser from "fast-json-stringify";
import Fastify, { LogController } from "fastify";

import { identifyCaller, requireCaller } from "./auth/sessions.js";
import { INLINE_SCRIPT } from "./pages/assets.js";
import { BUILT_WEB_APP, useWebApp } from "./pages/webApp.js";
import { createHealth } from "./platform/health.js";
import { useAccessControl } from "./platform/http/access.js";
import { useLoadShedding, useStreamCleanUp } from "./platform/http/inFlight.js";
import { useOpenApi } from "./platform/http/openapi.js";
import { useRateLimits, useSecurityHeaders } from "./platform/http/protection.js";
import { sendError } from "./platform/http/refusals.js";
import { useYupValidation } from "./platform/http/validation.js";
import { loggerOptions } from "./platform/log.js";
import { createScheduler } from "./platform/scheduler.js";
import { REVERSE_INDEX } from "./savedSearches/reverseIndex.js";
import { rebuildIfStale, rebuildStaleIndexes } from "./search/rebuild.js";

const BODY_BYTES = 128 * 1024;

// For answers of this size a light gzip in one call is the cheapest, and within a tenth of Brotli's
// size. The web app's files are compressed when they are built.
const COMPRESSION = {
  globalDecompression: false,
  encodings: ["gzip"],
  zlibOptions: { level: 3 },
  syncThreshold: 64 * 1024,
};

// Compiling every route's shapes would be half of the time that a start takes.
function compileOnFirstUse({ schema }) {
  let serialise;
  return (answer) => (serialise ??= compileSerialiser(schema))(answer);
}

/** Builds the whole server on an open context, which it closes when it closes. It does not listen. */
export async function buildServer(context, { webApp = BUILT_WEB_APP, logStream } = {}) {
  const { settings, realtime } = context;

  await rebuildStaleIndexes(context);
  await rebuildIfStale(context, REVERSE_INDEX);

  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: settings.logLevel !== "debug" }),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_BYTES,
    frameworkErrors: sendError,
    // Requests that are on their way in are answered, not met with an English 503.
    return503OnClosing: false,
    // Loading the routes can take a busy machine longer than the 10 s after which a start would fail.
    pluginTimeout: 0,
  });
  app.decorate("context", context);
  app.decorate("jobs", createScheduler(context, app.log));
  app.decorate("health", createHealth(app));
  app.setErrorHandler(sendError);
  app.setSerializerCompiler(compileOnFirstUse);

  useLoadShedding(app);
  useStreamCleanUp(app);
  if (settings.metricsPort) (await import("./platform/metrics.js")).useMetrics(app, settings.metricsPort);
  await useSecurityHeaders(app, settings, INLINE_SCRIPT);
  useAccessControl(app, (token) => requireCaller(context, token));
  if (settings.rateLimits) await useRateLimits(app);
  useYupValidation(app);
  await app.register(compress, COMPRESSION);
  await useOpenApi(app);
  await useWebApp(app, webApp);

  // Each area's routes.js, …Routes.js and jobs.js is a plugin.
  await app.register(autoload, {
    dir: import.meta.dirname,
    matchFilter: /^\/\w+\/(routes|\w+Routes|jobs)\.js$/,
    dirNameRoutePrefix: false,
    maxDepth: 1,
  });

  realtime.attach(app.server, (token) => identifyCaller(context, token));
  app.addHook("preClose", async () => realtime.close());
  app.addHook("onClose", async () => {
    await Promise.all([app.jobs.stop(), app.health.stop()]);
    await context.close();
  });

  await app.ready();
  return app;
}
