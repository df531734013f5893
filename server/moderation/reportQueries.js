import { NAMED_REASONS, OTHER_REASON } from "@tarim-agi/rules/reports";
import { sql } from "kysely";

import { countRows } from "#server/platform/database/counting.js";
import { fetchPage } from "#server/platform/paging.js";

const OLDEST_FIRST = { by: { "reports.createdAt": "integer", "reports.id": "text" }, direction: "asc" };

const isOpenOn =
  ({ targetType, targetId }) =>
  (row) =>
    row.and({ targetId, targetType, status: "open" });

/** The other reports, named `other`, on the item of the outer query's report. */
const othersOnItem = ({ selectFrom }) =>
  selectFrom("reports as other")
    .select("other.id")
    .whereRef("other.targetId", "=", "reports.targetId")
    .whereRef("other.targetType", "=", "reports.targetType");

export async function insertReport(db, report) {
  await db.insertInto("reports").values(report).execute();
}

export async function setNote(db, id, note) {
  await db.updateTable("reports").set({ note }).where("id", "=", id).execute();
}

export function findReport(db, id) {
  return db.selectFrom("reports").selectAll().where("id", "=", id).executeTakeFirst();
}

export function findOpenReportBy(db, reporterId, target) {
  return db
    .selectFrom("reports")
    .selectAll()
    .where(isOpenOn(target))
    .where("reporterId", "=", reporterId)
    .executeTakeFirst();
}

export function findReportsBy(db, reporterId, since = 0) {
  return db
    .selectFrom("reports")
    .selectAll()
    .where("reporterId", "=", reporterId)
    .where("createdAt", ">", since)
    .orderBy("createdAt")
    .execute();
}

export function findOpenReports(db, target, limit) {
  return db
    .selectFrom("reports")
    .selectAll()
    .where(isOpenOn(target))
    .orderBy("createdAt")
    .orderBy("id")
    .limit(limit)
    .execute();
}

export const countOpenReports = (db, target) =>
  countRows(db, db.selectFrom("reports").where(isOpenOn(target)));

export const countOpenReportsAbout = (db, ownerId) =>
  countRows(
    db,
    db.selectFrom("reports").where((row) => row.and({ ownerId, status: "open" })),
  );

/** Counts open reports, except from reporters already ruled on for this item. */
export function countFirstReports(db, target) {
  const ruledOn = (row) =>
    othersOnItem(row)
      .whereRef("other.reporterId", "=", "reports.reporterId")
      .where("other.status", "!=", "open");
  return countRows(
    db,
    db
      .selectFrom("reports")
      .where(isOpenOn(target))
      .where((row) => row.not(row.exists(ruledOn(row)))),
  );
}

const givesReason = (reason) => (row) =>
  reason === OTHER_REASON
    ? row.or([row("other.reason", "is", null), row("other.reason", "not in", NAMED_REASONS)])
    : row("other.reason", "=", reason);

const openOnItem = (row) => othersOnItem(row).where("other.status", "=", "open");

/** The open reports on the items that pass the filters, except the moderator's own items. */
const openReportsFor = (db, moderatorId, { reason, targetType, owner } = {}) =>
  db
    .selectFrom("reports")
    .where("reports.status", "=", "open")
    .where("reports.ownerId", "!=", moderatorId)
    .$if(Boolean(owner), (all) => all.where("reports.ownerId", "=", owner))
    .$if(Boolean(targetType), (all) => all.where("reports.targetType", "=", targetType))
    .$if(Boolean(reason), (all) =>
      all.where((row) => row.exists(openOnItem(row).where(givesReason(reason)))),
    );

/** The oldest of them on each item. */
function queueFor(db, moderatorId, filters) {
  const older = (row) =>
    openOnItem(row).where(sql`(other."createdAt", other.id)`, "<", sql`(reports."createdAt", reports.id)`);
  return openReportsFor(db, moderatorId, filters)
    .selectAll()
    .where((row) => row.not(row.exists(older(row))));
}

export const findQueuePage = (db, moderatorId, { page, ...filters }) =>
  fetchPage(queueFor(db, moderatorId, filters), OLDEST_FIRST, page);

export const findQueueAbout = (db, moderatorId, owner) => queueFor(db, moderatorId, { owner }).execute();

export const countQueue = (db, moderatorId, filters) =>
  countRows(db, openReportsFor(db, moderatorId, filters).select("targetId").distinct().orderBy("targetId"));

/** Closes the open reports on an item, or those with this `reason`, dropping their copies of it. Returns their ids. */
export async function closeReports(db, target, status, reason) {
  const closed = await db
    .updateTable("reports")
    .set({ status, snapshot: null })
    .where(isOpenOn(target))
    .$if(Boolean(reason), (all) => all.where("reason", "=", reason))
    .returning("id")
    .execute();
  return closed.map(({ id }) => id);
}

export async function blankReportsBy(db, reporterId) {
  await db
    .updateTable("reports")
    .set({ reason: null, note: null })
    .where("reporterId", "=", reporterId)
    .execute();
}
