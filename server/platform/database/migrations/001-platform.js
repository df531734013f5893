import { sql } from "kysely";

import { isPostgres, keyType, primary, required, startsAt } from "../columns.js";

export async function up(db) {
  const key = keyType(db);

  await db.schema
    .createTable("counters")
    .addColumn("key", key, primary)
    .addColumn("count", "integer", required)
    .addColumn("endsAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("jobTurns")
    .addColumn("name", key, primary)
    .addColumn("nextTurnAt", "bigint", required)
    .execute();

  // Named as Socket.IO's PostgreSQL adapter expects. It holds an event for seconds.
  if (isPostgres(db)) {
    await db.schema
      .createTable("socket_io_attachments")
      .addColumn("id", "bigserial", primary)
      .addColumn("created_at", "timestamptz", startsAt(sql`now()`))
      .addColumn("payload", "bytea", required)
      .execute();
  }

  await db.schema
    .createTable("searchTerms")
    .addColumn("kind", key, required)
    .addColumn("term", key, required)
    .addColumn("itemId", key, required)
    .addColumn("sortKey", key)
    .addPrimaryKeyConstraint("searchTermsKey", ["kind", "term", "itemId"])
    .execute();
  await db.schema.createIndex("searchTermsByItem").on("searchTerms").columns(["itemId", "term"]).execute();
  await db.schema
    .createIndex("searchTermsInOrder")
    .on("searchTerms")
    .expression(sql`substr(term, 1, 3), "sortKey", "itemId", term`)
    .where("sortKey", "is not", null)
    .execute();
}
