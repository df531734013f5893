import assert from "node:assert/strict";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";

import fc from "fast-check";

import { packArchive, unpackArchive } from "#server/backup/archive.js";
import { readEntry } from "#server/backup/entries.js";

const SEEDED = { seed: 8, numRuns: 200 };

const entries = fc.array(
  fc.record({
    name: fc.uuid().map((id) => `files/${id}.jpg`),
    bytes: fc.uint8Array({ maxLength: 1100, size: "max" }).map(Buffer.from),
  }),
  { maxLength: 5 },
);

async function unpack(archive, chunkSize = archive.length) {
  const chunks = [];
  for (let at = 0; at < archive.length; at += chunkSize) chunks.push(archive.subarray(at, at + chunkSize));
  const read = [];
  for await (const { name, bytes } of unpackArchive(chunks)) read.push({ name, bytes });
  return read;
}

test("entries come back as they went in, however the bytes arrive", () =>
  fc.assert(
    fc.asyncProperty(entries, fc.integer({ min: 7, max: 3000 }), async (written, chunkSize) => {
      const read = await unpack(await buffer(packArchive(written)), chunkSize);
      assert.equal(JSON.stringify(read), JSON.stringify(written));
    }),
    SEEDED,
  ));

test("a cut or a changed byte is refused, unless it touched only padding", () =>
  fc.assert(
    fc.asyncProperty(entries, fc.nat(), fc.boolean(), async (written, place, isCut) => {
      const archive = await buffer(packArchive(written));
      const at = place % archive.length;
      archive[at] ^= 0x55;
      await unpack(isCut ? archive.subarray(0, at) : archive, 512).then(
        (read) => assert.equal(JSON.stringify(read), JSON.stringify(written)),
        (error) => assert.match(error.message, /not a whole/),
      );
    }),
    SEEDED,
  ));

test("no entry can name a place outside the folder of files", () => {
  for (const name of ["files/../x.jpg", "files/..x", "/etc/x", "files/ab/../../x", "records/../1.json.gz"])
    assert.throws(() => readEntry({ name, bytes: Buffer.alloc(1) }), /not a whole/);
});
