import { setTimeout as pause } from "node:timers/promises";

// SQLite works on the server's one thread. Waiting requests are served in the gap after a step, and
// each needs several turns of the loop, so a long step earns a longer gap.
const gapAfter = (startedAt) => Math.min(25, Math.max(3, (performance.now() - startedAt) / 2));

/** Does long work a little at a time: `step` returns whether there is more. A job's `signal` ends it. */
export async function inSteps({ signal }, step) {
  for (let hasMore = true; hasMore;) {
    const startedAt = performance.now();
    hasMore = await step();
    await pause(gapAfter(startedAt), undefined, { signal });
  }
}

const LONG_MS = 15;
const queues = new Map();

/**
 * Runs `work` after this server's earlier work with the same key. Transactions that want one lock wait
 * here, since at the lock each would hold a connection that other requests need.
 */
export function oneAtATime(key, work) {
  let startedAt;
  const result = Promise.resolve(queues.get(key)).then(() => {
    startedAt = performance.now();
    return work();
  });
  async function rest() {
    // Also with nobody waiting yet: in a burst, the next connection is not accepted before this gap.
    if (queues.get(key) !== turn || performance.now() - startedAt > LONG_MS) await pause(gapAfter(startedAt));
    if (queues.get(key) === turn) queues.delete(key);
  }
  const turn = result.then(rest, rest);
  queues.set(key, turn);
  return result;
}
