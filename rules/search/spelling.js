import { distance } from "fastest-levenshtein";

import { WRITTEN } from "./lexicon.js";

const SHORTEST = 4;
const TWO_SLIPS_FROM = 8;

// People rarely miss a word's first letter, except as their dialect says it: "gabak", "badates".
const FIRST_LETTERS = { g: "k", b: "p", d: "t", v: "f", z: "s" };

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

const bucketOf = (first, length) => `${FIRST_LETTERS[first] ?? first}${length}`;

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

/** How many slips turn `known` into `typed`. Swapped letters are one; an unlikely letter counts more. */
function slipsBetween(typed, known) {
  const edits = distance(typed, known);
  if (edits > 2 || typed.length !== known.length) return edits;
  const at = [...typed].findIndex((letter, index) => letter !== known[index]);
  if (edits === 1) return areConfused(typed[at], known[at]) ? 1 : 1.5;
  return typed.slice(at) === known[at + 1] + known[at] + known.slice(at + 2) ? 1 : edits;
}

function slipsAllowed(typed, known) {
  if (Math.min(typed.length, known.length) >= TWO_SLIPS_FROM) return 2;
  if (known.length > SHORTEST) return typed.length > 5 ? 1.5 : 1;
  // One letter makes another word of a short one, unless it is only doubled.
  return typed.replace(/(.)\1/, "$1") === known ? 1 : 0;
}

/** The known word nearest to any of a misspelt word's `stems`, as `{ root, role }`, or undefined. */
export function nearestKnown(stems) {
  let best;
  for (const [index, { root, role }] of stems.entries()) {
    if (root.length < (index === 0 ? SHORTEST : SHORTEST + 1)) continue;
    for (let length = root.length - 2; length <= root.length + 2; length++) {
      for (const { word, rank } of buckets.get(bucketOf(root[0], length)) ?? []) {
        const slips = slipsBetween(root, word);
        if (slips > slipsAllowed(root, word)) continue;
        const cost = slips + (role === "case" ? 0.25 : 0);
        if (!best || cost < best.cost || (cost === best.cost && rank < best.rank)) {
          best = { root: word, role, cost, rank };
        }
      }
    }
  }
  return best && { root: best.root, role: best.role };
}
