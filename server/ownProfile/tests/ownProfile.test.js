import assert from "node:assert/strict";
import { test } from "node:test";

import { KARATAY, place, sampleAd } from "#server/testing/samples.js";
import { connectSocket, nextEvent } from "#server/testing/sockets.js";
import { startWorld } from "#server/testing/world.js";

test("set-up must be whole, and nothing is published before it", async (t) => {
  const user = await (await startWorld(t)).signUp();
  const { body } = await user.put("/me", { type: "farmer" });

  assert.deepEqual(Object.keys(body.fields).sort(), ["displayName", "districtId", "interests", "provinceId"]);
  assert.equal((await user.post("/ads", sampleAd())).body.code, "profile_incomplete");
  assert.equal((await user.ok.put("/me", { theme: "dark" })).theme, "dark");
});

test("a change touches only what is sent, and is stored clean", async (t) => {
  const user = await (
    await startWorld(t)
  ).farmer({ description: "Tahıl üretiyoruz.", interests: [204, 201, 204] });
  const profile = await user.ok.put("/me", {
    phone: "(532) 123-4567",
    website: "ciftlik.example",
    displayName: "  Ova   Çiftliği ",
  });

  assert.deepEqual(
    [profile.phone, profile.website, profile.displayName, profile.description, profile.interests],
    ["+905321234567", "https://ciftlik.example", "Ova Çiftliği", "Tahıl üretiyoruz.", [201, 204]],
  );
  assert.equal((await user.ok.put("/me", { phone: " " })).phone, null);
});

test("a district must lie in the province, also when only one is sent", async (t) => {
  const user = await (await startWorld(t)).member();
  const { districtId } = place(67, "Ereğli");
  for (const change of [{ provinceId: 42, districtId }, { districtId }, { provinceId: 67 }]) {
    assert.match((await user.put("/me", change)).body.fields.districtId, /bağlı değil/);
  }
  assert.equal((await user.ok.get("/me")).districtId, KARATAY.districtId);
});

test("nobody gives themselves the role or the badge", async (t) => {
  const user = await (await startWorld(t)).expert();
  const profile = await user.ok.put("/me", {
    role: "moderator",
    verification: "verified",
    verified: true,
    hiddenBy: 1,
  });
  assert.deepEqual([profile.role, profile.verification, profile.verified], ["user", "none", false]);
});

test("an exact point is stored only while it is shown", async (t) => {
  const world = await startWorld(t);
  const user = await world.farmer();
  const stored = () => world.context.db.selectFrom("profiles").select(["lat", "lng"]).executeTakeFirst();
  const point = { lat: 37.91234, lng: 32.61234 };

  await user.ok.put("/me", point);
  assert.deepEqual(await stored(), { lat: null, lng: null });
  await user.ok.put("/me", { ...point, showExactLocation: true });
  assert.deepEqual(await stored(), point);
  await user.ok.put("/me", { showExactLocation: false });
  assert.deepEqual(await stored(), { lat: null, lng: null });

  await user.ok.put("/me", { ...point, showExactLocation: true });
  await user.ok.put("/me", KARATAY);
  assert.deepEqual(await stored(), point);
  await user.ok.put("/me", place(7, "Kumluca"));
  assert.deepEqual(await stored(), { lat: null, lng: null }, "it does not move to another district");
});

test("a field that changed since its base is refused, unless to the same value", async (t) => {
  const user = await (await startWorld(t)).farmer();
  const fromA = { phone: "0532 123 45 67", interests: [204, 202], base: { phone: null, interests: [201] } };
  await user.ok.put("/me", fromA);
  await user.ok.put("/me", fromA);

  const fromB = { phone: "0533 000 11 22", description: "Tahıl", base: { phone: null, description: null } };
  const { status, body } = await user.put("/me", fromB);
  assert.deepEqual([status, body.code, body.current], [409, "changed_elsewhere", { phone: "+905321234567" }]);
  assert.equal((await user.ok.get("/me")).description, null);
  const saved = await user.ok.put("/me", { ...fromB, base: body.current });
  assert.deepEqual([saved.phone, saved.description, saved.interests], ["+905330001122", "Tahıl", [202, 204]]);
  assert.equal((await user.put("/me", { theme: "dark", base: "light" })).status, 422);
});

test("switches that two devices turn at once add up, and the account's devices hear of it", async (t) => {
  const user = await (await startWorld(t)).member();
  const turn = (mutedPushes, seen) => user.ok.put("/me", { mutedPushes, base: { mutedPushes: seen } });
  await Promise.all([turn(["new_topic"], []), turn(["new_reply"], [])]);
  assert.deepEqual((await user.ok.get("/me")).mutedPushes.sort(), ["new_reply", "new_topic"]);
  const heard = nextEvent(await connectSocket(t, user), "pushes:changed");
  assert.deepEqual((await turn([], ["new_topic"])).mutedPushes, ["new_reply"]);
  assert.deepEqual(await heard, { recipientId: user.id });
});
