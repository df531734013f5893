import { sql } from "kysely";

import { invalid } from "./errors.js";

// Photos, search terms and notifications are filed under a record's id alone, so these tables share
// one range of ids. A post that took another record's id would take those over, or remove them.
const OWNER_COLUMNS = {
  profiles: "id",
  ads: "ownerId",
  services: "ownerId",
  topics: "authorId",
  replies: "authorId",
  verificationRequests: "profileId",
};

/**
 * Whether the id that a client chose for a post in `table` is one that it has sent before. An id
 * that is anyone else's, or another kind of record's, is refused. Call it under the author's lock.
 */
export async function isResent(db, table, id, authorId) {
  const [first, ...others] = Object.entries(OWNER_COLUMNS).map(([name, owner]) =>
    db
      .selectFrom(name)
      .select([sql.lit(name).as("table"), `${owner} as ownerId`])
      .where("id", "=", id),
  );
  const holder = await first.unionAll(others).executeTakeFirst();
  if (holder && (holder.table !== table || holder.ownerId !== authorId))
    throw invalid({ id: "Bu kimlik başka bir kayda ait." });
  return Boolean(holder);
}
