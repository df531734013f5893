import { sql } from "kysely";

import { compiledQuery } from "#server/platform/database/compiledQuery.js";

/** A subquery of the ids that a profile blocks. `blockerId` may be a compiled query's parameter. */
export const blockedBy = (blockerId) =>
  sql`(select "blockedId" from blocks where "blockerId" = ${blockerId})`;

/** For `$call`: drops the rows whose profile id in `column` is blocked. Without a `blockerId` it adds no SQL. */
export const withoutBlocked = (blockerId, column) => (query) =>
  blockerId ? query.where(sql`coalesce(${sql.ref(column)}, '')`, "not in", blockedBy(blockerId)) : query;

const selectBlock = compiledQuery((db, { blockerId, blockedId }) =>
  db
    .selectFrom("blocks")
    .select("blockerId")
    .where("blockerId", "=", blockerId)
    .$if(Boolean(blockedId), (blocks) => blocks.where("blockedId", "=", blockedId))
    .limit(sql.lit(1)),
);

/** The caller's id if they block anyone, so that visitors and all other users keep the plain queries. */
export async function blockerIdOf(db, caller) {
  return caller ? (await selectBlock(db, { blockerId: caller.id }))[0]?.blockerId : undefined;
}

export async function hasBlocked(db, blockerId, blockedId) {
  return Boolean(blockerId && blockedId) && (await selectBlock(db, { blockerId, blockedId })).length > 0;
}

export async function findBlockedAmong(db, blockerId, profileIds) {
  const rows = await db
    .selectFrom("blocks")
    .select("blockedId")
    .where("blockerId", "=", blockerId)
    .where("blockedId", "in", profileIds)
    .execute();
  return rows.map(({ blockedId }) => blockedId);
}

export async function findBlockersOf(db, blockedId) {
  const rows = await db.selectFrom("blocks").select("blockerId").where("blockedId", "=", blockedId).execute();
  return rows.map(({ blockerId }) => blockerId);
}
