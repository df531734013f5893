import { inSteps } from "#server/platform/steps.js";

/** Runs work in the background whenever it is woken: `step` does a little, and returns whether there is more. */
export function createWorker(context, step, onError) {
  let latest = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  function work() {
    isQueued = false;
    return inSteps(context, () => !isStopped && step());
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
