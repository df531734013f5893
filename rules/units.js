import { readNumber } from "./numbers.js";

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
};

export const UNITS = Object.keys(UNIT_NAMES);

export const KILOGRAMS_IN = { kg: 1, ton: 1000 };

/** The price of one kilogram, or null for what is not sold by weight. */
export function pricePerKg({ price, unit }) {
  return unit in KILOGRAMS_IN ? price / KILOGRAMS_IN[unit] : null;
}

export const readQuantity = (input) => readNumber(input, 3);
