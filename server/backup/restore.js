import { LEASES_TABLE } from "#server/platform/backupLease.js";
import { openContext } from "#server/platform/context.js";
import {
  appliedMigrations,
  migrate,
  MIGRATIONS,
  requireKnownFormat,
} from "#server/platform/database/migrate.js";
import { listTables } from "#server/platform/database/tables.js";
import { HostError } from "#server/platform/errors.js";
import { forgetVersions } from "#server/search/rebuildQueries.js";

import { damaged, unpackArchive } from "./archive.js";
import { LAYOUT, readEntry } from "./entries.js";
import { hasRows, inBulkTransaction } from "./queries.js";
import { openKeptFiles, prepareFiles, takesRestore } from "./restoreFiles.js";

// A server that ran without a single user has written only here.
const HOUSEKEEPING = ["clock", "counters", "jobTurns", LEASES_TABLE];

const refuseTarget = (problem) =>
  new HostError(`${problem} Restore into a new database, and a new DATA_DIR or bucket.`);

async function readManifest(entries) {
  const { manifest } = readEntry((await entries.next()).value);
  if (!Array.isArray(manifest?.migrations)) throw damaged();
  if (manifest.layout > LAYOUT)
    throw new HostError("The backup is newer than this release. Upgrade tarim-agi.");
  requireKnownFormat(manifest.migrations, "The backup");
  return manifest;
}

async function requireEmpty({ db, files }) {
  for (const { name } of await listTables(db)) {
    if (!HOUSEKEEPING.includes(name) && (await hasRows(db, name)))
      throw refuseTarget(`The database holds data, in ${name}.`);
  }
  if (!(await takesRestore(files))) throw refuseTarget(`${files.place} holds files.`);
}

/** Gives the database the tables that the archive was made from, which may be an older release's. */
async function takeFormat(db, { migrations }) {
  if ((await appliedMigrations(db)).some((name) => !migrations.includes(name)))
    throw refuseTarget("The database has a later format than the backup.");
  await migrate(
    db,
    MIGRATIONS.filter(({ name }) => migrations.includes(name)),
  );
}

/** Inserts the records among `entries`, and yields the files. */
async function* loadRecords(db, entries, { tally, signal }) {
  for (const { name } of await listTables(db))
    if (HOUSEKEEPING.includes(name)) await db.deleteFrom(name).execute();

  for await (const entry of entries) {
    signal.throwIfAborted();
    const { table, records, file, bytes } = readEntry(entry);
    if (file) yield { file, bytes };
    if (!table) continue;
    await db.insertInto(table).values(records).execute();
    tally.records += records.length;
  }
}

/** The records go in within one transaction, which commits once all the files are stored. */
async function restoreInto({ db, files }, { manifest, entries, kept }, progress) {
  let target;
  try {
    await inBulkTransaction(db, async (db, inAnyOrder) => {
      await requireEmpty({ db, files });
      await takeFormat(db, manifest);
      target = await prepareFiles(files, kept, progress.tally);
      await inAnyOrder(() => target.write(loadRecords(db, entries, progress)));
    });
  } catch (error) {
    await target?.undo();
    throw error;
  }
}

/** Restores the archive that `chunks` make up, whole or not at all, and migrates it to this release. */
export async function restore(settings, chunks, { filesFolder, ...progress }) {
  const entries = unpackArchive(chunks);
  const manifest = await readManifest(entries);
  const kept = await openKeptFiles(manifest, filesFolder);

  const context = await openContext(settings, { prepare: () => {} });
  try {
    await restoreInto(context, { manifest, entries, kept }, progress);
    await migrate(context.db);
    await forgetVersions(context.db);
  } finally {
    await context.close();
  }
}
