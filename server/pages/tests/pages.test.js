import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { get } from "node:http";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import { DAY } from "@tarim-agi/rules/time";
import fc from "fast-check";

import { sampleService } from "#server/testing/experts.js";
import { postReply, postTopic } from "#server/testing/forums.js";
import { hideAs } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";
import { plainWebApp } from "#server/testing/webApp.js";
import { startWorld } from "#server/testing/world.js";

import { redactText } from "../redaction.js";

async function startSite(t) {
  const world = await startWorld(t, { webApp: await plainWebApp(t), settings: { RATE_LIMITS: "off" } });

  async function open(address, viewer = world.visitor) {
    const { status, body } = await viewer.get(address);
    const html = String(body);
    const json = (type) =>
      JSON.parse(html.split(`<script type="${type}">`)[1]?.split("</script>")[0] ?? null);
    return {
      status,
      html,
      canonical: /rel="canonical" href="([^"]*)"/.exec(html)?.[1],
      isIndexed: !html.includes('name="robots" content="noindex"'),
      item: json("application/ld+json"),
      data: json("application/json"),
    };
  }

  const locations = async (address) =>
    [...(await open(address)).html.matchAll(/<loc>(.*?)<\/loc>/g)].map(([, url]) =>
      url.replace(world.url, ""),
    );
  const sitemap = async () => (await Promise.all((await locations("/sitemap.xml")).map(locations))).flat();

  return { world, open, locations, sitemap };
}

test("each public record has its own head, with users' text as text", async (t) => {
  const { world, open } = await startSite(t);
  const title = '<b>Taze</b> & "ucuz" $& </script>';
  const escaped = "&lt;b&gt;Taze&lt;/b&gt; &amp; &quot;ucuz&quot; $&amp; &lt;/script&gt;";
  const [farmer, expert] = [await world.farmer(), await world.expert({ description: title })];
  const { url } = await farmer.ok.upload();
  const ad = await farmer.ok.post("/ads", sampleAd({ title, description: `${title} <!--`, photos: [url] }));
  const service = await expert.ok.post("/services", sampleService({ title }));
  const topic = await postTopic(farmer, { title });

  for (const [address, type, field] of [
    [`/ilan/${ad.id}`, "Product", "name"],
    [`/hizmet/${service.id}`, "Service", "name"],
    [`/konu/${topic.id}`, "DiscussionForumPosting", "headline"],
    [`/profil/${expert.id}`, "LocalBusiness", "description"],
  ]) {
    const { html, canonical, isIndexed, item } = await open(`${address}?utm_source=x`);
    assert.deepEqual([canonical, isIndexed], [world.url + address, true]);
    assert.deepEqual([item["@type"], item[field]], [type, title]);
    assert.ok(html.includes(escaped) && !html.includes("<b>Taze"), address);
  }

  const { html, item } = await open(`/ilan/${ad.id}`);
  assert.ok(html.includes(`<title>${escaped} · Tarım Ağı</title>`));
  assert.ok(html.includes('"og:description" content="13.500 ₺/ton · Konya / Karatay · '));
  assert.ok(html.includes(`"og:image" content="${world.url}${url}"`));
  assert.deepEqual([item.offers.price, item.offers.priceCurrency], [13500, "TRY"]);
});

test("a page carries what the API gives a visitor, whoever asks", async (t) => {
  const { world, open } = await startSite(t);
  const [farmer, expert] = [await world.farmer(), await world.expert()];
  const publish = () => farmer.ok.post("/ads", sampleAd());
  const offer = () => expert.ok.post("/services", sampleService());
  const [ad, service] = [await publish(), await offer(), await offer()];
  for (let count = 0; count < 10; count += 1) await publish();
  await farmer.ok.post(`/ads/${(await publish()).id}/sold`);
  await expert.ok.post(`/services/${(await offer()).id}/pause`);
  await expert.ok.post("/follows", { followeeId: farmer.id });
  const { items } = await world.visitor.ok.get(`/ads?owner=${farmer.id}`);
  const ofSeller = {
    seller: { adCount: 11, followerCount: 1 },
    sellerAds: items.slice(0, 9).map(({ owner: _sameAsTheAds, ...other }) => other),
  };

  for (const [address, calls, extracts] of [
    [`/ilan/${ad.id}`, { ad: `/ads/${ad.id}` }, ofSeller],
    [
      `/hizmet/${service.id}`,
      { service: `/services/${service.id}`, services: `/services?owner=${expert.id}` },
    ],
    [`/fiyatlar/${ad.productId}`, { price: `/prices/${ad.productId}` }],
    ["/pazar?fbclid=1", { ads: "/ads", summary: "/ads/summary" }],
  ]) {
    const expected = { site: await world.visitor.ok.get("/site"), ...extracts };
    for (const [name, call] of Object.entries(calls)) expected[name] = await world.visitor.ok.get(call);
    assert.deepEqual((await open(address, farmer)).data, expected);
  }
  assert.equal((await open("/pazar?il=42")).data, null);
});

test("a page is the same with and without compression", async (t) => {
  const { world } = await startSite(t);
  await (await world.farmer()).ok.post("/ads", sampleAd());
  async function read(encoding) {
    const [response] = await once(
      get(`${world.url}/pazar`, { headers: { "accept-encoding": encoding } }),
      "response",
    );
    return { ...response.headers, bytes: await buffer(response) };
  }

  const [packed, plain] = [await read("gzip, br"), await read("gzip;q=0")];
  assert.deepEqual([packed["content-encoding"], packed.vary], ["gzip", "accept-encoding"]);
  assert.equal(String(gunzipSync(packed.bytes)), String(plain.bytes));
});

test("an ad's page counts as a view, unless a crawler asks", async (t) => {
  const { world } = await startSite(t);
  const farmer = await world.farmer();
  const { id } = await farmer.ok.post("/ads", sampleAd());
  for (const agent of ["Mozilla/5.0 (Android)", "Googlebot/2.1", "WhatsApp/2.24"])
    await world.visitor.get(`/ilan/${id}`, undefined, { "user-agent": agent });
  assert.equal((await farmer.ok.get(`/ads/${id}`)).stats.views, 1);
});

test("no page holds a phone number or an exact point, even a typed one", async (t) => {
  const { world, open } = await startSite(t);
  const typed = "Arayın 0532 987 65 43";
  const profile = { phone: "05329876543", description: typed, website: "wa.me/905329876543" };
  const [farmer, expert] = [await world.farmer(profile), await world.expert(profile)];
  for (const user of [farmer, expert])
    await user.ok.put("/me", { showExactLocation: true, lat: 37.918273, lng: 32.645546 });
  const content = { title: typed, description: `Tarla 37.918273, 32.645546 noktasında. ${typed}` };
  const ad = await farmer.ok.post("/ads", sampleAd(content));
  await farmer.ok.post("/ads", sampleAd(content));
  const service = await expert.ok.post("/services", sampleService({ ...content, priceNote: typed }));
  const topic = await postTopic(farmer, {
    title: typed,
    body: "<p>Arayın 0532 <strong>987</strong> 65 43</p>",
  });

  for (const address of [
    "/pazar",
    `/ilan/${ad.id}`,
    `/hizmet/${service.id}`,
    `/konu/${topic.id}`,
    `/profil/${expert.id}`,
  ]) {
    const { html } = await open(address, farmer);
    assert.match(html, /Arayın \[numara gizli\]/);
    assert.doesNotMatch(html, /987 ?65 ?43|37\.918|32\.645/);
  }
});

test("a number is redacted in any usual spelling, and prices and dates are not", () => {
  // prettier-ignore
  for (const phone of [
    "05321234567", "5321234567", "+905321234567", "905321234567", "0090 532 123 45 67", "+90 (532) 123-45-67",
    "+90 0532 123 4567", "(0532) 123 45 67", "0 (532) 123 45 67", "0.532.123.45.67", "532.123.45.67", "0532/123 45 67",
    "0532–123–45–67", "0532\n123 45 67", "O532 123 45 67", "5 3 2 1 2 3 4 5 6 7", "０５３２１２３４５６７", "0332 321 00 00",
    "332 321 00 00", "0850 222 0 600", "444 1 234", "321 45 67", "+49 171 1234567", "0532 123 45 67️⃣",
    "sıfır beş yüz otuz iki yüz yirmi üç kırk beş altmış yedi",
  ])
    assert.equal(redactText(`Tel:${phone}`), "Tel:[numara gizli]", phone);

  for (const point of ["37.918273,32.645546", "37,9182 32,6455", `37°55'05.8"N 32°38'44.0"E`])
    assert.equal(redactText(point), "[konum gizli]");

  // prettier-ignore
  for (const text of [
    "25.000 - 30.000 TL", "50.000-60.000", "2.500.000 ₺", "05.06.2027 100 ton", "20.06.2027 14:00", "08:00 - 18:00",
    "2024-2025 hasadı, 500 m²", "15-15-15 gübre 50 kg", "250 300 350 400 kg", "Küpe TR420001234567", "on iki ton",
  ])
    assert.equal(redactText(text), text);

  const gaps = fc.array(fc.constantFrom("", " ", "-", " - ", "."), { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(fc.integer({ min: 5_000_000_000, max: 5_999_999_999 }), gaps, (number, between) => {
      const spelled = [...String(number)].map((digit, place) => between[place] + digit).join("");
      assert.equal(redactText(`20 ton, 0${spelled} Ali`), "20 ton, [numara gizli] Ali");
    }),
    { seed: 17 },
  );
});

test("only what is public is indexed and in the sitemap, and what is gone is a 404", async (t) => {
  const { world, open, sitemap } = await startSite(t);
  const [farmer, expert, member] = [await world.farmer(), await world.expert(), await world.member()];
  const publish = () => farmer.ok.post("/ads", sampleAd());
  const offer = () => expert.ok.post("/services", sampleService());
  const [active, sold, hidden, deleted] = [
    await publish(),
    await publish(),
    await publish(),
    await publish(),
  ];
  const [service, paused] = [await offer(), await offer()];
  const [topic, withdrawn] = [await postTopic(member), await postTopic(member)];
  const [moderator, banned] = [await world.moderator(), await world.farmer()];
  await farmer.ok.post(`/ads/${sold.id}/sold`);
  await farmer.ok.delete(`/ads/${deleted.id}`);
  await expert.ok.post(`/services/${paused.id}/pause`);
  await postReply(farmer, withdrawn);
  await member.ok.delete(`/topics/${withdrawn.id}`);
  await hideAs(moderator, "ad", hidden);
  await hideAs(moderator, "profile", banned);

  const records = [
    `/ilan/${active.id}`,
    `/hizmet/${service.id}`,
    `/konu/${topic.id}`,
    `/profil/${farmer.id}`,
    `/profil/${expert.id}`,
  ];
  const listed = await sitemap();
  assert.deepEqual(listed.filter((path) => /\w{8}-\w{4}/.test(path)).sort(), records.toSorted());

  const unlisted = [
    `/ilan/${sold.id}`,
    `/profil/${member.id}`,
    "/fiyatlar/domates",
    "/hesap",
    "/giris",
    "/bildirimler",
    `/profil/${farmer.id}/takip`,
  ];
  const gone = [
    ...[hidden.id, deleted.id, randomUUID(), "yok%00"].map((id) => `/ilan/${id}`),
    ...[
      `/hizmet/${paused.id}`,
      `/konu/${withdrawn.id}`,
      `/profil/${banned.id}`,
      "/forum/999",
      "/fiyatlar/yok",
    ],
  ];
  for (const [addresses, expected] of [
    [listed, [200, true]],
    [unlisted, [200, false]],
    [gone, [404, false]],
  ]) {
    for (const address of addresses) {
      const { status, isIndexed } = await open(address, moderator);
      assert.deepEqual([status, isIndexed], expected, address);
    }
  }
  assert.match((await open(`/ilan/${sold.id}`)).html, /"og:title" content="Satıldı: /);
  assert.ok((await open("/robots.txt")).html.includes(`Sitemap: ${world.url}/sitemap.xml`));

  world.travel(91 * DAY);
  assert.equal((await open(records[0])).status, 404);
  assert.ok(!(await sitemap()).includes(records[0]));
});

test("a product's price page is indexed once it has a price", async (t) => {
  const { world, open, sitemap } = await startSite(t);
  for (const price of [10, 12, 14, 16, 18])
    await (await world.farmer()).ok.post("/ads", sampleAd({ title: "Salkım domates", unit: "kg", price }));

  const { html, isIndexed, item } = await open("/fiyatlar/domates");
  assert.ok(isIndexed && (await sitemap()).includes("/fiyatlar/domates"));
  assert.ok(html.includes("<strong>14 ₺/kg</strong>"));
  assert.deepEqual([item.offers.lowPrice, item.offers.highPrice], [12, 16]);
});

test("a large section of the sitemap is split, and each record is in one file", async (t) => {
  const { world, open, locations, sitemap } = await startSite(t);
  const farmer = await world.farmer();
  // The size of a section is estimated from the ids that begin with 80.
  const ids = Array.from({ length: 24 }, (_, index) => (index < 20 ? "80" : "f0") + randomUUID().slice(2));
  for (const id of ids) await farmer.ok.post("/ads", sampleAd({ id }));

  assert.equal((await locations("/sitemap.xml")).filter((file) => file.includes("ilan")).length, 16);
  assert.deepEqual(
    (await sitemap()).filter((path) => path.startsWith("/ilan/")).sort(),
    ids.map((id) => `/ilan/${id}`).sort(),
  );
  for (const file of ["ilan", "ilan-zz", "constructor"])
    assert.equal((await open(`/sitemap-${file}.xml`)).status, 404);
});
