import { randomUUID } from "node:crypto";

import { categoryOf } from "@tarim-agi/rules/categories";

import { notifyInterested } from "#server/notifications/categoryNotices.js";
import { rewordNotifications } from "#server/notifications/notify.js";
import { invalid, requireNoConflict } from "#server/platform/errors.js";
import { isResent } from "#server/platform/idempotency.js";
import { atomically } from "#server/platform/transactions.js";
import { admitPost, lockAuthor, requireUnsanctioned } from "#server/profiles/posting.js";
import { lockProfile } from "#server/profiles/queries.js";

import { blocksToHtml } from "./blocks.js";
import { emitTopicToWatchers } from "./live.js";
import { insertPost, updatePost } from "./postQueries.js";
import { canSee, readTopic, requireAuthor, requireTopic } from "./reading.js";
import { toTopic } from "./records.js";
import { deleteRepliesTo, findReply, isAnsweredByOthers } from "./replyQueries.js";
import {
  emptyTopic,
  leavePlaceholder,
  linkContent,
  readBody,
  toCategoryColumns,
  toContentColumns,
} from "./topicContent.js";
import { lockTopic } from "./topicQueries.js";

function announceTopic(context, { id, authorId, categoryId, title }) {
  return notifyInterested(context, {
    categoryId,
    actorId: authorId,
    kind: "new_topic",
    targetType: "topic",
    targetId: id,
    title,
    body: `${categoryOf(categoryId).name} alanında yeni bir konu açıldı.`,
  });
}

/** Posts a topic. Sent again under the same id, it answers the first one and `isNew` is false. */
export function postTopic(
  context,
  caller,
  { id = randomUUID(), forumId, categoryId, title, body, photos = [] },
) {
  const content = { title, blocks: readBody(body), photos };

  return atomically(context, async (context) => {
    const author = await lockAuthor(context.db, caller.id);
    const isNew = !(await isResent(context.db, "topics", id, author.id));
    if (isNew) {
      await admitPost(context, author, "topic");
      const now = context.now();
      const topic = {
        id,
        authorId: author.id,
        forumId: forumId ?? categoryId,
        categoryId,
        createdAt: now,
        lastActivityAt: now,
        ...toContentColumns(content),
      };
      await insertPost(context.db, "topics", topic);
      await linkContent(context, topic, content);
      await announceTopic(context, topic);
      await emitTopicToWatchers(context, id);
    }
    return { record: await readTopic(context, caller, id), isNew };
  });
}

/** Runs `change` on one of the caller's topics, under its lock. */
function withOwnTopic(context, caller, id, change) {
  return atomically(context, async (context) => {
    const author = await lockProfile(context.db, caller.id);
    await lockTopic(context.db, id);
    const topic = await requireTopic(context.db, caller, id);
    requireAuthor(topic, caller);
    return change(context, topic, author);
  });
}

export function editTopic(context, caller, id, { base, ...changes }) {
  const newBlocks = changes.body === undefined ? undefined : readBody(changes.body);

  return withOwnTopic(context, caller, id, async (context, topic, author) => {
    requireUnsanctioned(author);
    const asStored = newBlocks ? { ...changes, body: blocksToHtml(newBlocks) } : changes;
    requireNoConflict(toTopic(topic, caller), asStored, base);
    const { title = topic.title, categoryId = topic.categoryId, photos = JSON.parse(topic.photos) } = changes;
    const content = { title, photos, blocks: newBlocks ?? JSON.parse(topic.blocks) };

    await updatePost(context.db, "topics", id, {
      ...toContentColumns(content),
      ...toCategoryColumns(topic, categoryId),
      editedAt: context.now(),
    });
    await linkContent(context, topic, content);
    if (title !== topic.title) await rewordNotifications(context, id, { title });
    return readTopic(context, caller, id);
  });
}

export function chooseSolution(context, caller, id, replyId) {
  return withOwnTopic(context, caller, id, async (context) => {
    if (replyId !== null) {
      const reply = await findReply(context.db, replyId);
      if (!canSee(reply) || reply.topicId !== id || reply.state === "erased")
        throw invalid({ replyId: "Çözüm olarak bu konunun yanıtlarından birini seçin." });
    }
    await updatePost(context.db, "topics", id, { solutionReplyId: replyId });
    return readTopic(context, caller, id);
  });
}

/** What the author wrote goes, and what others answered stays. The row also marks its id as used. */
export function deleteTopic(context, caller, id) {
  return withOwnTopic(context, caller, id, async (context, topic) => {
    if (await isAnsweredByOthers(context.db, topic)) return leavePlaceholder(context, topic, "withdrawn");
    await deleteRepliesTo(context.db, id);
    return emptyTopic(context, id, { state: "deleted" });
  });
}
