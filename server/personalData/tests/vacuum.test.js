import assert from "node:assert/strict";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

import { sql } from "kysely";

import { emptyWriteAheadLog, noteErasure, rewriteAfterErasures } from "#server/personalData/vacuum.js";
import { databaseFileIn, openContext } from "#server/platform/context.js";
import { readSettings } from "#server/platform/settings.js";

test("the embedded database's file loses its stray copies the night after an erasure, and only then", async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), "tarim-agi-test-"));
  const { db, close } = await openContext(readSettings({ DATA_DIR: folder }));
  t.after(() => close().then(() => rm(folder, { recursive: true })));
  const holdsCopy = async () => (await readFile(databaseFileIn(folder))).includes("zubeyde");

  // Stands in for a row that moved between pages, which takes thousands of users to happen by itself.
  await sql`pragma secure_delete = off`.execute(db);
  await db.insertInto("searchTerms").values({ kind: "profile", term: "zubeyde", itemId: "1" }).execute();
  await db.deleteFrom("searchTerms").where("itemId", "=", "1").execute();
  await emptyWriteAheadLog(db);

  await rewriteAfterErasures(db);
  assert.ok(await holdsCopy());

  await noteErasure(db, 1);
  await rewriteAfterErasures(db);
  assert.ok(!(await holdsCopy()));
});
