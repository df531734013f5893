import { countRows } from "../platform/database/counting.js";
import { fetchPage } from "../platform/paging.js";

const OLDEST_FIRST = { by: { deletionRequestedAt: "integer", id: "text" }, direction: "asc" };

const leaving = (db) => db.selectFrom("profiles").where("deletionRequestedAt", "is not", null);

export function findLeavingPage(db, { early, page }) {
  const profiles = leaving(db).$if(Boolean(early), (rest) => rest.where("allowsEarlyErasure", "=", 1));
  return fetchPage(profiles.selectAll(), OLDEST_FIRST, page);
}

export const countLeaving = (db) => countRows(db, leaving(db));

export function findLeavingSince(db, moment) {
  return leaving(db).select("id").where("deletionRequestedAt", "<=", moment).execute();
}
