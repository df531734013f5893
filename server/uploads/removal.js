import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { atomically } from "#server/platform/transactions.js";

import { fileNamesOf } from "./addresses.js";
import { deleteUnusedSince, deleteUsesOf, findSurplusIds, markUnusedIfFree } from "./queries.js";

const BATCH = 100;

// An upload that must go now is dated back to this, so that after a crash the job still finds it.
const LONG_AGO = 0;

export const removeFiles = (files, uploads) => Promise.all(uploads.flatMap(fileNamesOf).map(files.remove));

async function sweep(context, cutoff) {
  // The files go before the commit: after a crash the records are still there to try again.
  const sweepBatch = async ({ db, files }) => {
    const uploads = await deleteUnusedSince(db, cutoff, BATCH);
    await removeFiles(files, uploads);
    return uploads.length;
  };
  while ((await atomically(context, sweepBatch)) === BATCH);
}

export const sweepUnusedUploads = (context) => sweep(context, context.now() - PHOTO_LIMITS.unusedDays * DAY);

/** Erases an upload whatever uses it, once the caller's transaction commits. */
export function eraseUpload(context, id) {
  return atomically(context, async ({ db, afterCommit }) => {
    await deleteUsesOf(db, id);
    await markUnusedIfFree(db, [id], LONG_AGO);
    afterCommit((context) => sweep(context, LONG_AGO));
  });
}

/** Erases an owner's unused uploads beyond the number that an account may keep. */
export async function eraseSurplus(context, ownerId) {
  const ids = await findSurplusIds(context.db, ownerId, {
    kept: PHOTO_LIMITS.unusedPerAccount,
    limit: BATCH,
  });
  if (ids.length === 0) return;
  await markUnusedIfFree(context.db, ids, LONG_AGO);
  await sweep(context, LONG_AGO);
}
