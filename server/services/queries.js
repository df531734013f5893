import { HIDDEN_BY } from "@tarim-agi/rules/hiding";
import { sql } from "kysely";

import { fetchPage } from "#server/platform/paging.js";
import { PERSON_COLUMNS } from "#server/profiles/person.js";
import { hoursOf } from "#server/profiles/publicProfile.js";
import { indexWhere } from "#server/search/entryQueries.js";

import { toAvailability } from "./availability.js";
import { SERVICE_INDEX } from "./searchIndex.js";

const NEWEST_FIRST = {
  by: { "services.createdAt": "integer", "services.id": "text" },
  direction: "desc",
};

export const withOwner = (services) =>
  services
    .innerJoin("profiles", "profiles.id", "services.ownerId")
    .selectAll("services")
    .select([...PERSON_COLUMNS, "profiles.profession", "profiles.hours", "profiles.onCall"]);

/** A condition for `where`: others may see the service. */
export const isListed = (row) => row.and({ "services.state": "active", "services.hiddenBy": 0 });

const undeletedServicesOf = (db, ownerId) =>
  db.selectFrom("services").where("services.ownerId", "=", ownerId).where("services.state", "!=", "deleted");

export function findService(db, id) {
  return withOwner(db.selectFrom("services")).where("services.id", "=", id).executeTakeFirst();
}

/** Every service of an owner that is not deleted, oldest first. The cap keeps them few. */
export function findServicesOf(db, ownerId) {
  return withOwner(undeletedServicesOf(db, ownerId)).orderBy("services.createdAt").execute();
}

export function findPageOfServicesOf(db, ownerId, page) {
  return fetchPage(withOwner(undeletedServicesOf(db, ownerId)), NEWEST_FIRST, page);
}

/** How many services an owner has, and how many of them others can see. */
export function countServicesOf(db, ownerId) {
  return undeletedServicesOf(db, ownerId)
    .select(({ fn }) => [fn.countAll().as("kept"), fn.countAll().filterWhere(isListed).as("listed")])
    .executeTakeFirst();
}

/** What a service copies from its owner. A foreign key keeps all but `availability` up to date. */
export function ownerColumns(owner) {
  const { id, centreId, x, y, z, verification } = owner;
  const availability = toAvailability({ hasPhone: owner.phone !== null, ...hoursOf(owner) });
  return { ownerId: id, centreId, x, y, z, verification, availability };
}

async function updateServicesOf(db, ownerId, changes) {
  await db.updateTable("services").set(changes).where("ownerId", "=", ownerId).execute();
}

/** Call it when an expert's `phone`, `hours` or `onCall` changes. It needs the profile's lock. */
export const copyAvailability = (db, expert) =>
  updateServicesOf(db, expert.id, { availability: toAvailability(expert) });

/** Call it when an owner gains or loses a service. */
export function refreshOwnerLatest(db, ownerId) {
  const latest = undeletedServicesOf(db, ownerId).select(sql`coalesce(max("createdAt"), 0)`.as("latest"));
  return updateServicesOf(db, ownerId, { ownerLatestAt: latest });
}

export async function insertService(db, owner, service) {
  await db
    .insertInto("services")
    .values({ ...service, ...ownerColumns(owner) })
    .execute();
  await refreshOwnerLatest(db, owner.id);
  await indexWhere(db, SERVICE_INDEX, "services.id", service.id);
}

export async function updateService(db, id, changes) {
  await db.updateTable("services").set(changes).where("id", "=", id).execute();
  await indexWhere(db, SERVICE_INDEX, "services.id", id);
}

export async function setCause(db, { ownerId, id }, cause, applies) {
  const bit = HIDDEN_BY[cause];
  await db
    .updateTable("services")
    .set((row) => ({ hiddenBy: applies ? row("hiddenBy", "|", bit) : row("hiddenBy", "&", ~bit) }))
    .where("ownerId", "=", ownerId)
    .$if(Boolean(id), (one) => one.where("id", "=", id))
    .execute();
}
