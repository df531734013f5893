import { atomically } from "#server/platform/transactions.js";

import {
  advanceAnnouncement,
  claimAnnouncement,
  deleteAnnouncement,
  findAudience,
  findNextAnnouncement,
  insertAnnouncement,
} from "./announcementQueries.js";
import { chunkSize, deliver, storeNotice } from "./delivery.js";

/**
 * Like `notify`, for an audience of any size: `{ followersOf: profileId }` or
 * `{ interestedIn: categoryId }`. It is stored within the caller's transaction and delivered
 * afterwards. Running the job `deliver-announcements` waits until nothing is left.
 */
export function announce(context, { audience, ...message }) {
  return atomically(context, async (context) => {
    const { id } = await storeNotice(context, message);
    await insertAnnouncement(context.db, {
      noticeId: id,
      audience: JSON.stringify(audience),
      queuedAt: context.now(),
    });
    // A command has no courier, and leaves the delivery to a server's job.
    context.afterCommit(() => context.courier?.wake());
  });
}

const followUps = new Map();

/** Has `followUp(context, notice, toldIds)` run with each chunk of the announcements of a kind. */
export function whenAnnounced(kind, followUp) {
  followUps.set(kind, followUp);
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
    const told = await deliver(context, notice, ids);
    if (told.length > 0) await followUps.get(notice.kind)?.(context, notice, told);
    await (ids.length < limit
      ? deleteAnnouncement(db, notice.id)
      : advanceAnnouncement(db, notice.id, ids.at(-1)));
  });
}

/**
 * A worker's step: it delivers one chunk of the announcement whose turn it is, and answers whether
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
