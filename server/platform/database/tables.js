import { sql } from "kysely";

import { isPostgres } from "./columns.js";
import { MIGRATIONS_TABLE } from "./migrate.js";

/** Where PostgreSQL keeps events too large for a notification while they pass between servers. */
export const RELAY_TABLE = "socket_io_attachments";

// The search indexes, which are rebuilt from the records.
const DERIVED_TABLE = /^(\w+Search|searchVersions)$/;

// Neither lists computed columns, views or what serves an index.
const COLUMNS = {
  postgres: sql`
    select table_name::text as "table", column_name::text as "column"
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema() and table_type = 'BASE TABLE' and is_generated = 'NEVER'
    order by table_name, ordinal_position`,
  sqlite: sql`
    select t.name as "table", c.name as "column"
    from pragma_table_list as t join pragma_table_info(t.name) as c
    where t.schema = 'main' and t.type = 'table' and t.name not like 'sqlite_%'
    order by t.name, c.cid`,
};

/** The tables that hold records, as `{ name, columns }`, read from the database itself. */
export async function listTables(db) {
  const { rows } = await COLUMNS[isPostgres(db) ? "postgres" : "sqlite"].execute(db);
  return [...new Set(rows.map(({ table }) => table))]
    .filter((name) => name !== MIGRATIONS_TABLE && name !== RELAY_TABLE && !DERIVED_TABLE.test(name))
    .map((name) => ({ name, columns: rows.filter((row) => row.table === name).map((row) => row.column) }));
}
