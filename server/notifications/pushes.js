import { NOTIFICATION_LIMITS } from "@tarim-agi/rules/limits";
import { MINUTE } from "@tarim-agi/rules/time";

import { startPushPauses } from "./queries.js";

// After a push of one of these kinds, its source stays silent for that user for a while.
const PAUSES = {
  new_topic: () => ({ source: "new_topic", minutes: NOTIFICATION_LIMITS.topicPushMinutes }),
  new_ad_from_followed: ({ actorId }) => ({ source: actorId, minutes: NOTIFICATION_LIMITS.adPushMinutes }),
};

/** The ids of those recipients whose devices are to show a notice, and not just list it. */
export async function choosePushed(db, notice, recipients, now) {
  const willing = recipients
    .filter(({ mutedPushes }) => !JSON.parse(mutedPushes).includes(notice.kind))
    .map(({ id }) => id);
  const pause = PAUSES[notice.kind]?.(notice);
  if (!pause || willing.length === 0) return willing;
  return startPushPauses(db, willing, { source: pause.source, now, endsAt: now + pause.minutes * MINUTE });
}
