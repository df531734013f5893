import assert from "node:assert/strict";
import { once } from "node:events";
import { readdirSync, readlinkSync } from "node:fs";
import { Agent, request } from "node:http";
import { connect } from "node:net";
import { test } from "node:test";

import sharp from "sharp";

import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";
import { joinAs, until } from "#server/testing/hosted.js";
import { samplePhoto } from "#server/testing/samples.js";

import { sized } from "./size.js";

const FLOOD = sized({ quick: 1500, full: 8000 });

/** Sends requests down one connection without waiting for their responses. */
function pipeline(url, paths) {
  const { hostname, port } = new URL(url);
  const socket = connect(port, hostname).on("error", () => {});
  socket.write(paths.map((path) => `GET ${path} HTTP/1.1\r\nhost: a\r\n\r\n`).join(""));
  return socket;
}

function openPhotosOf({ pid }) {
  const targetOf = (descriptor) => {
    try {
      return readlinkSync(`/proc/${pid}/fd/${descriptor}`);
    } catch {
      return "closed meanwhile";
    }
  };
  return readdirSync(`/proc/${pid}/fd`).filter((descriptor) => targetOf(descriptor).endsWith(".jpg"));
}

test("a server under strain", async (t) => {
  const installation = await startInstallation(t, { RATE_LIMITS: "off" });
  const server = await installation.start();
  const farmer = await joinAs("farmer", server.url);

  await t.test("a flood gets 503 beyond what is in hand, and one line in the log", async () => {
    const socket = pipeline(server.url, [...Array(FLOOD).fill("/ads"), "/health"]);
    let received = "";
    socket.on("data", (chunk) => (received += chunk));
    await until(() => received.includes('"status":"ok"'));
    socket.destroy();

    const statuses = received.match(/(?<=HTTP\/1.1 )\d+/g);
    assert.deepEqual([statuses.length, [...new Set(statuses)].sort()], [FLOOD + 1, ["200", "503"]]);
    assert.match(received, /retry-after: 5[^]+"overloaded","message":"Sunucu şu anda çok yoğun/);
    assert.ok(server.output.match(/requests are refused: overloaded/g).length < 5);
    await farmer.ok.get("/ads");
  });

  if (process.platform === "linux") {
    await t.test("files that clients asked for and did not wait for are closed", async () => {
      const noise = { width: 1600, height: 1600, channels: 3, noise: { type: "gaussian", sigma: 60 } };
      const { url } = await farmer.ok.upload(await sharp({ create: noise }).jpeg().toBuffer());
      const sockets = Array.from({ length: 10 }, () => pipeline(server.url, Array(12).fill(url)));
      await until(() => openPhotosOf(server).length > sockets.length);
      for (const socket of sockets) socket.destroy();
      await until(() => openPhotosOf(server).length === 0);
    });
  }

  if (!installation.env.DATABASE_URL) {
    await t.test("a second server on the embedded database is refused, and so is a rewrite", async () => {
      for (const { code, stderr } of await Promise.all(
        ["serve", "vacuum"].map((name) => installation.run(name)),
      )) {
        assert.equal(code, 1);
        assert.match(stderr, /^DATA_DIR .* is in use by a server\.[^\n]+\n$/);
      }
    });
  }

  await t.test("SIGTERM lets an upload finish, and does not wait for its connection", async (t) => {
    const agent = new Agent({ keepAlive: true });
    t.after(() => agent.destroy());
    const upload = request(`${server.url}/uploads`, {
      method: "POST",
      agent,
      headers: {
        authorization: `Bearer ${farmer.token}`,
        "content-type": "multipart/form-data; boundary=b",
        expect: "100-continue",
      },
    });
    await once(upload, "continue");
    upload.write('--b\r\ncontent-disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n');

    const stopped = server.stop();
    await until(() =>
      createClient(server.url)
        .get("/health")
        .then(
          () => false,
          () => true,
        ),
    );
    upload.end(Buffer.concat([await samplePhoto(), Buffer.from("\r\n--b--\r\n")]));
    const [response] = await once(upload, "response");
    assert.deepEqual([response.resume().statusCode, await stopped], [201, 0]);
  });
});
