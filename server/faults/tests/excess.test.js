import assert from "node:assert/strict";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { test } from "node:test";

import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import sharp from "sharp";

import { startInstallation } from "#server/testing/command.js";
import { joinAs, publishWithPhoto } from "#server/testing/hosted.js";
import { samplePhoto } from "#server/testing/samples.js";
import { connectSocket } from "#server/testing/sockets.js";

import { sized } from "./size.js";

const MEMORY_CAP_MB = 640;
const UPLOADERS = sized({ quick: 5, full: 12 });

const times = (length, make) => Promise.all(Array.from({ length }, make));
const statusesOf = (answers) => [...new Set(answers.map(({ status }) => status))].sort();

const blank = (width, height = width) =>
  sharp({ create: { width, height, channels: 3, background: "white" }, limitInputPixels: false });

/** Sends these bytes and no more, and returns all that comes back until the server hangs up. */
function sendRaw(url, ...parts) {
  const { hostname, port } = new URL(url);
  const socket = connect(port, hostname);
  for (const part of parts) socket.write(part);
  return text(socket);
}

test("excess is refused with a 4xx, under a memory cap", async (t) => {
  const installation = await startInstallation(t, {
    NODE_OPTIONS: `--import=${import.meta.resolve("./reportMemory.js")}`,
  });
  const server = await installation.start();
  const farmer = await joinAs("farmer", server.url);
  const post = (path, type, length, { token } = farmer) =>
    `POST ${path} HTTP/1.1\r\nhost: a\r\nauthorization: Bearer ${token}\r\n` +
    `connection: close\r\ncontent-type: ${type}\r\ncontent-length: ${length}\r\n\r\n`;

  // These wait for the server's patience to end while the rest is tried.
  const stalled = [
    "GET /ads HTTP/1.1\r\nhost: a\r\n",
    `${post("/ads", "application/json", 1000)}{"title":`,
    `${post("/uploads", "multipart/form-data; boundary=b", 9000)}--b\r\n`,
  ].flatMap((request) => [1, 2, 3].map(() => sendRaw(server.url, request)));

  await t.test("oversized and deeply nested bodies", async () => {
    assert.match(
      await sendRaw(server.url, post("/ads", "application/json", 2 ** 31)),
      /^HTTP\/1.1 413.*çok büyük/s,
    );
    const nested = `{"title":${"[".repeat(60_000)}${"]".repeat(60_000)}}`;
    const answer = await sendRaw(server.url, post("/ads", "application/json", nested.length) + nested);
    assert.match(answer, /^HTTP\/1.1 422.*iç içe/s);
  });

  await t.test("endless addresses, and what is not HTTP", async () => {
    assert.match(await sendRaw(server.url, `GET /${"a".repeat(20_000)}`), /^HTTP\/1.1 431.*çok uzun/s);
    assert.match(await sendRaw(server.url, "merhaba\r\n\r\n"), /^HTTP\/1.1 400.*okunamadı/s);
  });

  await t.test("absurd page numbers", async () => {
    const pages = ["0", "-1", "1e9", "99999999", "9".repeat(400), "NaN", "W10"];
    assert.deepEqual(
      statusesOf(await Promise.all(pages.map((page) => farmer.get(`/ads?page=${page}`)))),
      [422],
    );
  });

  await t.test("small files with a huge number of pixels", async () => {
    assert.equal((await farmer.upload(await blank(9000).png().toBuffer())).status, 413);
    assert.equal((await farmer.upload(await blank(100_000, 10).png().toBuffer())).status, 413);

    // The formats that take the most memory to open: as a camera's photo, and larger.
    for (const encode of [
      (picture) => picture.jpeg({ progressive: true }),
      (picture) => picture.png({ progressive: true, compressionLevel: 1 }),
    ]) {
      const within = await encode(blank(4000, 3000)).toBuffer();
      assert.deepEqual(statusesOf(await times(4, () => farmer.upload(within))), [201]);
      assert.equal((await farmer.upload(await encode(blank(4000)).toBuffer())).status, 413);
    }
  });

  await t.test("many large uploads at once", async () => {
    const photo = await samplePhoto({ width: 6000, height: 4000 });
    const largest = Buffer.concat([photo], PHOTO_LIMITS.bytes);
    assert.equal((await farmer.upload(Buffer.concat([largest, photo]))).status, 413);

    // Not by `fetch`, which copies each body, and then is silent for so long that the server hangs up.
    const form = Buffer.concat([
      Buffer.from('--b\r\ncontent-disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'),
      largest,
      Buffer.from("\r\n--b--\r\n"),
    ]);
    const upload = (user) =>
      sendRaw(server.url, post("/uploads", "multipart/form-data; boundary=b", form.length, user), form);
    const uploaders = await times(UPLOADERS, () => joinAs("farmer", server.url));
    const eightEach = await Promise.all(uploaders.map((user) => times(8, () => upload(user))));
    for (const answer of eightEach.flat()) assert.match(answer, /^HTTP\/1.1 201/);
  });

  await t.test("too many requests, which stop only their sender", async () => {
    const eager = await joinAs("member", server.url);
    const answers = [];
    await times(10, async () => {
      for (let sent = 0; sent < 65; sent += 1) answers.push(await eager.get("/me"));
    });
    assert.deepEqual(statusesOf(answers), [200, 429]);
    assert.ok(answers.at(-1).headers.has("retry-after"));
    await farmer.ok.get("/me");
  });

  await t.test("too many sockets, which stop only their account", async () => {
    const eager = await joinAs("member", server.url);
    await times(50, () => connectSocket(t, eager));
    await assert.rejects(connectSocket(t, eager), /too_many_sockets/);
    await connectSocket(t, farmer);
  });

  await t.test("clients that stop sending", async () => {
    for (const answer of await Promise.all(stalled)) assert.match(answer, /^HTTP\/1.1 408.*zamanında/s);
  });

  await publishWithPhoto(farmer);
  assert.equal(await server.stop(), 0);
  const peak = Number(/peak: (\d+) MB/.exec(server.output)[1]);
  t.diagnostic(`peak memory: ${peak} MB`);
  assert.ok(peak < MEMORY_CAP_MB, `the server took ${peak} MB`);
  assert.doesNotMatch(server.output, /request failed/);
});
