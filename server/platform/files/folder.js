import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  utimes,
  writeFile,
} from "node:fs/promises";
import path from "node:path";

/** A new file's name reaches the disk with its folder. Windows cannot sync one, and need not. */
export async function syncFolder(folder) {
  if (process.platform === "win32") return;
  const handle = await open(folder, "r");
  await handle.sync().finally(() => handle.close());
}

const ONE_CHUNK = 64 * 1024;

const unfinished = (file) => `${file}.partial`;

function ifMissing(error) {
  if (error.code !== "ENOENT") throw error;
}

/** A file store in a folder, spread over subfolders by the first two characters of a name. */
export async function openFolder(root) {
  await mkdir(root, { recursive: true, mode: 0o700 });
  const pathOf = (name) => path.join(root, name.slice(0, 2), name);

  return {
    place: root,

    async write(name, bytes) {
      const file = pathOf(name);
      const isNewFolder = await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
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

    read: (name) => readFile(pathOf(name)).catch(ifMissing),

    async open(name) {
      const handle = await open(pathOf(name)).catch(ifMissing);
      if (!handle) return undefined;
      let body;
      try {
        const { size } = await handle.stat();
        // A stream costs more than a thumbnail's one read.
        if (size <= ONE_CHUNK)
          return { size, body: (await handle.read(Buffer.alloc(size), 0, size, 0)).buffer };
        body = handle.createReadStream();
        return { size, body };
      } finally {
        if (!body) await handle.close();
      }
    },

    async remove(name) {
      await Promise.all([pathOf(name), unfinished(pathOf(name))].map((file) => rm(file, { force: true })));
    },

    async *names() {
      for (const part of await readdir(root, { withFileTypes: true })) {
        // A volume of its own has this folder, which only root may read.
        if (part.name !== "lost+found")
          yield* part.isDirectory() ? await readdir(path.join(root, part.name)) : [part.name];
      }
    },

    check: () => access(root, constants.W_OK),

    /** Only folders have this. Dates a file to now, and returns whether it is there. */
    touch: (name) => utimes(pathOf(name), new Date(), new Date()).then(() => true, ifMissing),
  };
}
