import assert from "node:assert/strict";
import { test } from "node:test";

import { rebuildStaleIndexes } from "#server/search/rebuild.js";
import { forgetVersions } from "#server/search/rebuildQueries.js";
import { KUMLUCA, sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

import { listedIds, publishEach } from "./support.js";

const vegetable = (title, changes) => ({ title, categoryId: 3, price: 20, unit: "kg", ...changes });

const pathOf = (path, query) => `${path}?${new URLSearchParams(query)}`;

test("search understands Turkish, and takes signs as text", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const titles = ["Kuru İncir", "Taze ıspanak", "Buğday tohumu", "Domatesler hazır", "Susam, beyaz"];
  const ids = await publishEach(
    farmer,
    titles.map((title) => ({ title, description: "Üreticiden, yerinde teslim." })),
  );
  const found = async (q) => (await world.visitor.all(pathOf("/ads", { q }))).map(({ title }) => title);

  const searches = ["satılık incirler", "ISPANAK", "konya bugday", "domat", "TESLİM sus"];
  assert.deepEqual(
    await Promise.all(searches.map(found)),
    titles.map((title) => [title]),
  );
  for (const q of ["%", '"', "a' OR 1", "_", "incir domates", "*", "NOT incir", "incir:* | teslimat"])
    assert.deepEqual(await found(q), [], q);

  await farmer.ok.put(`/ads/${ids[0]}`, { title: "Kuru kayısı" });
  await farmer.ok.delete(`/ads/${ids[1]}`);
  assert.deepEqual(await Promise.all(["incir", "ispanak", "kayisi"].map(found)), [[], [], ["Kuru kayısı"]]);
});

test("the product follows the title, unless the seller chose one that the title allows", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const ad = await farmer.ok.post("/ads", sampleAd(vegetable("Salkım domates")));
  const edit = async (changes) => (await farmer.ok.put(`/ads/${ad.id}`, changes)).productId;
  assert.equal(ad.productId, "domates");

  assert.equal(await edit({ ...ad, title: "Sivri biber" }), "biber");
  for (const productId of ["domates", "yok-boyle-urun"]) {
    for (const sending of [
      farmer.put(`/ads/${ad.id}`, { productId }),
      farmer.post("/ads", sampleAd({ productId })),
    ])
      assert.deepEqual(Object.keys((await sending).body.fields), ["productId"]);
  }
  assert.equal(await edit({ title: "Bu yılın mahsulü" }), null);
  assert.equal(await edit({ productId: "patlican" }), "patlican");
  assert.equal(await edit({ title: "Geçen yılın mahsulü" }), "patlican");

  const [read] = await publishEach(farmer, [vegetable("Kuru soğan")]);
  const { productId } = await farmer.ok.get(`/ads/${read}`);
  await world.context.db.updateTable("ads").set({ productId: "elma" }).where("id", "=", read).execute();
  await forgetVersions(world.context.db);
  await rebuildStaleIndexes(world.context);
  for (const [query, id] of [
    ["product=patlican", ad.id],
    ["q=patlıcan", ad.id],
    [`product=${productId}`, read],
  ])
    assert.deepEqual(
      (await farmer.all(`/ads?${query}`)).map(({ id }) => id),
      [id],
      query,
    );

  assert.equal(await edit({ title: "Sivri biber" }), "biber");
  assert.deepEqual(Object.keys((await farmer.get("/ads?product=x'")).body.fields), ["product"]);
});

test("the going price is of one product, from five ads by weight, and counts each of three sellers once", async (t) => {
  const world = await startWorld(t);
  const [first, second, third] = [await world.farmer(), await world.farmer(), await world.farmer()];
  const priceFor = async (query) => (await world.visitor.ok.get(`/ads/summary?${query}`)).perKg;
  await publishEach(first, [{ price: 10, unit: "kg" }, { price: 12000 }, { price: 14, unit: "kg" }]);
  await publishEach(second, [{ price: 18500 }, { price: 20, unit: "kg" }]);
  await publishEach(third, [
    { price: 700, unit: "sack" },
    { title: "Yemlik arpa", description: "Buğday ile takas da yapılır.", price: 9, unit: "kg" },
  ]);
  assert.equal(await priceFor("q=bugday"), null);

  await publishEach(third, [{ price: 90, unit: "kg" }]);
  const wheat = { productId: "bugday", productName: "Buğday", low: 15.63, median: 19.25, high: 54.63 };
  for (const query of ["q=bugday", "product=bugday", "q=buğday fiyatları&max=15"])
    assert.deepEqual(await priceFor(query), { ...wheat, count: 6, sellers: 3 }, query);
  for (const query of ["", "q=konya", "q=tahıl"]) assert.equal(await priceFor(query), null, query);
});

test("the summary says what was understood, and offers the nearest wider search that has results", async (t) => {
  const world = await startWorld(t);
  await publishEach(await world.farmer(), [
    vegetable("Salkım domates", KUMLUCA),
    vegetable("Washington portakal", { categoryId: 4 }),
  ]);
  const summary = (query) => world.visitor.ok.get(pathOf("/ads/summary", query));

  const { count, understood, wider } = await summary({ q: "satılık antalya domatez" });
  const { parts, ...read } = understood;
  assert.deepEqual([count, wider], [1, null]);
  assert.deepEqual(read, {
    productId: "domates",
    provinceId: 7,
    districtId: null,
    corrected: "antalya domates",
  });
  assert.deepEqual(
    parts.map(({ label, without }) => [label, without]),
    [
      ["Antalya", "domatez"],
      ["Domates", "antalya"],
    ],
  );
  const asTyped = await summary({ q: "domatez", exact: true });
  assert.deepEqual([asTyped.count, asTyped.understood.corrected], [0, null]);

  const widenings = [
    [{ q: "manavgat domates" }, { q: "Antalya domates" }],
    [
      { q: "domates", province: 42, max: 30 },
      { q: "domates", max: 30 },
    ],
    [{ q: "pembe domates", category: 4, min: 50 }, { q: "domates" }],
    [{ q: "limon" }, { q: "Narenciye" }],
    [{ province: 1 }, {}],
    [
      { q: "domates", radius: 200, near: "37.87,32.49" },
      { q: "domates", radius: 400, near: "37.87,32.49" },
    ],
    [{ q: "domates", radius: 1, near: "0,0" }, { q: "domates" }],
    [{ q: "domates", terms: "organic,ships", minKg: 900_000 }, { q: "domates" }],
    [{ q: "zürafa", province: 1 }, undefined],
    [{ q: "%" }, undefined],
  ];
  for (const [query, filters] of widenings) {
    const { count, wider } = await summary(query);
    assert.deepEqual([count, wider?.filters], [0, filters], JSON.stringify(query));
    if (wider) assert.equal((await world.visitor.all(pathOf("/ads", filters))).length, wider.count);
  }
});

test("per=auto compares by the kilogram whatever is usually sold by weight", async (t) => {
  const world = await startWorld(t);
  const tomatoes = await publishEach(await world.farmer(), [
    vegetable("Salçalık domates", { price: 8000, unit: "ton" }),
    vegetable("Salkım domates", { price: 18, unit: "kg" }),
    vegetable("Pembe domates", { price: 500, unit: "crate", pack: { amount: 20, unit: "kg" } }),
    vegetable("Köy domatesi", { price: 300, unit: "crate" }),
  ]);
  const listed = (query) =>
    listedIds(world.visitor, pathOf("/ads", { per: "auto", sort: "price_asc", ...query }));
  assert.deepEqual(await listed({ q: "domates" }), tomatoes.slice(0, 3));
  assert.deepEqual(await listed({ category: 3, max: 20 }), tomatoes.slice(0, 2));
  assert.deepEqual(await listed({ min: 400 }), [tomatoes[2], tomatoes[0]]);

  const weighed = [{ q: "20 ton patates" }, { q: "narenciye" }, { q: "tahıl" }, { product: "bal" }];
  const others = [{}, { q: "traktör", category: 3 }, { q: "saman" }, { q: "büyükbaş" }, { category: 8 }];
  for (const query of [...weighed, ...others]) {
    const { isSoldByWeight } = await world.visitor.ok.get(pathOf("/ads/summary", query));
    assert.equal(isSoldByWeight, weighed.includes(query), JSON.stringify(query));
  }
});

test("suggestions count the ads that they would list, and leave out what has none", async (t) => {
  const world = await startWorld(t);
  await publishEach(await world.farmer(), [
    vegetable("Kuru soğan", KUMLUCA),
    vegetable("Sera domatesi", KUMLUCA),
    vegetable("Sera domatesi"),
  ]);
  const suggested = async (query) =>
    (await world.visitor.ok.get(pathOf("/ads/suggestions", query))).items.map(({ q, count }) => [q, count]);

  assert.deepEqual(await suggested({ q: "doma" }), [["Domates", 2]]);
  assert.deepEqual(await suggested({ q: "doma", province: 7 }), [["Domates", 1]]);
  assert.deepEqual(await suggested({ q: "domates kuml" }), [["domates Kumluca", 1]]);
  for (const q of ["", "%", "elm"]) assert.deepEqual(await suggested({ q }), [], q);
});
