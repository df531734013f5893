import { readNumber } from "../numbers.js";
import { KILOGRAMS_IN } from "../units.js";
import { lotToken } from "./tokens.js";

// "20 ton patates" asks for a lot of about that weight or more. An ad's one token holds its step.

const KILOGRAMS = new Map([...Object.entries(KILOGRAMS_IN), ["kilo", 1]]);

// A weight below the first step names a pack, not a lot: "50 kg un".
const STEPS_KG = [500, 1000, 2000, 5000, 10_000, 15_000, 20_000, 25_000, 50_000, 100_000];

const stepOf = (kilograms) => STEPS_KG.findLast((step) => step <= kilograms) ?? 0;

/** An ad that states no weight may have enough. */
const UNSTATED = lotToken("any");

export const tokenOfLot = (kilograms) => (kilograms ? lotToken(stepOf(kilograms)) : UNSTATED);

/** The weight that a query asks for, as `{ minKg, tokens, start, end }`, or undefined. */
export function findLot(query, words) {
  for (const [start, { word, from, to }] of words.entries()) {
    const perUnit = KILOGRAMS.get(words[start + 1]?.word.text);
    const minKg = word.isNumber && perUnit && stepOf(readNumber(query.slice(from, to), 3).value * perUnit);
    if (!minKg) continue;
    const tokens = [...STEPS_KG.filter((step) => step >= minKg).map(lotToken), UNSTATED];
    return { minKg, tokens, start, end: start + 2 };
  }
  return undefined;
}
