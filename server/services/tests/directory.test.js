import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { provinceOf } from "@tarim-agi/rules/places";

import { SERVICE_INDEX } from "#server/services/searchIndex.js";
import { indexAll, insertRows } from "#server/testing/bulkProfiles.js";
import { idsOf } from "#server/testing/client.js";
import { grantBadge, nearestIds, nthPlace, sampleService } from "#server/testing/experts.js";
import { KARATAY, KUMLUCA } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const KONYA = { lat: 37.87, lng: 32.49 };
const byOwner = ({ owner }) => owner;

/** 96 services: half of them within a few kilometres of Konya, the others all over the country. */
async function fillDirectory(world) {
  const moderator = await world.moderator();
  const services = [];
  for (let index = 0; index < 16; index += 1) {
    const exact = { showExactLocation: true, lat: 37.8 + index / 97, lng: 32.6 - (index % 6) / 23 };
    const expert = await world.expert(index % 2 ? nthPlace(index * 67) : exact);
    if (index % 3 === 0) await grantBadge(moderator, expert);
    for (let own = 0; own < 6; own += 1) {
      const content = { categoryId: 101 + (own % 2), areaProvinceIds: own < 3 ? [1, 42] : [81] };
      const title = own % 3 ? "Damla sulama projesi" : "Zeytin budaması";
      services.push(await expert.ok.post("/services", sampleService({ ...content, title })));
    }
  }
  return services;
}

test("the order agrees with an independent haversine across page borders", async (t) => {
  const world = await startWorld(t);
  const services = await fillDirectory(world);
  const FILTERS = {
    "": () => true,
    "category=102": ({ categoryId }) => categoryId === 102,
    "province=81": ({ areaProvinceIds }) => areaProvinceIds.includes(81),
    "verified=true": ({ owner }) => owner.verified,
    "verified=false": () => true,
    "q=SULAMA": ({ title }) => title.includes("sulama"),
    [`owner=${services[0].ownerId}`]: ({ ownerId }) => ownerId === services[0].ownerId,
    "category=101&province=1&verified=true&q=zeytin": ({ owner, title, areaProvinceIds }) =>
      owner.verified && title.includes("Zeytin") && areaProvinceIds.includes(1),
  };

  for (const point of [KONYA, { lat: 41.01, lng: 28.98 }, { lat: -33.87, lng: -151.21 }]) {
    for (const [filter, matches] of Object.entries(FILTERS)) {
      const listed = await world.visitor.all(`/services?near=${point.lat},${point.lng}&${filter}`);
      assert.ok(listed.length > 0, filter);
      assert.deepEqual(idsOf(listed), nearestIds(services.filter(matches), point, byOwner), filter);
    }
  }

  await t.test("numbered pages give the same order", async () => {
    for (const page of [2, 3, 5]) {
      const { items } = await world.visitor.ok.get(`/services?near=37.87,32.49&page=${page}`);
      assert.deepEqual(idsOf(items), nearestIds(services, KONYA, byOwner).slice((page - 1) * 20, page * 20));
    }
  });

  await t.test("without a point: from the chosen province's centre, or else newest first", async () => {
    const inArea = services.filter(FILTERS["province=81"]);
    assert.deepEqual(
      idsOf(await world.visitor.all("/services?province=81")),
      nearestIds(inArea, provinceOf(81), byOwner),
    );
    assert.deepEqual(idsOf(await world.visitor.all("/services")), idsOf(services).reverse());
  });

  await t.test("a nearer service between two pages repeats and skips nothing", async () => {
    const first = await world.visitor.ok.get("/services?near=37.87,32.49");
    await (await world.expert({ showExactLocation: true, ...KONYA })).ok.post("/services", sampleService());
    const rest = await world.visitor.all("/services?near=37.87,32.49", first.nextPage);
    assert.deepEqual(idsOf([...first.items, ...rest]), nearestIds(services, KONYA, byOwner));
  });

  await t.test("a word with too many matches to sort gives the same order", async () => {
    const { db } = world.context;
    const wanted = services.filter(({ title, categoryId }) => title.includes("sulama") && categoryId === 102);
    const row = await db.selectFrom("services").selectAll().where("id", "=", wanted[0].id).executeTakeFirst();
    const copies = Array.from({ length: MOST_COUNTED }, () => ({
      ...row,
      id: randomUUID(),
      categoryId: 103,
    }));
    await insertRows(db, "services", copies);
    await indexAll(db, SERVICE_INDEX);

    const listed = await world.visitor.all("/services?near=37.87,32.49&q=damla&category=102");
    assert.deepEqual(idsOf(listed), nearestIds(wanted, KONYA, byOwner));
  });
});

test("an expert's services stand together across pages, among neighbours at the same point", async (t) => {
  const world = await startWorld(t);
  const experts = [
    await world.expert({ profession: "Zooteknist" }),
    await world.expert(),
    await world.expert(),
  ];
  for (let round = 0; round < 8; round += 1)
    for (const expert of experts) await expert.ok.post("/services", sampleService());

  for (const query of ["", "near=38,32", "near=38,32&q=toprak", "category=103"]) {
    const listed = await world.visitor.all(`/services?${query}`);
    const headings = listed.filter(({ ownerId }, index) => ownerId !== listed[index - 1]?.ownerId);
    assert.deepEqual([new Set(idsOf(listed)).size, headings.length], [24, 3], query);
    assert.equal(headings.find(({ ownerId }) => ownerId === experts[0].id).owner.profession, "Zooteknist");
  }

  const newestOwner = async () => (await world.visitor.ok.get("/services")).items[0].ownerId;
  const { id } = await experts[0].ok.post("/services", sampleService());
  assert.equal(await newestOwner(), experts[0].id);
  await experts[0].ok.delete(`/services/${id}`);
  assert.equal(await newestOwner(), experts[2].id);
});

test("services follow their expert's place, and forget an exact point that is taken back", async (t) => {
  const world = await startWorld(t);
  const [mover, stayer] = [await world.expert(KUMLUCA), await world.expert(KARATAY)];
  for (const expert of [mover, stayer]) await expert.ok.post("/services", sampleService());
  const nearest = async () => (await world.visitor.all("/services?near=39.93,32.85"))[0].ownerId;

  assert.equal(await nearest(), stayer.id);
  await mover.ok.put("/me", { showExactLocation: true, lat: 39.9, lng: 32.8 });
  assert.equal(await nearest(), mover.id);
  await mover.ok.put("/me", { showExactLocation: false });
  assert.equal(await nearest(), stayer.id);
});

test("search reads the service and the expert's current name together", async (t) => {
  const world = await startWorld(t);
  const expert = await world.expert({ displayName: "Işıl Çağlar" });
  await expert.ok.post("/services", sampleService());
  const count = async (q) =>
    (await world.visitor.all(`/services?near=38,32&q=${encodeURIComponent(q)}`)).length;

  for (const q of ["ISIL", "gubre", "çağ toprak"]) assert.equal(await count(q), 1, q);
  for (const q of ["ışıl budama", "%", "a' OR 1"]) assert.equal(await count(q), 0, q);
  await expert.ok.put("/me", { displayName: "Işıl Demir" });
  assert.deepEqual([await count("çağlar"), await count("demir")], [0, 1]);

  const { id } = await expert.ok.post("/services", sampleService({ categoryId: 107 }));
  assert.equal(await count("veteriner"), 1, "the name of its category");
  await expert.ok.put(`/services/${id}`, { categoryId: 101 });
  assert.equal(await count("veteriner"), 0);
});
