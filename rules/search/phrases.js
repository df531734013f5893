import { KEYS_BY_BEGINNING, MEANINGS } from "./lexicon.js";

function longestPhraseAt(words, start) {
  const { word, clause } = words[start];
  let meaning = MEANINGS.get(word.known?.root);
  let role = word.known?.role;
  let end = start + 1;

  let joined = word.text;
  for (let next = end; words[next]?.clause === clause && KEYS_BY_BEGINNING.has(joined); next++) {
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

/**
 * The known phrases among some words, the longest first at each place, as
 * `{ meaning, role, start, end, clause }`. `end` is the index after the phrase's last word.
 */
export function findPhrases(words) {
  const phrases = [];
  for (let start = 0; start < words.length;) {
    const phrase = longestPhraseAt(words, start);
    if (phrase) phrases.push(phrase);
    start = phrase?.end ?? start + 1;
  }
  return phrases;
}
