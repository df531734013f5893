import { countRows } from "#server/platform/database/counting.js";

import { isPublicIn } from "./postQueries.js";

/** How many of a user's posts others can see, as `{ topicCount, replyCount }`. */
export async function countPostsOf(db, profileId) {
  const publicPosts = (table) =>
    db.selectFrom(table).where(`${table}.authorId`, "=", profileId).where(isPublicIn(table));
  const replies = publicPosts("replies")
    .innerJoin("topics", "topics.id", "replies.topicId")
    .where(isPublicIn("topics"));
  return { topicCount: await countRows(db, publicPosts("topics")), replyCount: await countRows(db, replies) };
}

export async function deleteTopicRows(db, id) {
  await db.deleteFrom("replies").where("topicId", "=", id).execute();
  await db.deleteFrom("topics").where("id", "=", id).execute();
}

export async function eraseRepliesOf(db, authorId) {
  await db.deleteFrom("replies").where("authorId", "=", authorId).where("state", "=", "deleted").execute();
  await db
    .updateTable("replies")
    .set({ state: "erased", authorId: null, body: "", editedAt: null })
    .where("authorId", "=", authorId)
    .execute();
}
