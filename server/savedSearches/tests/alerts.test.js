import assert from "node:assert/strict";
import { test } from "node:test";

import { SAVED_SEARCH_LIMITS } from "@tarim-agi/rules/limits";
import { districtOf } from "@tarim-agi/rules/places";
import { MINUTE } from "@tarim-agi/rules/time";

import { publishAds } from "#server/ads/actions.js";
import { hideAds, restoreAds } from "#server/ads/hiding.js";
import { findAd } from "#server/ads/queries.js";
import { publishEach } from "#server/ads/tests/support.js";
import { findSearchesToCheck } from "#server/savedSearches/matching.js";
import { REVERSE_INDEX } from "#server/savedSearches/reverseIndex.js";
import { rebuildIfStale } from "#server/search/rebuild.js";
import { forgetVersions } from "#server/search/rebuildQueries.js";
import { KUMLUCA, place, sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const PATH = "/me/saved-searches";
const BOLU = place(14, "Merkez");
const FATIH = place(34, "Fatih").districtId;

const save = (user, filters) => user.ok.post(PATH, { filters });
const potatoes = (more) => ({
  title: "Agria patates",
  categoryId: 3,
  price: 9000,
  quantity: 25,
  ...BOLU,
  ...more,
});

const inbox = async (user) =>
  (await user.all("/notifications")).filter((each) => each.kind === "new_ad_for_search");
const toldOf = async (user) => (await inbox(user)).map(({ targetId }) => targetId).sort();

test("a search is saved once, as its parameters, for its owner alone", async (t) => {
  const world = await startWorld(t);
  const [buyer, other] = [await world.member(), await world.member()];
  const typed = { q: " Patates ", max: "12,50", terms: "ships,organic", radius: "300", nearDistrict: FATIH };

  const first = await buyer.post(PATH, { filters: { ...typed, near: "41.01,28.97", category: "", page: 2 } });
  const filters = { q: "Patates", max: 12.5, terms: "organic,ships", radius: 300, nearDistrict: FATIH };
  assert.deepEqual([first.status, first.body.filters], [201, filters]);
  const again = await buyer.post(PATH, { filters: { ...filters, q: "patates", sort: "price_asc" } });
  assert.deepEqual([again.status, again.body], [200, first.body]);

  // prettier-ignore
  for (const filters of [
    undefined, "patates", { q: "%" }, { q: ["a"] }, { product: "yok" }, { min: 5, max: 4 }, { owner: other.id },
    { radius: 50 }, { radius: 50, near: "41.01,28.97" }, { radius: 50, nearDistrict: 1e6 },
  ])
    assert.equal((await buyer.post(PATH, { filters })).status, 422, JSON.stringify(filters));
  assert.equal((await other.post(PATH, first.body)).status, 422);
  await other.ok.delete(`${PATH}/${first.body.id}`);
  assert.deepEqual([await buyer.all(PATH), await other.all(PATH)], [[first.body], []]);

  const provinces = Array.from({ length: SAVED_SEARCH_LIMITS.perAccount + 2 }, (_, index) => index + 1);
  const tries = await Promise.all(provinces.map((province) => buyer.post(PATH, { filters: { province } })));
  assert.equal(tries.filter(({ body }) => body.code === "saved_search_limit").length, 3);
  await buyer.ok.delete(`${PATH}/${first.body.id}`);
  assert.equal((await buyer.post(PATH, { filters })).status, 201);
});

test("a half-typed last word is finished on request, or refused if nothing finishes it", async (t) => {
  const world = await startWorld(t);
  const buyer = await world.member();
  await publishEach(await world.farmer(), [
    { title: "Zırtlangoz, taze" },
    { title: "Kara lahana, Doma marka" },
  ]);
  const saveTyped = (filters) => buyer.post(PATH, { filters, finishLastWord: true });

  // prettier-ignore
  for (const [q, saved = q] of [
    ["patat", "Patates"], ["20 ton patat", "20 ton Patates"], ["patates niğd", "patates Niğde"], ["elma fiy", "elma"],
    ["bal"], ["domatez"], ["doma"], ["zırtlangoz"], ["xqzwk"], ["traktör 2015"],
  ])
    assert.equal((await saveTyped({ q })).body.filters.q, saved);
  assert.equal((await saveTyped({ q: "patat", exact: true })).body.filters.q, "patat");
  assert.equal((await saveTyped({ q: "zırtlan" })).body.code, "unfinished_word");
});

const LOTS = {
  wanted: potatoes({ terms: ["delivers"] }),
  small: potatoes({ price: 8, unit: "kg", quantity: 300 }),
  sacks: potatoes({
    title: "Gumpir",
    price: 500,
    unit: "sack",
    pack: { amount: 25, unit: "kg" },
    quantity: 900,
  }),
  far: potatoes(KUMLUCA),
  mention: { title: "Kuru soğan", categoryId: 3, description: "Patates ile takas da yapılır, depodan." },
  machine: { title: "Patates sökme makinesi", categoryId: 15, unit: "piece", price: 90_000 },
  honey: { title: "Süzme çam balı", categoryId: 10, unit: "kg", price: 600 },
  straw: { title: "Saman balyası", categoryId: 12, unit: "bale", price: 90 },
};

// prettier-ignore
const SEARCHES = [
  {}, { q: "patates" }, { q: "PATATESLER" }, { q: "patatez" }, { q: "patatez", exact: true }, { q: "bolu patates" },
  { q: "20 ton patates" }, { q: "sebze" }, { q: "bal" }, { q: "satılık" }, { q: "takas" }, { product: "patates" },
  { category: 3, province: 14 }, { district: KUMLUCA.districtId }, { terms: "delivers" }, { min: 600, max: 9000 },
  { q: "patates", per: "kg", max: 10 }, { q: "patates", per: "auto", min: 9 },
  { q: "agria patates", category: 3, province: 14, district: BOLU.districtId },
  { q: "patates", minKg: 20_000, radius: 300, nearDistrict: FATIH },
];

test("a saved search tells of exactly the new ads that its list has above the divider", async (t) => {
  const world = await startWorld(t);
  const [buyer, farmer] = [await world.member(), await world.farmer()];
  const { db } = world.context;
  const earlier = await publishEach(farmer, [potatoes()]);
  const counts = [];

  for (const filters of [...SEARCHES, { q: "patat" }]) {
    const { id } = await save(buyer, filters);
    await world.runJob("match-saved-searches");
    assert.deepEqual(await toldOf(buyer), [], "what was there before is no news");
    const ids = await publishEach(farmer, Object.values(LOTS));
    await world.runJob("match-saved-searches");

    const { lat, lng } = districtOf(FATIH);
    const listed = await buyer.all(`/ads?${new URLSearchParams({ ...filters, near: `${lat},${lng}` })}`);
    const above = listed.filter((ad) => !ad.isMention && !earlier.includes(ad.id)).map((ad) => ad.id);
    assert.deepEqual(
      await toldOf(buyer),
      SEARCHES.includes(filters) ? above.sort() : [],
      JSON.stringify(filters),
    );
    counts.push(above.length);

    await buyer.ok.delete(`${PATH}/${id}`);
    await db.deleteFrom("notices").execute();
    await db.deleteFrom("ads").where("id", "in", ids).execute();
  }
  assert.deepEqual(counts, [8, 4, 4, 4, 0, 3, 3, 5, 1, 8, 1, 4, 3, 1, 1, 3, 3, 3, 2, 2, 4]);
});

test("matching reads only the searches that could match, also after a rebuild", async (t) => {
  const world = await startWorld(t);
  const buyer = await world.member();
  const { db } = world.context;
  const could = [{ q: "patates" }, { province: 14 }, { nearDistrict: FATIH, q: "patates", radius: 300 }];
  // prettier-ignore
  const couldNot = [
    { q: "soğan" }, { q: "konya patates" }, { q: "patates", province: 42 }, { category: 4 }, { q: "tohumluk patates" },
    { q: "patates", radius: 50, nearDistrict: FATIH }, { q: "kızartmalık patates" }, { product: "elma" },
  ];
  for (const filters of [...could, ...couldNot]) await save(buyer, filters);
  const [id] = await publishEach(await world.farmer(), [potatoes()]);

  // As after a restore into a release whose catalogue lacks one of the products.
  const dropped = { filters: JSON.stringify({ product: "kalkan-urun" }) };
  await db.updateTable("savedSearches").set(dropped).where("filters", "like", "%elma%").execute();
  await db.deleteFrom(REVERSE_INDEX.table).execute();
  await forgetVersions(db);
  await rebuildIfStale(world.context, REVERSE_INDEX);

  const read = await findSearchesToCheck(db, await findAd(db, id));
  assert.deepEqual(read.map(([filters]) => filters).sort(), could.map((each) => JSON.stringify(each)).sort());
  await Promise.all([world.runJob("match-saved-searches"), world.runJob("match-saved-searches")]);
  assert.deepEqual(await toldOf(buyer), [id]);
});

test("45 ads at once are one push, and blocks, hiding and deletion hold", async (t) => {
  const world = await startWorld(t);
  const [buyer, blocker, farmer] = [await world.member(), await world.member(), await world.farmer()];
  for (const user of [buyer, blocker, farmer]) await save(user, { q: "patates" });
  await blocker.ok.put(`/me/blocks/${farmer.id}`);
  const pushes = async () => (await inbox(buyer)).filter(({ push }) => push).length;

  const lots = Array(48).fill(sampleAd(potatoes()));
  const [sold, deleted, hidden, ...ids] = await publishAds(world.context, farmer, lots);
  await farmer.ok.post(`/ads/${sold}/sold`);
  await farmer.ok.delete(`/ads/${deleted}`);
  await hideAds(world.context, { ownerId: farmer.id, id: hidden }, "reports");
  await world.runJob("match-saved-searches");
  assert.deepEqual([await toldOf(buyer), await pushes()], [ids.toSorted(), 1]);
  await blocker.ok.delete(`/me/blocks/${farmer.id}`);
  assert.deepEqual([await toldOf(blocker), await toldOf(farmer)], [[], []]);

  world.travel(10 * MINUTE);
  const [next] = await publishEach(farmer, [potatoes()]);
  await world.runJob("match-saved-searches");
  assert.equal(await pushes(), 2);

  await hideAds(world.context, { ownerId: farmer.id }, "moderator");
  assert.deepEqual(await toldOf(buyer), []);
  await restoreAds(world.context, { ownerId: farmer.id }, "moderator");
  await farmer.ok.delete(`/ads/${next}`);
  assert.deepEqual(await toldOf(buyer), ids.toSorted());
});
