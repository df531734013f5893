import { LRUCache } from "lru-cache";

import { isPostgres } from "./columns.js";

class Param {
  constructor(name) {
    this.name = name;
  }
}

function compile(db, build, names, shape) {
  const params = Object.fromEntries(names.map((name) => [name, new Param(name)]));
  return build(db, params, shape).compile();
}

/**
 * For the busiest queries, which take longer to build than to run. Returns a function
 * `(db, values, shape) => rows` that calls `build(db, params, shape)` once and reuses its SQL.
 * `params` has a stand-in for each value that is set: use it as a value, or ask whether it is there.
 * Whatever else changes the SQL belongs in `shape`.
 */
export function compiledQuery(build) {
  const compiled = new LRUCache({ max: 500 });

  return async (db, values, shape) => {
    const names = Object.keys(values).filter((name) => values[name] !== undefined && values[name] !== null);
    const key = JSON.stringify([isPostgres(db), names, shape]);
    let query = compiled.get(key);
    if (!query) compiled.set(key, (query = compile(db, build, names, shape)));

    const parameters = query.parameters.map((each) => (each instanceof Param ? values[each.name] : each));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
