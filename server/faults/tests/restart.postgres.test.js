import assert from "node:assert/strict";
import { test } from "node:test";

import { io } from "socket.io-client";

import { startPostgres } from "#scripts/lib/postgres.js";
import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";
import { joinAs, until } from "#server/testing/hosted.js";
import { PASSWORD, sampleAd } from "#server/testing/samples.js";
import { nextEvent } from "#server/testing/sockets.js";

import { sized } from "./size.js";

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

      // The servers hear each other again: a sign-out on one ends the socket on the other.
      const ended = nextEvent(socket, "disconnect");
      await createClient(first.url, token).ok.post("/auth/sign-out");
      assert.equal(await ended, "io server disconnect");
    }

    for (const id of acknowledged) await createClient(second.url).ok.get(`/ads/${id}`);
    assert.deepEqual(await Promise.all([first.stop(), second.stop()]), [0, 0]);
  },
);
