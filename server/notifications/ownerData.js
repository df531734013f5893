import { atomically } from "#server/platform/transactions.js";

import { findWholeInbox } from "./inbox.js";
import { deleteSomeOfInbox } from "./inboxQueries.js";
import {
  deletePushPausesOf,
  withdrawNotices,
  withdrawSomeNoticesBy,
  withdrawUnreceivedNotices,
} from "./queries.js";
import { toNotification } from "./records.js";

export async function exportNotifications({ db }, profileId) {
  return (await findWholeInbox(db, profileId)).map(toNotification);
}

const ERASED_AT_ONCE = 500;

/** Erases a batch of a user's inbox and of what they caused in others'. Returns whether there may be more. */
export function eraseNotifications(context, profileId) {
  return atomically(context, async ({ db }) => {
    if ((await withdrawSomeNoticesBy(db, profileId, ERASED_AT_ONCE)) === ERASED_AT_ONCE) return true;
    const noticeIds = await deleteSomeOfInbox(db, profileId, ERASED_AT_ONCE);
    await withdrawUnreceivedNotices(db, noticeIds);
    if (noticeIds.length === ERASED_AT_ONCE) return true;
    await withdrawNotices(db, { targetId: profileId });
    return (await deletePushPausesOf(db, profileId, ERASED_AT_ONCE)) === ERASED_AT_ONCE;
  });
}
