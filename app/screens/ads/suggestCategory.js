import { fold } from "@tarim-agi/rules/text";

import { PRODUCT_WORDS } from "#/text/productWords";

// The plural and the possessive, as in "fideleri" and "keçi sütü". A freer match would read "balya" as "bal".
const ENDINGS = "(?:l[ae]r)?(?:s?[iu])?";

const PATTERNS = Object.entries(PRODUCT_WORDS).map(([id, words]) => ({
  id: Number(id),
  pattern: new RegExp(`\\b(?:${fold(words).replaceAll(" ", "|").replaceAll("-", " ")})${ENDINGS}\\b`, "g"),
}));

/** Turkish names the thing itself last: "domates fidesi" is a seedling. Of two that end together, the longer wins. */
function lastProductIn(phrase) {
  const found = PATTERNS.flatMap(({ id, pattern }) =>
    [...phrase.matchAll(pattern)].map(({ 0: name, index }) => ({
      id,
      start: index,
      end: index + name.length,
    })),
  );
  return found.sort((a, b) => b.end - a.end || a.start - b.start)[0]?.id;
}

/** The category that an ad's title names, or null. What follows a comma only describes the product. */
export const suggestCategory = (title) => fold(title).split(/[,;(]/).map(lastProductIn).find(Boolean) ?? null;
