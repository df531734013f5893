import { existsSync } from "node:fs";
import { open, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import manifest from "#package.json" with { type: "json" };
import { LEASES_TABLE, withBackupLease } from "#server/platform/backupLease.js";
import { appliedMigrations } from "#server/platform/database/migrate.js";
import { openDatabase } from "#server/platform/database/open.js";
import { listTables } from "#server/platform/database/tables.js";
import { HostError } from "#server/platform/errors.js";
import { openFolder, syncFolder } from "#server/platform/files/folder.js";
import { FILES_AT_ONCE } from "#server/platform/files/store.js";
import { fileNamesOf } from "#server/uploads/addresses.js";

import { packArchive } from "./archive.js";
import { fileEntry, keptFileEntry, manifestEntry, recordsEntry } from "./entries.js";
import { batchesOf, inSnapshot } from "./queries.js";

/** A file's entry, or undefined if the file is missing. With a `kept` folder the bytes go there, once. */
async function entryFor({ files, kept }, name) {
  if (await kept?.touch(name)) return keptFileEntry(name);
  const bytes = await files.read(name);
  if (!bytes) return undefined;
  if (!kept) return fileEntry(name, bytes);
  await kept.write(name, bytes);
  return keptFileEntry(name);
}

/** Yields the files of these uploads, and returns the uploads that belong in the archive. */
async function* filesOf(context, uploads, tally) {
  const entriesOf = (upload) => Promise.all(fileNamesOf(upload).map((name) => entryFor(context, name)));
  const included = [];
  for (let start = 0; start < uploads.length; start += FILES_AT_ONCE) {
    const some = uploads.slice(start, start + FILES_AT_ONCE);
    for (const [index, entries] of (await Promise.all(some.map(entriesOf))).entries()) {
      // Nothing refers to it, so nothing is lost with it.
      if (some[index].unusedSince !== null && entries.includes(undefined)) continue;
      included.push(some[index]);
      for (const entry of entries) tally[entry ? "files" : "missingFiles"] += 1;
      yield* entries.filter(Boolean);
    }
  }
  return included;
}

async function* entriesOf(context, tally) {
  const { db, now, kept } = context;
  const migrations = await appliedMigrations(db);
  yield manifestEntry({
    release: manifest.version,
    createdAt: new Date(now()),
    migrations,
    hasKeptFiles: Boolean(kept),
  });

  for (const table of (await listTables(db)).filter(({ name }) => name !== LEASES_TABLE)) {
    let number = 0;
    for await (const batch of batchesOf(db, table)) {
      const records = table.name === "uploads" ? yield* filesOf(context, batch, tally) : batch;
      if (records.length > 0) yield recordsEntry(table, (number += 1), records);
      tally.records += records.length;
    }
  }
}

/** Gives `file` its name only once it is whole and on disk, and never in place of another. */
async function writeNewFile(file, write) {
  const taken = () => new HostError(`${file} exists. A backup never replaces a file.`);
  if (existsSync(file)) throw taken();

  const partial = `${file}.${process.pid}.partial`;
  const handle = await open(partial, "wx", 0o600);
  try {
    await write(handle)
      .then(() => handle.sync())
      .finally(() => handle.close());
    await writeFile(file, "", { flag: "wx" }).catch((error) => {
      throw error.code === "EEXIST" ? taken() : error;
    });
    await rename(partial, file);
    await syncFolder(path.dirname(file));
  } finally {
    await rm(partial, { force: true });
  }
}

/**
 * Writes all records as of one moment, and their files. With `filesFolder`, the files go there and
 * the archive only names them. `tally` counts as it goes.
 */
export async function backUp(context, file, { tally, signal, filesFolder }) {
  const { settings, databaseFile } = context;
  const kept = filesFolder && (await openFolder(filesFolder));

  async function writeSnapshot(handle) {
    const reader = await openDatabase({ url: settings.databaseUrl, file: databaseFile, prepare() {} });
    await inSnapshot(reader, (db) =>
      handle.writeFile(packArchive(entriesOf({ ...context, db, kept }, tally)), { signal }),
    ).finally(() => reader.destroy());
  }

  // A database that has yet to be upgraded takes no lease.
  const takesLease = (await listTables(context.db)).some(({ name }) => name === LEASES_TABLE);
  return writeNewFile(file, (handle) =>
    takesLease ? withBackupLease(context, () => writeSnapshot(handle)) : writeSnapshot(handle),
  );
}
