import assert from "node:assert/strict";
import { mkdirSync } from "node:fs";
import { test } from "node:test";

import { appliedMigrations, migrate, MIGRATIONS } from "#server/platform/database/migrate.js";
import { listTables } from "#server/platform/database/tables.js";
import { listingColumns } from "#server/profiles/listing.js";
import { startInstallation } from "#server/testing/command.js";
import { KARATAY } from "#server/testing/samples.js";

const addsTable = (name) => ({
  name: `9${name}`,
  up: (db) => db.schema.createTable(name).addColumn("id", "integer").execute(),
});

async function startWithFormat(t, migrations) {
  const installation = await startInstallation(t);
  mkdirSync(installation.env.DATA_DIR);
  await installation.withDatabase((db) => migrate(db, migrations));
  return installation;
}

test("a failed migration undoes those that ran with it", async (t) => {
  const installation = await startWithFormat(t, MIGRATIONS);
  await installation.withDatabase(async (db) => {
    const before = [await appliedMigrations(db), await listTables(db)];
    await assert.rejects(
      migrate(db, [...MIGRATIONS, addsTable("barns"), addsTable("ads")]),
      /^Error: Migration 9ads failed, and nothing was changed/,
    );
    assert.deepEqual([await appliedMigrations(db), await listTables(db)], before);
  });
});

test("a database that is newer than the code is refused in one line", async (t) => {
  const installation = await startWithFormat(t, [...MIGRATIONS, addsTable("barns")]);
  for (const words of [["serve"], ["backup", "newer.tar"], ["moderator", "ciftci@ornek.example"]]) {
    const { code, stderr } = await installation.run(...words);
    assert.equal(code, 1);
    assert.match(stderr, /^The database is newer than this release[^\n]+\n$/);
  }
});

test("only serve and restore migrate, so an older format can be backed up and restored", async (t) => {
  const older = await startWithFormat(t, MIGRATIONS.slice(0, 3));
  const account = { id: "a", login: "eski", passwordHash: "p", recoveryHash: "r", termsAcceptedAt: 1 };
  await older.withDatabase((db) => db.insertInto("accounts").values(account).execute());

  assert.match((await older.run("moderator", "eski")).stderr, /^The database is older/);
  assert.equal((await older.run("backup", "older.tar")).code, 0);
  assert.equal((await older.withDatabase(appliedMigrations)).length, 3);

  const target = await startInstallation(t);
  assert.equal((await target.run("restore", `${older.folder}/older.tar`)).code, 0);
  await target.withDatabase(async (db) => {
    assert.equal((await appliedMigrations(db)).length, MIGRATIONS.length);
    assert.deepEqual(await db.selectFrom("accounts").select("login").execute(), [{ login: "eski" }]);
  });
});

test("a topic that format 1 left half delivered reaches the rest, and what was read stays read", async (t) => {
  const installation = await startWithFormat(t, MIGRATIONS.slice(0, 10));
  await installation.withDatabase(async (db) => {
    const ids = ["author", "first", "second"];
    const account = { passwordHash: "p", recoveryHash: "r", termsAcceptedAt: 1 };
    const notice = { kind: "new_topic", targetType: "topic", targetId: "t", title: "Konu", createdAt: 1 };
    const rows = {
      accounts: ids.map((id) => ({ id, login: id, ...account })),
      profiles: ids.map((id) => ({ id, authId: id, createdAt: 1 })),
      interests: ids.map((profileId) => ({ profileId, categoryId: 201 })),
      notices: { id: "n", actorId: "author", ...notice },
      notifications: { noticeId: "n", recipientId: "first", read: 1, push: 1, createdAt: 1 },
      announcements: { noticeId: "n", audience: '{"interestedIn":201}', reachedId: "first", queuedAt: 1 },
    };
    for (const [table, values] of Object.entries(rows)) await db.insertInto(table).values(values).execute();

    await migrate(db);
    const inboxes = db.selectFrom("notifications").select(["recipientId", "read"]).orderBy("recipientId");
    assert.deepEqual(await inboxes.execute(), [
      { recipientId: "first", read: 1 },
      { recipientId: "second", read: 0 },
    ]);
    assert.deepEqual(await db.selectFrom("announcements").selectAll().execute(), []);
  });
});

test("format 1's Members lose their exact point, and its requests and uploads get today's marks", async (t) => {
  const installation = await startWithFormat(t, MIGRATIONS.slice(0, 10));
  await installation.withDatabase(async (db) => {
    const point = { ...KARATAY, lat: 37.9, lng: 32.6, centreId: 0, x: 1, y: 1, z: 1 };
    const rows = {
      accounts: { id: "m", login: "m", passwordHash: "p", recoveryHash: "r", termsAcceptedAt: 1 },
      profiles: {
        id: "m",
        authId: "m",
        type: "member",
        displayName: "Üye",
        nameKey: "u",
        createdAt: 1,
        ...point,
      },
      headcounts: { districtId: KARATAY.districtId, type: "member", centreId: 0, count: 1 },
      verificationRequests: { id: "v", profileId: "m", status: "pending", profession: "Arıcı", createdAt: 1 },
      uploads: { id: "u", ownerId: "m", purpose: "document" },
      uploadUses: { holderId: "v", uploadId: "u" },
    };
    for (const [table, values] of Object.entries(rows)) await db.insertInto(table).values(values).execute();

    await migrate(db);
    const only = (table, ...columns) => db.selectFrom(table).select(columns).executeTakeFirst();
    const { nameKey, ...centre } = listingColumns({ ...rows.profiles, lat: null });
    assert.deepEqual(await only("profiles", "lat", ...Object.keys(centre)), { lat: null, ...centre });
    assert.deepEqual(await only("headcounts", "centreId", "count"), {
      centreId: KARATAY.districtId,
      count: 1,
    });
    assert.deepEqual(await only("verificationRequests", "displayName"), { displayName: "Üye" });
    assert.deepEqual(await only("uploads", "isFresh"), { isFresh: 0 });
    assert.deepEqual(await only("uploadUses", "holderId"), { holderId: "verification:v" });
  });
});
