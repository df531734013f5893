import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { test } from "node:test";

import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3";
import { HOUR } from "@tarim-agi/rules/time";

import { findSeaweed, startSeaweed } from "#scripts/lib/seaweed.js";
import { forEachFile, isEmpty, openFileStore } from "#server/platform/files/store.js";
import { StorageError } from "#server/platform/outages.js";
import { readSettings } from "#server/platform/settings.js";
import { sizeOfTable } from "#server/testing/audiences.js";
import { startInstallation } from "#server/testing/command.js";
import { assertPhotosServed, joinAs, publishWithPhoto, until } from "#server/testing/hosted.js";
import { samplePdf } from "#server/testing/pdfs.js";
import { startProxy } from "#server/testing/proxy.js";
import { contentsOf } from "#server/testing/samplesOnDisk.js";
import { startWorld } from "#server/testing/world.js";

import { IS_FULL } from "./size.js";

const storeAt = (S3_URL) => openFileStore(readSettings({ S3_URL }));

async function namesIn(store) {
  const names = [];
  for await (const name of store.names()) names.push(name);
  return names.sort();
}

test("S3_URL is read as hosts paste it, and a wrong one is not repeated", () => {
  const expected = {
    endpoint: "https://s3.example:9000",
    region: "tr-1",
    accessKeyId: "KEY",
    secretAccessKey: "a/b+c=",
    bucket: "tarim",
    prefix: "foto/",
  };
  for (const secret of ["a/b+c=", "a%2Fb%2Bc%3D"]) {
    const S3_URL = `https://KEY:${secret}@s3.example:9000/tarim/foto/?region=tr-1`;
    assert.deepEqual(readSettings({ S3_URL }).bucket, expected);
  }
  for (const S3_URL of ["s3://tarim", "https://s3.example/tarim", "https://KEY:gizli@s3.example"])
    assert.throws(
      () => readSettings({ S3_URL }),
      ({ message }) => /^S3_URL must be(?!.*gizli)/.test(message),
    );
});

async function startBucket(t) {
  const seaweed = await startSeaweed();
  t.after(() => seaweed.remove());
  const { endpoint, accessKey, secretKey } = seaweed;
  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const admin = new S3Client({
    endpoint,
    credentials,
    region: "us-east-1",
    defaultsMode: "standard",
    forcePathStyle: true,
  });
  await until(() => admin.send(new CreateBucketCommand({ Bucket: "tarim" })).catch(() => false));
  const urlOf = (path, { host = new URL(endpoint).host, secret = secretKey } = {}) =>
    `http://${accessKey}:${secret}@${host}/${path}`;
  const first = await storeAt(urlOf("tarim/ilk"));
  // SeaweedFS takes one small file well before all its volumes are ready.
  const isStored = (name) => first.write(name, Buffer.alloc(100_000, name)).catch(() => false);
  await Promise.all([..."abcdefghijklmnop"].map((name) => until(() => isStored(name))));
  return { endpoint, urlOf };
}

async function tryBucket(t) {
  const { endpoint, urlOf } = await startBucket(t);

  await t.test("a missing file is no error, but a missing bucket or a wrong key is", async () => {
    const store = await storeAt(urlOf("tarim/bos"));
    assert.equal(await store.read("yok.jpg"), undefined);
    await store.remove("yok.jpg");
    for (const url of [urlOf("yok"), urlOf("tarim", { secret: "yanlis" })]) {
      const wrong = await storeAt(url);
      for (const call of [() => wrong.read("a"), wrong.check, () => isEmpty(wrong)])
        await assert.rejects(
          call,
          (error) => error instanceof StorageError && !error.message.includes("yanlis"),
        );
    }
  });

  await t.test("a listing goes past its first page", async () => {
    const store = await storeAt(urlOf("tarim/cok"));
    const names = Array.from({ length: 1001 }, (_, index) => `${index}.jpg`).sort();
    await forEachFile(names, (name) => store.write(name, Buffer.alloc(0)));
    assert.deepEqual(await namesIn(store), names);
  });

  await t.test("every page of a document stays private, and goes with its request", async (t) => {
    const world = await startWorld(t, { settings: { S3_URL: urlOf("tarim/belge") } });
    const expert = await world.expert();
    const { url: documentUrl, pageUrls } = await expert.ok.upload(samplePdf({ pages: 3 }), "document");
    const { id } = await expert.ok.post("/verification-requests", { profession: "Zooteknist", documentUrl });
    const names = await namesIn(world.context.files);
    assert.deepEqual([names.length, (await expert.get(pageUrls[2])).status], [3, 200]);
    for (const name of names) assert.equal((await fetch(`${endpoint}/tarim/belge/${name}`)).status, 403);
    await expert.ok.delete(`/verification-requests/${id}`);
    assert.deepEqual(await namesIn(world.context.files), []);
  });

  await t.test("photos stay private, and an outage refuses only what needs the store", async (t) => {
    const proxy = await startProxy(t, [{ url: endpoint }]);
    const world = await startWorld(t, {
      settings: { S3_URL: urlOf("tarim/foto", proxy), LOG_LEVEL: "silent" },
    });
    const { visitor, context } = world;
    const farmer = await world.farmer();
    const [kept, deleted] = [await publishWithPhoto(farmer), await publishWithPhoto(farmer)];
    await farmer.ok.delete(`/ads/${deleted.id}`);
    const statusOf = async ({ photos }) => (await visitor.get(photos[0])).status;
    assert.deepEqual([await statusOf(kept), await statusOf(deleted)], [200, 404]);
    assert.equal((await fetch(kept.photos[0].replace("/uploads", `${endpoint}/tarim/foto`))).status, 403);

    proxy.cut(true);
    const { status, headers, body } = await farmer.upload();
    assert.deepEqual([status, body.code, headers.has("retry-after")], [503, "storage_unavailable", true]);
    assert.deepEqual([await statusOf(kept), (await visitor.all("/ads")).length], [503, 1]);
    assert.deepEqual((await visitor.ok.get("/health")).problems, ["storage_lost"]);
    assert.equal(await sizeOfTable(context.db, "uploads"), 2);
    world.travel(8 * 24 * HOUR);
    await world.runJob("sweep-uploads");

    proxy.cut(false);
    await world.runJob("remove-files");
    assert.deepEqual([(await namesIn(context.files)).length, await statusOf(kept)], [2, 200]);

    if (IS_FULL) {
      proxy.silence();
      assert.equal(await statusOf(kept), 503);
      await until(async () => (await statusOf(kept)) === 200);
    }
  });

  if (process.env.TEST_DATABASE_URL) {
    await t.test("two servers share their photos without a common folder", async (t) => {
      const installation = await startInstallation(t, { S3_URL: urlOf("tarim/ortak") });
      const first = await installation.start();
      installation.env.DATA_DIR += "-second";
      const second = await installation.start();
      const { photos } = await publishWithPhoto(await joinAs("farmer", first.url));
      await assertPhotosServed(installation, second);

      await installation.run("erase-photo", photos[0]);
      assert.equal((await fetch(second.url + photos[0])).status, 404);
      assert.ok(await isEmpty(await storeAt(installation.env.S3_URL)));
    });
  }

  await t.test("a backup moves from a folder to a bucket and back, or leaves the bucket empty", async (t) => {
    const S3_URL = urlOf("tarim/tasinan");
    const [first, second, third] = await Promise.all(
      [{}, { S3_URL }, {}].map((each) => startInstallation(t, each)),
    );
    await publishWithPhoto(await joinAs("farmer", (await first.start()).url));
    const [there, damaged, back] = ["there", "damaged", "back"].map((name) => `${first.folder}/${name}.tar`);
    await first.run("backup", there);
    writeFileSync(damaged, readFileSync(there).subarray(0, -2048));
    assert.match((await second.run("restore", damaged)).stderr, /not a whole/);
    assert.ok(await isEmpty(await storeAt(S3_URL)));

    assert.equal((await second.run("restore", there)).code, 0);
    await assertPhotosServed(second, await second.start());
    await second.run("backup", back);
    await third.run("restore", back);
    assert.deepEqual((await contentsOf(third)).files, (await contentsOf(first)).files);
  });
}

if (findSeaweed() || process.env.CI) test("files in a real S3 server's bucket", tryBucket);
else console.log("SeaweedFS (weed) is not on the PATH, so the bucket was NOT tested.");
