import { causesOf } from "@tarim-agi/rules/hiding";

import { toIso } from "#server/platform/http/shapes.js";
import { mapPage, mapPageAsync } from "#server/platform/paging.js";

import { findLogPage } from "./logQueries.js";
import { loadParties } from "./parties.js";
import { toReport } from "./reporting.js";
import { countOpenReports, findOpenReports, findQueuePage } from "./reportQueries.js";
import { findSanctionPage, findSanctionPageOf } from "./sanctionQueries.js";
import { findTarget } from "./targets.js";

const REPORTS_SHOWN = 10;

function standingOf(target) {
  if (!target) return { itemStatus: "deleted", hiddenCauses: [] };
  return { itemStatus: target.isPublic ? "visible" : "hidden", hiddenCauses: causesOf(target.hiddenBy) };
}

async function toCase(context, first) {
  const { db } = context;
  const target = await findTarget(context, first);
  const reports = await findOpenReports(db, first, REPORTS_SHOWN);
  const partyOf = await loadParties(db, [first.ownerId, ...reports.map(({ reporterId }) => reporterId)]);
  const ifChanged = (snapshot) => (snapshot === first.snapshot ? null : JSON.parse(snapshot));

  return {
    ...toReport(first),
    ...standingOf(target),
    owner: partyOf(first.ownerId),
    content: JSON.parse(first.snapshot),
    currentContent: target && ifChanged(JSON.stringify(target.content)),
    reportCount: await countOpenReports(db, first),
    reports: reports.map((report) => ({
      ...toReport(report),
      reporter: partyOf(report.reporterId),
      content: ifChanged(report.snapshot),
    })),
  };
}

export async function listReportedItems(context, moderator, { page }) {
  return mapPageAsync(await findQueuePage(context.db, moderator.id, page), (first) => toCase(context, first));
}

export async function listSanctions(context, kind, { page }) {
  const sanctions = await findSanctionPage(context.db, kind, page);
  const partyOf = await loadParties(
    context.db,
    sanctions.items.map(({ ownerId }) => ownerId),
  );

  return mapPageAsync(sanctions, async (sanction) => {
    const target = await findTarget(context, sanction);
    return {
      ...sanction,
      ...standingOf(target),
      owner: partyOf(sanction.ownerId),
      content: target?.content ?? null,
      createdAt: toIso(sanction.createdAt),
    };
  });
}

export async function listOwnSanctions({ db }, caller, { page }) {
  const sanctions = await findSanctionPageOf(db, caller.id, page);
  return mapPage(sanctions, (sanction) => ({ ...sanction, createdAt: toIso(sanction.createdAt) }));
}

export async function listLog({ db }, filters) {
  const entries = await findLogPage(db, filters);
  const partyOf = await loadParties(
    db,
    entries.items.flatMap((entry) => [entry.moderatorId, entry.subjectId]),
  );
  return mapPage(entries, (entry) => ({
    ...entry,
    moderator: partyOf(entry.moderatorId),
    subject: partyOf(entry.subjectId),
    createdAt: toIso(entry.createdAt),
  }));
}
