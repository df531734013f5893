import { setTimeout as pause } from "node:timers/promises";

// SQLite works on the server's one thread. Waiting requests are served in this gap.
const GAP_MS = 3;

/** Does long work a little at a time: `step` returns whether there is more. A job's `signal` ends it. */
export async function inSteps({ signal }, step) {
  do await pause(GAP_MS, undefined, { signal });
  while (await step());
}
