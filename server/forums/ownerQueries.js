import { countRows } from "#server/platform/database/counting.js";
import { isAmong } from "#server/platform/database/dialects.js";

import { isPublicIn } from "./postQueries.js";

/** How many of a user's posts others can see, and how many of their replies solved someone else's topic. */
export async function countPostsOf(db, profileId) {
  const publicPosts = (table) =>
    db.selectFrom(table).where(`${table}.authorId`, "=", profileId).where(isPublicIn(table));
  const replies = publicPosts("replies")
    .innerJoin("topics", "topics.id", "replies.topicId")
    .where(isPublicIn("topics"));
  const solutions = replies
    .whereRef("topics.solutionReplyId", "=", "replies.id")
    .where("topics.authorId", "is distinct from", profileId);
  return {
    topicCount: await countRows(db, publicPosts("topics")),
    replyCount: await countRows(db, replies),
    solutionCount: await countRows(db, solutions),
  };
}

export async function deleteTopicRows(db, id) {
  await db.deleteFrom("replies").where("topicId", "=", id).execute();
  await db.deleteFrom("topics").where("id", "=", id).execute();
}

export const findSomeTopicsOf = (db, authorId, limit) =>
  db.selectFrom("topics").selectAll().where("authorId", "=", authorId).limit(limit).execute();

const ERASED_AT_ONCE = 500;

/** Erases a batch of a user's replies, and returns whether there may be more. */
export async function eraseRepliesOf(db, authorId) {
  const some = await db
    .selectFrom("replies")
    .select("id")
    .where("authorId", "=", authorId)
    .limit(ERASED_AT_ONCE)
    .execute();
  const isInBatch = isAmong(
    db,
    "id",
    some.map(({ id }) => id),
  );
  await db.deleteFrom("replies").where(isInBatch).where("state", "=", "deleted").execute();
  await db
    .updateTable("replies")
    .set({ state: "erased", authorId: null, body: "", editedAt: null })
    .where(isInBatch)
    .execute();
  return some.length === ERASED_AT_ONCE;
}
