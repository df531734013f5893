import { LAND_CATEGORY, CATEGORIES } from "../categories.js";
import { SEARCH_LIMITS } from "../limits.js";
import { KILOGRAMS_IN } from "../units.js";
import { alternativesFor } from "./alternatives.js";
import { finishLastWord } from "./beginnings.js";
import { hasVariety, KEYS_BY_BEGINNING, keyOf, MEANINGS } from "./lexicon.js";
import { findLot } from "./lots.js";
import { findPhrases } from "./phrases.js";
import { primaryTerms } from "./primary.js";
import { withRepairs } from "./repairs.js";
import { findSubjects } from "./subject.js";
import { categoryToken, FOR_SALE_TOKEN } from "./tokens.js";
import { describeReading } from "./understood.js";
import { splitText } from "./words.js";

const CATEGORY_KINDS = { ad: "product", service: "service", topic: "forum" };
const CATEGORY_KEYS = CATEGORIES.map((category) => ({ ...category, key: keyOf(category.name) }));

// Where people are found by name, "Hasan" is no misspelling of "hasat".
const WORTH_CORRECTING_TO = {
  profile: ({ concept, place }) => concept?.type === "expertise" || place?.provinceIds.length > 0,
  service: ({ concept, place }) => concept || place?.provinceIds.length > 0,
};

const isPlace = ({ place, concept, isOrdinary, isFraming }) => place && !concept && !isOrdinary && !isFraming;

/** Splits a query, and corrects it, except for a last word that may only be half typed. */
function readWords(query, { exact, finished, kind }) {
  const typed = splitText(query);
  const repair = (words) => (exact ? words : withRepairs(words, WORTH_CORRECTING_TO[kind]));
  const last = findPhrases(typed).find(({ end }) => end === typed.length)?.meaning;
  const isWhole =
    last && (last.concept || last.varietyOf.length > 0 || last.isFraming || last.isMeasure || isPlace(last));
  const isOpen =
    !finished && typed.length > 0 && !typed.at(-1).word.isNumber && (!isWhole || kind === "profile");
  if (!isOpen) return { words: repair(typed), endings: [], isOpen };

  const words = [...repair(typed.slice(0, -1)), typed.at(-1)];
  const endings = last && words.length > 1 ? [] : finishLastWord(words);
  return { words: endings.length > 0 ? words : repair(typed), endings, isOpen };
}

/** The indexes of the words that only frame the wish: "satılık", "fiyatları", "20 ton". */
function framingIn(words, phrases, subjects) {
  const indexes = new Set();
  const goods = subjects[0]?.goods;
  const isSubject = (phrase) =>
    subjects.some((subject) => subject.phrases.some(({ start }) => start === phrase.start));
  for (const phrase of phrases) {
    const { meaning, start, end } = phrase;
    const isMeasure = goods && MEANINGS.get(words[start].word.known?.root)?.isMeasure;
    // The number in "4 tonluk römork" is a size, not an amount.
    if (isMeasure && words[start - 1]?.word.isNumber && goods.units.length > 1) indexes.add(start - 1);
    // "danışman" is worth finding when nothing else is asked for.
    const isAllThereIs = meaning.concept && phrases.every((other) => other.meaning.isFraming);
    if (isSubject(phrase) || hasVariety(goods, meaning) || isAllThereIs) continue;
    if (meaning.isFraming || (isMeasure && meaning.isMeasure))
      for (let at = start; at < end; at++) indexes.add(at);
  }
  return indexes;
}

/** Whether the last word says nothing yet: "domates s", "domates fiy". */
function isTooEarly({ words, endings, isOpen }) {
  if (!isOpen || words.length === 1 || words.at(-1).word.known || words.at(-2).word.isNumber) return false;
  if (endings.some(({ meaning }) => meaning.isFraming)) return true;
  const { text } = words.at(-1).word;
  return text.length < SEARCH_LIMITS.prefixFrom && endings.length === 0 && KEYS_BY_BEGINNING.has(text);
}

function distinctTerms(terms) {
  const lists = terms.map((term) => [...new Set(term)]);
  return [...new Map(lists.map((list) => [list.join(" "), list])).values()];
}

function readAll(query, options) {
  const { words, endings, isOpen } = readWords(query, options);
  const phrases = findPhrases(words);
  const subjects = findSubjects(words, phrases);
  const places = phrases.filter(({ meaning }) => isPlace(meaning));
  const isByWeight = options.kind === "ad" && subjects[0]?.goods.units.some((unit) => unit in KILOGRAMS_IN);
  const lot = isByWeight ? findLot(query, words) : undefined;

  // A category of one name, such as "Sebze", is a group already.
  const key = words.map(({ word }) => word.text).join("");
  const isGroup = options.kind === "ad" && MEANINGS.get(key)?.concept;
  const category = CATEGORY_KEYS.find(
    (one) => !isGroup && one.key === key && one.kind === CATEGORY_KINDS[options.kind],
  );

  const reading = { words, phrases, subjects, places, lot, category, endings, isOpen };
  // "Usta" and "Temiz" are surnames too.
  const isName = options.kind === "profile" && phrases.every(({ meaning }) => !meaning.concept);
  const framing = isName ? new Set() : framingIn(words, phrases, subjects);
  if (options.kind !== "profile" && isTooEarly(reading)) framing.add(words.length - 1);
  return { ...reading, framing };
}

/**
 * Reads a search of one `kind`: "ad", "service", "profile" or "topic". With `exact` it corrects
 * nothing, and with `finished` the last word is never taken for a beginning.
 *
 * `terms` and `primary` are lists of terms. A document meets a term if it has any of the term's
 * tokens, where a token that ends in "*" is a prefix. A match meets all `terms`, which are empty for
 * framing words alone ("satılık") and null for a query without words. A match is the thing asked
 * for if it also meets all of `primary`, which is null where every match is.
 */
export function readQuery(query, { kind = "ad", exact = false, finished = false } = {}) {
  const reading = readAll(query, { kind, exact, finished });
  const { words, subjects, lot, category, framing } = reading;
  if (words.length === 0) return { terms: null, primary: null, understood: [] };

  const alternatives = alternativesFor(reading, kind);
  if (category) for (const list of alternatives) list.push(categoryToken(category.id));
  // In a forum, "fiyat" is a subject like any other.
  const needsWords = kind === "topic" && framing.size === words.length;
  const terms = alternatives.filter((_, index) => needsWords || !framing.has(index));
  const understood = describeReading(query, reading, kind);
  if (kind !== "ad") return { terms: distinctTerms(terms), primary: null, understood };

  const asksToBuy = words.some(({ word }) => word.known?.root === "satilik");
  if (asksToBuy && subjects[0]?.goods.categoryId === LAND_CATEGORY) terms.push([FOR_SALE_TOKEN]);
  if (lot) terms.push(lot.tokens);
  const primary = distinctTerms(primaryTerms(reading));
  return { terms: distinctTerms(terms), primary: primary.length > 0 ? primary : null, understood };
}
