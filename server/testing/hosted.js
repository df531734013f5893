import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

import { thumbUrlOf } from "@tarim-agi/rules/photos";

import { listTables } from "#server/platform/database/tables.js";
import { updateProfile } from "#server/profiles/queries.js";

import { createClient } from "./client.js";
import { KARATAY, PASSWORD, sampleAd } from "./samples.js";

// For tests of servers that run as processes of their own, and are known only by their address.

/** A client for a new account with a finished profile. */
export async function joinAs(type, url, login = `${randomUUID()}@ornek.example`) {
  const account = { login, password: PASSWORD, acceptTerms: true };
  const { token, profile } = await createClient(url).ok.post("/auth/sign-up", account);
  const user = Object.assign(createClient(url, token), { id: profile.id, login });
  await user.ok.put("/me", { type, displayName: "Örnek Çiftlik", interests: [201], ...KARATAY });
  return user;
}

export async function publishWithPhoto(farmer) {
  return farmer.ok.post("/ads", sampleAd({ photos: [(await farmer.ok.upload()).url] }));
}

/** Waits for what a server does by itself. */
export async function until(isDone) {
  const patience = AbortSignal.timeout(60_000);
  while (!(await isDone())) {
    assert.ok(!patience.aborted, `Never came true: ${isDone}`);
    await pause(25);
  }
}

/** Every record as text, by table, in an order that both databases share. */
export async function dumpRecords(db) {
  const dump = {};
  for (const { name, columns } of await listTables(db)) {
    const rows = await db.selectFrom(name).select(columns.toSorted()).execute();
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}

/** Fails unless a server has every photo that any record names. Returns those that visitors cannot open. */
export async function assertPhotosServed(installation, { url }) {
  const records = JSON.stringify(await installation.withDatabase(dumpRecords));
  const photos = new Set(records.match(/\/uploads\/[0-9a-f-]{36}\.jpg/g));
  assert.ok(photos.size > 0);

  const hidden = [];
  for (const photo of photos) if ((await createClient(url).get(photo)).status === 404) hidden.push(photo);
  const viewer = hidden.length > 0 ? await joinAs("member", url) : createClient(url);
  if (viewer.id) await installation.withDatabase((db) => updateProfile(db, viewer.id, { role: "moderator" }));

  for (const file of [...photos].flatMap((photo) => [photo, thumbUrlOf(photo)])) {
    const { status, body } = await viewer.get(file);
    assert.equal(status, 200, file);
    assert.equal(body.subarray(-2).toString("hex"), "ffd9", `${file} is cut short`);
  }
  return hidden;
}
