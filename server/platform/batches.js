import { sql } from "kysely";

import { inPageOrder, pageToken } from "./paging.js";
import { ownTurn } from "./steps.js";

// SQLite works on the server's one thread, so a long list is read in batches with other requests in between.
const BATCH = 100;

/** Every row of `find({ page, limit })`, as `present` returns it. `positionOf(row)` continues the list. */
export async function collectBatches(find, positionOf, present = (row) => row) {
  const items = [];
  for (let page; ; await ownTurn()) {
    const rows = await find({ page, limit: BATCH });
    items.push(...rows.map((row) => present(row)));
    if (rows.length < BATCH) return items;
    page = pageToken(positionOf(rows.at(-1)));
  }
}

/** Like `fetchPage`, for all of a query's rows. */
export const fetchAll = (query, order, present) =>
  collectBatches(
    ({ page, limit }) => inPageOrder(query, order, page).limit(sql.lit(limit)).execute(),
    (row) => Object.keys(order.by).map((column) => row[column.split(".").at(-1)]),
    present,
  );

/** A record as JSON text, in pieces of a batch of list items each. `present` is applied to each item. */
export async function* jsonPieces(record, present) {
  let separator = "{";
  for (const [name, value] of Object.entries(record)) {
    yield `${separator}\n${JSON.stringify(name)}: `;
    separator = ",";
    if (!Array.isArray(value)) {
      yield JSON.stringify(value, null, 2);
      continue;
    }
    yield "[";
    for (let start = 0; start < value.length; start += BATCH) {
      const items = value.slice(start, start + BATCH).map((item) => `\n  ${JSON.stringify(present(item))}`);
      yield (start > 0 ? "," : "") + items.join();
      await ownTurn();
    }
    yield "]";
  }
  yield "\n}\n";
}
