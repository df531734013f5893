import { setTimeout as pause } from "node:timers/promises";

// SQLite works on the server's one thread. Waiting requests are answered in this gap.
const GAP_MS = 3;

/** Runs long work in the background: `step` does a little of it, and answers whether there is more. */
export function createWorker(step, onError) {
  let latest = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  async function work() {
    isQueued = false;
    do await pause(GAP_MS);
    while (!isStopped && (await step()));
  }

  /** Settles once the work that is waiting now is done. */
  function run() {
    if (!isQueued) {
      isQueued = true;
      latest = latest.then(work, work);
    }
    return latest;
  }

  return {
    run,
    wake() {
      run().catch(onError);
    },
    /** Lets the step in hand finish, and starts no other. */
    async stop() {
      isStopped = true;
      await Promise.allSettled([latest]);
    },
  };
}
