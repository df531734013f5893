import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { readAdPrice, readAdQuantity } from "../adFields.js";
import { formatLiraAmount, formatLira, readLira, toKurus } from "../money.js";

const SEEDED = { seed: 42, numRuns: 2000 };
const anyPrice = fc.integer({ min: 1, max: 1_000_000_000 }).map((kurus) => kurus / 100);

test("prices are read the Turkish way", () => {
  const readings = {
    "2,4": 2.4,
    "12.50": 12.5,
    "12.500": 12500,
    "1.250,50": 1250.5,
    "1 250": 1250,
    "1\u00a0250,5": 1250.5,
    "45 TL": 45,
    "₺45": 45,
    "45tl": 45,
    "45 lira": 45,
    " 18,50 ₺ ": 18.5,
    ",5": 0.5,
    "45,": 45,
    "1,250.50": 1250.5,
    "10.000.000": 10_000_000,
  };
  for (const [typed, value] of Object.entries(readings))
    assert.deepEqual(readAdPrice(typed), { value }, typed);
});

test("a price that cannot be read names its cause", () => {
  const causes = {
    "1.2.3": /yanlış yerde/,
    "1250.500": /yanlış yerde/,
    "12 50": /yanlış yerde/,
    "12,505": /en çok 2 basamak/,
    "0.500": /en çok 2 basamak/,
    0: /sıfırdan büyük/,
    "10.000.000,01": /en çok 10\.000\.000 ₺/,
    "-5": /Eksi/,
    "15 bin": /rakam/,
    "1e3": /rakam/,
    TL: /rakam/,
  };
  for (const [typed, cause] of Object.entries(causes)) assert.match(readAdPrice(typed).problem, cause, typed);
  assert.match(readAdPrice(12.505).problem, /en çok 2 basamak/);
  assert.match(readAdPrice("9".repeat(400)).problem, /en çok/);
});

test("quantities take three decimals", () => {
  assert.deepEqual(
    ["1,125", "1.125", "0.125"].map((typed) => readAdQuantity(typed).value),
    [1.125, 1125, 0.125],
  );
});

test("prices show kuruş only where there are some", () => {
  assert.deepEqual([13500, 18.5, 0.05].map(formatLira), ["13.500 ₺", "18,50 ₺", "0,05 ₺"]);
});

test("every price reads back from each way of writing it", () => {
  const spellings = [
    formatLiraAmount,
    formatLira,
    String,
    (lira) => lira,
    (lira) => `${formatLiraAmount(lira).replaceAll(".", " ")} TL`,
    (lira) => lira.toFixed(2).replace(".", ","),
  ];
  fc.assert(
    fc.property(anyPrice, fc.constantFrom(...spellings), (lira, spell) =>
      assert.deepEqual(readAdPrice(spell(lira)), { value: lira }),
    ),
    SEEDED,
  );
});

test("whatever is typed gives a message, or whole kuruş made of the typed digits", () => {
  const significant = (text) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0011259.., ₺-"), maxLength: 11 }), (typed) => {
      const { value, problem } = readLira(typed);
      if (problem) return assert.equal(value, undefined);
      assert.equal(toKurus(value) / 100, value);
      return assert.equal(significant(String(toKurus(value))), significant(typed));
    }),
    SEEDED,
  );
});
