import { sql } from "kysely";

export async function up(db) {
  // Only the kinds of content hold uploads under a bare id.
  await db
    .updateTable("uploadUses")
    .set({ holderId: sql`'verification:' || "holderId"` })
    .where("holderId", "in", db.selectFrom("verificationRequests").select("id"))
    .execute();
}
