import { sql } from "kysely";

import { belongsTo, keyType, primary, required, startsAt } from "../columns.js";

export async function up(db) {
  const key = keyType(db);

  // What is said, stored once however many hear it.
  await db.schema
    .createTable("notices")
    .addColumn("id", key, primary)
    .addColumn("actorId", key, (column) => column.references("profiles.id").onDelete("set null"))
    .addColumn("kind", "text", required)
    .addColumn("targetType", "text", required)
    .addColumn("targetId", key, required)
    .addColumn("replyId", key)
    .addColumn("title", "text", required)
    .addColumn("body", "text")
    .addColumn("withdrawn", "integer", startsAt(0))
    .addColumn("createdAt", "bigint", required)
    .execute();
  for (const column of ["actorId", "targetId", "replyId", "createdAt"]) {
    await db.schema.createIndex(`notices_${column}`).on("notices").column(column).execute();
  }

  // A notice on its way to an audience, which it has reached up to one profile id.
  await db.schema
    .createTable("announcements")
    .addColumn("noticeId", key, (column) => belongsTo("notices.id")(column).primaryKey())
    .addColumn("audience", "text", required)
    .addColumn("reachedId", key, startsAt(""))
    .addColumn("queuedAt", "bigint", required)
    .execute();
  await db.schema.createIndex("announcementsInTurn").on("announcements").column("queuedAt").execute();

  await db.schema
    .createTable("notifications")
    .addColumn("noticeId", key, belongsTo("notices.id"))
    .addColumn("recipientId", key, belongsTo("profiles.id"))
    .addColumn("read", "integer", startsAt(0))
    .addColumn("push", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("notificationsKey", ["noticeId", "recipientId"])
    .execute();
  await db.schema
    .createIndex("notificationsByRecipient")
    .on("notifications")
    .columns(["recipientId", "createdAt", "noticeId"])
    .execute();
  await db.schema
    .createIndex("notificationsUnread")
    .on("notifications")
    .column("recipientId")
    .where(sql.ref("read"), "=", 0)
    .execute();

  // Until when a user gets no further push from a source: new topics, or one seller's ads.
  await db.schema
    .createTable("pushPauses")
    .addColumn("source", key, required)
    .addColumn("recipientId", key, required)
    .addColumn("endsAt", "bigint", required)
    .addPrimaryKeyConstraint("pushPausesKey", ["source", "recipientId"])
    .execute();
}
