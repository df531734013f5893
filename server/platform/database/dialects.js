import { sql } from "kysely";

import { isPostgres } from "./columns.js";

// What the two databases say differently.

/** `column in (…)` with the whole list as one value, so that the SQL does not depend on its length. */
export function isAmong(db, column, list) {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(${list})`
    : sql`${sql.ref(column)} in (select value from json_each(${list}))`;
}

/** Ids as the table `ids` with the column `value`. One parameter is far cheaper than one for each. */
export const idTable = (db, ids) =>
  (isPostgres(db) ? sql`(select unnest(${ids}::text[]) as value)` : sql`json_each(${ids})`).as("ids");

/**
 * Runs the ordered query `idsOf(number)` for one number after another, until it has `limit` ids.
 * Returns them as `{ id, index }`, where `index` is that of their number.
 */
export async function firstIdsOfEach(db, numbers, idsOf, limit) {
  const most = sql.lit(limit);
  const ids = idsOf(sql.ref("turn.value")).limit(most);
  const query = isPostgres(db)
    ? sql`select found.id, turn.place - 1 as "index"
        from unnest(${`{${numbers}}`}::integer[]) with ordinality as turn (value, place), lateral ${ids} as found
        order by turn.place limit ${most}`
    : sql`select found.value as id, turn.key as "index"
        from json_each(${numbers}) as turn cross join json_each((select json_group_array(id) from ${ids})) as found
        order by turn.rowid limit ${most}`;
  return (await query.execute(db)).rows;
}

/**
 * A table to select from. SQLite is told the index, since it keeps no statistics to choose by.
 * Null stands for the table's own key.
 */
export function throughIndex(db, table, index, alias = table) {
  const name = sql`${sql.table(table)} as ${sql.id(alias)}`;
  if (isPostgres(db)) return name;
  return index ? sql`${name} indexed by ${sql.id(index)}` : sql`${name} not indexed`;
}

/**
 * All columns of `rows`, to select from. PostgreSQL plans it as if every row were wanted, so a limit
 * does not tempt it to scan the table in the hope of stopping early.
 */
export const plannedWhole = (db, rows) =>
  isPostgres(db)
    ? db.selectFrom(sql`(with whole as materialized ${rows.selectAll()} select * from whole)`.as("whole"))
    : rows;

/** A Buffer as a value. */
export const asBytes = (db, bytes) => (isPostgres(db) ? sql`${bytes}::bytea` : bytes);

/** Whether no other open transaction has claimed this number. SQLite has one writer at a time. */
export async function claimNumber(db, number) {
  if (!isPostgres(db)) return true;
  const { rows } = await sql`select pg_try_advisory_xact_lock(${number}) as "isClaimed"`.execute(db);
  return rows[0].isClaimed;
}
