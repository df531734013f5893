import { MOST_COUNTED } from "@tarim-agi/rules/limits";
import { sql } from "kysely";

/** A query for the `count` of some `rows`, which reads no more than `most` of them. */
export function countUpTo(db, rows, most) {
  const some = rows.select(sql.lit(1).as("one")).limit(sql.lit(most));
  return db.selectFrom(some.as("some")).select(db.fn.countAll().as("count"));
}

/** Counts some `rows`. It stops at `most`, so that no count grows with the data. */
export async function countRows(db, rows, most = MOST_COUNTED) {
  return (await countUpTo(db, rows, most).executeTakeFirst()).count;
}
