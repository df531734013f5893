import { randomUUID } from "node:crypto";

import { addToHeadcounts } from "#server/profiles/headcountQueries.js";
import { listingColumns } from "#server/profiles/listing.js";
import { visibleProfiles } from "#server/profiles/queries.js";
import { PROFILE_INDEX } from "#server/profiles/searchIndex.js";
import { indexRecords } from "#server/search/entryQueries.js";

const ROWS_AT_ONCE = 500;

export async function insertRows(db, table, rows) {
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_AT_ONCE))
      .execute();
  }
}

/** Indexes records that were written straight into the database. */
export async function indexAll(db, index) {
  await indexRecords(db, index, await index.records(db).execute());
}

/** For profiles that were written straight into the database. */
export async function recountHeads(db) {
  await db.deleteFrom("headcounts").execute();
  await addToHeadcounts(db, visibleProfiles(db));
}

/** Writes finished profiles straight into the database, without a password hash each. Returns their rows. */
export async function insertProfiles(db, profiles) {
  const rows = profiles.map((fields) => {
    const id = randomUUID();
    const profile = { id, authId: id, lat: null, lng: null, createdAt: Date.now(), ...fields };
    return { ...profile, ...listingColumns(profile) };
  });
  const accountOf = ({ id }) => ({ id, login: id, passwordHash: "", recoveryHash: "", termsAcceptedAt: 0 });

  await insertRows(db, "accounts", rows.map(accountOf));
  await insertRows(db, "profiles", rows);
  await recountHeads(db);
  await indexAll(db, PROFILE_INDEX);
  return rows;
}
