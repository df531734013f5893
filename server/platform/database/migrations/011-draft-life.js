import { randomUUID } from "node:crypto";

import { startsAt } from "../columns.js";

const POST_TABLES = ["ads", "services", "topics", "replies"];

export async function up(db) {
  const drafts = db.schema.alterTable("drafts");
  await drafts.addColumn("photoKeys", "text", startsAt("[]")).execute();
  await drafts.addColumn("changes", "text", startsAt("[]")).execute();
  await drafts.addColumn("device", "text").execute();
  await drafts.addColumn("isClosed", "integer", startsAt(0)).execute();

  // Publishing used to leave the draft behind. It may hold words that its post lacks, so it gets an id of its own.
  const leftovers = await db
    .selectFrom("drafts")
    .select(["ownerId", "id"])
    .where(({ or, exists, selectFrom }) =>
      or(POST_TABLES.map((table) => exists(selectFrom(table).select("id").whereRef("id", "=", "drafts.id")))),
    )
    .execute();
  for (const { ownerId, id } of leftovers) {
    const newId = randomUUID();
    await db
      .updateTable("drafts")
      .set({ id: newId })
      .where("ownerId", "=", ownerId)
      .where("id", "=", id)
      .execute();
    await db
      .updateTable("uploadUses")
      .set({ holderId: `draft:${ownerId}:${newId}` })
      .where("holderId", "=", `draft:${ownerId}:${id}`)
      .execute();
  }
}
