import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { PRODUCTS } from "../catalogue/products.js";
import { completions } from "../search/completions.js";
import { documentTokens } from "../search/documents.js";
import { readQuery } from "../search/query.js";

const SEEDED = { seed: 42, numRuns: 500 };

// Sample content, model-written.
const RECORDS = {
  ad: {
    pear: { title: "Ankara armudu", categoryId: 4, provinceId: 16, lotKg: 30_000 },
    fewPears: { title: "Bahçeden armut", categoryId: 4, provinceId: 6, districtId: 1578, lotKg: 200 },
    pearTree: { title: "Bodur armut fidanı", categoryId: 13, provinceId: 77 },
    orange: { title: "Valensiya sıkmalık", categoryId: 4, provinceId: 33 },
    oil: { title: "Ayvalık zeytin yağı", categoryId: 6 },
    onion: { title: "Mor soğan", categoryId: 3 },
    springOnion: { title: "Yeşil soğan", categoryId: 3 },
    honey: { title: "Geven balı", categoryId: 10 },
    hay: { title: "Korunga", description: "Küçük balya, armut bahçesinin yanından.", categoryId: 12 },
    grain: { title: "Yulaf ve çavdar", categoryId: 1 },
    tractor: { title: "Con Dere 5075", categoryId: 15 },
    unlisted: { title: "Moringa yaprakları", categoryId: 16 },
    tea: { title: "Ihlamur", description: "Moringayla karışık.", categoryId: 7 },
    fieldToLet: { title: "İcarlık tarla", categoryId: 17 },
    field: { title: "Yola cephe arazi", categoryId: 17 },
  },
  service: {
    vet: {
      title: "Küçükbaş aşılama",
      profession: "Veteriner Hekim",
      name: "Hasan Er",
      categoryId: 107,
      provinceId: 58,
    },
    lab: { title: "Su ve toprak tahlili", profession: "Ziraat Teknikeri", categoryId: 103, provinceId: 42 },
  },
  profile: {
    vet: { name: "Hasan Usta", profession: "Veteriner Hekim", provinceId: 58 },
    grower: { name: "Мария Balcıoğlu", provinceId: 42 },
  },
  topic: { price: { title: "Mazot fiyatları", description: "Sığırcılık bu gidişle zor." } },
};

const meets = (tokens, terms) =>
  terms.every((term) =>
    term.some((one) =>
      one.endsWith("*") ? tokens.some((token) => token.startsWith(one.slice(0, -1))) : tokens.includes(one),
    ),
  );

/** The names of the matching records, with "|" before those that only mention the thing. */
function search(query, { kind = "ad", ...options } = {}) {
  const { terms, primary } = readQuery(query, { kind, ...options });
  const sections = [[], []];
  for (const [name, record] of Object.entries(RECORDS[kind])) {
    const tokens = documentTokens({ kind, ...record });
    if (meets(tokens, terms)) sections[meets(tokens, primary ?? []) ? 0 : 1].push(name);
  }
  return [...sections[0], ...(sections[1].length > 0 ? ["|", ...sections[1]] : [])].join(" ");
}

function searches(name, expected, options) {
  test(name, () => {
    const found = Object.fromEntries(Object.keys(expected).map((query) => [query, search(query, options)]));
    assert.deepEqual(found, expected);
  });
}

const PEARS = "pear fewPears | pearTree hay";

searches("the thing stands above its mentions", {
  armut: PEARS,
  "armut fidanları": "pearTree",
  bal: "honey",
  moringa: "unlisted | tea",
});

searches("endings, spaces, misspellings and framing words change nothing", {
  ARMUTLAR: PEARS,
  armıt: PEARS,
  amrut: PEARS,
  "satılık armut fiyatları": PEARS,
  "10 kasa armut almak istiyorum": PEARS,
  zeytinyağı: "oil",
  "john deere traktörü": "tractor",
});

searches("a group or a category finds its members, and a narrow name no more", {
  turunçgiller: "orange",
  "meyve fidanı": "pearTree",
  "Yem ve Saman": "hay",
  soğan: "onion springOnion",
  "kuru soğan": "onion | springOnion",
  çavdar: "grain",
  "portakal bal": "",
  "portakal ve armut": "pear fewPears orange | pearTree hay",
});

searches("a place is where the ad is, or where the variety is from", {
  "ankara armut": "pear fewPears",
  "Bursa'da armut": "pear",
  polatlı: "fewPears",
  "marmara armut": "pear | pearTree",
});

searches("a weight asks for a lot that large, and a sale is no lease", {
  "20 ton armut": "pear | pearTree hay",
  "satılık tarla": "field",
  "kiralık arazi": "fieldToLet",
});

searches("a half-typed last word matches beginnings", {
  armu: PEARS,
  armutl: PEARS,
  "zeytin ya": "oil",
  "armut fid": "pearTree",
  "armut fiy": PEARS,
  "armut f": PEARS,
  moring: "unlisted | tea",
});

searches("a finished query matches no beginning", { ıhlam: "", armut: PEARS }, { finished: true });
searches("an exact query is not corrected", { amrut: "", armudu: PEARS }, { exact: true });

searches(
  "experts are found by profession, work, place and name",
  {
    baytar: "vet",
    "sivas vetriner": "vet",
    "koyun aşısı": "vet",
    hasan: "vet",
    ziraatçı: "lab",
    "toprak analizi uzmanı": "lab",
  },
  { kind: "service" },
);

searches(
  "people are found by the beginning of a name",
  { usta: "vet", bal: "grower", мар: "grower", "konya veteriner": "" },
  { kind: "profile" },
);
searches(
  "a forum has no framing words of its own",
  { fiyat: "price", sığır: "price", ucuz: "" },
  { kind: "topic" },
);

test("framing words alone ask for everything, and no words for nothing", () => {
  assert.deepEqual(readQuery("satılık").terms, []);
  assert.equal(readQuery("% *").terms, null);
});

test("what was understood names the typed words of each part", () => {
  assert.deepEqual(readQuery("Polatlı'dan ucuz 2,5 ton iri soğna").understood, [
    { type: "place", label: "Polatlı", provinceId: 6, districtId: 1578, typed: "Polatlı'dan" },
    { type: "quantity", label: "2,5 ton", minKg: 2000, typed: "2,5 ton" },
    { type: "word", label: "iri", typed: "iri" },
    { type: "product", label: "Soğan", productId: "sogan", typed: "soğna", corrected: "soğan" },
  ]);
  assert.deepEqual(readQuery("hasan", { kind: "profile" }).understood, [
    { type: "word", label: "hasan", typed: "hasan" },
  ]);
});

test("completions finish the last words and keep those before", () => {
  const first = (query, options) => completions(query, options)[0];
  assert.deepEqual(first("ordu fın"), {
    type: "product",
    label: "Fındık",
    productId: "findik",
    q: "ordu Fındık",
  });
  assert.deepEqual(first("elma ıspar"), {
    type: "place",
    label: "Isparta",
    provinceId: 32,
    q: "elma Isparta",
  });
  assert.equal(first("bal kab").q, "Bal kabağı");
  assert.equal(first("hıya").q, "Salatalık");
  assert.equal(first("devec").q, "Armut (deveci)");
  assert.equal(first("portokal").q, "Portakal");
  assert.equal(first("bayt", { kind: "service" }).q, "Veteriner");
  assert.equal(completions("ka", { limit: 3 }).length, 3);
  assert.deepEqual(completions("?"), []);
});

const WORDS = [
  "satılık",
  "ve",
  "için",
  "20",
  "ton",
  "2.el",
  "(",
  ")",
  ",",
  "K.",
  "fidesi",
  "makinesi",
  "Ordu'da",
  "doma",
  "patetes",
  "constructor",
  "'",
  '"',
  "*",
];
const anyWord = fc.oneof(
  fc.constantFrom(...WORDS),
  fc.constantFrom(...PRODUCTS.map(({ name }) => name)),
  fc.string({ unit: "grapheme", maxLength: 6 }),
);
const anyText = fc.array(anyWord, { maxLength: 8 }).map((words) => words.join(" "));
const anyKind = fc.constantFrom(...Object.keys(RECORDS));

test("any text becomes plain tokens, and no term is empty", () => {
  fc.assert(
    fc.property(anyText, anyKind, (text, kind) => {
      for (const token of documentTokens({ kind, title: text, description: text, name: text }))
        assert.match(token, /^[a-z0-9]+$/);
      const { terms, primary } = readQuery(text, { kind });
      for (const term of [...(terms ?? []), ...(primary ?? [])])
        assert.match(term.join(" "), /^([a-z0-9]+\*?( |$))+$/);
      for (const { q } of completions(text, { kind })) assert.ok(q);
    }),
    SEEDED,
  );
});

test("any record is found by its own title", () => {
  fc.assert(
    fc.property(anyText, anyKind, (title, kind) =>
      meets(documentTokens({ kind, title }), readQuery(title, { kind }).terms ?? []),
    ),
    SEEDED,
  );
});
