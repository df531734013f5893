import { countRows } from "#server/platform/database/counting.js";

import { insertProfiles, insertRows } from "./bulkProfiles.js";
import { KARATAY } from "./samples.js";

/** Writes members straight into the database, each with `rowOf(id)` in `table`. Returns their ids, in order. */
export function insertMembers(db, count, table, rowOf) {
  return db.transaction().execute(async (db) => {
    const members = Array.from({ length: count }, () => ({
      type: "member",
      displayName: "Örnek",
      ...KARATAY,
    }));
    const ids = (await insertProfiles(db, members)).map(({ id }) => id).sort();
    await insertRows(db, table, ids.map(rowOf));
    return ids;
  });
}

export const insertInterested = (db, categoryId, count) =>
  insertMembers(db, count, "interests", (profileId) => ({ categoryId, profileId }));

export const insertFollowers = (db, followeeId, count) =>
  insertMembers(db, count, "follows", (followerId) => ({ followerId, followeeId, createdAt: 0 }));

export const sizeOfTable = (db, table) => countRows(db, db.selectFrom(table), Number.MAX_SAFE_INTEGER);
