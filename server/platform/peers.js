import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";

import { connectionOptions, createPool, dropConnectionsTo } from "./database/postgres.js";
import { RELAY_TABLE } from "./database/tables.js";

const PING_EVERY_MS = 2000;
const PING = { text: "select 1", query_timeout: 6000 };

const ignore = () => {};

/**
 * Joins Socket.IO to the other servers on this PostgreSQL. `afterGap` runs when the connection is
 * back after a loss, during which their events were missed. Returns a function that leaves.
 */
export function joinPeers(io, connectionString, afterGap) {
  // One connection, so that events leave in order; they may queue for it as long as it takes.
  const sender = createPool(connectionString, { max: 1, connectionTimeoutMillis: 30_000 });

  let listener;
  let hasLeft = false;

  // In a failover the open connections go silent without closing. The listener is the oldest, so its
  // silence stands for them all, and real queries need no time limit.
  function watchForSilence(client) {
    function onFailure(error) {
      if (error.message !== "Query read timeout") return;
      console.error("The connections to PostgreSQL have gone silent, and are replaced.");
      dropConnectionsTo(connectionString);
    }
    const timer = setInterval(() => client.query({ ...PING }).catch(onFailure), PING_EVERY_MS).unref();
    client.once("end", () => clearInterval(timer));
  }

  // The adapter neither handles the errors of its listening connection nor releases a lost one, so
  // that one comes from no pool. faults/tests/restart.postgres.test.js fails with a plain pool.
  async function connect() {
    if (hasLeft) return new Promise(ignore);
    const isReturn = Boolean(listener);
    listener = Object.assign(new pg.Client(connectionOptions(connectionString)), { release: ignore });
    await listener.on("error", ignore).connect();
    watchForSilence(listener);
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
