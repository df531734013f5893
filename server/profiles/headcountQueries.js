import { sql } from "kysely";

// The map counts people by district. Those counts are kept, so that they cost the same however
// many people there are.

const KEY = ["districtId", "type", "centreId"];

/** Whether these changes to a profile may count it elsewhere, or not at all. */
export const affectsHeadcounts = (changes) => [...KEY, "hiddenBy"].some((column) => column in changes);

/** Adds the `profiles` of a query to the counts as they now stand, or with a `sign` of -1 takes them out. */
export async function addToHeadcounts(db, profiles, sign = 1) {
  const counts = profiles.select([...KEY, sql`${sql.lit(sign)} * count(*)`.as("count")]).groupBy(KEY);
  await db
    .insertInto("headcounts")
    .columns([...KEY, "count"])
    .expression(counts)
    .onConflict((conflict) =>
      conflict.columns(KEY).doUpdateSet({ count: sql`headcounts.count + excluded.count` }),
    )
    .execute();
}
