import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";
import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { countUpTo } from "#server/platform/database/counting.js";
import { isAmong, throughIndex } from "#server/platform/database/dialects.js";
import { PERSON_COLUMNS } from "#server/profiles/person.js";

import { adsWithOwner, isListedSince } from "./queries.js";
import { AD_COLUMNS } from "./records.js";
import { ON_SHELF } from "./shelfQueries.js";
import { hasWord, holdersOfFirstWord, wordValues } from "./wordQueries.js";

// A list is read in two steps. The first finds the ads' keys (`publishedAt`) in one index, which
// for a search is the table of words. The second reads the rows of the few that the page holds.

function shelfIndex({ ownerId, provinceId, districtId, districtIds, categoryId }, by) {
  if (ownerId) return "adsByOwner";
  if ((districtId || districtIds) && by === "publishedAt") return "shelf_districtId_publishedAt";
  return ["shelf", provinceId && "provinceId", categoryId && "categoryId", by].filter(Boolean).join("_");
}

/** The matching ads, under the name `ads` whichever table they are read from. */
function matches(db, params, { wordCount, price, byWeight, scanBy }) {
  const isSearch = wordCount > 0 && !params.ownerId;
  const source = isSearch
    ? holdersOfFirstWord(db, params, scanBy)
    : db.selectFrom(throughIndex(db, "ads", shelfIndex(params, scanBy))).where(ON_SHELF);

  const conditions = [
    ...["ownerId", "provinceId", "districtId", "categoryId"].map(
      (column) => params[column] && sql`${sql.ref(column)} = ${params[column]}`,
    ),
    params.districtIds && isAmong(db, "districtId", params.districtIds),
    params.min && sql`${sql.ref(price)} >= ${params.min}`,
    params.max && sql`${sql.ref(price)} <= ${params.max}`,
    byWeight && sql`"tonKurus" is not null`,
    sql`"updatedAt" > ${params.cutoff}`,
    ...[...Array(wordCount).keys()].slice(isSearch ? 1 : 0).map((index) => hasWord(db, params, index)),
  ];
  return conditions.filter(Boolean).reduce((query, condition) => query.where(condition), source);
}

function run(query, db, { words, price, byWeight, ...values }, shape) {
  return query(
    db,
    { ...values, ...wordValues(words) },
    { wordCount: words.length, price, byWeight, ...shape },
  );
}

/** The columns that order a list, and that a token for its next page holds. */
export const keyColumns = (by) => [...new Set([by, "publishedAt"])];

const selectMatches = compiledQuery((db, params, shape) => {
  const { by, direction, limit, also } = shape;
  const keys = keyColumns(by);
  const after = keys.map((_, index) => params[`after${index}`]);
  return (direction ? keys : [])
    .reduce((query, key) => query.orderBy(key, direction), matches(db, params, shape))
    .select(also ? [...keys, also] : keys)
    .$if(Boolean(params.after0), (rest) =>
      rest.where(
        sql`(${sql.join(keys.map(sql.ref))})`,
        direction === "desc" ? "<" : ">",
        sql`(${sql.join(after)})`,
      ),
    )
    .limit(sql.lit(limit));
});

const selectCount = compiledQuery((db, params, shape) =>
  countUpTo(db, matches(db, params, shape), shape.limit),
);

// Sorting fewer ads than this is quicker than looking for them among all the others.
const FEW = 300;

/** The column in whose order to read: the list's own, unless a word or a price range leaves few ads. */
async function columnToScan(db, criteria, by) {
  const { min, max, price, words, isRare, ownerId, districtId, districtIds } = criteria;
  if (isRare) return "word";
  const hasOtherIndex = ownerId || districtId || districtIds;
  // PostgreSQL weighs a price range by itself.
  if (!(min || max) || by === price || hasOtherIndex || isPostgres(db)) return by;

  // A search's index by price is narrowed by its first word alone.
  const firstWordOnly = { words: words.slice(0, 1), provinceId: null, categoryId: null };
  const range = { ...criteria, ...(words.length > 0 && firstWordOnly) };
  const [{ count }] = await run(selectCount, db, range, { scanBy: price, limit: FEW });
  return count < FEW ? price : by;
}

/**
 * The keys of up to `limit` matches that follow `after`, and `also` one more column. A `direction`
 * of null takes them in any order.
 */
export async function findMatches(
  db,
  criteria,
  { by = "publishedAt", direction = "desc", after = [], limit, also },
) {
  const [after0, after1] = after;
  const scanBy = await columnToScan(db, criteria, by);
  return run(selectMatches, db, { ...criteria, after0, after1 }, { by, scanBy, direction, limit, also });
}

const keysOf = (matches) => matches.map(({ publishedAt }) => publishedAt);

const selectSellers = compiledQuery((db, { keys }, limit) =>
  db
    .selectFrom("ads")
    .select("ownerId")
    .distinct()
    .where(isAmong(db, "publishedAt", keys))
    .limit(sql.lit(limit)),
);

/** Counts the sellers of some matches, up to `limit`. */
export async function countSellers(db, matches, limit) {
  return (await selectSellers(db, { keys: keysOf(matches) }, limit)).length;
}

// Handing a value to JavaScript costs more than finding it, so this leaves out what lists do not show.
const SHOWN_COLUMNS = AD_COLUMNS.map((column) => `ads.${column}`);

const selectRows = compiledQuery((db, { keys, cutoff }) =>
  adsWithOwner(db)
    .clearSelect()
    .select([...SHOWN_COLUMNS, ...PERSON_COLUMNS])
    .where(isAmong(db, "ads.publishedAt", keys))
    .where(isListedSince(cutoff)),
);

/** The rows of some matches in their order, but for any that has just been taken off the list. */
export async function findRowsOf(db, matches, { cutoff }) {
  if (matches.length === 0) return [];
  const keys = keysOf(matches);
  const rows = await selectRows(db, { keys, cutoff });
  const byKey = new Map(rows.map((row) => [row.publishedAt, row]));
  return keys.map((key) => byKey.get(key)).filter(Boolean);
}
