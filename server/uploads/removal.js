import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { isBackupRunning } from "#server/platform/backupLease.js";
import { forEachFile } from "#server/platform/files/store.js";
import { StorageError } from "#server/platform/outages.js";
import { inSteps } from "#server/platform/steps.js";
import { atomically } from "#server/platform/transactions.js";

import { fileNamesOf } from "./addresses.js";
import {
  deleteUnusedSince,
  deleteUploads,
  deleteUnused,
  findSurplusIds,
  findUploadIdsOf,
} from "./queries.js";
import { deleteRemovals, findDueRemovals, insertRemovals } from "./removalQueries.js";

// A record goes first, and in its transaction its files join a queue. So no record names a missing
// file, no transaction waits for the store, and a crash leaves no file behind for good.

const BATCH = 100;

/** Returns whether it did: a running backup's snapshot may name these files, so they wait for its end. */
async function removeQueued(context, names) {
  if (names.length === 0 || (await isBackupRunning(context))) return false;
  await forEachFile(names, context.files.remove);
  await deleteRemovals(context.db, names);
  return true;
}

export const removeDueFiles = (context) =>
  inSteps(context, async () =>
    removeQueued(context, await findDueRemovals(context.db, context.now(), BATCH)),
  );

/** Erases the uploads that `deleteRecords(db)` deletes and returns, and returns how many. */
function erase(context, deleteRecords) {
  return atomically(context, async ({ db, afterCommit }) => {
    const uploads = await deleteRecords(db);
    const names = uploads.flatMap(fileNamesOf);
    await insertRemovals(db, names, 0);
    afterCommit((context) =>
      removeQueued(context, names).catch((error) => {
        // Nobody can open them any more, and the job tries again.
        if (!(error instanceof StorageError)) throw error;
      }),
    );
    return uploads.length;
  });
}

export function sweepUnusedUploads(context) {
  const cutoff = context.now() - PHOTO_LIMITS.unusedDays * DAY;
  return inSteps(
    context,
    async () => (await erase(context, (db) => deleteUnusedSince(db, cutoff, BATCH))) === BATCH,
  );
}

/** Erases an upload whatever uses it, along with the caller's transaction. */
export const eraseUpload = (context, id) => erase(context, (db) => deleteUploads(db, [id]));

/** Erases a batch of an owner's uploads, and returns whether there may be more. */
export async function eraseSomeUploadsOf(context, ownerId) {
  return (
    (await erase(context, async (db) => deleteUploads(db, await findUploadIdsOf(db, ownerId, BATCH)))) ===
    BATCH
  );
}

/** Erases an owner's unused uploads beyond the number that an account may keep. */
export async function eraseSurplus(context, ownerId) {
  const ids = await findSurplusIds(context.db, ownerId, {
    kept: PHOTO_LIMITS.unusedPerAccount,
    limit: BATCH,
  });
  if (ids.length > 0) await erase(context, (db) => deleteUnused(db, ids));
}
