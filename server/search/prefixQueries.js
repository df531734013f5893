import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";
import { compiledQuery } from "#server/platform/database/compiledQuery.js";

// FTS5 reads every entry of a prefix before it returns the first, but skips through a token's
// entries. So where a prefix stands for few enough tokens, a search names those.
const MOST_TOKENS = 128;

const selectTokens = compiledQuery((db, { prefix }, table) => {
  const firstFrom = (text) =>
    sql`(select term from ${sql.id(`${table}Vocabulary`)} where term >= ${text} limit 1)`;
  const tokens = sql`(with recursive found (token) as (
    select ${firstFrom(sql`rtrim(${prefix}, '*')`)}
    union all select ${firstFrom(sql`token || ' '`)} from found where token glob ${prefix}
    limit ${sql.lit(MOST_TOKENS + 1)}) select token from found)`;
  return db
    .selectFrom(tokens.as("tokens"))
    .select("token")
    .where(sql`token glob ${prefix}`);
});

async function expand(db, { table }, alternative) {
  if (!alternative.endsWith("*")) return [alternative];
  const tokens = (await selectTokens(db, { prefix: alternative }, table)).map(({ token }) => token);
  return tokens.length > MOST_TOKENS ? [alternative] : [alternative.slice(0, -1), ...tokens];
}

/** Terms that match the same entries more quickly, for an index with a vocabulary table. */
export async function expandPrefixes(db, index, terms) {
  if (!terms || isPostgres(db)) return terms;
  const expandTerm = async (term) => {
    const alternatives = await Promise.all(term.map((alternative) => expand(db, index, alternative)));
    return [...new Set(alternatives.flat())];
  };
  return Promise.all(terms.map(expandTerm));
}
