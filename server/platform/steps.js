import { setImmediate as nextTurn, setTimeout as pause } from "node:timers/promises";

// SQLite works on the server's one thread, so whatever runs there holds up every request.

// Lets a command in another process take the write lock between two steps.
const GAP_MS = 3;

let lastTurn = Promise.resolve();

/** Waits for a turn of the event loop that no other caller gets. Requests are served between any two. */
export const ownTurn = () => (lastTurn = lastTurn.then(() => nextTurn()));

/** Maps one item at a time, each in its own turn. */
export async function mapInTurns(items, work) {
  const results = [];
  for (const item of items) results.push(await ownTurn().then(() => work(item)));
  return results;
}

/** Does long work a little at a time: `step` returns whether there is more. A job's `signal` ends it. */
export async function inSteps({ signal }, step) {
  do await pause(GAP_MS, undefined, { signal }).then(ownTurn);
  while (await step());
}

const queues = new Map();

/**
 * Runs `work` after this server's earlier work with the same key. Transactions that want one lock wait
 * here, since at the lock each would hold a connection that other requests need.
 */
export function oneAtATime(key, work) {
  const result = Promise.resolve(queues.get(key)).then(ownTurn).then(work);
  const leave = () => queues.get(key) === turn && queues.delete(key);
  const turn = result.then(leave, leave);
  queues.set(key, turn);
  return result;
}
