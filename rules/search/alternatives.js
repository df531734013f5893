import { SEARCH_LIMITS } from "../limits.js";
import { keyOf } from "./lexicon.js";
import { asPrefix, mentionToken, placeTokens, soldInGroupToken, wordToken } from "./tokens.js";

// The generators yield `[span, tokens]`: tokens that may stand for each word from `start` to `end`.

/** The tokens of documents that hold a phrase under any of its names. */
function phraseTokens({ key, concept, variety, place }, kind) {
  const tokens = [wordToken(variety ?? key)];
  if (!concept) return place ? [...tokens, ...placeTokens(place)] : tokens;
  tokens.push(mentionToken(concept.id));
  if (kind === "ad") tokens.push(soldInGroupToken(concept.id));
  return tokens;
}

function* forPhrases({ phrases, endings }, kind) {
  for (const phrase of phrases) {
    const { concept } = phrase.meaning;
    yield [phrase, phraseTokens(phrase.meaning, kind)];
    // An expert who writes "büyükbaş doğum" also serves "inek doğum".
    const isServed = kind === "service" && phrases.length > 1 && concept?.type === "product";
    if (isServed) yield [phrase, concept.groups.map((id) => wordToken(keyOf(id)))];
  }
  for (const { meaning, start } of endings) yield [{ start }, phraseTokens(meaning, kind)];
}

function* forSubjects({ subjects }, kind) {
  const mentions = subjects.map(({ goods }) => mentionToken(goods.id));
  for (const { goods, phrases, isNamed } of subjects) {
    // "kavun karpuz" asks for either.
    if (kind === "ad" && subjects.length > 1) yield [phrases[0], mentions];
    if (phrases.length === 1) continue;
    // The words of "soğan taze" or "tohumluk patates" make one product. A variety must still be there.
    for (const phrase of phrases.slice(isNamed ? 0 : 1)) yield [phrase, [mentionToken(goods.id)]];
  }
}

function* forWords({ words, isOpen }) {
  for (const [start, { word, misspelt }] of words.entries()) {
    const span = { start, end: start + 1 };
    yield [span, [...word.roots, ...(misspelt?.roots ?? [])].map(wordToken)];

    const next = words[start + 1]?.word;
    const mayBeOneWord = next && !(word.known && next.known) && !word.isNumber && !next.isNumber;
    if (mayBeOneWord)
      yield [{ start, end: start + 2 }, next.roots.map((root) => wordToken(word.text + root))];

    const { text } = misspelt ?? word;
    if (!next && isOpen && text.length >= SEARCH_LIMITS.prefixFrom) yield [span, [asPrefix(wordToken(text))]];
  }
}

/** A list of alternative tokens for each word of a query. A phrase is met whole, or by all of its words. */
export function alternativesFor(reading, kind) {
  const lists = reading.words.map(() => []);
  for (const source of [forWords, forPhrases, forSubjects]) {
    for (const [{ start, end }, tokens] of source(reading, kind)) {
      for (const list of lists.slice(start, end)) list.push(...tokens);
    }
  }
  return lists;
}
