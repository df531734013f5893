import { fold } from "./text.js";

// What stands in for a Latin letter, once folded: digits, signs, Cyrillic and Greek.
const STAND_INS = {
  a: "4@аαλ",
  d: "дδ",
  e: "3€еεєξσ",
  g: "69",
  i: "1!|іιӏи",
  m: "мμ",
  n: "пην",
  o: "0оο○°",
  r: "грργя",
  s: "5$ѕ",
  t: "7тτ†",
};
const LETTER_FOR = new Map(
  Object.entries(STAND_INS).flatMap(([letter, signs]) => [...signs].map((sign) => [sign, letter])),
);

// Joiners, and the Hangul fillers, which count as letters but draw nothing.
const INVISIBLE = /[\p{Cf}\u115f\u1160]/gu;
// Letters, and the boxed and circled ones that Unicode files under symbols.
const LETTER = /[\p{L}\u{1f130}-\u{1f189}]/u;
// A word wholly in one of these is somebody's language, not a disguise.
const FOREIGN_WORD =
  /^(?:[а-я]{2,}|[α-ω]{2,}|[ա-և]{2,}|[א-ת]{2,}|[\u0620-\u06d5]{2,}|[ა-ჰ]{2,}|[\u1100-\u11ff\u3040-\u9fff]{2,})$/;

function readWord(word) {
  const unknown = FOREIGN_WORD.test(word) ? "#" : "?";
  const read = (sign) => LETTER_FOR.get(sign) ?? (LETTER.test(sign) ? unknown : " ");
  return word.replace(/[^a-z]/gu, read);
}

/**
 * A text as a hasty reader takes it, in a to z and single spaces. An unusual letter becomes "?",
 * since it may pass for any; a letter of a foreign word becomes "#", which passes for none.
 */
export function appearanceOf(text) {
  return fold(text).replace(INVISIBLE, "").split(/\s/).map(readWord).join(" ").replace(/ +/g, " ").trim();
}

const DRAWN_AS = { i: "[il?]", l: "[li?]", g: "[gq?]", m: "(?:[m?]|rn)" };

/** A pattern for what reads as `word` in an appearance, with `gap` allowed between its letters. */
export function readsAs(word, gap = " ?") {
  return [...word].map((letter) => DRAWN_AS[letter] ?? `[${letter}?]`).join(gap);
}
