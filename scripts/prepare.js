// npm runs this before it packs the package, for `npm pack` and for an install from a git URL, and
// the package must then hold the web app. It also runs it after every install within a checkout,
// where `npm start` builds the app when it is needed.
import { execSync, spawnSync } from "node:child_process";
import { existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs";
import path from "node:path";

import { ROOT } from "./lib/run.js";
import { buildWebAppIfStale } from "./lib/setUp.js";

const { npm_command: command, npm_config_cache: cache, INIT_CWD: calledFrom = ROOT } = process.env;
const isWithin = (folder, inner) =>
  `${realpathSync(inner)}${path.sep}`.startsWith(realpathSync(folder) + path.sep);

// For `npm install --global <git URL>`, npm links its temporary clone where the package belongs,
// unpacks through that link and then deletes the clone, which would leave nothing installed.
function undoLinkToClone() {
  if (process.env.npm_config_global !== "true" || !isWithin(cache, ROOT)) return;
  const installed = path.join(execSync("npm root", { encoding: "utf8" }).trim(), "tarim-agi");
  if (!existsSync(installed) || realpathSync(installed) !== ROOT) return;
  unlinkSync(installed);
  mkdirSync(installed);
}

const isPacking = command === "pack" || command === "publish";
if (isPacking || !isWithin(ROOT, calledFrom)) {
  undoLinkToClone();
  if (isPacking || !existsSync(path.join(ROOT, "node_modules"))) {
    // The standard output belongs to npm, which names the tarball there.
    const build = spawnSync(process.execPath, [path.join(ROOT, "scripts/build.js")], { stdio: [0, 2, 2] });
    process.exitCode = build.status ?? 1;
  } else {
    // npm has just installed the packages of its own clone.
    await buildWebAppIfStale();
  }
}
