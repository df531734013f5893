import { Readable } from "node:stream";

import { overloaded } from "#server/platform/errors.js";

import { createPacer } from "./pacer.js";

// A burst may queue about half a second of work.
const MOST_IN_BURST = 500;

// Beyond this many, requests wait for their turn. In a flood they are refused, so the rest stay quick.
const MOST_UNPACED = 64;

// A flood begins with a burst that is too large, and ends after this long without a refusal.
const CALM_MS = 250;

const cleanUps = new WeakMap();

/**
 * Calls `cleanUp` when a request's connection closes, unless the returned function is called first.
 * A pipelined response that is still waiting for its turn gets no `close` event of its own.
 */
function onHangUp({ raw: { socket } }, cleanUp) {
  if (!cleanUps.has(socket)) {
    cleanUps.set(socket, new Set());
    socket.once("close", () => cleanUps.get(socket).forEach((each) => each()));
  }
  cleanUps.get(socket).add(cleanUp);
  return () => cleanUps.get(socket).delete(cleanUp);
}

/** Refuses what exceeds the work in hand. A route opts out with `config.isAlwaysServed`. */
export function useLoadShedding(app) {
  const { later, isAccepting } = createPacer(app.server);
  let inFlight = 0;
  app.decorate("countInFlight", () => inFlight);
  app.decorateRequest("leave", null);

  let refusedAt = -Infinity;
  const isFull = () =>
    inFlight >= MOST_IN_BURST || (inFlight >= MOST_UNPACED && performance.now() - refusedAt < CALM_MS);

  const refusedSockets = new WeakSet();
  function refuse({ socket }, done) {
    refusedAt = performance.now();
    // A client that keeps asking waits behind its like, and holds up nobody who asks for the first time.
    if (refusedSockets.has(socket)) return later("refused", () => done(overloaded()));
    refusedSockets.add(socket);
    return done(overloaded());
  }

  function admit(request, done) {
    if (request.routeOptions.config.isAlwaysServed || request.raw.socket.destroyed) return done();
    if (isFull()) return refuse(request.raw, done);
    inFlight += 1;
    const forget = onHangUp(request, () => request.leave());
    request.leave = () => {
      request.leave = null;
      forget();
      // SQLite finishes each request before the next is read, so those of one turn of the loop count together.
      setImmediate(() => (inFlight -= 1));
    };
    return inFlight > MOST_UNPACED || isAccepting() ? later("served", done) : done();
  }

  // A body may take minutes to arrive, so it counts once it is here. Uploads have limits of their own.
  const isRead = ({ method }) => method === "GET" || method === "HEAD";
  app.addHook("onRequest", (request, _reply, done) => (isRead(request) ? admit(request, done) : done()));
  app.addHook("preValidation", (request, _reply, done) =>
    isRead(request) || request.isMultipart?.() ? done() : admit(request, done),
  );
  app.addHook("onSend", (request, _reply, _payload, done) => {
    request.leave?.();
    done();
  });
}

/** Closes the file behind a response whose client has gone. */
export function useStreamCleanUp(app) {
  app.addHook("onSend", (request, _reply, payload, done) => {
    if (payload instanceof Readable) {
      if (request.raw.socket.destroyed) payload.destroy();
      else
        payload.once(
          "close",
          onHangUp(request, () => payload.destroy()),
        );
    }
    done();
  });
}
