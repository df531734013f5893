import assert from "node:assert/strict";
import { test } from "node:test";

import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { DAY, HOUR } from "@tarim-agi/rules/time";
import sharp from "sharp";

import { idsOf } from "#server/testing/client.js";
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

test("a field that is marked as to let is found as such, whatever its title says", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const field = { title: "Sulu tarla", categoryId: 17, unit: "decare" };
  const toLet = await farmer.ok.post("/ads", sampleAd({ ...field, terms: ["forRent"] }));
  const forSale = await farmer.ok.post("/ads", sampleAd(field));
  assert.deepEqual(idsOf(await world.visitor.all("/ads?q=kiralık tarla")), [toLet.id]);
  assert.deepEqual(idsOf(await world.visitor.all("/ads?q=satılık tarla")), [forSale.id]);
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

test("every category has a drawing, and a product has its own or its category's", async (t) => {
  const world = await startWorld(t);
  const fetchPicture = async (path) => Buffer.from(await (await fetch(world.url + path)).arrayBuffer());
  const drawings = new Set();
  const ids = [...categoriesOfKind("product").map(({ id }) => id), "domates"];
  for (const id of ids) drawings.add((await fetchPicture(`/pictures/${id}.png`)).toString("base64"));
  assert.equal(drawings.size, ids.length);
  assert.deepEqual(await fetchPicture("/pictures/bamya.png"), await fetchPicture("/pictures/3.png"));
  for (const id of ["101", "constructor"])
    assert.equal((await fetch(`${world.url}/pictures/${id}.png`)).status, 404);
  const forBrowser = await fetch(`${world.url}/pictures/3.png`, { headers: { accept: "image/svg+xml,*/*" } });
  assert.match(await forBrowser.text(), /^<svg /);
  assert.equal((await sharp(await fetchPicture("/pictures/domates.png?preview")).metadata()).width, 1260);
});

test("a title proposes its product, unit, pack and rent, and a choice holds until the title contradicts it", async (t) => {
  const { visitor } = await startWorld(t);
  const ask = (path, query) => visitor.ok.get(`${path}?${new URLSearchParams(query)}`);

  for (const [title, ...expected] of [
    ["Salkım domates", "domates", "kg"],
    ["12 adet gebe düve", "duve", "head"],
    ["Arılı kovan, sekiz çerçeve", "ari", "hive"],
    ["Domates fidesi", "domates-fidesi", "piece"],
    ["Sızma zeytinyağı 17 LT teneke", "zeytinyagi", "tin", "17 litre"],
    ["Köy yumurtası, 30’lu viyol", "yumurta", "box", "30 piece"],
    ["Kuru soğan, 12,5 kiloluk çuvalda", "sogan", "sack", "12.5 kg"],
    ["500 kg çuvallı patates", "patates", "kg"],
    ["KİRALIK sulu tarla", "tarla", "decare", "rent"],
    ["Ne olduğu belirsiz"],
  ]) {
    const { product, unit, pack, isForRent } = await ask("/products/proposal", { title });
    const read = [product?.id, unit, pack && `${pack.amount} ${pack.unit}`, isForRent && "rent"];
    assert.deepEqual(read.filter(Boolean), expected);
  }

  const chosenFor = async (title) => {
    const { product, isChosen } = await ask("/products/proposal", { title, product: "domates" });
    return [product.id, isChosen];
  };
  assert.deepEqual(await chosenFor("Bu yılın mahsulü"), ["domates", true]);
  assert.deepEqual(await chosenFor("Gebe düve"), ["duve", false]);
  assert.equal((await ask("/products", { q: "doma", title: "Bu yılın mahsulü" })).items[0].name, "Domates");
  assert.deepEqual((await ask("/products", { q: "doma", title: "Gebe düve" })).items, []);
});

test("an owner sees totals of views, contacts and favourites, in which nobody counts twice a day", async (t) => {
  const world = await startWorld(t);
  const { context, visitor } = world;
  const [farmer, buyer, moderator] = [await world.farmer(), await world.member(), await world.moderator()];
  const { id } = await farmer.ok.post("/ads", sampleAd());
  const path = `/ads/${id}`;
  const stats = async () => Object.values((await farmer.ok.get("/me/ads")).items[0].stats);
  const stored = () => context.db.selectFrom("visitTotals").selectAll().execute();

  for (const user of [farmer, buyer, buyer]) {
    await user.ok.get(path);
    await user.ok.post(`${path}/contacts`);
    await user.ok.put(`/me/favourites/${id}`);
  }
  for (const agent of ["okhttp/4.12", "okhttp/4.12", "CUBOT Note 20", "Googlebot/2.1", "WhatsApp/2.23"])
    await visitor.ok.get(path, undefined, { "user-agent": agent });
  assert.deepEqual(await stats(), [3, 1, 1]);
  assert.deepEqual(await stored(), []);

  await context.visits.write();
  assert.deepEqual(await stored(), [{ id, ownerId: farmer.id, views: 3, contacts: 1 }]);
  world.travel(DAY - HOUR);
  await buyer.ok.get(path);
  assert.deepEqual(await stats(), [3, 1, 1]);
  world.travel(2 * HOUR);
  await buyer.ok.get(path);
  await context.visits.write();
  assert.deepEqual(await stats(), [4, 1, 1]);
  assert.deepEqual((await farmer.ok.get("/me/export")).ads[0].stats, {
    views: 4,
    contacts: 1,
    favourites: 1,
  });

  // The owner opens their own link: the page is asked for without a sign-in, and the API with one.
  const browser = { ip: "127.0.0.1", headers: { "user-agent": "Firefox" } };
  context.visits.countView(browser, { id, ownerId: farmer.id }, { isPage: true });
  assert.equal((await stats())[0], 5);
  await farmer.ok.get(path, undefined, browser.headers);
  assert.equal((await stats())[0], 4);

  for (const other of [buyer, moderator]) assert.equal((await other.ok.get(path)).stats, undefined);
  context.visits.countView(browser, { id: "of-an-erased-owner", ownerId: "erased" });
  await context.visits.write();
  assert.deepEqual(await stored(), [{ id, ownerId: farmer.id, views: 5, contacts: 1 }]);

  // The totals go with the ad, and a view that was still unwritten does not bring them back.
  await visitor.ok.get(path, undefined, { "user-agent": "Safari" });
  await farmer.ok.delete(path);
  await context.visits.write();
  assert.deepEqual(await stored(), []);
});
