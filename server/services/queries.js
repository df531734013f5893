import { HIDDEN_BY } from "@tarim-agi/rules/hiding";

import { fetchPage } from "#server/platform/paging.js";
import { PERSON_COLUMNS } from "#server/profiles/person.js";
import { indexWhere } from "#server/search/entryQueries.js";

import { SERVICE_INDEX } from "./searchIndex.js";

export const NEWEST_FIRST = {
  by: { "services.createdAt": "integer", "services.id": "text" },
  direction: "desc",
};

export const withOwner = (services) =>
  services
    .innerJoin("profiles", "profiles.id", "services.ownerId")
    .selectAll("services")
    .select(PERSON_COLUMNS);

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

/** What a service copies from its owner. The database keeps the copies up to date from then on. */
export const ownerColumns = ({ id, centreId, x, y, z, verification }) => ({
  ownerId: id,
  centreId,
  x,
  y,
  z,
  verification,
});

export async function insertService(db, owner, service) {
  await db
    .insertInto("services")
    .values({ ...service, ...ownerColumns(owner) })
    .execute();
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
