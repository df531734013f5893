import assert from "node:assert/strict";
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { Writable } from "node:stream";
import { test } from "node:test";

import { DAY, HOUR } from "@tarim-agi/rules/time";

import { freePort } from "#scripts/lib/postgres.js";
import { openContext } from "#server/platform/context.js";
import { useReadPool } from "#server/platform/readPool/pool.js";
import { readSettings } from "#server/platform/settings.js";
import { findProfile } from "#server/profiles/queries.js";
import { startInstallation } from "#server/testing/command.js";
import { publishWithPhoto } from "#server/testing/hosted.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

async function startLogged(t, settings) {
  const log = [];
  const logStream = new Writable({
    write: (line, _encoding, done) => done(null, log.push(JSON.parse(line))),
  });
  return { ...(await startWorld(t, { settings: { LOG_LEVEL: "warn", ...settings }, logStream })), log };
}

test("a clock that leaps erases nothing for a day, and jobs resume once it is corrected", async (t) => {
  const { app, context, travel, log, ...world } = await startLogged(t);
  const [farmer, leaver] = [await world.farmer(), await world.member()];
  await farmer.ok.post("/ads", sampleAd());
  await leaver.ok.post("/me/deletion-request", {});
  let turns = 0;
  app.jobs.add("count", "0 * * * *", () => (turns += 1));
  async function tickAfter(...gaps) {
    for (const gap of gaps) {
      travel(gap);
      await app.jobs.tick();
    }
    return [turns, Boolean(await findProfile(context.db, leaver.id))];
  }

  assert.deepEqual(await tickAfter(0, 100 * DAY, HOUR), [3, true]);
  assert.match(log[0].msg, /clock is wrong/);
  assert.deepEqual(await tickAfter(-100 * DAY, HOUR), [5, true]);
  assert.equal((await world.visitor.all("/ads")).length, 1);
  await farmer.ok.get("/me");

  // A server that really was off for a month.
  assert.deepEqual(await tickAfter(31 * DAY, 13 * HOUR), [7, true]);
  assert.deepEqual(await tickAfter(12 * HOUR), [8, false]);
});

test("health, the log and the metrics name a failed job and lost files, while the status stays 200", async (t) => {
  const METRICS_PORT = String(await freePort());
  const { app, context, visitor, log, ...world } = await startLogged(t, { METRICS_PORT });
  const farmer = await world.farmer();
  const { id, photos } = await publishWithPhoto(farmer);
  async function problems() {
    await app.health.probe();
    return (await visitor.ok.get("/health")).problems;
  }
  const metrics = async () => (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();

  let isBroken = true;
  app.jobs.add("fragile", "0 * * * *", () => assert.ok(!isBroken, "kırık"));
  await app.jobs.tick();
  assert.deepEqual(await problems(), ["job_stalled:fragile"]);
  assert.equal(log.find(({ job }) => job === "fragile").err.message, "kırık");
  assert.match(await metrics(), /^tarim_job_last_success_timestamp_seconds\{name="fragile"\} 0$/m);
  isBroken = false;
  await world.runJob("fragile");
  assert.deepEqual(await problems(), []);

  const { headers } = await visitor.get(photos[0]);
  assert.equal(
    (await fetch(world.url + photos[0], { headers: { "if-none-match": headers.get("etag") } })).status,
    304,
  );
  rmSync(context.files.place, { recursive: true });
  mkdirSync(context.files.place);
  assert.deepEqual(await problems(), ["files_missing"]);
  assert.equal((await visitor.get(photos[0])).body.code, "file_missing");

  // Nobody can write below a plain file, not even root.
  rmSync(context.files.place, { recursive: true });
  writeFileSync(context.files.place, "");
  const { status, body } = await farmer.upload();
  assert.deepEqual([status, body.code], [503, "storage_unavailable"]);
  assert.deepEqual(await problems(), ["files_missing", "storage_lost"]);
  assert.ok(log.some(({ problem }) => problem === "storage_lost"));

  await visitor.ok.get(`/ads/${id}?gizli=1`);
  const scraped = await metrics();
  for (const line of [
    'tarim_http_request_duration_seconds_count{method="GET",route="/ads/:id",status="200"} 1',
    'tarim_problem{problem="storage_lost"} 1',
    'tarim_job_backlog{name="erase-due-accounts"} 0',
    "tarim_disk_free_bytes ",
    "nodejs_eventloop_lag_p99_seconds ",
  ])
    assert.ok(scraped.includes(`\n${line}`), line);
  assert.equal((await visitor.get("/metrics")).status, 404);
});

test("lists that arrive at once are the same on every thread, and follow a change", async (t) => {
  const { visitor, log, ...world } = await startLogged(t);
  const farmer = await world.farmer();
  const { id } = await farmer.ok.post("/ads", sampleAd());
  for (const price of [100, 200]) {
    await farmer.ok.put(`/ads/${id}`, { price });
    const alone = await visitor.ok.get("/ads");
    assert.equal(alone.items[0].price, price);
    for (const page of await Promise.all(Array.from({ length: 40 }, () => visitor.ok.get("/ads"))))
      assert.deepEqual(page, alone);
  }
  assert.deepEqual(log, []);
});

test("a reading thread's failure is logged", async (t) => {
  const errors = [];
  const installation = await startInstallation(t, { DATABASE_URL: "" });
  const context = await openContext(readSettings(installation.env));
  const app = {
    context,
    log: { error: ({ err }) => errors.push(err.message) },
    addHook: (_name, close) => t.after(close),
  };
  t.after(context.close);
  const inThread =
    "data:text/javascript,export const list = { shape: {}, read() { throw new Error('bozuk') } }";

  const handlerFor = useReadPool(app, inThread, { list: { read: () => "read here" } });
  assert.equal(await handlerFor("list")({ query: {} }), "read here");
  assert.deepEqual(errors, availableParallelism() > 1 ? ["bozuk"] : []);
});
