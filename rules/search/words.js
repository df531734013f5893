import { LRUCache } from "lru-cache";

import { fold } from "../text.js";
import { baseOf, stemsOf } from "./endings.js";
import { MEANINGS, SPELLINGS, WRITTEN } from "./lexicon.js";
import { nearestKnown } from "./spelling.js";

const LONGEST_WORD = 40;
const SHORTEST_ROOT = 3;

// A word or a number with any suffix after its apostrophe ("Konya'dan"), or a mark that ends a clause.
const PIECES = /(\p{L}[\p{L}\p{M}]*|\p{N}+(?:[.,]\p{N}+)*)(?:['’`´]\p{L}+)?|[,;:()/|+&!?\n]|\s[-–]|\.\s/gu;

const isKnownStem = ({ root, role }) =>
  WRITTEN.has(root) && (root.length >= SHORTEST_ROOT || (role !== "case" && !MEANINGS.get(root)?.isFraming));

function analyse(typed) {
  const text = [...fold(typed).replace(/[^\p{L}\p{N}]/gu, "")].slice(0, LONGEST_WORD).join("");
  const stems = stemsOf(text).map(({ root, role }) => ({ root: SPELLINGS.get(root) ?? root, role }));
  // A known word is not cut further: "balya" is no form of "bal".
  const known = WRITTEN.has(stems[0].root) ? stems[0] : stems.find(isKnownStem);
  const possible = stems.filter(({ root }, index) => index === 0 || root.length >= SHORTEST_ROOT);
  const base = baseOf(known?.root ?? text);
  return {
    text,
    stems,
    known,
    roots: known ? [known.root] : possible.map(({ root }) => root),
    base: WRITTEN.has(base) ? base : undefined,
    isNumber: /^\d/.test(text),
    repairs: undefined,
  };
}

const cache = new LRUCache({ max: 20_000, memoMethod: analyse });

export const wordOf = (typed) => cache.get(typed) ?? cache.memo(typed.slice(0, 2 * LONGEST_WORD));

/** "salkımdomates" as its two words, if one of them is in the catalogue. */
function splitInTwo(text) {
  const isCatalogued = ({ known }) => known.root.length > 3 && MEANINGS.get(known.root)?.concept;
  for (let at = text.length - SHORTEST_ROOT; at >= SHORTEST_ROOT; at--) {
    if (!WRITTEN.has(text.slice(0, at))) continue;
    const halves = [analyse(text.slice(0, at)), analyse(text.slice(at))];
    if (halves[1].known?.root.length >= SHORTEST_ROOT && halves.some(isCatalogued)) return halves;
  }
  return undefined;
}

/** The known words that an unknown one was probably meant to be: none, one or two. */
function repairsOf(word) {
  if (word.known || word.base || word.isNumber) return [];
  if (!word.repairs) {
    const nearest = nearestKnown(word.stems);
    word.repairs = nearest ? [{ ...analyse(nearest.root), known: nearest }] : (splitInTwo(word.text) ?? []);
  }
  return word.repairs;
}

/**
 * The words of a text, each as `{ word, from, to, clause, inBrackets }`, where `from` and `to` are
 * offsets in the text.
 */
export function splitText(text) {
  const words = [];
  let clause = 0;
  let inBrackets = false;
  for (const { 0: piece, 1: typed, index } of text.matchAll(PIECES)) {
    if (typed) {
      const word = wordOf(typed);
      if (word.text) words.push({ word, from: index, to: index + piece.length, clause, inBrackets });
    } else {
      // The dot of "2. el" and "z. yağı" ends nothing.
      const isAbbreviation = piece[0] === "." && words.at(-1)?.word.text.length <= 3;
      if (!isAbbreviation) clause++;
      if (piece === "(" || piece === ")") inBrackets = piece === "(";
    }
  }
  return words;
}

/**
 * The same words with misspellings replaced, if `isWanted` accepts the replacement's meaning. A
 * replacement keeps the word as typed in `misspelt`.
 */
export function withRepairs(words, isWanted = () => true) {
  const repaired = [];
  for (const [index, item] of words.entries()) {
    const repairs = isHalfOfKnown(words, index) ? [] : repairsOf(item.word);
    if (repairs.some(({ known }) => isWanted(MEANINGS.get(known.root) ?? {}))) {
      repaired.push(...repairs.map((word) => ({ ...item, word, misspelt: item.word })));
    } else {
      repaired.push(item);
    }
  }
  return repaired;
}

/** The "döver" of "biçer döver" is unknown alone, but no misspelling. */
function isHalfOfKnown(words, index) {
  const join = (first, second) =>
    first && second?.word.stems.some(({ root }) => MEANINGS.has(first.word.text + root));
  return (
    !words[index].word.known && (join(words[index - 1], words[index]) || join(words[index], words[index + 1]))
  );
}
