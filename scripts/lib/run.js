import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

// These scripts run on a fresh clone, so what they import at the top is Node's own.

export const ROOT = path.join(import.meta.dirname, "../..");
export const APP = path.join(ROOT, "app");

export const announce = (step) => console.log(`\n▸ ${step}`);

/** Where the PATH first has one of these programs, if anywhere. */
export function onPath(...names) {
  const folders = process.env.PATH.split(path.delimiter);
  return folders.flatMap((folder) => names.map((name) => path.join(folder, name))).find(existsSync);
}

/** Runs a program with its output shown, and throws if it fails. */
export function run(program, words, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(program, words, {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
    // npm and npx are batch files there.
    shell: process.platform === "win32",
  });
  if (status !== 0) throw error ?? new Error(`${program} ${words.join(" ")} failed`);
}

/** Expo neither reports usage nor asks its servers for anything. */
export const EXPO_ENV = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Babel makes so much short-lived garbage that more room for it saves a seventh of the work.
  NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ""}`,
};
