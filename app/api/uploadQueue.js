import { createStore } from "zustand/vanilla";

/**
 * Uploads the photos that `waitingKeys()` names, one at a time: on a weak signal, two only stall each
 * other. `upload(key, onProgress)` returns the URL, or null if this device lacks the file. The store
 * holds `{ progress, problem, isElsewhere }` by key.
 */
export function createUploadQueue({ waitingKeys, upload, onUploaded, onFailed }) {
  const store = createStore(() => ({}));
  const note = (key, state) => store.setState({ [key]: state });
  const nextKey = () =>
    waitingKeys().find((key) => !store.getState()[key]?.problem && !store.getState()[key]?.isElsewhere);

  async function drain() {
    for (let key = nextKey(); key; key = nextKey()) {
      try {
        const url = await upload(key, (progress) => note(key, { progress }));
        if (url) await onUploaded(key, url);
        else note(key, { isElsewhere: true });
      } catch (error) {
        note(key, { problem: error.message });
        onFailed?.(error);
      }
    }
  }

  let running = Promise.resolve();
  const run = () => (running = running.then(drain));

  /** Tries these failed uploads again, or all of them. */
  function retry(keys = Object.keys(store.getState())) {
    keys.filter((key) => store.getState()[key]?.problem).forEach((key) => note(key, {}));
    return run();
  }

  return { store, run, retry };
}
