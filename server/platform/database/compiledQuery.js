import { randomUUID } from "node:crypto";

import { LRUCache } from "lru-cache";

import { isPostgres } from "./columns.js";

class Param {
  constructor(name) {
    this.name = name;
  }
}

// A prepared statement takes memory on each of PostgreSQL's connections until that closes.
const MOST_PREPARED = 100;

const asOneValue = (db, query) => db.selectFrom(query.as("found")).select(db.fn.jsonAgg("found").as("rows"));

/**
 * For the busiest queries, which take longer to build than to run. Returns a function
 * `(db, values, shape) => rows` that calls `build(db, params, shape)` once and reuses its SQL.
 * `params` has a stand-in for each value that is set: use it as a value, or ask whether it is there.
 * Whatever else changes the SQL belongs in `shape`.
 *
 * Two options help PostgreSQL. `isPrepared` spares it the planning, for a query that names its columns
 * and that one plan serves for all values. `isWide` has it send the rows as one JSON value, which is
 * read in a third of the time that many columns take.
 */
export function compiledQuery(build, { isPrepared = false, isWide = false } = {}) {
  const compiled = new LRUCache({ max: 500 });
  let prepared = 0;

  function compile(db, names, shape) {
    const built = build(db, Object.fromEntries(names.map((name) => [name, new Param(name)])), shape);
    if (!isPostgres(db)) return built.compile();
    const query = (isWide ? asOneValue(db, built) : built).compile();
    if (!isPrepared || (prepared += 1) > MOST_PREPARED) return query;
    // Kysely passes `sql` on to the pg package, which prepares a named statement once for each connection.
    return { ...query, sql: { name: randomUUID(), text: query.sql } };
  }

  return async (db, values, shape) => {
    const names = Object.keys(values).filter((name) => values[name] !== undefined && values[name] !== null);
    const key = JSON.stringify([isPostgres(db), names, shape]);
    let query = compiled.get(key);
    if (!query) compiled.set(key, (query = compile(db, names, shape)));

    const parameters = query.parameters.map((each) => (each instanceof Param ? values[each.name] : each));
    const { rows } = await db.executeQuery({ ...query, parameters });
    return isWide && isPostgres(db) ? (rows[0].rows ?? []) : rows;
  };
}
