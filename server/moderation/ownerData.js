import { toIso } from "#server/platform/http/shapes.js";

import { blankEntriesAbout, findEntriesAbout } from "./logQueries.js";
import { toReport } from "./reporting.js";
import { blankReportsBy, findReportsBy } from "./reportQueries.js";

/** The reports that a profile filed and the decisions about it. Who reported or decided stays private. */
export async function exportModeration({ db }, profileId) {
  const decisions = await findEntriesAbout(db, profileId);
  return {
    reports: (await findReportsBy(db, profileId)).map(toReport),
    moderationDecisions: decisions.map(({ action, targetType, targetId, reason, createdAt }) => ({
      action,
      targetType,
      targetId,
      reason,
      createdAt: toIso(createdAt),
    })),
  };
}

/**
 * Reports about a profile go with its row. Those that it filed stay without their words, so that
 * an item they hid is still reviewed; the log keeps that a decision was made, but not about what.
 */
export async function eraseModeration({ db }, profileId) {
  await blankReportsBy(db, profileId);
  await blankEntriesAbout(db, profileId);
}
