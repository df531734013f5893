import { LRUCache } from "lru-cache";

import { fromTermBits } from "../adTerms.js";
import { GROUPS, OTHER_CATEGORY, productOf } from "../catalogue/products.js";
import { LAND_CATEGORY, categoryOf } from "../categories.js";
import { hasVariety } from "./lexicon.js";
import { tokenOfLot } from "./lots.js";
import { findPhrases } from "./phrases.js";
import { withRepairs } from "./repairs.js";
import { findSubjects, isSameCategory } from "./subject.js";
import {
  categoryToken,
  districtToken,
  FOR_SALE_TOKEN,
  mentionToken,
  placeTokens,
  provinceToken,
  soldInGroupToken,
  soldToken,
  titleToken,
  wordToken,
} from "./tokens.js";
import { splitText } from "./words.js";

const TO_LET_TOKEN = mentionToken("kiralik");

function readTitle(title) {
  const typed = splitText(title);
  const words = withRepairs(typed);
  return { typed, words, phrases: findPhrases(words) };
}

function subjectsOf({ words, phrases }, categoryId) {
  // "Diğer" says nothing about the goods.
  const hint = categoryId && categoryId !== OTHER_CATEGORY ? categoryId : undefined;
  // A guess at a misspelling needs the category on its side: a "havuz" among machines is no carrot.
  return findSubjects(words, phrases, hint).filter(
    ({ isGuess, goods }) => !isGuess || !hint || (goods.categoryId ?? hint) === hint,
  );
}

/** The id of the product that a title sells, or null. The ad's category settles doubts, if it is known. */
export function readProduct(title, { categoryId } = {}) {
  return (
    subjectsOf(readTitle(title), categoryId).find(({ goods }) => goods.type === "product")?.goods.id ?? null
  );
}

/** Whether a title plainly sells something else than the product that its seller chose. */
export function namesOtherProduct(title, productId) {
  const chosen = productOf(productId);
  const subjects = subjectsOf(readTitle(title), chosen?.categoryId);
  const isChosen = ({ goods, meaning }) =>
    goods === chosen || chosen?.groups.includes(goods.id) || hasVariety(chosen, meaning);
  const isCertain = ({ goods, isGuess }) => goods.type === "product" && !goods.isMinor && !isGuess;
  return subjects.some(isCertain) && !subjects.some(isChosen);
}

function addRoots(tokens, roots) {
  for (const root of roots) tokens.add(wordToken(root));
}

function addWord(tokens, { roots, base, text }) {
  addRoots(tokens, roots);
  // "kuzulu" mentions a lamb, but "ünlü" no flour and "ilaçsız" no pesticide.
  if (base?.length > 3 && !text.endsWith("z")) tokens.add(wordToken(base));
}

function addText(tokens, { typed, words, phrases }, { withGroups }) {
  for (const { word } of typed) addWord(tokens, word);
  for (const { word, misspelt } of words) if (misspelt) addWord(tokens, word);
  for (const { meaning } of phrases) {
    if (meaning.variety) tokens.add(wordToken(meaning.variety));
    else if (!meaning.concept) tokens.add(wordToken(meaning.key));
    if (!meaning.concept) continue;
    tokens.add(mentionToken(meaning.concept.id));
    if (withGroups) for (const id of meaning.concept.groups) tokens.add(mentionToken(id));
  }
}

function addSold(tokens, goods) {
  tokens.add(mentionToken(goods.id));
  tokens.add(goods.type === "product" ? soldToken(goods.id) : soldInGroupToken(goods.id));
  for (const id of goods.groups) tokens.add(soldInGroupToken(id));
  if (goods.plantId) tokens.add(mentionToken(goods.plantId));
}

function addAd(tokens, title, { productId, categoryId, lotKg, terms = 0 }) {
  const read = subjectsOf(title, categoryId).map(({ goods }) => goods);
  const chosen = productOf(productId);
  const sold = chosen && !read.includes(chosen) ? [chosen] : read;
  for (const goods of sold) addSold(tokens, goods);
  for (const { meaning } of title.phrases) {
    // "Kurbanlık koyun" is of that group on its seller's word.
    const isOwnGroup =
      meaning.concept?.type === "group" && sold.some((goods) => isSameCategory(goods, meaning.concept));
    if (isOwnGroup) tokens.add(soldInGroupToken(meaning.concept.id));
  }
  for (const group of GROUPS)
    if (categoryId && group.coversCategoryId === categoryId) tokens.add(soldInGroupToken(group.id));
  if (fromTermBits(terms).includes("forRent")) tokens.add(TO_LET_TOKEN);
  if (sold[0]?.categoryId === LAND_CATEGORY && !tokens.has(TO_LET_TOKEN)) tokens.add(FOR_SALE_TOKEN);
  tokens.add(tokenOfLot(lotKg));

  for (const { word } of title.typed) {
    if (!word.known && !word.isNumber) for (const root of word.roots) tokens.add(titleToken(root));
  }
  // "Giresun fındığı" is Giresun's wherever it is sold.
  for (const { meaning } of title.phrases) {
    const isOnePlace = meaning.place?.provinceIds.length <= 1 && !meaning.concept && !meaning.isOrdinary;
    if (isOnePlace) for (const token of placeTokens(meaning.place)) tokens.add(token);
  }
}

function bodyTokens(text, options) {
  const [tokens, words] = [new Set(), splitText(text)];
  addText(tokens, { typed: words, words, phrases: findPhrases(words) }, options);
  return [...tokens];
}

const latestDescriptions = new LRUCache({
  max: 200,
  memoMethod: (text) => bodyTokens(text, { withGroups: false }),
});

/** Most of the work of indexing a long ad. The latest are remembered, so it can be done beforehand. */
export const adDescriptionTokens = (description) => latestDescriptions.memo(description ?? "");

/**
 * The distinct tokens under which a record is indexed. `kind` is "ad", "service", "profile" or
 * "topic", and any other field may be absent. `name` is a person's, `lotKg` is the weight of all
 * that an ad offers, and `terms` are its terms as stored.
 */
export function documentTokens(record) {
  const { kind, title, description, name, profession, categoryId, provinceId, districtId } = record;
  const tokens = new Set();
  const isAd = kind === "ad";

  const heading = readTitle(title ?? "");
  addText(tokens, heading, { withGroups: true });
  if (isAd) addAd(tokens, heading, record);
  if (profession) addText(tokens, readTitle(profession), { withGroups: true });
  for (const { word } of splitText(name ?? "")) addRoots(tokens, [word.text, ...word.roots]);

  // An ad's category names other goods too: not all of "Yem ve Saman" is straw.
  const body = isAd
    ? adDescriptionTokens(description)
    : bodyTokens([description, categoryOf(categoryId)?.name].join("\n"), { withGroups: true });
  for (const token of body) tokens.add(token);

  if (categoryId) tokens.add(categoryToken(categoryId));
  if (provinceId) tokens.add(provinceToken(provinceId));
  if (districtId) tokens.add(districtToken(districtId));
  return [...tokens];
}
