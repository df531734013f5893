import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/lib/browser.js";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.js",
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 60_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    locale: "tr-TR",
    timezoneId: "Europe/Istanbul",
    actionTimeout: 20_000,
    navigationTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  // Every test runs on a phone, and those tagged @wide on a desktop too.
  projects: [
    { name: "phone", use: { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true } },
    { name: "desktop", use: { viewport: { width: 1360, height: 860 } }, grep: /@wide/ },
  ],
});
