import { erasureCutoff } from "@tarim-agi/rules/deletion";

import { deleteAccount } from "#server/auth/queries.js";
import { endSessions } from "#server/auth/sessions.js";
import { logDecision } from "#server/moderation/log.js";
import { eraseModeration } from "#server/moderation/ownerData.js";
import { eraseNotifications } from "#server/notifications/ownerData.js";
import { forbidden, notFound } from "#server/platform/errors.js";
import { allKinds } from "#server/platform/kinds.js";
import { atomically } from "#server/platform/transactions.js";
import { lockProfile } from "#server/profiles/queries.js";
import { findUploadsOf } from "#server/uploads/queries.js";
import { removeFiles } from "#server/uploads/removal.js";

import { findLeavingSince } from "./queries.js";
import { emptyWriteAheadLog } from "./vacuum.js";

/** Erases a profile that this transaction has locked. */
async function erase(context, { id, authId }) {
  const { db, files } = context;
  const uploads = await findUploadsOf(db, id);
  // These clear what would outlast the profile's row. All else goes with that row, by foreign key.
  for (const kind of allKinds()) await kind.erase?.(context, id);
  await eraseModeration(context, id);
  await eraseNotifications(context, id);
  await endSessions(context, id);
  await deleteAccount(db, authId);
  // Before the commit: after a crash the request still stands, and the next run finds what is left.
  await removeFiles(files, uploads);
}

export async function eraseEarly(context, moderator, profileId) {
  await atomically(context, async (context) => {
    const profile = await lockProfile(context.db, profileId);
    if (!profile?.deletionRequestedAt) throw notFound("Bu hesap için bekleyen bir silme isteği yok.");
    if (!profile.allowsEarlyErasure)
      throw forbidden(
        "early_not_allowed",
        "Kullanıcı erken silme istemedi. Hesap, süresi dolunca kendiliğinden silinecek.",
      );
    await erase(context, profile);
    await logDecision(context, { moderatorId: moderator.id, action: "erase_account", targetType: "profile" });
  });
  await emptyWriteAheadLog(context);
}

/** Erases every account whose days are up. One that fails does not hold up the others. */
export async function eraseDueAccounts(context) {
  const cutoff = erasureCutoff(context.now());
  const due = await findLeavingSince(context.db, cutoff);
  const failures = [];

  for (const { id } of due) {
    await atomically(context, async (context) => {
      // The user may have cancelled since the list was read.
      const profile = await lockProfile(context.db, id);
      if (profile?.deletionRequestedAt && profile.deletionRequestedAt <= cutoff)
        await erase(context, profile);
    }).catch((error) => failures.push(error));
  }
  if (due.length > 0) await emptyWriteAheadLog(context);
  if (failures.length > 0) throw new AggregateError(failures, "Some accounts could not be erased");
}
