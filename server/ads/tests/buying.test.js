import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "@tarim-agi/rules/time";

import { hideAds } from "#server/ads/hiding.js";
import { startWorld } from "#server/testing/world.js";

import { listedIds, publishEach, publishMany } from "./support.js";

test("ads that arrive between two pages neither repeat nor hide any", async (t) => {
  const world = await startWorld(t);
  const earlier = await publishMany(await world.farmer(), 45);
  const latecomer = await world.farmer();

  for (const query of ["sort=newest", "sort=price_asc", "sort=nearest&near=39.9,32.8", "q=bugday"]) {
    const first = await world.visitor.ok.get(`/ads?${query}`);
    await publishMany(latecomer, 3);
    const seen = [...first.items, ...(await world.visitor.all(`/ads?${query}`, first.nextPage))].map(
      ({ id }) => id,
    );
    assert.equal(new Set(seen).size, seen.length);
    assert.deepEqual(
      earlier.filter((id) => !seen.includes(id)),
      [],
    );
  }
});

test("favourites show what was sold, and never what is hidden", async (t) => {
  const world = await startWorld(t);
  const [farmer, buyer] = [await world.farmer(), await world.member()];
  const ids = await publishMany(farmer, 5);
  const [active, sold, hidden, deleted, dropped] = ids;
  for (const id of [...ids, active]) assert.equal((await buyer.put(`/me/favourites/${id}`)).status, 204);

  await farmer.ok.post(`/ads/${sold}/sold`);
  await hideAds(world.context, { ownerId: farmer.id, id: hidden }, "reports");
  await farmer.ok.delete(`/ads/${deleted}`);
  await buyer.ok.delete(`/me/favourites/${dropped}`);

  const favourites = await buyer.all("/me/favourites");
  assert.deepEqual(
    favourites.map(({ id, status }) => [id, status]),
    [
      [sold, "sold"],
      [active, "active"],
    ],
  );
  const marks = async (user) => (await user.all("/ads")).map(({ isFavourite }) => isFavourite);
  assert.deepEqual(
    [await marks(buyer), await marks(farmer)],
    [
      [false, true],
      [false, false],
    ],
  );
  assert.equal((await buyer.ok.get(`/ads/${active}`)).isFavourite, true);
  for (const id of [hidden, deleted]) assert.equal((await buyer.put(`/me/favourites/${id}`)).status, 404);

  world.travel(90 * DAY);
  assert.deepEqual(await listedIds(buyer, "/me/favourites"), [sold]);
});

test("a favourite's drop of 5% is told once a week, however the price is changed", async (t) => {
  const world = await startWorld(t);
  const [buyer, blocker, farmer] = [await world.member(), await world.member(), await world.farmer()];
  const sack = { price: 100, unit: "sack", pack: { amount: 50, unit: "kg" } };
  const [id, other] = await publishEach(farmer, [sack, sack]);
  for (const user of [buyer, blocker])
    for (const adId of [id, other]) await user.ok.put(`/me/favourites/${adId}`);
  await blocker.ok.put(`/me/blocks/${farmer.id}`);

  const dropsOf = async (user) =>
    (await user.all("/notifications")).filter(({ kind }) => kind === "price_drop");
  async function told() {
    const drops = (await dropsOf(buyer)).filter(({ read }) => !read);
    await buyer.ok.post("/notifications/read");
    return drops.map(
      ({ title, push }) => `${title.match(/[\d,]+(?= ₺)/g).join(">")}${push ? " pushed" : ""}`,
    );
  }
  async function edit(changes, days = 0) {
    world.travel(days * DAY);
    await farmer.ok.put(`/ads/${id}`, changes);
    return told();
  }

  assert.deepEqual(await edit({ price: 95.01 }), []);
  assert.deepEqual(await edit({ price: 95 }), ["100>95 pushed"]);
  assert.deepEqual(await edit({ price: 80 }, 6), []);
  assert.deepEqual(await edit({ price: 79, title: "Yeni başlık" }, 1), []);
  assert.deepEqual(await edit({ price: 40, pack: { amount: 25, unit: "kg" } }), []);
  assert.deepEqual(await edit({ price: 2, unit: "kg" }), []);
  assert.deepEqual(await edit({ price: 3 }), []);

  const prices = [id, other].map((id) => ({ id, price: 2.5 }));
  await farmer.ok.put("/me/ads/prices", { prices });
  assert.deepEqual(await told(), ["100>2,50", "3>2,50 pushed"]);

  world.travel(7 * DAY);
  const form = new FormData();
  form.set("file", new Blob([`İlan no;Fiyat\n${id};2`]), "fiyatlar.csv");
  await farmer.ok.post("/me/ads/import?apply=true", form);
  assert.deepEqual(await told(), ["2,50>2 pushed"]);

  await farmer.ok.post(`/ads/${id}/sold`);
  assert.deepEqual(await edit({ price: 1 }, 7), []);
  await hideAds(world.context, { ownerId: farmer.id, id }, "reports");
  await blocker.ok.delete(`/me/blocks/${farmer.id}`);
  assert.deepEqual(
    [(await dropsOf(buyer)).map(({ targetId }) => targetId), await dropsOf(blocker)],
    [[other], []],
  );
});
