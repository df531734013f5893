import { NOTIFICATION_LIMITS } from "@tarim-agi/rules/limits";
import { DAY, MINUTE } from "@tarim-agi/rules/time";

import { isDiskFull } from "#server/platform/outages.js";

import { findPushPause, findRecipients, startPushPauses } from "./queries.js";

const perPublisher = ({ actorId }) => ({ source: actorId, minutes: NOTIFICATION_LIMITS.adPushMinutes });

// After a push of one of these kinds, its source stays silent for that user for a while.
const PAUSES = {
  new_topic: () => ({ source: "new_topic", minutes: NOTIFICATION_LIMITS.topicPushMinutes }),
  new_ad_from_followed: perPublisher,
  new_service_from_followed: perPublisher,
  new_ad_for_search: ({ kind }) => ({ source: kind, minutes: NOTIFICATION_LIMITS.buyerPushMinutes }),
  price_drop: ({ kind }) => ({ source: kind, minutes: NOTIFICATION_LIMITS.buyerPushMinutes }),
};

async function withoutPaused(db, notice, ids, now) {
  if (!PAUSES[notice.kind] || ids.length === 0) return ids;
  const { source, minutes } = PAUSES[notice.kind](notice);
  return startPushPauses(db, ids, { source, noticeId: notice.id, now, endsAt: now + minutes * MINUTE });
}

/** Splits recipients into the ids whose devices are to show a notice, and those that only list it. */
export async function choosePushed(db, notice, recipients, now) {
  const willing = recipients
    .filter(({ mutedPushes }) => !JSON.parse(mutedPushes).includes(notice.kind))
    .map(({ id }) => id);
  const pushed = new Set(await withoutPaused(db, notice, willing, now));
  return { pushed: [...pushed], silent: recipients.map(({ id }) => id).filter((id) => !pushed.has(id)) };
}

/**
 * The id of a user's latest topic push. For one who was not connected it is chosen only now: their
 * `newest` category notice, unless that is read or came during a pause.
 */
export async function latestTopicPush({ db, now }, recipientId, newest) {
  const pause = await findPushPause(db, recipientId, PAUSES.new_topic().source);
  const cameInPause = newest?.createdAt < pause?.endsAt && pause.endsAt < now() + DAY;
  if (!newest || newest.read || cameInPause) return pause?.noticeId;
  try {
    const { pushed } = await choosePushed(db, newest, await findRecipients(db, [recipientId]), now());
    return pushed.length > 0 ? newest.id : pause?.noticeId;
  } catch (error) {
    // The inbox still opens, without the push.
    if (isDiskFull(error)) return pause?.noticeId;
    throw error;
  }
}
