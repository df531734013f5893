import { hasVariety, MEANINGS } from "./lexicon.js";
import { GROWN_FROM, grownId, PLANTING_CATEGORY, PRODUCTS, productOf } from "../catalogue/products.js";

// Tells the goods that a title sells, or a query asks for, from those that only describe them.

const CONJUNCTIONS = new Set(["ve", "ile", "veya", "yaninda"]);

const isGoods = (concept) => concept?.type === "product" || concept?.type === "group";
const isMember = (product, concept) => product.groups.includes(concept.id);
const categoryOf = ({ goods }) =>
  goods.categoryId ?? goods.coversCategoryId ?? membersByGroup.get(goods.id)?.[0].categoryId;

const membersByGroup = new Map();
for (const product of PRODUCTS) {
  for (const id of product.groups) membersByGroup.set(id, [...(membersByGroup.get(id) ?? []), product]);
}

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
    const isNamed = isGoods(meaning.concept);
    const { varietyOf } = meaning;
    const goods = isNamed
      ? meaning.concept
      : (varietyOf.find((of) => of.categoryId === categoryId) ?? varietyOf[0]);
    if (!goods) continue;
    // A variety of several words may hold its product's name: "koyun gübresi".
    const isPlain = isNamed || role === "possessive";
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
      isPlain,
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
    const isPurpose = (other) =>
      other.start < start &&
      ((other.goods === nearest.goods && (nearest.isNamed || !other.isNamed)) ||
        (other.clause === nearest.clause && areListed(words, other, nearest)));
    kept = kept.filter((other) => !isPurpose(other));
  }
  return kept;
}

/** "badem salatalık", "Kavun (Ananas)": a product's name that is a variety of its neighbour. */
function isVarietyOfNeighbour(words, candidate, candidates) {
  if (!candidate.isNamed || !candidate.meaning.variety || candidate.role === "possessive") return false;
  return candidates.some(
    (other) =>
      hasVariety(other.goods, candidate.meaning) &&
      (words[candidate.start].inBrackets ||
        ((other.end === candidate.start || other.start === candidate.end) &&
          other.clause === candidate.clause &&
          categoryOf(other) !== categoryOf(candidate))),
  );
}

/** Turkish names the thing last and marks it: "ceviz kırma makinesi" is a machine. */
function describes(words, candidate, head) {
  if (head.role !== "possessive" || candidate.role === "possessive") return false;
  if (head.clause !== candidate.clause || head.start < candidate.end) return false;
  const between = words.slice(candidate.end, head.start);
  if (between.length > (head.goods.isMinor ? 0 : 2)) return false;
  if (between.some(({ word }) => word.isNumber || CONJUNCTIONS.has(word.text))) return false;
  return head.goods.type === "product" || !(head.goods.isMinor || isMember(candidate.goods, head.goods));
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

/** The product that a name and another word make in the usual order: "Lahana (Kırmızı)", "kuru dağ inciri". */
function reordered(words, candidate) {
  for (const [index, { word, inBrackets, clause }] of words.entries()) {
    if (index >= candidate.start && index < candidate.end) continue;
    const meaning = MEANINGS.get((word.known?.root ?? word.text) + candidate.meaning.key);
    const goods = meaning?.concept ?? meaning?.varietyOf[0];
    if (goods?.type !== "product") continue;
    const follows = index === candidate.end;
    const isOwnGoods = isGoods(MEANINGS.get(word.known?.root)?.concept);
    const isNear = follows || (clause === candidate.clause && index < candidate.start && !isOwnGoods);
    const isKind = goods === candidate.goods || isMember(goods, candidate.goods);
    if ((follows && inBrackets) || (isNear && isKind)) {
      const phrase = { meaning, start: index, end: index + 1 };
      return { ...candidate, goods, isNarrow: meaning.isNarrow, phrases: [...candidate.phrases, phrase] };
    }
  }
  return candidate;
}

/** A variety or the ad's category may tell which kind is meant: "gün kurusu kayısı" is dried. */
function narrowed(candidate, candidates, categoryId) {
  const { goods } = candidate;
  const variety = candidates.find(
    (other) => !other.isNamed && isMember(other.goods, goods) && !hasVariety(goods, other.meaning),
  );
  if (variety) return { ...candidate, goods: variety.goods };
  if (!categoryId || goods.categoryId === categoryId) return candidate;
  const members = membersByGroup.get(goods.id)?.filter((member) => member.categoryId === categoryId);
  return members?.length === 1 ? { ...candidate, goods: members[0] } : candidate;
}

/**
 * What some words are about, the main thing first, each as `{ goods, phrases, isNarrow, isPlain,
 * isGuess }`. `goods` is a product or a group. It `isPlain` if named outright rather than by a
 * variety, and `isGuess` if read from a misspelling.
 */
export function findSubjects(words, phrases, categoryId) {
  const all = candidatesIn(words, phrases, categoryId);
  if (all.length === 0) return all;

  let found = prefer(withoutPurposes(words, phrases, all), ({ role }) => role !== "case");
  found = prefer(found, (one, _, others) => !isVarietyOfNeighbour(words, one, others));
  found = found.map((one) => narrowed(one.isNamed ? reordered(words, one) : one, all, categoryId));
  found = asPlantingStock(found, categoryId);

  // The category outranks grammar only against a minor word: "elma bahçesi" among fruit sells apples.
  const fits = (one) => categoryId !== undefined && categoryOf(one) === categoryId;
  const isHeadOf = (one, head) =>
    describes(words, one, head) && !(head.goods.isMinor && fits(one) && !fits(head));
  found = prefer(found, (one, _, others) => !others.some((head) => isHeadOf(one, head)));

  let best = prefer(found, fits);
  best = prefer(best, ({ isGuess }) => !isGuess);
  best = prefer(best, ({ goods }) => !goods.isMinor);
  best = prefer(best, ({ goods }) => goods.type === "product");
  const [main] = prefer(best, ({ isPlain }) => isPlain);
  if (!main) return [];

  const isAlsoSold = (one) =>
    one.goods !== main.goods &&
    one.goods.type === "product" &&
    !one.goods.isMinor &&
    (areListed(words, main, one) ||
      areListed(words, one, main) ||
      (one.isPlain && !one.isGuess && categoryOf(one) === categoryOf(main)));
  return [main, ...found.filter(isAlsoSold)];
}
