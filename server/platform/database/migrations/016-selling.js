import { sql } from "kysely";

import { belongsTo, keyType, primary, startsAt } from "../columns.js";

async function createVisitTotals(db) {
  await db.schema
    .createTable("visitTotals")
    // The id of a listing of any kind.
    .addColumn("id", keyType(db), primary)
    .addColumn("ownerId", keyType(db), belongsTo("profiles.id"))
    .addColumn("views", "bigint", startsAt(0))
    .addColumn("contacts", "bigint", startsAt(0))
    .execute();
  await db.schema.createIndex("visitTotalsByOwner").on("visitTotals").column("ownerId").execute();
}

export async function up(db) {
  await createVisitTotals(db);
  await db.schema.alterTable("profiles").addColumn("declinesPhone", "integer", startsAt(0)).execute();

  const added = { pack: "text", minOrderThousandths: "bigint", readyOn: "text", priceChangedAt: "bigint" };
  for (const [name, type] of Object.entries(added))
    await db.schema.alterTable("ads").addColumn(name, type).execute();

  await db.schema.alterTable("ads").addColumn("terms", "integer", startsAt(0)).execute();
  // The quantity in whole kilograms. Null if it is not stated, or not a weight.
  await db.schema.alterTable("ads").addColumn("lotKg", "bigint").execute();
  await sql`update ads set "lotKg" = "quantityThousandths" / (case unit when 'kg' then 1000 else 1 end)
    where unit in ('kg', 'ton') and "quantityThousandths" is not null`.execute(db);
}
