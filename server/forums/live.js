import { forumOf } from "@tarim-agi/rules/forums";
import { idField } from "@tarim-agi/rules/schemas/fields";

import { findBlockersOf } from "#server/profiles/blockQueries.js";

import { toReply, toTopicSummary } from "./records.js";
import { findReply } from "./replyQueries.js";
import { findTopic } from "./topicQueries.js";

const WATCHES_PER_SOCKET = 10;

const topicRoom = (id) => `topic:${id}`;
const forumRoom = (id) => `forum:${id}`;
// One broadcast to watchers' and users' rooms together reaches a socket once, even if it is in both.
const readerRoom = (profileId) => `reader:${profileId}`;

const topicId = idField().required().strict();

const WATCHABLE = {
  topic: (id) => topicId.isValidSync(id) && topicRoom(id),
  forum: (id) => Boolean(forumOf(id)) && forumRoom(id),
};

/** Lets a socket watch topics and forums. Past the limit, its oldest watch ends. */
export function serveWatches(socket) {
  const watched = new Set();
  const unwatch = (room) => watched.delete(room) && socket.leave(room);

  function watch(room) {
    watched.delete(room);
    watched.add(room);
    socket.join(room);
    if (watched.size > WATCHES_PER_SOCKET) unwatch([...watched][0]);
  }

  socket.join(readerRoom(socket.data.profileId));
  for (const [subject, roomOf] of Object.entries(WATCHABLE)) {
    for (const [verb, apply] of Object.entries({ watch, unwatch })) {
      socket.on(`${subject}:${verb}`, (id, acknowledge) => {
        const room = roomOf(id);
        if (room) apply(room);
        if (typeof acknowledge === "function") acknowledge({ ok: Boolean(room) });
      });
    }
  }
}

// These run within a post's transaction, and send once it commits.

async function emitUnlessBlocked(context, { rooms, authorId }, event, record) {
  const blockers = await findBlockersOf(context.db, authorId);
  context.afterCommit(() =>
    context.realtime.io.to(rooms).except(blockers.map(readerRoom)).emit(event, record),
  );
}

export async function emitReply(context, id, notifiedIds) {
  const reply = await findReply(context.db, id);
  const rooms = [topicRoom(reply.topicId), ...notifiedIds.map(readerRoom)];
  await emitUnlessBlocked(context, { rooms, authorId: reply.authorId }, "reply:new", toReply(reply));
}

export async function emitTopicToWatchers(context, id) {
  const topic = await findTopic(context.db, id);
  const rooms = [forumRoom(topic.forumId)];
  await emitUnlessBlocked(context, { rooms, authorId: topic.authorId }, "topic:new", toTopicSummary(topic));
}

/** Follows each chunk of a busy topic's reply notifications. Those who watch it have the reply already. */
export async function emitReplyToNotified(context, { replyId }, notifiedIds) {
  const reply = await findReply(context.db, replyId);
  context.afterCommit(() =>
    context.realtime.io
      .to(notifiedIds.map(readerRoom))
      .except(topicRoom(reply.topicId))
      .emit("reply:new", toReply(reply)),
  );
}

/** Follows a topic's notifications, which each server sends to its own sockets. Watchers have it already. */
export async function emitTopicToNotified(context, { targetId }, notifiedIds) {
  const topic = await findTopic(context.db, targetId);
  if (topic?.state !== "posted") return;
  context.afterCommit(() =>
    context.realtime.io.local
      .to(notifiedIds.map(readerRoom))
      .except(forumRoom(topic.forumId))
      .emit("topic:new", toTopicSummary(topic)),
  );
}
