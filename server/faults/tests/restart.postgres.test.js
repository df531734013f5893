import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { chownSync, statSync } from "node:fs";
import { test } from "node:test";

import { sql } from "kysely";
import { io } from "socket.io-client";

import { startPostgres } from "#scripts/lib/postgres.js";
import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";
import { postReply, postTopic } from "#server/testing/forums.js";
import { joinAs, until } from "#server/testing/hosted.js";
import { startProxy } from "#server/testing/proxy.js";
import { PASSWORD, sampleAd } from "#server/testing/samples.js";
import { nextEvent } from "#server/testing/sockets.js";

import { IS_FULL, sized } from "./size.js";

const RESTARTS = sized({ quick: 1, full: 6 });

/** A socket that retries as the app's does. */
function connectPersistently(t, url, token) {
  const socket = io(url, { transports: ["websocket"], auth: { token }, forceNew: true });
  t.after(() => socket.close());
  return socket;
}

test(
  "while PostgreSQL is away the answer is 503, and servers and sockets recover by themselves",
  { timeout: RESTARTS * 120_000 },
  async (t) => {
    const cluster = await startPostgres({ durable: true });
    const installation = await startInstallation(t, { DATABASE_URL: cluster.url, RATE_LIMITS: "off" });
    t.after(() => cluster.remove());
    const [first, second] = await Promise.all([installation.start(), installation.start()]);
    const farmer = await joinAs("farmer", first.url);
    const acknowledged = [];

    for (let round = 0; round < RESTARTS; round += 1) {
      const { token } = await farmer.ok.post("/auth/sign-in", { login: farmer.login, password: PASSWORD });
      const socket = connectPersistently(t, second.url, token);
      await nextEvent(socket, "connect");
      const hasReconnected = nextEvent(socket, "connect");

      const inFlight = Array.from({ length: 6 }, () => farmer.post("/ads", sampleAd()));
      await Promise.race(inFlight);
      cluster.stop(round % 2 === 0 ? "fast" : "immediate");
      for (const { status, body } of await Promise.all(inFlight)) {
        assert.ok(status === 201 || status === 503, `answered ${status}`);
        if (status === 201) acknowledged.push(body.id);
      }

      const meanwhile = [
        farmer.post("/ads", sampleAd()),
        farmer.get("/me"),
        createClient(second.url).get("/health"),
      ];
      for (const { status, headers, body } of await Promise.all(meanwhile)) {
        assert.deepEqual([status, body.code, headers.has("retry-after")], [503, "unavailable", true]);
        assert.match(body.message, /şu anda ulaşılamıyor/);
      }
      const latecomer = connectPersistently(t, first.url, farmer.token);
      await nextEvent(latecomer.io, "close");

      cluster.start();
      await hasReconnected;
      await until(() => latecomer.connected);

      // The servers reach each other again: a sign-out on one ends the socket on the other.
      const ended = nextEvent(socket, "disconnect");
      await createClient(first.url, token).ok.post("/auth/sign-out");
      assert.equal(await ended, "io server disconnect");
    }

    for (const id of acknowledged) await createClient(second.url).ok.get(`/ads/${id}`);
    assert.deepEqual(await Promise.all([first.stop(), second.stop()]), [0, 0]);
  },
);

if (IS_FULL) {
  test("two servers erase users who follow and answer each other, 20 times, without a deadlock", async (t) => {
    const installation = await startInstallation(t, { RATE_LIMITS: "off" });
    const servers = await Promise.all([installation.start(), installation.start()]);
    const { login, token } = await joinAs("member", servers[0].url);
    await installation.run("moderator", login);

    for (let round = 0; round < 20; round += 1) {
      const pair = await Promise.all(servers.map(({ url }) => joinAs("farmer", url)));
      for (const [user, other] of [pair, pair.toReversed()]) {
        await user.ok.post("/follows", { followeeId: other.id });
        await postReply(other, await postTopic(user));
      }
      await Promise.all(pair.map((user) => user.ok.post("/me/deletion-request", { early: true })));
      const erase = ({ id, origin }) =>
        createClient(origin, token).ok.post(`/moderation/deletion-requests/${id}/complete`);
      await Promise.all(pair.map(erase));
    }

    // A connection reports its figures when it ends.
    await Promise.all(servers.map((server) => server.stop()));
    const figures = sql`select deadlocks from pg_stat_database where datname = current_database()`;
    assert.deepEqual((await installation.withDatabase((db) => figures.execute(db))).rows, [{ deadlocks: 0 }]);
  });

  test("connections that go silent, as in a failover, are replaced within 15 s", async (t) => {
    const installation = await startInstallation(t);
    const url = new URL(installation.env.DATABASE_URL);
    const proxy = await startProxy(t, [{ url: url.href }]);
    installation.env.DATABASE_URL = Object.assign(url, { host: proxy.host }).href;
    const server = await installation.start();
    const farmer = await joinAs("farmer", server.url);
    const burst = () => Promise.all(Array.from({ length: 30 }, () => farmer.get("/me")));
    await burst();

    proxy.silence();
    const start = performance.now();
    for (const { status } of await burst()) assert.ok([200, 503].includes(status), `got ${status}`);
    await farmer.ok.post("/ads", sampleAd());
    assert.ok((await burst()).every(({ status }) => status === 200));
    t.diagnostic(`back after ${Math.round(performance.now() - start)} ms`);
    assert.match(server.output, /gone silent/);
  });

  test("a private certificate stops the start with what to set, and either setting works", async (t) => {
    const cluster = await startPostgres();
    t.after(() => cluster.remove());
    const [key, certificate] = ["key", "crt"].map((ending) => `${cluster.folder}/server.${ending}`);
    const request = "req -x509 -nodes -newkey rsa:2048 -subj /CN=db -addext subjectAltName=DNS:localhost";
    execFileSync("openssl", [...request.split(" "), "-keyout", key, "-out", certificate], {
      stdio: "ignore",
    });
    chownSync(key, statSync(cluster.folder).uid, -1);
    cluster.stop();
    cluster.start("-c ssl=on");

    const url = `${cluster.url.replace("127.0.0.1", "localhost")}?sslmode=require`;
    const installationWith = (more) => startInstallation(t, { DATABASE_URL: url + more });
    assert.match(
      (await (await installationWith("")).run("serve")).stderr,
      /sslrootcert=.*uselibpqcompat=true/,
    );
    for (const more of [`&sslrootcert=${certificate}`, "&uselibpqcompat=true"])
      assert.equal(await (await (await installationWith(more)).start()).stop(), 0);
  });
}
