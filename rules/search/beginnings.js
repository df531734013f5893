import { SEARCH_LIMITS } from "../limits.js";
import { KEYS_BY_BEGINNING, MEANINGS } from "./lexicon.js";
import { wordOf } from "./words.js";

const MOST_READINGS = 12;
const LONGEST_PHRASE = 4;

// Typed on the way to "domatesler" or "elması", and no ending yet.
const UNFINISHED_ENDING = /(?:l[ae]?|s)$/;

function keysBegunBy(typed) {
  const cut = typed.replace(UNFINISHED_ENDING, "");
  return [
    ...(cut !== typed && cut.length > SEARCH_LIMITS.prefixFrom && MEANINGS.has(cut) ? [cut] : []),
    ...(KEYS_BY_BEGINNING.get(typed) ?? []),
  ];
}

/**
 * The known phrases that a half-typed last word may become, alone ("pat") or with the words before it
 * ("zeytin ya"). Each is `{ meaning, start, words }`: `words` are the query's with the phrase in
 * place, at index `start`.
 */
export function finishLastWord(words) {
  const readings = new Map();
  for (let start = Math.max(0, words.length - LONGEST_PHRASE); start < words.length; start++) {
    const typed = words
      .slice(start)
      .map(({ word }) => word.text)
      .join("");
    if (typed.length < SEARCH_LIMITS.prefixFrom) continue;
    for (const key of keysBegunBy(typed)) {
      const meaning = MEANINGS.get(key);
      if (readings.size === MOST_READINGS || readings.has(meaning)) continue;
      const finished = { ...words[start], word: wordOf(key) };
      readings.set(meaning, { meaning, start, words: [...words.slice(0, start), finished] });
    }
  }
  return [...readings.values()];
}
