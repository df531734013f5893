import { sql } from "kysely";

import { compiledQuery } from "./database/compiledQuery.js";
import { isAmong } from "./database/dialects.js";
import { allKinds } from "./kinds.js";

const selectTotals = compiledQuery((db, { ids }) =>
  db
    .selectFrom("visitTotals")
    .select(["id", "views", "contacts"])
    .where(isAmong(db, "id", ids)),
);

export const findTotals = (db, ids) => selectTotals(db, { ids });

export async function deleteTotals(db, id) {
  await db.deleteFrom("visitTotals").where("id", "=", id).execute();
}

function findUndeletedListings(db, ids) {
  return allKinds()
    .filter(({ isListing }) => isListing)
    .map(({ table }) =>
      db
        .selectFrom(table)
        .select("id")
        .where(isAmong(db, "id", ids))
        .where("state", "!=", "deleted"),
    )
    .reduce((all, listings) => all.unionAll(listings))
    .execute();
}

/** Adds rows of `{ id, ownerId, views, contacts }` to the totals, except those whose listing is gone. */
export async function addTotals(db, rows) {
  const ids = rows.map(({ id }) => id);
  const remaining = new Set((await findUndeletedListings(db, ids)).map(({ id }) => id));
  const kept = rows.filter(({ id }) => remaining.has(id));
  if (kept.length === 0) return;

  await db
    .insertInto("visitTotals")
    .values(kept)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet({
        views: sql`"visitTotals".views + excluded.views`,
        contacts: sql`"visitTotals".contacts + excluded.contacts`,
      }),
    )
    .execute();
}
