import { hasVariety, MEANINGS } from "./lexicon.js";
import { GROWN_FROM, grownId, PLANTING_CATEGORY, PRODUCTS, productOf } from "../catalogue/products.js";
import { MACHINE_CATEGORY } from "../categories.js";

// Tells the goods that a title sells, or a query asks for, from those that only describe them.

const CONJUNCTIONS = new Set(["ve", "ile", "veya", "yaninda"]);

const isGoods = (concept) => concept?.type === "product" || concept?.type === "group";
const isMember = (product, concept) => product.groups.includes(concept.id);

const membersByGroup = new Map();
for (const product of PRODUCTS) {
  for (const id of product.groups) membersByGroup.set(id, [...(membersByGroup.get(id) ?? []), product]);
}

const categoryOfGoods = (goods) =>
  goods.categoryId ?? goods.coversCategoryId ?? membersByGroup.get(goods.id)?.[0].categoryId;
const categoryOf = ({ goods }) => categoryOfGoods(goods);

export const isSameCategory = (a, b) => categoryOfGoods(a) === categoryOfGoods(b);

const hasConjunction = (words, from, to) =>
  words.slice(from, to).some(({ word }) => CONJUNCTIONS.has(word.text));

/** The candidates that pass a test, or all of them if none does. */
function prefer(candidates, test) {
  if (candidates.length < 2) return candidates;
  const passing = candidates.filter(test);
  return passing.length > 0 ? passing : candidates;
}

function candidatesIn(words, phrases, categoryId) {
  const candidates = [];
  for (const phrase of phrases) {
    const { meaning, role, start, end, clause } = phrase;
    // The category decides between a name and a variety: "kazayağı" is a herb, and a cultivator.
    const fitting = meaning.varietyOf.find((product) => product.categoryId === categoryId);
    const isNamed = isGoods(meaning.concept) && (!fitting || meaning.concept.categoryId === categoryId);
    const goods = isNamed ? meaning.concept : (fitting ?? meaning.varietyOf[0]);
    if (!goods) continue;
    const isGuess = end - start === 1 && Boolean(words[start].misspelt);
    const isNarrow = isNamed && meaning.isNarrow;
    candidates.push({
      goods,
      meaning,
      role,
      start,
      end,
      clause,
      isNamed,
      isGuess,
      isNarrow,
      phrases: [phrase],
    });
  }
  return candidates;
}

/** "arpa ve buğday", "arpa, buğday" */
const areListed = (words, a, b) =>
  a.end === b.start
    ? a.clause !== b.clause
    : a.end + 1 === b.start && CONJUNCTIONS.has(words[a.end].word.text);

/** "traktör için lastik" and "buğday ekili tarla" sell no tractor and no wheat. */
function withoutPurposes(words, phrases, candidates) {
  let kept = candidates;
  for (const { meaning, start } of phrases) {
    if (!meaning.isPurpose) continue;
    const nearest = kept.findLast(
      ({ end, clause }) => end <= start && start - end < 3 && clause === words[start].clause,
    );
    if (!nearest) continue;
    // Crops before it are a list, but a machine may be the thing itself: "pulluk traktör arkası".
    const isAlike = (other) =>
      categoryOf(nearest) === MACHINE_CATEGORY
        ? other.goods === nearest.goods
        : categoryOf(other) === categoryOf(nearest);
    const isPurpose = (other) =>
      other === nearest ||
      (other.start < start && other.clause === nearest.clause && nearest.isNamed && isAlike(other));
    kept = kept.filter((other) => !isPurpose(other));
  }
  return kept;
}

/** "badem salatalık", "Kavun (Ananas)": a product's name that is a variety of its neighbour. */
function isVarietyOfNeighbour(words, candidate, candidates) {
  if (!candidate.isNamed || !candidate.meaning.variety || candidate.role === "possessive") return false;
  return candidates.some((other) => {
    if (!hasVariety(other.goods, candidate.meaning)) return false;
    if (words[candidate.start].inBrackets) return true;
    if (other.clause !== candidate.clause) return false;
    const precedes = candidate.end === other.start;
    // Goods of one category may be a list: "ceviz badem fındık".
    if (categoryOf(other) === categoryOf(candidate)) return precedes && candidates.length === 2;
    return precedes || other.end === candidate.start;
  });
}

/** Turkish names the thing last and marks it: "ceviz kırma makinesi" is a machine. */
function describes(words, candidate, head) {
  if (head.clause !== candidate.clause || head.start < candidate.end || candidate.role === "possessive")
    return false;
  if (isMember(candidate.goods, head.goods)) return false;
  if (!head.isNamed && hasVariety(candidate.goods, head.meaning)) return false;
  const gap = head.start - candidate.end;
  // Machines often go without the mark: "traktör römork".
  const areMachines = head.isNamed && [candidate, head].every((one) => categoryOf(one) === MACHINE_CATEGORY);
  if (head.role !== "possessive") return areMachines && gap === 0 && !head.goods.isMinor;
  if (head.goods.isMinor) return gap === 0 && head.goods.type === "product";
  const hasNumber = words.slice(candidate.end, head.start).some(({ word }) => word.isNumber);
  return gap <= 2 && !hasNumber && !hasConjunction(words, candidate.end, head.start);
}

function grownAs(plant, formId) {
  const sameKind = { fide: "fidan", fidan: "fide" }[formId];
  return productOf(grownId(plant.id, formId)) ?? (sameKind && productOf(grownId(plant.id, sameKind)));
}

/** "ceviz ve badem fidanı", "tohumluk patates": beside such a word, each plant is its sapling or seed. */
function asPlantingStock(candidates, categoryId) {
  const isPlanting = categoryId === PLANTING_CATEGORY;
  const formOf = ({ goods }) =>
    [goods.id, ...(isPlanting ? goods.groups : [])].find((id) => id in GROWN_FROM);
  const forms = candidates.filter(formOf);
  if (!isPlanting && !forms.some(({ role }) => !categoryId || role === "possessive")) return candidates;

  const grown = candidates.flatMap((plant) => {
    const form = forms.find(({ start }) => start > plant.start) ?? forms.at(-1);
    const formId = form ? formOf(form) : plant.goods.grownFrom[0];
    const goods = formId && grownAs(plant.goods, formId);
    return goods
      ? [{ ...plant, goods, isNarrow: false, phrases: [...plant.phrases, ...(form?.phrases ?? [])] }]
      : [];
  });
  if (grown.length === 0) return candidates;
  const others = candidates.filter(
    (other) => !formOf(other) && other.role === "possessive" && other.start > forms[0]?.start,
  );
  // "domates fidesi viyolü" still has a head of its own.
  return [...grown, ...others.filter(({ start }) => !grown.some((plant) => plant.start === start))];
}

/** The product that a name and another word make in the usual order: "lahana kırmızı", "kuru dağ inciri". */
function reordered(words, candidate) {
  for (const [index, { word, clause }] of words.entries()) {
    if (index >= candidate.start && index < candidate.end) continue;
    const meaning = MEANINGS.get((word.known?.root ?? word.text) + candidate.meaning.key);
    const goods = meaning?.concept ?? meaning?.varietyOf[0];
    if (goods?.type !== "product") continue;
    const follows = index === candidate.end;
    const isOwnGoods = isGoods(MEANINGS.get(word.known?.root)?.concept);
    const isNear = follows || (clause === candidate.clause && index < candidate.start && !isOwnGoods);
    const isKind = goods === candidate.goods || isMember(goods, candidate.goods);
    if (isNear && isKind) {
      const phrase = { meaning, start: index, end: index + 1 };
      return { ...candidate, goods, isNarrow: meaning.isNarrow, phrases: [...candidate.phrases, phrase] };
    }
  }
  return candidate;
}

/** A variety or the ad's category may tell which kind is meant: "gün kurusu kayısı" is dried. */
function narrowed(words, candidate, candidates, categoryId) {
  const { goods } = candidate;
  const variety = candidates.find(
    (other) =>
      isMember(other.goods, goods) &&
      (other.isNamed ? words[other.start].inBrackets : !hasVariety(goods, other.meaning)),
  );
  if (variety) return { ...candidate, goods: variety.goods };
  if (!categoryId || goods.categoryId === categoryId) return candidate;
  const members = membersByGroup.get(goods.id)?.filter((member) => member.categoryId === categoryId);
  return members?.length === 1 ? { ...candidate, goods: members[0] } : candidate;
}

/**
 * What some words are about, the main thing first, each as `{ goods, phrases, isNarrow, isNamed,
 * isGuess }`. `goods` is a product or a group. It `isNamed` unless only a variety stands for it,
 * and `isGuess` if read from a misspelling.
 */
export function findSubjects(words, phrases, categoryId) {
  const all = candidatesIn(words, phrases, categoryId);
  if (all.length === 0) return all;

  let found = prefer(withoutPurposes(words, phrases, all), ({ role }) => role !== "case");
  found = prefer(found, (one, _, others) => !isVarietyOfNeighbour(words, one, others));
  found = found.map((one) => narrowed(words, one.isNamed ? reordered(words, one) : one, all, categoryId));
  found = asPlantingStock(found, categoryId);

  // The category outranks grammar only against a minor word: "elma bahçesi" among fruit sells apples.
  const fits = (one) => categoryId !== undefined && categoryOf(one) === categoryId;
  const isHeadOf = (one, head) =>
    describes(words, one, head) && !(head.goods.isMinor && fits(one) && !fits(head));
  found = prefer(found, (one, _, others) => !others.some((head) => isHeadOf(one, head)));

  let best = prefer(found, fits);
  best = prefer(
    best,
    ({ isGuess, goods }) => !isGuess || all.some(({ meaning }) => hasVariety(goods, meaning)),
  );
  best = prefer(best, ({ goods }) => !goods.isMinor);
  best = prefer(best, ({ goods }) => goods.type === "product");
  // A make gives way to a name, unless they are two things: "Fiat 480 ve römork".
  const standsApart = (one, named) =>
    hasConjunction(words, one.end, named.start) && !hasVariety(named.goods, one.meaning);
  const [main] = prefer(
    best,
    (one) => one.isNamed || best.every((other) => !other.isNamed || standsApart(one, other)),
  );
  if (!main) return [];

  const isAlsoSold = (one) =>
    one.goods !== main.goods &&
    one.goods.type === "product" &&
    !one.goods.isMinor &&
    (areListed(words, main, one) ||
      areListed(words, one, main) ||
      (one.isNamed && !one.isGuess && categoryOf(one) === categoryOf(main)));
  return [main, ...found.filter(isAlsoSold)];
}
