import assert from "node:assert/strict";
import { test } from "node:test";

import { HIDDEN_BY } from "@tarim-agi/rules/hiding";
import { districtOf } from "@tarim-agi/rules/places";

import { publicPoint } from "#server/profiles/person.js";
import { updateProfile } from "#server/profiles/queries.js";
import { insertProfiles } from "#server/testing/bulkProfiles.js";
import { idsOf } from "#server/testing/client.js";
import { nearestIds, nthPlace, referenceKm } from "#server/testing/experts.js";
import { KARATAY, KUMLUCA, place } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const KONYA = { lat: 37.87, lng: 32.49 };
const TYPES = ["farmer", "expert", "member"];

const times = (length, make) => Array.from({ length }, (_item, index) => make(index));
const aroundKonya = (index) => ({ lat: 37.4 + index / 271, lng: 32 + (index % 17) / 16 });

test("people are listed in Turkish alphabetical order, and found by name", async (t) => {
  const world = await startWorld(t);
  const NAMES = ["Cuma", "Çağrı", "Hüseyin", "ılgaz", "Işık", "İbrahim", "Ozan", "Ömer", "Suna", "Şeref"];
  const names = NAMES.flatMap((name) => [name, `${name} Ak`, `${name} Öz`]);
  await insertProfiles(
    world.context.db,
    names.map((displayName) => ({ displayName, type: "member", ...KARATAY })),
  );
  await world.signUp();
  await world.farmer({ displayName: "Zeytin Bahçesi", ...KUMLUCA });
  const listed = async (query) =>
    (await world.visitor.all(`/profiles?${query}`)).map(({ displayName }) => displayName);

  assert.deepEqual(await listed(""), [...names, "Zeytin Bahçesi"]);
  assert.deepEqual(await listed("q=ISIK+oz"), ["Işık Öz"]);
  assert.deepEqual(
    await listed("q=ak"),
    NAMES.map((name) => `${name} Ak`),
  );
  assert.deepEqual(await listed("q=%25"), []);
  for (const query of ["type=farmer", "province=7", `district=${KUMLUCA.districtId}`]) {
    assert.deepEqual(await listed(query), ["Zeytin Bahçesi"]);
  }
});

test("a hidden profile leaves search, the nearby list and the map", async (t) => {
  const world = await startWorld(t);
  const { id } = await world.farmer();
  const sightings = async () => [
    (await world.visitor.all("/profiles?q=ciftlik")).length,
    (await world.visitor.all("/profiles?near=37.87,32.49")).length,
    (await world.visitor.ok.get("/profiles/pins")).count,
  ];
  assert.deepEqual(await sightings(), [1, 1, 1]);
  await updateProfile(world.context.db, id, { hiddenBy: HIDDEN_BY.deletion_request });
  assert.deepEqual(await sightings(), [0, 0, 0]);
});

test("the map's counts follow every change of type, place and point", async (t) => {
  const world = await startWorld(t);
  const [mover] = [await world.farmer(), await world.farmer(), await world.expert(), await world.member()];
  async function pinsAfter(changes) {
    await mover.ok.put("/me", changes);
    const { pins } = await world.visitor.ok.get("/profiles/pins");
    return pins.map((pin) => `${pin.provinceId}: ${pin.expertCount} of ${pin.count}`).sort();
  }

  assert.deepEqual(await pinsAfter({ theme: "dark" }), ["42: 1 of 3"]);
  assert.deepEqual(await pinsAfter({ type: "expert" }), ["42: 2 of 3"]);
  assert.deepEqual(await pinsAfter({ showExactLocation: true, ...KONYA }), ["42: 1 of 1", "42: 1 of 2"]);
  assert.deepEqual(await pinsAfter({ showExactLocation: false, ...KUMLUCA }), ["42: 1 of 2", "7: 1 of 1"]);
  assert.deepEqual(await pinsAfter({ type: "member", ...KARATAY }), ["42: 1 of 2"]);
  assert.equal((await world.visitor.ok.get("/profiles/pins?q=ciftlik")).count, 1);
  assert.equal((await world.visitor.ok.get("/profiles/pins?type=expert")).pins[0].profile.type, "expert");
});

test("Explore lists and pins the same Farmers and Experts, at every scale", async (t) => {
  const world = await startWorld(t);
  const { visitor } = world;
  const places = [
    ...times(300, (index) => nthPlace(index * 3)),
    ...times(240, (index) => ({ ...KARATAY, ...aroundKonya(index) })),
    ...times(45, () => KUMLUCA),
  ];
  const everyone = await insertProfiles(
    world.context.db,
    places.map((where, index) => ({ displayName: `Kişi ${index}`, type: TYPES[index % 3], ...where })),
  );
  const businesses = everyone.filter(({ type }) => type !== "member");
  const within = (km) => businesses.filter((profile) => referenceKm(KONYA, publicPoint(profile)) <= km);

  await t.test("order and radius agree with an independent haversine", async () => {
    for (const radius of [10, 25, 50, ""]) {
      const query = `near=37.87,32.49&radius=${radius}`;
      const expected = nearestIds(within(radius || Infinity), KONYA, publicPoint);
      assert.deepEqual(idsOf(await visitor.all(`/profiles?${query}`)), expected);
      assert.equal((await visitor.ok.get(`/profiles/pins?${query}`)).count, expected.length);
    }
    assert.deepEqual(await visitor.all("/profiles?near=37.87,32.49&type=member"), []);
  });

  await t.test("pins grow finer as the view narrows, and stay few", async () => {
    const VIEWS = { province: "-200,-85,200,85", district: "31,37,34,39", point: "32.4,37.8,32.6,37.95" };
    for (const [expected, bounds] of Object.entries(VIEWS)) {
      const { level, pins } = await visitor.ok.get(`/profiles/pins?bounds=${bounds}`);
      assert.equal(level, expected);
      assert.ok(pins.length <= 150);
      assert.equal(new Set(pins.map(({ key }) => key)).size, pins.length);
      for (const { count, profile, lat } of pins) assert.equal(profile?.lat, count === 1 ? lat : undefined);
    }
  });

  await t.test("everyone who shares a district's point is reached from its pin", async () => {
    const { pins } = await visitor.ok.get("/profiles/pins?province=7");
    const pin = pins.find(({ districtId }) => districtId === KUMLUCA.districtId);
    const people = await visitor.all(`/profiles?district=${pin.districtId}&near=${pin.lat},${pin.lng}`);
    assert.ok(pin.count >= 30);
    assert.deepEqual(
      [pin.count, pin.expertCount, pin.lat],
      [people.length, people.filter(({ type }) => type === "expert").length, districtOf(pin.districtId).lat],
    );
  });
});

test("a crowd at exact points, far from any centre, is pinned whole and in view", async (t) => {
  const { visitor, context } = await startWorld(t);
  const village = { lat: 39.5, lng: 32.32 };
  const districtOfNth = (index) => place(6, index < 160 ? "Polatlı" : index < 165 ? "Haymana" : "Bala");
  const farmer = (index) => ({
    type: "farmer",
    displayName: "Örnek",
    ...districtOfNth(index),
    ...village,
    lat: village.lat + index / 1e4,
  });
  await insertProfiles(context.db, times(166, farmer));

  const { level, pins } = await visitor.ok.get("/profiles/pins?near=39.5,32.32&radius=10");
  assert.equal(level, "district");
  assert.deepEqual(
    pins.map(({ count }) => count).sort((a, b) => a - b),
    [1, 5, 160],
  );
  assert.ok(pins.every((pin) => referenceKm(village, pin) < 3));
  assert.ok(pins.find(({ count }) => count === 1).profile);

  await t.test("a pin's list leaves out those of its district who are not in view", async () => {
    await insertProfiles(context.db, [
      { ...farmer(0), lat: 39.7 },
      { ...farmer(0), lat: null, lng: null },
    ]);
    const bounds = "bounds=32.30,39.49,32.34,39.53";
    const { districtId } = districtOfNth(0);
    const { pins } = await visitor.ok.get(`/profiles/pins?${bounds}`);
    const listed = await visitor.all(`/profiles?${bounds}&district=${districtId}&near=39.51,32.32`);
    assert.deepEqual([pins.find((pin) => pin.districtId === districtId).count, listed.length], [160, 160]);
  });
});

test("lists and pins give an expert's own word for their profession", async (t) => {
  const world = await startWorld(t);
  const expert = await world.expert({ profession: "Veteriner Hekim" });
  const professions = async () =>
    [
      ...(await world.visitor.all("/profiles")),
      ...(await world.visitor.all("/profiles?near=37.87,32.49")),
      ...(await world.visitor.ok.get("/profiles/pins")).pins.map(({ profile }) => profile),
    ].map(({ profession }) => profession);

  assert.deepEqual(await professions(), Array(3).fill("Veteriner Hekim"));
  await expert.ok.put("/me", { showExactLocation: true, ...KONYA });
  assert.deepEqual(await professions(), Array(3).fill("Veteriner Hekim"));
  await expert.ok.put("/me", { type: "member" });
  assert.deepEqual(await professions(), [null]);
});

test("a wrong radius, view or page is refused by name", async (t) => {
  const { visitor } = await startWorld(t);
  const WRONG = [
    ["/profiles?radius=10", "near"],
    ["/profiles?near=38,32&radius=0", "radius"],
    ["/profiles?near=38,32&page=abc", "page"],
    ["/profiles/pins?bounds=1,2,3", "bounds"],
    ["/profiles/pins?bounds=33,39,32,38", "bounds"],
  ];
  for (const [address, field] of WRONG) assert.ok((await visitor.get(address)).body.fields[field], address);
});
