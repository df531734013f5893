import { sql } from "kysely";

import { isPostgres } from "./columns.js";

// What the two databases say differently.

/** `column in (…)` for a `reusable` query, whose SQL must not depend on the length of the list. */
export function isAmong(db, column, slot) {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(${slot})`
    : sql`${sql.ref(column)} in (select value from json_each(${slot}))`;
}

/** A table to select from. SQLite is told the index, since it keeps no statistics to choose by. */
export function throughIndex(db, table, index, alias = table) {
  const name = sql`${sql.table(table)} as ${sql.id(alias)}`;
  return isPostgres(db) ? name : sql`${name} indexed by ${sql.id(index)}`;
}

/** Whether no other open transaction has claimed this number. SQLite has one writer at a time. */
export async function claimNumber(db, number) {
  if (!isPostgres(db)) return true;
  const { rows } = await sql`select pg_try_advisory_xact_lock(${number}) as "isClaimed"`.execute(db);
  return rows[0].isClaimed;
}
