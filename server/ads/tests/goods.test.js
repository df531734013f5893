import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "@tarim-agi/rules/time";

import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const sackOf = (amount, unit = "kg") => ({ unit: "sack", pack: { amount, unit } });

test("a pack of stated kilograms compares by the kilogram, and goes with its unit", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const publish = (ad) => farmer.ok.post("/ads", sampleAd(ad));
  const sack = await publish({ price: 450, ...sackOf("25 kilo") });
  await publish({ price: 20, unit: "kg" });
  await publish({ price: 16_000, unit: "ton" });
  await publish({ price: 1, ...sackOf(17, "litre") });
  await publish({ price: 2, ...sackOf("") });

  const { items } = await world.visitor.ok.get("/ads?per=kg&sort=price_asc&max=19");
  assert.deepEqual(
    items.map(({ price }) => price),
    [16_000, 450],
  );
  assert.deepEqual(
    (await farmer.ok.put(`/ads/${sack.id}`, { pack: sackOf("50").pack })).pack,
    sackOf(50).pack,
  );
  assert.equal((await farmer.ok.put(`/ads/${sack.id}`, { unit: "piece" })).pack, null);
});

test("a pack, terms, a minimum order and a ready date are read as typed, or refused beside their field", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  const typed = { terms: ["ships", "organic", "ships"], minOrder: "1.500 kg", readyOn: "5.6.2027" };
  const ad = await farmer.ok.post("/ads", sampleAd({ ...typed, unit: "kg", quantity: 2000 }));
  assert.deepEqual([ad.terms, ad.minOrder, ad.readyOn], [["organic", "ships"], 1500, "2027-06-05"]);
  assert.deepEqual((await farmer.ok.put(`/ads/${ad.id}`, { terms: null })).terms, []);

  for (const [field, sent, message] of [
    ["pack", sackOf(0), /Sıfırdan büyük/],
    ["pack", sackOf(5001), /En çok 5\.000 kg/],
    ["pack", sackOf("25 litre"), /“litre” yazdınız/],
    ["pack", sackOf(2.5, "piece"), /tam sayı/],
    ["pack", sackOf(25, "ton"), /kg, litre veya adet/],
    ["pack", sackOf({}), /sayı/],
    ["pack", { unit: "sack", pack: "25" }, /kg, litre veya adet/],
    ["terms", { terms: ["cheap"] }, /koşul/],
    ["minOrder", { minOrder: 11, quantity: 10 }, /miktardan çok/],
    ["readyOn", { readyOn: "2027-02-30" }, /böyle bir gün yok/],
    ["readyOn", { readyOn: "haziran" }, /gün, ay ve yıl/],
  ]) {
    const { body } = await farmer.post("/ads", sampleAd(sent));
    assert.deepEqual(Object.keys(body.fields), [field]);
    assert.match(body.fields[field], message);
  }
});

test("an ad says when its price last changed, which no other edit moves", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const { id, price } = await farmer.ok.post("/ads", sampleAd());
  const edit = (changes) => farmer.ok.put(`/ads/${id}`, changes);

  assert.equal((await edit({ price, quantity: 7 })).priceChangedAt, null);
  const { priceChangedAt, updatedAt } = await edit({ price: price + 1 });
  assert.ok(Math.abs(new Date(priceChangedAt) - new Date(updatedAt)) < 1000);
  world.travel(DAY);
  await farmer.ok.post(`/ads/${id}/renew`);
  assert.equal((await edit({ title: "Yeni bir başlık" })).priceChangedAt, priceChangedAt);
});
