import { belongsTo, keyType, required } from "../columns.js";

export async function up(db) {
  const key = keyType(db);

  await db.schema
    .createTable("drafts")
    .addColumn("ownerId", key, belongsTo("profiles.id"))
    .addColumn("id", key, required)
    .addColumn("kind", "text", required)
    .addColumn("revision", "integer", required)
    .addColumn("updatedAt", "bigint", required)
    .addColumn("photos", "text", required)
    .addColumn("missingPhotos", "text", required)
    .addColumn("content", "text", required)
    .addPrimaryKeyConstraint("draftsKey", ["ownerId", "id"])
    .execute();
  await db.schema.createIndex("draftsByOwner").on("drafts").columns(["ownerId", "updatedAt", "id"]).execute();
}
