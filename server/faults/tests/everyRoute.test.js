import assert from "node:assert/strict";
import { test } from "node:test";

import { WEB_SECTIONS } from "@tarim-agi/rules/webAddresses";
import fc from "fast-check";

import { startSession } from "#server/auth/sessions.js";
import { fillWithSamples } from "#server/demo/fill.js";
import { DEMO_PASSWORD } from "#server/demo/stage.js";
import { listTables } from "#server/platform/database/tables.js";
import { updateProfile } from "#server/profiles/queries.js";
import { createClient } from "#server/testing/client.js";
import { plainWebApp } from "#server/testing/webApp.js";
import { startWorld } from "#server/testing/world.js";

import { nearlyRight, oddValue } from "./generatedInput.js";
import { sized } from "./size.js";

const SEED = Number(process.env.SEED ?? 8);
const CALLS_PER_ROUTE = sized({ quick: 30, full: 400 });

// The description leaves out what is not JSON.
const UNDESCRIBED = ["uploads", ...WEB_SECTIONS].map((section) => ({
  method: "get",
  path: `/${section}/{id}`,
}));

const describedRoutes = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ method, path, ...operation })),
  );

async function readRows(db) {
  const rows = {};
  for (const { name } of await listTables(db)) rows[name] = await db.selectFrom(name).selectAll().execute();
  return rows;
}

/** The values that the sample records hold, by the name that a request would give them. */
function valuesSeen(rows) {
  const seen = new Map();
  const note = (name, value) => seen.set(name, (seen.get(name) ?? new Set()).add(value));
  for (const row of Object.values(rows).flat()) {
    for (const [column, value] of Object.entries(row)) {
      if (value === null || /^[[{]/.test(value) || column === "id") continue;
      note(column, value);
      note(column.replace(/Id$/, ""), value);
    }
  }
  for (const { id } of rows.profiles) ["followeeId", "targetId"].forEach((name) => note(name, id));
  for (const { id } of rows.ads) note("targetId", id);
  return seen
    .set("near", ["37.87,32.49", "41.01,28.98"])
    .set("q", ["buğday", "ör"])
    .set("page", [1, 2, 500])
    .set("password", [DEMO_PASSWORD])
    .set("currentPassword", [DEMO_PASSWORD]);
}

/** The records that a route is about: those of the last table that its path names. */
function subjectsOf(path, rows) {
  const words = path.split("/").map((word) => word.replace(/-(\w)/g, (_, letter) => letter.toUpperCase()));
  const table = words.findLast((word) => rows[word]?.some((row) => row.id));
  return table ? rows[table] : [...rows.profiles, ...rows.ads];
}

const asText = (value) => (typeof value === "string" ? value.toWellFormed() : JSON.stringify(value));

function requestsFor({ path, parameters = [], requestBody }, { rows, seen, callerIds }) {
  const inQuery = parameters.filter((parameter) => parameter.in === "query");
  const querySchema = {
    properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
    required: inQuery.filter(({ required }) => required).map(({ name }) => name),
  };
  const bodySchema = requestBody?.content["application/json"]?.schema;
  const mostly = (usual, odd) => fc.oneof({ weight: 9, arbitrary: usual }, { weight: 1, arbitrary: odd });

  return fc.constantFrom(...subjectsOf(path, rows)).chain((subject) => {
    const ownerId =
      subject.ownerId ?? subject.authorId ?? subject.profileId ?? (subject.authId && subject.id);
    return fc
      .record({
        callerId: fc.oneof(fc.constantFrom(...callerIds), fc.constant(ownerId)),
        id: mostly(fc.constant(subject.id), fc.oneof(fc.uuid({ version: 4 }), oddValue)),
        query: nearlyRight(querySchema, {}, seen),
        body: bodySchema ? mostly(nearlyRight(bodySchema, subject, seen), oddValue) : fc.constant(undefined),
      })
      .map(({ callerId, id, query, body }) => {
        const given = Object.entries(query).filter(([, value]) => value !== undefined);
        const pairs = given.flatMap(([name, value]) => [value].flat().map((each) => [name, asText(each)]));
        const filled = path.replace(/{\w+}/g, () => encodeURIComponent(asText(id)));
        return { callerId, url: `${filled}?${new URLSearchParams(pairs)}`, body };
      });
  });
}

test("generated input on every route, from every kind of user, never gives a 500", async (t) => {
  const webApp = await plainWebApp(t);
  const world = await startWorld(t, { settings: { RATE_LIMITS: "off" }, webApp });
  const { context } = world;
  await fillWithSamples(world.app, () => {});

  const users = [];
  for (const kind of ["signUp", "member", "farmer", "expert", "moderator", "member", "farmer"])
    users.push(await world[kind]());
  await updateProfile(context.db, users.at(-2).id, { suspendedAt: context.now() });
  await updateProfile(context.db, users.at(-1).id, { deletionRequestedAt: context.now() });
  const rows = await readRows(context.db);
  const samples = { rows, seen: valuesSeen(rows), callerIds: [null, ...users.map(({ id }) => id)] };

  /** A fresh sign-in with the standing of the start, since the calls sign out, leave and suspend. */
  async function clientFor(callerId) {
    const profile = rows.profiles.find(({ id }) => id === callerId);
    if (!profile) return world.visitor;
    const { type, hiddenBy, suspendedAt, deletionRequestedAt } = profile;
    const standing = { type, hiddenBy, suspendedAt, deletionRequestedAt };
    const reset = context.db.updateTable("profiles").set(standing).where("id", "=", callerId).returning("id");
    return createClient(
      world.url,
      (await reset.executeTakeFirst()) && (await startSession(context, callerId)),
    );
  }

  const routes = [...describedRoutes(await world.visitor.ok.get("/openapi.json")), ...UNDESCRIBED];
  const failures = [];
  const accepting = new Set();
  // Deleting comes last, so that the other routes still find records.
  for (const route of routes.toSorted((a, b) => (a.method === "delete") - (b.method === "delete"))) {
    const requests = fc.sample(requestsFor(route, samples), { seed: SEED, numRuns: CALLS_PER_ROUTE });
    for (const { callerId, url, body } of requests) {
      const { status } = await (await clientFor(callerId))[route.method](url, body);
      if (status < 300) accepting.add(route);
      if (status >= 500)
        failures.push(`${route.method} ${url.slice(0, 300)} ${JSON.stringify(body)?.slice(0, 600)}`);
    }
  }

  t.diagnostic(`${routes.length} routes, of which ${accepting.size} accepted some input; SEED=${SEED}`);
  assert.deepEqual(failures, []);
  assert.ok(accepting.size > routes.length / 2, "the input rarely gets past validation");
});
