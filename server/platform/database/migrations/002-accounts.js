import { sql } from "kysely";

import { belongsTo, keyType, primary, required, startsAt } from "../columns.js";

export async function up(db) {
  const key = keyType(db);

  await db.schema
    .createTable("accounts")
    .addColumn("id", key, primary)
    .addColumn("login", key, (column) => column.notNull().unique())
    .addColumn("passwordHash", "text", required)
    .addColumn("recoveryHash", "text", required)
    .addColumn("termsAcceptedAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("profiles")
    .addColumn("id", key, primary)
    .addColumn("authId", key, (column) => belongsTo("accounts.id")(column).unique())
    .addColumn("type", "text")
    .addColumn("role", "text", startsAt("user"))
    .addColumn("displayName", "text")
    // Its bytes sort in Turkish alphabetical order. Null until set-up is finished.
    .addColumn("nameKey", key)
    .addColumn("photoUrl", "text")
    .addColumn("provinceId", "integer")
    .addColumn("districtId", "integer")
    .addColumn("lat", "double precision")
    .addColumn("lng", "double precision")
    // The district at whose centre the public point is, or 0 for an exact point.
    .addColumn("centreId", "integer")
    // The public point as a position in space: see profiles/nearness.js.
    .addColumn("x", "double precision")
    .addColumn("y", "double precision")
    .addColumn("z", "double precision")
    .addColumn("description", "text")
    .addColumn("profession", "text")
    .addColumn("website", "text")
    .addColumn("phone", "text")
    .addColumn("verification", "text", startsAt("none"))
    .addColumn("verifiedProfession", "text")
    .addColumn("verifiedName", "text")
    .addColumn("verifiedAt", "bigint")
    .addColumn("theme", "text", startsAt("system"))
    .addColumn("mutedPushes", "text", startsAt("[]"))
    .addColumn("pushToken", "text")
    .addColumn("hiddenBy", "integer", startsAt(0))
    .addColumn("suspendedAt", "bigint")
    .addColumn("deletionRequestedAt", "bigint")
    .addColumn("createdAt", "bigint", required)
    .execute();
  // None starts with `hiddenBy`: SQLite would take it for selective, and prefer it to the key.
  const index = (name, columns) => db.schema.createIndex(name).on("profiles").columns(columns);
  const filters = ["hiddenBy", "type", "provinceId", "districtId"];
  await index("profilesByName", ["nameKey", "id", ...filters]).execute();
  await index("profilesByDistrict", ["districtId", "hiddenBy", "type", "centreId", "id"]).execute();
  await index("profilesByVerification", ["verification", "nameKey", "id"]).execute();
  await index("profilesHidden", ["id"])
    .where(sql`"hiddenBy" > 0`)
    .execute();
  await index("profilesByCentre", ["centreId", "id", ...filters])
    .where(sql`"centreId" > 0`)
    .execute();
  await index("profilesByPosition", ["centreId", "z", "x", "y", "id", "lat", "lng", ...filters])
    .where(sql`"centreId" = 0`)
    .execute();

  // How many visible profiles each district has: see profiles/headcountQueries.js.
  await db.schema
    .createTable("headcounts")
    .addColumn("districtId", "integer", required)
    .addColumn("type", "text", required)
    .addColumn("centreId", "integer", required)
    .addColumn("count", "integer", required)
    .addPrimaryKeyConstraint("headcountsKey", ["districtId", "type", "centreId"])
    .execute();

  await db.schema
    .createTable("interests")
    .addColumn("categoryId", "integer", required)
    .addColumn("profileId", key, belongsTo("profiles.id"))
    .addPrimaryKeyConstraint("interestsKey", ["categoryId", "profileId"])
    .execute();
  await db.schema.createIndex("interestsByProfile").on("interests").column("profileId").execute();

  await db.schema
    .createTable("sessions")
    .addColumn("id", key, primary)
    .addColumn("profileId", key, belongsTo("profiles.id"))
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await db.schema.createIndex("sessionsByProfile").on("sessions").column("profileId").execute();

  await db.schema
    .createTable("phoneViews")
    .addColumn("viewerId", key, belongsTo("profiles.id"))
    .addColumn("ownerId", key, belongsTo("profiles.id"))
    .addColumn("shownAt", "bigint", required)
    .addPrimaryKeyConstraint("phoneViewsKey", ["viewerId", "ownerId"])
    .execute();
  await db.schema.createIndex("phoneViewsByOwner").on("phoneViews").column("ownerId").execute();

  await db.schema
    .createTable("follows")
    .addColumn("followerId", key, belongsTo("profiles.id"))
    .addColumn("followeeId", key, belongsTo("profiles.id"))
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("followsKey", ["followeeId", "followerId"])
    .execute();
  await db.schema
    .createIndex("followsByFollower")
    .on("follows")
    .columns(["followerId", "createdAt", "followeeId"])
    .execute();
  await db.schema
    .createIndex("followsByFollowee")
    .on("follows")
    .columns(["followeeId", "createdAt", "followerId"])
    .execute();

  await db.schema
    .createTable("blocks")
    .addColumn("blockerId", key, belongsTo("profiles.id"))
    .addColumn("blockedId", key, belongsTo("profiles.id"))
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("blocksKey", ["blockerId", "blockedId"])
    .execute();
  await db.schema
    .createIndex("blocksByBlocker")
    .on("blocks")
    .columns(["blockerId", "createdAt", "blockedId"])
    .execute();
  await db.schema.createIndex("blocksByBlocked").on("blocks").column("blockedId").execute();
}
