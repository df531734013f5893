import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { PROVINCES } from "@tarim-agi/rules/places";

import serviceKind from "#server/services/kind.js";
import { idsOf } from "#server/testing/client.js";
import { sampleService } from "#server/testing/experts.js";
import { settledInbox } from "#server/testing/forums.js";
import { startWorld } from "#server/testing/world.js";

async function startWithService(t) {
  const world = await startWorld(t);
  const expert = await world.expert({ phone: "0532 123 45 67" });
  const { id } = await expert.ok.post("/services", sampleService({ priceNote: "Dekarı 50 TL" }));
  const isPublic = async () => {
    const isListed = idsOf(await world.visitor.all("/services?near=38,32")).includes(id);
    assert.equal((await world.visitor.get(`/services/${id}`)).status, isListed ? 200 : 404);
    assert.equal((await world.visitor.ok.get(`/profiles/${expert.id}`)).serviceCount, Number(isListed));
    return isListed;
  };
  return { world, expert, id, path: `/services/${id}`, isPublic };
}

test("only Experts publish, and only the owner changes a service", async (t) => {
  const { world, path } = await startWithService(t);
  assert.equal((await world.visitor.post("/services", sampleService())).status, 401);
  assert.equal((await (await world.farmer()).post("/services", sampleService())).body.code, "experts_only");

  const rival = await world.expert();
  const attempts = [
    rival.put(path, {}),
    rival.post(`${path}/pause`),
    rival.post(`${path}/resume`),
    rival.delete(path),
  ];
  for (const { status } of await Promise.all(attempts)) assert.equal(status, 403);
});

test("each wrong field gets its own message, and the area may be the whole country", async (t) => {
  const { expert } = await startWithService(t);
  const wrong = {
    title: "Ab",
    categoryId: 1,
    description: " ",
    areaProvinceIds: [],
    priceNote: "x".repeat(81),
  };
  assert.deepEqual(
    Object.keys((await expert.post("/services", wrong)).body.fields).sort(),
    Object.keys(wrong).sort(),
  );
  assert.equal((await expert.post("/services", sampleService({ areaProvinceIds: [82] }))).status, 422);

  const areaOf = async (areaProvinceIds) =>
    (await expert.ok.post("/services", sampleService({ areaProvinceIds }))).areaProvinceIds;
  assert.deepEqual(await areaOf([81, "1", 42, 42]), [1, 42, 81]);
  assert.equal((await areaOf(idsOf(PROVINCES))).length, 81);
});

test("the same id makes one service, and no id of another record is taken over", async (t) => {
  const { world, expert } = await startWithService(t);
  const draft = sampleService({ id: randomUUID() });
  const answers = await Promise.all([1, 2, 3].map(() => expert.post("/services", draft)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 201]);

  const rival = await world.expert();
  for (const id of [draft.id, expert.id])
    assert.equal((await rival.post("/services", sampleService({ id }))).status, 422);
  assert.equal((await world.visitor.all("/services?q=danismanlik")).length, 2);
});

test("parallel requests stop at 20 services; paused ones count and deleted ones do not", async (t) => {
  const { expert, path } = await startWithService(t);
  await expert.ok.post(`${path}/pause`);
  const answers = await Promise.all(
    Array.from({ length: 24 }, () => expert.post("/services", sampleService())),
  );
  assert.equal(answers.filter(({ body }) => body.code === "service_limit").length, 5);

  await expert.ok.delete(path);
  await expert.ok.post("/services", sampleService());
  assert.equal((await expert.all("/me/services")).length, 20);
  assert.equal((await expert.get(path)).status, 404);
});

test("an edit changes only what is sent, and search follows it", async (t) => {
  const { expert, path } = await startWithService(t);
  const edited = await expert.ok.put(path, { title: "İncir budaması" });
  assert.deepEqual([edited.priceNote, edited.areaProvinceIds], ["Dekarı 50 TL", [42]]);
  assert.equal((await expert.all("/services?q=incir")).length, 1);
  await expert.ok.put(path, { title: "Zeytin budaması" });
  assert.equal((await expert.all("/services?q=incir")).length, 0);
  assert.equal((await expert.ok.put(path, { priceNote: "" })).priceNote, null);
});

test("the phone goes only to a signed-in reader of one service", async (t) => {
  const { world, path } = await startWithService(t);
  const member = await world.member();
  assert.equal((await member.ok.get(path)).owner.phone, "+905321234567");
  assert.equal((await world.visitor.ok.get(path)).owner.phone, undefined);
  assert.equal((await member.all("/services"))[0].owner.phone, undefined);
});

test("a paused service is its owner's alone until it is resumed", async (t) => {
  const { expert, path, isPublic } = await startWithService(t);
  assert.equal((await expert.ok.post(`${path}/pause`)).status, "paused");
  assert.equal(await isPublic(), false);
  assert.equal((await expert.all("/me/services"))[0].status, "paused");
  assert.equal((await expert.ok.post(`${path}/resume`)).status, "active");
  assert.equal(await isPublic(), true);
});

test("each cause of hiding is lifted by itself, and never by the owner", async (t) => {
  const { world, expert, id, path, isPublic } = await startWithService(t);
  await serviceKind.hide(world.context, { ownerId: expert.id, id }, "reports");
  await serviceKind.hide(world.context, { ownerId: expert.id }, "moderator");
  await serviceKind.restore(world.context, { ownerId: expert.id }, "moderator");

  assert.deepEqual((await expert.ok.put(path, { title: "Yeni başlık" })).hiddenCauses, ["reports"]);
  assert.equal((await expert.post(`${path}/resume`)).body.code, "service_moderated");
  assert.equal(await isPublic(), false);
  await serviceKind.restore(world.context, { ownerId: expert.id, id }, "reports");
  assert.equal(await isPublic(), true);
});

test("a service hidden by a change of type is resumed only by an Expert", async (t) => {
  const { expert, path, isPublic } = await startWithService(t);
  await expert.ok.put("/me", { type: "member" });
  assert.equal((await expert.post(`${path}/resume`)).body.code, "experts_only");

  await expert.ok.put("/me", { type: "expert" });
  await expert.ok.post(`${path}/resume`);
  assert.equal(await isPublic(), true);
});

test("an owner's services can be exported, and erased down to their search terms", async (t) => {
  const { world, expert, id } = await startWithService(t);
  const { db } = world.context;
  assert.deepEqual(idsOf((await expert.ok.get("/me/export")).services), [id]);

  await db.deleteFrom("profiles").where("id", "=", expert.id).execute();
  assert.deepEqual(await db.selectFrom("services").select("id").execute(), []);
  assert.deepEqual(await db.selectFrom("serviceSearch").select("id").execute(), []);
});

test("followers hear of a new service once, and only while it is public", async (t) => {
  const world = await startWorld(t);
  const [expert, follower] = [await world.expert(), await world.member()];
  await follower.ok.post("/follows", { followeeId: expert.id });
  const inbox = async () =>
    (await settledInbox(world, follower)).items.map(({ kind, targetId, body }) => [kind, targetId, body]);

  const service = sampleService({ id: randomUUID() });
  for (let sent = 0; sent < 2; sent += 1) await expert.ok.post("/services", service);
  const path = `/services/${service.id}`;
  await expert.ok.put(path, { title: "Yaprak analizi" });
  assert.deepEqual(await inbox(), [["new_service_from_followed", service.id, "Yaprak analizi"]]);

  await expert.ok.put("/me", { type: "member" });
  assert.deepEqual(await inbox(), []);
  await expert.ok.put("/me", { type: "expert" });
  await expert.ok.delete(path);
  assert.deepEqual(await inbox(), []);
});

test("only the owner sees a service's totals, which count each other person once", async (t) => {
  const { world, expert, path } = await startWithService(t);
  const moderator = await world.moderator();
  for (const user of [expert, moderator, moderator]) {
    await user.ok.get(path);
    await user.ok.post(`${path}/contacts`);
  }
  assert.equal((await moderator.ok.get(path)).stats, undefined);
  await world.visitor.ok.get(path);

  const stats = { views: 2, contacts: 1 };
  assert.deepEqual((await expert.ok.get(path)).stats, stats);
  assert.deepEqual((await expert.ok.get("/me/export")).services[0].stats, stats);
  await expert.ok.post(`${path}/pause`);
  assert.equal((await moderator.post(`${path}/contacts`)).status, 404);
});
