import { existsSync } from "node:fs";

import { HostError } from "#server/platform/errors.js";
import { openFolder } from "#server/platform/files/folder.js";
import { forEachFile, isEmpty } from "#server/platform/files/store.js";

// Lies among the files while a restore writes them, so that one that was killed can be run again.
const UNFINISHED = "restore-under-way";

/** The folder in which a backup's files were kept, if they are not in its archive. */
export async function openKeptFiles({ hasKeptFiles }, folder) {
  if (!hasKeptFiles) return undefined;
  const kept = folder && existsSync(folder) && (await openFolder(folder));
  if (!kept) throw new HostError("This backup's files are in a folder of their own. Name it with --files.");
  return kept;
}

export const takesRestore = async (store) => (await isEmpty(store)) || Boolean(await store.read(UNFINISHED));

/**
 * Writes each `{ file, bytes }`, or without `bytes` the file of that name in `kept`. Returns
 * `{ write, undo }`; `undo` leaves the store empty again if it was so before.
 */
export async function prepareFiles(store, kept, tally) {
  const wasEmpty = await isEmpty(store);

  async function writeOne({ file, bytes }) {
    const content = bytes ?? (await kept?.read(file));
    if (content) await store.write(file, content);
    tally[content ? "files" : "missingFiles"] += 1;
  }

  return {
    async write(files) {
      await store.write(UNFINISHED, Buffer.from("A restore is writing here, or was killed."));
      await forEachFile(files, writeOne);
      await store.remove(UNFINISHED);
    },
    async undo() {
      if (wasEmpty) await forEachFile(store.names(), store.remove);
    },
  };
}
