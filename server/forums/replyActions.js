import { randomUUID } from "node:crypto";

import { notify, withdrawNotifications } from "#server/notifications/notify.js";
import { breaksRule, forbidden, invalid, requireNoConflict } from "#server/platform/errors.js";
import { isResent } from "#server/platform/idempotency.js";
import { atomically } from "#server/platform/transactions.js";
import { hasBlocked } from "#server/profiles/blockQueries.js";
import { admitPost, lockAuthor, requireUnsanctioned } from "#server/profiles/posting.js";
import { lockProfile } from "#server/profiles/queries.js";

import { emitReply } from "./live.js";
import { insertPost, updatePost } from "./postQueries.js";
import { canSee, readReply, replyNotFound, requireAuthor, requireTopic } from "./reading.js";
import { toReply } from "./records.js";
import { findReplierIds, findReply } from "./replyQueries.js";
import { findTopic, lockTopic, recountReplies } from "./topicQueries.js";

async function notifyParticipants(context, topic, replyId, author) {
  const participants = [topic.authorId, ...(await findReplierIds(context.db, topic.id))];
  return notify(
    context,
    participants.filter((id) => id && id !== author.id),
    {
      actorId: author.id,
      kind: "new_reply",
      targetType: "topic",
      targetId: topic.id,
      replyId,
      title: topic.title,
      body: `${author.displayName} bir yanıt yazdı.`,
    },
  );
}

async function requireNotBlocked(db, topic, author) {
  if (await hasBlocked(db, topic.authorId, author.id))
    throw forbidden("blocked", "Bu konuya yanıt yazamazsınız.");
}

async function addReply(context, author, { id, topicId, body }) {
  const { db } = context;
  await lockTopic(db, topicId);
  const topic = await requireTopic(db, author, topicId);
  if (topic.hiddenBy !== 0) throw breaksRule("topic_hidden", "Bu konu gizlendiği için yanıt yazılamaz.");
  if (topic.state !== "posted") throw breaksRule("topic_closed", "Bu konu silindiği için yanıt yazılamaz.");
  await requireNotBlocked(db, topic, author);
  await admitPost(context, author, "reply");

  // Later than every earlier reply whatever the servers' clocks say, so that paging skips none.
  const createdAt = Math.max(context.now(), topic.lastActivityAt + 1);
  await insertPost(db, "replies", { id, topicId, authorId: author.id, body, createdAt });
  await updatePost(db, "topics", topicId, { replyCount: topic.replyCount + 1, lastActivityAt: createdAt });
  await emitReply(context, id, await notifyParticipants(context, topic, id, author));
}

/** Posts a reply. Sent again under the same id, it returns the first one and `isNew` is false. */
export function postReply(context, caller, { id = randomUUID(), topicId, body }) {
  return atomically(context, async (context) => {
    const author = await lockAuthor(context.db, caller.id);
    const isNew = !(await isResent(context.db, "replies", id, author.id));
    if (isNew) await addReply(context, author, { id, topicId, body });
    const reply = await findReply(context.db, id);
    if (reply.state !== "posted") throw replyNotFound();
    if (reply.topicId !== topicId) throw invalid({ id: "Bu kimlik başka bir konudaki yanıtınıza ait." });
    return { record: toReply(reply, caller), isNew };
  });
}

/** Takes the lock of a reply's topic, and returns the reply as it is under that lock. */
export async function lockReply(db, id) {
  const reply = await findReply(db, id);
  if (!reply) return undefined;
  await lockTopic(db, reply.topicId);
  return findReply(db, id);
}

function withOwnReply(context, caller, id, change) {
  return atomically(context, async (context) => {
    const author = await lockProfile(context.db, caller.id);
    const reply = await lockReply(context.db, id);
    if (!canSee(reply, caller)) throw replyNotFound();
    // Authors can take back a reply even when its topic is hidden or gone.
    if (reply.authorId !== caller.id) await requireTopic(context.db, caller, reply.topicId);
    requireAuthor(reply, caller);
    return change(context, reply, author);
  });
}

export function editReply(context, caller, id, { base, ...changes }) {
  return withOwnReply(context, caller, id, async (context, reply, author) => {
    requireUnsanctioned(author);
    await requireNotBlocked(context.db, await findTopic(context.db, reply.topicId), author);
    requireNoConflict(reply, changes, base);
    if (changes.body) await updatePost(context.db, "replies", id, { ...changes, editedAt: context.now() });
    return readReply(context, caller, id);
  });
}

export function deleteReply(context, caller, id) {
  return withOwnReply(context, caller, id, async (context, { topicId }) => {
    await updatePost(context.db, "replies", id, { state: "deleted", body: "" });
    await recountReplies(context.db, topicId);
    await withdrawNotifications(context, id);
  });
}
