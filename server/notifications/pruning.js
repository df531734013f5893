import { NOTIFICATION_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { deleteEndedPushPauses, deletePartOfNotice, findOldestNoticeBefore } from "./pruningQueries.js";

const CHUNK = 500;

/** Deletes one chunk of what has grown old. Returns whether there may be more. */
export async function pruneChunk({ db, now }) {
  const cutoff = now() - NOTIFICATION_LIMITS.keptDays * DAY;
  const notice = await findOldestNoticeBefore(db, cutoff);
  // A pause outlives its end, since it also says which topic was pushed last.
  if (!notice) return (await deleteEndedPushPauses(db, cutoff, CHUNK)) === CHUNK;
  await deletePartOfNotice(db, notice.id, CHUNK);
  return true;
}
