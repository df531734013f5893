import { LRUCache } from "lru-cache";

import { fold } from "../text.js";
import { baseOf, stemsOf } from "./endings.js";
import { MEANINGS, SPELLINGS, WRITTEN } from "./lexicon.js";

const LONGEST_WORD = 40;
export const SHORTEST_ROOT = 3;

// A word or a number with any suffix after its apostrophe ("Konya'dan"), or a mark that ends a clause.
const PIECES = /(\p{L}[\p{L}\p{M}]*|\p{N}+(?:[.,]\p{N}+)*)(?:['’`´]\p{L}+)?|[,;:()/|+&!?\n]|\s[-–]|\.\s/gu;

const isKnownStem = ({ root, role }) =>
  WRITTEN.has(root) && (root.length >= SHORTEST_ROOT || (role !== "case" && !MEANINGS.get(root)?.isFraming));

/** The longest root, unless it is an ordinary word and the next is goods: "elması" is no diamond. */
function likeliestOf([longest, next]) {
  const isGoods = next?.role === "possessive" && MEANINGS.get(next.root)?.concept;
  return isGoods && !MEANINGS.get(longest.root)?.concept ? next : longest;
}

function analyse(typed) {
  const text = [...fold(typed).replace(/[^\p{L}\p{N}]/gu, "")].slice(0, LONGEST_WORD).join("");
  const stems = stemsOf(text).map(({ root, role }) => ({ root: SPELLINGS.get(root) ?? root, role }));
  // A known word is not cut further: "balya" is no form of "bal".
  const known = WRITTEN.has(stems[0].root) ? stems[0] : likeliestOf(stems.filter(isKnownStem));
  const possible = stems.filter(({ root }, index) => index === 0 || root.length >= SHORTEST_ROOT);
  const base = baseOf(known?.root ?? text);
  return {
    text,
    stems,
    known,
    roots: known ? [known.root] : possible.map(({ root }) => root),
    base: WRITTEN.has(base) ? base : undefined,
    isNumber: /^\d/.test(text),
  };
}

const cache = new LRUCache({ max: 20_000, memoMethod: analyse });

export const wordOf = (typed) => cache.get(typed) ?? cache.memo(typed.slice(0, 2 * LONGEST_WORD));

/**
 * The words of a text, each as `{ word, from, to, clause, inBrackets, isInitial }`, where `from` and `to` are
 * offsets in the text.
 */
export function splitText(text) {
  const words = [];
  let clause = 0;
  let inBrackets = false;
  for (const { 0: piece, 1: typed, index } of text.matchAll(PIECES)) {
    if (typed) {
      const word = wordOf(typed);
      const to = index + piece.length;
      const isInitial = typed.length === 1 && text[to] === "." && !word.isNumber;
      if (word.text) words.push({ word, from: index, to, clause, inBrackets, isInitial });
    } else {
      // The dot of "2. el" and "z. yağı" ends nothing.
      const isAbbreviation = piece[0] === "." && words.at(-1)?.word.text.length <= 3;
      if (!isAbbreviation) clause++;
      if (piece === "(" || piece === ")") inBrackets = piece === "(";
    }
  }
  return words;
}
