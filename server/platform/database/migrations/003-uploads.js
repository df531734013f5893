import { belongsTo, keyType, primary, required } from "../columns.js";

export async function up(db) {
  const key = keyType(db);

  await db.schema
    .createTable("uploads")
    .addColumn("id", key, primary)
    .addColumn("ownerId", key, belongsTo("profiles.id"))
    .addColumn("purpose", "text", required)
    // Since when nothing has used it; null while something does.
    .addColumn("unusedSince", "bigint")
    .execute();
  await db.schema.createIndex("uploadsByOwner").on("uploads").column("ownerId").execute();
  await db.schema.createIndex("uploadsUnused").on("uploads").column("unusedSince").execute();

  await db.schema
    .createTable("uploadUses")
    .addColumn("holderId", key, required)
    .addColumn("uploadId", key, belongsTo("uploads.id"))
    .addPrimaryKeyConstraint("uploadUsesKey", ["holderId", "uploadId"])
    .execute();
  await db.schema.createIndex("uploadUsesByUpload").on("uploadUses").column("uploadId").execute();
}
