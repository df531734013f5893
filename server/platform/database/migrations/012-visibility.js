import { EARTH_RADIUS_KM, toRadians } from "@tarim-agi/rules/distance";
import { districtOf } from "@tarim-agi/rules/places";
import { sql } from "kysely";

import { startsAt } from "../columns.js";

async function protectUploads(db) {
  // Whether no post or profile has shown it yet. That is not known of older ones, so they count as shown.
  await db.schema.alterTable("uploads").addColumn("isFresh", "integer", startsAt(0)).execute();

  // Only the kinds of content hold uploads under a bare id.
  await db
    .updateTable("uploadUses")
    .set({ holderId: sql`'verification:' || "holderId"` })
    .where("holderId", "in", db.selectFrom("verificationRequests").select("id"))
    .execute();
}

async function extendVerificationRequests(db) {
  const table = db.schema.alterTable("verificationRequests");
  // The applicant's name when they applied.
  await table.addColumn("displayName", "text").execute();
  // Whether the approval wrote the profession into the profile. An older one is taken to have.
  await table.addColumn("filledProfession", "integer", startsAt(0)).execute();

  const requestsIn = (status) => db.updateTable("verificationRequests").where("status", "=", status);
  const name = db.selectFrom("profiles").select("displayName").whereRef("profiles.id", "=", "profileId");
  await requestsIn("pending").set({ displayName: name }).execute();
  await requestsIn("approved").set({ filledProfession: 1 }).execute();
}

/** Moves Members who kept an exact point from an earlier type to their district's centre. */
async function forgetMembersPoints(db) {
  const members = db.selectFrom("profiles").where("type", "=", "member");
  for (const { id, districtId } of await members
    .select(["id", "districtId"])
    .where("centreId", "=", 0)
    .execute()) {
    const { lat, lng } = districtOf(districtId);
    const [north, east] = [lat, lng].map(toRadians);
    const position = {
      x: EARTH_RADIUS_KM * Math.cos(north) * Math.cos(east),
      y: EARTH_RADIUS_KM * Math.cos(north) * Math.sin(east),
      z: EARTH_RADIUS_KM * Math.sin(north),
    };
    await db
      .updateTable("profiles")
      .set({ lat: null, lng: null, centreId: districtId, ...position })
      .where("id", "=", id)
      .execute();
  }

  const key = ["districtId", "type", "centreId"];
  await db.deleteFrom("headcounts").where("type", "=", "member").execute();
  await db
    .insertInto("headcounts")
    .columns([...key, "count"])
    .expression(
      members
        .select([...key, db.fn.countAll().as("count")])
        .where("hiddenBy", "=", 0)
        .groupBy(key),
    )
    .execute();
}

export async function up(db) {
  await protectUploads(db);
  await extendVerificationRequests(db);
  await forgetMembersPoints(db);
}
