import { countRows } from "#server/platform/database/counting.js";

import { insertProfiles, insertRows } from "./bulkProfiles.js";
import { KARATAY } from "./samples.js";

/** Writes members who share an interest straight into the database. Answers their ids, in order. */
export function insertInterested(db, categoryId, count) {
  return db.transaction().execute(async (db) => {
    const members = Array.from({ length: count }, () => ({
      type: "member",
      displayName: "Örnek",
      ...KARATAY,
    }));
    const ids = (await insertProfiles(db, members)).map(({ id }) => id).sort();
    await insertRows(
      db,
      "interests",
      ids.map((profileId) => ({ categoryId, profileId })),
    );
    return ids;
  });
}

export const sizeOfTable = (db, table) => countRows(db, db.selectFrom(table), Number.MAX_SAFE_INTEGER);
