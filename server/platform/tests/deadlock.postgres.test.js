import assert from "node:assert/strict";
import { test } from "node:test";

import { atomically } from "#server/platform/transactions.js";
import { lockProfile } from "#server/profiles/queries.js";
import { until } from "#server/testing/hosted.js";
import { startWorld } from "#server/testing/world.js";

test("a transaction that a deadlock ends runs again, and its effects happen once", async (t) => {
  const world = await startWorld(t);
  const ids = [(await world.member()).id, (await world.member()).id];
  const effects = [];
  let attempts = 0;

  const lockInTurn = ([first, second]) =>
    atomically(world.context, async ({ db, afterCommit }) => {
      afterCommit(() => effects.push(first));
      await lockProfile(db, first);
      attempts += 1;
      await until(() => attempts >= 2);
      await lockProfile(db, second);
    });
  await Promise.all([ids, ids.toReversed()].map(lockInTurn));

  assert.ok(attempts > 2);
  assert.deepEqual(effects.sort(), ids.sort());
});
