import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";
import { promisify } from "node:util";

import { EXPO_ENV, ROOT } from "../lib/run.js";

export const SERVER = new URL("https://pazar.example.org");

/** A folder that is removed when the tests of the calling suite end. */
export function temporaryFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), "tarim-agi-phones-"));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Runs one of Expo's commands, offline and ignoring the host's own app/.env. Returns its output. */
export async function expo(words, { cwd, program = "cli", address = SERVER.origin }) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(ROOT, "node_modules/expo/bin", program), ...words],
    { cwd, env: { ...process.env, ...EXPO_ENV, EXPO_NO_DOTENV: "1", EXPO_PUBLIC_SERVER_URL: address } },
  );
  return stdout;
}
