import { cp, mkdtemp, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { BUILT_WEB_APP } from "#server/pages/webApp.js";
import { sampleAd } from "#server/testing/samples.js";

import { button, field, fillIn, heading, link, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { adCards } from "./support/journeys.js";

const KIB = 1024;

/** Collects `{ url, bytes }` for what really crosses the network. */
function meter(transfers) {
  return async (page) => {
    const browser = await page.context().newCDPSession(page);
    const urls = new Map();
    browser.on("Network.requestWillBeSent", ({ requestId, request }) => urls.set(requestId, request.url));
    browser.on(
      "Network.loadingFinished",
      ({ requestId, encodedDataLength: bytes }) =>
        bytes > 0 && transfers.push({ url: urls.get(requestId), bytes }),
    );
    await browser.send("Network.enable");
  };
}

const sizeOf = (transfers) => transfers.reduce((sum, { bytes }) => sum + bytes, 0) / KIB;
const isInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

for (const [address, firstScreen] of [
  ["/pazar", (page) => adCards(page).first()],
  ["/", (page) => field(page, "Şifre")],
]) {
  test(`a first visit to ${address} stays within its budget`, async ({ open, world }) => {
    const farmer = await world.farmer();
    for (let count = 0; count < 20; count += 1) await farmer.ok.post("/ads", sampleAd());
    const transfers = [];
    const page = await open(address, { prepare: meter(transfers) });
    await expect(firstScreen(page)).toBeVisible();
    await page.evaluate(() => document.fonts.ready);

    const firstScripts = await page
      .locator("script[defer]")
      .evaluateAll((scripts) => scripts.map(({ src }) => src));
    const script = sizeOf(transfers.filter(({ url }) => firstScripts.includes(url)));
    console.log(
      `${address}: ${Math.round(sizeOf(transfers))} KiB, of which the first script is ${Math.round(script)}`,
    );
    expect(script).toBeGreaterThan(100);
    expect(script).toBeLessThanOrEqual(300);
    expect(sizeOf(transfers)).toBeLessThanOrEqual(400);
  });
}

test("a second visit fetches only data, and the app opens with no network", async ({ open, world }) => {
  const farmer = await world.farmer();
  await farmer.ok.post("/ads", sampleAd());
  const transfers = [];
  const page = await open("/pazar", { as: farmer, serviceWorkers: "allow", prepare: meter(transfers) });
  await isInstalled(page);
  const { installabilityErrors } = await (
    await page.context().newCDPSession(page)
  ).send("Page.getInstallabilityErrors");
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

  transfers.length = 0;
  await page.reload();
  await link(page, "İlan ver").click();
  await fillIn(page, { Başlık: "Tarlada yazılan" });
  await expect(text(page, /^Taslak .*kaydedildi$/)).toBeVisible();
  expect(transfers.filter(({ url }) => /\.(js|css|woff2)$/.test(url))).toEqual([]);
  await page.waitForFunction(() => localStorage.cache?.includes("Ekmeklik buğday"));

  await page.context().setOffline(true);
  await page.reload();
  await expect(field(page, "Başlık")).toHaveValue("Tarlada yazılan");
  await page.goto("/pazar");
  await expect(text(page, "Çevrimdışısınız")).toBeVisible();
  await expect(adCards(page)).toHaveCount(1);

  const kept = await page.evaluate(async () =>
    (await (await caches.open((await caches.keys())[0])).keys()).map(({ url }) => new URL(url).pathname),
  );
  expect(kept.filter((file) => !/^\/(index\.html|favicon\.svg|fonts\/|_expo\/)/.test(file))).toEqual([]);
});

test.describe("when the host installs a new release", () => {
  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async worldOptions({}, use) {
      const webApp = await mkdtemp(path.join(tmpdir(), "tarim-agi-release-"));
      await cp(BUILT_WEB_APP, webApp, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
      await use({ webApp });
      await rm(webApp, { recursive: true });
    },
  });

  /** Gives every script a new name and the market a new title, as a build of other code would. */
  async function release(folder) {
    const renamed = (content) => content.replace(/-[0-9a-f]{4}([0-9a-f]{28}\.js)/g, "-0000$1");
    for (const name of (await readdir(folder, { recursive: true })).filter((file) =>
      /\.(js|html)$/.test(file),
    )) {
      const file = path.join(folder, name);
      await writeFile(
        file,
        renamed(await readFile(file, "utf8"))
          .replace('"Pazar"', '"Yeni pazar"')
          .replace(/(index\.html",revision:")/, "$1new"),
      );
      await rename(file, renamed(file));
    }
  }

  test("an open page that needs a file of the old one moves to the new one", async ({
    open,
    worldOptions,
  }) => {
    const page = await open("/pazar", {
      prepare: (fresh) =>
        fresh.route(
          /deferredScreens/,
          async (route) => {
            await release(worldOptions.webApp);
            await route.continue();
          },
          { times: 1 },
        ),
    });
    await tab(page, "Profil").click();
    await expect(tab(page, "Yeni pazar")).toBeVisible();
    await expect(button(page, /Tema/)).toBeVisible();
  });

  test("an installed app takes it over at its next start", async ({ open, worldOptions }) => {
    const page = await open("/pazar", { serviceWorkers: "allow" });
    await isInstalled(page);
    await release(worldOptions.webApp);
    await page.evaluate(async () => {
      const replaced = new Promise((resolve) =>
        navigator.serviceWorker.addEventListener("controllerchange", resolve),
      );
      await (await navigator.serviceWorker.ready).update();
      await replaced;
    });

    await tab(page, "Profil").click();
    await expect(button(page, /Tema/)).toBeVisible();
    await page.goto("/pazar");
    await expect(heading(page, "Yeni pazar")).toBeVisible();
  });
});
