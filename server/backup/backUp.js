import { existsSync } from "node:fs";
import { open, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import manifest from "#package.json" with { type: "json" };
import { appliedMigrations } from "#server/platform/database/migrate.js";
import { listTables } from "#server/platform/database/tables.js";
import { HostError } from "#server/platform/errors.js";
import { syncFolder } from "#server/platform/files.js";
import { fileNamesOf } from "#server/uploads/addresses.js";

import { packArchive } from "./archive.js";
import { fileEntry, manifestEntry, recordsEntry } from "./entries.js";
import { batchesOf, inSnapshot } from "./queries.js";

/** Yields the files of these uploads, and answers the uploads that belong in the archive. */
async function* filesOf(uploads, files, tally) {
  const kept = [];
  for (const upload of uploads) {
    const names = fileNamesOf(upload);
    const contents = await Promise.all(names.map(files.readForBackup));
    // It is still arriving or being swept away, and nothing refers to it.
    if (upload.unusedSince !== null && contents.includes(undefined)) continue;

    kept.push(upload);
    for (const [index, name] of names.entries()) {
      if (contents[index]) yield fileEntry(name, contents[index]);
      tally[contents[index] ? "files" : "missingFiles"] += 1;
    }
  }
  return kept;
}

async function* entriesOf({ db, files, now }, tally) {
  const migrations = await appliedMigrations(db);
  yield manifestEntry({ release: manifest.version, createdAt: new Date(now()), migrations });

  for (const table of await listTables(db)) {
    let number = 0;
    for await (const batch of batchesOf(db, table)) {
      const records = table.name === "uploads" ? yield* filesOf(batch, files, tally) : batch;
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

/** Writes all records as of one moment, and their files. `tally` counts them as it goes. */
export function backUp(context, file, { tally, signal }) {
  return writeNewFile(file, (handle) =>
    context.files.backupRetention.during(() =>
      inSnapshot(context.db, (db) =>
        handle.writeFile(packArchive(entriesOf({ ...context, db }, tally)), { signal }),
      ),
    ),
  );
}
