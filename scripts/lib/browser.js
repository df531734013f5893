import { onPath } from "./run.js";

/** The CHROMIUM setting, or a Chromium on the PATH. Without either, Playwright's own is used. */
export const findChromium = () =>
  // The headless shell takes a third less work than the whole browser.
  process.env.CHROMIUM ?? onPath("chromium-headless-shell", "chromium", "chromium-browser", "google-chrome");

export const findFirefox = () => onPath("firefox-esr", "firefox");

export const findWebKitDriver = () => onPath("xvfb-run") && onPath("WebKitWebDriver");
