// Runs the test files that it is given in this one process, each as a suite. `node --test` gives each a
// process, and loading the server again takes longer than most files' tests.
import { describe } from "node:test";
import { pathToFileURL } from "node:url";

import "./watchdog.js";

// One import at a time: of files that load together, Node puts all tests into the first one's suite.
for (const file of process.argv.slice(2))
  await new Promise((loaded) => describe(file, () => import(pathToFileURL(file)).finally(loaded)));
