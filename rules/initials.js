import { fold } from "./text.js";

// Folded, as in "Vet. Hek.", "Zir. Yük. Müh." and "Veteriner Hekim".
const ABBREVIATED_TITLES = /^(av|doc|dr|dt|ecz|hek|muh|prof|sn|tek|uzm|vet|yrd|yuk|zir)$/;
const SPELT_TITLES = /^(doktor|hekimi?|muhendisi?|teknikeri?|uzman|veteriner|yuksek|ziraat)$/;

/** The first letters of a name's first two words, after any titles. */
export function initialsOf(name) {
  const words = name.match(/\p{L}+/gu) ?? [];
  const startAfter = (...titles) =>
    words.findIndex((word) => !titles.some((title) => title.test(fold(word))));
  // In "Veteriner Kliniği" and "Ziraat Odası" the word is part of the name.
  const afterAll = startAfter(ABBREVIATED_TITLES, SPELT_TITLES);
  const start = afterAll >= 0 && afterAll < words.length - 1 ? afterAll : startAfter(ABBREVIATED_TITLES);
  return words
    .slice(Math.max(0, start))
    .slice(0, 2)
    .map(([first]) => (first === "i" ? "İ" : first.toUpperCase()))
    .join("");
}
