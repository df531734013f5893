// `npm test` runs every stage. `npm test -- sqlite postgres` runs some, and further words that
// name no stage narrow them to the test files whose path holds one: `npm test -- sqlite ads`.
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { findChromium } from "./lib/browser.js";
import { findPostgres, startPostgres } from "./lib/postgres.js";
import { announce, APP, EXPO_ENV, ROOT, run } from "./lib/run.js";
import { buildWebAppIfStale, installPackages } from "./lib/setUp.js";

function runNodeTests(folder, filters, env, isWanted = () => true) {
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
  run(process.execPath, ["--test", ...options, ...files], { env });
}

const needsPostgres = (file) => file.endsWith(".postgres.test.js");

const STAGES = {
  lint() {
    run("npx", ["eslint", "--max-warnings=0", "."]);
    run("npx", ["prettier", "--check", "--log-level=warn", "."]);
  },

  rules: (filters) => runNodeTests("rules", filters),

  sqlite: (filters) =>
    runNodeTests("server", filters, { TEST_DATABASE_URL: "" }, (file) => !needsPostgres(file)),

  async postgres(filters) {
    if (!findPostgres()) {
      if (process.env.CI) throw new Error("CI must have PostgreSQL installed");
      return console.log("PostgreSQL is not installed, so the server tests did NOT run on it.");
    }
    const cluster = await startPostgres();
    try {
      process.env.TEST_DATABASE_URL = cluster.url;
      // Not at the top, since the packages may have been installed only now.
      const { createTemplate } = await import("#server/testing/databases.js");
      return runNodeTests("server", filters, { TEST_DATABASE_TEMPLATE: await createTemplate() });
    } finally {
      delete process.env.TEST_DATABASE_URL;
      cluster.remove();
    }
  },

  app: (filters) => run("npx", ["jest", ...filters], { cwd: APP, env: EXPO_ENV }),

  phones: () => run(process.execPath, ["scripts/phones.js"]),

  package: (filters) => runNodeTests("scripts/tests", filters),

  async browser(filters) {
    await buildWebAppIfStale();
    if (!findChromium()) run("npx", ["playwright", "install", "chromium"]);
    run("npx", ["playwright", "test", ...filters]);
  },
};

// The builds leave most cores idle, so a whole run has them go on beside the other stages.
const SIDE_BY_SIDE = [
  ["lint", "rules", "sqlite", "postgres", "app"],
  ["package", "phones"],
];

async function runSideBySide() {
  const { concurrently } = await import("concurrently");
  const commands = SIDE_BY_SIDE.map((stages) => `node scripts/test.js ${stages.join(" ")}`);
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

await installPackages();
if (words.length > 0) {
  await runInTurn(chosen.length > 0 ? chosen : Object.keys(STAGES), filters);
} else {
  await runSideBySide();
  await runInTurn(
    Object.keys(STAGES).filter((stage) => !SIDE_BY_SIDE.flat().includes(stage)),
    [],
  );
}
