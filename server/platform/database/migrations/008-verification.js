import { belongsTo, keyType, primary, required } from "../columns.js";

export async function up(db) {
  const key = keyType(db);

  await db.schema
    .createTable("verificationRequests")
    .addColumn("id", key, primary)
    .addColumn("profileId", key, belongsTo("profiles.id"))
    .addColumn("status", "text", required)
    .addColumn("profession", "text", required)
    // Null once the request is decided or cancelled, when the document is erased.
    .addColumn("documentUrl", "text")
    .addColumn("note", "text")
    .addColumn("reason", "text")
    .addColumn("createdAt", "bigint", required)
    .addColumn("reviewedAt", "bigint")
    .addColumn("revokedAt", "bigint")
    .execute();
  await db.schema
    .createIndex("verificationRequestsByProfile")
    .on("verificationRequests")
    .columns(["profileId", "createdAt", "id"])
    .execute();
  await db.schema
    .createIndex("verificationRequestsByStatus")
    .on("verificationRequests")
    .columns(["status", "createdAt", "id"])
    .execute();
}
