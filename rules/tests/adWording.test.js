import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { doubtAbout } from "../adDoubts.js";
import { describePrice, factsOf, priceWithUnit } from "../adWording.js";
import { dayAt, partsOfDay, readDay } from "../days.js";

test("a price says what it buys", () => {
  const pack = (unit, amount, content) => ({ unit, pack: { amount, unit: content } });
  for (const [ad, ...expected] of [
    [{ price: 135_000, unit: "head" }, "135.000 ₺ / baş", null],
    [{ price: 14_250, unit: "ton" }, "14.250 ₺ / ton", "14,25 ₺/kg"],
    [{ price: 450, ...pack("sack", 25, "kg") }, "450 ₺ / 25 kg’lık çuval", "18 ₺/kg"],
    [{ price: 4250, ...pack("tin", 17, "litre") }, "4.250 ₺ / 17 litrelik teneke", "250 ₺/litre"],
    [{ price: 160, ...pack("box", 30, "piece") }, "160 ₺ / 30 adetlik koli", "5,33 ₺/adet"],
    [{ price: 850_000, unit: "piece", categoryId: 15 }, "850.000 ₺", null],
    [{ price: 90, unit: "piece", categoryId: 15, quantity: 400 }, "90 ₺ / adet", null],
    [
      { price: 3500, unit: "decare", categoryId: 17, terms: ["forRent"] },
      "Yıllık kira: 3.500 ₺ / dekar",
      null,
    ],
  ])
    assert.deepEqual([priceWithUnit(ad), describePrice(ad).comparable], expected);
});

test("a ready date is listed until that day begins in Türkiye", () => {
  const ad = {
    unit: "crate",
    minOrder: 10,
    readyOn: "2027-06-15",
    publishedAt: "2027-06-01T12:00:00Z",
    provinceId: 7,
    districtId: 1492,
  };
  const always = ["1 Haziran 2027", "Antalya / Kumluca"];
  const valuesAt = (moment) => factsOf(ad, Date.parse(moment)).map(({ value }) => value);
  assert.deepEqual(valuesAt("2027-06-14T20:59:00Z"), ["10 kasa", "15 Haziran 2027", ...always]);
  assert.deepEqual(valuesAt("2027-06-14T21:00:00Z"), ["10 kasa", ...always]);
});

test("a day reads the same in each spelling", () => {
  const anyDay = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2099, 0) }).map(dayAt);
  const readsBack = fc.property(anyDay, fc.constantFrom(".", "/", "-"), (day, mark) =>
    [day, partsOfDay(day).reverse().join(mark)].every((typed) => readDay(typed).value === day),
  );
  fc.assert(readsBack, { seed: 15 });
});

test("a seller is asked about an odd unit or a price ten times off, but not about what an edit leaves alone", () => {
  const known = { product: { id: "domates", units: ["kg", "ton", "crate"] }, perKg: { median: 20 } };
  const earlier = (price, unit) => ({ ...known, earlier: { price, unit, productId: "domates" } });
  for (const [ad, facts, doubt] of [
    [{ price: 199, unit: "kg" }, known, null],
    [{ price: 200, unit: "kg" }, known, "goingPrice"],
    [{ price: 20, unit: "ton" }, known, "goingPrice"],
    [{ price: 20, unit: "crate", pack: { amount: 20, unit: "kg" } }, known, "goingPrice"],
    [{ price: 400, unit: "crate" }, known, null],
    [{ price: 20, unit: "head" }, known, "unit"],
    [{ price: 135_000, unit: "kg" }, {}, "kiloPrice"],
    [{ price: 20, unit: "head" }, earlier(20, "head"), null],
    [{ price: 500, unit: "kg" }, earlier(500, "kg"), null],
    [{ price: 20, unit: "kg" }, earlier(2000, "kg"), null],
    [{ price: 185, unit: "kg" }, earlier(18.5, "kg"), "earlierPrice"],
    [{ price: 4000, unit: "crate" }, earlier(400, "crate"), "earlierPrice"],
  ])
    assert.deepEqual([ad, doubtAbout(ad, facts)], [ad, doubt]);
});
