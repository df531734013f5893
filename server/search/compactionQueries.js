import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";
import { inSteps, oneAtATime } from "#server/platform/steps.js";

import { tokenIndexOf } from "./entryQueries.js";

// A deleted entry matches no search, but both text indexes keep its words until they are written anew.
// FTS5's `secure-delete` would erase them at once, and hold up every request by 7 ms for each long ad.

const PAGES_PER_STEP = 100;
const FTS5_DEFAULT_AUTOMERGE = 4;

const tellFts5 = (db, index, command, value) =>
  sql`insert into ${tokenIndexOf(index)} (${tokenIndexOf(index)}, rank)
    values (${command}, ${sql.lit(value)})`.execute(db);

async function mergeInSteps(context, index) {
  const changesOf = async (db) => (await sql`select total_changes() as count`.execute(db)).rows[0].count;
  // A negative number of pages starts a merge of everything, and a positive one goes on with it.
  let pages = -PAGES_PER_STEP;
  async function step(db) {
    const before = await changesOf(db);
    await tellFts5(db, index, "merge", pages);
    pages = PAGES_PER_STEP;
    return (await changesOf(db)) - before > 1;
  }

  // FTS5 would leave the merge half done once users' writes had made as many segments as it has inputs.
  // So those are merged in pairs, and a deleted entry makes sure of a second input.
  await tellFts5(context.db, index, "usermerge", 2);
  await sql`replace into ${tokenIndexOf(index)} (rowid, tokens) values (0, '_')`.execute(context.db);
  await sql`delete from ${tokenIndexOf(index)} where rowid = 0`.execute(context.db);

  // Otherwise a user's write could take on the rest of the merge in one go.
  await tellFts5(context.db, index, "automerge", 0);
  try {
    await inSteps(context, () => context.db.connection().execute(step));
  } finally {
    await tellFts5(context.db, index, "automerge", FTS5_DEFAULT_AUTOMERGE);
  }
}

async function reindexConcurrently({ db, signal }, index) {
  await db.connection().execute(async (connection) => {
    const run = async (query) => {
      signal?.throwIfAborted();
      return (await query.execute(connection)).rows;
    };
    // It waits for any backup to end, which a server that is stopping cannot.
    const [{ pid }] = await run(sql`select pg_backend_pid() as pid`);
    const cancel = () => sql`select pg_cancel_backend(${pid})`.execute(db).catch(() => {});
    signal?.addEventListener("abort", cancel);
    try {
      const halfBuilt = await run(
        sql`select indexname from pg_indexes
          where schemaname = current_schema() and indexname ~ ${`^${index.table}Tokens_cc(new|old)`}`,
      );
      for (const { indexname } of halfBuilt) await run(sql`drop index concurrently ${sql.id(indexname)}`);
      await run(sql`reindex index concurrently ${tokenIndexOf(index)}`);
    } catch (error) {
      signal?.throwIfAborted();
      throw error;
    } finally {
      signal?.removeEventListener("abort", cancel);
    }
  });
}

/** Writes a text index anew without the words of deleted entries. Searches and writes go on meanwhile. */
export const compactIndex = (context, index) =>
  oneAtATime(index, () => (isPostgres(context.db) ? reindexConcurrently : mergeInSteps)(context, index));
