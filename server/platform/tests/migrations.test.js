import assert from "node:assert/strict";
import { mkdirSync } from "node:fs";
import { test } from "node:test";

import { appliedMigrations, migrate, MIGRATIONS } from "#server/platform/database/migrate.js";
import { listTables } from "#server/platform/database/tables.js";
import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";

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

test("servers that start together on an empty database all come up", async (t) => {
  const installation = await startInstallation(t);
  const servers = await Promise.all([1, 2, 3].map(() => installation.start()));

  for (const { url } of servers) assert.deepEqual(await createClient(url).all("/ads"), []);
  assert.equal((await installation.withDatabase(appliedMigrations)).length, MIGRATIONS.length);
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
