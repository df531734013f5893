import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell takes a third less work than the whole browser.
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** The CHROMIUM setting, or a Chromium on the PATH. Without either, Playwright's own is used. */
export function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  return process.env.CHROMIUM ?? onPath.find((file) => existsSync(file));
}
