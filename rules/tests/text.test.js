import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { DISTRICTS, districtsIn, PROVINCES } from "../places.js";
import { adChangesSchema } from "../schemas/ad.js";
import { check } from "../schemas/check.js";
import { countCharacters, fold, searchTerms, tidyLine, tidyText } from "../text.js";

test("folding ignores case and Turkish diacritics", () => {
  assert.equal(fold("İncir ISPANAK ıspanak Buğday ÇÖŞÜ kâğıt"), "incir ispanak ispanak bugday cosu kagit");
});

test("words from three letters match beginnings, and punctuation is no word", () => {
  assert.deepEqual(searchTerms("UN domat Konya'dan"), [
    { word: "un", isPrefix: false },
    { word: "domat", isPrefix: true },
    { word: "konya", isPrefix: true },
  ]);
  assert.deepEqual(searchTerms('% "'), []);
});

test("length counts what a reader sees", () => {
  assert.equal(countCharacters(tidyLine("  g\u0306 \u200b 👩‍🌾 ")), 3);
});

const invisible = fc.constantFrom(
  ..." \n\u3164\u2800\u115f\uffa0\u200d\u200c\ufe0f\u034f\u180e\u0301\u{e0041}",
);

test("text that draws nothing is empty", () => {
  fc.assert(
    fc.property(fc.string({ unit: invisible }), (typed) => assert.equal(tidyText(typed), "")),
    { seed: 42, numRuns: 1000 },
  );
});

test("blank characters do not make a title long enough", () => {
  const problemOf = (title) => check(adChangesSchema, { title }).fields.title;
  for (const blank of ["\u3164", "\u2800"]) {
    assert.match(problemOf(blank.repeat(8)), /başlık yazın/);
    assert.match(problemOf(`a${blank.repeat(8)}b`), /En az 5 karakter/);
  }
});

test("a stack of accents is cut, and what scripts and emoji need stays", () => {
  assert.equal(tidyText(`Ali${"\u0301".repeat(300)}`), `Alí${"\u0301".repeat(5)}`);
  const whole =
    "Nguyễn हिंदी می\u200cخواهم 👨‍👩‍👧 ❤️‍🔥 1️⃣ 🇹🇷 🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}";
  assert.equal(tidyText(whole), whole);
});

test("tidy text stays as it is when tidied again, and can be stored", () => {
  const unit = fc.oneof(fc.string({ unit: "binary", maxLength: 1 }), invisible, fc.constantFrom("a", "🏴"));
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      const tidy = tidyText(typed);
      assert.equal(tidyText(tidy), tidy);
      assert.ok(tidy.isWellFormed() && !tidy.includes("\0"));
    }),
    { seed: 42, numRuns: 2000 },
  );
});

test("all provinces and districts are there, in Turkish order", () => {
  assert.deepEqual([PROVINCES.length, DISTRICTS.length, districtsIn(42).length], [81, 973, 31]);
  const names = PROVINCES.map(({ name }) => name).join(" ");
  for (const run of ["Çorum Denizli", "Iğdır Isparta İstanbul İzmir", "Sivas Şanlıurfa"])
    assert.ok(names.includes(run), run);
});
