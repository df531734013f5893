import { Readable } from "node:stream";

import { overloaded } from "#server/platform/errors.js";

// About half a second of work. More would only wait, and make everyone else wait.
const MOST_IN_FLIGHT = 500;

// Node accepts one connection in each turn of its loop, so under long turns nobody new gets in, not
// even a health check. Beyond this many requests, each turn therefore takes only a few of them.
const MOST_UNPACED = 64;
const PER_TURN = { served: 4, refused: 64 };
const MOST_WAITING_FOR_REFUSAL = 20_000;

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

/** Returns `later(kind, work)`, which runs `work` in a later turn of the loop. */
function createPacer(server) {
  const queues = { served: [], refused: [] };
  let hasAccepted = false;
  let turn;
  server.on("connection", () => (hasAccepted = true));

  function runSome() {
    // More connections may be waiting behind that one.
    const batch = Object.entries(queues).flatMap(([kind, queue]) =>
      queue.splice(0, hasAccepted ? 1 : PER_TURN[kind]),
    );
    hasAccepted = false;
    turn = batch.length > 0 ? setImmediate(runSome) : undefined;
    for (const work of batch) work();
  }

  return function later(kind, work) {
    if (queues[kind].length >= MOST_WAITING_FOR_REFUSAL) return void work();
    queues[kind].push(work);
    turn ??= setImmediate(runSome);
  };
}

/** Refuses what exceeds the work in hand. A route opts out with `config.isAlwaysServed`. */
export function useLoadShedding(app) {
  const later = createPacer(app.server);
  let inFlight = 0;
  app.decorate("countInFlight", () => inFlight);
  app.decorateRequest("leave", null);

  function admit(request, done) {
    if (request.routeOptions.config.isAlwaysServed || request.raw.socket.destroyed) return done();
    if (inFlight >= MOST_IN_FLIGHT) return later("refused", () => done(overloaded()));
    inFlight += 1;
    const forget = onHangUp(request, () => request.leave());
    request.leave = () => {
      request.leave = null;
      forget();
      // SQLite finishes each request before the next is read, so those of one turn of the loop count together.
      setImmediate(() => (inFlight -= 1));
    };
    return inFlight > MOST_UNPACED ? later("served", done) : done();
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
