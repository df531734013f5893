import { sql } from "kysely";

import { belongsTo, isPostgres, keyType, primary, required, startsAt } from "../columns.js";

// These tables start empty, and the server fills them when it starts: see search/rebuild.js.

/** Creates a table of entries with a text index: a column on PostgreSQL, an FTS5 table on SQLite. */
export async function createSearchTable(db, name, addColumns) {
  const run = (statement) => sql.raw(statement).execute(db);
  const table = db.schema.createTable(name).$call(addColumns);

  if (isPostgres(db)) {
    await table.addColumn("tokens", sql`tsvector`, required).execute();
    // Every search would have to scan the list of pending entries that `fastupdate` keeps.
    await run(`create index "${name}Tokens" on "${name}" using gin (tokens) with (fastupdate = off)`);
    return;
  }

  await table.execute();
  await run(`create virtual table ${name}Tokens
    using fts5(tokens, detail = none, content = '', contentless_delete = 1, tokenize = "ascii tokenchars '_-'")`);
  // A job merges deleted entries away in short steps, so no user's write has to.
  await run(`insert into ${name}Tokens (${name}Tokens, rank) values ('deletemerge', 0)`);
  await run(`create trigger ${name}Deleted after delete on ${name}
    begin delete from ${name}Tokens where rowid = old.rowid; end`);
}

// FTS5 needs a number for each entry, which `vacuum` keeps only if it is a declared key.
export const referTo = (db, source) => (table) =>
  isPostgres(db)
    ? table.addColumn("id", keyType(db), (id) => belongsTo(`${source}.id`)(id).primaryKey())
    : table
        .addColumn("number", "integer", primary)
        .addColumn("id", "text", (id) => belongsTo(`${source}.id`)(id).unique());

// Each index holds what lists filter and sort by, so a scan reads nothing else.
const COVERED = [
  "publishedAt",
  "provinceId",
  "districtId",
  "categoryId",
  "productId",
  "priceKurus",
  "tonKurus",
  "lotKg",
  "terms",
  "updatedAt",
  "stamp",
];

const AD_ORDERS = [
  ["priceKurus"],
  ["tonKurus"],
  ["provinceId", "publishedAt"],
  ["categoryId", "publishedAt"],
  ["categoryId", "priceKurus"],
  ["districtId", "publishedAt"],
  ["productId", "publishedAt"],
];

async function createAdSearch(db) {
  const key = keyType(db);
  await createSearchTable(db, "adSearch", (table) =>
    table
      .addColumn("publishedAt", isPostgres(db) ? "bigint" : "integer", (column) =>
        belongsTo("ads.publishedAt")(column).primaryKey(),
      )
      .addColumn("updatedAt", "bigint", required)
      .addColumn("stamp", "bigint", required)
      .addColumn("priceKurus", "bigint", required)
      .addColumn("tonKurus", "bigint")
      .addColumn("lotKg", "bigint")
      .addColumn("terms", "integer", required)
      .addColumn("provinceId", "integer", required)
      .addColumn("districtId", "integer", required)
      .addColumn("categoryId", "integer", required)
      .addColumn("productId", key)
      .addColumn("ownerId", key, required),
  );

  if (!isPostgres(db))
    await sql`create virtual table adSearchVocabulary using fts5vocab(adSearchTokens, instance)`.execute(db);

  // PostgreSQL's rows hold the tokens too, which makes them slow to scan by date.
  for (const leading of isPostgres(db) ? [...AD_ORDERS, ["publishedAt"]] : AD_ORDERS) {
    // A going price counts each seller once.
    const sellers = leading[0] === "productId" ? ["ownerId"] : [];
    const index = db.schema
      .createIndex(`adSearch_${leading.join("_")}`)
      .on("adSearch")
      .columns([...new Set([...leading, ...COVERED, ...sellers])]);
    await (leading[0] === "tonKurus" ? index.where("tonKurus", "is not", null) : index).execute();
  }
}

async function dropWordTables(db) {
  await db.schema.dropTable("adWords").execute();
  await db.schema.dropTable("searchTerms").execute();

  const groups = ["", "provinceId_", "categoryId_", "provinceId_categoryId_"];
  const orders = groups.flatMap((group) => ["publishedAt", "priceKurus", "tonKurus"].map((by) => group + by));
  for (const order of [...orders, "districtId_publishedAt"])
    await db.schema.dropIndex(`shelf_${order}`).execute();
}

export async function up(db) {
  await dropWordTables(db);

  await db.schema.alterTable("ads").addColumn("productId", keyType(db)).execute();
  await db.schema.alterTable("ads").addColumn("isProductChosen", "integer", startsAt(0)).execute();
  await db.schema.dropIndex("adsByExpiry").execute();
  await db.schema
    .createIndex("adsByExpiry")
    .on("ads")
    .columns(["expiryStep", "updatedAt"])
    .where(sql`state = 'active' and "hiddenBy" = 0`)
    .execute();

  await createAdSearch(db);
  await createSearchTable(db, "profileSearch", referTo(db, "profiles"));
  await createSearchTable(db, "serviceSearch", referTo(db, "services"));
  await createSearchTable(db, "topicSearch", referTo(db, "topics"));

  await db.schema
    .createTable("searchVersions")
    .addColumn("name", keyType(db), primary)
    .addColumn("version", "text", required)
    .execute();
}
