import { belongsTo, keyType, primary, required } from "../columns.js";
import { createSearchTable, referTo } from "./014-search.js";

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

async function createSavedSearches(db) {
  const key = keyType(db);
  await db.schema
    .createTable("savedSearches")
    .addColumn("id", key, primary)
    .addColumn("ownerId", key, belongsTo("profiles.id"))
    .addColumn("filters", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await db.schema.createIndex("savedSearchesByOwner").on("savedSearches").column("ownerId").execute();
  await createSearchTable(db, "reverseSearch", referTo(db, "savedSearches"));

  // The ads that have yet to be matched against them.
  await db.schema
    .createTable("newAds")
    .addColumn("adId", key, (column) => belongsTo("ads.id")(column).primaryKey())
    .addColumn("queuedAt", "bigint", required)
    .execute();
  await db.schema.createIndex("newAdsInTurn").on("newAds").column("queuedAt").execute();
}

export async function up(db) {
  await createSavedSearches(db);

  await createPriceHistory(db);
  await db.schema.createIndex("priceHistoryByDay").on("priceHistory").column("day").execute();
  // The products whose ads have changed since their price was recorded.
  await db.schema
    .createTable("priceChanges")
    .addColumn("id", keyType(db), primary)
    .addColumn("productId", keyType(db), required)
    .execute();

  // The price from which a drop is measured, if that is not the current one, and when one was last told.
  for (const column of ["peakKurus", "dropToldAt"])
    await db.schema.alterTable("ads").addColumn(column, "bigint").execute();
}
