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

/** The tokens that each prefix in `terms` stands for, where naming them is quicker. The index needs a vocabulary table. */
export async function findExpansions(db, { table }, terms) {
  const expansions = {};
  if (!terms || isPostgres(db)) return expansions;
  for (const prefix of terms.flat().filter((alternative) => alternative.endsWith("*"))) {
    const tokens = (await selectTokens(db, { prefix }, table)).map(({ token }) => token);
    if (tokens.length > 0 && tokens.length <= MOST_TOKENS) expansions[prefix] = tokens;
  }
  return expansions;
}
