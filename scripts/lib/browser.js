import { existsSync } from "node:fs";
import path from "node:path";

function onPath(...names) {
  const folders = process.env.PATH.split(path.delimiter);
  return folders.flatMap((folder) => names.map((name) => path.join(folder, name))).find(existsSync);
}

/** The CHROMIUM setting, or a Chromium on the PATH. Without either, Playwright's own is used. */
export const findChromium = () =>
  // The headless shell takes a third less work than the whole browser.
  process.env.CHROMIUM ?? onPath("chromium-headless-shell", "chromium", "chromium-browser", "google-chrome");

export const findFirefox = () => onPath("firefox-esr", "firefox");

export const findWebKitDriver = () => onPath("xvfb-run") && onPath("WebKitWebDriver");
