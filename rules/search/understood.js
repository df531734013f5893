import { WRITTEN } from "./lexicon.js";

const CONCEPT_TYPES = { product: "product", group: "group", expertise: "profession" };

const indexesOf = ({ start, end }) => Array.from({ length: end - start }, (_, offset) => start + offset);

function describePlace({ name, provinceIds, districts }) {
  const part = { type: "place", label: name };
  if (provinceIds.length === 1) return { ...part, provinceId: provinceIds[0] };
  if (provinceIds.length > 1 || districts.length > 1) return part;
  return { ...part, provinceId: districts[0].provinceId, districtId: districts[0].id };
}

function describeSubject({ goods, meaning, isNamed }) {
  const isVariety = !isNamed && meaning.varietyOf.includes(goods);
  if (isVariety && meaning.varietyOf.length > 1) return { type: "word" };
  const part = { type: CONCEPT_TYPES[goods.type], label: isVariety ? undefined : goods.name };
  return goods.type === "product" ? { ...part, productId: goods.id } : part;
}

/** Each way to describe some of the words, as `[indexes, part]`. The first to claim a word keeps it. */
function* descriptionsOf({ words, phrases, subjects, places, lot, category, framing }, kind) {
  if (category)
    yield [[...words.keys()], { type: "category", label: category.name, categoryId: category.id }];
  if (lot) yield [indexesOf(lot), { type: "quantity", minKg: lot.minKg }];
  if (kind === "ad") {
    for (const subject of subjects) yield [subject.phrases.flatMap(indexesOf), describeSubject(subject)];
  }
  for (const phrase of places) yield [indexesOf(phrase), describePlace(phrase.meaning.place)];
  for (const phrase of phrases) {
    const { concept } = phrase.meaning;
    const isProfession = kind !== "ad" && concept?.type === "expertise";
    if (framing.has(phrase.start)) continue;
    yield [indexesOf(phrase), isProfession ? { type: "profession", label: concept.name } : { type: "word" }];
  }
  for (const index of words.keys()) if (!framing.has(index)) yield [[index], { type: "word" }];
}

/** The typed text of some words. Neighbours keep what stood between them, as in "NC-7". */
function typedText(query, items) {
  const runs = [];
  for (const { from, to } of items) {
    if (runs.length > 0 && /^[-.]?$/.test(query.slice(runs.at(-1).to, from))) runs.at(-1).to = to;
    else runs.push({ from, to });
  }
  return runs.map(({ from, to }) => query.slice(from, to)).join(" ");
}

/**
 * What a query was taken to mean, as parts in typed order, without its framing words. Each part has
 * a `type`, a `label` and the `typed` text that it came from, and `corrected` if that was misspelt.
 */
export function describeReading(query, reading, kind) {
  const claimed = new Set();
  const parts = [];
  for (const [all, part] of descriptionsOf(reading, kind)) {
    const indexes = all.filter((index) => !claimed.has(index)).sort((a, b) => a - b);
    if (indexes.length === 0) continue;
    for (const index of indexes) claimed.add(index);

    const items = indexes.map((index) => reading.words[index]);
    const typed = typedText(query, items);
    const spell = ({ word, misspelt, from, to }) =>
      misspelt ? WRITTEN.get(word.known.root) : query.slice(from, to);
    const corrected = items.some(({ misspelt }) => misspelt) && items.map(spell).join(" ");
    parts[indexes[0]] = {
      ...part,
      typed,
      label: part.label ?? (corrected || typed),
      ...(corrected && { corrected }),
    };
  }
  return parts.filter(Boolean);
}
