import { appearanceOf, readsAs } from "./lookAlikes.js";
import { tidyLine } from "./text.js";

// Ticks and what passes for them: roots, circled v's, seals, a Tai Viet letter, anything drawn
// inside an enclosing mark, and private characters, which an icon font may draw as the badge itself.
const TICKS = /[✓✔✅☑√∛∜⎷⍻🗸🗹🮱🛡🔰✪ꪜⓋⓥ🅥🆅\p{Me}\p{Co}]/u;

const SERVICE = "tarimagi";
// "Tarım Ağ…" goes on honestly in ağıl, ağır, ağız, ağıt, Ağın and Ağlasun.
const HONEST_ENDING = "ag(?:i(?:l|r(?!esmi)|z|t|n(?:li|\\b))|l[aeiu])";
const STAFF_TITLES = ["moderator", "moderasyon", "administrator", "sistemyonetici", "siteyonetici"];
const BADGE_CLAIMS = ["dogrulanmis", "dogrulandi", "verified", "onayliuzman", "onaylihesap", "onaylisatici"];
// Only as the whole text: "Kooperatif Yöneticisi" is an honest name.
const BARE_TITLES = ["yonetici", "yonetim", "destek", "destekekibi", "sistem", "silinmiskullanici"];

const anyOf = (words) => `(?:${words.map((word) => readsAs(word)).join("|")})`;

const POSE = new RegExp(
  [
    `${readsAs(SERVICE)}(?: |$)`,
    `${readsAs("tarim")} ?(?!${HONEST_ENDING})${readsAs("agi", "")}`,
    anyOf([...STAFF_TITLES, ...BADGE_CLAIMS]),
    `(?:^| )${readsAs("admin")}(?: |$)`,
    `^${anyOf(BARE_TITLES)}$`,
  ].join("|"),
);

/** Why a text shown beside the badge's place cannot be used, or null: it poses as staff or as the badge. */
export function posingProblem(text) {
  if (TICKS.test(text)) return "Onay işareti kullanılamaz. Rozet yalnızca doğrulamayla verilir.";
  if (POSE.test(appearanceOf(text)))
    return "Bu ifade Tarım Ağı ekibiyle veya doğrulama rozetiyle karıştırılabilir.";
  return null;
}

/** Why a name cannot be used, or null. */
export function displayNameProblem(name) {
  const hasLetter = /\p{L}/u.test(tidyLine(name));
  return posingProblem(name) ?? (hasLetter ? null : "Adınızda en az bir harf olmalı.");
}
