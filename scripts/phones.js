// Checks as much of the phone builds as can be made without Xcode or the Android SDK.
import { run } from "./lib/run.js";

const checks = ["dependencies", "hermes", "projects", "bundles"].map(
  (name) => `scripts/phones/${name}.test.js`,
);
run(process.execPath, ["--test", "--test-reporter=spec", "--test-concurrency=2", ...checks]);
