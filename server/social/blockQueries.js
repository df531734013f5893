import { fetchPage } from "#server/platform/paging.js";
import { PERSON_COLUMNS } from "#server/profiles/person.js";

// Managing one's blocks. What other areas ask about them is in profiles/blockQueries.js.

const LATEST_FIRST = { by: { "blocks.createdAt": "integer", "blocks.blockedId": "text" }, direction: "desc" };

const blocksOf = (db, blockerId) => db.selectFrom("blocks").where("blockerId", "=", blockerId);

export async function deleteBlock(db, blockerId, blockedId) {
  await db
    .deleteFrom("blocks")
    .where((row) => row.and({ blockerId, blockedId }))
    .execute();
}

/** Hidden profiles are listed too, or their blocks could not be lifted. */
export function findBlockPage(db, blockerId, page) {
  const people = blocksOf(db, blockerId)
    .innerJoin("profiles", "profiles.id", "blocks.blockedId")
    .select(["blocks.createdAt", "blocks.blockedId", ...PERSON_COLUMNS]);
  return fetchPage(people, LATEST_FIRST, page);
}

export const findAllBlocks = (db, blockerId) =>
  blocksOf(db, blockerId).select(["blockedId as profileId", "createdAt"]).orderBy("createdAt").execute();
