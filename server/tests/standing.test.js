import assert from "node:assert/strict";
import { test } from "node:test";

import { POSTING_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { countTowardLimit } from "#server/platform/counters.js";
import { updateProfile } from "#server/profiles/queries.js";
import { idsOf } from "#server/testing/client.js";
import { postReply, postTopic } from "#server/testing/forums.js";
import { hideAs, newMembers, REASON, reportAs, signInAgain } from "#server/testing/moderation.js";
import { PASSWORD, sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const statusesOf = (answers) => answers.map(({ status }) => status);

test("a moderator who is leaving or suspended sees nothing hidden", async (t) => {
  const world = await startWorld(t);
  const [farmer, moderator, leaving, suspended] = await Promise.all([
    world.farmer(),
    world.moderator(),
    world.moderator(),
    world.member(),
  ]);
  const [ad, topic] = [await farmer.ok.post("/ads", sampleAd()), await postTopic(farmer)];
  await hideAs(moderator, "topic", topic);
  await hideAs(moderator, "profile", farmer);
  await leaving.ok.post("/me/deletion-request");
  await moderator.ok.post(`/moderation/profiles/${suspended.id}/suspend`, REASON);
  await updateProfile(world.context.db, suspended.id, { role: "moderator" });

  const paths = [`/ads/${ad.id}`, `/topics/${topic.id}`, `/profiles/${farmer.id}`];
  const seenBy = async (user) => statusesOf(await Promise.all(paths.map((path) => user.get(path))));
  assert.deepEqual(await seenBy(moderator), [200, 200, 200]);
  for (const user of [await signInAgain(leaving), suspended])
    assert.deepEqual(await seenBy(user), [404, 404, 404]);
});

test("a profile that a moderator hid cannot publish by editing its posts, but can delete them", async (t) => {
  const world = await startWorld(t);
  const author = await world.member();
  const topic = await postTopic(author);
  const reply = await postReply(author, topic);
  await hideAs(await world.moderator(), "profile", author);

  for (const path of [`/replies/${reply.id}`, `/topics/${topic.id}`]) {
    assert.equal((await author.put(path, { body: "Yeni bir reklam" })).body.code, "profile_hidden");
    await author.ok.delete(path);
  }
});

test("marking ads as sold does not let an account publish without end", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const day = { max: POSTING_LIMITS.adsPerDay, windowMs: DAY };
  for (let earlier = 1; earlier < day.max; earlier += 1)
    await countTowardLimit(world.context, `ad ${farmer.id}`, day);

  const { id } = await farmer.ok.post("/ads", sampleAd());
  await farmer.ok.post(`/ads/${id}/sold`);
  assert.deepEqual(
    statusesOf([await farmer.post("/ads", sampleAd()), await farmer.post("/ads", sampleAd({ id }))]),
    [429, 200],
  );
  world.travel(DAY);
  await farmer.ok.post("/ads", sampleAd());
});

test("of two devices that change the password at once, one succeeds and stays signed in", async (t) => {
  const user = await (await startWorld(t)).member();
  const devices = [user, await signInAgain(user)];
  const change = (device, index) =>
    device.put("/me/password", { currentPassword: PASSWORD, password: `yeni-harman-${index}` });

  const changed = (await Promise.all(devices.map(change))).map(({ status }) => status === 204);
  const signedIn = (await Promise.all(devices.map((device) => device.get("/me")))).map(
    ({ status }) => status === 200,
  );
  assert.deepEqual([changed.filter(Boolean).length, signedIn], [1, changed]);
});

test("others' replies outlast the erasure of an author whose topic awaited review", async (t) => {
  const world = await startWorld(t);
  const [author, expert] = [await world.member(), await world.expert()];
  const topic = await postTopic(author);
  const reply = await postReply(expert, topic);
  await reportAs(await newMembers(world), "topic", topic);
  await author.ok.post("/me/deletion-request");
  world.travel(31 * DAY);
  await world.runJob("erase-due-accounts");

  assert.deepEqual(idsOf(await world.visitor.all(`/replies?topic=${topic.id}`)), [reply.id]);
});

test("a reply to a deleted topic is still its author's to export and to delete", async (t) => {
  const world = await startWorld(t);
  const [author, expert] = [await world.member(), await world.expert()];
  const topic = await postTopic(author);
  const reply = await postReply(expert, topic);
  await author.ok.delete(`/topics/${topic.id}`);

  const exported = async () => (await expert.ok.get("/me/export")).replies.map(({ body }) => body);
  assert.deepEqual(await exported(), [reply.body]);
  await expert.ok.delete(`/replies/${reply.id}`);
  assert.deepEqual(await exported(), []);
});
