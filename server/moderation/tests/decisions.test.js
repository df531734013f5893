import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "@tarim-agi/rules/time";

import { sampleService } from "#server/testing/experts.js";
import { hideAs, newMembers, REASON, reportAs } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const causesOf = async (owner, path) => (await owner.ok.get(path)).hiddenCauses;

test("moderators who decide at once give one result, one entry and one notice", async (t) => {
  const world = await startWorld(t);
  const [farmer, first, second] = await Promise.all([world.farmer(), world.moderator(), world.moderator()]);
  const ad = await farmer.ok.post("/ads", sampleAd());
  const reports = await reportAs(await newMembers(world), "ad", ad);

  const answers = await Promise.all([
    first.post(`/moderation/reports/${reports[0].id}/hide`, REASON),
    second.post(`/moderation/reports/${reports[1].id}/dismiss`),
    second.post(`/moderation/reports/${reports[2].id}/hide`, REASON),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [204, 422, 422]);

  const log = await first.all("/moderation/log");
  assert.equal(log.length, 1);
  assert.deepEqual(await causesOf(farmer, `/ads/${ad.id}`), log[0].action === "hide" ? ["moderator"] : []);
  // The automatic hiding, and the decision.
  assert.equal((await farmer.all("/notifications")).length, 2);
});

test("nothing that an owner does revives a hidden item, and undoing does", async (t) => {
  const world = await startWorld(t);
  const [expert, moderator] = await Promise.all([world.expert(), world.moderator()]);
  const service = await expert.ok.post("/services", sampleService());
  const path = `/services/${service.id}`;
  await hideAs(moderator, "service", service);

  await expert.put(path, { title: "Başka bir başlık" });
  await expert.post(`${path}/pause`);
  await expert.post(`${path}/resume`);
  await expert.ok.put("/me", { type: "member" });
  await expert.ok.put("/me", { type: "expert" });
  assert.deepEqual(await causesOf(expert, path), ["moderator"]);

  const [hiding] = await moderator.all("/moderation/hidings");
  assert.deepEqual([hiding.owner.id, hiding.reason, hiding.itemStatus], [expert.id, REASON.reason, "hidden"]);
  await moderator.ok.post(`/moderation/hidings/${hiding.id}/undo`);
  assert.deepEqual(await causesOf(expert, path), []);
  assert.deepEqual(await moderator.all("/moderation/hidings"), []);

  const history = await moderator.all(`/moderation/log?subject=${expert.id}`);
  assert.deepEqual(
    history.map((entry) => [entry.action, entry.moderator.id]),
    [
      ["undo_hiding", moderator.id],
      ["hide", moderator.id],
    ],
  );
  assert.deepEqual(await moderator.all(`/moderation/log?subject=${moderator.id}`), []);
});

test("listings stay hidden until both the suspension and the profile's hiding are lifted", async (t) => {
  const world = await startWorld(t);
  const [farmer, moderator] = await Promise.all([world.farmer(), world.moderator()]);
  const ad = await farmer.ok.post("/ads", sampleAd());
  const account = `/moderation/profiles/${farmer.id}`;

  await moderator.ok.post(`${account}/suspend`, REASON);
  assert.equal((await moderator.post(`${account}/suspend`, REASON)).body.code, "already_decided");
  assert.equal((await farmer.post("/ads", sampleAd())).body.code, "suspended");
  assert.match((await farmer.all("/notifications"))[0].body, /Kapora/);
  assert.equal((await moderator.all("/moderation/suspensions"))[0].targetId, farmer.id);

  await hideAs(moderator, "profile", farmer);
  await moderator.ok.post(`${account}/lift-suspension`);
  assert.deepEqual(await causesOf(farmer, "/me"), ["moderator"]);
  assert.deepEqual(await causesOf(farmer, `/ads/${ad.id}`), ["owner_moderated"]);

  const [hiding] = await moderator.all("/moderation/hidings");
  await moderator.ok.post(`/moderation/hidings/${hiding.id}/undo`);
  await world.visitor.ok.get(`/ads/${ad.id}`);
  await farmer.ok.post("/ads", sampleAd());
});

test("no moderator is suspended, by themselves or by another", async (t) => {
  const world = await startWorld(t);
  const [first, second] = await Promise.all([world.moderator(), world.moderator()]);
  const suspension = `/moderation/profiles/${first.id}/suspend`;
  assert.equal((await first.post(suspension, REASON)).body.code, "own_case");
  assert.equal((await second.post(suspension, REASON)).body.code, "moderator_protected");
});

test("an owner can read a decision's reason for as long as it stands", async (t) => {
  const world = await startWorld(t);
  const [farmer, moderator] = await Promise.all([world.farmer(), world.moderator()]);
  const ad = await farmer.ok.post("/ads", sampleAd());
  await hideAs(moderator, "ad", ad);
  world.travel(100 * DAY);
  await world.runJob("prune-notifications");

  const [{ id, targetId, reason }] = await farmer.all("/me/sanctions");
  assert.deepEqual([targetId, reason, await moderator.all("/me/sanctions")], [ad.id, REASON.reason, []]);
  await moderator.ok.post(`/moderation/hidings/${id}/undo`);
  assert.deepEqual(await farmer.all("/me/sanctions"), []);
});

test("an owner is not told of a restoring while another decision hides the item", async (t) => {
  const world = await startWorld(t);
  const [farmer, moderator] = await Promise.all([world.farmer(), world.moderator()]);
  const [{ id }] = await reportAs(await newMembers(world), "profile", farmer);
  await moderator.ok.post(`/moderation/profiles/${farmer.id}/suspend`, REASON);
  await moderator.ok.post(`/moderation/reports/${id}/dismiss`);

  assert.deepEqual(await causesOf(farmer, "/me"), ["suspension"]);
  assert.equal((await farmer.all("/notifications"))[0].title, "Hesabınız askıya alındı");
});
