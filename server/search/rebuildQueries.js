import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";

import { tokenIndexOf } from "./entryQueries.js";

/** The version with which each index was last built whole, by its table. */
export async function findVersions(db) {
  const rows = await db.selectFrom("searchVersions").selectAll().execute();
  return Object.fromEntries(rows.map(({ name, version }) => [name, version]));
}

export async function saveVersion(db, { table }, version) {
  await db
    .insertInto("searchVersions")
    .values({ name: table, version })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ version }))
    .execute();
}

/** Has every index rebuilt at the next start. For records that were written without their entries. */
export async function forgetVersions(db) {
  await db.deleteFrom("searchVersions").execute();
}

export async function countRecords(db, { source }) {
  return (await db.selectFrom(source).select(db.fn.countAll().as("count")).executeTakeFirst()).count;
}

/** The next records in the order of their key, locked against other servers' changes. */
export function lockNextRecords(db, index, { after, limit }) {
  const key = `${index.source}.${index.key}`;
  return index
    .records(db)
    .$if(after !== undefined, (rest) => rest.where(key, ">", after))
    .orderBy(key)
    .limit(limit)
    .$if(isPostgres(db), (rest) => rest.forNoKeyUpdate())
    .execute();
}

/** Runs `write`, which may replace most of an index, and leaves the index compact. */
export async function inBulk(db, index, write) {
  const tokens = tokenIndexOf(index);
  if (isPostgres(db)) {
    const setFastUpdate = (isOn) =>
      sql`alter index ${tokens} set (fastupdate = ${sql.lit(isOn)})`.execute(db);
    // GIN then takes entries in batches, and `vacuum` adds the last of them.
    await setFastUpdate(true);
    await write();
    await setFastUpdate(false);
    await sql`vacuum (analyze) ${sql.id(index.table)}`.execute(db);
    return;
  }

  await write();
  await sql`insert into ${tokens} (${tokens}) values ('optimize')`.execute(db);
}
