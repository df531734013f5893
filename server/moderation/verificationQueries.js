import { countRows } from "#server/platform/database/counting.js";
import { fetchPage } from "#server/platform/paging.js";
import { BY_NAME } from "#server/profiles/queries.js";
import { PROFILE_INDEX } from "#server/profiles/searchIndex.js";
import { matching } from "#server/search/matchQueries.js";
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

export function findPageOfVerifiedProfiles(db, { q, page }) {
  const verified = db.selectFrom("profiles").where("verification", "=", "verified");
  return fetchPage(verified.selectAll().$call(matching(db, PROFILE_INDEX, q)), BY_NAME, page);
}
