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

/**
 * A search in the database's own language: entries that match all of `terms`, but not all of
 * `except`. A term lists alternatives, each a token or a prefix that ends in `*`.
 */
export function toExpression(db, terms, except) {
  const syntax = SYNTAX[isPostgres(db) ? "postgres" : "sqlite"];
  function write(alternative) {
    const [, text, star] = TOKEN.exec(alternative);
    return syntax.token(text) + (star && syntax.prefix);
  }
  const allOf = (terms) =>
    `(${terms.map((term) => `(${term.map(write).join(syntax.or)})`).join(syntax.and)})`;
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

/** For `$call` on a query of the index's `source`: keeps the records that match what was typed, if anything. */
export const matching = (db, index, typed) => (query) => {
  if (!typed) return query;
  const { terms } = readQuery(typed, { kind: index.kind });
  if (!terms) return query.where(sql`false`);
  if (terms.length === 0) return query;
  return query.where(
    `${index.source}.${index.key}`,
    "in",
    entriesMatching(db, index, toExpression(db, terms)),
  );
};
