import { sql } from "kysely";

import { invalid } from "./errors.js";
import { allKinds } from "./kinds.js";

export const idTaken = () => invalid({ id: "Bu kimlik başka bir kayda ait." });

/**
 * Whether the author has already sent a post in `table` under this id. Call it under their lock.
 * Photos, search terms and notifications are filed under an id alone, so all kinds share one range
 * of ids, and one that belongs to another user or kind is refused.
 */
export async function isResent(db, table, id, authorId) {
  const [first, ...others] = allKinds().map((kind) =>
    db
      .selectFrom(kind.table)
      .select([sql.lit(kind.table).as("table"), `${kind.ownerColumn} as ownerId`])
      .where("id", "=", id),
  );
  const existing = await first.unionAll(others).executeTakeFirst();
  if (existing && (existing.table !== table || existing.ownerId !== authorId)) throw idTaken();
  return Boolean(existing);
}
