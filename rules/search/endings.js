// Turkish noun endings, on folded text: plural, then possessive, then case, then "-dir".

const VOWEL_AT_END = /[aeiou]$/;
const HARDENED = { g: "k", b: "p", d: "t" };

/** "I" stands for i or u, and "A" for a or e. Vowel harmony is not checked, as loanwords break it. */
function spellOut(pattern) {
  const vowels = { I: "iu", A: "ae" }[pattern.match(/[IA]/)?.[0]];
  return vowels ? [...vowels].flatMap((vowel) => spellOut(pattern.replace(/[IA]/, vowel))) : [pattern];
}

const possessives = (afterVowel) => (afterVowel ? ["sI", "m", "mIz", "nIz"] : ["I", "Im", "ImIz", "InIz"]);

function cases(afterVowel, afterThirdPerson) {
  if (afterThirdPerson) return ["nI", "nA", "ndA", "ndAn", "ndAki", "nIn", "ylA"];
  if (afterVowel) return ["yI", "yA", "dA", "dAn", "dAki", "nIn", "ylA"];
  return ["I", "A", "dA", "tA", "dAn", "tAn", "dAki", "tAki", "In", "lA"];
}

/** Every ending with its role. One that can be read in two ways keeps the first role given here. */
function endingsAfter(rootEndsInVowel) {
  const roles = new Map();
  const add = (pattern, role) => {
    for (const copula of ["", "dIr", "tIr"]) {
      for (const ending of spellOut(pattern + copula)) if (!roles.has(ending)) roles.set(ending, role);
    }
  };
  for (const plural of ["", "lAr"]) {
    const afterVowel = rootEndsInVowel && !plural;
    add(plural, "plain");
    for (const possessive of possessives(afterVowel)) {
      const isThirdPerson = possessive.endsWith("I");
      add(plural + possessive, isThirdPerson ? "possessive" : "plain");
      for (const ending of cases(isThirdPerson, isThirdPerson)) add(plural + possessive + ending, "case");
    }
    for (const ending of cases(afterVowel, false)) add(plural + ending, "case");
  }
  return roles;
}

const AFTER_VOWEL = endingsAfter(true);
const AFTER_CONSONANT = endingsAfter(false);

/**
 * Every way to cut a folded word into a root and an ending, the longest root first, as
 * `{ root, role }`. The role is "plain", "possessive" (keçi *sütü*) or "case" (*tarlada*).
 */
export function stemsOf(word) {
  const stems = [{ root: word, role: "plain" }];
  for (let length = word.length - 1; length >= 2; length--) {
    const root = word.slice(0, length);
    const ending = word.slice(length);
    const role = (VOWEL_AT_END.test(root) ? AFTER_VOWEL : AFTER_CONSONANT).get(ending);
    if (!role) continue;
    stems.push({ root, role });
    const hardened = /^[aeiu]/.test(ending) && HARDENED[root.at(-1)];
    if (hardened) stems.push({ root: root.slice(0, -1) + hardened, role });
  }
  return stems;
}

/** The noun that "kuzulu", "salçalık", "susuz" or "seracılık" is made from. */
export const baseOf = (word) => word.match(/^(.{3,}?)(?:l[iu]k?|c[iu](?:l[iu]k)?|s[iu]z)$/)?.[1];
