import { fetchAll } from "#server/platform/batches.js";
import { fetchPage } from "#server/platform/paging.js";

import { isPublicIn, listable, postsWithAuthor } from "./postQueries.js";

const BY_TIME = { "replies.createdAt": "integer", "replies.id": "text" };

const replies = (db) => postsWithAuthor(db, "replies").selectAll("replies");

export function findReply(db, id) {
  return replies(db).where("replies.id", "=", id).executeTakeFirst();
}

export function findAllRepliesOf(db, authorId, present) {
  const written = listable(replies(db), "replies", { author: authorId, viewerId: authorId });
  return fetchAll(written, { by: BY_TIME, direction: "asc" }, present);
}

/** With `topic`, the caller must have checked that the viewer may see that topic. */
export function findReplyPage(db, { topic, author, order, page }, viewerId) {
  const listed = listable(replies(db), "replies", { author, viewerId });
  const query = topic
    ? listed.where("replies.topicId", "=", topic)
    : listed
        .innerJoin("topics", "topics.id", "replies.topicId")
        .select("topics.title as topicTitle")
        .where(isPublicIn("topics"));
  return fetchPage(query, { by: BY_TIME, direction: order === "newest" ? "desc" : "asc" }, page);
}

export async function findReplierIds(db, topicId) {
  const rows = await db
    .selectFrom("replies")
    .select("authorId")
    .distinct()
    .where("topicId", "=", topicId)
    .where("state", "=", "posted")
    .where("hiddenBy", "=", 0)
    .execute();
  return rows.map(({ authorId }) => authorId);
}

export async function isAnsweredByOthers(db, { id, authorId }) {
  const answers = db
    .selectFrom("replies")
    .select("id")
    .where("topicId", "=", id)
    .where("authorId", "!=", authorId)
    .where("state", "=", "posted");
  return Boolean(await answers.limit(1).executeTakeFirst());
}

/** The rows stay to mark their ids as used. */
export async function deleteRepliesTo(db, topicId) {
  await db
    .updateTable("replies")
    .set({ state: "deleted", body: "" })
    .where("topicId", "=", topicId)
    .execute();
}
