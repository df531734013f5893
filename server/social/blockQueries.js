import { fetchAll } from "#server/platform/batches.js";
import { fetchPage } from "#server/platform/paging.js";
import { PERSON_COLUMNS } from "#server/profiles/person.js";

// Managing one's blocks. What other areas ask about them is in profiles/blockQueries.js.

const LATEST_FIRST = { by: { "blocks.createdAt": "integer", "blocks.blockedId": "text" }, direction: "desc" };

// Hidden profiles are listed too, or their blocks could not be lifted.
const blockedPeople = (db, blockerId) =>
  db
    .selectFrom("blocks")
    .innerJoin("profiles", "profiles.id", "blockedId")
    .select(["blocks.createdAt", "blockedId"])
    .where("blockerId", "=", blockerId);

export async function deleteBlock(db, blockerId, blockedId) {
  await db
    .deleteFrom("blocks")
    .where((row) => row.and({ blockerId, blockedId }))
    .execute();
}

export const findBlockPage = (db, blockerId, page) =>
  fetchPage(blockedPeople(db, blockerId).select(PERSON_COLUMNS), LATEST_FIRST, page);

export const findAllBlocks = (db, blockerId, present) =>
  fetchAll(blockedPeople(db, blockerId).select(["id as profileId", "displayName"]), LATEST_FIRST, present);
