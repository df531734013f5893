import { sql } from "kysely";

import { KINDS } from "#server/platform/kinds.js";

/** What search engines may index, by the first segment of its address: public records that also meet `only`. */
export const INDEXED = {
  ilan: { kind: "ad", only: { state: "active" }, changedAt: "updatedAt" },
  hizmet: { kind: "service", only: {}, changedAt: "updatedAt" },
  konu: { kind: "topic", only: { state: "posted" }, changedAt: "lastActivityAt" },
  profil: { kind: "profile", only: { type: ["farmer", "expert"] } },
};

// The most that the sitemap protocol allows in one file.
const MOST_URLS = 50_000;

const withIdPrefix = (db, { kind }, prefix) =>
  db.selectFrom(KINDS[kind].table).where("id", ">=", prefix).where("id", "<", `${prefix}~`);

/** Ids are random, so one 256th of the index tells the size of the table. */
export async function estimateCount(db, section) {
  const { count } = await withIdPrefix(db, section, "80")
    .select(db.fn.countAll().as("count"))
    .executeTakeFirst();
  return count * 256;
}

/** Rows of `{ id, changedAt }`. */
export function findIndexed({ db, now }, section, prefix, limit = MOST_URLS) {
  const { kind, only, changedAt } = section;
  return Object.entries(only)
    .reduce(
      (rows, [column, values]) => rows.where(column, "in", [values].flat()),
      withIdPrefix(db, section, prefix),
    )
    .where(KINDS[kind].isPublic(sql`cast(${now()} as bigint)`))
    .select(changedAt ? ["id", `${changedAt} as changedAt`] : ["id"])
    .limit(limit)
    .execute();
}
