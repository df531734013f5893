import { randomUUID } from "node:crypto";

import { REPORT_LIMITS } from "@tarim-agi/rules/limits";
import { isModerator } from "@tarim-agi/rules/permissions";
import { DAY } from "@tarim-agi/rules/time";

import { breaksRule, forbidden, notFound, tooOften } from "#server/platform/errors.js";
import { toIso } from "#server/platform/http/shapes.js";
import { atomically } from "#server/platform/transactions.js";
import { lockAuthor } from "#server/profiles/posting.js";
import { findProfile, lockProfiles } from "#server/profiles/queries.js";
import { removeUploadReferences, setUploadReferences } from "#server/uploads/references.js";

import { tellOwner } from "./notices.js";
import {
  closeReports,
  countFirstReports,
  findOpenReportBy,
  findReportsBy,
  insertReport,
  setNote,
} from "./reportQueries.js";
import { findTarget, hideTarget } from "./targets.js";

const holderIdOf = (reportId) => `report:${reportId}`;

export const targetNotFound = () => notFound("Bu içerik artık yayında değil.");

export function toReport({ id, reporterId, targetType, targetId, reason, note = null, status, createdAt }) {
  return { id, reporterId, targetType, targetId, reason, note, status, createdAt: toIso(createdAt) };
}

async function requireAllowance({ db, now }, reporterId) {
  const since = now() - DAY;
  const recent = await findReportsBy(db, reporterId, since);
  if (recent.length >= REPORT_LIMITS.perDay)
    throw tooOften(
      recent[0].createdAt - since,
      `Günde en çok ${REPORT_LIMITS.perDay} şikâyet gönderebilirsiniz.`,
    );
}

async function hideIfReportedEnough(context, report, { title }) {
  if ((await countFirstReports(context.db, report)) < REPORT_LIMITS.toHide) return;
  if (report.targetType === "profile" && isModerator(await findProfile(context.db, report.ownerId))) return;
  await hideTarget(context, report, "reports");
  await tellOwner(context, report, "reported", { title, reason: "Birkaç kullanıcı şikâyette bulundu." });
}

/** Adds a repeated report's words to the note of the open one, unless it has them already. */
async function amend(db, report, { reason, note }) {
  const addition = [reason !== report.reason && reason, note].filter(Boolean).join(": ");
  if (`\n${report.note ?? ""}\n`.includes(`\n${addition}\n`) || !addition) return report;

  const amended = [report.note, addition].filter(Boolean).join("\n");
  if (amended.length > REPORT_LIMITS.amendedNote)
    throw breaksRule("report_full", "Şikâyetiniz inceleniyor. Bu şikâyete daha fazla açıklama eklenemez.");
  await setNote(db, report.id, amended);
  return { ...report, note: amended };
}

/** Files a report. While the caller's earlier one on that item is open, it amends that and `isNew` is false. */
export function fileReport(context, caller, filed) {
  return atomically(context, async (context) => {
    const { db } = context;
    const { ownerId = caller.id } = (await findTarget(context, filed)) ?? {};
    await lockProfiles(db, [caller.id, ownerId]);
    await lockAuthor(db, caller.id);

    const earlier = await findOpenReportBy(db, caller.id, filed);
    if (earlier) return { record: toReport(await amend(db, earlier, filed)), isNew: false };

    // Read again under the owner's lock: no edit or decision can now come between this and the copy.
    const target = await findTarget(context, filed);
    if (!target?.isPublic) throw targetNotFound();
    if (ownerId === caller.id) throw forbidden("own_content", "Kendi içeriğinizi şikâyet edemezsiniz.");
    await requireAllowance(context, caller.id);

    const report = {
      id: randomUUID(),
      ...filed,
      reporterId: caller.id,
      ownerId,
      status: "open",
      snapshot: JSON.stringify(target.content),
      createdAt: context.now(),
    };
    await insertReport(db, report);
    await setUploadReferences(context, {
      holderId: holderIdOf(report.id),
      ownerId,
      urls: target.content.photos,
    });
    await hideIfReportedEnough(context, report, target.content);
    return { record: toReport(report), isNew: true };
  });
}

/** Settles the open reports on an item, or those with this `reason`, and releases the photos that they kept. */
export async function settleReports(context, target, status, reason) {
  for (const id of await closeReports(context.db, target, status, reason))
    await removeUploadReferences(context, holderIdOf(id));
}
