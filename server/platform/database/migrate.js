import { readdir } from "node:fs/promises";

import { sql } from "kysely";

import { HostError } from "#server/platform/errors.js";

import { isPostgres } from "./columns.js";

// Kysely's own migrator cannot join a transaction, which a restore needs, and it orders what was
// applied by the clocks of the servers that applied it.

const FOLDER = new URL("./migrations/", import.meta.url);
const ADVISORY_LOCK = 0x74617269;

export const MIGRATIONS_TABLE = "migrations";

/** This release's migrations as `{ name, up }`, in order. */
export const MIGRATIONS = await Promise.all(
  (await readdir(FOLDER)).sort().map(async (file) => ({
    name: file.replace(/\.js$/, ""),
    up: (await import(new URL(file, FOLDER))).up,
  })),
);

/** The names of the migrations that a database has had: its format. */
export async function appliedMigrations(db) {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === MIGRATIONS_TABLE)) return [];
  const rows = await db.selectFrom(MIGRATIONS_TABLE).select("name").execute();
  return rows.map(({ name }) => name).sort();
}

/** Refuses a database or archive, named by `subject`, whose format this release does not know. */
export function requireKnownFormat(applied, subject, migrations = MIGRATIONS) {
  const unknown = applied.find((name) => !migrations.some((migration) => migration.name === name));
  if (unknown)
    throw new HostError(`${subject} is newer than this release: it has had ${unknown}. Upgrade tarim-agi.`);
}

/** Applies the migrations that the database lacks, all or none, within the open transaction if any. */
export async function migrate(db, migrations = MIGRATIONS) {
  if (!db.isTransaction) return db.transaction().execute((db) => migrate(db, migrations));

  // A server that starts at the same moment waits here. On SQLite the transaction is the lock.
  if (isPostgres(db)) await sql`select pg_advisory_xact_lock(${ADVISORY_LOCK})`.execute(db);
  const applied = await appliedMigrations(db);
  requireKnownFormat(applied, "The database", migrations);

  if (applied.length === 0) {
    await db.schema
      .createTable(MIGRATIONS_TABLE)
      .ifNotExists()
      .addColumn("name", "text", (column) => column.primaryKey())
      .execute();
  }
  for (const { name, up } of migrations.filter(({ name }) => !applied.includes(name))) {
    await up(db).catch((cause) => {
      throw new HostError(`Migration ${name} failed, and nothing was changed: ${cause.message}`, { cause });
    });
    await db.insertInto(MIGRATIONS_TABLE).values({ name }).execute();
  }
}
