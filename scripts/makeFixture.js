// Stores today's format in server/backup/tests/formats/<name>, for every later release to open:
// `node scripts/makeFixture.js 1`. Once a format is released, never make its fixture again.
import assert from "node:assert/strict";
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { sql } from "kysely";

import { answersOf, FORMATS } from "#server/backup/tests/storedFormats.js";
import { databaseFileIn, uploadsFolderIn } from "#server/platform/context.js";
import { startInstallation } from "#server/testing/command.js";
import { samplePhoto } from "#server/testing/samples.js";
import { storeSamples } from "#server/testing/samplesOnDisk.js";

const [name] = process.argv.slice(2);
assert.match(name ?? "", /^\d+$/, "Name the format by its number, such as 1.");

const cleanUps = [];
const installation = await startInstallation({ after: (each) => cleanUps.push(each) }, { DATABASE_URL: "" });
const { DATA_DIR } = installation.env;
await storeSamples(installation);

// The pictures would be nearly all of the fixture's size.
const speck = await samplePhoto({ width: 8, height: 8 });
for (const entry of readdirSync(uploadsFolderIn(DATA_DIR), { recursive: true, withFileTypes: true }))
  if (entry.isFile()) writeFileSync(path.join(entry.parentPath, entry.name), speck);

const folder = path.join(FORMATS, name);
rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });
const store = (file, bytes) => writeFileSync(path.join(folder, `${file}.gz`), gzipSync(bytes, { level: 9 }));

const { code, stderr } = await installation.run("backup", "backup.tar");
assert.equal(code, 0, stderr);
store("backup.tar", readFileSync(path.join(installation.folder, "backup.tar")));

await installation.withDatabase((db) => sql`vacuum`.execute(db));
store("database.sqlite", readFileSync(databaseFileIn(DATA_DIR)));

const madeAt = Date.now();
store("answers.json", JSON.stringify({ madeAt, answers: await answersOf(installation, madeAt) }));

for (const cleanUp of cleanUps) await cleanUp();
console.log(`Stored format ${name} in ${folder}`);
