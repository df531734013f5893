import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";
import { isAmong } from "#server/platform/database/dialects.js";

/**
 * How one kind of record is searched. Its `table` holds an entry for each record that can be found,
 * and a foreign key deletes the entry with the record.
 *
 * @typedef {object} SearchIndex
 * @property {string} kind The name of the kind.
 * @property {string} table
 * @property {string} source The table of the records.
 * @property {string} key The column that a record and its entry share.
 * @property {string[]} [columns] What an entry also copies, for a list that reads nothing else.
 *   Its `key` must then be a number.
 * @property {number} revision Raise it when `tokensOf` or `columns` change, and the index is rebuilt.
 * @property {(db) => *} records A query for what `tokensOf` reads.
 * @property {(record) => ?string[]} tokensOf Null for a record that is not to be found.
 * @property {boolean} [readsProfile] Whether `records` includes `profiles`, whose changes it must follow.
 * @property {(db, records) => Promise<object[]>} [reread] Updates what else was read from their text.
 */

/** SQLite's FTS5 table, whose row ids are those of the entries. */
export const tokenTableOf = ({ table }) => sql.id(`${table}Tokens`);

function upsertEntries(db, { table, key, columns = [] }, entries) {
  const written = isPostgres(db) ? [...columns, "tokens"] : columns;
  const toRow = ({ record, tokens }) => ({
    ...Object.fromEntries([key, ...columns].map((column) => [column, record[column]])),
    ...(isPostgres(db) && { tokens: sql`array_to_tsvector(${tokens}::text[])` }),
  });
  const rowOf = (name) => sql`(${sql.join(written.map((column) => sql.id(name, column)))})`;
  const updateIfChanged = (conflict) =>
    conflict
      .doUpdateSet(Object.fromEntries(written.map((column) => [column, sql.id("excluded", column)])))
      .where(sql`${rowOf(table)} is distinct from ${rowOf("excluded")}`);

  return db
    .insertInto(table)
    .values(entries.map(toRow))
    .onConflict((conflict) =>
      written.length > 0 ? updateIfChanged(conflict.column(key)) : conflict.doNothing(),
    )
    .execute();
}

function replaceChangedTokens(db, index, entries) {
  const pairs = entries.map(({ record, tokens }) => [record[index.key], tokens.join(" ")]);
  return sql`insert or replace into ${tokenTableOf(index)} (rowid, tokens)
    select entry.rowid, pair.value ->> 1
    from json_each(${pairs}) as pair
    cross join ${sql.id(index.table)} as entry on ${sql.id("entry", index.key)} = pair.value ->> 0
    where pair.value ->> 1 is not (select tokens from ${tokenTableOf(index)} where rowid = entry.rowid)
  `.execute(db);
}

export async function deleteEntries(db, { table, key }, keys) {
  if (keys.length > 0)
    await db
      .deleteFrom(table)
      .where(isAmong(db, key, keys))
      .execute();
}

/** Brings the entries of these records up to date. Call it in the transaction that changed them. */
export async function indexRecords(db, index, records) {
  const all = records.map((record) => ({ record, tokens: index.tokensOf(record) }));
  const entries = all.filter(({ tokens }) => tokens);
  const gone = all.filter(({ tokens }) => !tokens).map(({ record }) => record[index.key]);

  await deleteEntries(db, index, gone);
  if (entries.length === 0) return;
  await upsertEntries(db, index, entries);
  if (!isPostgres(db)) await replaceChangedTokens(db, index, entries);
}

/** The same for the records whose `column` has this value. */
export async function indexWhere(db, index, column, value) {
  await indexRecords(db, index, await index.records(db).where(column, "=", value).execute());
}
