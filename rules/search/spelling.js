import { distance } from "fastest-levenshtein";

import { WRITTEN } from "./lexicon.js";

const SHORTEST = 4;

// People rarely miss a word's first letter, except as their dialect says it: "gabak", "badates".
const UNVOICED = { g: "k", b: "p", d: "t", v: "f", z: "s" };

const KEYBOARD_ROWS = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];
const ALIKE_IN_SOUND = [
  "aeiou",
  "bp",
  "dt",
  "gk",
  "gy",
  "gh",
  "gv",
  "cj",
  "sj",
  "sc",
  "sz",
  "fvw",
  "lr",
  "ln",
  "iy",
  "ck",
];

const bucketOf = (first, length) => `${UNVOICED[first] ?? first}${length}`;

const buckets = new Map();
for (const [rank, word] of [...WRITTEN.keys()].entries()) {
  if (word.length < SHORTEST || /\d/.test(word)) continue;
  const bucket = bucketOf(word[0], word.length);
  if (!buckets.has(bucket)) buckets.set(bucket, []);
  buckets.get(bucket).push({ word, rank });
}

const areConfused = (a, b) =>
  ALIKE_IN_SOUND.some((letters) => letters.includes(a) && letters.includes(b)) ||
  KEYBOARD_ROWS.some((row) => row.includes(a + b) || row.includes(b + a));

/** A word's consonants as they sound. Most slips of spelling change only its vowels or their voicing. */
const skeletonOf = (word) =>
  word
    .replace(/[aeiouyh]/g, "")
    .replace(/[gbdvz]/g, (letter) => UNVOICED[letter])
    .replace(/(.)\1/g, "$1");

function isSwap(typed, known, at) {
  return typed.slice(at) === known[at + 1] + known[at] + known.slice(at + 2);
}

/**
 * How unlike `known` a typed word is, from 1 to 2, or Infinity if it is no misspelling of it. The
 * shorter the word, the likelier its slip must be, since a small change makes another real word.
 */
function costOf(typed, known) {
  const edits = distance(typed, known);
  if (edits > 2) return Infinity;
  const shorter = Math.min(typed.length, known.length);
  const at = [...typed].findIndex((letter, index) => letter !== known[index]);
  const soundsAlike = skeletonOf(typed) === skeletonOf(known);

  if (edits === 2) {
    if (isSwap(typed, known, at)) return 1;
    return (soundsAlike && shorter >= 7) || shorter >= 11 ? 2 : Infinity;
  }
  if (known.length === SHORTEST) return typed.replace(/(.)\1/, "$1") === known ? 1 : Infinity;
  if (soundsAlike || (typed.length === known.length && areConfused(typed[at], known[at]))) return 1;
  return shorter >= (typed.length === known.length ? 7 : 5) ? 1.5 : Infinity;
}

/** The known word nearest to any of a misspelt word's `stems`, as `{ root, role }`, or undefined. */
export function nearestKnown(stems) {
  let best;
  for (const [index, { root, role }] of stems.entries()) {
    if (root.length < (role === "case" ? SHORTEST + 2 : SHORTEST)) continue;
    // What is left of a word after a guessed ending is too little to lose more letters.
    const shortest = index > 0 && root.length === SHORTEST ? root.length + 1 : root.length - 2;
    for (let length = shortest; length <= root.length + 2; length++) {
      for (const { word, rank } of buckets.get(bucketOf(root[0], length)) ?? []) {
        const cost = costOf(root, word) + (role === "case" ? 0.25 : 0);
        if (cost === Infinity) continue;
        if (!best || cost < best.cost || (cost === best.cost && rank < best.rank)) {
          best = { root: word, role, cost, rank };
        }
      }
    }
  }
  return best && { root: best.root, role: best.role };
}
