import { ABBREVIATIONS, KEYS_BY_BEGINNING, MEANINGS } from "./lexicon.js";

/** The meaning of two words as a wholesale market's clerk writes them: "Elma (Yer)", "Y.Dünya". */
function clerksPair(first, second) {
  if (!second) return undefined;
  if (first.isInitial) return ABBREVIATIONS.get(first.word.text + second.word.text);
  if (!second.inBrackets || first.inBrackets) return undefined;
  const meaning = MEANINGS.get(second.word.text + (first.word.known?.root ?? first.word.text));
  return meaning?.concept || meaning?.varietyOf.length > 0 ? meaning : undefined;
}

function longestPhraseAt(words, start, limit = words.length) {
  const { word, clause } = words[start];
  const paired = start + 1 < limit && clerksPair(words[start], words[start + 1]);
  let meaning = paired || MEANINGS.get(word.known?.root);
  let role = paired ? "plain" : word.known?.role;
  let end = start + (paired ? 2 : 1);

  let joined = word.text;
  for (
    let next = start + 1;
    next < limit && words[next].clause === clause && KEYS_BY_BEGINNING.has(joined);
    next++
  ) {
    const { stems, text, known } = words[next].word;
    const stem = stems.find(({ root }) => MEANINGS.has(joined + root));
    if (stem) {
      meaning = MEANINGS.get(joined + stem.root);
      role = known?.role ?? stem.role;
      end = next + 1;
    }
    joined += text;
  }
  return meaning && { meaning, role, start, end, clause };
}

/** Of two phrases that share a word, the later keeps it: "kuru kayısı çekirdeği" is a kind of "çekirdek". */
function phraseAt(words, start) {
  const phrase = longestPhraseAt(words, start);
  if (!phrase || phrase.end - start === 1) return phrase;
  const rival = longestPhraseAt(words, phrase.end - 1);
  const yields =
    rival?.end > phrase.end &&
    (rival.meaning.isOrdinary || (rival.meaning.concept && rival.role === "possessive"));
  return yields ? longestPhraseAt(words, start, rival.start) : phrase;
}

/**
 * The known phrases among some words, the longest first at each place, as
 * `{ meaning, role, start, end, clause }`. `end` is the index after the phrase's last word.
 */
export function findPhrases(words) {
  const phrases = [];
  for (let start = 0; start < words.length;) {
    const phrase = phraseAt(words, start);
    if (phrase) phrases.push(phrase);
    start = phrase?.end ?? start + 1;
  }
  return phrases;
}
