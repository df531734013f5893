import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { expiryCutoff } from "@tarim-agi/rules/adLife";
import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { DAY, MINUTE } from "@tarim-agi/rules/time";

import { hideAds, restoreAds } from "#server/ads/hiding.js";
import { updateAd } from "#server/ads/queries.js";
import { AD_INDEX } from "#server/ads/searchIndex.js";
import { publishEach } from "#server/ads/tests/support.js";
import { indexRecords } from "#server/search/entryQueries.js";
import { KARATAY, KUMLUCA } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const potatoes = (price, more) => ({ title: "Patates", categoryId: 3, price, unit: "kg", ...more });

/** Three sellers whose own medians are 10, 12 and 20 ₺. */
async function openMarket(t) {
  const world = await startWorld(t);
  const sellers = [await world.farmer(), await world.farmer(), await world.farmer()];
  await publishEach(sellers[0], [potatoes(9), potatoes(10), potatoes(11)]);
  await publishEach(sellers[1], [potatoes(12_000, { unit: "ton" })]);
  await publishEach(sellers[2], [potatoes(500, { unit: "sack", pack: { amount: 25, unit: "kg" } })]);
  return { world, sellers, read: () => world.visitor.ok.get("/prices/patates") };
}

const FIGURES = { low: 11, median: 12, high: 16, count: 5, sellers: 3 };
const NAMED = { productId: "patates", productName: "Patates" };

test("a price counts each seller once, leaves out slips of unit, and is the market's own", async (t) => {
  const { world, sellers, read } = await openMarket(t);
  await publishEach(await world.farmer(), [potatoes(12_000), potatoes(12, { unit: "ton" })]);
  await publishEach(sellers[1], [potatoes(300), potatoes(300, { unit: "sack" }), { title: "Buğday" }]);

  const { perKg, byProvince } = await read();
  assert.deepEqual(perKg, { ...NAMED, ...FIGURES });
  assert.deepEqual((await world.visitor.ok.get("/ads/summary?q=patates")).perKg, perKg);
  assert.deepEqual(byProvince, [{ provinceId: KARATAY.provinceId, ...FIGURES }]);
  assert.deepEqual(await world.visitor.all("/prices"), [{ ...perKg, categoryId: 3, weekAgo: null }]);

  const provinces = async () =>
    (await read()).byProvince.map(({ provinceId, median }) => [provinceId, median]);
  for (const seller of sellers.slice(1)) await publishEach(seller, Array(3).fill(potatoes(8, KUMLUCA)));
  assert.deepEqual(await provinces(), [[42, 12]], "two sellers are no market");
  await publishEach(sellers[0], [potatoes(8, KUMLUCA)]);
  assert.deepEqual(await provinces(), [
    [7, 8],
    [42, 12],
  ]);

  await hideAds(world.context, { ownerId: sellers[2].id }, "moderator");
  assert.deepEqual([(await read()).perKg, await world.visitor.all("/prices")], [null, []]);
  for (const id of ["yok", "constructor", "%00"])
    assert.equal((await world.visitor.get(`/prices/${id}`)).status, 404, id);
});

test("the history has the last 90 days that had a price, and no other", async (t) => {
  const { world, sellers, read } = await openMarket(t);
  const [ad] = await sellers[1].all("/me/ads");
  async function recordAndWait(days) {
    await world.runJob("record-prices");
    world.travel(days * DAY);
  }
  async function history() {
    const { today, history } = await read();
    return history.map(({ day, median }) => [(Date.parse(today) - Date.parse(day)) / DAY, median]);
  }

  await recordAndWait(0);
  await sellers[1].ok.put(`/ads/${ad.id}`, { price: 13_000 });
  await recordAndWait(1);
  await sellers[1].ok.post(`/ads/${ad.id}/sold`);
  await recordAndWait(6);
  assert.deepEqual(await history(), [[7, 13]]);

  await sellers[1].ok.post(`/ads/${ad.id}/renew`);
  await sellers[1].ok.put(`/ads/${ad.id}`, { price: 14_000 });
  assert.deepEqual(await history(), [
    [7, 13],
    [0, 14],
  ]);
  assert.equal((await world.visitor.all("/prices"))[0].weekAgo, 13);

  await recordAndWait(83);
  assert.deepEqual(await history(), [[83, 14]]);
  await world.runJob("prune-prices");
  assert.equal((await world.context.db.selectFrom("priceHistory").selectAll().execute()).length, 1);
});

test("a large market's list follows each change at once, before and after the job", async (t) => {
  const { world, sellers } = await openMarket(t);
  const { db } = world.context;
  const ad = await db.selectFrom("ads").selectAll().where("priceKurus", "=", 1000).executeTakeFirst();
  for (let batch = 0; batch < 2; batch += 1) {
    const copies = Array.from({ length: MOST_COUNTED / 2 }, (_, index) => ({
      ...ad,
      id: randomUUID(),
      publishedAt: 1 + 2 * index + batch,
    }));
    await db.insertInto("ads").values(copies).execute();
    await indexRecords(db, AD_INDEX, copies);
  }

  await world.runJob("record-prices");

  async function expectOnions(median) {
    for (const moment of ["before", "after"]) {
      const listed = (await world.visitor.all("/prices")).map((price) => price.median);
      assert.deepEqual(listed.sort(), median ? [12, median] : [12], moment);
      await world.runJob("record-prices");
    }
    assert.deepEqual(await db.selectFrom("priceChanges").selectAll().execute(), []);
  }
  const publishOnions = (seller, price, count = 1) =>
    publishEach(seller, Array(count).fill(potatoes(price, { title: "Kuru soğan" })));

  await publishOnions(await world.farmer(), 20, 2);
  await publishOnions(sellers[1], 40, 2);
  const [id] = await publishOnions(sellers[2], 30);
  await expectOnions(30);
  world.travel(DAY);
  await expectOnions(30);
  for (const [change, median] of [
    [{ price: 35 }, 35],
    [{ title: "Sarımsak" }],
    [{ title: "Kuru soğan" }, 35],
  ]) {
    await sellers[2].ok.put(`/ads/${id}`, change);
    await expectOnions(median);
  }
  await hideAds(world.context, { ownerId: sellers[2].id, id }, "moderator");
  await expectOnions(null);
  await restoreAds(world.context, { ownerId: sellers[2].id, id }, "moderator");
  await updateAd(db, id, { updatedAt: expiryCutoff(world.context.now()) + MINUTE });
  await expectOnions(35);
  world.travel(MINUTE);
  await expectOnions(null);
});
