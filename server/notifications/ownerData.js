import { atomically } from "#server/platform/transactions.js";

import { findWholeInbox } from "./inbox.js";
import { deleteInbox } from "./inboxQueries.js";
import { deletePushPausesOf, withdrawNotices, withdrawNoticesSentTo } from "./queries.js";
import { toNotification } from "./records.js";

export async function exportNotifications({ db }, profileId) {
  return (await findWholeInbox(db, profileId)).map(toNotification);
}

/** Erases a user's inbox, and what they caused in others'. Call it before their profile is deleted. */
export function eraseNotifications(context, profileId) {
  return atomically(context, async ({ db }) => {
    await withdrawNotices(db, { actorId: profileId, targetId: profileId });
    await withdrawNoticesSentTo(db, profileId);
    await deleteInbox(db, profileId);
    await deletePushPausesOf(db, profileId);
  });
}
