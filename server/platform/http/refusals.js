import { notFound, Refusal, storageUnavailable, tooLarge, unavailable } from "#server/platform/errors.js";
import { isDatabaseAway, isDiskFull, StorageError } from "#server/platform/outages.js";

const QUIET_MS = 10_000;
const outages = new WeakMap();

/** An outage fails every request alike, so each cause gets one line in a while, which counts them. */
function logOutage(request, error, code) {
  const { log } = request.server;
  if (!outages.has(log)) outages.set(log, {});
  const outage = (outages.get(log)[code] ??= { requests: 0, loggedAt: -Infinity });
  outage.requests += 1;
  if (performance.now() - outage.loggedAt < QUIET_MS) return;
  log.error({ req: request, err: error, requests: outage.requests }, `requests are refused: ${code}`);
  Object.assign(outage, { requests: 0, loggedAt: performance.now() });
}

export const wasRefusedLately = ({ log }, code) =>
  performance.now() - outages.get(log)?.[code]?.loggedAt < 3 * QUIET_MS;

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof StorageError) return storageUnavailable();
  if (error.statusCode === 404) return notFound();
  if (error.statusCode === 413) return tooLarge("Gönderdiğiniz veri çok büyük.");
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, "unreadable", "İstek okunamadı. Yeniden deneyin.");
  }
  if (isDiskFull(error)) {
    const message = "Sunucuda yer kalmadığı için kaydedilemedi. Daha sonra yeniden deneyin.";
    return new Refusal(507, "storage_full", message);
  }
  if (isDatabaseAway(error)) return unavailable();
  return new Refusal(500, "server_error", "Sunucuda bir sorun oluştu. Biraz sonra yeniden deneyin.");
}

/** Sends every error in the one shape `{ code, message, fields?, current? }`, and in Turkish. */
export function sendError(error, request, reply) {
  // A chat app may cut a link in the middle of a letter. The app has a page for what is not there.
  if (error.code === "FST_ERR_BAD_URL" && request.headers.accept?.includes("text/html"))
    return reply.redirect("/bulunamadi");

  const { statusCode, code, message, fields, current, retryAfter } = toRefusal(error);
  if (statusCode === 500) request.log.error({ req: request, err: error }, "request failed");
  else if (statusCode > 500) logOutage(request, error, code);
  if (retryAfter) reply.header("retry-after", retryAfter);
  return reply
    .code(statusCode)
    .header("cache-control", "no-store")
    .type("application/json")
    .send({ code, message, fields, current });
}
