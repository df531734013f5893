import { KINDS_ABOUT_POSTS } from "@tarim-agi/rules/notifications";
import { sql } from "kysely";

import { allKinds, KINDS } from "#server/platform/kinds.js";

// Whether a notice shows is decided on each reading, from the records that it speaks of. So
// hiding or restoring one of them needs no call here, and costs the same for any audience.

const isHidden = (row, { table }, idColumn) =>
  row.exists(
    row
      .selectFrom(table)
      .select(sql.lit(1).as("found"))
      .whereRef(`${table}.id`, "=", idColumn)
      .where(`${table}.hiddenBy`, "!=", 0),
  );

const actorIsVisible = (row) =>
  row.exists(
    row
      .selectFrom("profiles")
      .select("profiles.id")
      .whereRef("profiles.id", "=", "notices.actorId")
      .where("profiles.hiddenBy", "=", 0)
      .where("profiles.deletionRequestedAt", "is", null),
  );

/** A condition for `where` on `notices`. */
export const isShown = (row) =>
  row.and([
    row("notices.withdrawn", "=", 0),
    row.or([
      row("notices.kind", "not in", KINDS_ABOUT_POSTS),
      row.and([
        row.or([row("notices.actorId", "is", null), actorIsVisible(row)]),
        ...allKinds().map((kind) =>
          row.or([
            row("notices.targetType", "!=", kind.name),
            row.not(isHidden(row, kind, "notices.targetId")),
          ]),
        ),
        row.not(isHidden(row, KINDS.reply, "notices.replyId")),
      ]),
    ]),
  ]);

export async function isNoticeShown(db, id) {
  const query = db.selectFrom("notices").select("id").where("id", "=", id).where(isShown);
  return Boolean(await query.executeTakeFirst());
}
