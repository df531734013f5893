import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";

import { RELAY_TABLE } from "./database/tables.js";

const ignore = () => {};

/**
 * Joins Socket.IO to the other servers on this PostgreSQL. `afterGap` runs when the connection is
 * back after a loss, during which their events went unheard. Answers a function that leaves.
 */
export function joinPeers(io, connectionString, afterGap) {
  const options = {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  };
  // One connection, so that events leave in order; they may queue for it as long as it takes.
  const sender = new pg.Pool({ ...options, max: 1, connectionTimeoutMillis: 30_000 });
  sender.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  let listener;
  let hasLeft = false;

  // The adapter neither handles the errors of its listening connection nor gives a lost one back,
  // so that one comes from no pool.
  async function connect() {
    if (hasLeft) return new Promise(ignore);
    const isReturn = Boolean(listener);
    listener = Object.assign(new pg.Client(options).on("error", ignore), { release: ignore });
    await listener.connect();
    if (isReturn) afterGap();
    return listener;
  }

  function errorHandler(error) {
    if (!hasLeft) console.error(`Live events cannot pass between servers: ${error.message || error.code}`);
  }

  const pool = { connect, query: (...query) => sender.query(...query) };
  io.adapter(createAdapter(pool, { tableName: RELAY_TABLE, errorHandler }));

  return async function leave() {
    hasLeft = true;
    io.sockets.adapter.close();
    // Waits behind the events that are still to be sent.
    await sender.query("select 1").catch(ignore);
    await Promise.all([sender.end(), listener.end()]);
  };
}
