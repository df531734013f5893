import { isPublicIn } from "./postQueries.js";

/** How many of a user's posts others can see, as `{ topicCount, replyCount }`. */
export function countPostsOf(db, profileId) {
  const publicPosts = (table) =>
    db
      .selectFrom(table)
      .select(db.fn.countAll().as("count"))
      .where(`${table}.authorId`, "=", profileId)
      .where(isPublicIn(table));
  const replies = publicPosts("replies")
    .innerJoin("topics", "topics.id", "replies.topicId")
    .where(isPublicIn("topics"));
  return db
    .selectNoFrom([publicPosts("topics").as("topicCount"), replies.as("replyCount")])
    .executeTakeFirst();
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
