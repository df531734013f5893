import assert from "node:assert/strict";
import { test } from "node:test";

import { isAvailableIn, slotAt, TIMES, WEEKDAYS } from "@tarim-agi/rules/hours";
import { districtsIn } from "@tarim-agi/rules/places";
import { comesTo } from "@tarim-agi/rules/serviceArea";
import { HOUR, MINUTE } from "@tarim-agi/rules/time";
import fc from "fast-check";

import { areaColumns, provincesIn } from "#server/services/area.js";
import { isAvailableAt } from "#server/services/availability.js";
import { idsOf } from "#server/testing/client.js";
import { sampleService } from "#server/testing/experts.js";
import { place } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

test("any set of provinces is read back as it was stored", () => {
  const areas = fc.subarray(Array.from({ length: 81 }, (_code, index) => index + 1));
  fc.assert(
    fc.property(areas, (area) => assert.deepEqual(provincesIn(areaColumns(area)), area)),
    { seed: 81 },
  );
});

test("the district filter agrees with the rule, for any area", async (t) => {
  const world = await startWorld(t);
  const expert = await world.expert();
  const districtIdsIn = (provinceIds) => idsOf(provinceIds.flatMap((id) => districtsIn(id).slice(0, 3)));
  const provinces = [2, 4, 42, 81];
  const areas = fc
    .subarray(provinces, { minLength: 1 })
    .chain((ids) =>
      fc.record({ areaProvinceIds: fc.constant(ids), areaDistrictIds: fc.subarray(districtIdsIn(ids)) }),
    );
  const sent = [];
  for (const area of fc.sample(areas, { seed: 42, numRuns: 20 }))
    sent.push({ ...area, id: (await expert.ok.post("/services", sampleService(area))).id });

  for (const district of districtIdsIn([...provinces, 6])) {
    const listed = await world.visitor.all(`/services?district=${district}`);
    assert.deepEqual(idsOf(listed).sort(), idsOf(sent.filter((area) => comesTo(area, district))).sort());
  }
});

test("districts narrow their own province only, and leave with it", async (t) => {
  const world = await startWorld(t);
  const expert = await world.expert();
  const [cumra, meram, ermenek] = [place(42, "Çumra"), place(42, "Meram"), place(70, "Ermenek")].map(
    ({ districtId }) => districtId,
  );
  const comes = async (district) => (await world.visitor.all(`/services?district=${district}`)).length === 1;

  const stray = await expert.post("/services", sampleService({ areaDistrictIds: [ermenek] }));
  assert.match(stray.body.fields.areaDistrictIds, /illere bağlı olmalı/);
  const { id } = await expert.ok.post(
    "/services",
    sampleService({ areaProvinceIds: [42, 70], areaDistrictIds: [cumra] }),
  );
  assert.deepEqual(await Promise.all([cumra, meram, ermenek].map(comes)), [true, false, true]);
  assert.deepEqual((await expert.ok.put(`/services/${id}`, { priceNote: "Ücretsiz" })).areaDistrictIds, [
    cumra,
  ]);
  assert.deepEqual((await expert.ok.put(`/services/${id}`, { areaProvinceIds: [70] })).areaDistrictIds, []);
});

const phone = "0532 111 22 33";

test("the rule of who takes calls agrees with its SQL, in every half hour of the week", async (t) => {
  const world = await startWorld(t);
  const expert = await world.expert({ phone });
  await expert.ok.post("/services", sampleService());
  const time = fc.constantFrom(...TIMES);
  const period = fc.record({ days: fc.subarray(WEEKDAYS, { minLength: 1 }), opens: time, closes: time });
  const experts = fc.record({
    hours: fc.option(fc.array(period, { minLength: 1, maxLength: 3 })),
    onCall: fc.nat(7).map((draw) => draw === 3),
  });

  await fc.assert(
    fc.asyncProperty(experts, fc.integer({ min: 1.7e12, max: 2e12 }), async (given, start) => {
      const profile = await expert.ok.put("/me", given);
      const moments = Array.from({ length: 7 * 48 }, (_moment, step) => start + step * 30 * MINUTE);
      const row = await world.context.db
        .selectFrom("services")
        .select(moments.map((moment, step) => isAvailableAt(moment).as(`at${step}`)))
        .executeTakeFirst();
      assert.deepEqual(
        Object.values(row).map(Boolean),
        moments.map((moment) => isAvailableIn(profile, slotAt(moment))),
      );
    }),
    { seed: 724, numRuns: 25 },
  );
});

test("availableNow follows Türkiye's clock across midnight, and an expert's changes", async (t) => {
  const world = await startWorld(t);
  const hours = [{ days: [7], opens: "22:00", closes: "02:00" }];
  const experts = {
    night: await world.expert({ phone, hours }),
    urgent: await world.expert({ phone, onCall: true }),
    silent: await world.expert({ phone }),
    numberless: await world.expert({ onCall: true }),
  };
  for (const [title, expert] of Object.entries(experts))
    await expert.ok.post("/services", sampleService({ title }));
  const available = async () =>
    (await world.visitor.all("/services?availableNow=true")).map(({ title }) => title).sort();

  // The next Sunday at 21:30 in Türkiye.
  const week = 7 * 24 * HOUR;
  world.travel(week - ((world.context.now() - Date.parse("2023-01-01T21:30+03:00")) % week));
  for (const [wait, expected] of [
    [0, ["urgent"]],
    [0.5, ["night", "urgent"]],
    [3.9, ["night", "urgent"]],
    [0.1, ["urgent"]],
  ]) {
    world.travel(wait * HOUR);
    assert.deepEqual(await available(), expected);
  }

  await experts.urgent.ok.put("/me", { onCall: false });
  const edit = { hours: [{ days: [1], opens: "2.00", closes: "24:00" }], base: { hours } };
  assert.deepEqual((await experts.night.ok.put("/me", edit)).hours, [
    { days: [1], opens: "02:00", closes: "00:00" },
  ]);
  assert.deepEqual(await available(), ["night"]);
  await experts.night.ok.put("/me", { phone: null });
  await experts.numberless.ok.put("/me", { phone });
  assert.deepEqual(await available(), ["numberless"]);

  for (const wrong of [{ days: [] }, { days: [8] }, { opens: "08:10" }, { closes: null }])
    assert.ok((await experts.night.put("/me", { hours: [{ ...hours[0], ...wrong }] })).body.fields.hours);
  await experts.night.ok.put("/me", { type: "farmer" });
  assert.equal((await world.visitor.ok.get(`/profiles/${experts.night.id}`)).hours, null);
});
