import { districtOf } from "@tarim-agi/rules/places";
import { WORDING } from "@tarim-agi/rules/wording";

// A page may be copied by anyone and kept for good, so it holds less than the API gives a visitor.

const GAP = String.raw`[\s().,/_*·•|−\p{Pd}]{0,4}`;
// Without a leading zero, dots and commas more likely belong to prices: "50.000 - 60.000".
const SPACE = String.raw`[\s()−\p{Pd}]{0,3}`;
const NO_DATE = String.raw`(?!\d\d[./-]\d\d[./-]20\d\d\b)`;
const COUNTRY = `(?:\\+ ?|00)?9${GAP}0${GAP}`;
const digits = (count, gap) => `(?:${gap}[\\dO]){${count}}`;
const groups = (...lengths) => lengths.map((length) => `${GAP}\\d{${length}}`).join("");
const NUMBER_WORD =
  "(?:s[ıi]f[ıi]r|b[iİ]r|[iİ]k[iİ]|[üu][çc]|d[öo]rt|be[şs]|alt[ıi]|yed[iİ]|sek[iİ]z|dokuz|on|y[iİ]rm[iİ]|otuz|k[ıi]rk|ell[iİ]|altm[ıi][şs]|yetm[iİ][şs]|seksen|doksan|y[üu]z)";

const PHONE_SPELLINGS = [
  `(?:${COUNTRY}(?:0${GAP})?|${NO_DATE}[0O]${GAP})[2-58]${digits(9, GAP)}`,
  `[2-58]\\d\\d(?:${groups(3, 2, 2)}|${groups(2, 2, 3)}|${groups(2, 3, 2)})`,
  `5${digits(9, SPACE)}`,
  `(?:\\+|(?<![.,:])00)[1-9]${digits("8,13", SPACE)}`,
  `444${digits(4, SPACE)}`,
  // Within a town, people leave out the area code.
  String.raw`(?<![.,])[2-9]\d\d[ -]\d\d[ -]\d\d`,
  `(?:${NUMBER_WORD}[ ,.-]{0,2}){10,24}`,
];
const PHONE = new RegExp(`(?<!\\d)\\(?(?:${PHONE_SPELLINGS.join("|")})(?!\\d)`, "giu");

// A latitude and a longitude within Türkiye, in decimals or in degrees, minutes and seconds.
const FRACTION = String.raw`(?:[.,]\d{4,15}°?|° ?\d\d?\D{1,2}[\d.,]{1,7}["”″′'’]{0,2}) ?[NKED]?`;
const POINT = new RegExp(
  `(?<!\\d)(?:3[5-9]|4[0-2])${FRACTION}(?:[\\s,;/+]|%2C){1,3}[2-4]\\d${FRACTION}`,
  "gu",
);

/** Replaces the phone numbers and coordinates in a user's text. */
export function redactText(text) {
  // Wide digits and keycaps become plain ones.
  const plain = text.normalize("NFKC").replace(/(?<=\d)\p{M}+/gu, "");
  const redacted = plain.replace(POINT, WORDING.redacted.point).replace(PHONE, WORDING.redacted.phone);
  return redacted === plain ? text : redacted;
}

// The server's own values. An id may hold ten digits in a row.
const NOT_TYPED = /^(id|photos|photoUrl|nextPage|type|status|unit|\w+(Id|At))$/;

/** A copy of API responses without typed numbers, and with each person at their district's centre. */
export function redact(value) {
  if (typeof value === "string") return redactText(value);
  if (value === null || typeof value !== "object" || value instanceof Date) return value;
  if (Array.isArray(value)) return value.map(redact);

  const copy = { ...value };
  for (const key in copy) if (!NOT_TYPED.test(key)) copy[key] = redact(copy[key]);
  if (!("lat" in copy)) return copy;
  const { lat = null, lng = null } = districtOf(copy.districtId) ?? {};
  return Object.assign(copy, { lat, lng, showExactLocation: false });
}
