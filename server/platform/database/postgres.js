import { PostgresDialect } from "kysely";
import pg from "pg";

// Times, kuruş and counts are 64-bit columns whose values all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresDialect(connectionString) {
  // Compiling a query to machine code takes far longer than any of ours runs.
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000, options: "-c jit=off" });
  // A lost connection fails the query that was using it. Unheard, it would also end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new PostgresDialect({ pool });
}
