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

const WATCHDOG = `--import=${import.meta.resolve("./lib/watchdog.js")}`;

function runNodeTests(folder, filters, { env, isWanted = () => true, isWatched = true } = {}) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true })
    .map((file) => path.join(folder, file))
    .filter((file) => file.endsWith(".test.js") && !file.includes("node_modules") && isWanted(file))
    .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)));
  if (files.length === 0) throw new Error(`No test file in ${folder} matches ${filters.join(" or ")}`);
  // Node would leave a core idle, and most of these tests wait on other processes.
  const options = [
    "--test-reporter=spec",
    "--test-timeout=900000",
    `--test-concurrency=${availableParallelism()}`,
  ];
  run(process.execPath, ["--test", ...options, ...(isWatched ? [WATCHDOG] : []), ...files], { env });
}

/** True if a stage's programs are installed. Outside CI, a stage that lacks them is left out with a notice. */
function hasPrograms(areFound, names) {
  if (areFound) return true;
  if (process.env.CI) throw new Error(`CI must have ${names} installed`);
  console.log(`These tests did NOT run: they need ${names}.`);
  return false;
}

const needsPostgres = (file) => file.endsWith(".postgres.test.js");

const STAGES = {
  lint() {
    run("npx", ["eslint", "--max-warnings=0", "."]);
    run("npx", ["prettier", "--check", "--log-level=warn", "."]);
  },

  rules: (filters) => runNodeTests("rules", filters, { env: coverageSettings }),

  sqlite: (filters) =>
    runNodeTests("server", filters, {
      env: { ...coverageSettings, TEST_DATABASE_URL: "" },
      isWanted: (file) => !needsPostgres(file),
    }),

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
      // Not at the top, since the packages may have been installed only now.
      const { createTemplate } = await import("#server/testing/databases.js");
      runNodeTests("server", filters, { env: { TEST_DATABASE_TEMPLATE: await createTemplate() } });
    } finally {
      delete process.env.TEST_DATABASE_URL;
      cluster.remove();
    }
  },

  app: (filters) => run("npx", ["jest", ...filters], { cwd: APP, env: EXPO_ENV }),

  phones: () => run(process.execPath, ["scripts/phones.js"]),

  // An install that builds the web app is silent for minutes.
  package: (filters) => runNodeTests("scripts/tests", filters, { isWatched: false }),

  async browser(filters) {
    await buildWebAppIfStale();
    if (!findChromium()) run("npx", ["playwright", "install", "chromium"]);
    run("npx", ["playwright", "test", ...filters]);
  },

  async engines() {
    const names = "Firefox, WebKitWebDriver and xvfb-run";
    if (!hasPrograms(findFirefox() && findWebKitDriver(), names)) return;
    await buildWebAppIfStale();
    runNodeTests("e2e/engines", []);
  },
};

// These leave cores idle, so a whole run has them go on beside the other stages. The browsers use the
// web app that the package stage has built.
const SIDE_LANES = [["lint"], ["package", "browser", "engines", "phones"]];
const LANES = [...SIDE_LANES, Object.keys(STAGES).filter((stage) => !SIDE_LANES.flat().includes(stage))];

async function runSideBySide() {
  const { concurrently } = await import("concurrently");
  const commands = LANES.map((stages) => `node scripts/test.js ${stages.join(" ")}`);
  await concurrently(commands, { cwd: ROOT, group: true, prefix: "none" }).result.catch(() => {
    console.error("\nA stage failed. Its report is above.");
    process.exit(1);
  });
}

async function runInTurn(stages, filters) {
  for (const stage of stages) {
    announce(stage);
    try {
      await STAGES[stage](filters);
    } catch (error) {
      console.error(`\nThe ${stage} stage failed: ${error.message.slice(0, 200)}`);
      process.exit(1);
    }
  }
}

const words = process.argv.slice(2);
const chosen = words.filter((word) => word in STAGES);
const filters = words.filter((word) => !chosen.includes(word));
const coverageSettings = chosen.includes("coverage") ? { NODE_V8_COVERAGE: COVERAGE_DATA } : {};
if (chosen.includes("coverage")) rmSync(COVERAGE_DATA, { recursive: true, force: true });

await installPackages();
if (words.length === 0) await runSideBySide();
else
  await runInTurn(
    chosen.length > 0 ? chosen : Object.keys(STAGES).filter((stage) => stage !== "coverage"),
    filters,
  );
