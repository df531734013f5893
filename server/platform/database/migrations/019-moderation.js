import { startsAt } from "../columns.js";

export async function up(db) {
  // A document from a PDF has a file for each page.
  for (const table of ["uploads", "verificationRequests"])
    await db.schema.alterTable(table).addColumn("pageCount", "integer", startsAt(1)).execute();
  // Null once the document is erased.
  await db.schema.alterTable("verificationRequests").addColumn("registryNumber", "text").execute();

  // With `targetId`, one account's waiting items are counted without reading the whole queue.
  await db.schema.dropIndex("reportsByOwner").execute();
  await db.schema
    .createIndex("reportsByOwner")
    .on("reports")
    .columns(["ownerId", "status", "targetId"])
    .execute();

  // The overview counts from these indexes alone.
  const counted = { profiles: [], ads: [], services: ["state", "hiddenBy"], topics: ["state", "hiddenBy"] };
  for (const [table, filters] of Object.entries(counted))
    await db.schema
      .createIndex(`${table}ByCreation`)
      .on(table)
      .columns(["createdAt", ...filters])
      .execute();
}
