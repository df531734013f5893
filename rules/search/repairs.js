import { MEANINGS, WRITTEN } from "./lexicon.js";
import { nearestKnown } from "./spelling.js";
import { SHORTEST_ROOT, wordOf } from "./words.js";

// Lives as long as the word stays in the cache of words.
const repairsByWord = new WeakMap();

const isUnknown = (word) => !word.known && !word.base && !word.isNumber;

/** "salkımdomates" as its two words, if one of them is in the catalogue. */
function splitInTwo(text) {
  const isCatalogued = ({ known }) => known.root.length > SHORTEST_ROOT && MEANINGS.get(known.root)?.concept;
  for (let at = text.length - SHORTEST_ROOT; at >= SHORTEST_ROOT; at--) {
    if (!WRITTEN.has(text.slice(0, at))) continue;
    const halves = [wordOf(text.slice(0, at)), wordOf(text.slice(at))];
    if (halves[1].known?.root.length >= SHORTEST_ROOT && halves.some(isCatalogued)) return halves;
  }
  return [];
}

/** The known words that an unknown one was probably meant to be: none, one or two. */
function repairsOf(word) {
  if (!repairsByWord.has(word)) {
    const nearest = nearestKnown(word.stems);
    repairsByWord.set(word, nearest ? [{ ...wordOf(nearest.root), known: nearest }] : splitInTwo(word.text));
  }
  return repairsByWord.get(word);
}

/** A known and an unknown word as the one name that they spell, or nearly: "kuş konmaz", "hindstan cevizi". */
function asOneName(first, second) {
  if (second?.clause !== first.clause) return undefined;
  const pair = [first.word, second.word];
  if (!pair.some(isUnknown) || pair.some(({ isNumber, text }) => isNumber || text.length === 1))
    return undefined;

  const joined = wordOf(first.word.text + second.word.text);
  if (MEANINGS.has(joined.known?.root)) return [first, second];
  const [word, other] = pair.some(({ known }) => known) && isUnknown(joined) ? repairsOf(joined) : [];
  const isName = word && !other && MEANINGS.has(word.text) && WRITTEN.get(word.text).includes(" ");
  return isName ? [{ ...first, to: second.to, word, misspelt: joined }] : undefined;
}

/**
 * The same words with misspellings replaced, if `isWanted` accepts the replacement's meaning. A
 * replacement keeps the word as typed in `misspelt`.
 */
export function withRepairs(words, isWanted = () => true) {
  const isAccepted = ({ word, misspelt }) => !misspelt || isWanted(MEANINGS.get(word.known.root) ?? {});
  const repaired = [];
  for (let index = 0; index < words.length; index++) {
    const item = words[index];
    const name = asOneName(item, words[index + 1]);
    if (name?.some(isAccepted)) {
      repaired.push(...name);
      index++;
      continue;
    }
    const repairs = isUnknown(item.word) ? repairsOf(item.word) : [];
    const items = repairs.map((word) => ({ ...item, word, misspelt: item.word }));
    repaired.push(...(items.some(isAccepted) ? items : [item]));
  }
  return repaired;
}
