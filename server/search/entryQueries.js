import { randomInt } from "node:crypto";

import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";
import { isAmong } from "#server/platform/database/dialects.js";

/**
 * How one kind of record is searched. Its `table` holds an entry for each record that can be found,
 * and a foreign key deletes the entry with the record.
 *
 * @typedef {object} SearchIndex
 * @property {string} [kind] The name of the kind, if the records are content.
 * @property {string} table
 * @property {string} source The table of the records.
 * @property {string} key The column that a record and its entry share.
 * @property {string[]} [columns] What an entry also copies, for a list that reads nothing else.
 *   Its `key` must then be a number. A column named `stamp` gets a new random number at every write.
 * @property {number|string} revision Raise it when `tokensOf` or `columns` change, and the index is rebuilt.
 * @property {(db) => *} records A query for what `tokensOf` reads.
 * @property {(record) => ?string[]} tokensOf Null for a record that is not to be found.
 * @property {boolean} [readsProfile] Whether `records` includes `profiles`, whose changes it must follow.
 * @property {(db, profileId) => Promise<void>} [onOwnerChange] Called after any change of a profile.
 * @property {(db, records) => Promise<object[]>} [reread] Updates what else was read from their text.
 */

/** The name of PostgreSQL's GIN index, and of SQLite's FTS5 table, whose row ids are those of the entries. */
export const tokenIndexOf = ({ table }) => sql.id(`${table}Tokens`);

export const newStamp = () => randomInt(2 ** 48 - 1);

// The entries travel as one JSON value, so that the SQL does not depend on their number.

function upsertEntries(db, { table, key, columns = [] }, json) {
  const written = isPostgres(db) ? [...columns, "tokens"] : columns;
  const names = (list, ...prefix) => sql.join(list.map((column) => sql.id(...prefix, column)));
  const all = [key, ...written];
  const rows = isPostgres(db)
    ? sql`select ${names(all)} from json_populate_recordset(null::${sql.id(table)}, ${json})`
    : sql`select ${sql.join(all.map((column) => sql`value ->> ${sql.lit(column)}`))} from json_each(${json}) where true`;
  const [stored, sent] = [names(written, table), names(written, "excluded")];
  const onConflict =
    written.length > 0
      ? sql`update set (${names(written)}) = (select ${sent}) where (${stored}) is distinct from (${sent})`
      : sql`nothing`;
  return sql`insert into ${sql.id(table)} (${names(all)}) ${rows} on conflict (${sql.id(key)}) do ${onConflict}`.execute(
    db,
  );
}

function replaceTokens(db, index, json) {
  const { table, key } = index;
  return sql`insert or replace into ${tokenIndexOf(index)} (rowid, tokens)
    select entry.rowid, value ->> 'tokens'
    from json_each(${json}) cross join ${sql.id(table)} as entry on ${sql.id("entry", key)} = value ->> ${sql.lit(key)}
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
  const { key, columns = [] } = index;
  const [entries, gone] = [[], []];
  for (const record of records) {
    const tokens = index.tokensOf(record);
    const copied = Object.fromEntries([key, ...columns].map((column) => [column, record[column]]));
    if (tokens) entries.push({ ...copied, stamp: newStamp(), tokens: tokens.join(" ") });
    else gone.push(record[key]);
  }

  await deleteEntries(db, index, gone);
  if (entries.length === 0) return;
  const json = JSON.stringify(entries);
  await upsertEntries(db, index, json);
  if (!isPostgres(db)) await replaceTokens(db, index, json);
}

/** The same for the records whose `column` has this value. */
export async function indexWhere(db, index, column, value) {
  await indexRecords(db, index, await index.records(db).where(column, "=", value).execute());
}
