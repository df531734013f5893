import { sql } from "kysely";

import { belongsTo, isPostgres, keyType, primary, required, startsAt } from "../columns.js";

const ON_SHELF = sql`state = 'active' and "hiddenBy" = 0 and "expiryStep" < 2`;

// What lists filter and sort by. Each of their indexes holds it all, so a scan never reads an ad's row.
const FACETS = [
  "publishedAt",
  "provinceId",
  "districtId",
  "categoryId",
  "priceKurus",
  "tonKurus",
  "updatedAt",
];

const withFacets = (table) =>
  table
    .addColumn("provinceId", "integer", required)
    .addColumn("districtId", "integer", required)
    .addColumn("categoryId", "integer", required)
    .addColumn("priceKurus", "bigint", required)
    // The price of a ton, which is a whole number for ads by the kilogram too. Null for other units.
    .addColumn("tonKurus", "bigint")
    .addColumn("updatedAt", "bigint", required);

async function createAds(db) {
  const key = keyType(db);

  await db.schema
    .createTable("ads")
    // No two ads share a millisecond, so it is their key: short in indexes, and SQLite's row id.
    .addColumn("publishedAt", isPostgres(db) ? "bigint" : "integer", primary)
    .addColumn("id", key, (column) => column.notNull().unique())
    .addColumn("ownerId", key, belongsTo("profiles.id"))
    .addColumn("state", "text", required)
    .addColumn("hiddenBy", "integer", required)
    .addColumn("expiryStep", "integer", startsAt(0))
    .$call(withFacets)
    .addColumn("unit", "text", required)
    .addColumn("quantityThousandths", "bigint")
    .addColumn("createdAt", "bigint", required)
    .addColumn("soldAt", "bigint")
    .addColumn("title", "text", required)
    .addColumn("photos", "text", required)
    .addColumn("description", "text", required)
    .execute();

  const index = (name, columns) => db.schema.createIndex(name).on("ads").columns(columns);
  await index("adsByOwner", ["ownerId", "publishedAt"]).execute();
  await index("adsByExpiry", ["expiryStep", "updatedAt"]).where(ON_SHELF).execute();

  const orders = ["publishedAt", "priceKurus", "tonKurus"];
  const groups = [[], ["provinceId"], ["categoryId"], ["provinceId", "categoryId"]];
  const shelves = groups.flatMap((group) => orders.map((by) => [...group, by]));
  for (const leading of [...shelves, ["districtId", "publishedAt"]]) {
    await index(`shelf_${leading.join("_")}`, [...new Set([...leading, ...FACETS])])
      .where(ON_SHELF)
      .execute();
  }
}

async function createAdWords(db) {
  const key = keyType(db);
  const wordKey = ["stem", "publishedAt", "word"];

  const table = db.schema
    .createTable("adWords")
    .addColumn("stem", key, required)
    .addColumn("publishedAt", "bigint", (column) => belongsTo("ads.publishedAt")(column).onUpdate("cascade"))
    .addColumn("word", key, required)
    .addColumn("overlap", "integer", required)
    .$call(withFacets);

  const index = (name, columns) => db.schema.createIndex(name).on("adWords").columns(columns);
  const wholeRowsBy = (by) =>
    index(`words_${by}`, [...new Set(["stem", by, ...wordKey, "overlap", ...FACETS])]);

  // Either way, one tree holds whole rows in the order of the key.
  if (isPostgres(db)) {
    await table.execute();
    await wholeRowsBy("publishedAt").execute();
  } else {
    await table
      .addPrimaryKeyConstraint("adWordsKey", wordKey)
      .modifyEnd(sql`without rowid`)
      .execute();
  }
  await wholeRowsBy("priceKurus").execute();
  await wholeRowsBy("tonKurus").where("tonKurus", "is not", null).execute();
  await index("words_word", ["word"])
    .where(sql`word != stem`)
    .execute();
  await index("adWordsByAd", ["publishedAt"]).execute();
}

export async function up(db) {
  const key = keyType(db);
  await createAds(db);
  await createAdWords(db);

  await db.schema
    .createTable("favourites")
    .addColumn("profileId", key, belongsTo("profiles.id"))
    .addColumn("adId", key, belongsTo("ads.id"))
    .addColumn("favouredAt", "bigint", required)
    .addPrimaryKeyConstraint("favouritesKey", ["adId", "profileId"])
    .execute();
  await db.schema
    .createIndex("favouritesByProfile")
    .on("favourites")
    .columns(["profileId", "favouredAt", "adId"])
    .execute();
}
