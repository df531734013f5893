import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { countPostsOf } from "#server/forums/ownerQueries.js";
import { idsOf } from "#server/testing/client.js";
import { postReply, postTopic } from "#server/testing/forums.js";
import { startWorld } from "#server/testing/world.js";

test("the topic's author marks one reply as the solution, which the topic then carries", async (t) => {
  const world = await startWorld(t);
  const [asker, expert] = [await world.member(), await world.expert()];
  const topic = await postTopic(asker);
  const [first, second] = [await postReply(expert, topic), await postReply(expert, topic, "Gölgeleyin.")];
  const elsewhere = await postReply(expert, await postTopic(asker));
  const mark = (user, replyId) => user.put(`/topics/${topic.id}/solution`, { replyId });
  const solution = async () => (await world.visitor.ok.get(`/topics/${topic.id}`)).solution;

  assert.equal((await mark(expert, first.id)).status, 403);
  for (const id of [elsewhere.id, randomUUID(), undefined]) assert.equal((await mark(asker, id)).status, 422);
  await mark(asker, first.id);
  assert.equal((await mark(asker, second.id)).body.solutionReplyId, second.id);
  assert.deepEqual(await solution(), second);
  await mark(asker, null);
  assert.equal(await solution(), null);

  await mark(asker, second.id);
  await expert.ok.delete(`/replies/${second.id}`);
  const after = await asker.ok.get(`/topics/${topic.id}`);
  assert.deepEqual(
    [after.solution, after.solutionReplyId, after.replyCount, after.lastActivityAt],
    [null, null, 1, first.createdAt],
  );
});

test("replies sent at once are all counted and paged in order, and a resent one once", async (t) => {
  const world = await startWorld(t);
  const users = [await world.member(), await world.member(), await world.member()];
  const topic = await postTopic(users[0]);
  const resent = { id: randomUUID(), topicId: topic.id, body: "İki kez gönderildi." };

  await Promise.all([
    ...Array.from({ length: 24 }, (_, index) => postReply(users[index % 3], topic)),
    users[1].ok.post("/replies", resent),
    users[1].ok.post("/replies", resent),
  ]);
  const times = (await world.visitor.all(`/replies?topic=${topic.id}`)).map(({ createdAt }) => createdAt);
  assert.deepEqual(times, [...new Set(times)].sort());
  assert.deepEqual([times.length, (await users[0].ok.get(`/topics/${topic.id}`)).replyCount], [25, 25]);
  assert.equal((await users[2].post("/replies", resent)).status, 422);
});

test("a reply is plain text that only its author changes", async (t) => {
  const world = await startWorld(t);
  const [user, other] = [await world.member(), await world.member()];
  const topic = await postTopic(other);
  const text = '<b>Taze</b> & "ucuz"\n$& </script>';
  const reply = await postReply(user, topic, ` ${text} `);
  const path = `/replies/${reply.id}`;

  assert.equal(reply.body, text);
  for (const body of [" ", "ğ".repeat(5001)])
    assert.equal((await user.post("/replies", { topicId: topic.id, body })).status, 422);
  assert.equal((await user.post("/replies", { topicId: randomUUID(), body: "Selam" })).status, 404);
  assert.deepEqual(
    [(await other.put(path, { body: "x" })).status, (await other.delete(path)).status],
    [403, 403],
  );
  await user.ok.put(path, { body: "Düzelttim." });
  assert.equal((await world.visitor.ok.get(path)).body, "Düzelttim.");
  await user.ok.delete(path);
  assert.equal((await user.get(path)).status, 404);
});

test("a user's replies carry their topic's title, and are counted for their page", async (t) => {
  const world = await startWorld(t);
  const expert = await world.expert();
  const topic = await postTopic(await world.member());
  const replies = [await postReply(expert, topic), await postReply(expert, topic)];
  await postTopic(expert);

  const listed = await world.visitor.all(`/replies?author=${expert.id}&order=newest`);
  assert.deepEqual([idsOf(listed), listed[0].topicTitle], [idsOf(replies).reverse(), topic.title]);
  assert.deepEqual(
    { ...(await countPostsOf(world.context.db, expert.id)) },
    { topicCount: 1, replyCount: 2, solutionCount: 0 },
  );
  assert.equal((await world.visitor.get("/replies")).status, 422);
});
