import { HostError } from "#server/platform/errors.js";
import { isDiskFull, StorageError } from "#server/platform/outages.js";

import { openFolder } from "./folder.js";

/**
 * Where uploaded files are, by name. Never call it within a transaction: a bucket may take seconds.
 *
 * @typedef {object} FileStore
 * @property {string} place Where it is, for messages to the host.
 * @property {(name, bytes) => Promise} write A file appears only once it is whole and stored.
 * @property {(name) => Promise<Buffer|undefined>} read
 * @property {(name) => Promise<{ size, body }|undefined>} open For a response: `body` is a stream or bytes.
 * @property {(name) => Promise} remove Also of a file that is not there.
 * @property {() => AsyncIterable<string>} names
 * @property {() => Promise} check Rejects if the store is out of reach.
 */

// Each waits for a disk or a network, so several wait together.
export const FILES_AT_ONCE = 16;

/** Calls `work` for all of `items`, a few at a time. After a failure it lets those under way end. */
export async function forEachFile(items, work) {
  const batch = [];
  async function finish() {
    const failure = (await Promise.allSettled(batch.splice(0).map((item) => work(item)))).find(
      ({ reason }) => reason,
    );
    if (failure) throw failure.reason;
  }
  for await (const item of items) if (batch.push(item) === FILES_AT_ONCE) await finish();
  await finish();
}

export const isEmpty = async (store) => (await store.names().next()).done;

export function failAsStorage(place) {
  return (error) => {
    throw isDiskFull(error) ? error : new StorageError(place, error);
  };
}

function withStorageErrors(store) {
  const fail = failAsStorage(store.place);
  const calls = ["write", "read", "open", "remove", "check"].map((name) => [
    name,
    (...input) => store[name](...input).catch(fail),
  ]);
  async function* names() {
    try {
      yield* store.names();
    } catch (error) {
      fail(error);
    }
  }
  return { place: store.place, ...Object.fromEntries(calls), names };
}

/** @returns {Promise<FileStore>} The `bucket` if there is one, else the folder. */
export async function openFileStore({ bucket, folder }) {
  if (bucket) return withStorageErrors((await import("./bucket.js")).openBucket(bucket));
  return withStorageErrors(
    await openFolder(folder).catch((error) => {
      throw new HostError(`${folder} must be a folder that this user may write to: ${error.message}.`);
    }),
  );
}
