import { SEARCH_LIMITS } from "@tarim-agi/rules/limits";
import { completions } from "@tarim-agi/rules/search/completions";
import { splitText } from "@tarim-agi/rules/search/words";

import { readWords, scopeOf } from "#server/ads/criteria.js";
import { suggestSearches } from "#server/ads/suggestions.js";
import { countAds } from "#server/ads/summary.js";
import { breaksRule } from "#server/platform/errors.js";

/**
 * A search's words with a half-typed last one finished, as the box's first suggestion would. The list
 * takes "patat" for the beginning of "patates", but only whole words notify.
 */
export async function withLastWordFinished(context, caller, { q, exact }) {
  const last = q && splitText(q).at(-1);
  if (exact || !last || last.word.known || last.word.isNumber) return q;

  const [parts, finishedParts] = [false, true].map((finished) => readWords({ q }, { finished }).understood);
  // The list ignores the start of a word that only frames the wish: "elma fiy".
  if (parts.length < finishedParts.length) return q.slice(0, last.from).trim();
  if (parts.at(-1)?.type !== "word" || parts.at(-1).corrected) return q;

  const scope = await scopeOf(context, caller, {});
  const hasAds = async (reading) => (await countAds(context.db, scope, { q }, reading)).count > 0;
  if (await hasAds(readWords({ q, exact: true }, { finished: true }))) return q;

  const [first] = [...(await suggestSearches(context, caller, { q })).items, ...completions(q)];
  if (first?.q.length <= SEARCH_LIMITS.length) return first.q;
  if (await hasAds()) throw breaksRule("unfinished_word", "Kaydetmek için son kelimeyi tam yazın.");
  return q;
}
