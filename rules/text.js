import { countGraphemes } from "unicode-segmenter/grapheme";

import { SEARCH_LIMITS } from "./limits.js";

// Control characters, direction overrides, zero-width spaces and halves of surrogate pairs.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;

/** Text of several lines as it is stored: composed, trimmed and without invisible characters. */
export function tidyText(typed) {
  return typed.replace(/\r\n?/g, "\n").replace(UNPRINTABLE, "").normalize("NFC").trim();
}

/** The same for a field of one line, where any run of white space is one space. */
export function tidyLine(typed) {
  return tidyText(typed).replace(/\s+/g, " ");
}

/** Length as a reader counts it: "ğ" and "👩‍🌾" are one character each. */
export const countCharacters = countGraphemes;

/** Lower case without diacritics, so that "ISPANAK", "ıspanak" and "İspanak" meet. */
export function fold(text) {
  return text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase().replaceAll("ı", "i");
}

const LONGEST_WORD = 40;

/** The distinct folded words of a text. */
export function wordsOf(text) {
  const words = fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...new Set(words.map((word) => [...word].slice(0, LONGEST_WORD).join("")))];
}

/** What a search asks for: long words match beginnings and short ones match whole. */
export function searchTerms(query) {
  // A suffix after an apostrophe ("Konya'dan") is grammar, not another word to look for.
  const withoutSuffixes = query.replace(/(\S)['’]\p{L}+/gu, "$1");
  return wordsOf(withoutSuffixes).map((word) => ({
    word,
    isPrefix: word.length >= SEARCH_LIMITS.prefixFrom,
  }));
}

export const compareTurkish = new Intl.Collator("tr").compare;
