import { MOST_COUNTED } from "./limits.js";
import { accept, reject } from "./reading.js";
import { fold, plainLine } from "./text.js";

// The ways to write a number. None of them reads a text that another reads differently.
const SPELLINGS = [
  /^(?<whole>\d+)(?:,(?<fraction>\d*))?$/, // 1250 and 1250,50
  /^(?<whole>[1-9]\d{0,2}(?:\.\d{3})+)(?:,(?<fraction>\d*))?$/, // 12.500 and 1.250,50
  /^(?<whole>[1-9]\d{0,2}(?: \d{3})+)(?:[,.](?<fraction>\d*))?$/, // 1 250,50
  /^(?<whole>\d+)\.(?<fraction>\d{0,2})$/, // 12.50, from a keypad without a comma
  /^(?<whole>0?)[,.](?<fraction>\d+)$/, // ,5 and 0.125
  /^(?<whole>[1-9]\d{0,2}(?:,\d{3})+)\.(?<fraction>\d{1,2})$/, // 1,250.50, pasted from abroad
];

const tooManyDecimals = (decimals) =>
  `Virgülden sonra en çok ${decimals} basamak olabilir. Binleri noktayla ayırın: 12.500`;

// "135 bin", "2,5 milyon" and "1 milyon 250 bin". Not "1 milyon 250", which people say for 1.250.000.
const IN_WORDS = /^(?:([\d.,]+) ?milyon ?)?(?:([\d.,]+) ?bin ?([\d.,]+)?)?$/;
const ZEROS = [6, 3, 0];

function readDigits(typed, decimals) {
  if (/^[-−]/.test(typed)) return reject("Eksi sayı yazılamaz.");
  if (/\d;\d/.test(typed)) return reject("Birden çok sayı var. Her kutuya tek sayı yazın.");
  if (!/\d/.test(typed) || /[^\d., ]/.test(typed)) return reject("Yalnızca rakam kullanın. Örnek: 1.250,50");

  const parts = SPELLINGS.map((spelling) => spelling.exec(typed)).find(Boolean)?.groups;
  if (!parts) return reject("Nokta, virgül veya boşluk yanlış yerde. Örnek: 1.250,50");

  const { whole, fraction = "" } = parts;
  if (fraction.length > decimals) return reject(tooManyDecimals(decimals));
  return accept(Number(`0${whole.replace(/\D/g, "")}.${fraction}`));
}

function readWithWords(typed, decimals) {
  const unclear = reject("Sayı anlaşılamadı. Rakamla yazın. Örnek: 1.250.000");
  const groups = IN_WORDS.exec(typed)?.slice(1) ?? [];
  const parts = groups.flatMap((digits, place) => (digits ? [{ digits, zeros: ZEROS[place] }] : []));
  if (parts.length === 0) return unclear;

  let total = 0;
  for (const part of parts) {
    const { value, problem } = readDigits(part.digits, part === parts.at(-1) ? decimals + part.zeros : 0);
    if (problem || (part !== parts[0] && value >= 1000)) return unclear;
    total += value * 10 ** part.zeros;
  }
  return accept(Number(total.toFixed(decimals)));
}

/**
 * Typed text in lower-case ASCII. Powers and fractions become "?", or "10³" would be read as 103. A line
 * break or tab between digits becomes ";", or the cells 120 and 150 would be read as 120 150.
 */
export const foldNumber = (typed) =>
  fold(plainLine(typed.replace(/(\d) *[\t\r\n]\s*(?=\d)/g, "$1;")).replace(/\p{No}/gu, "?"));

/** Reads a number written the Turkish way, or checks one that arrives as a number. */
export function readNumber(input, decimals) {
  if (typeof input === "number") {
    if (!Number.isFinite(input)) return reject("Bir sayı yazın.");
    return Number(input.toFixed(decimals)) === input ? accept(input) : reject(tooManyDecimals(decimals));
  }
  const typed = foldNumber(input);
  return (/bin|milyon/.test(typed) ? readWithWords : readDigits)(typed, decimals);
}

/** 1250.5 as "1.250,5". Written out because phones' engines differ in their Intl support. */
export function formatDecimal(value, { minDecimals = 0, maxDecimals = 3 } = {}) {
  const [whole, fraction = ""] = value.toFixed(maxDecimals).split(".");
  const shown = fraction.replace(/0+$/, "").padEnd(minDecimals, "0");
  return whole.replace(/\B(?=(\d{3})+$)/g, ".") + (shown && `,${shown}`);
}

/** A count from the server, which stops at `MOST_COUNTED`. */
export const formatCount = (count) =>
  count < MOST_COUNTED ? formatDecimal(count) : `${formatDecimal(MOST_COUNTED)}+`;
