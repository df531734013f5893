import assert from "node:assert/strict";
import { test } from "node:test";

import { AD_LIMITS } from "@tarim-agi/rules/limits";

import { createScheduler } from "#server/platform/scheduler.js";
import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";
import { joinAs, until } from "#server/testing/hosted.js";
import { startProxy } from "#server/testing/proxy.js";
import { PASSWORD, sampleAd } from "#server/testing/samples.js";
import { connectSocket, nextEvent } from "#server/testing/sockets.js";

const times = (length, make) => Promise.all(Array.from({ length }, make));
const countOf = (status, answers) => answers.filter((answer) => answer.status === status).length;
const payloadsOf = (name, socket) =>
  socket.received.filter(([event]) => event === name).map(([, payload]) => payload);

test("two servers behind a round-robin proxy act as one", async (t) => {
  const installation = await startInstallation(t);
  // They start together on an empty database, so one migrates while the other waits.
  const servers = await times(2, () => installation.start());
  const proxy = `http://${(await startProxy(t, servers)).host}`;

  /** The proxy gives one of these to each server. */
  const twoSockets = (t, user) => times(2, () => connectSocket(t, user));
  const onEach = (user) => servers.map(({ url }) => createClient(url, user.token));

  await t.test("a photo that one stored, both serve", async () => {
    const clients = onEach(await joinAs("farmer", proxy));
    const { url } = await clients[0].ok.upload();
    await clients[1].ok.post("/ads", sampleAd({ photos: [url] }));
    assert.deepEqual(await clients[1].ok.get(url), await clients[0].ok.get(url));
  });

  await t.test("topics posted on both reach every socket once, and only one is pushed", async (t) => {
    const [reader, author] = await times(2, () => joinAs("member", proxy));
    const sockets = await twoSockets(t, reader);
    const [forum] = await author.ok.get("/forums");
    const topic = { forumId: forum.id, categoryId: 201, title: "Buğdayda pas", body: "<p>Ne yapmalı?</p>" };
    const topics = await Promise.all(onEach(author).map((client) => client.ok.post("/topics", topic)));

    for (const socket of sockets) {
      await until(() => payloadsOf("notification", socket).length >= 2);
      const heard = payloadsOf("notification", socket);
      assert.deepEqual(heard.map(({ targetId }) => targetId).sort(), topics.map(({ id }) => id).sort());
      assert.deepEqual(heard.map(({ push }) => push).sort(), [false, true]);
    }
  });

  await t.test("sign-out ends the token and its sockets on both", async (t) => {
    const user = await joinAs("member", proxy);
    const ended = (await twoSockets(t, user)).map((socket) => nextEvent(socket, "disconnect"));
    await Promise.all(onEach(user).map((client) => client.ok.get("/me")));
    await user.ok.post("/auth/sign-out");

    assert.deepEqual(await Promise.all(ended), ["io server disconnect", "io server disconnect"]);
    for (const client of onEach(user)) assert.equal((await client.get("/me")).status, 401);
  });

  await t.test("wrong guesses add up across them", async () => {
    const { login } = await joinAs("member", proxy);
    const guess = (password) => createClient(proxy).post("/auth/sign-in", { login, password });
    const answers = await times(16, () => guess("yanlis-sifre-1"));
    assert.deepEqual([countOf(401, answers), countOf(429, answers)], [10, 6]);
    assert.equal((await guess(PASSWORD)).status, 429);
  });

  await t.test("the cap on ads holds when they race", async () => {
    const farmer = await joinAs("farmer", proxy);
    const answers = await times(AD_LIMITS.active + 10, () => farmer.post("/ads", sampleAd()));
    assert.deepEqual([countOf(201, answers), countOf(422, answers)], [AD_LIMITS.active, 10]);
  });

  await t.test("each turn of a job is taken by one server", () =>
    installation.withDatabase(async (db) => {
      const turns = [];
      const schedulers = [1, 2, 3].map(() => createScheduler({ db, now: Date.now }, console));
      for (const scheduler of schedulers) {
        scheduler.add("new-year", "0 0 1 1 *", () => turns.push("ran"));
        scheduler.start();
      }
      await Promise.all(schedulers.map((scheduler) => scheduler.stop()));
      assert.deepEqual(turns, ["ran"]);
    }),
  );

  await t.test("the other carries on when one stops", async () => {
    assert.equal(await servers[0].stop(), 0);
    await (await joinAs("farmer", servers[1].url)).ok.post("/ads", sampleAd());
  });
});
