import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { test } from "node:test";

import { sql } from "kysely";

import { openDatabase } from "#server/platform/database/open.js";
import { inSteps } from "#server/platform/steps.js";
import { compactIndex } from "#server/search/compactionQueries.js";

test("SQLite's text index loses a deleted word even if others write between the steps", async (t) => {
  const db = await openDatabase({ file: ":memory:" });
  t.after(() => db.destroy());
  const add = (rowid, tokens) =>
    sql`insert into adSearchTokens (rowid, tokens) values (${sql.lit(rowid)}, ${tokens})`.execute(db);
  const holdsWord = async () =>
    (await sql`select block from adSearchTokens_data`.execute(db)).rows.some(({ block }) =>
      block.includes("zubeyde"),
    );

  await add(1, Array.from({ length: 40_000 }, (_, number) => hash("sha256", `${number}`)).join(" "));
  await add(2, "zubeyde");
  await compactIndex({ db }, { table: "adSearch" });
  await sql`delete from adSearchTokens where rowid = 2`.execute(db);
  assert.ok(await holdsWord());

  let rowid = 2;
  await Promise.all([
    compactIndex({ db }, { table: "adSearch" }),
    inSteps({}, () => add((rowid += 1), "elma").then(() => rowid < 8)),
  ]);
  assert.ok(!(await holdsWord()));
});
