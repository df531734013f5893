import { belongsTo, keyType, primary, required, startsAt } from "../columns.js";

// What someone did to another's record outlives their account, without their name.
const outlives = (column) => column.references("profiles.id").onDelete("set null");

export async function up(db) {
  const key = keyType(db);
  const index = (name, table, columns) => db.schema.createIndex(name).on(table).columns(columns).execute();

  await db.schema
    .createTable("reports")
    .addColumn("id", key, primary)
    .addColumn("reporterId", key, outlives)
    .addColumn("ownerId", key, belongsTo("profiles.id"))
    .addColumn("targetType", "text", required)
    .addColumn("targetId", key, required)
    .addColumn("status", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("reason", "text")
    .addColumn("note", "text")
    // The item as it was reported, in JSON. Kept only while the report is open.
    .addColumn("snapshot", "text")
    .execute();
  await index("reportsByStatus", "reports", ["status", "createdAt", "id"]);
  await index("reportsByTarget", "reports", ["targetId", "targetType", "status", "createdAt", "id"]);
  await index("reportsToCount", "reports", ["status", "targetId", "ownerId"]);
  await index("reportsByReporter", "reports", ["reporterId", "createdAt"]);
  await index("reportsByOwner", "reports", ["ownerId", "status"]);

  // The moderators' decisions that are in force: each hidden item and each suspended account.
  await db.schema
    .createTable("sanctions")
    .addColumn("id", key, primary)
    .addColumn("kind", "text", required)
    .addColumn("ownerId", key, belongsTo("profiles.id"))
    .addColumn("targetType", "text", required)
    .addColumn("targetId", key, required)
    .addColumn("reason", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("sanctionsOnce", ["ownerId", "targetId", "targetType", "kind"])
    .execute();
  await index("sanctionsByKind", "sanctions", ["kind", "createdAt", "id"]);

  await db.schema
    .createTable("moderationLog")
    .addColumn("id", key, primary)
    .addColumn("moderatorId", key, outlives)
    .addColumn("subjectId", key, outlives)
    .addColumn("action", "text", required)
    .addColumn("targetType", "text", required)
    .addColumn("targetId", key)
    .addColumn("reason", "text")
    .addColumn("createdAt", "bigint", required)
    .execute();
  await index("moderationLogByTime", "moderationLog", ["createdAt", "id"]);
  await index("moderationLogBySubject", "moderationLog", ["subjectId", "createdAt", "id"]);
  await index("moderationLogByModerator", "moderationLog", ["moderatorId"]);

  // Erasures since the embedded database's file was last rewritten.
  await db.schema.createTable("recentErasures").addColumn("erasedAt", "bigint", primary).execute();

  await db.schema.alterTable("profiles").addColumn("allowsEarlyErasure", "integer", startsAt(0)).execute();
  await db.schema
    .createIndex("profilesLeaving")
    .on("profiles")
    .columns(["deletionRequestedAt", "id"])
    .where("deletionRequestedAt", "is not", null)
    .execute();
}
