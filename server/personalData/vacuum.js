import { stat } from "node:fs/promises";

import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";
import { HostError } from "#server/platform/errors.js";
import { freeBytesIn } from "#server/platform/health.js";
import { REVERSE_INDEX } from "#server/savedSearches/reverseIndex.js";
import { compactIndex } from "#server/search/compactionQueries.js";
import { allSearchIndexes } from "#server/search/rebuild.js";

// SQLite overwrites a deleted row, but copies of it outlast that in the text indexes, the write-ahead
// log, and the free space of pages that the row once moved out of. PostgreSQL's files are its host's.

// Enough for a list that another thread is reading. During a backup it gives up, and its job tries again.
const WAIT_FOR_READERS_MS = 50;

export async function emptyWriteAheadLog({ db }) {
  if (isPostgres(db)) return;
  await db.connection().execute(async (db) => {
    const waitFor = (milliseconds) => sql`pragma busy_timeout = ${sql.lit(milliseconds)}`.execute(db);
    const [{ timeout }] = (await sql`pragma busy_timeout`.execute(db)).rows;
    await waitFor(WAIT_FOR_READERS_MS);
    await sql`pragma wal_checkpoint(truncate)`.execute(db).finally(() => waitFor(timeout));
  });
}

/** Takes the words of deleted records out of the text indexes' files. */
export async function compactSearchIndexes(context) {
  for (const index of [...allSearchIndexes(), REVERSE_INDEX]) await compactIndex(context, index);
  await emptyWriteAheadLog(context);
}

/** PostgreSQL keeps the erased rows themselves for a while, so there the nightly job is soon enough. */
export async function clearErasedCopies(context) {
  if (!isPostgres(context.db)) await compactSearchIndexes(context);
}

/** Rewrites the embedded database's whole file. Nothing else can write meanwhile. */
export async function vacuum(context) {
  const { db, databaseFile } = context;
  // One copy in a temporary file, and one in the log.
  const needed = 2 * (await stat(databaseFile)).size;
  if ((await freeBytesIn(context.folder)) < needed)
    throw new HostError(
      `The rewrite needs ${Math.ceil(needed / 1e6)} MB free in DATA_DIR. Nothing was changed.`,
    );
  await compactSearchIndexes(context);
  await sql`vacuum`.execute(db).finally(() => emptyWriteAheadLog(context));
}
