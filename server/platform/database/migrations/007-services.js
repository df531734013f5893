import { keyType, primary, required } from "../columns.js";

export async function up(db) {
  const key = keyType(db);

  // A service repeats its owner's position and verification, so that the directory is filtered and
  // ordered without a join. A cascading foreign key over those columns keeps the copies true.
  const copied = ["x", "y", "z", "verification"];
  await db.schema
    .createIndex("profilesAsOwners")
    .unique()
    .on("profiles")
    .columns(["id", ...copied])
    .execute();

  await db.schema
    .createTable("services")
    .addColumn("id", key, primary)
    .addColumn("ownerId", key, required)
    .addColumn("x", "double precision", required)
    .addColumn("y", "double precision", required)
    .addColumn("z", "double precision", required)
    .addColumn("verification", "text", required)
    .addColumn("state", "text", required)
    .addColumn("hiddenBy", "integer", required)
    .addColumn("categoryId", "integer", required)
    // One bit for each province: see services/area.js.
    .addColumn("areaLow", "bigint", required)
    .addColumn("areaHigh", "bigint", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("updatedAt", "bigint", required)
    .addColumn("title", "text", required)
    .addColumn("priceNote", "text")
    .addColumn("description", "text", required)
    .addForeignKeyConstraint(
      "servicesOwner",
      ["ownerId", ...copied],
      "profiles",
      ["id", ...copied],
      (owner) => owner.onUpdate("cascade").onDelete("cascade"),
    )
    .execute();

  const directory = [
    "z",
    "x",
    "y",
    "state",
    "hiddenBy",
    "verification",
    "areaLow",
    "areaHigh",
    "id",
    "ownerId",
  ];
  const indexes = {
    servicesByOwner: ["ownerId", "createdAt", "id"],
    servicesByNewest: ["createdAt", "id"],
    servicesByCategoryNewest: ["categoryId", "createdAt", "id"],
    servicesByPosition: directory,
    servicesByCategory: ["categoryId", ...directory],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await db.schema.createIndex(name).on("services").columns(columns).execute();
  }
}
