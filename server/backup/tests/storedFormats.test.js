import assert from "node:assert/strict";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import { databaseFileIn } from "#server/platform/context.js";
import { startInstallation } from "#server/testing/command.js";
import { assertPhotosServed, joinAs, publishWithPhoto } from "#server/testing/hosted.js";

import { answersOf, FORMATS } from "./storedFormats.js";

// If these fail, a host's upgrade would. Add a migration; do not change one, nor the fixture.

const isRecord = (value) => value?.constructor === Object;

/** `actual` without the fields that were added after `stored` was. */
function asOf(stored, actual) {
  if (!isRecord(stored) || !isRecord(actual)) return actual;
  return Object.fromEntries(Object.keys(stored).map((key) => [key, asOf(stored[key], actual[key])]));
}

for (const format of readdirSync(FORMATS)) {
  const read = (file) => gunzipSync(readFileSync(path.join(FORMATS, format, `${file}.gz`)));
  const { madeAt, answers } = JSON.parse(read("answers.json"));

  /** Returns a running server, once the installation has shown all that it did and taken a new ad. */
  async function assertIntact(installation) {
    assert.deepEqual(asOf(answers, await answersOf(installation, madeAt, Object.keys(answers))), answers);
    const server = await installation.start();
    await publishWithPhoto(await joinAs("farmer", server.url));
    return server;
  }

  test(`an embedded database of format ${format} opens`, async (t) => {
    const installation = await startInstallation(t, { DATABASE_URL: "" });
    mkdirSync(installation.env.DATA_DIR);
    writeFileSync(databaseFileIn(installation.env.DATA_DIR), read("database.sqlite"));
    await assertIntact(installation);
  });

  test(`a backup of format ${format} restores`, async (t) => {
    const installation = await startInstallation(t);
    writeFileSync(path.join(installation.folder, "backup.tar"), read("backup.tar"));
    const { code, stderr } = await installation.run("restore", "backup.tar");
    assert.equal(code, 0, stderr);
    const closed = await assertPhotosServed(installation, await assertIntact(installation));

    const hiddenAds = await installation.withDatabase((db) =>
      db.selectFrom("ads").select("photos").where("hiddenBy", "!=", 0).execute(),
    );
    const hiddenPhotos = hiddenAds.flatMap(({ photos }) => JSON.parse(photos));
    assert.ok(hiddenPhotos.length > 0 && hiddenPhotos.every((photo) => closed.includes(photo)));
  });
}
