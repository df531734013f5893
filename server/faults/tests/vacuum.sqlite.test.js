import assert from "node:assert/strict";
import { readFileSync, statSync, truncateSync } from "node:fs";
import { test } from "node:test";

import { sql } from "kysely";

import { inSnapshot } from "#server/backup/queries.js";
import { emptyWriteAheadLog } from "#server/personalData/vacuum.js";
import { openContext } from "#server/platform/context.js";
import { freeBytesIn } from "#server/platform/health.js";
import { readSettings } from "#server/platform/settings.js";
import { startInstallation } from "#server/testing/command.js";

test("the log is emptied once no backup reads it, and the host's rewrite removes stray copies", async (t) => {
  const installation = await startInstallation(t, { DATABASE_URL: "" });
  const context = await openContext(readSettings(installation.env));
  t.after(context.close);
  const { db, databaseFile } = context;
  const holdsCopy = () => readFileSync(databaseFile).includes("zubeyde");
  const logHoldsCopy = () => readFileSync(`${databaseFile}-wal`).includes("zubeyde");

  await installation.withDatabase((other) =>
    inSnapshot(other, async (snapshot) => {
      await snapshot.selectFrom("counters").selectAll().execute();
      // Stands in for a row that moved between pages, which takes thousands of users to happen by itself.
      await sql`pragma secure_delete = off`.execute(db);
      await db.insertInto("counters").values({ key: "zubeyde", count: 1, endsAt: 1 }).execute();
      await db.deleteFrom("counters").execute();
      await emptyWriteAheadLog(context);
      assert.ok(logHoldsCopy());
    }),
  );

  assert.equal(
    (await installation.run("job", "empty-write-ahead-log")).stdout,
    "empty-write-ahead-log is done.\n",
  );
  assert.deepEqual([logHoldsCopy(), holdsCopy()], [false, true]);

  // A sparse end makes the file as large as the disk's free space, and takes none of it.
  const { size } = statSync(databaseFile);
  truncateSync(databaseFile, await freeBytesIn(context.folder));
  const { code, stderr } = await installation.run("vacuum");
  truncateSync(databaseFile, size);
  assert.match(stderr, /^The rewrite needs \d+ MB free in DATA_DIR/);
  assert.deepEqual([code, holdsCopy()], [1, true]);

  assert.equal((await installation.run("vacuum")).code, 0);
  assert.ok(!holdsCopy());
});
