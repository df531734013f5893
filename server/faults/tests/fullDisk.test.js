import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";

import { sql } from "kysely";
import sharp from "sharp";

import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";
import { assertPhotosServed, joinAs, publishWithPhoto } from "#server/testing/hosted.js";
import { sampleAd } from "#server/testing/samples.js";

// A limit on the size of each file refuses writes as a full disk does, and needs no privileges.
const ONE_MEGABYTE_FILES = { wrapper: ["sh", "-c", 'ulimit -f 2048; exec "$@"', "sh"] };

function assertFull({ status, body }) {
  assert.deepEqual([status, body.code], [507, "storage_full"]);
  assert.match(body.message, /yer kalmadı/);
}

async function startNearlyFull(t, settings) {
  const installation = await startInstallation(t, settings);
  await (await installation.start()).stop();
  const server = await installation.start("serve", ONE_MEGABYTE_FILES);
  return { installation, server, farmer: await joinAs("farmer", server.url) };
}

test("a photo that does not fit is refused, and leaves no part of itself", async (t) => {
  const { installation, server, farmer } = await startNearlyFull(t);
  const noise = { type: "gaussian", mean: 128, sigma: 90 };
  const photo = sharp({ create: { width: 1600, height: 1600, channels: 3, background: "gray", noise } });

  // The first does not fit as it arrives; the second does, but not once it is encoded anew.
  for (const quality of [95, 40]) assertFull(await farmer.upload(await photo.jpeg({ quality }).toBuffer()));
  assert.deepEqual((await farmer.ok.get("/health")).problems, ["disk_full"]);
  await publishWithPhoto(farmer);
  await assertPhotosServed(installation, server);
  assert.ok(!readdirSync(installation.env.DATA_DIR, { recursive: true }).join().includes(".partial"));
});

test("an embedded database that cannot grow refuses writes, answers reads and stays sound", async (t) => {
  const { installation, server, farmer } = await startNearlyFull(t, { DATABASE_URL: "" });
  const acknowledged = [];
  let answer;
  while ((answer = await farmer.post("/ads", sampleAd())).status === 201) acknowledged.push(answer.body.id);
  assertFull(answer);
  assertFull(await farmer.post("/ads", sampleAd()));

  const listedAt = async ({ url }) => (await createClient(url).all("/ads")).map(({ id }) => id).sort();
  assert.ok(acknowledged.length > 0);
  assert.deepEqual(await listedAt(server), acknowledged.sort());
  await server.stop("SIGKILL");

  const withRoom = await installation.start();
  assert.deepEqual(await listedAt(withRoom), acknowledged);
  await publishWithPhoto(createClient(withRoom.url, farmer.token));
  const { rows } = await installation.withDatabase((db) => sql`pragma integrity_check`.execute(db));
  assert.deepEqual(rows, [{ integrity_check: "ok" }]);
});
