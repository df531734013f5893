// Loaded into each test file's process, which it ends after a minute without progress. Node's own
// --test-timeout limits a whole file, and a limit for each test would fail a long one on a busy machine.
import { subscribe } from "node:diagnostics_channel";
import { afterEach, beforeEach } from "node:test";
import { isMainThread } from "node:worker_threads";

const SILENCE_MS = 60_000;

// Workers and forked programs inherit the flag that loads this.
if (isMainThread && process.env.NODE_TEST_CONTEXT && process.argv[1].endsWith(".test.js")) {
  let latest = "the file's start";
  const timer = setTimeout(() => {
    console.error(`Nothing has happened for a minute. Last seen: ${latest}`);
    process.exit(1);
  }, SILENCE_MS).unref();

  const note = (event) => (t) => {
    latest = `the ${event} of "${t.name}"`;
    timer.refresh();
  };
  beforeEach(note("start"));
  afterEach(note("end"));
  for (const progress of ["undici:request:trailers", "child_process"])
    subscribe(progress, () => timer.refresh());
}
