import { CLOSES_PHOTOS } from "@tarim-agi/rules/hiding";
import { sql } from "kysely";

import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { isAmong } from "#server/platform/database/dialects.js";
import { allKinds } from "#server/platform/kinds.js";

const isPublicItem = (row, kind, idColumn, now) =>
  row.exists(
    row
      .selectFrom(kind.table)
      .select(sql.lit(1).as("found"))
      .whereRef(`${kind.table}.id`, "=", idColumn)
      .where(kind.isPublic(now)),
  );

const isShownInPublic = (row, now) =>
  row.exists(
    row
      .selectFrom("uploadUses")
      .select("holderId")
      .whereRef("uploadId", "=", "uploads.id")
      .where((use) =>
        use.or(
          allKinds()
            .filter(({ hasPhotos }) => hasPhotos)
            .map((kind) => isPublicItem(use, kind, "uploadUses.holderId", now)),
        ),
      ),
  );

const selectPublic = compiledQuery((db, { ids, now }) =>
  db
    .selectFrom("uploads")
    .innerJoin("profiles as owners", "owners.id", "uploads.ownerId")
    .select("uploads.id")
    .where(isAmong(db, "uploads.id", ids))
    .where(sql`(owners."hiddenBy" & ${sql.lit(CLOSES_PHOTOS)}) = 0`)
    .where((row) => isShownInPublic(row, now)),
);

/** Those of these uploads that a public post or profile shows. */
export async function findPublicUploadIds(db, ids, now) {
  return (await selectPublic(db, { ids, now })).map(({ id }) => id);
}

export const findUploadWithOwner = (db, id) =>
  db
    .selectFrom("uploads")
    .innerJoin("profiles", "profiles.id", "uploads.ownerId")
    .selectAll("uploads")
    .select("profiles.hiddenBy as ownerHiddenBy")
    .where("uploads.id", "=", id)
    .executeTakeFirst();
