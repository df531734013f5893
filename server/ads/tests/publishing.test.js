import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { AD_FIELDS, ofEachAdField, toTypedAd } from "@tarim-agi/rules/adFields";

import { place, sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

test("a published ad is listed first, and its phone shows only when signed in", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer({ phone: "0532 123 45 67" });
  await farmer.ok.post("/ads", sampleAd());
  const photos = [(await farmer.ok.upload()).url, (await farmer.ok.upload()).url];
  const { status, body: ad } = await farmer.post(
    "/ads",
    sampleAd({ photos, price: "1.250,50", quantity: "2,125" }),
  );

  assert.deepEqual(
    [status, ad.status, ad.price, ad.quantity, ad.photos],
    [201, "active", 1250.5, 2.125, photos],
  );
  const buyer = await world.member();
  const list = await buyer.ok.get("/ads?province=42&district=&category=");
  assert.equal(list.items[0].id, ad.id);
  assert.ok(!JSON.stringify([list, await world.visitor.ok.get(`/ads/${ad.id}`)]).includes("5321234567"));
  assert.equal((await buyer.ok.get(`/ads/${ad.id}`)).owner.phone, "+905321234567");
});

test("every field survives publishing, listing, other edits and the form", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  const sent = { ...ofEachAdField("example"), photos: [(await farmer.ok.upload()).url] };
  const assertWhole = (ad) => {
    for (const name of Object.keys(AD_FIELDS)) assert.deepEqual([name, ad[name]], [name, sent[name]]);
  };

  const ad = await farmer.ok.post("/ads", sent);
  assertWhole(ad);
  assertWhole((await farmer.all("/ads"))[0]);
  assertWhole(await farmer.ok.put(`/ads/${ad.id}`, {}));
  assertWhole(await farmer.ok.put(`/ads/${ad.id}`, toTypedAd(ad)));
  const other = await farmer.ok.post("/ads", sampleAd());
  assertWhole(await farmer.ok.put(`/ads/${other.id}`, sent));
});

test("only farmers publish, and only owners change an ad", async (t) => {
  const world = await startWorld(t);
  const { id } = await (await world.farmer()).ok.post("/ads", sampleAd());
  const other = await world.farmer();

  assert.equal((await world.visitor.post("/ads", sampleAd())).status, 401);
  for (const user of [await world.member(), await world.expert()])
    assert.equal((await user.post("/ads", sampleAd())).status, 403);
  for (const answer of [
    other.put(`/ads/${id}`, { price: 1 }),
    other.post(`/ads/${id}/sold`),
    other.delete(`/ads/${id}`),
  ]) {
    assert.equal((await answer).status, 403);
  }
  assert.equal((await other.post("/ads", sampleAd({ id }))).status, 422);
});

test("each limit is refused beside its field", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  const breaches = [
    ["title", " Elma ", /En az 5/],
    ["title", "a".repeat(81), /En çok 80/],
    ["description", "Taze domates", /En az 20/],
    ["description", "a".repeat(2001), /En çok 2\.000/],
    ["price", 0, /sıfırdan büyük/],
    ["price", 10_000_000.01, /en çok 10\.000\.000/],
    ["price", {}, /geçerli değil/],
    ["unit", "avuç", /Birim/],
    ["categoryId", 201, /kategori/],
    ["districtId", place(67, "Ereğli").districtId, /bağlı değil/],
    ["photos", Array.from({ length: 9 }, (_, index) => `/uploads/${index}.jpg`), /En çok 8/],
  ];
  for (const [field, value, message] of breaches) {
    const { body } = await farmer.post("/ads", sampleAd({ [field]: value }));
    assert.deepEqual(Object.keys(body.fields), [field]);
    assert.match(body.fields[field], message);
  }
  assert.equal(
    (await farmer.ok.post("/ads", sampleAd({ title: "g\u0306".repeat(80), price: 10_000_000 }))).title,
    "ğ".repeat(80),
  );
});

test("the same draft sent twice at once makes one ad", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  const draft = sampleAd({ id: randomUUID() });
  const answers = await Promise.all([farmer.post("/ads", draft), farmer.post("/ads", draft)]);

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 201]);
  assert.deepEqual(
    (await farmer.all("/ads")).map(({ id }) => id),
    [draft.id],
  );
});

test("a sold ad leaves the list and loses its phone; a deleted one is gone", async (t) => {
  const world = await startWorld(t);
  const [farmer, buyer] = [await world.farmer({ phone: "05321234567" }), await world.member()];
  const { id } = await farmer.ok.post("/ads", sampleAd({ quantity: 40 }));
  const edited = await farmer.ok.put(`/ads/${id}`, { price: 14000 });
  assert.deepEqual([edited.price, edited.quantity], [14000, 40]);

  await farmer.ok.post(`/ads/${id}/sold`);
  const seen = await buyer.ok.get(`/ads/${id}`);
  assert.deepEqual([seen.status, seen.owner.phone, await buyer.all("/ads")], ["sold", undefined, []]);
  assert.deepEqual(
    (await farmer.all("/me/ads")).map(({ status }) => status),
    ["sold"],
  );

  assert.equal((await farmer.delete(`/ads/${id}`)).status, 204);
  assert.deepEqual([(await buyer.get(`/ads/${id}`)).status, await farmer.all("/me/ads")], [404, []]);
});

test("followers hear of a new ad until it is deleted", async (t) => {
  const world = await startWorld(t);
  const [farmer, follower] = [await world.farmer(), await world.member()];
  await follower.ok.post("/follows", { followeeId: farmer.id });
  const title = '<b>Taze</b> & "ucuz" $& </script>';
  const draft = sampleAd({ id: randomUUID(), title });
  await farmer.ok.post("/ads", draft);
  await farmer.ok.post("/ads", draft);
  await world.runJob("deliver-announcements");

  const inbox = async () =>
    (await follower.all("/notifications")).map(({ kind, targetId, body }) => [kind, targetId, body]);
  assert.deepEqual(await inbox(), [["new_ad_from_followed", draft.id, title]]);
  await farmer.ok.delete(`/ads/${draft.id}`);
  assert.deepEqual(await inbox(), []);
});

test("a price list is saved whole or not at all, and not over a newer price", async (t) => {
  const world = await startWorld(t);
  const [farmer, other] = [await world.farmer(), await world.farmer()];
  const publish = async (owner) => (await owner.ok.post("/ads", sampleAd({ price: 10 }))).id;
  const [first, second, foreign] = [await publish(farmer), await publish(farmer), await publish(other)];
  const stored = async () => (await farmer.all("/me/ads")).map(({ price }) => price).reverse();
  const save = (id, price) =>
    farmer.put("/me/ads/prices", {
      prices: [
        { id: first, price: "11,5", quantity: "1.200" },
        { id, price },
      ],
      base: { [`${first}:price`]: 10, [`${id}:price`]: 10 },
    });

  assert.equal((await save(second, 0)).status, 422);
  assert.equal((await save(foreign, 12)).body.code, "ad_missing");
  await farmer.ok.put(`/ads/${second}`, { price: 13, base: { price: 10 } });
  assert.deepEqual((await save(second, 12)).body.current, { [`${second}:price`]: 13 });
  assert.deepEqual(await stored(), [10, 13]);

  assert.equal((await save(second, 13)).status, 200);
  assert.equal((await save(second, 13)).status, 200, "a repeat is no conflict");
  assert.deepEqual(await stored(), [11.5, 13]);

  await farmer.ok.put(`/ads/${first}`, { minOrder: 100 });
  const restock = async (quantity) =>
    (await farmer.ok.put("/me/ads/prices", { prices: [{ id: first, quantity }] })).items[0].minOrder;
  assert.deepEqual([await restock(100), await restock(50), await restock(1200)], [100, 50, 50]);

  for (const seen of [{ [`${first}:unit`]: "kg" }, { [`${first}:pack`]: { amount: 25, unit: "kg" } }]) {
    const stale = await farmer.put("/me/ads/prices", { prices: [{ id: first, price: 1 }], base: seen });
    assert.equal(stale.body.code, "unit_changed");
  }

  const clear = (seen) =>
    farmer.put("/me/ads/prices", {
      prices: [{ id: first, quantity: null }],
      base: { [`${first}:quantity`]: seen },
    });
  assert.deepEqual((await clear(900)).body.current, { [`${first}:quantity`]: 1200 });
  const [{ price, quantity }] = (await clear(1200)).body.items;
  assert.deepEqual([price, quantity], [11.5, null]);
});
