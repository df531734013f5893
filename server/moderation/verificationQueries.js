import { countRows } from "#server/platform/database/counting.js";
import { fetchPage, loadPage } from "#server/platform/paging.js";
import { BY_NAME, fetchNamed } from "#server/profiles/nameQueries.js";
import { findProfiles } from "#server/profiles/queries.js";
import { allRequests, BY_AGE } from "#server/verification/queries.js";

const pendingRequests = (db) => db.selectFrom("verificationRequests").where("status", "=", "pending");

export const findPageOfPendingRequests = (db, page) =>
  fetchPage(pendingRequests(db).selectAll(), { by: BY_AGE, direction: "asc" }, page);

export const countPendingRequests = (db) => countRows(db, pendingRequests(db));

/** A profile's latest requests that a moderator decided. Cancelled ones could crowd these out. */
export function findDecidedRequestsOf(db, profileId, limit) {
  return allRequests(db)
    .where("profileId", "=", profileId)
    .where("reviewedAt", "is not", null)
    .orderBy("createdAt", "desc")
    .limit(limit)
    .execute();
}

export async function findPageOfVerifiedProfiles(db, { q, page }) {
  const verified = db.selectFrom("profiles").where("verification", "=", "verified");
  if (!q) return fetchPage(verified.selectAll(), BY_NAME, page);
  const keys = await fetchNamed(db, verified, q, page);
  return loadPage(keys, (ids) => findProfiles(db, ids));
}
