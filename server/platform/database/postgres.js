import { CompiledQuery, PostgresDialect } from "kysely";
import pg from "pg";

// Times, kuruş and counts are 64-bit columns whose values all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A lost connection fails the query that was using it. Unheard, it would also end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  // Compiling a query to machine code takes far longer than any of ours runs.
  const onCreateConnection = (connection) => connection.executeQuery(CompiledQuery.raw("set jit = off"));
  return new PostgresDialect({ pool, onCreateConnection });
}
