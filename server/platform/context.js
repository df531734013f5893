import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { openDatabase } from "./database/open.js";
import { HostError } from "./errors.js";
import { openFileStore } from "./files/store.js";
import { lockFolder } from "./folderLock.js";
import { loadKinds } from "./kinds.js";
import { createRealtime } from "./realtime.js";
import { createVisitCounter } from "./visits.js";

export const databaseFileIn = (folder) => path.join(folder, "tarim-agi.sqlite");
export const uploadsFolderIn = (folder) => path.join(folder, "uploads");

/**
 * What every action is handed: `{ settings, db, files, realtime, visits, now }`. A temporary context keeps
 * the embedded database in memory and its files in a folder that `close` removes.
 * `prepare` is given the open database in place of the migrations. `isOnlyServer` refuses an embedded
 * database that another server has open, since events could not pass between the two.
 */
export async function openContext(
  settings,
  { temporary = false, now = Date.now, prepare, isOnlyServer } = {},
) {
  await loadKinds();
  const folder = temporary ? await mkdtemp(path.join(tmpdir(), "tarim-agi-")) : settings.dataDir;
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new HostError(`DATA_DIR must be a folder that this user may write to: ${error.message}.`);
  });
  const files = await openFileStore({ bucket: settings.bucket, folder: uploadsFolderIn(folder) });
  // Null where the records are in PostgreSQL, or only in memory.
  const databaseFile = temporary || settings.databaseUrl ? null : databaseFileIn(folder);
  const unlock =
    databaseFile && isOnlyServer ? lockFolder(folder, "Several servers need a DATABASE_URL.") : null;
  const db = await openDatabase({ url: settings.databaseUrl, file: databaseFile ?? ":memory:", prepare });

  const realtime = createRealtime(settings);
  const visits = createVisitCounter({ db, now });

  async function close() {
    await realtime.leavePeers();
    await visits.close();
    await db.destroy();
    unlock?.();
    if (temporary) await rm(folder, { recursive: true, force: true });
  }

  return { settings, db, folder, databaseFile, files, realtime, visits, now, close };
}
