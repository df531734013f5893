import { atomically } from "#server/platform/transactions.js";

import { deleteTopicRows, eraseRepliesOf } from "./ownerQueries.js";
import { toReply, toTopic } from "./records.js";
import { findRepliesOf, isAnsweredByOthers } from "./replyQueries.js";
import { leavePlaceholder } from "./topicContent.js";
import { findTopicsOf } from "./topicQueries.js";

export async function exportPosts({ db }, profileId) {
  const exported = (rows, present) =>
    rows
      .filter(({ state }) => state === "posted")
      .map((row) => present(row, { id: profileId }))
      .map(({ author, authorBlocked, erased, withdrawn, blocks, excerpt, ...post }) => post);
  return {
    topics: exported(await findTopicsOf(db, profileId), toTopic),
    replies: exported(await findRepliesOf(db, profileId), toReply),
  };
}

/**
 * Erases what a user wrote. Their replies, and topics that others answered, stay as empty
 * placeholders. Call it before their profile is deleted.
 */
export function erasePosts(context, profileId) {
  return atomically(context, async (context) => {
    const { db } = context;
    for (const topic of await findTopicsOf(db, profileId)) {
      await leavePlaceholder(context, topic, "erased");
      if (!(await isAnsweredByOthers(db, topic))) await deleteTopicRows(db, topic.id);
    }
    await eraseRepliesOf(db, profileId);
  });
}
