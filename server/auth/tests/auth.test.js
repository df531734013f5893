import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, MINUTE } from "@tarim-agi/rules/time";

import { createClient } from "#server/testing/client.js";
import { PASSWORD } from "#server/testing/samples.js";
import { connectSocket, nextEvent } from "#server/testing/sockets.js";
import { startWorld } from "#server/testing/world.js";

const signIn = (world, login, password = PASSWORD, address = "203.0.113.1") =>
  world.visitor.post("/auth/sign-in", { login, password }, { "x-forwarded-for": address });

test("one account answers to every spelling of its login", async (t) => {
  const world = await startWorld(t);
  const byEmail = await world.signUp(" Info@Ciftlik.example ");
  const byPhone = await world.signUp("0532 123 45 67");

  assert.equal((await signIn(world, "info@ciftlik.example")).body.profile.id, byEmail.id);
  assert.equal((await signIn(world, "+90 (532) 1234567")).body.profile.id, byPhone.id);
  const again = await world.visitor.post("/auth/sign-up", {
    login: "5321234567",
    password: PASSWORD,
    acceptTerms: true,
  });
  assert.match(again.body.fields.login, /zaten var/);
  assert.equal((await byEmail.ok.get("/me")).type, null);
});

test("sign-up names each field that is wrong", async (t) => {
  const { visitor } = await startWorld(t);
  const { status, body } = await visitor.post("/auth/sign-up", {
    login: "kimse",
    password: "kısa",
    acceptTerms: false,
  });
  assert.equal(status, 422);
  assert.deepEqual(Object.keys(body.fields).sort(), ["acceptTerms", "login", "password"]);

  for (const password of ["12345678", "Password1", "Şifre123", "galatasaray1905"]) {
    const common = await visitor.post("/auth/sign-up", {
      login: "a@ornek.example",
      password,
      acceptTerms: true,
    });
    assert.match(common.body.fields.password, /yaygın/, password);
  }
});

test("secrets are stored only as hashes", async (t) => {
  const world = await startWorld(t);
  const user = await world.signUp();
  const stored = JSON.stringify(
    await Promise.all(
      ["accounts", "sessions"].map((table) => world.context.db.selectFrom(table).selectAll().execute()),
    ),
  );
  assert.match(stored, /\$argon2id\$/);
  for (const secret of [PASSWORD, user.token, user.recoveryCode]) assert.ok(!stored.includes(secret));
});

test("a wrong password and an unknown login get the same answer", async (t) => {
  const world = await startWorld(t);
  const { login } = await world.signUp();
  const wrong = await signIn(world, login, "yanlış-şifre");
  assert.equal(wrong.status, 401);
  assert.deepEqual((await signIn(world, "yok@ornek.example")).body, wrong.body);
});

test("a stranger's guesses stop the stranger, not the owner", async (t) => {
  const world = await startWorld(t);
  const { login } = await world.signUp();
  const guesses = await Promise.all(
    Array.from({ length: 40 }, () => signIn(world, login, "tahmin-1234", "203.0.113.9")),
  );

  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
  assert.ok(guesses.find(({ status }) => status === 429).headers.get("retry-after") > 0);
  assert.equal((await signIn(world, login)).status, 200);
});

test("guesses from many addresses pause an account for five minutes", async (t) => {
  const world = await startWorld(t);
  const { login } = await world.signUp();
  await Promise.all(
    Array.from({ length: 30 }, (_, index) => signIn(world, login, "tahmin-1234", `198.51.100.${index}`)),
  );

  assert.equal((await signIn(world, login)).status, 429);
  world.travel(5 * MINUTE);
  assert.equal((await signIn(world, login)).status, 200);
});

test("sign-out ends the token, its socket and the push token", async (t) => {
  const world = await startWorld(t);
  const user = await world.member({ pushToken: "device-1" });
  const closed = nextEvent(await connectSocket(t, user), "disconnect");

  assert.equal((await user.post("/auth/sign-out")).status, 204);
  assert.equal(await closed, "io server disconnect");
  assert.equal((await user.get("/me")).status, 401);
  await assert.rejects(connectSocket(t, user), /not_signed_in/);
  assert.equal((await signIn(world, user.login)).body.profile.pushToken, null);
});

test("a sign-in lasts while it is used, and ends after a year without use", async (t) => {
  const world = await startWorld(t);
  const user = await world.signUp();
  for (const [days, status] of [
    [300, 200],
    [300, 200],
    [366, 401],
  ]) {
    world.travel(days * DAY);
    assert.equal((await user.get("/me")).status, status);
  }
});

test("a recovery code works once, however it is typed, and ends other sign-ins", async (t) => {
  const world = await startWorld(t);
  const user = await world.signUp();
  const recovery = {
    login: user.login,
    recoveryCode: user.recoveryCode.toLowerCase().replaceAll("-", " "),
    password: "yeni-harman-7",
  };
  const answers = await Promise.all([1, 2].map(() => world.visitor.post("/auth/recover", recovery)));

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401]);
  assert.notEqual(answers.find(({ status }) => status === 200).body.recoveryCode, user.recoveryCode);
  assert.equal((await user.get("/me")).status, 401);
  assert.equal((await signIn(world, user.login, "yeni-harman-7")).status, 200);
});

test("changing the password needs the old one and ends only the other sign-ins", async (t) => {
  const world = await startWorld(t);
  const user = await world.signUp();
  const other = createClient(world.url, (await signIn(world, user.login)).body.token);
  const closed = nextEvent(await connectSocket(t, other), "disconnect");

  const refused = await user.put("/me/password", { currentPassword: "yanlış", password: "yeni-harman-7" });
  assert.deepEqual(refused.body.fields, { currentPassword: "Şifreniz hatalı." });
  await user.ok.put("/me/password", { currentPassword: PASSWORD, password: "yeni-harman-7" });

  await closed;
  assert.deepEqual([(await user.get("/me")).status, (await other.get("/me")).status], [200, 401]);
});

test("a new recovery code replaces the old one", async (t) => {
  const world = await startWorld(t);
  const user = await world.signUp();
  const { recoveryCode } = await user.ok.post("/me/recovery-code", { password: PASSWORD });
  const recover = (code) =>
    world.visitor.post("/auth/recover", { login: user.login, recoveryCode: code, password: "yeni-harman-7" });

  assert.equal((await recover(user.recoveryCode)).status, 401);
  assert.equal((await recover(recoveryCode)).status, 200);
});
