import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { DRAFT_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const draft = (content, revision = 0, photos = []) => ({ kind: "ad", content, photos, revision });
const newPath = () => `/me/drafts/${randomUUID()}`;

test("a draft comes back as it was typed, to its owner only", async (t) => {
  const world = await startWorld(t);
  const [farmer, other] = [await world.farmer(), await world.farmer()];
  const path = newPath();
  const content = { title: " <b>Do\u0000 ", price: "1.2.3", step: 2, place: { provinceId: null }, tags: [] };

  const saved = await farmer.ok.put(path, draft(content));
  assert.deepEqual([saved.content, saved.revision], [content, 1]);
  await other.ok.put(path, draft({ title: "Başkası" }));
  await other.ok.delete(path);
  assert.deepEqual([await farmer.all("/me/drafts"), await other.all("/me/drafts")], [[saved], []]);

  assert.deepEqual([(await farmer.delete(path)).status, (await farmer.delete(path)).status], [204, 204]);
  assert.deepEqual(await farmer.all("/me/drafts"), []);
});

test("two devices' changes are both kept, and repeats add nothing", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  const path = newPath();
  const { id } = await farmer.ok.put(path, draft({ title: "Elma" }));
  const fromPhone = await farmer.ok.put(path, draft({ title: "Elma, telefondan" }, 1));
  assert.deepEqual(await farmer.ok.put(path, draft({ title: "Elma, telefondan" }, 1)), fromPhone);

  const send = () => farmer.ok.put(path, draft({ title: "Elma, bilgisayardan" }, 1));
  const [copy, repeat] = await Promise.all([send(), send()]);
  assert.deepEqual([fromPhone.id, fromPhone.revision, repeat], [id, 2, copy]);
  assert.deepEqual(await farmer.all("/me/drafts"), [copy, fromPhone]);
  assert.equal((await farmer.ok.post("/ads", sampleAd({ id: copy.id }))).id, copy.id);
});

test("a draft holds its photos, apart from the ad that it becomes", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const upload = async (user) => (await user.ok.upload()).url;
  const [kept, dropped, foreign] = [
    await upload(farmer),
    await upload(farmer),
    await upload(await world.farmer()),
  ];
  const statusesInAWeek = async () => {
    world.travel(8 * DAY);
    await world.runJob("sweep-uploads");
    return [(await farmer.get(kept)).status, (await farmer.get(dropped)).status];
  };

  const path = newPath();
  const { id, missingPhotos } = await farmer.ok.put(path, draft({}, 0, [kept, dropped, foreign]));
  assert.deepEqual([missingPhotos, await statusesInAWeek()], [[foreign], [200, 200]]);

  await farmer.ok.post("/ads", sampleAd({ id, photos: [kept] }));
  await farmer.ok.delete(path);
  assert.deepEqual(await statusesInAWeek(), [200, 404]);
});

test("drafts are bounded in size and number", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  for (const content of [{ body: "a".repeat(DRAFT_LIMITS.contentLength) }, [], "metin", null]) {
    assert.deepEqual(Object.keys((await farmer.put(newPath(), draft(content))).body.fields), ["content"]);
  }

  const paths = Array.from({ length: DRAFT_LIMITS.perAccount + 3 }, newPath);
  const answers = await Promise.all(paths.map((path) => farmer.put(path, draft({}))));
  assert.equal(answers.filter(({ body }) => body.code === "draft_limit").length, 3);
  const [{ id }] = await farmer.all("/me/drafts");
  assert.equal((await farmer.ok.put(`/me/drafts/${id}`, draft({ title: "Yine yazılır" }, 1))).revision, 2);
});
