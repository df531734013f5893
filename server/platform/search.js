import { PAGE_SIZE, SEARCH_LIMITS } from "@tarim-agi/rules/limits";
import { searchTerms, wordsOf } from "@tarim-agi/rules/text";
import { sql } from "kysely";

import { compiledQuery } from "./database/compiledQuery.js";
import { countUpTo } from "./database/counting.js";
import { estimateRows } from "./database/dialects.js";
import { fetchPage, inPageOrder } from "./paging.js";

// One table of folded words serves every kind of record, on both databases, by range scans. Ads
// alone, being many and filtered in many ways, have their own: see ads/wordQueries.js.

export const AFTER_EVERY_LETTER = "\u{10ffff}";

/** A word that fewer records hold is always rare: reading them all is quick. */
export const RARE_BELOW = 300;

// How many rows of a list are asked for common words, before all their holders are read after all.
const MOST_ASKED = 4000;

export const stemOf = (word) => [...word].slice(0, SEARCH_LIMITS.prefixFrom).join("");

export const termRowsOf = (kind, itemId, text, sortKey = null) =>
  wordsOf(text).map((term) => ({ kind, term, itemId, sortKey }));

export async function removeFromSearch(db, itemId) {
  await db.deleteFrom("searchTerms").where("itemId", "=", itemId).execute();
}

/**
 * Makes a record findable by the words of `texts`, in place of its earlier words. Records of the one
 * kind that gives a `sortKey` can be read in its order: see `sortedHolders`.
 */
export async function indexForSearch(db, kind, itemId, texts, sortKey) {
  await removeFromSearch(db, itemId);
  const rows = termRowsOf(kind, itemId, texts.join(" "), sortKey);
  if (rows.length > 0) await db.insertInto("searchTerms").values(rows).execute();
}

const rangeOf = ({ word, isPrefix }) => ({ from: word, to: isPrefix ? word + AFTER_EVERY_LETTER : word });

const isIn = ({ from, to }) => sql`term between ${from} and ${to}`;

const holdersOf = (db, kind, range) =>
  db.selectFrom("searchTerms").where("kind", "=", kind).where(isIn(range));

const selectHolderCount = compiledQuery((db, range, { kinds, most }) => {
  const counts = kinds.map((kind) => countUpTo(db, holdersOf(db, kind, range).orderBy("term"), most));
  return db.selectNoFrom(sql`${sql.join(counts, sql` + `)}`.as("count"));
});

/** A condition that starts from the words, and costs as much as there are records that hold any. */
function isAmongHolders(db, { table, idColumns }, ranges) {
  const [ids, ...otherIds] = ranges.map((range) => {
    const [first, ...others] = Object.entries(idColumns).map(([kind, column]) => {
      const holders = holdersOf(db, kind, range).select("itemId");
      return column === "id" ? holders : db.selectFrom(table).select("id").where(column, "in", holders);
    });
    return db.selectFrom(first.unionAll(others).as("holders")).select("itemId");
  });
  return sql`${sql.ref(`${table}.id`)} in ${ids.intersect(otherIds)}`;
}

/** A condition that asks each row. Not `exists`, which the planners may turn into the other way. */
function holdsItself(idColumns, ranges) {
  const holds = (range) => sql`1 = (select 1 from "searchTerms"
    where "itemId" in (${sql.join(idColumns.map(sql.ref))}) and ${isIn(range)} limit 1)`;
  return sql`(${sql.join([sql`true`, ...ranges.map(holds)], sql` and `)})`;
}

/**
 * The number of holders up to which reading a word's holders is quicker than asking row after row.
 * If each of k words is in h of n rows, one row in (n / h)^k matches, and a page needs that many.
 * Reading a holder costs about as much as asking three rows.
 */
async function breakEven(db, table, wordCount) {
  const rows = await estimateRows(db, table);
  const holders = ((PAGE_SIZE / 3) * rows ** wordCount) ** (1 / (wordCount + 1));
  // In steps, since each number makes a statement of its own.
  return RARE_BELOW * Math.max(1, Math.round(holders / RARE_BELOW));
}

/** The words whose holders are few enough to read: the rarest, all of them, or none. */
async function wordsToRead(db, ranges, { kinds, rareBelow }) {
  // Holders that are read only to be matched against one another cost less.
  const most = ranges.length > 1 ? 2 * rareBelow : rareBelow;
  const counts = [];
  for (const range of ranges) counts.push((await selectHolderCount(db, range, { kinds, most }))[0].count);

  const fewest = Math.min(...counts);
  if (fewest >= RARE_BELOW && Math.max(...counts) < most) return ranges;
  return fewest < rareBelow ? [ranges[counts.indexOf(fewest)]] : [];
}

/**
 * Plans a search of `table`, whose `idColumns` name by kind the records that may hold each word.
 * It answers two conditions for `where` that match the same rows: `fromWords` reads the words'
 * holders, and `rowByRow` asks each row by its `ids`, which can pay only if the words `areCommon`.
 * A query without words matches nothing. `rareBelow` may set from how many holders a word is common.
 */
export async function planSearch(db, query, subject) {
  const { table, idColumns } = subject;
  const ranges = searchTerms(query).map(rangeOf);
  if (ranges.length === 0) return { areCommon: false, fromWords: sql`false`, ids: [] };

  const ids = Object.values(idColumns).map((column) => `${table}.${column}`);
  const rareBelow = subject.rareBelow ?? (await breakEven(db, table, ranges.length));
  const few = await wordsToRead(db, ranges, { kinds: Object.keys(idColumns), rareBelow });
  const areCommon = few.length === 0;
  const listed = areCommon ? ranges : few;
  const asked = ranges.filter((range) => !listed.includes(range));
  return {
    table,
    ids,
    firstRange: ranges[0],
    areCommon,
    fromWords: sql`(${isAmongHolders(db, subject, listed)} and ${holdsItself(ids, asked)})`,
    rowByRow: holdsItself(ids, ranges),
  };
}

/**
 * The matches among the first `count` of some ordered rows that select the search's `ids`. Read in
 * the same order, it asks no more of them than a page takes.
 */
function matchesAtTop(db, ordered, { table, rowByRow }, count) {
  return db
    .selectFrom(ordered.limit(sql.lit(count)).as(table))
    .selectAll()
    .where(rowByRow);
}

/** One page of the keys of those `rows` that match a search. Common words soon fill it from the top. */
export async function fetchMatches(db, rows, search, order, page) {
  const keys = rows.select([...new Set([...Object.keys(order.by), ...search.ids])]);
  if (search.areCommon) {
    const top = matchesAtTop(db, inPageOrder(keys, order, page), search, MOST_ASKED);
    const found = await fetchPage(top, order, page);
    if (found.nextPage) return found;
  }
  return fetchPage(keys.where(search.fromWords), order, page);
}

/** The holders of a search's first word, which an index has in the order of `sortKey` and `itemId`. */
export function sortedHolders(db, { firstRange: range }) {
  return db
    .selectFrom("searchTerms")
    .select(["sortKey", "itemId"])
    .distinct()
    .where("sortKey", "is not", null)
    .where(sql`substr(term, 1, ${sql.lit(SEARCH_LIMITS.prefixFrom)})`, "=", stemOf(range.from))
    .where(isIn(range));
}
