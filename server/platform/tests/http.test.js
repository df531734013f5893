import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";

import { sampleAd } from "#server/testing/samples.js";
import { plainWebApp } from "#server/testing/webApp.js";
import { startWorld } from "#server/testing/world.js";

test("every kind of bad request gets the one error shape, in Turkish", async (t) => {
  const world = await startWorld(t);
  const send = (body) =>
    fetch(`${world.url}/auth/sign-in`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body,
    });
  const refusals = [
    [400, send("{")],
    [422, send("[]")],
    [422, send("")],
    [422, send(`{"login":${"[".repeat(9000)}${"]".repeat(9000)}}`)],
    [413, send(JSON.stringify({ login: "a".repeat(200_000) }))],
    [404, fetch(`${world.url}/nothing`)],
    [404, fetch(`${world.url}/ads/not-an-id`)],
    [400, fetch(`${world.url}/ads/%zz`)],
    [422, fetch(`${world.url}/ads?page=99999999999`)],
    [422, fetch(`${world.url}/ads?page=bozuk`)],
    [401, fetch(`${world.url}/me`)],
  ];
  for (const [status, request] of refusals) {
    const response = await request;
    const { code, message, fields, ...rest } = await response.json();
    assert.deepEqual([response.status, typeof code, rest], [status, "string", {}], message);
    assert.match(message, /[çğıöşüİ]/);
  }
});

test("the web app is served on its own addresses, under a strict policy", async (t) => {
  const webApp = await plainWebApp(t);
  await writeFile(path.join(webApp, "index-0123456789abcdef0123.js"), "");
  const { visitor } = await startWorld(t, { webApp });

  const page = await visitor.get("/pazar?il=42");
  assert.match(String(page.body), /<title>Pazar · Tarım Ağı</);
  assert.match(
    page.headers.get("content-security-policy"),
    /default-src 'self';script-src 'self' 'sha256-[^' ]+';/,
  );
  assert.match(
    (await visitor.get("/index-0123456789abcdef0123.js")).headers.get("cache-control"),
    /immutable/,
  );

  const missing = await visitor.get("/index-ffffffffffffffffffff.js");
  assert.deepEqual([missing.status, missing.headers.get("cache-control")], [404, "no-store"]);
  for (const address of ["/ilan/%E0%A4%A", "/pazra"]) {
    const { status, body } = await visitor.get(address, undefined, { accept: "text/html" });
    assert.equal(status, 404);
    assert.match(String(body), /<title>Tarım Ağı</);
  }
});

test("an account that calls too often waits, and its neighbours do not", async (t) => {
  const world = await startWorld(t);
  const [hasty, neighbour] = [await world.signUp(), await world.signUp()];
  for (let call = 0; call < 600; call += 1) await hasty.ok.get("/me");

  const refused = await hasty.get("/me");
  assert.deepEqual([refused.status, refused.body.code], [429, "too_often"]);
  assert.ok(refused.headers.get("retry-after") > 0);
  assert.equal((await neighbour.get("/me")).status, 200);
});

test("even the fullest log holds no token, login, phone or point", async (t) => {
  let log = "";
  const world = await startWorld(t, {
    settings: { LOG_LEVEL: "debug" },
    logStream: { write: (line) => (log += line) },
  });
  const farmer = await world.farmer({ phone: "05321234567" });
  await farmer.ok.post("/ads", sampleAd());
  await farmer.ok.get("/ads?near=37.87,32.49");
  await farmer.get("/nothing?near=37.87,32.49");

  assert.match(log, /"route":"\/ads"/);
  for (const secret of [farmer.token, farmer.login, "5321234567", "37.87,"])
    assert.ok(!log.includes(secret), secret);
});

test("the OpenAPI description comes from the routes and their rules", async (t) => {
  const { paths } = await (await startWorld(t)).visitor.ok.get("/openapi.json");
  const { properties, required } = paths["/ads"].post.requestBody.content["application/json"].schema;

  assert.deepEqual([properties.title.minLength, properties.title.maxLength], [5, 80]);
  assert.ok(required.includes("price") && !required.includes("quantity"));
  assert.ok(paths["/ads"].get.parameters.some(({ name }) => name === "province"));
});

test("the files that let links open the phone apps follow the settings", async (t) => {
  const [upload, store] = ["ab", "0C"].map((pair) => Array(32).fill(pair).join(":"));
  const settings = {
    APP_ID: "org.example.pazar",
    ANDROID_CERT_SHA256: `${upload}, ${store}`,
    APPLE_TEAM_ID: "ABCDE12345",
  };
  const { visitor } = await startWorld(t, { settings });

  const [{ target }] = await visitor.ok.get("/.well-known/assetlinks.json");
  assert.equal(target.package_name, "org.example.pazar");
  assert.deepEqual(target.sha256_cert_fingerprints, [upload.toUpperCase(), store]);

  const { applinks } = await visitor.ok.get("/.well-known/apple-app-site-association");
  const [{ appIDs, components }] = applinks.details;
  const opens = (pattern) => components.some((component) => component["/"] === pattern);
  assert.deepEqual(appIDs, ["ABCDE12345.org.example.pazar"]);
  assert.deepEqual(["/", "/pazar", "/ilan/*", "/uploads/*", "/*"].map(opens), [
    true,
    true,
    true,
    false,
    false,
  ]);

  await assert.rejects(startWorld(t, { settings: { ANDROID_CERT_SHA256: upload.slice(0, 59) } }), /SHA-256/);
});
