import { atomically } from "#server/platform/transactions.js";

import {
  advanceAnnouncement,
  claimAnnouncement,
  deleteAnnouncement,
  findAudience,
  findNextAnnouncement,
  insertAnnouncement,
} from "./announcementQueries.js";
import { chunkSize, deliver, followUp, storeNotice } from "./delivery.js";

/** Leaves a stored notice to be delivered in the background, once the transaction commits. */
export async function queueAnnouncement(context, notice, audience) {
  await insertAnnouncement(context.db, {
    noticeId: notice.id,
    audience: JSON.stringify(audience),
    queuedAt: context.now(),
  });
  // A command has no courier, and leaves the delivery to a server's job.
  context.afterCommit(() => context.courier?.wake());
}

/**
 * Like `notify`, for the audience `{ followersOf: profileId }`. It is stored within the caller's
 * transaction and delivered afterwards. Running the job `deliver-announcements` waits until nothing is left.
 */
export function announce(context, { audience, ...message }) {
  return atomically(context, async (context) =>
    queueAnnouncement(context, await storeNotice(context, message), audience),
  );
}

/** The chunk and the mark of how far it got commit together, so a crash neither loses nor doubles any. */
function deliverChunk(context, noticeId) {
  return atomically(context, async (context) => {
    const { db } = context;
    const claimed = await claimAnnouncement(db, noticeId, context.now());
    if (!claimed) return;

    const { notice, audience, reachedId } = claimed;
    const limit = chunkSize(db);
    const ids = notice.withdrawn ? [] : await findAudience(db, audience, { afterId: reachedId, limit });
    await followUp(context, notice, await deliver(context, notice, ids));
    await (ids.length < limit
      ? deleteAnnouncement(db, notice.id)
      : advanceAnnouncement(db, notice.id, ids.at(-1)));
  });
}

/**
 * A worker's step: it delivers one chunk of the announcement whose turn it is, and returns whether
 * there was one. One that fails sits out until the others are done, and is tried on the next run.
 */
export function deliveryStep(context, onError) {
  let failedIds = [];

  return async () => {
    const next = await findNextAnnouncement(context.db, failedIds);
    if (!next) {
      failedIds = [];
      return false;
    }
    await deliverChunk(context, next.noticeId).catch((error) => {
      failedIds.push(next.noticeId);
      onError(error);
    });
    return true;
  };
}
