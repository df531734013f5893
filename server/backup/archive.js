import { createHash } from "node:crypto";

import { Header, Parser } from "tar";

import { HostError } from "#server/platform/errors.js";

// An archive is a plain tar file. Its last entry is the SHA-256 of all before it, so one that was
// cut short or changed never passes as whole.

const SEAL = "sha256";
const BLOCK = 512;
const LARGEST_ENTRY = 256 * 1024 ** 2;

export const damaged = () => new HostError("The file is not a whole Tarım Ağı backup.");

const addTo = (hash, { name, bytes }) => hash.update(`${name}\n${bytes.length}\n`).update(bytes);

function encode({ name, bytes }) {
  const header = new Header({ path: name, type: "File", mode: 0o600, size: bytes.length, mtime: new Date() });
  header.encode();
  return Buffer.concat([header.block, bytes], BLOCK + Math.ceil(bytes.length / BLOCK) * BLOCK);
}

/** The bytes of an archive of these entries, each `{ name, bytes }`. */
export async function* packArchive(entries) {
  const hash = createHash("sha256");
  for await (const entry of entries) {
    addTo(hash, entry);
    yield encode(entry);
  }
  yield encode({ name: SEAL, bytes: Buffer.from(hash.digest("hex")) });
  yield Buffer.alloc(2 * BLOCK);
}

async function* decode(chunks) {
  const finished = [];
  let isDamaged = false;
  const parser = new Parser({ strict: true });
  parser.on("error", () => (isDamaged = true));
  parser.on("entry", (entry) => {
    const parts = [];
    isDamaged ||= entry.size > LARGEST_ENTRY;
    entry.on("end", () => finished.push({ name: entry.path, bytes: Buffer.concat(parts) }));
    entry.on("data", (part) => parts.push(part));
  });

  for await (const chunk of chunks) {
    parser.write(chunk);
    if (isDamaged) throw damaged();
    yield* finished.splice(0);
  }
}

/** An archive's entries, one at a time. It ends without an error only if the archive is whole. */
export async function* unpackArchive(chunks) {
  const hash = createHash("sha256");
  for await (const entry of decode(chunks)) {
    if (entry.name === SEAL) {
      if (entry.bytes.toString() !== hash.digest("hex")) break;
      return;
    }
    addTo(hash, entry);
    yield entry;
  }
  throw damaged();
}
