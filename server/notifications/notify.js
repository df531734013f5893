import { atomically } from "#server/platform/transactions.js";

import { queueAnnouncement } from "./announce.js";
import { deliver, storeNotice } from "./delivery.js";
import { rewordNotices, withdrawNotices } from "./queries.js";

// More would hold up the request that caused it.
const MOST_AT_ONCE = 100;

/**
 * Stores a notification for each recipient within the caller's transaction, and sends it once that
 * commits. `message` is `{ actorId, kind, targetType, targetId, replyId, title, body }`, where
 * `actorId` is the user who caused it; leave it out where the service itself speaks. Returns the
 * ids of those who are told at once: a long list is served in the background, as by `announce`.
 */
export async function notify(context, recipientIds, message) {
  if (recipientIds.length === 0) return [];
  return atomically(context, async (context) => {
    const notice = await storeNotice(context, message);
    if (recipientIds.length <= MOST_AT_ONCE) return deliver(context, notice, recipientIds);
    await queueAnnouncement(context, notice, { profileIds: [...new Set(recipientIds)].sort() });
    return [];
  });
}

/** Takes back for good every notification about something that was deleted, sent or still waiting. */
export function withdrawNotifications({ db }, targetId) {
  return withdrawNotices(db, { targetId, replyId: targetId });
}

/** Gives the notifications that users caused about something a new `title` or `body`. */
export function rewordNotifications({ db }, targetId, words) {
  return rewordNotices(db, targetId, words);
}
