import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { HIDDEN_BY } from "@tarim-agi/rules/hiding";
import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { districtOf } from "@tarim-agi/rules/places";

import { updateProfile } from "#server/profiles/queries.js";
import { insertProfiles, insertRows } from "#server/testing/bulkProfiles.js";
import { idsOf } from "#server/testing/client.js";
import { postReply, postTopic } from "#server/testing/forums.js";
import { REASON } from "#server/testing/moderation.js";
import { KARATAY, sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const BUSINESS = { description: "Tahıl üretiyoruz.", website: "ciftlik.example", phone: "05321234567" };

const hide = (world, { id }) => updateProfile(world.context.db, id, { hiddenBy: HIDDEN_BY.reports });
const pageOf = (reader, { id }) => reader.ok.get(`/profiles/${id}`);
const follow = (follower, { id }) => follower.post("/follows", { followeeId: id });

test("a business page shows what is public, and the phone only to someone signed in", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer(BUSINESS);
  await farmer.ok.post("/ads", sampleAd());
  await farmer.ok.post(`/ads/${(await farmer.ok.post("/ads", sampleAd())).id}/sold`);

  const page = await pageOf(world.visitor, farmer);
  assert.deepEqual(
    [page.website, page.adCount, page.hasPhone, page.badge, page.showExactLocation, page.lat],
    ["https://ciftlik.example", 1, true, null, false, districtOf(KARATAY.districtId).lat],
  );
  for (const secret of ["phone", "authId", "role", "pushToken", "verification"])
    assert.ok(!(secret in page), secret);
  assert.equal((await pageOf(await world.member(), farmer)).phone, "+905321234567");
});

test("a page counts its owner's topics and replies", async (t) => {
  const world = await startWorld(t);
  const member = await world.member();
  const [{ id: forumId }] = await member.ok.get("/forums");
  const topic = { forumId, categoryId: 201, title: "Buğdayda sararma", body: "<p>Nedeni ne olabilir?</p>" };
  const { id: topicId } = await member.ok.post("/topics", topic);
  for (const body of ["Azot verdim.", "Düzeldi."]) await member.ok.post("/replies", { topicId, body });

  const { postCount, topicCount, replyCount } = await pageOf(world.visitor, member);
  assert.deepEqual([postCount, topicCount, replyCount], [3, 1, 2]);
});

test("a page counts the replies that solved other people's topics", async (t) => {
  const world = await startWorld(t);
  const [expert, asker] = [await world.expert(), await world.member()];
  async function solve(author) {
    const topic = await postTopic(author);
    await postReply(expert, topic, "Önce bir fotoğraf ekleyin.");
    const reply = await postReply(expert, topic);
    await author.ok.put(`/topics/${topic.id}/solution`, { replyId: reply.id });
    return reply;
  }
  const [, , deleted] = [await solve(expert), await solve(asker), await solve(asker)];
  assert.equal((await pageOf(world.visitor, expert)).solutionCount, 2);
  await expert.ok.delete(`/replies/${deleted.id}`);
  assert.equal((await pageOf(world.visitor, expert)).solutionCount, 1);
});

test("a Member's page drops the contact details of an earlier type", async (t) => {
  const world = await startWorld(t);
  const user = await world.farmer(BUSINESS);
  await user.ok.put("/me", { type: "member" });
  const { phone, hasPhone, website, description } = await pageOf(await world.member(), user);
  assert.deepEqual([phone, hasPhone, website, description], [undefined, false, null, null]);
});

test("a hidden profile is for its owner and moderators, and an unfinished one for nobody", async (t) => {
  const world = await startWorld(t);
  const [farmer, member, moderator] = [await world.farmer(), await world.member(), await world.moderator()];
  await hide(world, farmer);

  for (const part of ["", "/followers", "/following"]) {
    const readers = [world.visitor, member, farmer, moderator];
    const answers = await Promise.all(readers.map((reader) => reader.get(`/profiles/${farmer.id}${part}`)));
    assert.deepEqual(
      answers.map(({ status }) => status),
      [404, 404, 200, 200],
    );
  }
  const unfinished = await world.signUp();
  assert.equal((await moderator.get(`/profiles/${unfinished.id}`)).status, 404);
  for (const absent of [farmer, unfinished, { id: randomUUID() }])
    assert.equal((await follow(member, absent)).status, 404);
});

test("following and unfollowing twice is the same as once", async (t) => {
  const world = await startWorld(t);
  const [farmer, member] = [await world.farmer(), await world.member()];
  const answers = await Promise.all([1, 2, 3].map(() => follow(member, farmer)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.deepEqual(
    [(await follow(member, member)).status, (await follow(world.visitor, farmer)).status],
    [422, 401],
  );

  const followed = await pageOf(member, farmer);
  assert.deepEqual([followed.isFollowed, followed.followerCount, followed.followingCount], [true, 1, 0]);
  assert.deepEqual(
    (await member.ok.get("/me/export")).follows.map(({ profileId }) => profileId),
    [farmer.id],
  );
  await Promise.all([1, 2].map(() => member.ok.delete(`/follows/${farmer.id}`)));
  const left = await pageOf(member, farmer);
  assert.deepEqual([left.isFollowed, left.followerCount], [false, 0]);
});

test("counts and lists agree across pages, and leave hidden people out", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const people = [];
  for (let count = 0; count < 23; count += 1) {
    people.unshift(await world.member());
    await Promise.all([follow(people[0], farmer), follow(farmer, people[0])]);
  }
  await hide(world, ...people.splice(5, 1));

  const { followerCount, followingCount } = await pageOf(world.visitor, farmer);
  assert.deepEqual([followerCount, followingCount], [22, 22]);
  for (const list of ["followers", "following"]) {
    assert.deepEqual(idsOf(await world.visitor.all(`/profiles/${farmer.id}/${list}`)), idsOf(people));
  }

  await t.test("a count stops at its limit, and the export does not", async () => {
    const { db } = world.context;
    const crowd = await insertProfiles(
      db,
      Array(MOST_COUNTED).fill({ type: "member", displayName: "Örnek", ...KARATAY }),
    );
    await insertRows(
      db,
      "follows",
      crowd.map(({ id }) => ({ followerId: id, followeeId: farmer.id, createdAt: 0 })),
    );
    assert.equal((await pageOf(world.visitor, farmer)).followerCount, MOST_COUNTED);
    const { followers } = await farmer.ok.get("/me/export");
    assert.equal(new Set(followers.map(({ profileId }) => profileId)).size, MOST_COUNTED + 23);
  });
});

test("a block ends follows both ways and bars new ones until it is lifted", async (t) => {
  const world = await startWorld(t);
  const [farmer, pest] = [await world.farmer(), await world.member()];
  const block = `/me/blocks/${pest.id}`;
  await follow(farmer, pest);
  await Promise.all([follow(pest, farmer), farmer.ok.put(block), farmer.ok.put(block)]);

  const page = await pageOf(farmer, pest);
  assert.deepEqual([page.isBlocked, page.followerCount, page.followingCount], [true, 0, 0]);
  assert.equal((await pageOf(pest, farmer)).isBlocked, false);
  assert.deepEqual([(await follow(pest, farmer)).status, (await follow(farmer, pest)).status], [403, 422]);
  assert.deepEqual(idsOf(await farmer.all("/me/blocks")), [pest.id]);
  assert.equal((await farmer.ok.get("/me/export")).blocks[0].profileId, pest.id);
  assert.equal((await farmer.put(`/me/blocks/${farmer.id}`)).status, 422);
  assert.equal((await farmer.put(`/me/blocks/${randomUUID()}`)).status, 404);

  await farmer.ok.delete(block);
  assert.equal((await follow(pest, farmer)).status, 201);
});

test("someone who is blocked gets neither the number nor a way to reply, and is not met", async (t) => {
  const world = await startWorld(t);
  const [farmer, pest, friend] = [
    await world.farmer({ phone: "05321234567" }),
    await world.member(),
    await world.member(),
  ];
  const [ad, topic] = [await farmer.ok.post("/ads", sampleAd()), await postTopic(farmer)];
  const reply = await postReply(pest, topic);
  await follow(pest, friend);
  await farmer.ok.put(`/me/blocks/${pest.id}`);

  const phonesFor = async (user) => [
    (await pageOf(user, farmer)).phone,
    (await user.ok.get(`/ads/${ad.id}`)).owner.phone,
  ];
  assert.deepEqual(await phonesFor(pest), [undefined, undefined]);
  assert.deepEqual(await phonesFor(friend), ["+905321234567", "+905321234567"]);
  assert.equal((await pest.post("/replies", { topicId: topic.id, body: "Yine ben" })).body.code, "blocked");
  assert.equal((await pest.put(`/replies/${reply.id}`, { body: "Yine ben" })).body.code, "blocked");
  assert.deepEqual(await farmer.all(`/profiles/${friend.id}/followers`), []);
  assert.deepEqual(
    [(await pageOf(farmer, friend)).followerCount, (await pageOf(friend, friend)).followerCount],
    [0, 1],
  );

  await (await world.moderator()).ok.post(`/moderation/profiles/${pest.id}/suspend`, REASON);
  assert.equal((await pageOf(pest, farmer)).callerSuspended, true);
  assert.deepEqual(idsOf(await farmer.all("/me/blocks")), [pest.id]);
  await farmer.ok.delete(`/me/blocks/${pest.id}`);
  assert.deepEqual(await farmer.all("/me/blocks"), []);
});
