import { sql } from "kysely";

import { belongsTo, keyType, primary, required, startsAt } from "../columns.js";

/** Inbox rows that exist stay as they are, so topics that were half delivered get the rest of theirs. */
async function finishTopicAnnouncements(db) {
  for (const queued of await db.selectFrom("announcements").selectAll().execute()) {
    const { interestedIn } = JSON.parse(queued.audience);
    if (!interestedIn) continue;
    await sql`
      insert into notifications ("noticeId", "recipientId", push, "createdAt")
      select notices.id, interests."profileId", 0, notices."createdAt" from notices, interests
      where notices.id = ${queued.noticeId} and interests."categoryId" = ${interestedIn}
        and interests."profileId" > ${queued.reachedId} and interests."profileId" <> notices."actorId"
    `.execute(db);
    await db.deleteFrom("announcements").where("noticeId", "=", queued.noticeId).execute();
  }
}

async function addCategoryNotices(db) {
  const key = keyType(db);

  // A notice with a category has no inbox rows: those who have that interest read it from here.
  await db.schema.alterTable("notices").addColumn("categoryId", "integer").execute();
  await db.schema
    .createIndex("noticesOfCategories")
    .on("notices")
    .columns(["createdAt", "id", "categoryId"])
    .where(sql.ref("categoryId"), "is not", null)
    .execute();

  // The inbox holds the category's notices after `since`, and those up to `readUntil` are read.
  for (const column of ["since", "readUntil"])
    await db.schema.alterTable("interests").addColumn(column, "bigint", startsAt(0)).execute();

  // Later ones that were read one by one.
  await db.schema
    .createTable("noticeReads")
    .addColumn("readerId", key, belongsTo("profiles.id"))
    .addColumn("noticeId", key, belongsTo("notices.id"))
    .addPrimaryKeyConstraint("noticeReadsKey", ["readerId", "noticeId"])
    .execute();
  await db.schema.createIndex("noticeReadsByNotice").on("noticeReads").column("noticeId").execute();

  // The notice whose push started the pause.
  await db.schema.alterTable("pushPauses").addColumn("noticeId", key).execute();
  await db.schema.createIndex("pushPausesByRecipient").on("pushPauses").column("recipientId").execute();
}

async function watchJobs(db) {
  // One row: when a server last ran, and when the clock last leapt.
  await db.schema
    .createTable("clock")
    .addColumn("id", "integer", primary)
    .addColumn("seenAt", "bigint", required)
    .addColumn("leaptAt", "bigint", required)
    .execute();
  await sql`insert into clock select 1, "nextTurnAt", 0 from "jobTurns" order by "nextTurnAt" limit 1`.execute(
    db,
  );

  await db.schema.alterTable("jobTurns").addColumn("succeededAt", "bigint").execute();
  await db.schema.alterTable("jobTurns").addColumn("isFailing", "integer", startsAt(0)).execute();
  await db.schema.dropTable("recentErasures").execute();
}

async function queueFileRemovals(db) {
  await db.schema
    .createTable("fileRemovals")
    .addColumn("name", keyType(db), primary)
    .addColumn("dueAt", "bigint", required)
    .execute();
  await db.schema
    .createTable("backupLeases")
    .addColumn("id", keyType(db), primary)
    .addColumn("endsAt", "bigint", required)
    .execute();
}

export async function up(db) {
  await finishTopicAnnouncements(db);
  await addCategoryNotices(db);
  await watchJobs(db);
  await queueFileRemovals(db);
}
