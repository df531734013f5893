import { foldNumber, readNumber } from "./numbers.js";
import { fold } from "./text.js";

export const UNIT_NAMES = {
  kg: "kg",
  ton: "ton",
  piece: "adet",
  crate: "kasa",
  bale: "balya",
  decare: "dekar",
  litre: "litre",
  sack: "çuval",
  head: "baş",
  box: "koli",
  tin: "teneke",
  bunch: "demet",
  hive: "kovan",
};

export const UNITS = Object.keys(UNIT_NAMES);

export const KILOGRAMS_IN = { kg: 1, ton: 1000 };

const OTHER_NAMES = { kilo: "kg", kilogram: "kg", tane: "piece", lt: "litre", da: "decare", donum: "decare" };
const UNIT_BY_WORD = new Map([
  ...UNITS.map((unit) => [fold(UNIT_NAMES[unit]), unit]),
  ...Object.entries(OTHER_NAMES),
]);

/** The unit that a folded word names, if any. */
export const unitNamed = (word) => UNIT_BY_WORD.get(word);

/** Splits "18 tl/kg", "500 kilo" or "kilosu 18 tl" into the amount and its unit, if it names one. */
function splitUnit(typed) {
  const [opening, first] = /^([a-z]+?)s?[iu] /.exec(typed) ?? [];
  if (UNIT_BY_WORD.has(first)) return [typed.slice(opening.length), UNIT_BY_WORD.get(first)];

  const [, before, last] = /^(.*[^a-z])([a-z]+)\.?$/.exec(typed) ?? [];
  return UNIT_BY_WORD.has(last) ? [before.replace(/ ?\/? ?$/, ""), UNIT_BY_WORD.get(last)] : [typed];
}

/** Reads an amount with `read`. The reading also has the `unit` that was typed beside it, if any. */
export function readWithUnit(input, read) {
  if (typeof input !== "string") return read(input);
  const [amount, unit] = splitUnit(foldNumber(input));
  return { ...read(amount), ...(unit && { unit }) };
}

export const readQuantity = (input) => readWithUnit(input, (amount) => readNumber(amount, 3));

/** Why an amount typed in one unit cannot stand for the chosen one, or null. Nothing is converted. */
export function unitProblem(typed, chosen) {
  if (!typed || typed === chosen) return null;
  if (!UNITS.includes(chosen)) return "Yalnızca sayıyı yazın. Birim ayrıca seçilir.";
  return `“${UNIT_NAMES[typed]}” yazdınız, ama seçili birim “${UNIT_NAMES[chosen]}”. Birini düzeltin.`;
}
