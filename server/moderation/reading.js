import { isDeepStrictEqual } from "node:util";

import { productOf } from "@tarim-agi/rules/catalogue/products";
import { causesOf } from "@tarim-agi/rules/hiding";

import { toIso } from "#server/platform/http/shapes.js";
import { mapPage, mapPageAsync } from "#server/platform/paging.js";

import { findLogPage } from "./logQueries.js";
import { loadParties } from "./parties.js";
import { targetNotFound, toReport } from "./reporting.js";
import { countOpenReports, countQueue, findOpenReports, findQueuePage } from "./reportQueries.js";
import { findSanctionOn, findSanctionPage, findSanctionPageOf } from "./sanctionQueries.js";
import { findTarget } from "./targets.js";

const REPORTS_SHOWN = 10;

const toSanction = (sanction) => ({ ...sanction, createdAt: toIso(sanction.createdAt) });

function standingOf(target) {
  if (!target) return { itemStatus: "deleted", hiddenCauses: [] };
  return { itemStatus: target.isPublic ? "visible" : "hidden", hiddenCauses: causesOf(target.hiddenBy) };
}

/** A party with the number of their items that wait for this moderator. */
async function toOwner({ db }, moderator, party) {
  return party && { ...party, waitingCount: await countQueue(db, moderator.id, { owner: party.id }) };
}

// The app does not carry the catalogue.
const withProductName = (content) =>
  content?.productId ? { ...content, productName: productOf(content.productId)?.name } : content;

async function toCase(context, moderator, first) {
  const { db } = context;
  const target = await findTarget(context, first);
  const reports = await findOpenReports(db, first, REPORTS_SHOWN);
  const partyOf = await loadParties(db, [first.ownerId, ...reports.map(({ reporterId }) => reporterId)]);
  const reported = JSON.parse(first.snapshot);
  // An old copy may lack fields that its kind has gained since.
  const ifChanged = (content) =>
    Object.keys(reported).every((name) => isDeepStrictEqual(content[name], reported[name]))
      ? null
      : withProductName(content);

  return {
    ...toReport(first),
    ...standingOf(target),
    owner: await toOwner(context, moderator, partyOf(first.ownerId)),
    content: withProductName(reported),
    currentContent: target && ifChanged(target.content),
    reportCount: await countOpenReports(db, first),
    reports: reports.map((report) => ({
      ...toReport(report),
      reporter: partyOf(report.reporterId),
      content: ifChanged(JSON.parse(report.snapshot)),
    })),
  };
}

export async function listReportedItems(context, moderator, query) {
  const firsts = await findQueuePage(context.db, moderator.id, query);
  return {
    ...(await mapPageAsync(firsts, (first) => toCase(context, moderator, first))),
    count: await countQueue(context.db, moderator.id, query),
  };
}

/** Any item as it is now, with what a moderator needs to decide on it and on its owner. */
export async function readItem(context, moderator, named) {
  const target = await findTarget(context, named);
  if (!target?.ownerId) throw targetNotFound();
  const partyOf = await loadParties(context.db, [target.ownerId]);
  const hiding = await findSanctionOn(context.db, "hiding", { ...named, ownerId: target.ownerId });
  return {
    ...named,
    ...standingOf(target),
    owner: await toOwner(context, moderator, partyOf(target.ownerId)),
    content: withProductName(target.content),
    hiding: hiding ? toSanction(hiding) : null,
  };
}

export async function listSanctions(context, moderator, kind, { page }) {
  const sanctions = await findSanctionPage(context.db, kind, page);
  const partyOf = await loadParties(
    context.db,
    sanctions.items.map(({ ownerId }) => ownerId),
  );

  return mapPageAsync(sanctions, async (sanction) => {
    const target = await findTarget(context, sanction);
    return {
      ...toSanction(sanction),
      ...standingOf(target),
      owner: await toOwner(context, moderator, partyOf(sanction.ownerId)),
      content: withProductName(target?.content ?? null),
    };
  });
}

export async function listOwnSanctions({ db }, caller, { page }) {
  const sanctions = await findSanctionPageOf(db, caller.id, page);
  return mapPage(sanctions, toSanction);
}

export async function listLog(context, moderator, filters) {
  const { db } = context;
  const entries = await findLogPage(db, filters);
  const partyOf = await loadParties(
    db,
    entries.items.flatMap((entry) => [entry.moderatorId, entry.subjectId]),
  );
  return mapPageAsync(entries, async (entry) => ({
    ...entry,
    moderator: partyOf(entry.moderatorId),
    subject: await toOwner(context, moderator, partyOf(entry.subjectId)),
    createdAt: toIso(entry.createdAt),
  }));
}
