import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { readQuery } from "@tarim-agi/rules/search/query";
import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";

import { tokenIndexOf } from "./entryQueries.js";

const SYNTAX = {
  postgres: { and: " & ", or: " | ", andNot: " & !", token: (text) => `'${text}'`, prefix: ":*" },
  sqlite: { and: " AND ", or: " OR ", andNot: " NOT ", token: (text) => `"${text}"`, prefix: "*" },
};

// These characters mean nothing within quotes in either language, so no text can become syntax.
const TOKEN = /^([a-z0-9_-]+)(\*?)$/;

/** Leaves out the tokens that a prefix among the same alternatives stands for. */
function withoutCovered(term) {
  const prefix = term.find((alternative) => alternative.endsWith("*"));
  return prefix ? term.filter((other) => other === prefix || !other.startsWith(prefix.slice(0, -1))) : term;
}

/**
 * A search in the database's own language: entries that match all of `terms`, but not all of
 * `except`. A term lists alternatives, each a token or a prefix that ends in `*`. `expansions` are
 * from `findExpansions`.
 */
export function toExpression(db, terms, { except, expansions = {} } = {}) {
  const syntax = SYNTAX[isPostgres(db) ? "postgres" : "sqlite"];
  const anyOf = (alternatives) => alternatives.map(write).join(syntax.or);
  function write(alternative) {
    const [, text, star] = TOKEN.exec(alternative);
    if (star && alternative in expansions) return anyOf(expansions[alternative]);
    return syntax.token(text) + (star && syntax.prefix);
  }
  const allOf = (terms) => `(${terms.map((term) => `(${anyOf(withoutCovered(term))})`).join(syntax.and)})`;
  return except ? allOf(terms) + syntax.andNot + allOf(except) : allOf(terms);
}

/** A subquery of the key and columns of the entries that match an expression. */
export function entriesMatching(db, index, expression) {
  const { table, key, columns } = index;
  const copied = (columns ?? []).map((column) => sql.id("entry", column));
  if (isPostgres(db)) {
    return sql`(select ${sql.join([sql.id(key), ...copied])} from ${sql.id(table)} as entry
      where tokens @@ ${expression}::tsquery)`;
  }
  // Ordered by FTS5's own row id, matches need no sorting.
  const keyColumn = columns ? sql`matched.rowid` : sql.id("entry", key);
  return sql`(select ${sql.join([sql`${keyColumn} as ${sql.id(key)}`, ...copied])}
    from ${tokenIndexOf(index)}(${expression}) as matched
    cross join ${sql.id(table)} as entry on entry.rowid = matched.rowid)`;
}

const keepingMatches = (db, index, terms) => (query) => {
  if (!terms) return query.where(sql`false`);
  if (terms.length === 0) return query;
  return query.where(
    `${index.source}.${index.key}`,
    "in",
    entriesMatching(db, index, toExpression(db, terms)),
  );
};

const termsOf = ({ kind }, typed) => (typed ? readQuery(typed, { kind }).terms : []);

/** For `$call` on a query of the index's `source`: keeps the records that match what was typed, if anything. */
export const matching = (db, index, typed) => keepingMatches(db, index, termsOf(index, typed));

// Each of the two returns a condition for `where` that tests one row of the source, if the matches are many.

async function rowTestOnPostgres(db, index, expression, ownEntry) {
  // With a limit, the planner would scan the table in the hope of reaching it early.
  const { rows } =
    await sql`select count(*) from ${entriesMatching(db, index, expression)} as entries`.execute(db);
  return rows[0].count >= MOST_COUNTED && sql`(select tokens @@ ${expression}::tsquery ${ownEntry})`;
}

// FTS5 is slow to test one row, so its matches are read once, into a byte for each row id.
async function rowTestOnSqlite(db, index, expression, ownEntry) {
  const { rows } =
    await sql`select json_group_array(rowid) as ids from ${tokenIndexOf(index)}(${expression})`.execute(db);
  const rowIds = JSON.parse(rows[0].ids);
  if (rowIds.length < MOST_COUNTED) return false;
  const flags = Buffer.alloc(rowIds.reduce((most, rowId) => Math.max(most, rowId)));
  for (const rowId of rowIds) flags[rowId - 1] = 1;
  return sql`substr(${flags}, (select rowid ${ownEntry}), 1) = x'01'`;
}

/**
 * Like `matching`, for a list that has an index in its own order. Where the matches `areFew`, `keep`
 * reads them all, to be sorted. Otherwise it tests the list's rows in turn, and a page is soon full.
 */
export async function planSearch(db, index, typed) {
  const terms = termsOf(index, typed);
  const keep = keepingMatches(db, index, terms);
  if (!terms?.length) return { keep, areFew: !terms };

  const { table, source, key } = index;
  const ownEntry = sql`from ${sql.id(table)} where ${sql.id(table, key)} = ${sql.id(source, key)}`;
  const findRowTest = isPostgres(db) ? rowTestOnPostgres : rowTestOnSqlite;
  const rowTest = await findRowTest(db, index, toExpression(db, terms), ownEntry);
  return rowTest ? { keep: (query) => query.where(rowTest), areFew: false } : { keep, areFew: true };
}
