import assert from "node:assert/strict";
import { Writable } from "node:stream";
import { test } from "node:test";

import { DAY, HOUR } from "@tarim-agi/rules/time";

import { findProfile } from "#server/profiles/queries.js";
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
