import { keyType, primary, required } from "../columns.js";

export async function up(db) {
  const key = keyType(db);

  // The session that was given the recovery code, until its user confirms having kept it.
  await db.schema.alterTable("accounts").addColumn("codeShownTo", key).execute();
  // The code of the last recovery, by which a repeat of that request is recognised.
  await db.schema.alterTable("accounts").addColumn("spentRecoveryHash", "text").execute();

  // Sessions that were ended from another device. They outlive their profile, so that a device
  // which returns after the erasure still learns to wipe itself.
  await db.schema
    .createTable("endedSessions")
    .addColumn("id", key, primary)
    .addColumn("profileId", key, (column) => column.references("profiles.id").onDelete("set null"))
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await db.schema.createIndex("endedSessionsByProfile").on("endedSessions").column("profileId").execute();
}
