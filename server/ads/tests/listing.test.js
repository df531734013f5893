import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { distanceKm } from "@tarim-agi/rules/distance";
import { districtOf, districtsIn } from "@tarim-agi/rules/places";
import { DAY } from "@tarim-agi/rules/time";
import fc from "fast-check";

import { insertAds } from "#server/ads/queries.js";
import { toAdColumns } from "#server/ads/records.js";
import { pageToken } from "#server/platform/paging.js";
import { atomically } from "#server/platform/transactions.js";
import { startWorld } from "#server/testing/world.js";

const PRODUCTS = ["domates", "elma", "susam"];
const WORDS = [...PRODUCTS, "ambalajlı", "sertifikalı"];

// What is typed, and the words that a match has. Ads that sell the first of them come first.
const SEARCHES = {
  domates: ["domates"],
  "satılık domatesler": ["domates"],
  domate: ["domates"],
  "sertifikalı elma": ["elma", "sertifikalı"],
  ambalajlı: ["ambalajlı"],
  lavanta: ["lavanta"],
  teslim: ["teslim"],
  satılık: [],
};

const PLACES = [42, 6, 65].flatMap((province) => districtsIn(province).slice(0, 4));
const PRICES = [0.5, 12, 12.5, 18, 12_000, 12_500];

const anyAd = fc.record({
  title: fc.constantFrom(...PRODUCTS),
  words: fc.subarray(WORDS, { maxLength: 3 }),
  place: fc.constantFrom(...PLACES),
  categoryId: fc.constantFrom(1, 3, 4),
  price: fc.constantFrom(...PRICES),
  unit: fc.constantFrom("kg", "ton", "crate"),
  quantity: fc.constantFrom(null, 0.5, 20, 300, 20_000),
  terms: fc.subarray(["organic", "delivers", "forRent"]),
  fate: fc.constantFrom(...Array(7).fill("listed"), "sold", "hidden", "expired"),
  seller: fc.nat(2),
});

const sometimes = (...values) => fc.oneof(fc.constant(""), fc.constant(""), fc.constantFrom(...values));

const anyQuery = (sellers) =>
  fc.record({
    province: sometimes(42, 6, 1),
    district: fc.oneof(fc.constant(""), sometimes(...PLACES.map(({ id }) => id))),
    category: sometimes(1, 3),
    min: sometimes(0, 12, 12.5),
    max: sometimes(12.5, 18, 12_000),
    per: sometimes("kg"),
    radius: sometimes(30, 250, 700, 2000),
    minKg: sometimes(300, 20_000),
    terms: sometimes("organic", "forRent,delivers"),
    q: fc.constantFrom("", "", "", ...Object.keys(SEARCHES)),
    product: fc.oneof(fc.constant(""), sometimes(...PRODUCTS)),
    owner: fc.oneof(fc.constant(""), sometimes(...sellers)),
    sort: fc.constantFrom("newest", "price_asc", "price_desc", "nearest"),
    near: fc.constantFrom("37.87,32.49", "38.5,43.4", "-10,100"),
  });

/** What a list should hold, worked out in the plainest way from ads that are oldest first. */
function expectedOf(ads, query) {
  const { province, district, category, min, max, per, q, product, owner, sort, near, radius, minKg } = query;
  const terms = query.terms.split(",").filter(Boolean);
  const kilogramsOf = (ad) => ad.quantity * ({ kg: 1, ton: 1000 }[ad.unit] ?? 0);
  const [lat, lng] = near.split(",").map(Number);
  const priceOf = (ad) => (per && ad.unit === "ton" ? ad.price / 1000 : ad.price);
  const kmTo = (ad) => distanceKm({ lat, lng }, districtOf(ad.place.id));
  const sought = SEARCHES[q] ?? [];
  const fits = (wanted, actual) => wanted === "" || wanted === actual;

  const found = ads
    .filter((ad) => ad.fate === "listed" && fits(owner, ad.ownerId) && fits(category, ad.categoryId))
    .filter((ad) => kmTo(ad) <= (radius || Infinity) && kilogramsOf(ad) >= (minKg || 0))
    .filter((ad) => terms.every((term) => ad.terms.includes(term)))
    .filter((ad) => fits(province, ad.place.provinceId) && fits(district, ad.place.id))
    .filter(
      (ad) => !(per && ad.unit === "crate") && priceOf(ad) >= (min || 0) && priceOf(ad) <= (max || Infinity),
    )
    .filter(
      (ad) => fits(product, ad.title) && sought.every((word) => [ad.title, ...ad.words].includes(word)),
    );
  const cheapestFirst = found.toSorted((a, b) => priceOf(a) - priceOf(b));
  const sorted = {
    newest: found.toReversed(),
    price_asc: cheapestFirst,
    price_desc: cheapestFirst.toReversed(),
    nearest: found.toReversed().sort((a, b) => kmTo(a) - kmTo(b)),
  };
  const isMention = (ad) => PRODUCTS.includes(sought[0]) && ad.title !== sought[0];
  return sorted[sort].sort((a, b) => isMention(a) - isMention(b)).map(({ id }) => id);
}

/** Stores ads directly, since no seller may have this many. */
async function stock(world, sellers, count) {
  const ads = fc.sample(anyAd, { numRuns: count, seed: 3 }).map((ad, index) => ({
    ...ad,
    id: randomUUID(),
    ownerId: sellers[ad.seller],
    words: [...ad.words, index % 20 === 0 ? "lavanta" : "teslim"],
  }));
  await atomically(world.context, async ({ db, now }) => {
    for (const { id, ownerId, words, place, fate, ...content } of ads) {
      const where = { provinceId: place.provinceId, districtId: place.id };
      const row = {
        id,
        ownerId,
        ...toAdColumns({ ...content, ...where, productId: content.title, description: words.join(", ") }),
        state: fate === "sold" ? "sold" : "active",
        hiddenBy: fate === "hidden" ? 1 : 0,
        createdAt: now(),
        publishedAt: now(),
        updatedAt: now() - (fate === "expired" ? 91 * DAY : 0),
      };
      await insertAds(db, [row]);
    }
  });
  return ads;
}

test("every filter, sort and page agrees with a plain reading of the rules", async (t) => {
  const world = await startWorld(t, { settings: { RATE_LIMITS: "off" } });
  const sellers = [(await world.farmer()).id, (await world.farmer()).id, (await world.farmer()).id];
  const ads = await stock(world, sellers, 1600);
  const idsIn = (items) => items.map(({ id }) => id);

  const agrees = async (query, page) => {
    const expected = expectedOf(ads, query);
    const parameters = new URLSearchParams(query);
    const numbered = await world.visitor.ok.get(`/ads?${parameters}&page=${page}`);
    const { count, countIsCapped } = await world.visitor.ok.get(`/ads/summary?${parameters}`);
    const all = await world.visitor.all(`/ads?${parameters}`);
    assert.deepEqual(idsIn(all), expected);
    const [first] = SEARCHES[query.q] ?? [];
    if (PRODUCTS.includes(first)) assert.ok(all.every((ad) => ad.isMention === (ad.title !== first)));
    assert.deepEqual(idsIn(numbered.items), expected.slice((page - 1) * 20, page * 20));
    assert.deepEqual([count, countIsCapped], [Math.min(expected.length, 1000), expected.length > 1000]);
  };
  const property = fc.asyncProperty(anyQuery(sellers), fc.integer({ min: 1, max: 8 }), agrees);
  await fc.assert(property, { seed: 1, numRuns: 80, endOnFailure: true });
  // More matches than a search by price samples, many of them at the same price.
  const unfiltered = Object.fromEntries(
    Object.keys(fc.sample(anyQuery(sellers), 1)[0]).map((name) => [name, ""]),
  );
  for (const sort of ["price_asc", "price_desc"])
    await agrees({ ...unfiltered, q: "teslim", near: "0,0", sort }, 1);
  await world.runJob("warn-of-expiry");
  await fc.assert(property, { seed: 2, numRuns: 30, endOnFailure: true });
});

test("a page that names no position is refused", async (t) => {
  const { visitor } = await startWorld(t);
  const nearest = "sort=nearest&near=37.87,32.49";
  for (const query of [
    "page=501",
    `${nearest}&page=51`,
    `page=${pageToken(["a"])}`,
    `page=${pageToken([2, 1])}`,
    `${nearest}&page=${pageToken([0, 1, 1])}`,
  ]) {
    assert.deepEqual(Object.keys((await visitor.get(`/ads?${query}`)).body.fields), ["page"]);
  }
});

test("a radius, a least quantity or a term that cannot be read is refused by name", async (t) => {
  const { visitor } = await startWorld(t);
  for (const [query, field] of [
    ["radius=300", "near"],
    ["radius=0&near=41,29", "radius"],
    ["radius=2001&near=41,29", "radius"],
    ["minKg=-1", "minKg"],
    ["minKg=20+ton", "minKg"],
    ["terms=organic,cheap", "terms"],
  ]) {
    for (const path of ["/ads", "/ads/summary", "/ads/suggestions"])
      assert.deepEqual(Object.keys((await visitor.get(`${path}?${query}`)).body.fields), [field], query);
  }
});
