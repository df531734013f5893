import assert from "node:assert/strict";
import { test } from "node:test";

import { HIDDEN_BY } from "@tarim-agi/rules/hiding";

import replyKind from "#server/forums/replyKind.js";
import * as actions from "#server/forums/topicActions.js";
import topicKind from "#server/forums/topicKind.js";
import { notify } from "#server/notifications/notify.js";
import { eraseNotifications } from "#server/notifications/ownerData.js";
import { atomically } from "#server/platform/transactions.js";
import { updateProfile } from "#server/profiles/queries.js";
import { idsOf } from "#server/testing/client.js";
import {
  GREENHOUSE,
  receivedEvents,
  postReply,
  postTopic,
  sampleTopic,
  settledInbox,
} from "#server/testing/forums.js";
import { dumpRecords } from "#server/testing/hosted.js";
import { connectSocket } from "#server/testing/sockets.js";
import { plainWebApp } from "#server/testing/webApp.js";
import { startWorld } from "#server/testing/world.js";

test("a hidden topic shows nowhere until its last cause is lifted, except to its author", async (t) => {
  const webApp = await plainWebApp(t);
  const world = await startWorld(t, { webApp });
  const [author, reader] = [await world.member(), await world.member({ interests: [GREENHOUSE] })];
  const topic = await postTopic(author);
  const reply = await postReply(reader, topic);
  await world.runJob("deliver-announcements");

  const places = [
    ...["/topics", "/topics?q=serada", `/topics?author=${author.id}`, `/topics/${topic.id}`],
    ...[`/replies?topic=${topic.id}`, `/replies?author=${reader.id}`, `/replies/${reply.id}`],
    ...["/notifications", `/konu/${topic.id}`],
  ];
  async function showing() {
    const bodies = await Promise.all(places.map(async (place) => (await reader.get(place)).body));
    const texts = bodies.map((body) => (Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)));
    return places.filter((_, index) => texts[index].includes(topic.id));
  }

  assert.deepEqual(await showing(), places);
  for (const cause of ["reports", "moderator"]) await topicKind.hide(world.context, topic, cause);
  await notify(world.context, [author.id], {
    kind: "moderation_notice",
    targetType: "topic",
    targetId: topic.id,
    title: "Gizlendi",
  });
  await topicKind.restore(world.context, topic, "reports");
  const edited = await author.ok.put(`/topics/${topic.id}`, { title: "Serada başka bir sorun" });

  assert.deepEqual([edited.status, edited.hiddenCauses], ["hidden", ["moderator"]]);
  assert.deepEqual(await showing(), []);
  assert.equal((await settledInbox(world, reader)).unreadCount, 0);
  assert.deepEqual(
    (await author.all("/notifications")).map(({ title }) => title),
    ["Gizlendi"],
  );
  assert.deepEqual(idsOf(await author.all(`/topics?author=${author.id}`)), [topic.id]);
  const answer = { topicId: topic.id, body: "Yanıt" };
  assert.deepEqual(
    [(await reader.post("/replies", answer)).status, (await author.post("/replies", answer)).status],
    [404, 422],
  );

  await topicKind.restore(world.context, topic, "moderator");
  assert.deepEqual(await showing(), places);
});

test("a topic hidden before its fan-out causes no event, and is in the inbox once restored", async (t) => {
  const world = await startWorld(t);
  const [author, reader] = [await world.member(), await world.member({ interests: [GREENHOUSE] })];
  const socket = await connectSocket(t, reader);

  const { id } = await atomically(world.context, async (context) => {
    const { record: topic } = await actions.postTopic(context, author, sampleTopic());
    await topicKind.hide(context, topic, "moderator");
    return topic;
  });
  assert.deepEqual((await settledInbox(world, reader)).items, []);
  assert.deepEqual([await receivedEvents(socket, "topic:new"), socket.received], [[], []]);
  await topicKind.restore(world.context, { id }, "moderator");
  assert.equal((await settledInbox(world, reader)).unreadCount, 1);
});

test("a hidden reply is unpinned and not counted, and returns as it was", async (t) => {
  const world = await startWorld(t);
  const [asker, expert] = [await world.member(), await world.expert()];
  const topic = await postTopic(asker);
  const reply = await postReply(expert, topic);
  const mark = () => asker.put(`/topics/${topic.id}/solution`, { replyId: reply.id });
  const { body: solved } = await mark();
  const seen = async () => [
    await asker.ok.get(`/topics/${topic.id}`),
    idsOf(await asker.all(`/replies?topic=${topic.id}`)),
    (await settledInbox(world, asker)).unreadCount,
  ];

  await replyKind.hide(world.context, reply, "reports");
  assert.deepEqual(await seen(), [topic, [], 0]);
  assert.deepEqual([(await mark()).status, (await asker.get(`/replies/${reply.id}`)).status], [422, 404]);
  assert.deepEqual((await expert.all(`/replies?author=${expert.id}`))[0].hiddenCauses, ["reports"]);
  await replyKind.restore(world.context, reply, "reports");
  assert.deepEqual(await seen(), [solved, [reply.id], 1]);
});

test("a leaving user's posts do not name them, and erasure leaves only placeholders", async (t) => {
  const world = await startWorld(t);
  const [leaver, other] = [
    await world.member({ displayName: "Ayrılan Kişi" }),
    await world.member({ interests: [GREENHOUSE] }),
  ];
  const secret = { title: "Gizlisoz başlık", body: "Gizlisoz metin" };
  const [answered, unanswered] = [await postTopic(leaver, secret), await postTopic(leaver, secret)];
  const othersTopic = await postTopic(other);
  await postReply(other, answered);
  for (const topic of [othersTopic, unanswered]) await postReply(leaver, topic, "Gizlisoz yanıt");
  assert.equal((await settledInbox(world, other)).unreadCount, 3);

  const { db } = world.context;
  await updateProfile(db, leaver.id, {
    deletionRequestedAt: Date.now(),
    hiddenBy: HIDDEN_BY.deletion_request,
  });
  for (const place of [
    "/topics",
    `/topics/${answered.id}`,
    `/replies?topic=${othersTopic.id}`,
    "/notifications",
  ])
    assert.doesNotMatch(JSON.stringify(await other.ok.get(place)), new RegExp(`${leaver.id}|Ayrılan`));
  for (const list of ["topics", "replies"])
    assert.deepEqual(await other.all(`/${list}?author=${leaver.id}`), []);
  const { topics, replies } = await leaver.ok.get("/me/export");
  assert.deepEqual([topics.length, topics[0].body, replies.length], [2, "<p>Gizlisoz metin</p>", 2]);

  for (const kind of [replyKind, topicKind]) await kind.erase(world.context, leaver.id);
  await eraseNotifications(world.context, leaver.id);
  const placeholder = await other.ok.get(`/topics/${answered.id}`);
  const [reply] = await other.all(`/replies?topic=${othersTopic.id}`);
  for (const { erased, author, body } of [placeholder, reply])
    assert.deepEqual([erased, author, body], [true, null, ""]);
  assert.equal(placeholder.replyCount, 1);
  assert.equal((await other.get(`/topics/${unanswered.id}`)).status, 404);
  const records = await dumpRecords(db);
  assert.doesNotMatch(JSON.stringify(records), /gizlisoz/i);
  assert.doesNotMatch(
    JSON.stringify([records.topics, records.replies, records.notices]),
    new RegExp(`${leaver.id}|Ayrılan`),
  );
});
