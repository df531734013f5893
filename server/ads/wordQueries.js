import { wordsOf } from "@tarim-agi/rules/text";
import { sql } from "kysely";

import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { countUpTo } from "#server/platform/database/counting.js";
import { throughIndex } from "#server/platform/database/dialects.js";
import { AFTER_EVERY_LETTER, RARE_BELOW, stemOf } from "#server/platform/search.js";

import { isOnShelf } from "./shelfQueries.js";

// `adWords` has a row for each word of each ad on the shelf, ordered by the word's first three
// letters and then by time. All that a word can match therefore lies together, newest first, and a
// shorter word is a stem of its own. The rows repeat what lists filter by, so a search needs no join.
// Indexes hold the same rows by stem and price, and find a rare word under a common stem.

function sharedLength(word, other = "") {
  let length = 0;
  while (length < other.length && word[length] === other[length]) length += 1;
  return length;
}

export function wordRowsOf(ad) {
  if (!isOnShelf(ad)) return [];
  const { publishedAt, provinceId, districtId, categoryId, priceKurus, tonKurus, updatedAt } = ad;
  const facets = { publishedAt, provinceId, districtId, categoryId, priceKurus, tonKurus, updatedAt };
  return wordsOf(`${ad.title} ${ad.description}`)
    .sort()
    .map((word, index, words) => ({
      stem: stemOf(word),
      word,
      overlap: sharedLength(word, words[index - 1]),
      ...facets,
    }));
}

export async function indexAd(db, ad) {
  await db.deleteFrom("adWords").where("publishedAt", "=", ad.publishedAt).execute();
  const rows = wordRowsOf(ad);
  if (rows.length > 0) await db.insertInto("adWords").values(rows).execute();
}

/** The values that the conditions below need for the words of a search. */
export function wordValues(words) {
  const values = {};
  words.forEach((word, index) => {
    values[`stem${index}`] = stemOf(word);
    values[`from${index}`] = word;
    values[`to${index}`] = word + AFTER_EVERY_LETTER;
    values[`length${index}`] = word.length;
  });
  return values;
}

const beginsWithWord = (params, index) =>
  sql`word >= ${params[`from${index}`]} and word < ${params[`to${index}`]}`;

/** A condition on the innermost `adWords`. */
const matchesWord = (params, index) =>
  sql`stem = ${params[`stem${index}`]} and ${beginsWithWord(params, index)}`;

// The index of whole words serves only a query that repeats its condition.
const matchesLongWord = (params) => sql`word != stem and ${beginsWithWord(params, 0)}`;

// SQLite gives the table's own tree this name.
const indexBy = (column) => (column === "publishedAt" ? "sqlite_autoindex_adWords_1" : `words_${column}`);

/** One row, under the name `ads`, for each ad that has the first word, read in the order of `scanBy`. */
export function holdersOfFirstWord(db, params, scanBy) {
  return (
    db
      .selectFrom(throughIndex(db, "adWords", indexBy(scanBy), "ads"))
      .where(scanBy === "word" ? matchesLongWord(params) : matchesWord(params, 0))
      // Where several of an ad's words match, as "domates" and "domatesler" do, this holds for the
      // first alone: the others have the whole of what was typed in common with the word before them.
      .where("overlap", "<", params.length0)
  );
}

/**
 * A condition on `ads`. Not `exists`, which the planners turn into a join that may read all of the
 * commoner word first. Under the word's stem, the rows of one ad after another lie close together.
 */
export const hasWord = (db, params, index) =>
  sql`1 = (select 1 from ${throughIndex(db, "adWords", indexBy("publishedAt"))}
    where "adWords"."publishedAt" = ads."publishedAt" and ${matchesWord(params, index)} limit 1)`;

const selectHolderCount = compiledQuery((db, params) =>
  countUpTo(db, db.selectFrom("adWords").where(matchesLongWord(params)).orderBy("word"), RARE_BELOW),
);

async function findRareWord(db, words) {
  for (const word of words.filter((word) => word !== stemOf(word))) {
    const [{ count }] = await selectHolderCount(db, wordValues([word]));
    if (count < RARE_BELOW) return word;
  }
  return undefined;
}

const selectDepth = compiledQuery((db, params) =>
  holdersOfFirstWord(db, params, "publishedAt")
    .select("publishedAt")
    .orderBy("publishedAt", "desc")
    .limit(sql.lit(1))
    .offset(sql.lit(50)),
);

/** The words, rarest first: the rarer a word, the further back its fiftieth ad lies. */
async function rarestFirst(db, words) {
  if (words.length < 2) return words;
  const depths = new Map();
  for (const word of words)
    depths.set(word, (await selectDepth(db, wordValues([word])))[0]?.publishedAt ?? 0);
  return words.toSorted((a, b) => depths.get(a) - depths.get(b));
}

/** The words with the one to start from first, and whether that one `isRare` enough to read whole. */
export async function planWords(db, words) {
  const rare = await findRareWord(db, words);
  if (!rare) return { words: await rarestFirst(db, words), isRare: false };
  return { words: [rare, ...words.filter((word) => word !== rare)], isRare: true };
}
