import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "@tarim-agi/rules/time";

import { hideAds } from "#server/ads/hiding.js";
import { plainWebApp } from "#server/testing/webApp.js";
import { startWorld } from "#server/testing/world.js";

import { listedIds, publishEach, publishMany } from "./support.js";

test("search understands Turkish, and takes signs as text", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const titles = [
    "Kuru İncir",
    "Taze ıspanak",
    "Buğday tohumu",
    "Domatesler hazır",
    "Su motoru",
    "Susam, beyaz",
  ];
  const ids = await publishEach(
    farmer,
    titles.map((title) => ({ title, description: "Üreticiden, yerinde teslim." })),
  );
  const found = async (q) =>
    (await world.visitor.all(`/ads?q=${encodeURIComponent(q)}`)).map(({ title }) => title);

  const searches = ["incir", "ISPANAK", "bugday", "domat", "su", "TESLİM sus"];
  assert.deepEqual(
    await Promise.all(searches.map(found)),
    titles.map((title) => [title]),
  );
  for (const q of [
    "%",
    '"',
    "a' OR 1",
    "_",
    "do",
    "incir domates",
    "ncir",
    "*",
    "NOT incir",
    "incir:* | su",
  ]) {
    assert.deepEqual(await found(q), [], q);
  }

  await farmer.ok.put(`/ads/${ids[0]}`, { title: "Kuru kayısı" });
  await farmer.ok.delete(`/ads/${ids[1]}`);
  assert.deepEqual(await Promise.all(["incir", "ispanak", "kayisi"].map(found)), [[], [], ["Kuru kayısı"]]);
});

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

test("the going price needs five ads by weight from three sellers", async (t) => {
  const world = await startWorld(t);
  const [first, second, third] = [await world.farmer(), await world.farmer(), await world.farmer()];
  const summary = () => world.visitor.ok.get("/ads/summary?q=bugday");
  await publishEach(first, [{ price: 10, unit: "kg" }, { price: 12000 }, { price: 14, unit: "kg" }]);
  await publishEach(second, [{ price: 18500 }, { price: 20, unit: "kg" }]);
  await publishEach(third, [{ price: 700, unit: "sack" }]);
  assert.deepEqual(await summary(), { count: 6, countIsCapped: false, perKg: null });

  await publishEach(third, [{ price: 900, unit: "kg" }]);
  assert.deepEqual((await summary()).perKg, { low: 12.5, median: 16.25, high: 19.63, count: 6 });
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

test("a link's preview shows a visible ad, its title as text", async (t) => {
  const webApp = await plainWebApp(t);
  const world = await startWorld(t, { webApp });
  const farmer = await world.farmer();
  const title = '<b>Taze</b> & "ucuz" $& </script>';
  const { url } = await farmer.ok.upload();
  const [id] = await publishEach(farmer, [{ title, photos: [url] }]);
  const page = async (id) => String(await world.visitor.ok.get(`/ilan/${id}`));

  assert.equal((await world.visitor.ok.get(`/ads/${id}`)).title, title);
  for (const part of [
    '"og:title" content="&lt;b&gt;Taze&lt;/b&gt; &amp; &quot;ucuz&quot; $&amp; &lt;/script&gt;"',
    '"og:description" content="13.500 ₺/ton · Konya / Karatay"',
    `"og:image" content="${world.url}${url}"`,
  ]) {
    assert.ok((await page(id)).includes(part), part);
  }

  await farmer.ok.post(`/ads/${id}/sold`);
  assert.match(await page(id), /"og:title" content="Satıldı: /);
  await hideAds(world.context, { ownerId: farmer.id, id }, "moderator");
  for (const unseen of [id, "yok%00"]) assert.equal(await page(unseen), "<title>Tarım Ağı</title>");
});
