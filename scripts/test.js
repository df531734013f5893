// `npm test` runs every stage. `npm test -- sqlite postgres` runs some, and further words that
// name no stage narrow them to the test files whose path holds one: `npm test -- sqlite ads`.
import { readdirSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { findChromium, findFirefox, findWebKitDriver } from "./lib/browser.js";
import { findPostgres, startPostgres } from "./lib/postgres.js";
import { announce, APP, EXPO_ENV, ROOT, run } from "./lib/run.js";
import { buildWebAppIfStale, installPackages } from "./lib/setUp.js";

const COVERAGE_DATA = path.join(ROOT, "coverage/tmp");

/** Runs shell commands at once, and throws if any fails. Each one's output is shown in one piece. */
async function runTogether(commands, { cwd = ROOT, env } = {}) {
  // Not at the top, since the packages may have been installed only now.
  const { concurrently } = await import("concurrently");
  const withSettings = commands.map((command) => ({ command, env }));
  await concurrently(withSettings, { cwd, group: true, prefix: "none" }).result.catch((ends) => {
    throw new Error(`${ends.filter(({ exitCode }) => exitCode !== 0).length} of its processes failed`);
  });
}

function testFilesIn(folder, filters, isWanted = () => true) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true })
    .map((file) => path.join(folder, file))
    .filter((file) => file.endsWith(".test.js") && !file.includes("node_modules") && isWanted(file))
    .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)));
  if (files.length === 0) throw new Error(`No test file in ${folder} matches ${filters.join(" or ")}`);
  return files.sort();
}

/** Deals the files out to a process for each core. */
function runShared(files, env) {
  const length = Math.min(files.length, availableParallelism());
  const shares = Array.from({ length }, (_, share) => files.filter((_, index) => index % length === share));
  return runTogether(
    shares.map((share) => `node --test-reporter=spec scripts/lib/testFiles.js ${share.join(" ")}`),
    { env },
  );
}

/** Gives each file a process and a limit as a whole: a build or an install is silent for minutes. */
const runApart = (files) =>
  run(process.execPath, ["--test", "--test-reporter=spec", "--test-timeout=900000", ...files]);

/** True if a stage's programs are installed. Outside CI, a stage that lacks them is left out with a notice. */
function hasPrograms(areFound, names) {
  if (areFound) return true;
  if (process.env.CI) throw new Error(`CI must have ${names} installed`);
  console.log(`These tests did NOT run: they need ${names}.`);
  return false;
}

/** A file named like `vacuum.sqlite.test.js` is for that database alone. */
const serverTestsWithout = (database, filters) =>
  testFilesIn("server", filters, (file) => !file.endsWith(`.${database}.test.js`));

const STAGES = {
  lint() {
    run("npx", ["eslint", "--max-warnings=0", "."]);
    run("npx", ["prettier", "--check", "--log-level=warn", "."]);
  },

  rules: (filters) => runShared(testFilesIn("rules", filters), coverageSettings),

  sqlite: (filters) =>
    runShared(serverTestsWithout("postgres", filters), { ...coverageSettings, TEST_DATABASE_URL: "" }),

  coverage() {
    run("npx", ["c8", "report", `--temp-directory=${COVERAGE_DATA}`]);
    rmSync(COVERAGE_DATA, { recursive: true });
    console.log("coverage/index.html shows each line that the rules and sqlite stages did not reach.");
  },

  async postgres(filters) {
    if (!hasPrograms(findPostgres(), "PostgreSQL")) return;
    const cluster = await startPostgres();
    try {
      process.env.TEST_DATABASE_URL = cluster.url;
      const { createTemplate } = await import("#server/testing/databases.js");
      await runShared(serverTestsWithout("sqlite", filters), {
        TEST_DATABASE_TEMPLATE: await createTemplate(),
      });
    } finally {
      delete process.env.TEST_DATABASE_URL;
      cluster.remove();
    }
  },

  app: (filters) =>
    runTogether(
      ["iOS", "Android"].map((preset) => `npx jest ${filters.join(" ")} --selectProjects ${preset}`),
      { cwd: APP, env: EXPO_ENV },
    ),

  phones: (filters) => runApart(testFilesIn("scripts/phones", filters)),

  package: (filters) => runApart(testFilesIn("scripts/tests", filters)),

  async browser(filters) {
    await buildWebAppIfStale();
    if (!findChromium()) run("npx", ["playwright", "install", "chromium"]);
    run("npx", ["playwright", "test", ...filters]);
  },

  async engines() {
    const names = "Firefox, WebKitWebDriver and xvfb-run";
    if (!hasPrograms(findFirefox() && findWebKitDriver(), names)) return;
    await buildWebAppIfStale();
    await runShared(testFilesIn("e2e/engines", []));
  },
};

// The longest lane of a whole run. The browsers wait for the web app, which the package stage builds on one
// core, so the other lanes give way to it. They end with the stages that no slowness can fail.
const LONGEST_LANE = ["package", "engines", "browser"];
const APP_LANE = ["app", "lint"];
const GIVING_WAY = process.platform === "win32" ? "" : "nice -n 3 ";

function runInLanes() {
  // Counting lines slows the tests, and nobody reads CI's report.
  const others = [...LONGEST_LANE, ...APP_LANE, process.env.CI && "coverage"];
  const rest = Object.keys(STAGES).filter((stage) => !others.includes(stage));
  const lane = (stages) => `node scripts/test.js ${stages.join(" ")}`;
  return runTogether([lane(LONGEST_LANE), GIVING_WAY + lane(APP_LANE), GIVING_WAY + lane(rest)]).catch(() => {
    console.error("\nA stage failed. Its report is above.");
    process.exitCode = 1;
  });
}

async function runInTurn(stages, filters) {
  for (const stage of stages) {
    announce(stage);
    try {
      await STAGES[stage](filters);
      console.log(`The ${stage} stage ended at ${Math.round(process.uptime())} s.`);
    } catch (error) {
      console.error(`\nThe ${stage} stage failed: ${error.message.slice(0, 200)}`);
      // An exit would cut off the report that is still on its way through a pipe.
      process.exitCode = 1;
      return;
    }
  }
}

const words = process.argv.slice(2);
const chosen = words.filter((word) => word in STAGES);
const filters = words.filter((word) => !chosen.includes(word));
const coverageSettings = chosen.includes("coverage") ? { NODE_V8_COVERAGE: COVERAGE_DATA } : {};
if (chosen.includes("coverage")) rmSync(COVERAGE_DATA, { recursive: true, force: true });

await installPackages();
if (words.length === 0) await runInLanes();
else
  await runInTurn(
    chosen.length > 0 ? chosen : Object.keys(STAGES).filter((stage) => stage !== "coverage"),
    filters,
  );
