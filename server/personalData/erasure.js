import { erasureCutoff } from "@tarim-agi/rules/deletion";

import { deleteAccount, updateAccount } from "#server/auth/queries.js";
import { endSessions } from "#server/auth/sessions.js";
import { logDecision } from "#server/moderation/log.js";
import { eraseModeration } from "#server/moderation/ownerData.js";
import { eraseNotifications } from "#server/notifications/ownerData.js";
import { forbidden, notFound } from "#server/platform/errors.js";
import { allKinds } from "#server/platform/kinds.js";
import { inSteps, oneAtATime } from "#server/platform/steps.js";
import { atomically } from "#server/platform/transactions.js";
import { lockProfile, updateProfile } from "#server/profiles/queries.js";
import { eraseSomeUploadsOf } from "#server/uploads/removal.js";

import { detachSome, findProfileReferences, waitForOtherErasures } from "./cascadeQueries.js";
import { findLeavingSince } from "./queries.js";
import { clearErasedCopies } from "./vacuum.js";

const ROWS_AT_ONCE = 500;

// An erasure that has begun is dated back to this, so that after a crash the job finishes it.
const LONG_AGO = 1;

/** Erases a batch of what a locked profile has, and with the last the account. Returns whether there is more. */
async function eraseSome(context, { id, authId }) {
  const { db } = context;
  // These clear what would outlast the profile's row. All else goes with that row, by foreign key.
  const erasers = [
    ...allKinds().map(({ erase }) => erase),
    eraseModeration,
    eraseNotifications,
    eraseSomeUploadsOf,
  ];
  for (const erase of erasers) if (await erase?.(context, id)) return true;
  for (const reference of await findProfileReferences(db))
    if ((await detachSome(db, reference, id, ROWS_AT_ONCE)) === ROWS_AT_ONCE) return true;
  await deleteAccount(db, authId);
  return false;
}

const withLockedProfile = (context, id, work) =>
  atomically(context, async (context) => {
    await waitForOtherErasures(context.db);
    return work(context, await lockProfile(context.db, id));
  });

/** Erases an account if `mayBegin(context, profile)`. From then on nobody can sign in to it and cancel. */
async function eraseAccount(context, id, mayBegin) {
  const begin = () =>
    withLockedProfile(context, id, async (context, profile) => {
      if (!(await mayBegin(context, profile))) return false;
      await endSessions(context, id);
      await updateAccount(context.db, profile.authId, { login: profile.authId });
      await updateProfile(context.db, id, { deletionRequestedAt: LONG_AGO });
      return true;
    });
  if (await oneAtATime(id, begin))
    await inSteps(context, () =>
      withLockedProfile(context, id, (context, profile) => profile && eraseSome(context, profile)),
    );
}

export async function eraseEarly(context, moderator, profileId) {
  await eraseAccount(context, profileId, async (context, profile) => {
    // One that has begun is not logged a second time.
    if (!profile?.deletionRequestedAt || profile.deletionRequestedAt === LONG_AGO)
      throw notFound("Bu hesap için bekleyen bir silme isteği yok.");
    if (!profile.allowsEarlyErasure)
      throw forbidden(
        "early_not_allowed",
        "Kullanıcı erken silme istemedi. Hesap, süresi dolunca kendiliğinden silinecek.",
      );
    await logDecision(context, { moderatorId: moderator.id, action: "erase_account", targetType: "profile" });
    return true;
  });
  await clearErasedCopies(context);
}

/** Erases every account whose days are up. One that fails does not hold up the others. */
export async function eraseDueAccounts(context) {
  const cutoff = erasureCutoff(context.now());
  const due = await findLeavingSince(context.db, cutoff);
  // The user may have cancelled since the list was read.
  const isDue = (_context, profile) => profile?.deletionRequestedAt && profile.deletionRequestedAt <= cutoff;
  const failures = [];

  for (const { id } of due) {
    context.signal?.throwIfAborted();
    await eraseAccount(context, id, isDue).catch((error) => failures.push(error));
  }
  context.signal?.throwIfAborted();
  if (due.length > 0) await clearErasedCopies(context);
  if (failures.length > 0) throw new AggregateError(failures, "Some accounts could not be erased");
}
