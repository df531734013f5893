import { withCause, withoutCause } from "@tarim-agi/rules/hiding";

import { atomically } from "#server/platform/transactions.js";

import { updatePost } from "./postQueries.js";
import { lockReply } from "./replyActions.js";
import { findTopic, lockTopic, recountReplies } from "./topicQueries.js";

// For the areas above this one. Each takes `(context, id, cause)`, and does nothing for an unknown id.

const changingTopic = (change) => (context, id, cause) =>
  atomically(context, async ({ db }) => {
    await lockTopic(db, id);
    const topic = await findTopic(db, id);
    if (topic) await updatePost(db, "topics", id, { hiddenBy: change(topic.hiddenBy, cause) });
  });

const changingReply = (change) => (context, id, cause) =>
  atomically(context, async ({ db }) => {
    const reply = await lockReply(db, id);
    if (!reply) return;
    await updatePost(db, "replies", id, { hiddenBy: change(reply.hiddenBy, cause) });
    await recountReplies(db, reply.topicId);
  });

export const hideTopic = changingTopic(withCause);
export const restoreTopic = changingTopic(withoutCause);
export const hideReply = changingReply(withCause);
export const restoreReply = changingReply(withoutCause);
