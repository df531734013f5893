import { countRows } from "#server/platform/database/counting.js";
import { fetchPage } from "#server/platform/paging.js";

const OLDEST_FIRST = { by: { deletionRequestedAt: "integer", id: "text" }, direction: "asc" };

const leaving = (db, { early } = {}) =>
  db
    .selectFrom("profiles")
    .where("deletionRequestedAt", "is not", null)
    .$if(Boolean(early), (rest) => rest.where("allowsEarlyErasure", "=", 1));

export const findLeavingPage = (db, query) =>
  fetchPage(leaving(db, query).selectAll(), OLDEST_FIRST, query.page);

export const countLeaving = (db, filters) => countRows(db, leaving(db, filters));

export function findLeavingSince(db, moment) {
  return leaving(db).select("id").where("deletionRequestedAt", "<=", moment).execute();
}
