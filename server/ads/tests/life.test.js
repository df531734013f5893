import assert from "node:assert/strict";
import { test } from "node:test";

import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { DAY, HOUR } from "@tarim-agi/rules/time";

import { hideAds, restoreAds } from "#server/ads/hiding.js";
import { sampleAd } from "#server/testing/samples.js";
import { connectSocket, nextEvent } from "#server/testing/sockets.js";
import { startWorld } from "#server/testing/world.js";

import { listedIds, publishMany } from "./support.js";

const counts = (changes) => ({ active: 0, sold: 0, expired: 0, hidden: 0, ...changes });

test("an ad expires 90 days after its last update without any job, and renewal brings it back", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const [stale, fresh] = await publishMany(farmer, 2);
  world.travel(89 * DAY);
  await farmer.ok.put(`/ads/${fresh}`, { price: 14000 });
  world.travel(DAY);

  assert.deepEqual(await listedIds(world.visitor, "/ads"), [fresh]);
  assert.equal((await world.visitor.get(`/ads/${stale}`)).status, 404);
  assert.deepEqual((await farmer.ok.put(`/ads/${stale}`, { price: 1 })).hiddenCauses, ["expired"]);
  assert.deepEqual(await listedIds(farmer, "/me/ads?status=expired"), [stale]);

  assert.equal((await farmer.ok.post(`/ads/${stale}/renew`)).status, "active");
  assert.deepEqual(await listedIds(world.visitor, "/ads"), [stale, fresh]);
});

test("the owner is warned a week ahead, once in each life of an ad", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const [id, soldId] = await publishMany(farmer, 2);
  await farmer.ok.post(`/ads/${soldId}/sold`);
  const warningsAfter = async (days) => {
    world.travel(days * DAY);
    await Promise.all([world.runJob("warn-of-expiry"), world.runJob("warn-of-expiry")]);
    return (await farmer.all("/notifications")).length;
  };

  const heard = nextEvent(await connectSocket(t, farmer), "notification");
  assert.deepEqual([await warningsAfter(82), await warningsAfter(1), await warningsAfter(1)], [0, 1, 1]);
  const { kind, targetType, targetId } = await heard;
  assert.deepEqual([kind, targetType, targetId], ["ad_expiring", "ad", id]);

  await farmer.ok.post(`/ads/${id}/renew`);
  assert.deepEqual([await warningsAfter(1), await warningsAfter(83)], [1, 2]);
});

test("only an ad that was off sale, and published over 30 days ago, moves up", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const [older, newer] = await publishMany(farmer, 2);
  const firstAfter = async (act) => {
    await act();
    return (await listedIds(world.visitor, "/ads"))[0];
  };
  const relist = (pause) => async () => {
    await farmer.ok.post(`/ads/${older}/sold`);
    world.travel(pause);
    await farmer.ok.post(`/ads/${older}/renew`);
  };

  assert.equal(await firstAfter(relist(29 * DAY)), newer);
  world.travel(2 * DAY);
  assert.equal(await firstAfter(() => farmer.ok.put(`/ads/${older}`, { title: "Yeni başlık" })), newer);
  assert.equal(await firstAfter(() => farmer.ok.post(`/ads/${older}/renew`)), newer);
  assert.equal(await firstAfter(() => farmer.ok.post("/me/ads/renew")), newer);
  assert.equal(await firstAfter(relist(0)), newer);
  assert.equal(await firstAfter(relist(HOUR)), older);
  assert.equal(await firstAfter(relist(HOUR)), older);
});

test("after a change of type and back, ads wait for renewal", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const [waiting, soldId, moderated] = await publishMany(farmer, 3);
  await farmer.ok.post(`/ads/${soldId}/sold`);
  await hideAds(world.context, { ownerId: farmer.id, id: moderated }, "moderator");

  await farmer.ok.put("/me", { type: "member" });
  assert.equal((await farmer.post("/me/ads/renew")).status, 403);
  await farmer.ok.put("/me", { type: "farmer" });
  assert.deepEqual(await listedIds(world.visitor, "/ads"), []);
  assert.deepEqual(await farmer.ok.get("/me/ads/summary"), counts({ sold: 1, expired: 1, hidden: 1 }));
  assert.deepEqual(await listedIds(farmer, "/me/ads?status=hidden"), [moderated]);

  assert.deepEqual(await farmer.ok.post("/me/ads/renew"), { renewed: 1, left: 0 });
  assert.deepEqual(await listedIds(world.visitor, "/ads"), [waiting]);
  assert.equal((await farmer.post(`/ads/${moderated}/renew`)).body.code, "ad_moderated");
});

test("parallel publishing, renewing and restoring never pass 50", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const expired = await publishMany(farmer, 10);
  world.travel(91 * DAY);
  const [reported] = await publishMany(farmer, AD_LIMITS.active - 2);
  await hideAds(world.context, { ownerId: farmer.id, id: reported }, "reports");

  const answers = await Promise.all(
    expired.flatMap((id) => [farmer.post(`/ads/${id}/renew`), farmer.post("/ads", sampleAd())]),
  );
  assert.equal(answers.filter(({ status }) => status < 300).length, 3);
  assert.equal(answers.filter(({ body }) => body.code === "ad_limit").length, 17);

  await restoreAds(world.context, { ownerId: farmer.id, id: reported }, "reports");
  const { active, expired: left } = await farmer.ok.get("/me/ads/summary");
  assert.deepEqual([active, await farmer.ok.post("/me/ads/renew")], [50, { renewed: 50, left }]);
  assert.equal((await farmer.ok.get(`/ads/${reported}`)).owner.adCount, 50);
});

test("ads that a clock running ahead expired return when it is corrected", async (t) => {
  const world = await startWorld(t);
  const ids = await publishMany(await world.farmer(), 1);
  for (const days of [100, -100]) {
    world.travel(days * DAY);
    await world.runJob("warn-of-expiry");
  }
  for (const list of ["/ads", "/ads?q=bugday"]) assert.deepEqual(await listedIds(world.visitor, list), ids);
});
