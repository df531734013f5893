import { randomUUID } from "node:crypto";
import { open, rm } from "node:fs/promises";
import path from "node:path";

import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";

import { invalid, tooLarge } from "#server/platform/errors.js";
import { failAsStorage } from "#server/platform/files/store.js";

import { busy, createPool } from "./bufferPool.js";
import { isPdf, PDF_HEAD_BYTES } from "./pdf.js";

// Memory stays flat however many upload at once: a file waits on disk, and then passes through
// one of these buffers. PDFs have their own, so that a slow one holds up no photo.
const BUFFERS = { photo: 2, pdf: 1 };
const MOST_PER_ACCOUNT = 20;

/** A file without a name, which not even a crash leaves behind. */
async function openScratch(folder) {
  const file = path.join(folder, `${randomUUID()}.arriving`);
  const handle = await open(file, "wx+", 0o600);
  await rm(file);
  return handle;
}

async function receiveInto(scratch, request) {
  let part;
  try {
    part = await request.file();
    await scratch.writeFile(part.file);
  } catch (error) {
    // The rest must be read, or the connection stalls before the client gets the reason.
    request.raw.unpipe().resume();
    if (error.syscall === "write") throw error;
    throw invalid({ file: "Dosya alınamadı. Yeniden deneyin." });
  }
  if (part.file.truncated) throw tooLarge(`Dosya en çok ${PHOTO_LIMITS.bytes / 1024 ** 2} MB olabilir.`);
}

async function readInto(buffer, scratch) {
  const { bytesRead } = await scratch.read(buffer, 0, buffer.length, 0);
  return buffer.subarray(0, bytesRead);
}

/** Returns `take(request, use)`, which receives a request's file and, in its turn, calls `use(bytes)`. */
export function createIntake({ folder, settings }) {
  const poolOf = (length) => createPool(Array.from({ length }, () => Buffer.alloc(PHOTO_LIMITS.bytes)));
  const pools = { photo: poolOf(BUFFERS.photo), pdf: poolOf(BUFFERS.pdf) };
  const arriving = new Map();

  return async function take(request, use) {
    const { id } = request.caller;
    const count = arriving.get(id) ?? 0;
    if (settings.rateLimits && count >= MOST_PER_ACCOUNT)
      throw busy("Aynı anda çok fazla fotoğraf yüklüyorsunuz. Öncekiler bitince yeniden deneyin.");

    arriving.set(id, count + 1);
    let scratch;
    try {
      scratch = await openScratch(folder).catch(failAsStorage(folder));
      await receiveInto(scratch, request);
      const withBuffer = isPdf(await readInto(Buffer.alloc(PDF_HEAD_BYTES), scratch))
        ? pools.pdf
        : pools.photo;
      return await withBuffer(async (buffer) => use(await readInto(buffer, scratch)));
    } finally {
      if (arriving.get(id) === 1) arriving.delete(id);
      else arriving.set(id, arriving.get(id) - 1);
      await scratch?.close();
    }
  };
}
