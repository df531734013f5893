import { NOTIFICATION_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { deleteEndedPushPauses, deletePartOfNotice, findOldestNoticeBefore } from "./pruningQueries.js";

const CHUNK = 500;

/** Deletes one chunk of what has grown old. Answers whether there may be more. */
export async function pruneChunk({ db, now }) {
  const notice = await findOldestNoticeBefore(db, now() - NOTIFICATION_LIMITS.keptDays * DAY);
  if (!notice) return (await deleteEndedPushPauses(db, now(), CHUNK)) === CHUNK;
  await deletePartOfNotice(db, notice.id, CHUNK);
  return true;
}
