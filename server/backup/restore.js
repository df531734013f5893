import { readdir, rename, rm, rmdir } from "node:fs/promises";
import path from "node:path";

import { openContext } from "#server/platform/context.js";
import {
  appliedMigrations,
  migrate,
  MIGRATIONS,
  requireKnownFormat,
} from "#server/platform/database/migrate.js";
import { listTables } from "#server/platform/database/tables.js";
import { HostError } from "#server/platform/errors.js";
import { openFileStore, syncFolder } from "#server/platform/files.js";
import { forgetVersions } from "#server/search/rebuildQueries.js";

import { damaged, unpackArchive } from "./archive.js";
import { LAYOUT, readEntry } from "./entries.js";
import { hasRows, inBulkTransaction } from "./queries.js";

// A server that ran without a single user has written only here.
const HOUSEKEEPING = ["clock", "counters", "jobTurns"];

// Each file waits for the disk, so several wait together.
const FILES_AT_ONCE = 16;

const refuseTarget = (problem) =>
  new HostError(`${problem} Restore into a new DATA_DIR and, with DATABASE_URL, a new database.`);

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
  if ((await readdir(files.root)).length > 0) throw refuseTarget(`${files.root} holds files.`);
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

async function loadEntries({ db, files }, entries, { tally, signal }) {
  for (const { name } of await listTables(db))
    if (HOUSEKEEPING.includes(name)) await db.deleteFrom(name).execute();

  const waiting = [];
  async function writeWaiting() {
    const outcomes = await Promise.allSettled(waiting.splice(0).map((each) => files.write(...each)));
    const failure = outcomes.find(({ status }) => status === "rejected");
    if (failure) throw failure.reason;
    tally.files += outcomes.length;
  }

  for await (const entry of entries) {
    signal.throwIfAborted();
    const { table, records, file, bytes } = readEntry(entry);
    if (table) {
      await db.insertInto(table).values(records).execute();
      tally.records += records.length;
    } else if (file && waiting.push([file, bytes]) === FILES_AT_ONCE) await writeWaiting();
  }
  await writeWaiting();
}

async function moveFolder(from, to) {
  await rmdir(to);
  await rename(from, to);
  await syncFolder(path.dirname(to));
}

/** The records go in within one transaction, and the files take their place just before it commits. */
async function restoreInto({ db, files }, { manifest, entries }, progress) {
  const staging = `${files.root}-restoring`;
  let filesAreAt;
  try {
    await inBulkTransaction(db, async (db, inAnyOrder) => {
      await requireEmpty({ db, files });
      await takeFormat(db, manifest);

      // A restore that was killed leaves this folder, and nothing else.
      await rm(staging, { recursive: true, force: true });
      filesAreAt = staging;
      const staged = await openFileStore(staging);
      await inAnyOrder(() => loadEntries({ db, files: staged }, entries, progress));
      await moveFolder(staging, files.root);
      filesAreAt = files.root;
    });
  } catch (error) {
    if (filesAreAt) await rm(filesAreAt, { recursive: true, force: true });
    throw error;
  }
}

/** Restores the archive that `chunks` make up, whole or not at all, and migrates it to this release. */
export async function restore(settings, chunks, progress) {
  const entries = unpackArchive(chunks);
  const manifest = await readManifest(entries);

  const context = await openContext(settings, { prepare: () => {} });
  try {
    await restoreInto(context, { manifest, entries }, progress);
    await migrate(context.db);
    await forgetVersions(context.db);
  } finally {
    await context.close();
  }
}
