import { keyType, required } from "../columns.js";

// Each product's going price by the kilogram, as it last stood on each day.
function createPriceHistory(db) {
  return db.schema
    .createTable("priceHistory")
    .addColumn("productId", keyType(db), required)
    .addColumn("day", keyType(db), required)
    .addColumn("lowKurus", "bigint", required)
    .addColumn("medianKurus", "bigint", required)
    .addColumn("highKurus", "bigint", required)
    .addColumn("count", "integer", required)
    .addColumn("sellers", "integer", required)
    .addPrimaryKeyConstraint("priceHistoryKey", ["productId", "day"])
    .execute();
}

export async function up(db) {
  await createPriceHistory(db);
  await db.schema.createIndex("priceHistoryByDay").on("priceHistory").column("day").execute();

  // The price from which a drop is measured, if that is not the current one, and when one was last told.
  for (const column of ["peakKurus", "dropToldAt"])
    await db.schema.alterTable("ads").addColumn(column, "bigint").execute();
}
