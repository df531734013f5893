import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR } from "@tarim-agi/rules/time";

import { insertFollowers } from "#server/testing/audiences.js";
import { idsOf } from "#server/testing/client.js";
import { postReply, postTopic } from "#server/testing/forums.js";
import { dumpRecords } from "#server/testing/hosted.js";
import { hideAs, newMembers, reportAs, signInAgain } from "#server/testing/moderation.js";
import { PASSWORD, sampleAd } from "#server/testing/samples.js";
import { connectSocket, nextEvent } from "#server/testing/sockets.js";
import { startWorld } from "#server/testing/world.js";

const REQUEST = "/me/deletion-request";

const canSignIn = async (world, { login }) =>
  (await world.visitor.post("/auth/sign-in", { login, password: PASSWORD })).status === 200;

test("a request ends every sign-in, and cancelling brings back only what it hid", async (t) => {
  const world = await startWorld(t);
  const [farmer, moderator] = await Promise.all([world.farmer(), world.moderator()]);
  const honest = await farmer.ok.post("/ads", sampleAd());
  await hideAs(moderator, "ad", await farmer.ok.post("/ads", sampleAd()));
  const disconnected = nextEvent(await connectSocket(t, await signInAgain(farmer)), "disconnect");

  const request = await farmer.ok.post(REQUEST);
  assert.equal(new Date(request.erasureAt) - new Date(request.deletionRequestedAt), 30 * DAY);
  assert.equal((await farmer.get("/me")).status, 401);
  await disconnected;
  assert.deepEqual(await world.visitor.all("/ads"), []);

  const back = await signInAgain(farmer);
  assert.equal((await back.put("/me", { theme: "dark" })).body.code, "deletion_pending");
  assert.deepEqual((await back.ok.delete(REQUEST)).hiddenCauses, []);
  assert.deepEqual(idsOf(await world.visitor.all("/ads")), [honest.id]);

  world.travel(31 * DAY);
  await world.runJob("erase-due-accounts");
  await back.ok.get("/me");
});

test("erasure runs by itself on day 30, also for an account without a profile, and frees the login", async (t) => {
  const world = await startWorld(t);
  const user = await world.signUp();
  await user.ok.post(REQUEST);

  world.travel(30 * DAY - HOUR);
  await world.runJob("erase-due-accounts");
  await (await signInAgain(user)).ok.post(REQUEST);

  world.travel(HOUR);
  await world.runJob("erase-due-accounts");
  assert.ok(!(await canSignIn(world, user)));
  await world.signUp(user.login);
});

test("a moderator erases early only for those who allowed it, and once", async (t) => {
  const world = await startWorld(t);
  const [moderator, [patient, hasty, staying]] = await Promise.all([world.moderator(), newMembers(world)]);
  await reportAs([staying], "profile", hasty);
  await patient.ok.post(REQUEST);
  await hasty.ok.post(REQUEST, { early: true });

  const queue = await moderator.all("/moderation/deletion-requests");
  assert.deepEqual(
    queue.map((entry) => [entry.profile.id, entry.early, entry.openReportCount]),
    [
      [patient.id, false, 0],
      [hasty.id, true, 1],
    ],
  );

  assert.deepEqual(await moderator.all("/moderation/deletion-requests?early=true"), queue.slice(1));
  const sizes = await moderator.ok.get("/moderation/summary");
  assert.deepEqual([sizes.deletionRequests, sizes.earlyDeletions], [2, 1]);

  const complete = async ({ id }) =>
    (await moderator.post(`/moderation/deletion-requests/${id}/complete`)).status;
  assert.deepEqual([await complete(patient), await complete(staying)], [403, 404]);
  assert.deepEqual((await Promise.all([complete(hasty), complete(hasty)])).sort(), [204, 404]);
  assert.deepEqual([await canSignIn(world, patient), await canSignIn(world, hasty)], [true, false]);

  const log = await moderator.all("/moderation/log");
  assert.deepEqual(
    log.map(({ action, subject }) => [action, subject]),
    [["erase_account", null]],
  );
});

test("an item stays in the queue when those who reported it are erased", async (t) => {
  const world = await startWorld(t);
  const [farmer, moderator, reporters] = await Promise.all([
    world.farmer(),
    world.moderator(),
    newMembers(world),
  ]);
  const ad = await farmer.ok.post("/ads", sampleAd());
  await reportAs(reporters, "ad", ad);
  for (const reporter of reporters) await reporter.ok.post(REQUEST);
  world.travel(30 * DAY);
  await world.runJob("erase-due-accounts");

  const [item] = await moderator.all("/moderation/reports");
  assert.deepEqual([item.reports[0].reporter, item.reports[0].reason], [null, null]);
  await moderator.ok.post(`/moderation/reports/${item.id}/dismiss`);
  await world.visitor.ok.get(`/ads/${ad.id}`);
});

test("users who follow and answer each other are erased at once, one of them in many steps", async (t) => {
  const world = await startWorld(t);
  const { db } = world.context;
  const [moderator, ...pair] = [await world.moderator(), await world.farmer(), await world.farmer()];
  for (const [user, other] of [pair, pair.toReversed()]) {
    await user.ok.post("/follows", { followeeId: other.id });
    await postReply(other, await postTopic(user));
  }
  await insertFollowers(db, pair[0].id, 600);
  for (let count = 0; count < 6; count += 1) await pair[0].ok.post("/ads", sampleAd());
  await world.runJob("deliver-announcements");
  for (const user of pair) await user.ok.post("/me/deletion-request", { early: true });

  await Promise.all(pair.map(({ id }) => moderator.ok.post(`/moderation/deletion-requests/${id}/complete`)));
  const records = JSON.stringify(await dumpRecords(db));
  assert.ok(![sampleAd().title, ...pair.map(({ id }) => id)].some((trace) => records.includes(trace)));
});
