import { setTimeout as pause } from "node:timers/promises";

import { Kysely, sql } from "kysely";

import { HostError } from "#server/platform/errors.js";

import { migrate } from "./migrate.js";
import { postgresDialect } from "./postgres.js";
import { sqliteDialect } from "./sqlite.js";

// On a full disk or a lost connection the database has rolled back by itself, and the failure of
// our own rollback would replace the error that says why.
function keepingFirstError(dialect) {
  const driver = dialect.createDriver();
  const rollBack = driver.rollbackTransaction.bind(driver);
  driver.rollbackTransaction = (connection) => rollBack(connection).catch(() => {});
  return Object.assign(dialect, { createDriver: () => driver });
}

async function connect({ url, file }) {
  const db = new Kysely({ dialect: keepingFirstError(url ? postgresDialect(url) : sqliteDialect(file)) });
  try {
    await sql`select 1`.execute(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

// Of two processes that make a new file's journal at once, SQLite refuses one without waiting.
async function inTurn(attempt) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error.code ?? error.cause?.code)?.startsWith("SQLITE_BUSY")) throw error;
      console.error("Waiting for another process that holds the database…");
      await pause(200);
    }
  }
}

/** Opens PostgreSQL if there is a URL, else the embedded database. `prepare` brings it up to date. */
export async function openDatabase({ url, file, prepare = migrate }) {
  const db = await inTurn(() => connect({ url, file })).catch((error) => {
    const problem = url ? "DATABASE_URL does not lead to a database" : `${file} cannot be opened`;
    throw new HostError(`${problem}: ${error.message || error.code}.`);
  });
  try {
    await inTurn(() => prepare(db));
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
