import { setTimeout as pause } from "node:timers/promises";

import { Kysely, sql } from "kysely";

import { HostError } from "#server/platform/errors.js";

import { migrate } from "./migrate.js";
import { postgresDialect } from "./postgres.js";
import { sqliteDialect } from "./sqlite.js";

const UNTRUSTED_CERTIFICATE = /SELF_SIGNED|UNABLE_TO_(VERIFY|GET_ISSUER)|CERT_ALTNAME/;
const CERTIFICATE_ADVICE =
  " Unlike psql, this server checks the certificate under sslmode=require. Add sslrootcert=<its CA's file> to" +
  " the URL and use a host name that it lists, or add uselibpqcompat=true to encrypt without checking.";

async function connect({ url, file }) {
  const db = new Kysely({ dialect: url ? postgresDialect(url) : sqliteDialect(file) });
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
    const advice = UNTRUSTED_CERTIFICATE.test(error.code) ? CERTIFICATE_ADVICE : "";
    throw new HostError(`${problem}: ${error.message || error.code}.${advice}`);
  });
  try {
    await inTurn(() => prepare(db));
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
