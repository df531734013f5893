import assert from "node:assert/strict";
import { existsSync, mkdirSync } from "node:fs";
import { test } from "node:test";

import { thumbUrlOf } from "@tarim-agi/rules/photos";

import { DEMO_PASSWORD } from "#server/demo/stage.js";
import { databaseFileIn } from "#server/platform/context.js";
import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";
import { joinAs, publishWithPhoto } from "#server/testing/hosted.js";

const LOGIN = "ciftci@ornek.example";

const signUpFarmer = ({ url }) => joinAs("farmer", url, LOGIN);

test("what was acknowledged survives a kill, and a signal closes the server cleanly", async (t) => {
  const installation = await startInstallation(t);
  const first = await installation.start();
  const farmer = await signUpFarmer(first);
  const ad = await publishWithPhoto(farmer);
  await first.stop("SIGKILL");

  const second = await installation.start();
  const visitor = createClient(second.url);
  assert.deepEqual(
    (await visitor.all("/ads")).map(({ id }) => id),
    [ad.id],
  );
  assert.equal((await visitor.get(ad.photos[0])).status, 200);
  assert.equal(await second.stop(), 0);
});

test("the host gives the role and a recovery code while the server runs", async (t) => {
  const installation = await startInstallation(t);
  const farmer = await signUpFarmer(await installation.start());

  await installation.run("moderator", "Ciftci@ornek.example");
  assert.equal((await farmer.ok.get("/me")).role, "moderator");
  await installation.run("moderator", LOGIN, "--remove");
  assert.equal((await farmer.ok.get("/me")).role, "user");
  assert.match(
    (await installation.run("job", "yok")).stderr,
    /^No job is named yok.* sweep-uploads[^\n]+\n$/,
  );
  assert.match((await installation.run("moderator", "yok@ornek.example")).stderr, /^No account/);

  await farmer.ok.put("/me", { displayName: "Işıl Çiftliği", phone: "05321234567" });
  for (const words of [
    ["isil", "ÇİFTLİĞİ"],
    ["0532", "123", "45", "67"],
  ])
    assert.match(
      (await installation.run("find-account", ...words)).stdout,
      /^ciftci@ornek.example\tIşıl Çiftliği.*proves nothing/s,
    );
  assert.match((await installation.run("find-account", "05320000000")).stderr, /^No profile/);

  const { stdout: recoveryCode } = await installation.run("reset-password", LOGIN);
  await farmer.ok.post("/auth/recover", { login: LOGIN, recoveryCode, password: "yeni-harman-7" });
});

test("the host erases a photo that an ad still shows", async (t) => {
  const installation = await startInstallation(t);
  const farmer = await signUpFarmer(await installation.start());
  const [photo] = (await publishWithPhoto(farmer)).photos;
  const thumb = thumbUrlOf(photo);

  assert.equal((await installation.run("erase-photo", farmer.origin + thumb)).code, 0);
  assert.deepEqual([(await farmer.get(photo)).status, (await farmer.get(thumb)).status], [404, 404]);
  assert.match((await installation.run("erase-photo", photo)).stderr, /^No photo/);
});

test("a wrong setting stops the start with one line that names it", async (t) => {
  const wrong = {
    PORT: "abc",
    RATE_LIMITS: "no",
    PUBLIC_URL: "ornek.example",
    TRUST_PROXY: "true",
    DATABASE_URL: "mysql://x",
  };
  for (const [name, value] of Object.entries(wrong)) {
    const { code, stderr } = await (await startInstallation(t, { [name]: value })).run("serve");
    assert.equal(code, 1);
    assert.match(stderr, new RegExp(`^${name} must be [^\\n]+\\n$`));
  }
});

test("the demo serves marked samples, and neither it nor a host's command creates DATA_DIR", async (t) => {
  const installation = await startInstallation(t);
  const demo = await installation.start("demo");
  const visitor = createClient(demo.url);
  const ads = await visitor.all("/ads");

  assert.ok(ads.length > 20 && ads.every(({ owner }) => owner.displayName.endsWith("(örnek)")));
  assert.ok(demo.output.includes(LOGIN));
  await visitor.ok.post("/auth/sign-in", { login: LOGIN, password: DEMO_PASSWORD });
  assert.match((await installation.run("moderator", LOGIN)).stderr, /^DATA_DIR .* does not exist/);
  assert.equal(existsSync(installation.env.DATA_DIR), false);
  await demo.stop();
});

test("every command has help, which names the settings", async (t) => {
  const installation = await startInstallation(t);
  for (const command of ["serve", "demo", "moderator", "reset-password", "backup", "restore"]) {
    const { code, stdout } = await installation.run(command, "--help");
    assert.equal(code, 0);
    assert.match(stdout, new RegExp(`^Usage: tarim-agi ${command}.*DATA_DIR`, "s"));
  }
});

test("a command refuses a folder without data, and makes no database there", async (t) => {
  const installation = await startInstallation(t);
  mkdirSync(installation.env.DATA_DIR);

  const { code, stderr } = await installation.run("backup", "empty.tar");
  assert.equal(code, 1);
  assert.match(stderr, /^(DATA_DIR .* holds no database|The database is empty)[^\n]+\n$/);
  assert.equal(existsSync(databaseFileIn(installation.env.DATA_DIR)), false);
});
