import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";

// SQLite binds at most 32,766 values in a statement, which this allows for up to 131 columns.
const BATCH = 250;

// These transactions wait for files, perhaps for long.
async function allowIdling(db) {
  if (isPostgres(db)) await sql`set local idle_in_transaction_session_timeout = 0`.execute(db);
}

/** Runs `read` on the database as it is at one moment, while others go on writing. */
export function inSnapshot(db, read) {
  return db.connection().execute(async (db) => {
    // Not db.transaction(), which on SQLite would keep every writer waiting.
    await (isPostgres(db) ? sql`begin isolation level repeatable read read only` : sql`begin`).execute(db);
    await allowIdling(db);
    const result = await read(db);
    await sql`commit`.execute(db);
    return result;
  });
}

async function* postgresBatches(db, query, cursor) {
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH)} from ${cursor}`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close ${cursor}`.execute(db);
}

async function* sqliteBatches(query) {
  const batch = [];
  for await (const row of query.stream()) if (batch.push(row) === BATCH) yield batch.splice(0);
  if (batch.length > 0) yield batch;
}

/** A table's rows, a batch at a time. Call it within a snapshot. */
export function batchesOf(db, { name, columns }) {
  const query = db.selectFrom(name).select(columns);
  return isPostgres(db) ? postgresBatches(db, query, sql.id(name)) : sqliteBatches(query);
}

export async function hasRows(db, table) {
  return Boolean(
    await db
      .selectFrom(table)
      .select(sql`1`.as("one"))
      .limit(1)
      .executeTakeFirst(),
  );
}

async function loadIntoPostgres(db, load) {
  const { rows: keys } = await sql`
    select conrelid::regclass::text as "table", conname::text as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = to_regnamespace(quote_ident(current_schema()))
  `.execute(db);
  const alter = (key, change) => sql`alter table ${sql.raw(key.table)} ${change}`.execute(db);

  for (const key of keys) await alter(key, sql`drop constraint ${sql.id(key.name)}`);
  await load();
  for (const key of keys)
    await alter(key, sql`add constraint ${sql.id(key.name)} ${sql.raw(key.definition)}`);
}

async function loadIntoSqlite(db, load) {
  await load();
  const { rows } = await sql`select "table" from pragma_foreign_key_check limit 1`.execute(db);
  if (rows.length > 0) throw new Error(`A row of ${rows[0].table} refers to a record that is missing`);
}

/**
 * One transaction for a whole restore. `work` gets it and `inAnyOrder(load)`, under which rows may
 * come before those that they refer to; the references are checked when `load` ends.
 */
export async function inBulkTransaction(db, work) {
  const [enforce, loadInto] = isPostgres(db)
    ? [() => {}, loadIntoPostgres]
    : [(state) => sql`pragma foreign_keys = ${state}`.execute(db), loadIntoSqlite];

  await enforce(sql`off`);
  try {
    return await db.transaction().execute(async (db) => {
      await allowIdling(db);
      return work(db, (load) => loadInto(db, load));
    });
  } finally {
    await enforce(sql`on`);
  }
}
