import { io } from "socket.io-client";

/** The next `event` of a socket. */
export const nextEvent = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

/** Connects as a user until the test ends. `socket.received` collects `[event, payload]` pairs. */
export function connectSocket(t, { origin, token }) {
  const socket = io(origin, {
    transports: ["websocket"],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  t.after(() => socket.close());
  socket.received = [];
  socket.onAny((...event) => socket.received.push(event));
  return new Promise((resolve, reject) =>
    socket.on("connect", () => resolve(socket)).on("connect_error", reject),
  );
}
