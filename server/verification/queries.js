import { fetchPage } from "#server/platform/paging.js";

export const BY_AGE = { createdAt: "integer", id: "text" };

export const allRequests = (db) => db.selectFrom("verificationRequests").selectAll();

const requestsOf = (db, profileId) => allRequests(db).where("profileId", "=", profileId);

export function findRequest(db, id) {
  return allRequests(db).where("id", "=", id).executeTakeFirst();
}

export function findPendingRequestOf(db, profileId) {
  return requestsOf(db, profileId).where("status", "=", "pending").executeTakeFirst();
}

export function findRequestsOf(db, profileId) {
  return requestsOf(db, profileId).orderBy("createdAt").execute();
}

export function findPageOfRequestsOf(db, profileId, page) {
  return fetchPage(requestsOf(db, profileId), { by: BY_AGE, direction: "desc" }, page);
}

export async function insertRequest(db, request) {
  await db.insertInto("verificationRequests").values(request).execute();
}

export function updateRequest(db, id, changes) {
  return db
    .updateTable("verificationRequests")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
}

/** Applies `changes` to the request that a profile's badge rests on, and returns it. */
export function endApproval(db, profileId, changes) {
  return db
    .updateTable("verificationRequests")
    .set(changes)
    .where("profileId", "=", profileId)
    .where("status", "=", "approved")
    .returningAll()
    .executeTakeFirst();
}
