import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { readLogin } from "../login.js";
import { formatPhone, isMobile, readPhone, whatsAppLink } from "../phone.js";
import { readWebsite } from "../website.js";

test("a phone is read in every usual spelling", () => {
  for (const typed of [
    "0532 123 45 67",
    "(532) 123-4567",
    "+90 532 1234567",
    "00905321234567",
    "905321234567",
    "+90 (0532) 123.45.67",
    "\u202a+90 532 123\u201145\u201167\u202c",
    "tel:+905321234567",
    "Telefon: 0532 123 45 67",
    "https://wa.me/905321234567",
  ]) {
    assert.deepEqual(readLogin(typed), { value: "+905321234567" }, typed);
    assert.deepEqual(readPhone(typed), { value: "+905321234567" }, typed);
  }
  assert.equal(whatsAppLink("+905321234567"), "https://wa.me/905321234567");
});

test("a landline is a phone, but not a mobile", () => {
  assert.equal(isMobile(readPhone("0332 123 45 67").value), false);
  assert.match(readLogin("0332 123 45 67").problem, /cep telefonu/);
});

test("premium-rate, foreign and short numbers are refused with their cause", () => {
  const causes = {
    "0900 123 45 67": /Özel ücretli/,
    "0888 123 45 67": /Özel ücretli/,
    "+49 170 1234567": /Türkiye/,
    "532 123 45": /10 hane/,
    "0132 123 45 67": /alan kodu yok/,
  };
  for (const [typed, cause] of Object.entries(causes)) assert.match(readPhone(typed).problem, cause, typed);
});

test("a phone reads back from how it is shown, whatever invisible characters came with it", () => {
  const invisible = fc.constantFrom("", ..."\ufe0d\u3164\u2800\u200d\u200e\u2066\u034f\u061c\ufeff\u{e0041}");
  fc.assert(
    fc.property(
      fc.integer({ min: 2_000_000_000, max: 5_999_999_999 }),
      fc.infiniteStream(invisible),
      (digits, noise) => {
        const pasted = formatPhone(`+90${digits}`).replace(/(?:)/g, () => noise.next().value);
        assert.equal(readPhone(pasted).value, `+90${digits}`);
      },
    ),
    { seed: 42, numRuns: 500 },
  );
});

test("an e-mail login ignores case and spaces, without Turkish casing", () => {
  for (const typed of [
    " Info@Ciftlik.example ",
    "INFO@CIFTLIK.EXAMPLE",
    "İnfo@ciftlik.example",
    "mailto:info@ciftlik.example\ufe0f",
  ])
    assert.equal(readLogin(typed).value, "info@ciftlik.example");
  assert.match(readLogin("ınfo@ciftlik.example").problem, /Türkçe harf/);
  assert.match(readLogin("info@ciftlik").problem, /eksik/);
});

test("a website gets https, and only http(s) passes", () => {
  assert.equal(readWebsite("ciftlik.example").value, "https://ciftlik.example");
  assert.equal(readWebsite(" HTTP://Ciftlik.example/Bal?x=1 ").value, "http://ciftlik.example/Bal?x=1");
  for (const typed of [
    "javascript:alert(1)",
    "ftp://ciftlik.example",
    "https://banka.example@kotu.example",
    "çiftlik",
    "a b.example",
  ]) {
    assert.match(readWebsite(typed).problem, /internet sitesi/, typed);
  }
});
