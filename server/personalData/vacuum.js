import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";
import { insertIfNew } from "#server/platform/database/writing.js";

// SQLite overwrites a deleted row, but copies of it outlast that in two places: the write-ahead
// log, and the free space of pages that the row once moved out of. PostgreSQL's files are its host's.

export async function emptyWriteAheadLog(db) {
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

export async function noteErasure(db, erasedAt) {
  if (!isPostgres(db)) await insertIfNew(db, "recentErasures", { erasedAt });
}

/** Rewrites the whole file, which holds up every request: so only at night, and only when needed. */
export async function rewriteAfterErasures(db) {
  const { latest } = await db
    .selectFrom("recentErasures")
    .select(db.fn.max("erasedAt").as("latest"))
    .executeTakeFirst();
  if (latest === null) return;
  await sql`vacuum`.execute(db);
  await db.deleteFrom("recentErasures").where("erasedAt", "<=", latest).execute();
  await emptyWriteAheadLog(db);
}
