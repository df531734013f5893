import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE } from "@tarim-agi/rules/time";

import { idsOf } from "#server/testing/client.js";
import { GREENHOUSE, receivedEvents, postReply, postTopic, settledInbox } from "#server/testing/forums.js";
import { connectSocket, nextEvent } from "#server/testing/sockets.js";
import { startWorld } from "#server/testing/world.js";

const interested = (world) => world.member({ interests: [GREENHOUSE] });
const connectAll = (t, users) => Promise.all(users.map((user) => connectSocket(t, user)));

test("a topic is pushed to those interested in its category, and not to its author", async (t) => {
  const world = await startWorld(t);
  const [reader, author, stranger] = [await interested(world), await interested(world), await world.member()];
  const [socket, ...others] = await connectAll(t, [reader, author, stranger]);
  const title = '<b>Taze</b> & "ucuz" $& </script>';

  const arriving = nextEvent(socket, "notification");
  const topic = await postTopic(author, { title, forumId: 42 });
  const pushed = await arriving;

  assert.deepEqual(
    [pushed.kind, pushed.targetType, pushed.targetId, pushed.title, pushed.recipientId, pushed.push],
    ["new_topic", "topic", topic.id, title, reader.id, true],
  );
  assert.deepEqual(await settledInbox(world, reader), { items: [pushed], nextPage: null, unreadCount: 1 });
  assert.deepEqual(idsOf(await receivedEvents(socket, "topic:new")), [topic.id]);
  for (const user of [author, stranger]) assert.deepEqual(await user.all("/notifications"), []);
  for (const other of others)
    assert.deepEqual([await receivedEvents(other, "topic:new"), other.received], [[], []]);

  await author.ok.put(`/topics/${topic.id}`, { title: "Yeni başlık" });
  assert.equal((await settledInbox(world, reader)).items[0].title, "Yeni başlık");
});

test("a user gets one topic push in ten minutes, and a muted one does not use it up", async (t) => {
  const world = await startWorld(t);
  const [reader, author] = [await interested(world), await world.member()];
  async function isPushed() {
    await postTopic(author);
    return (await settledInbox(world, reader)).items[0].push;
  }

  await reader.ok.put("/me", { mutedPushes: ["new_topic"] });
  assert.equal(await isPushed(), false);
  await reader.ok.put("/me", { mutedPushes: [] });
  assert.equal(await isPushed(), true);
  world.travel(6 * MINUTE);
  assert.equal(await isPushed(), false);
  world.travel(4 * MINUTE);
  assert.equal(await isPushed(), true);
  assert.equal((await settledInbox(world, reader)).unreadCount, 4);
});

test("a reply notifies the topic's author and earlier repliers, once each", async (t) => {
  const world = await startWorld(t);
  const [asker, early, late] = [await world.member(), await world.member(), await world.member()];
  const topic = await postTopic(asker);
  const replies = [];
  for (const user of [early, early, asker, late]) replies.push((await postReply(user, topic)).id);

  const told = async (user) =>
    (await user.all("/notifications")).map(({ replyId }) => replies.indexOf(replyId));
  assert.deepEqual([await told(asker), await told(early), await told(late)], [[3, 1, 0], [3, 2], []]);
  await late.ok.delete(`/replies/${replies[3]}`);
  assert.deepEqual(await told(early), [2]);
});

test("live posts reach watchers and the notified once, and nobody else", async (t) => {
  const world = await startWorld(t);
  const users = [await interested(world), await world.member(), await world.member(), await world.member()];
  const [both, watcher, left, idle] = await connectAll(t, users);
  const author = await world.member();
  const topic = await postTopic(users[0]);
  await world.runJob("deliver-announcements");

  for (const socket of [both, watcher, left]) {
    await socket.emitWithAck("forum:watch", GREENHOUSE);
    await socket.emitWithAck("topic:watch", topic.id);
  }
  await left.emitWithAck("topic:unwatch", topic.id);
  // Ten more watches end the oldest one.
  for (let forumId = 1; forumId <= 10; forumId += 1) await left.emitWithAck("forum:watch", forumId);
  for (const wrong of [null, {}, [topic.id], "hepsi"])
    assert.deepEqual(await idle.emitWithAck("topic:watch", wrong), { ok: false });

  const reply = await postReply(author, topic);
  const next = await postTopic(author);
  await world.runJob("deliver-announcements");

  const [listed] = await world.visitor.all("/topics");
  assert.equal(listed.id, next.id);
  for (const socket of [both, watcher])
    assert.deepEqual(
      [await receivedEvents(socket, "reply:new"), await receivedEvents(socket, "topic:new")],
      [[reply], [listed]],
    );
  for (const socket of [left, idle])
    assert.deepEqual([await receivedEvents(socket, "reply:new"), socket.received], [[], []]);
});

test("a blocked author's posts are marked for the blocker, and bring no notification or event", async (t) => {
  const world = await startWorld(t);
  const [blocker, nuisance] = [await interested(world), await world.member()];
  // Another's topic, since nobody can reply in the topics of one who blocked them.
  const topic = await postTopic(await world.member(), { categoryId: 214 });
  await postReply(blocker, topic);
  await postReply(nuisance, topic);
  await blocker.ok.put(`/me/blocks/${nuisance.id}`);
  const socket = await connectSocket(t, blocker);
  await socket.emitWithAck("topic:watch", topic.id);

  await postReply(nuisance, topic);
  await postTopic(nuisance);
  assert.deepEqual(await settledInbox(world, blocker), { items: [], nextPage: null, unreadCount: 0 });
  assert.deepEqual([await receivedEvents(socket, "reply:new"), socket.received], [[], []]);
  const marks = async (user, path) => (await user.all(path)).map(({ authorBlocked }) => authorBlocked);
  assert.deepEqual(await marks(blocker, "/topics"), [true, false]);
  assert.deepEqual(await marks(blocker, `/replies?topic=${topic.id}`), [false, true, true]);
  assert.deepEqual(await marks(world.visitor, "/topics"), [false, false]);
});
