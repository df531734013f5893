import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { DAY, MINUTE } from "@tarim-agi/rules/time";

import { inHashingQueue } from "#server/auth/passwords.js";
import { createClient } from "#server/testing/client.js";
import { PASSWORD } from "#server/testing/samples.js";
import { connectSocket, nextEvent } from "#server/testing/sockets.js";
import { startWorld } from "#server/testing/world.js";

const NEW_PASSWORD = "yeni-harman-7";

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

test("a recovery lets the owner in at once, however many wrong passwords came before", async (t) => {
  const world = await startWorld(t);
  const { login, recoveryCode } = await world.signUp();
  await Promise.all(Array.from({ length: 10 }, () => signIn(world, login, "tahmin-1234")));
  assert.equal((await signIn(world, login)).status, 429);

  await world.visitor.ok.post("/auth/recover", { login, recoveryCode, password: NEW_PASSWORD });
  assert.equal((await signIn(world, login, NEW_PASSWORD)).status, 200);
});

test("a full hashing queue refuses at once, counts no guess and leaves photos to be served", async (t) => {
  const world = await startWorld(t);
  const user = await world.farmer();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const waiting = [];
  t.after(() => release());
  await assert.rejects(async () => {
    for (;;) {
      waiting.push(inHashingQueue(() => released));
      await setImmediate();
    }
  }, /çok kişi/);

  for (let count = 0; count < 11; count += 1) {
    const { status, headers } = await signIn(world, user.login);
    assert.deepEqual([status, headers.get("retry-after")], [429, "5"]);
  }
  await user.ok.get((await user.ok.upload()).thumbUrl);
  release();
  await Promise.all(waiting);
  assert.equal((await signIn(world, user.login)).status, 200);
});

test("sign-out ends the token, its socket and the push token, also by the token's hash alone", async (t) => {
  const world = await startWorld(t);
  const revoke = ({ token }) => world.visitor.post("/auth/revoke", { tokenHash: hash("sha256", token) });

  for (const signOut of [(user) => user.post("/auth/sign-out"), revoke]) {
    const user = await world.member({ pushToken: "device-1" });
    const closed = nextEvent(await connectSocket(t, user), "disconnect");

    assert.equal((await signOut(user)).status, 204);
    assert.equal(await closed, "io server disconnect");
    assert.equal((await user.get("/me")).status, 401);
    await assert.rejects(connectSocket(t, user), /not_signed_in/);
    assert.equal((await signIn(world, user.login)).body.profile.pushToken, null);
    assert.equal((await revoke(user)).status, 204);
  }
});

test("a device learns that its account is deleted, until that is cancelled and after the erasure", async (t) => {
  const world = await startWorld(t);
  const user = await world.member();
  const signInAgain = async () => createClient(world.url, (await signIn(world, user.login)).body.token);
  const refusal = async () => (await user.get("/me")).body;

  await (await signInAgain()).ok.post("/me/deletion-request", { early: false });
  assert.equal((await refusal()).code, "account_deleted");
  assert.match((await refusal()).message, /en geç \d+ \p{L}+ \d{4} tarihinde/u);

  const returned = await signInAgain();
  await returned.ok.delete("/me/deletion-request");
  assert.equal((await refusal()).code, "not_signed_in");

  await returned.ok.post("/me/deletion-request", { early: true });
  await (await world.moderator()).ok.post(`/moderation/deletion-requests/${user.id}/complete`);
  assert.deepEqual(await refusal(), {
    code: "account_deleted",
    message: "Hesabınız isteğiniz üzerine silindi.",
  });

  world.travel(366 * DAY);
  await world.runJob("remove-expired-sessions");
  assert.equal((await refusal()).code, "not_signed_in");
});

test("the login is shown to its owner, and changes with the password to one that is free", async (t) => {
  const world = await startWorld(t);
  const [user, other] = [await world.signUp("0532 123 45 67"), await world.signUp()];
  const change = (login, password = PASSWORD) => user.put("/me/login", { login, password });
  assert.equal((await user.ok.get("/me")).login, "+905321234567");

  assert.match((await change("0533 765 43 21", "yanlış")).body.fields.password, /hatalı/);
  assert.match((await change(other.login)).body.fields.login, /zaten var/);
  for (const again of ["0533 765 43 21", "5337654321"])
    assert.equal((await change(again)).body.login, "+905337654321");

  assert.equal((await signIn(world, "0533 765 43 21")).body.profile.id, user.id);
  assert.notEqual((await world.signUp("0532 123 45 67")).id, user.id);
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

test("a recovery code sets one password, however it is typed, and a retry of that signs in", async (t) => {
  const world = await startWorld(t);
  const user = await world.signUp();
  const recoveryCode = user.recoveryCode.toLowerCase().replaceAll("-", " ");
  const recover = (password) =>
    world.visitor.post("/auth/recover", { login: user.login, recoveryCode, password });
  const passwords = [NEW_PASSWORD, "başka-harman-8"];
  const statuses = (await Promise.all(passwords.map(recover))).map(({ status }) => status);
  const [set, refused] = [200, 401].map((status) => passwords[statuses.indexOf(status)]);

  assert.deepEqual(statuses.toSorted(), [200, 401]);
  assert.equal((await user.get("/me")).status, 401);
  assert.match((await recover(refused)).body.message, /zaten yenilendi/);
  const retry = await recover(set);
  assert.equal(retry.body.profile.id, user.id);
  assert.notEqual(retry.body.recoveryCode, user.recoveryCode);
  assert.equal((await signIn(world, user.login, set)).status, 200);
});

test("an account needs a recovery code until one is confirmed, and only its latest sign-in gets one unasked", async (t) => {
  const world = await startWorld(t);
  const login = "yeni@ornek.example";
  const willConfirmCode = true;
  const first = await world.visitor.ok.post("/auth/sign-up", {
    login,
    password: PASSWORD,
    acceptTerms: true,
    willConfirmCode,
  });
  const second = (await signIn(world, login)).body;
  const [earlier, latest] = [first, second].map(({ token }) => createClient(world.url, token));
  const renew = (user) => user.post("/me/recovery-code", { willConfirmCode });
  const confirm = ({ recoveryCode }) => latest.post("/me/recovery-code/confirmation", { recoveryCode });
  assert.deepEqual([first.profile.needsRecoveryCode, second.profile.needsRecoveryCode], [true, true]);

  assert.match((await renew(earlier)).body.fields.password, /yazın/);
  const renewed = (await renew(latest)).body;
  assert.match((await confirm(first)).body.message, /geçerli değil/);
  assert.equal((await latest.ok.get("/me")).needsRecoveryCode, true);
  assert.equal((await confirm(renewed)).body.needsRecoveryCode, false);
  assert.equal((await renew(latest)).status, 422);
});

test("changing the password needs the old one and ends only the other sign-ins", async (t) => {
  const world = await startWorld(t);
  const user = await world.signUp();
  const other = createClient(world.url, (await signIn(world, user.login)).body.token);
  const closed = nextEvent(await connectSocket(t, other), "disconnect");

  const refused = await user.put("/me/password", { currentPassword: "yanlış", password: NEW_PASSWORD });
  assert.deepEqual(refused.body.fields, { currentPassword: "Şifreniz hatalı." });
  await user.ok.put("/me/password", { currentPassword: PASSWORD, password: NEW_PASSWORD });

  await closed;
  assert.deepEqual([(await user.get("/me")).status, (await other.get("/me")).status], [200, 401]);
});

test("a new recovery code replaces the old one", async (t) => {
  const world = await startWorld(t);
  const user = await world.signUp();
  const { recoveryCode } = await user.ok.post("/me/recovery-code", { password: PASSWORD });
  const recover = (code) =>
    world.visitor.post("/auth/recover", { login: user.login, recoveryCode: code, password: NEW_PASSWORD });

  assert.equal((await recover(user.recoveryCode)).status, 401);
  assert.equal((await recover(recoveryCode)).status, 200);
});
