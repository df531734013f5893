import assert from "node:assert/strict";
import { test } from "node:test";

import { lockProfile } from "../../profiles/queries.js";
import { until } from "../../testing/hosted.js";
import { startWorld } from "../../testing/world.js";
import { atomically } from "../transactions.js";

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
