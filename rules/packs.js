import { formatDecimal } from "./numbers.js";
import { accept, reject } from "./reading.js";
import { fold } from "./text.js";
import { KILOGRAMS_IN, readQuantity, UNIT_NAMES, unitProblem } from "./units.js";

// A pack is `{ amount, unit }`: what one sack, crate, box, tin or bale holds.

export const PACKED_UNITS = ["sack", "crate", "box", "tin", "bale"];
export const CONTENT_UNITS = ["kg", "litre", "piece"];

const LARGEST_PACK = 5000;

/** Reads a pack whose amount may be typed text. */
export function readPack({ amount, unit }) {
  if (!CONTENT_UNITS.includes(unit)) return reject("İçindeki miktar kg, litre veya adet olmalı.");
  const reading = ["string", "number"].includes(typeof amount)
    ? readQuantity(amount)
    : reject("Bir sayı yazın.");
  const problem = reading.problem ?? unitProblem(reading.unit, unit);
  if (problem) return reject(problem);

  if (reading.value <= 0) return reject("Sıfırdan büyük bir sayı yazın.");
  if (reading.value > LARGEST_PACK)
    return reject(`En çok ${formatDecimal(LARGEST_PACK)} ${UNIT_NAMES[unit]} olabilir.`);
  if (unit === "piece" && !Number.isInteger(reading.value)) return reject("Adedi tam sayı olarak yazın.");
  return accept({ amount: reading.value, unit });
}

/** What one of an ad's units comes to, as `{ amount, unit }`: a ton is 1,000 kg, and a tin what it holds. */
export function contentOf({ unit, pack }) {
  if (unit in KILOGRAMS_IN) return { amount: KILOGRAMS_IN[unit], unit: "kg" };
  return pack && PACKED_UNITS.includes(unit) ? pack : { amount: 1, unit };
}

/** The kilograms in one of an ad's units, or null if it is not sold by weight. */
export function kilogramsPerUnit(ad) {
  const { amount, unit } = contentOf(ad);
  return unit === "kg" ? amount : null;
}

/** The price of one kilogram, or null for what is not sold by weight. */
export function pricePerKg(ad) {
  const kilograms = kilogramsPerUnit(ad);
  return kilograms && ad.price / kilograms;
}

const PACK_WORDS = { cuval: "sack", kasa: "crate", koli: "box", viyol: "box", teneke: "tin", balya: "bale" };
const CONTENT_WORDS = { kg: "kg", kilo: "kg", litre: "litre", lt: "litre", l: "litre", adet: "piece" };
const anyOf = (words) => Object.keys(words).join("|");

// "25 kiloluk çuval", "17 lt teneke" and "30'lu viyol", folded.
const PACK_IN_TITLE = new RegExp(
  `(?<![\\d.,])(\\d+(?:,\\d+)?) ?(?:(${anyOf(CONTENT_WORDS)})\\W?(?:l[iu]k)?|\\W?l[iu]) (${anyOf(PACK_WORDS)})`,
);

// "500 kg çuvallı patates" gives the size of the lot.
const LARGEST_IN_TITLE = { kg: 100, litre: 100, piece: 500 };

/** The pack that a title names, as an ad's `{ unit, pack }`, or null. */
export function findPack(title) {
  const [, amount, content, packWord] = PACK_IN_TITLE.exec(fold(title)) ?? [];
  const { value: pack } = readPack({ amount, unit: CONTENT_WORDS[content] ?? "piece" });
  return pack && pack.amount <= LARGEST_IN_TITLE[pack.unit] ? { unit: PACK_WORDS[packWord], pack } : null;
}
