import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { readAdPrice, readAdQuantity } from "../adFields.js";
import { formatLiraAmount, formatLira, readLira, toKurus } from "../money.js";
import { adChangesSchema } from "../schemas/ad.js";
import { check } from "../schemas/check.js";
import { UNIT_NAMES, UNITS } from "../units.js";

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
    "45,- TL": 45,
    "\u202a45\u202c": 45,
    "135 bin": 135_000,
    "135BİN TL": 135_000,
    "2,5 milyon": 2_500_000,
    "1,005 bin": 1005,
    "1 milyon 250 bin lira": 1_250_000,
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
    "1 milyon 250": /anlaşılamadı/,
    "2,5 milyon 300 bin": /anlaşılamadı/,
    "3 bin 5000": /anlaşılamadı/,
    "15-20 bin": /anlaşılamadı/,
    "11 milyon": /en çok 10\.000\.000 ₺/,
    "10³": /rakam/,
    "18 TL/gr": /rakam/,
    "45 $": /rakam/,
    "1e3": /rakam/,
    TL: /rakam/,
  };
  for (const [typed, cause] of Object.entries(causes)) assert.match(readAdPrice(typed).problem, cause, typed);
  assert.match(readAdPrice(12.505).problem, /en çok 2 basamak/);
  assert.match(readAdPrice("9".repeat(400)).problem, /en çok/);
});

test("a page of text in a price is refused unread", () => {
  assert.match(check(adChangesSchema, { price: "1 ".repeat(1000) }).fields.price, /çok uzun/);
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
    (lira) => `\u202a${formatLiraAmount(lira)}\u202c\u3164TL\ufe0f`,
    (lira) => `${(lira / 1e3).toFixed(5).replace(".", ",")} bin`,
    (lira) => `${(lira / 1e6).toFixed(8).replace(".", ",")} milyon TL`,
    (lira) =>
      `${Math.floor(lira / 1e6)} milyon ${Math.floor(lira / 1e3) % 1e3} bin ${(lira % 1e3).toFixed(2)}`,
  ];
  fc.assert(
    fc.property(anyPrice, fc.constantFrom(...spellings), (lira, spell) =>
      assert.deepEqual(readAdPrice(spell(lira)), { value: lira }),
    ),
    SEEDED,
  );
});

test("a unit typed beside an amount must be the chosen one", () => {
  const read = (ad) => check(adChangesSchema, ad);
  for (const price of ["18,75 TL/kg", "18,75₺ / KG", "18,75/kilo", "Kilosu 18,75 lira"])
    assert.equal(read({ price, unit: "kg" }).value.price, 18.75, price);
  assert.match(read({ price: "18,75 TL/kg" }).fields.price, /Birim ayrıca/);

  const anyUnit = fc.constantFrom(...UNITS);
  fc.assert(
    fc.property(anyPrice, anyUnit, anyUnit, (amount, typed, unit) => {
      const name = UNIT_NAMES[typed];
      const { value, fields } = read({
        price: `${formatLira(amount)}/${name}`,
        quantity: `${formatLiraAmount(amount)} ${name}`,
        unit,
      });
      if (typed === unit) return assert.deepEqual(value, { price: amount, quantity: amount, unit });
      return assert.ok(
        [fields.price, fields.quantity].every((message) => message.includes(`“${name}” yazdınız`)),
      );
    }),
    { ...SEEDED, numRuns: 500 },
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

test("two cells pasted into one field are refused, not joined", () => {
  for (const typed of ["120\n150", "120\r\n150", "120\t150", "12 \n 500 TL"])
    assert.match(readLira(typed).problem, /tek sayı/, JSON.stringify(typed));
  assert.equal(readLira("120\n").value, 120);
});
