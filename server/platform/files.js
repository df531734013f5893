import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { createBackupRetention } from "./backupRetention.js";

/** A new file's name reaches the disk with its folder. Windows cannot sync one, and need not. */
export async function syncFolder(folder) {
  if (process.platform === "win32") return;
  const handle = await open(folder, "r");
  await handle.sync().finally(() => handle.close());
}

const unfinished = (file) => `${file}.partial`;

/** Uploaded files by name, spread over subfolders by the name's first two characters. */
export async function openFileStore(root) {
  await mkdir(root, { recursive: true, mode: 0o700 });
  const relativePath = (name) => path.join(name.slice(0, 2), name);
  const pathOf = (name) => path.join(root, relativePath(name));
  const backupRetention = createBackupRetention(`${root}-set-aside`);

  return {
    root,
    relativePath,
    backupRetention,

    /** A file has its name only once it is whole and on disk. */
    async write(name, bytes) {
      const file = pathOf(name);
      const isNewFolder = await mkdir(path.dirname(file), { recursive: true });
      try {
        await writeFile(unfinished(file), bytes, { flush: true });
      } catch (error) {
        await rm(unfinished(file), { force: true });
        throw error;
      }
      await rename(unfinished(file), file);
      await syncFolder(path.dirname(file));
      if (isNewFolder) await syncFolder(root);
    },

    async remove(name) {
      const file = pathOf(name);
      await backupRetention.offer(file);
      await Promise.all([file, unfinished(file)].map((each) => rm(each, { force: true })));
    },

    /** A file's bytes, also if it was removed during the backup that asks; else undefined. */
    readForBackup: (name) => backupRetention.read(pathOf(name)),
  };
}
