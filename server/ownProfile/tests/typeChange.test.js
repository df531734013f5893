import assert from "node:assert/strict";
import { test } from "node:test";

import { idsOf } from "#server/testing/client.js";
import { applyForBadge, sampleService } from "#server/testing/experts.js";
import { REASON } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

test("leaving Expert hides services and cancels the request; coming back restores them as they were", async (t) => {
  const world = await startWorld(t);
  const expert = await world.expert();
  const active = await expert.ok.post("/services", sampleService());
  const paused = await expert.ok.post("/services", sampleService());
  await expert.ok.post(`/services/${paused.id}/pause`);
  const { documentUrl } = await applyForBadge(expert);

  assert.equal((await expert.ok.put("/me", { type: "farmer" })).verification, "none");
  assert.deepEqual(await world.visitor.all("/services"), []);
  assert.equal((await expert.get(documentUrl)).status, 404);

  await expert.ok.put("/me", { type: "expert" });
  assert.deepEqual(idsOf(await world.visitor.all("/services")), [active.id]);
  assert.equal((await expert.ok.get(`/services/${paused.id}`)).status, "paused");
});

test("a former Farmer cannot bring a hidden ad back by marking it sold", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const { id } = await farmer.ok.post("/ads", sampleAd());
  await farmer.ok.put("/me", { type: "member" });
  assert.equal((await farmer.post(`/ads/${id}/sold`)).body.code, "farmers_only");
  assert.equal((await world.visitor.get(`/ads/${id}`)).status, 404);
});

test("a new Member's exact point is gone, and what is left can be removed even while suspended", async (t) => {
  const world = await startWorld(t);
  const point = { showExactLocation: true, lat: 37.918273, lng: 32.645546 };
  const left = {
    phone: "+905321234567",
    website: "https://ornek.example",
    profession: "Arıcı",
    description: "Bal",
  };
  const farmer = await world.farmer({ ...point, ...left, photoUrl: null, onCall: true });

  const member = await farmer.ok.put("/me", { type: "member" });
  assert.deepEqual([member.lat, member.showExactLocation, member.phone], [null, false, left.phone]);
  assert.notEqual((await world.visitor.ok.get(`/profiles/${farmer.id}`)).lat, point.lat);

  await (await world.moderator()).ok.post(`/moderation/profiles/${farmer.id}/suspend`, REASON);
  assert.equal((await farmer.put("/me", { phone: null, description: "Yeni" })).body.code, "suspended");
  for (const field of ["type", "displayName", "districtId"])
    assert.equal((await farmer.put("/me", { [field]: null })).status, 422);
  for (const field of [...Object.keys(left), "photoUrl"])
    assert.equal((await farmer.ok.put("/me", { [field]: null }))[field], null);
  assert.equal((await farmer.ok.put("/me", { onCall: false })).onCall, false);
});
