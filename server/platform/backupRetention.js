import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";

import { MINUTE } from "@tarim-agi/rules/time";

// A backup's snapshot may name a file that a server removes before the backup reaches it. So while
// any backup runs there is a folder into which removed files move, and it goes with the last backup.

const GIVEN_UP_AFTER = 10 * MINUTE;

function ifMissing(error) {
  if (error.code !== "ENOENT") throw error;
}

export function createBackupRetention(folder) {
  const backups = path.join(folder, "backups");
  const asideOf = (file) => path.join(folder, path.basename(file));

  async function clearIfIdle() {
    const names = (await readdir(backups).catch(ifMissing)) ?? [];
    const signs = await Promise.all(names.map((name) => stat(path.join(backups, name)).catch(ifMissing)));
    if (!signs.some((sign) => sign?.mtimeMs > Date.now() - GIVEN_UP_AFTER))
      await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  }

  return {
    clearIfIdle,

    /** Takes the file if a backup runs. Without one there is no folder, and the move fails. */
    offer: (file) => rename(file, asideOf(file)).catch(() => {}),

    read: async (file) =>
      (await readFile(file).catch(ifMissing)) ?? (await readFile(asideOf(file)).catch(ifMissing)),

    async during(backUp) {
      const sign = path.join(backups, randomUUID());
      const showLife = () => writeFile(sign, "");
      await mkdir(backups, { recursive: true });
      await showLife();
      // A missed sign costs at worst a file, which the backup then reports as missing.
      const timer = setInterval(() => showLife().catch(() => {}), MINUTE);
      try {
        return await backUp();
      } finally {
        clearInterval(timer);
        await rm(sign, { force: true });
        await clearIfIdle();
      }
    },
  };
}
