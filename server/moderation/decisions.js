import { randomUUID } from "node:crypto";

import { hasCause } from "@tarim-agi/rules/hiding";
import { REPORT_LIMITS } from "@tarim-agi/rules/limits";
import { isModerator } from "@tarim-agi/rules/permissions";
import { defaultHidingReason } from "@tarim-agi/rules/reports";

import { breaksRule, forbidden, notFound, Refusal } from "#server/platform/errors.js";
import { ownTurn } from "#server/platform/steps.js";
import { atomically } from "#server/platform/transactions.js";
import { lockProfile, updateProfile } from "#server/profiles/queries.js";

import { logDecision } from "./log.js";
import { tellOwner } from "./notices.js";
import { settleReports, targetNotFound } from "./reporting.js";
import { findOpenReports, findQueueAbout, findReport } from "./reportQueries.js";
import { deleteSanction, findSanction, insertSanction } from "./sanctionQueries.js";
import { findTarget, hideTarget, restoreTarget } from "./targets.js";

const alreadyDecided = () =>
  breaksRule("already_decided", "Bu konuda zaten karar verilmiş. Listeyi yenileyin.");

/**
 * Runs a decision on an item `{ ownerId, targetType, targetId }` and logs it with the reason that
 * `carryOut` returns. The owner's lock makes decisions, reports and the owner's own edits take turns.
 */
export function decide(context, moderator, { ownerId, targetType, targetId }, action, carryOut) {
  if (ownerId === moderator.id)
    throw forbidden("own_case", "Kendinizle ilgili bir konuda karar veremezsiniz.");

  return atomically(context, async (context) => {
    const owner = await lockProfile(context.db, ownerId);
    if (!owner) throw notFound();
    const reason = await carryOut(context, owner);
    await logDecision(context, {
      moderatorId: moderator.id,
      action,
      subjectId: ownerId,
      targetType,
      targetId,
      reason,
    });
  });
}

async function impose({ db, now }, kind, { ownerId, targetType, targetId }, reason) {
  const sanction = { id: randomUUID(), kind, ownerId, targetType, targetId, reason, createdAt: now() };
  if (!(await insertSanction(db, sanction))) throw alreadyDecided();
}

async function lift({ db }, kind, item) {
  if (!(await deleteSanction(db, kind, item))) throw alreadyDecided();
}

async function hide(context, item, reason) {
  await settleReports(context, item, "actioned");
  // An owner who deleted the item is still told, and the decision stays on their record.
  if (await findTarget(context, item)) {
    await impose(context, "hiding", item, reason);
    await hideTarget(context, item, "moderator");
    await restoreTarget(context, item, "reports");
  }
  return reason;
}

async function hideAndTell(context, item, { title, reason }) {
  await hide(context, item, reason);
  await tellOwner(context, item, "hidden", { title, reason });
  return reason;
}

async function decideReport(context, moderator, id, action, carryOut) {
  const report = await findReport(context.db, id);
  if (!report) throw notFound("Şikâyet bulunamadı.");
  return decide(context, moderator, report, action, async (context) => {
    if ((await findReport(context.db, id)).status !== "open") throw alreadyDecided();
    return carryOut(context, report);
  });
}

export function upholdReport(context, moderator, id, { reason }) {
  return decideReport(context, moderator, id, "hide", async (context, report) => {
    const reports = await findOpenReports(context.db, report, REPORT_LIMITS.toHide);
    return hideAndTell(context, report, {
      title: JSON.parse(report.snapshot).title,
      reason: reason ?? defaultHidingReason(reports.map((open) => open.reason)),
    });
  });
}

const SANCTIONED_BY = ["reports", "moderator", "owner_moderated", "suspension"];

/** Lifts a cause from an item that has it, and tells its owner unless moderation still hides the item. */
export async function restore(context, item, cause) {
  const target = await findTarget(context, item);
  if (!target || !hasCause(target.hiddenBy, cause)) return;
  await restoreTarget(context, item, cause);
  if (SANCTIONED_BY.some((other) => other !== cause && hasCause(target.hiddenBy, other))) return;
  await tellOwner(context, item, "restored", { title: target.content.title });
}

export function dismissReport(context, moderator, id) {
  return decideReport(context, moderator, id, "dismiss", async (context, report) => {
    await settleReports(context, report, "dismissed");
    await restore(context, report, "reports");
  });
}

/** Decides each item by itself, so one that someone else decided first stops no other. */
export async function decideReports(context, moderator, { decision, ids, reason }) {
  const decideOne = { hide: upholdReport, dismiss: dismissReport }[decision];
  const outcome = { decided: [], skipped: [] };
  for (const id of ids) {
    try {
      await decideOne(context, moderator, id, { reason });
      outcome.decided.push(id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcome.skipped.push(id);
    }
    await ownTurn();
  }
  return outcome;
}

/** Hides an item that a moderator came across, whether or not anyone has reported it. */
export async function hideItem(context, moderator, { reason, ...named }) {
  const target = await findTarget(context, named);
  if (!target) throw targetNotFound();
  const item = { ...named, ownerId: target.ownerId };
  return decide(context, moderator, item, "hide", (context) =>
    hideAndTell(context, item, { title: target.content.title, reason }),
  );
}

export async function undoHiding(context, moderator, id) {
  const hiding = await findSanction(context.db, "hiding", id);
  if (!hiding) throw notFound("Bu gizleme kararı artık yürürlükte değil.");
  return decide(context, moderator, hiding, "undo_hiding", async (context) => {
    await lift(context, "hiding", hiding);
    await restore(context, hiding, "moderator");
  });
}

const accountOf = (id) => ({ ownerId: id, targetType: "profile", targetId: id });

/** Hides each reported post of a suspended account, as a decision of its own. Returns how many. */
async function upholdReportsAbout(context, moderator, account, reason) {
  // The suspension hides the profile, so lifting it is enough to bring that back.
  await settleReports(context, account, "actioned");
  await restoreTarget(context, account, "reports");

  const posts = await findQueueAbout(context.db, moderator.id, account.ownerId);
  for (const post of posts)
    await decide(context, moderator, post, "hide", (context) => hide(context, post, reason));
  return posts.length;
}

export function suspend(context, moderator, profileId, { reason, settleReports: settles }) {
  const account = accountOf(profileId);
  return decide(context, moderator, account, "suspend", async (context, owner) => {
    // Else one stolen moderator's account could shut all the others out.
    if (isModerator(owner))
      throw forbidden(
        "moderator_protected",
        "Bir moderatör askıya alınamaz. Önce sunucu yöneticisi yetkisini kaldırmalı.",
      );
    await impose(context, "suspension", account, reason);
    await updateProfile(context.db, profileId, { suspendedAt: context.now() });
    await hideTarget(context, account, "suspension");
    const hidden = settles ? await upholdReportsAbout(context, moderator, account, reason) : 0;
    const detail = hidden > 0 && `Şikâyet edilen ${hidden} içeriğiniz de gizlendi.`;
    await tellOwner(context, account, "suspended", { reason, detail });
    return reason;
  });
}

export function liftSuspension(context, moderator, profileId) {
  const account = accountOf(profileId);
  return decide(context, moderator, account, "lift_suspension", async (context) => {
    await lift(context, "suspension", account);
    await updateProfile(context.db, profileId, { suspendedAt: null });
    await restoreTarget(context, account, "suspension");
    await tellOwner(context, account, "reinstated");
  });
}
