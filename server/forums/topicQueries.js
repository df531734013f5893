import { fetchAll } from "#server/platform/batches.js";
import { lockRow } from "#server/platform/database/writing.js";
import { fetchPage, loadPage } from "#server/platform/paging.js";
import { matching } from "#server/search/matchQueries.js";

import { isPublicIn, listable, postsWithAuthor } from "./postQueries.js";
import { TOPIC_INDEX } from "./searchIndex.js";

const LATEST_ACTIVITY_FIRST = {
  by: { "topics.lastActivityAt": "integer", "topics.id": "text" },
  direction: "desc",
};

// prettier-ignore
const LISTED_COLUMNS = [
  "id", "forumId", "categoryId", "authorId", "state", "hiddenBy", "replyCount",
  "createdAt", "editedAt", "lastActivityAt", "title", "excerpt", "photos",
].map((column) => `topics.${column}`);

// The author's choice stays stored while that reply is hidden, so that it returns with the reply.
const shownSolution = (topic) =>
  topic
    .selectFrom("replies")
    .select("replies.id")
    .whereRef("replies.id", "=", "topics.solutionReplyId")
    .where("replies.state", "=", "posted")
    .where("replies.hiddenBy", "=", 0)
    .as("solutionReplyId");

const topicSummaries = (db) => postsWithAuthor(db, "topics").select(LISTED_COLUMNS).select(shownSolution);
const wholeTopics = (db) => topicSummaries(db).select("topics.blocks");

export function findTopic(db, id) {
  return wholeTopics(db).where("topics.id", "=", id).executeTakeFirst();
}

export function findAllTopicsOf(db, authorId, present) {
  const written = listable(wholeTopics(db), "topics", { author: authorId, viewerId: authorId });
  return fetchAll(written, LATEST_ACTIVITY_FIRST, present);
}

export async function findTopicPage(db, { forum, q, author, page }, viewerId) {
  const shown = (topics) => listable(topics, "topics", { author, viewerId });
  const listed = (topics) => (forum ? shown(topics).where("topics.forumId", "=", forum) : shown(topics));
  if (!q) return fetchPage(listed(topicSummaries(db)), LATEST_ACTIVITY_FIRST, page);

  const matches = listed(db.selectFrom("topics")).$call(matching(db, TOPIC_INDEX, q));
  const keys = await fetchPage(
    matches.select(Object.keys(LATEST_ACTIVITY_FIRST.by)),
    LATEST_ACTIVITY_FIRST,
    page,
  );
  return loadPage(keys, (ids) => shown(topicSummaries(db)).where("topics.id", "in", ids).execute());
}

/** Whatever changes a topic or its replies takes this lock first, after that of a profile. */
export const lockTopic = (db, id) => lockRow(db, "topics", id, "createdAt").execute();

/** Sets a topic's count and last activity from the replies that show. */
export async function recountReplies(db, id) {
  const shown = db.selectFrom("replies").where("replies.topicId", "=", id).where(isPublicIn("replies"));
  await db
    .updateTable("topics")
    .set(({ fn }) => ({
      replyCount: shown.select(fn.countAll().as("count")),
      lastActivityAt: fn.coalesce(shown.select(fn.max("replies.createdAt").as("latest")), "topics.createdAt"),
    }))
    .where("id", "=", id)
    .execute();
}
