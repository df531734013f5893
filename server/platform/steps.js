import { setTimeout as pause } from "node:timers/promises";

import { isPostgres } from "./database/columns.js";

// SQLite works on the server's one thread, and waiting requests are served between steps. All long
// work keeps the same gaps, or one job would fill another's.
const GAP_MS = { least: 3, most: 25 };
const LONG_MS = 15;
let gapEndsAt = 0;

async function betweenGaps({ db }, work) {
  if (isPostgres(db)) return work();
  while (performance.now() < gapEndsAt) await pause(gapEndsAt - performance.now());
  const startedAt = performance.now();
  try {
    return await work();
  } finally {
    const ms = performance.now() - startedAt;
    if (ms > LONG_MS) gapEndsAt = performance.now() + Math.min(GAP_MS.most, ms / 2);
  }
}

/** Does long work a little at a time: `step` returns whether there is more. A job's `signal` ends it. */
export async function inSteps(context, step) {
  do await pause(GAP_MS.least, undefined, { signal: context.signal });
  while (await betweenGaps(context, step));
}

const queues = new Map();

/**
 * Runs `work` after this server's earlier work with the same key. Transactions that want one lock wait
 * here, since at the lock each would hold a connection that other requests need.
 */
export function oneAtATime(context, key, work) {
  const result = Promise.resolve(queues.get(key)).then(() => betweenGaps(context, work));
  const leave = () => (queues.get(key) === turn ? queues.delete(key) : pause(GAP_MS.least));
  const turn = result.then(leave, leave);
  queues.set(key, turn);
  return result;
}
