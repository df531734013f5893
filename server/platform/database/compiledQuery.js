import { randomUUID } from "node:crypto";

import { LRUCache } from "lru-cache";

import { isPostgres } from "./columns.js";

class Param {
  constructor(name) {
    this.name = name;
  }
}

function compile(db, build, { names, shape, hasOnePlan }) {
  const params = Object.fromEntries(names.map((name) => [name, new Param(name)]));
  const query = build(db, params, shape).compile();
  // Kysely passes `sql` on to the pg package, which prepares a named statement once for each connection.
  return hasOnePlan && isPostgres(db) ? { ...query, sql: { name: randomUUID(), text: query.sql } } : query;
}

/**
 * For the busiest queries, which take longer to build than to run. Returns a function
 * `(db, values, shape) => rows` that calls `build(db, params, shape)` once and reuses its SQL.
 * `params` has a stand-in for each value that is set: use it as a value, or ask whether it is there.
 * Whatever else changes the SQL belongs in `shape`.
 *
 * `hasOnePlan` spares PostgreSQL the planning too. It is for a query that names its columns, has few
 * shapes, and is best run in the same way for all values.
 */
export function compiledQuery(build, { hasOnePlan = false } = {}) {
  const compiled = new LRUCache({ max: 500 });

  return async (db, values, shape) => {
    const names = Object.keys(values).filter((name) => values[name] !== undefined && values[name] !== null);
    const key = JSON.stringify([isPostgres(db), names, shape]);
    let query = compiled.get(key);
    if (!query) compiled.set(key, (query = compile(db, build, { names, shape, hasOnePlan })));

    const parameters = query.parameters.map((each) => (each instanceof Param ? values[each.name] : each));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
