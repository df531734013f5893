import { sql } from "kysely";

import { startsAt } from "../columns.js";

async function addColumns(db) {
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  await add("profiles", "hours", "text");
  await add("profiles", "onCall", "integer", startsAt(0));
  // See services/area.js and services/availability.js.
  await add("services", "areaDistricts", "text", startsAt("[]"));
  await add("services", "availability", "text", startsAt(""));
  // When the owner published their newest service. It keeps their services together among the newest.
  await add("services", "ownerLatestAt", "bigint", startsAt(0));
  await sql`update services set "ownerLatestAt" = (select max(own."createdAt") from services as own
    where own."ownerId" = services."ownerId" and own.state != 'deleted') where state != 'deleted'`.execute(
    db,
  );
}

/** The directory's indexes, now with each expert's services side by side. */
async function replaceIndexes(db) {
  async function replace(name, columns, condition) {
    await db.schema.dropIndex(name).execute();
    const index = db.schema.createIndex(name).on("services").columns(columns);
    await (condition ? index.where(condition) : index).execute();
  }

  const filters = ["state", "hiddenBy", "verification", "areaLow", "areaHigh", "availability"];
  const newest = ["ownerLatestAt", "ownerId", "createdAt", "id", ...filters];
  await replace("servicesByNewest", newest);
  await replace("servicesByCategoryNewest", ["categoryId", ...newest]);

  for (const [name, group] of Object.entries({ services: [], servicesOfCategory: ["categoryId"] })) {
    const rest = ["ownerId", "id", ...filters];
    await replace(`${name}ByCentre`, [...group, "centreId", ...rest], sql`"centreId" > 0`);
    await replace(`${name}ByPosition`, [...group, "centreId", "z", "x", "y", ...rest], sql`"centreId" = 0`);
  }
}

export async function up(db) {
  await addColumns(db);
  await replaceIndexes(db);
}
