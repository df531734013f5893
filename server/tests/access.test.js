import assert from "node:assert/strict";
import { subscribe } from "node:diagnostics_channel";
import { test } from "node:test";

import { startSession } from "#server/auth/sessions.js";
import { createClient } from "#server/testing/client.js";
import { sampleService } from "#server/testing/experts.js";
import { REASON } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";
import { plainWebApp } from "#server/testing/webApp.js";
import { startWorld } from "#server/testing/world.js";

import { REQUESTS } from "./support/accessRequests.js";
import { CALLERS, ROWS } from "./support/accessTable.js";

// Fastify announces each instance before any route is added, so none can go unseen.
const served = new Set();
subscribe("fastify.initialization", ({ fastify }) => {
  fastify.addHook("onRoute", ({ method, url }) => {
    for (const verb of [method].flat()) served.add(`${verb === "HEAD" ? "GET" : verb} ${url}`);
  });
});

async function castIn(world) {
  const types = { otherFarmer: "farmer", otherExpert: "expert", suspended: "farmer", leaving: "farmer" };
  const cast = { world, visitor: world.visitor };
  for (const name of CALLERS) cast[name] ??= await world[types[name] ?? name]();

  await cast.otherFarmer.ok.post("/ads", sampleAd());
  await cast.otherExpert.ok.post("/services", sampleService());
  await cast.moderator.ok.post(`/moderation/profiles/${cast.suspended.id}/suspend`, REASON);
  await cast.leaving.ok.post("/me/deletion-request");
  return cast;
}

/** Some routes end sign-ins, so every row starts with new ones. */
async function signInAll(cast) {
  const { context, url } = cast.world;
  for (const user of CALLERS.map((name) => cast[name]).filter(({ id }) => id))
    Object.assign(user, createClient(url, await startSession(context, user.id)));
}

async function answersTo({ method, url, expected, request }, cast) {
  const { id, params, query = "", body, tidyUp } = request ? await REQUESTS[request](cast) : {};
  const path = url.replace(/:\w+|\*/g, (name) => params?.[name.slice(1)] ?? id) + query;
  const answers = {};

  // The refused go first: they must leave the record as it was for those who may act on it.
  for (const name of CALLERS.toSorted((a, b) => expected[b] - expected[a])) {
    const caller = cast[name];
    const sent = typeof body === "function" ? await body(caller) : body;
    const { status } = await caller[method.toLowerCase()](
      path,
      ["POST", "PUT"].includes(method) ? sent : undefined,
    );
    answers[name] = status;
    if (status < 300) await tidyUp?.(caller);
  }
  return answers;
}

test("every route answers each kind of caller as the table says", async (t) => {
  const world = await startWorld(t, { settings: { RATE_LIMITS: "off" }, webApp: await plainWebApp(t) });
  const cast = await castIn(world);

  await t.test("the table has every route, and no other", () => {
    assert.deepEqual(served, new Set(ROWS.map(({ method, url }) => `${method} ${url}`)));
  });

  for (const row of ROWS) {
    await t.test([row.method, row.url, row.request].join(" "), async () => {
      await signInAll(cast);
      assert.deepEqual(await answersTo(row, cast), row.expected);
    });
  }
});
