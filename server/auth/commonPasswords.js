import { ACCOUNT_LIMITS } from "@tarim-agi/rules/limits";
import { fold } from "@tarim-agi/rules/text";
import { dictionary } from "@zxcvbn-ts/language-common";

const COMMON = new Set(
  dictionary["passwords-common"].filter((password) => password.length >= ACCOUNT_LIMITS.password.min),
);

// What that list lacks: the words that people in Türkiye reach for first, and the digits they add.
const TURKISH =
  /^(sifre|sifrem|parola|turkiye|istanbul|ankara|galatasaray|fenerbahce|besiktas|trabzonspor|ataturk|bismillah|seniseviyorum|tarim|tarimagi|ciftci)(1|12|123|1234|12345|123456|1453|1903|1905|1907|1923)?$/;

const ONE_CHARACTER_REPEATED = /^(.)\1+$/;

export function isCommonPassword(password) {
  const folded = fold(password);
  return COMMON.has(folded) || TURKISH.test(folded) || ONE_CHARACTER_REPEATED.test(folded);
}
