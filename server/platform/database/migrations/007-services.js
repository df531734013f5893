import { sql } from "kysely";

import { keyType, primary, required } from "../columns.js";

export async function up(db) {
  const key = keyType(db);

  // A service repeats its owner's position and verification, so that the directory is filtered and
  // ordered without a join. A cascading foreign key over those columns keeps the copies true.
  const copied = ["centreId", "x", "y", "z", "verification"];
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
    .addColumn("centreId", "integer", required)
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

  const index = (name, columns) => db.schema.createIndex(name).on("services").columns(columns);
  await index("servicesByOwner", ["ownerId", "createdAt", "id"]).execute();
  await index("servicesByNewest", ["createdAt", "id"]).execute();
  await index("servicesByCategoryNewest", ["categoryId", "createdAt", "id"]).execute();

  const filters = ["state", "hiddenBy", "verification", "areaLow", "areaHigh", "ownerId"];
  for (const [name, group] of Object.entries({ services: [], servicesOfCategory: ["categoryId"] })) {
    await index(`${name}ByCentre`, [...group, "centreId", "id", ...filters])
      .where(sql`"centreId" > 0`)
      .execute();
    await index(`${name}ByPosition`, [...group, "centreId", "z", "x", "y", "id", ...filters])
      .where(sql`"centreId" = 0`)
      .execute();
  }
}
