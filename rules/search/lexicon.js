import { readRows, readWordList } from "../catalogue/dataFiles.js";
import { EXPERT_TERMS, GROUPS, LISTED_PRODUCTS, SYNONYMS } from "../catalogue/products.js";
import { DISTRICTS, PROVINCES } from "../places.js";
import { fold } from "../text.js";
import { stemsOf } from "./endings.js";

// A phrase's key is its folded words without spaces, so "bal kabağı" and "balkabağı" are one key.

const partsOf = (name) => fold(name).match(/[a-z]+|\d+/g) ?? [];

export const keyOf = (name) => partsOf(name).join("");

/** Products, groups, experts' terms and synonyms: whatever has names that stand for one another. */
export const CONCEPTS = [...LISTED_PRODUCTS, ...GROUPS, ...EXPERT_TERMS, ...SYNONYMS];

export const PLACES = [
  ...PROVINCES.map(({ id, name }) => ({ names: [name], provinceIds: [id], districts: [] })),
  ...readRows("places.txt").map(({ name, also, provinces = [] }) => ({
    names: [name, ...also],
    provinceIds: provinces.map(Number),
    districts: [],
  })),
  ...DISTRICTS.filter(({ name }) => name !== "Merkez").map((district) => ({
    names: [district.name],
    provinceIds: [],
    districts: [district],
  })),
];

/**
 * What each key means. A key may mean several things at once:
 * - `concept`, with `isNarrow` if the name leaves out the concept's group ("kuru soğan" is no "taze soğan")
 * - `variety`, the key of its first spelling, with `varietyOf`: the products that it names by itself
 * - `place`: `{ name, provinceIds, districts }`
 * - `isFraming`, `isMeasure`, `isPurpose`, `isOrdinary`: the word lists that hold it
 */
export const MEANINGS = new Map();

/** How each known word and key is written. Earlier ones are likelier to be what a misspelling meant. */
export const WRITTEN = new Map();

const phrases = [];

function define(name) {
  const key = keyOf(name);
  if (!MEANINGS.has(key)) MEANINGS.set(key, { key, varietyOf: [] });
  if (!WRITTEN.has(key)) WRITTEN.set(key, name.toLocaleLowerCase("tr"));
  if (partsOf(name).length > 1) phrases.push(name);
  return MEANINGS.get(key);
}

for (const concept of CONCEPTS) {
  for (const name of [concept.name, ...concept.otherNames]) {
    const meaning = define(name);
    meaning.concept ??= concept;
    meaning.isNarrow ??= concept.narrowNames.includes(name);
  }
}

const varietiesByProduct = new Map();

for (const product of LISTED_PRODUCTS) {
  const all = [...product.varieties, ...product.types];
  varietiesByProduct.set(product, new Set(all.map(([first]) => keyOf(first))));
  for (const spellings of all) {
    for (const meaning of spellings.map(define)) {
      meaning.variety ??= keyOf(spellings[0]);
      if (product.varieties.includes(spellings)) meaning.varietyOf.push(product);
    }
  }
}

export const hasVariety = (product, meaning) =>
  varietiesByProduct.get(product)?.has(meaning.variety) ?? false;

const WORD_LISTS = {
  framing: "isFraming",
  measures: "isMeasure",
  purpose: "isPurpose",
  ordinary: "isOrdinary",
};
for (const [list, flag] of Object.entries(WORD_LISTS)) {
  for (const name of readWordList(list)) define(name)[flag] = true;
}

for (const { names, provinceIds, districts } of PLACES) {
  for (const meaning of names.map(define)) {
    meaning.place ??= { name: names[0], provinceIds: [], districts: [] };
    meaning.place.provinceIds.push(...provinceIds);
    meaning.place.districts.push(...districts);
  }
}

function addWord(written) {
  const key = keyOf(written);
  if (!WRITTEN.has(key)) WRITTEN.set(key, written.toLocaleLowerCase("tr"));
}

const writtenWords = (name) => name.match(/\p{L}+|\d+/gu);

const possessiveRoots = (word) =>
  stemsOf(keyOf(word)).flatMap(({ root, role }) => (role === "possessive" ? [root] : []));

// The words of names are known too, but "ağacı" stays a form of "ağaç". Shorter ones go first for that.
for (const word of phrases.flatMap(writtenWords).sort((a, b) => a.length - b.length)) {
  if (!possessiveRoots(word).some((root) => WRITTEN.has(root))) addWord(word);
}

// A compound drops its last ending before it takes another: "bal kabağı", but "bal kabakları".
for (const name of phrases) {
  const parts = partsOf(name);
  const roots = possessiveRoots(parts.pop());
  const known = roots.filter((root) => WRITTEN.has(root));
  for (const root of known.length > 0 ? known : roots) {
    const key = parts.join("") + root;
    if (MEANINGS.has(key)) continue;
    MEANINGS.set(key, MEANINGS.get(keyOf(name)));
    WRITTEN.set(key, WRITTEN.get(keyOf(name)));
  }
}

/** Two-word names with the first word cut to its initial, as in "Y.Dünya". Null where several fit. */
export const ABBREVIATIONS = new Map();

for (const name of phrases) {
  const [first, second, third] = partsOf(name);
  const meaning = MEANINGS.get(keyOf(name));
  if (third || !(meaning.concept || meaning.variety)) continue;
  for (const { root } of stemsOf(second).filter(({ role }) => role !== "case")) {
    const key = first[0] + root;
    ABBREVIATIONS.set(key, ABBREVIATIONS.has(key) && ABBREVIATIONS.get(key) !== meaning ? null : meaning);
  }
}

/** Each beginning of a key, with the keys that it begins. */
export const KEYS_BY_BEGINNING = new Map();

for (const key of MEANINGS.keys()) {
  for (let length = 1; length < key.length; length++) {
    const beginning = key.slice(0, length);
    if (!KEYS_BY_BEGINNING.has(beginning)) KEYS_BY_BEGINNING.set(beginning, []);
    KEYS_BY_BEGINNING.get(beginning).push(key);
  }
}

export const SPELLINGS = new Map(readWordList("spellings").map((pair) => pair.split("/").map(keyOf)));
