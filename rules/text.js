import { countGraphemes } from "unicode-segmenter/grapheme";

import { SEARCH_LIMITS } from "./limits.js";

// Hangul fillers and the empty Braille cell: letters and symbols to Unicode, but drawn as a gap.
const BLANKS = /[\u115f\u1160\u2800\u3164\uffa0]/g;
// Control and format characters, and halves of surrogate pairs. Emoji need their joiners and tags.
const UNPRINTABLE = /(\u{1f3f4}[\u{e0020}-\u{e007f}]{1,7})|(?![\n\t\u200c\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu;
// Accents, variation selectors and joiners, after what carries them.
const MARKS = /(^|\s|.)((?:\p{M}|\u200c|\u200d)+)/gu;
// More than any script puts on one letter. A taller stack covers the lines around it.
const MOST_MARKS = 5;

const trimMarks = (_run, base, marks) =>
  base.trim() ? base + [...marks].slice(0, MOST_MARKS).join("") : base;

/** Text of several lines as it is stored: composed, trimmed and without invisible characters. */
export function tidyText(typed) {
  return typed
    .replace(/\r\n?/g, "\n")
    .replace(BLANKS, " ")
    .replace(UNPRINTABLE, "$1")
    .normalize("NFC")
    .replace(MARKS, trimMarks)
    .trim();
}

/** The same for a field of one line, where any run of white space is one space. */
export function tidyLine(typed) {
  return tidyText(typed).replace(/\s+/g, " ");
}

/** A number or an address holds no emoji, so it loses their joiners and variation selectors too. */
export const plainLine = (typed) => tidyLine(typed.replace(/\u200c|\u200d|[\ufe00-\ufe0f]/g, ""));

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
