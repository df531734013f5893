import { SEARCH_LIMITS } from "../limits.js";
import { findPhrases } from "./phrases.js";
import { findSubjects } from "./subject.js";
import {
  asPrefix,
  categoryToken,
  placeTokens,
  soldInGroupToken,
  soldToken,
  titleToken,
  wordToken,
} from "./tokens.js";

/** The tokens of ads that sell a subject. A variety alone stands for each product that has it. */
function subjectTokens({ goods, meaning, isNarrow, isNamed }) {
  const sameVariety = meaning.varietyOf.map(({ id }) => soldToken(id));
  if (!isNamed && meaning.varietyOf.includes(goods)) return sameVariety;
  const own = isNarrow ? [soldToken(goods.id)] : [soldToken(goods.id), soldInGroupToken(goods.id)];
  return goods === meaning.concept ? [...own, ...sameVariety] : own;
}

/** The tokens of which an ad must have one to be the thing asked for, rather than mention it. */
function thingTokens({ words, subjects, endings, isOpen }) {
  const tokens = subjects.flatMap(subjectTokens);
  if (subjects.length > 0 || !words.at(-1).word.known) {
    for (const ending of endings)
      tokens.push(...findSubjects(ending.words, findPhrases(ending.words)).flatMap(subjectTokens));
  }
  if (subjects.some(({ isGuess }) => !isGuess)) return tokens;

  // Goods that the catalogue lacks are the thing where a title has the word.
  for (const [index, { word, misspelt = word }] of words.entries()) {
    const isUnknown = !misspelt.known && !misspelt.isNumber && (word === misspelt || subjects.length > 0);
    if (!isUnknown || misspelt.text.length < SEARCH_LIMITS.prefixFrom) continue;
    tokens.push(...misspelt.roots.map(titleToken));
    if (isOpen && index === words.length - 1) {
      // A beginning of no goods, such as that of a place, sets no ad above another.
      if (endings.length > 0 && tokens.length === misspelt.roots.length) return [];
      tokens.push(asPrefix(titleToken(misspelt.text)));
    }
  }
  return tokens;
}

/** The terms that an ad must meet to stand above the divider. */
export function primaryTerms(reading) {
  if (reading.category) return [[categoryToken(reading.category.id)]];
  const places = reading.places.map(({ meaning: { place, key } }) =>
    place.provinceIds.length > 1 ? [...placeTokens(place), wordToken(key)] : placeTokens(place),
  );
  return [thingTokens(reading), ...places].filter((term) => term.length > 0);
}
