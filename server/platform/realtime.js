import { EventEmitter } from "node:events";

import { Server } from "socket.io";

import { joinPeers } from "./peers.js";

// On each server. A family may share an account, and a lost connection lingers for most of a minute.
const SOCKETS_PER_ACCOUNT = 50;

const profileRoom = (id) => `profile:${id}`;
const sessionRoom = (id) => `session:${id}`;

/**
 * Live events, which with a `databaseUrl` reach the sockets of every server on that database. Until
 * `attach` gives it a server, as in a command, there is no socket to receive them.
 */
export function createRealtime({ databaseUrl, rateLimits }) {
  const io = new Server({ transports: ["websocket"], serveClient: false, maxHttpBufferSize: 4096 });
  const serverEvents = new EventEmitter();
  let leavePeers;

  /** Drops the transports rather than the sockets, so that clients reconnect and catch up. */
  function dropConnections() {
    for (const connection of Object.values(io.engine.clients)) connection.close(true);
  }

  const hasRoomFor = (profileId) =>
    !rateLimits || (io.sockets.adapter.rooms.get(profileRoom(profileId))?.size ?? 0) < SOCKETS_PER_ACCOUNT;

  function emitToEachHere(profileIds, event, payload) {
    const { rooms } = io.sockets.adapter;
    for (const recipientId of profileIds.filter((id) => rooms.has(profileRoom(id))))
      io.local.to(profileRoom(recipientId)).emit(event, { ...payload, recipientId });
  }

  serverEvents.on("to-each", emitToEachHere);

  /** Sends an event to the `onServerEvent` listeners of every server, this one included. */
  function emitToServers(...event) {
    serverEvents.emit(...event);
    if (leavePeers) io.serverSideEmit("relayed", ...event);
  }

  return {
    io,
    emitToServers,
    onServerEvent: (name, listener) => serverEvents.on(name, listener),
    /** Like `emitToEach`, for this server's sockets alone. */
    emitToEachHere,
    connectedProfileIds: () => [
      ...new Set([...io.sockets.sockets.values()].map(({ data }) => data.profileId)),
    ],

    attach(httpServer, identify) {
      if (databaseUrl) leavePeers = joinPeers(io, databaseUrl, dropConnections);
      io.attach(httpServer);
      io.on("relayed", (...event) => serverEvents.emit(...event));
      io.use(async (socket, next) => {
        const { token } = socket.handshake.auth;
        try {
          const caller = typeof token === "string" && (await identify(token));
          if (!caller || caller.deletionRequestedAt) return next(new Error("not_signed_in"));
          if (!hasRoomFor(caller.id)) return next(new Error("too_many_sockets"));
          socket.data = { profileId: caller.id, sessionId: caller.sessionId };
          return next();
        } catch {
          // The database is away. A client tries again after a lost connection, but not after a refusal.
          return socket.conn.close();
        }
      });
      io.on("connection", (socket) => {
        socket.join([profileRoom(socket.data.profileId), sessionRoom(socket.data.sessionId)]);
      });
    },

    /** Sends each of these profiles the payload with its own `recipientId`. Servers pass on one message. */
    emitToEach(profileIds, event, payload) {
      if (profileIds.length > 0) emitToServers("to-each", profileIds, event, payload);
    },

    /** A token is checked only on connecting, so its sockets must end with it. */
    endSessions(sessionIds) {
      if (sessionIds.length === 0) return;
      io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
    },

    /** Takes no more connections, and drops those it has so that they go to another server. */
    close() {
      io.engine?.close();
    },

    /** Last of all, since the requests that a closing server finishes still send events. */
    leavePeers: () => leavePeers?.(),
  };
}
