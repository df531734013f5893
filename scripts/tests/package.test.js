import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";

import sqlite from "better-sqlite3/package.json" with { type: "json" };
import { create as createTar } from "tar";

import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";
import { joinAs, publishWithPhoto } from "#server/testing/hosted.js";

import { ROOT } from "../lib/run.js";

const scratch = mkdtempSync(path.join(tmpdir(), "tarim-agi-package-"));
after(() => rmSync(scratch, { recursive: true, force: true }));

// better-sqlite3 looks for a binary here before it downloads or compiles one, which takes minutes.
const prebuild = `better-sqlite3-v${sqlite.version}-node-v${process.versions.modules}-${process.platform}-${process.arch}`;
await createTar(
  {
    file: path.join(scratch, `${prebuild}.tar.gz`),
    gzip: true,
    cwd: path.join(ROOT, "node_modules/better-sqlite3"),
  },
  ["build/Release/better_sqlite3.node"],
);

// Without what `npm test` passes down about this checkout, npm behaves as it does for a host.
const inherited = Object.entries(process.env).filter(
  ([name]) => !/^(npm_(package|lifecycle|config_local_prefix|config_allow_scripts)|NODE_TEST)/.test(name),
);
const env = { ...Object.fromEntries(inherited), npm_config_better_sqlite3_local_prebuilds: scratch };
const call = async (cwd, program, ...words) =>
  (await promisify(execFile)(program, words, { cwd, env, maxBuffer: Infinity })).stdout;

async function pack(folder) {
  const [tarball] = JSON.parse(await call(folder, "npm", "pack", "--json", "--pack-destination", scratch));
  return tarball;
}

/** The URL of a repository of the working tree as it is now, committed or not. */
async function commitWorkingTree() {
  const repository = path.join(scratch, "repository");
  await call(scratch, "git", "init", repository);
  const git = (...words) =>
    call(ROOT, "git", `--git-dir=${repository}/.git`, `--work-tree=${ROOT}`, ...words);
  await git("add", "--all");
  const unsigned = ["user.name=test", "user.email=test@ornek.example", "commit.gpgSign=false"];
  await git(...unsigned.flatMap((setting) => ["-c", setting]), "commit", "--message=Working tree");
  return `git+${pathToFileURL(repository)}`;
}

/** Installs the package as a host does, tries it, and returns its folder. */
async function installAndServe(t, source) {
  const host = mkdtempSync(path.join(scratch, "host-"));
  writeFileSync(path.join(host, "package.json"), "{}");
  await call(host, "npm", "install", "--no-audit", "--no-fund", "--prefer-offline", source);

  const modules = path.join(host, "node_modules");
  const own = readdirSync(path.join(modules, "tarim-agi"), { recursive: true }).filter(
    (file) => !/node_modules\/(?!@tarim-agi)/.test(file),
  );
  assert.deepEqual(
    own.filter((file) => /\b(tests?|testing|e2e|bench)\b|^(app|scripts)\b/.test(file)),
    [],
  );
  assert.deepEqual(
    ["expo", "react", "eslint"].filter((name) => existsSync(path.join(modules, name))),
    [],
  );

  const command = [path.join(modules, ".bin/tarim-agi")];
  const installation = await startInstallation(t, { DATABASE_URL: "" }, { command });
  const { url } = await installation.start();
  const ad = await publishWithPhoto(await joinAs("farmer", url));
  const visitor = createClient(url);
  await visitor.ok.get(ad.photos[0]);

  const page = String(await visitor.ok.get("/pazar"));
  assert.ok((await visitor.ok.get(/<script[^>]* src="([^"]+)"/.exec(page)[1])).length > 0);
  assert.equal((await installation.run("backup", "backup.tar")).code, 0);
  await installation.start("demo");
  return path.join(modules, "tarim-agi");
}

test("installed from a git URL, the command serves the API and the web app", async (t) => {
  const installed = await installAndServe(t, await commitWorkingTree());

  // npm has just spent minutes building the web app, so the checkout takes that build. It comes with
  // the stamp of its sources, and is built again if the checkout's differ.
  rmSync(path.join(ROOT, "dist"), { recursive: true, force: true });
  cpSync(path.join(installed, "dist"), path.join(ROOT, "dist"), { recursive: true });
});

test("installed from a tarball, it does so too", async (t) => {
  await installAndServe(t, path.join(scratch, (await pack(ROOT)).filename));
});

test("packing runs the build first, and keeps its output out of npm's", async () => {
  const folder = path.join(scratch, "unbuilt");
  for (const part of ["package.json", "scripts"])
    cpSync(path.join(ROOT, part), path.join(folder, part), { recursive: true });
  const build = `import fs from "node:fs"; console.log("Building"); fs.cpSync("package.json", "dist/built");`;
  writeFileSync(path.join(folder, "scripts/build.js"), build);

  assert.ok((await pack(folder)).files.some((file) => file.path === "dist/built"));
});
