// Ends a process of tests after a minute without progress. A limit for each test would fail a long one
// on a busy machine.
import { subscribe } from "node:diagnostics_channel";
import { afterEach, beforeEach } from "node:test";

const SILENCE_MS = 60_000;

let latest = "the first file's start";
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
