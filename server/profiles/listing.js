import { fold } from "@tarim-agi/rules/text";

import { positionOf } from "./nearness.js";
import { publicPoint } from "./person.js";

// "~" comes after every plain letter, so "c~" falls between "cz" and "d".
const TURKISH_LETTERS = { ç: "c~", ğ: "g~", ı: "h~", ö: "o~", ş: "s~", ü: "u~" };

// A page token holds the key, and must stay short.
const KEY_BYTES = 160;

/** Text whose bytes sort as the name does in the Turkish alphabet, whatever the database's locale. */
export function nameKeyOf(name) {
  const words = name.toLocaleLowerCase("tr").match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const key = fold(words.join(" ").replace(/[çğıöşü]/g, (letter) => TURKISH_LETTERS[letter]));
  return Buffer.from(key).toString("utf8", 0, KEY_BYTES);
}

/** The columns by which lists order a profile. They follow from its name and place. */
export function listingColumns(profile) {
  if (!profile.type) return {};
  return {
    nameKey: nameKeyOf(profile.displayName),
    centreId: profile.lat === null ? profile.districtId : 0,
    ...positionOf(publicPoint(profile)),
  };
}
