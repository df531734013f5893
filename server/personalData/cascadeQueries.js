import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";

// Deleting a profile's row would follow every foreign key in one statement, however many rows that is.

const REFERENCES = {
  postgres: sql`
    select relname::text as "table", attname::text as "column", confdeltype = 'c' as "isDeleted"
    from pg_constraint
      join pg_class on pg_class.oid = conrelid
      join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'profiles'::regclass and confkey = array[
      (select attnum from pg_attribute where attrelid = confrelid and attname = 'id')]`,
  sqlite: sql`
    select t.name as "table", k."from" as "column", k.on_delete = 'CASCADE' as "isDeleted"
    from pragma_table_list as t join pragma_foreign_key_list(t.name) as k
    where k."table" = 'profiles' and k."to" = 'id' and not t.wr`,
};

/** The columns that refer to a profile, as `{ table, column, isDeleted }`, read from the database itself. */
export const findProfileReferences = async (db) =>
  (await REFERENCES[isPostgres(db) ? "postgres" : "sqlite"].execute(db)).rows;

/** Does to at most `limit` rows what their foreign key would do, and returns to how many. */
export async function detachSome(db, { table, column, isDeleted }, profileId, limit) {
  const place = isPostgres(db) ? "ctid" : "rowid";
  const some = db.selectFrom(table).select(place).where(column, "=", profileId).limit(limit);
  const change = isDeleted ? db.deleteFrom(table) : db.updateTable(table).set(column, null);
  const isAmongSome = isPostgres(db) ? sql`ctid = any(array${some})` : sql`rowid in ${some}`;
  const { numDeletedRows, numUpdatedRows } = await change.where(isAmongSome).executeTakeFirst();
  return Number(numDeletedRows ?? numUpdatedRows);
}

/** Two erasures would lock the rows that their users share in opposite orders. SQLite has one writer anyway. */
export async function waitForOtherErasures(db) {
  if (isPostgres(db)) await sql`select pg_advisory_xact_lock(hashtext('erasure'), 0)`.execute(db);
}
