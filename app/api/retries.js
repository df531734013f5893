const FIRST_WAIT_MS = 10_000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Whether the same call may well succeed later: it got no response, or the server was too busy. */
export const isTemporary = ({ status }) => !status || [408, 429, 503].includes(status);

/** Returns a function to call after a failure. `work` then runs, ever less often, until a run passes without one. */
export function createRetries(work, wait) {
  let hasFailed = false;
  let isRetrying = false;

  return async function retryLater() {
    hasFailed = true;
    if (isRetrying) return;
    isRetrying = true;
    for (let waitMs = FIRST_WAIT_MS; hasFailed; waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS)) {
      await wait(waitMs);
      hasFailed = false;
      await work();
    }
    isRetrying = false;
  };
}
