import { sql } from "kysely";

import { compiledQuery } from "./database/compiledQuery.js";
import { isAmong } from "./database/dialects.js";

const selectTotals = compiledQuery((db, { ids }) =>
  db
    .selectFrom("visitTotals")
    .select(["id", "views", "contacts"])
    .where(isAmong(db, "id", ids)),
);

export const findTotals = (db, ids) => selectTotals(db, { ids });

/** Adds rows of `{ id, ownerId, views, contacts }` to the totals, except those whose owner has been erased. */
export async function addTotals(db, rows) {
  const ownerIds = rows.map(({ ownerId }) => ownerId);
  const owners = await db
    .selectFrom("profiles")
    .select("id")
    .where(isAmong(db, "id", ownerIds))
    .execute();
  const remaining = new Set(owners.map(({ id }) => id));
  const kept = rows.filter(({ ownerId }) => remaining.has(ownerId));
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
