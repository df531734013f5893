import { Socket } from "node:net";

import { CompiledQuery, PostgresDialect } from "kysely";
import pg from "pg";

// Times, kuruş and counts are 64-bit columns whose values all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// Compiling a query to machine code takes far longer than any of ours runs. And a transaction whose
// server was cut off would keep its locks for hours.
const SESSION =
  "select set_config('jit', 'off', false), set_config('idle_in_transaction_session_timeout', '30s', false)";

const openSockets = new Map();

/** The options of every connection to a database. */
export const connectionOptions = (connectionString) => ({
  connectionString,
  connectionTimeoutMillis: 5000,
  stream() {
    const socket = new Socket();
    openSockets.set(socket, connectionString);
    return socket.once("close", () => openSockets.delete(socket));
  },
});

function dropOwnConnectionsTo(connectionString) {
  for (const [socket, target] of openSockets) if (target === connectionString) socket.destroy();
}

const otherThreads = new BroadcastChannel("drop-connections");
otherThreads.onmessage = ({ data }) => dropOwnConnectionsTo(data);
otherThreads.unref();

/** Fails the queries that wait on this process's connections to a database. New ones replace them. */
export function dropConnectionsTo(connectionString) {
  dropOwnConnectionsTo(connectionString);
  otherThreads.postMessage(connectionString);
}

export function createPool(connectionString, options) {
  // A lost connection fails the query that was using it. Without a listener it would also end the process.
  const ignore = () => {};
  return new pg.Pool({ ...connectionOptions(connectionString), ...options })
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
}

export function postgresDialect(connectionString, poolOptions) {
  const onCreateConnection = (connection) => connection.executeQuery(CompiledQuery.raw(SESSION));
  return new PostgresDialect({ pool: createPool(connectionString, poolOptions), onCreateConnection });
}
