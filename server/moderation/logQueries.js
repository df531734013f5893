import { fetchPage } from "#server/platform/paging.js";

const NEWEST_FIRST = { by: { createdAt: "integer", id: "text" }, direction: "desc" };

const entries = (db, subjectId) =>
  db
    .selectFrom("moderationLog")
    .selectAll()
    .$if(Boolean(subjectId), (all) => all.where("subjectId", "=", subjectId));

export async function insertLogEntry(db, entry) {
  await db.insertInto("moderationLog").values(entry).execute();
}

export const findLogPage = (db, { subject, page }) => fetchPage(entries(db, subject), NEWEST_FIRST, page);

export const findEntriesAbout = (db, subjectId) => entries(db, subjectId).orderBy("createdAt").execute();

export async function blankEntriesAbout(db, subjectId) {
  await db
    .updateTable("moderationLog")
    .set({ targetId: null, reason: null })
    .where("subjectId", "=", subjectId)
    .execute();
}
