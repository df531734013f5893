import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { LISTED_PRODUCTS } from "../catalogue/products.js";
import { namesOtherProduct, readProduct } from "../search/documents.js";
import { fold } from "../text.js";

const TITLES = {
  "endings and softened consonants": {
    "Ankara armudu": "armut",
    "Amasya elması": "elma",
    "Gebe düveler": "duve",
    "Traktörümü satıyorum": "traktor",
    "Küçük balya": null,
  },
  "joined and split words": {
    "Kuş konmaz": "kuskonmaz",
    "antepfıstığı boz": "antep-fistigi",
    salkımdomates: "domates",
    "Bal kabakları": "bal-kabagi",
  },
  "other names, and varieties alone": {
    "Taze banadura": "domates",
    "John Deere 5075": "traktor",
    "Fernor 2026 mahsulü": "ceviz",
    "Limuzin tosun": "tosun",
    "Düve belçika mavisi": "duve",
    "New Holland balya makinası": "balya-makinesi",
  },
  misspellings: {
    Portokal: "portakal",
    gabak: "kabak",
    "hindstan cevizi": "hindistan-cevizi",
    "arpa samnı": "saman",
    "Havuz filtresi": null,
  },
  "a wholesale market's forms": {
    "Erik (Papaz)": "erik",
    "Lahana (Kırmızı)": "kirmizi-lahana",
    "SOĞAN TAZE": "taze-sogan",
    "Turp (Fındık)": "turp",
    "Şeftali (Nektarin)": "nektarin",
    "Y.Dünya": "yenidunya",
  },
  "the thing, not what describes it": {
    "Kekik balı": "bal",
    "Süt keçisi": "keci",
    "Kiraz domates": "domates",
    "Kuru kayısı çekirdeği": "kayisi-cekirdegi",
    "Ceviz kırma makinesi": null,
    "Traktör koltuğu": "yedek-parca",
    "Elma armut için kasa": "kasa",
    "Arpa ekili tarla": "tarla",
    "Bol süt veren inek": "inek",
    "Serada yetişmiş çilek": "cilek",
    "50 çuval soğan": "sogan",
    "Fiat 480 ve römork": "traktor",
  },
  "seed, seedlings and saplings": {
    "Biber, patlıcan fidesi": "biber-fidesi",
    "Buğday tohumluk": "bugday-tohumu",
    "Marul fidanı": "marul-fidesi",
    "Ata tohumu karpuz": "karpuz",
  },
};

for (const [kind, titles] of Object.entries(TITLES)) {
  test(`a title's product: ${kind}`, () => {
    const read = Object.fromEntries(Object.keys(titles).map((title) => [title, readProduct(title)]));
    assert.deepEqual(read, titles);
  });
}

test("the ad's category settles what the title leaves open, and no more", () => {
  const read = (title, categoryId) => readProduct(title, { categoryId });
  assert.equal(read("Aydın inciri", 4), "incir");
  assert.equal(read("Aydın inciri", 5), "kuru-incir");
  assert.equal(read("Tüplü Fernor", 13), "ceviz-fidani");
  assert.equal(read("Elma bahçesi", 4), "elma");
  assert.equal(read("Elma bahçesi", 17), "bahce");
  assert.equal(read("Biber fidesi", 3), "biber-fidesi");
  assert.equal(read("Kavun", 15), "kavun");
});

test("a seller may choose any product that the title allows", () => {
  assert.equal(namesOtherProduct("Sofralık kiraz", "traktor"), true);
  assert.equal(namesOtherProduct("Kekik balı", "kekik"), true);
  assert.equal(namesOtherProduct("Arpa ve yulaf", "yulaf"), false);
  assert.equal(namesOtherProduct("Köy peyniri", "tulum-peyniri"), false);
  assert.equal(namesOtherProduct("Safkan angus", "tosun"), false);
  assert.equal(namesOtherProduct("Bahçemizin ürünü", "elma"), false);
});

test("capitals, Turkish letters and framing words never change a title's product", () => {
  const styles = [fold, (text) => text.toLocaleUpperCase("tr"), (text) => text.normalize("NFD")];
  const frames = ["Satılık #", "# toptan", "Üreticiden #, uygun fiyat", "# (Konya)"];
  const parts = [LISTED_PRODUCTS, styles, frames].map((choices) => fc.constantFrom(...choices));
  fc.assert(
    fc.property(
      ...parts,
      ({ id, name }, style, frame) => readProduct(style(frame.replace("#", name))) === id,
    ),
    { seed: 42, numRuns: 2000 },
  );
});
