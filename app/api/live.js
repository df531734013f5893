import { SERVER_URL } from "#/device/serverAddress";

const WAIT_MS = { first: 1000, longest: 30_000 };

const listeners = new Set();
const watches = new Set();
let socket = null;

function announce(event, payload) {
  for (const listener of listeners) if (listener.event === event) listener.handler(payload);
}

/** Listens for an event of the server, or "connect", whichever socket brings it. Returns a function that stops. */
export function onLive(event, handler) {
  const listener = { event, handler };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const tellServer = (message, id) => socket?.connected && socket.emit(message, id);

/** Asks for the events of a topic or a forum, now and after every reconnect. Returns a function that stops. */
export function watchLive(kind, id) {
  const watch = { kind, id };
  watches.add(watch);
  tellServer(`${kind}:watch`, id);

  return () => {
    watches.delete(watch);
    const isStillWanted = [...watches].some((other) => other.kind === kind && other.id === id);
    if (!isStillWanted) tellServer(`${kind}:unwatch`, id);
  };
}

/**
 * Keeps a socket open for this token, until the function that it returns is called. The library
 * gives up after a refusal or a disconnect by the server, so one backoff here serves every cause.
 */
export function connectLive(token, { onSignedOut }) {
  let isStopped = false;
  let failures = 0;
  let timer;

  function tryAgainLater() {
    if (isStopped) return;
    // The spread keeps a restarted server from meeting all its users in the same second.
    const wait = Math.min(WAIT_MS.first * 2 ** failures++, WAIT_MS.longest) * (0.5 + Math.random());
    clearTimeout(timer);
    timer = setTimeout(open, wait);
  }

  function join({ io }) {
    if (isStopped) return;
    socket = io(SERVER_URL || undefined, {
      auth: { token },
      transports: ["websocket"],
      reconnection: false,
      forceNew: true,
    });
    socket.onAny(announce);
    socket.on("connect", () => {
      failures = 0;
      for (const { kind, id } of watches) tellServer(`${kind}:watch`, id);
      announce("connect");
    });
    socket.on("disconnect", tryAgainLater);
    socket.on("connect_error", ({ message }) => {
      if (message === "not_signed_in") onSignedOut();
      tryAgainLater();
    });
  }

  function close() {
    socket?.off().disconnect();
    socket = null;
  }

  function open() {
    close();
    import("socket.io-client").then(join, tryAgainLater);
  }

  open();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    close();
  };
}
