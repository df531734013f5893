import assert from "node:assert/strict";
import { readdirSync, readFileSync, rmSync, statSync, utimesSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { backUp } from "#server/backup/backUp.js";
import { openContext, uploadsFolderIn } from "#server/platform/context.js";
import { readSettings } from "#server/platform/settings.js";
import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";
import { assertPhotosServed, joinAs, publishWithPhoto } from "#server/testing/hosted.js";
import { contentsOf, storeSamples } from "#server/testing/samplesOnDisk.js";
import { uploadAt } from "#server/uploads/addresses.js";
import { eraseUpload, removeDueFiles } from "#server/uploads/removal.js";

async function succeed(installation, ...words) {
  const { code, stderr } = await installation.run(...words);
  assert.equal(code, 0, stderr);
}

async function startWithAnAd(t) {
  const installation = await startInstallation(t);
  const farmer = await joinAs("farmer", (await installation.start()).url);
  const ad = await publishWithPhoto(farmer);
  return { installation, farmer, ad, archive: path.join(installation.folder, "backup.tar") };
}

const isPrivate = (file) => (statSync(file).mode & 0o077) === 0;

// In the PostgreSQL stage this goes from SQLite to PostgreSQL and back.
test("every record and file survives the way to another database and back", async (t) => {
  const [first, second, third] = await Promise.all(
    [{ DATABASE_URL: "" }, {}, { DATABASE_URL: "" }].map((settings) => startInstallation(t, settings)),
  );
  await storeSamples(first);
  const original = await contentsOf(first);
  assert.ok(original.records.ads.length > 20 && Object.keys(original.files).length > 20);

  for (const [from, to] of [
    [first, second],
    [second, third],
  ]) {
    const archive = path.join(from.folder, "backup.tar");
    await succeed(from, "backup", archive);
    await succeed(to, "restore", archive);
    assert.deepEqual(await contentsOf(to), original);

    const written = readdirSync(to.env.DATA_DIR, { recursive: true }).map(
      (name) => `${to.env.DATA_DIR}/${name}`,
    );
    assert.ok([archive, to.env.DATA_DIR, ...written].every(isPrivate));
  }

  // References hold again, and new records fit in beside the restored ones.
  await publishWithPhoto(await joinAs("farmer", (await second.start()).url));
  const orphan = { id: "s", profileId: "nobody", expiresAt: 1 };
  await assert.rejects(
    second.withDatabase((db) => db.insertInto("sessions").values(orphan).execute()),
    /foreign key/i,
  );
});

test("a backup under load holds all that was acknowledged before it, with its files", async (t) => {
  const { installation, farmer, ad, archive } = await startWithAnAd(t);
  let isBackingUp = true;
  const writers = [1, 2, 3].map(async () => {
    while (isBackingUp) await publishWithPhoto(await joinAs("farmer", farmer.origin));
  });
  await succeed(installation, "backup", archive).finally(() => (isBackingUp = false));
  await Promise.all(writers);

  // A server that was tried out, and that nobody used, is still an empty target.
  const target = await startInstallation(t);
  await (await target.start()).stop();
  await succeed(target, "restore", archive);
  const server = await target.start();
  assert.deepEqual(await createClient(server.url, farmer.token).ok.get(`/ads/${ad.id}`), ad);
  await assertPhotosServed(target, server);
});

test("a file that is removed during a backup is in it, and then gone from the disk", async (t) => {
  const { installation, farmer, ad, archive } = await startWithAnAd(t);
  const context = await openContext(readSettings(installation.env));
  const { files } = context;
  const photo = uploadAt(ad.photos[0]);
  const read = (name) => eraseUpload(context, photo.id).then(() => files.read(name));
  const tally = { records: 0, files: 0, missingFiles: 0 };
  await backUp({ ...context, files: { ...files, read } }, archive, { tally });
  assert.equal((await farmer.get(ad.photos[0])).status, 404);
  await removeDueFiles(context).finally(context.close);

  assert.deepEqual([tally.files, tally.missingFiles], [2, 0]);
  const left = readdirSync(installation.env.DATA_DIR, { recursive: true });
  assert.ok(!left.some((name) => name.includes(photo.id)));
});

test("daily backups share one folder of files, into which each is copied once", async (t) => {
  const { installation, farmer, ad } = await startWithAnAd(t);
  const inFolder = (name) => path.join(installation.folder, name);
  const name = path.basename(ad.photos[0]);
  const copy = inFolder(`kept/${name.slice(0, 2)}/${name}`);
  await succeed(installation, "backup", "monday.tar", "--files", "kept");
  const { ino } = statSync(copy);
  utimesSync(copy, 1, 1);
  await publishWithPhoto(farmer);
  await succeed(installation, "backup", "tuesday.tar", "--files", "kept");
  assert.ok(statSync(copy).ino === ino && statSync(copy).mtimeMs > 1000, "it is dated anew, and not copied");
  assert.ok(!readFileSync(inFolder("tuesday.tar")).includes(readFileSync(copy)));

  const target = await startInstallation(t);
  assert.match((await target.run("restore", inFolder("tuesday.tar"))).stderr, /Name it with --files/);
  await succeed(target, "restore", inFolder("tuesday.tar"), "--files", inFolder("kept"));
  assert.deepEqual((await contentsOf(target)).files, (await contentsOf(installation)).files);
});

test("a backup replaces no file, leaves none when stopped, and says when files are missing", async (t) => {
  const { installation, archive } = await startWithAnAd(t);
  writeFileSync(archive, "yesterday's");
  assert.match((await installation.run("backup", archive)).stderr, /exists\. A backup never replaces/);
  assert.equal(readFileSync(archive, "utf8"), "yesterday's");
  assert.match((await installation.run("backup", "nowhere/backup.tar")).stderr, /^ENOENT[^\n]+\n$/);

  const context = await openContext(readSettings(installation.env));
  const stopped = backUp(context, `${archive}.2`, { tally: {}, signal: AbortSignal.abort() });
  await assert.rejects(stopped.finally(context.close), { name: "AbortError" });
  assert.deepEqual(readdirSync(installation.folder).sort(), ["backup.tar", "data"]);

  rmSync(uploadsFolderIn(installation.env.DATA_DIR), { recursive: true });
  const { code, stderr } = await installation.run("backup", "lacking.tar");
  assert.deepEqual([code, stderr], [1, "The backup lacks 2 files that were missing from DATA_DIR.\n"]);
});

test("a restore refuses a target with data, and a damaged archive leaves the target empty", async (t) => {
  const { installation, archive } = await startWithAnAd(t);
  await succeed(installation, "backup", archive);
  const { files } = await contentsOf(installation);
  assert.match((await installation.run("restore", archive)).stderr, /^The database holds data[^\n]+\n$/);
  assert.deepEqual((await contentsOf(installation)).files, files);

  const target = await startInstallation(t);
  const whole = readFileSync(archive);
  for (const bytes of [whole.subarray(0, -2048), Buffer.from("not an archive"), Buffer.alloc(0)]) {
    writeFileSync(path.join(target.folder, "damaged.tar"), bytes);
    const { code, stderr } = await target.run("restore", "damaged.tar");
    assert.deepEqual([code, stderr], [1, "The file is not a whole Tarım Ağı backup.\n"]);
    assert.deepEqual(await contentsOf(target), { records: {}, files: {} });
  }
  await succeed(target, "restore", archive);
  assert.deepEqual((await contentsOf(target)).files, files);
});
