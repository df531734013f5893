import { FORUM_LIMITS } from "./limits.js";
import { formatDecimal } from "./numbers.js";
import { countCharacters, tidyLine } from "./text.js";

/** Bounds on a body's HTML, far above what an editor writes for the longest text. */
export const MARKUP_LIMITS = { length: 80_000, tags: 4000, nesting: 20, listDepth: 3 };

export const EMPTY_BODY = "Sorunuzu veya konunuzu yazın.";

/** How many characters a reader sees in a body. Tags count as none, and an entity as one. */
export function bodyLength(html) {
  const text = html.replace(/<[^<>]*>/g, "").replaceAll("&nbsp;", " ");
  return countCharacters(tidyLine(text.replace(/&#?\w+;/g, "&")));
}

/** Why this HTML cannot be a topic's body, in Turkish, or null. */
export function bodyProblem(html) {
  const tooLong = `En çok ${formatDecimal(FORUM_LIMITS.body.max)} karakter yazabilirsiniz.`;
  const length = bodyLength(html.slice(0, MARKUP_LIMITS.length));
  if (length > FORUM_LIMITS.body.max) return tooLong;
  if (html.length > MARKUP_LIMITS.length || html.split("<").length - 1 > MARKUP_LIMITS.tags)
    return "Metinde çok fazla biçimlendirme veya bağlantı var. Bir kısmını kaldırın.";
  return length < FORUM_LIMITS.body.min ? EMPTY_BODY : null;
}
