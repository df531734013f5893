import { sql } from "kysely";

import { isPostgres } from "#server/platform/database/columns.js";
import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { countUpTo } from "#server/platform/database/counting.js";
import { asBytes, isAmong, plannedWhole, throughIndex } from "#server/platform/database/dialects.js";
import { blockedBy } from "#server/profiles/blockQueries.js";
import { PERSON_COLUMNS } from "#server/profiles/person.js";
import { entriesMatching, toExpression } from "#server/search/matchQueries.js";

import { adsWithOwner, isListedSince } from "./queries.js";
import { AD_COLUMNS } from "./records.js";
import { AD_INDEX } from "./searchIndex.js";
import { narrowingTerms, TAGGED_COLUMNS } from "./tags.js";

// A list is read in two steps. The first finds the ads' keys (`publishedAt`) among the entries of
// AD_INDEX. The second reads the rows of the few that the page holds: see listedAds.js.

// Bound as a fraction, a key would not let FTS5 skip to it.
const asInteger = (value) => sql`cast(${value} as bigint)`;

/** The condition of each filter in a list's criteria, the cheapest first. It applies if the filter has a value. */
const FILTERS = {
  publishedAt: (key) => sql`"publishedAt" = ${asInteger(key)}`,
  provinceId: (id) => sql`"provinceId" = ${id}`,
  districtId: (id) => sql`"districtId" = ${id}`,
  categoryId: (id) => sql`"categoryId" = ${id}`,
  productId: (id) => sql`"productId" = ${id}`,
  min: (kurus, { price }) => sql`${sql.ref(price)} >= ${kurus}`,
  max: (kurus, { price }) => sql`${sql.ref(price)} <= ${kurus}`,
  byWeight: () => sql`"tonKurus" is not null`,
  minKg: (kilograms) => sql`"lotKg" >= ${kilograms}`,
  termBits: (bits) => sql`(terms & ${asInteger(bits)}) = ${asInteger(bits)}`,
  cutoff: (moment) => sql`"updatedAt" > ${moment}`,
  districtIds: (ids, { db }) => isAmong(db, "districtId", ids),
  exceptDistrictIds: (ids, { db }) => sql`not ${isAmong(db, "districtId", ids)}`,
  // Only `ads` has an index by owner. A search has a tag instead, or it would be run once for each key.
  ownerId: (id, { isSearch }) =>
    isSearch
      ? sql`"ownerId" = ${id}`
      : sql`"publishedAt" in (select "publishedAt" from ads where "ownerId" = ${id})`,
  blockerId: (id) => sql`"ownerId" not in ${blockedBy(id)}`,
};

/** The entries' indexes by their first column, the most selective first, with the orders that each has. */
const INDEXES = {
  districtId: ["publishedAt"],
  productId: ["publishedAt"],
  provinceId: ["publishedAt"],
  categoryId: ["publishedAt", "priceKurus"],
};

// More districts than these hold so many ads that a list fills sooner from an index in its own order.
const FEW_DISTRICTS = 128;

const hasFewDistricts = ({ districtIds }) => districtIds?.length <= FEW_DISTRICTS;

/** The column by which an index narrows a list without words, if any. */
const indexedColumnOf = (criteria) =>
  hasFewDistricts(criteria) ? "districtId" : Object.keys(INDEXES).find((column) => criteria[column]);

/** The index that serves a list without words. Null is the table itself, which is in the order of its key. */
function indexFor(criteria, by) {
  if (criteria.ownerId || criteria.publishedAt) return null;
  const first = indexedColumnOf(criteria);
  if (!first) return by === "publishedAt" ? null : `adSearch_${by}`;
  return `adSearch_${first}_${INDEXES[first].includes(by) ? by : "publishedAt"}`;
}

/** Words need the text index. On SQLite its tags also serve the filters that would otherwise scan all ads. */
function usesTextIndex(db, criteria, by) {
  const { terms, min, max, minKg, termBits, ownerId, price } = criteria;
  if (terms.length > 0) return true;
  if (isPostgres(db) || ownerId || indexedColumnOf(criteria)) return false;
  return Boolean(minKg || termBits || (by !== price && (min || max)));
}

const NEWEST_TRIED = 1000;

/** On PostgreSQL, the matches among the entries that come next by date. */
function amongNewest(db, { expression, after0 }) {
  const newest = db
    .selectFrom(AD_INDEX.table)
    .selectAll()
    .$if(Boolean(after0), (rest) => rest.where("publishedAt", "<", after0))
    .orderBy("publishedAt", "desc")
    .limit(sql.lit(NEWEST_TRIED));
  return sql`(select * from ${newest} as newest where tokens @@ ${expression}::tsquery)`;
}

function entries(db, params, { price, index, isAmongNewest }) {
  const isSearch = Boolean(params.expression);
  const filter = (source) =>
    Object.entries(FILTERS)
      .filter(([name]) => params[name] && !(isSearch && TAGGED_COLUMNS.includes(name)))
      .map(([name, condition]) => condition(params[name], { db, price, isSearch }))
      .reduce((query, condition) => query.where(condition), db.selectFrom(source));

  if (!isSearch) return filter(throughIndex(db, AD_INDEX.table, index, "listed"));
  if (isAmongNewest) return filter(amongNewest(db, params).as("listed"));
  return plannedWhole(db, filter(entriesMatching(db, AD_INDEX, params.expression).as("listed")));
}

/** Runs a query. Where it uses the text index, tags let that pass over what the filters rule out. */
function run(query, db, criteria, shape) {
  const { terms, except, expansions, price, ...values } = criteria;
  const { by = "publishedAt" } = shape;
  const sought = usesTextIndex(db, criteria, by) ? [...terms, ...narrowingTerms(db, criteria)] : [];
  if (sought.length === 0) return query(db, values, { price, index: indexFor(criteria, by), ...shape });

  // PostgreSQL tests a row's terms in turn, so the cheapest come first.
  sought.sort((a, b) => a.length - b.length);
  values.expression = toExpression(db, sought, { except, expansions });
  return query(db, values, { price, ...shape });
}

/** The columns that order a list, and that a token for its next page holds. */
export const keyColumns = (by) => [...new Set([by, "publishedAt"])];

const selectInOrder = compiledQuery(
  (db, params, shape) => {
    const { by, direction, limit, sampleSize, also = ["stamp"] } = shape;
    const keys = keyColumns(by);
    const after = keys.map((_, index) => asInteger(params[`after${index}`]));
    const sorted = keys.map((key) => sql.ref(key));
    const matches = entries(db, params, shape)
      .select([...keys, ...also])
      .$if(Boolean(params.after0), (rest) =>
        rest.where(sql`(${sql.join(sorted)})`, direction === "desc" ? "<" : ">", sql`(${sql.join(after)})`),
      );
    const toSort = sampleSize
      ? db
          .selectFrom(matches.limit(sql.lit(sampleSize)).as("sample"))
          .selectAll()
          .select(db.fn.countAll().over().as("sampled"))
      : matches;
    return sorted.reduce((query, key) => query.orderBy(key, direction), toSort).limit(sql.lit(limit));
  },
  { isPrepared: true },
);

const SAMPLED_PER_RESULT = 40;

/**
 * The text index has no order by price, so this sorts a sample of the matches first. The last price
 * of the sample's page is a bound for the true page, and few of the other matches are within it.
 */
async function searchByPrice(db, criteria, shape) {
  const sampleSize = SAMPLED_PER_RESULT * shape.limit;
  const page = await run(selectInOrder, db, criteria, { ...shape, sampleSize });
  if (page[0]?.sampled !== sampleSize) return page;
  const bound = shape.direction === "desc" ? "min" : "max";
  return run(
    selectInOrder,
    db,
    { ...criteria, [bound]: page.at(-1)[shape.by], isAtEndOfPrices: true },
    shape,
  );
}

/** GIN has no order, so all its matches must be sorted. Where they are many, the newest ads fill a page sooner. */
async function searchByDate(db, criteria, shape) {
  const mayFill = isPostgres(db) && shape.limit < NEWEST_TRIED / 10;
  const page = mayFill ? await run(selectInOrder, db, criteria, { ...shape, isAmongNewest: true }) : [];
  return page.length === shape.limit ? page : run(selectInOrder, db, criteria, shape);
}

/** The keys of up to `limit` matches that follow `after`, and `also` their stamps or other columns. */
export function findInOrder(db, criteria, { by = "publishedAt", direction = "desc", after = [], ...rest }) {
  const [after0, after1] = after;
  const [following, shape] = [
    { ...criteria, after0, after1 },
    { by, direction, ...rest },
  ];
  if (!usesTextIndex(db, criteria, by)) return run(selectInOrder, db, following, shape);
  return (by === "publishedAt" ? searchByDate : searchByPrice)(db, following, shape);
}

const selectByDistrict = compiledQuery((db, params, shape) =>
  entries(db, params, shape)
    .select(["districtId", "publishedAt", "stamp"])
    .orderBy(sql`substr(${asBytes(db, params.ranks)}, 2 * "districtId" + 1, 2)`)
    .orderBy("publishedAt", "desc")
    .limit(sql.lit(shape.limit)),
);

/** The keys of up to `limit` matches: in the order of their districts, and newest first within each. */
export function findByDistrict(db, criteria, districtIds, limit) {
  // Two bytes of rank at each district's id: the one kind of list that both databases index in one step.
  const ranks = Buffer.alloc(2 * (Math.max(...districtIds) + 1));
  districtIds.forEach((id, rank) => ranks.writeUInt16BE(rank, 2 * id));
  return run(selectByDistrict, db, { ...criteria, ranks }, { limit });
}

const selectCount = compiledQuery((db, params, shape) =>
  countUpTo(db, entries(db, params, shape), shape.limit),
);

export async function countMatches(db, criteria, limit) {
  return (await run(selectCount, db, criteria, { limit }))[0].count;
}

// Handing a value to JavaScript costs more than finding it, so this leaves out what lists do not show.
const SHOWN_COLUMNS = AD_COLUMNS.map((column) => `ads.${column}`);

/** The rows of these `keys` that are still listed. */
export const findRowsByKey = compiledQuery(
  (db, { keys, cutoff }) =>
    adsWithOwner(db)
      .clearSelect()
      .select([...SHOWN_COLUMNS, ...PERSON_COLUMNS])
      .where(isAmong(db, "ads.publishedAt", keys))
      .where(isListedSince(cutoff)),
  { isPrepared: true, isWide: true },
);
