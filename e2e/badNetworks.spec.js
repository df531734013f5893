import { sampleAd } from "#server/testing/samples.js";

import { button, chooseFiles, fillIn, photoFile, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { adCards, continueToPreview, PRODUCT } from "./support/journeys.js";

const UPLOAD = /\/uploads(\?|$)/;

/** Reaches the market from another tab, since its own address arrives with the ads in it. */
async function enterMarket(page) {
  await page.goto("/forum");
  await tab(page, "Pazar").click();
}

async function publishAndExpectOnePhotoAd(page, farmer) {
  await button(page, "Yayınla").click();
  await expect(text(page, "İlanınız yayında")).toBeVisible();
  expect(await farmer.all("/me/ads")).toMatchObject([
    { title: PRODUCT.Başlık, photos: [expect.any(String)] },
  ]);
}

test("an answer that never comes ends after 15 seconds, with a retry that works", async ({ open, world }) => {
  await (await world.farmer()).ok.post("/ads", sampleAd());
  const page = await open("/forum");
  await page.route(/\/ads(\?|$)/, () => {}, { times: 1 });
  await tab(page, "Pazar").click();

  await expect(page.getByRole("progressbar", { name: "Yükleniyor" })).toBeVisible();
  await expect(text(page, "Sunucu zamanında yanıt vermedi")).toBeVisible({ timeout: 40_000 });
  await button(page, "Yeniden dene").click();
  await expect(adCards(page)).toHaveCount(1);
});

test("signal lost during an upload: the photo goes up by itself when it is back", async ({ open, world }) => {
  const farmer = await world.farmer();
  const page = await open("/ilan-ver", { as: farmer });
  await fillIn(page, PRODUCT);
  await page.route(
    UPLOAD,
    (route) =>
      page
        .context()
        .setOffline(true)
        .then(() => route.abort()),
    { times: 1 },
  );
  await chooseFiles(page, button(page, "Fotoğraf ekle"), [await photoFile()]);
  await expect(button(page, /1\. fotoğraf yüklenemedi/)).toBeVisible();
  await continueToPreview(page);

  await page.context().setOffline(false);
  await publishAndExpectOnePhotoAd(page, farmer);
});

test("while the server restarts the app says so, keeps the form and carries on", async ({ open, world }) => {
  const farmer = await world.farmer();
  const page = await open("/ilan-ver", { as: farmer });
  await fillIn(page, PRODUCT);

  const { server } = world.app;
  server.close();
  server.closeAllConnections();
  await chooseFiles(page, button(page, "Fotoğraf ekle"), [await photoFile()]);
  await continueToPreview(page);
  await expect(text(page, "Çevrimdışısınız. Kayıtlı")).toBeVisible();
  await expect(button(page, "Yayınla")).toBeDisabled();

  server.listen(new URL(world.url).port, "127.0.0.1");
  await publishAndExpectOnePhotoAd(page, farmer);
});

test("on a full device the cache gives way to a draft, and publishing works even without room", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const page = await open("/ilan-ver", { as: farmer });
  const fillDevice = () =>
    page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          localStorage.filler = (localStorage.filler ?? "") + "x".repeat(size);
        } catch {
          // Too much: half of it may still fit.
        }
      }
    });
  await page.waitForFunction(() => localStorage.cache?.includes("counts"));
  await page.context().setOffline(true);

  await fillDevice();
  await fillIn(page, { Başlık: PRODUCT.Başlık });
  await expect(text(page, "Taslak bu cihaza kaydedildi")).toBeVisible();
  await page.evaluate(() => localStorage.removeItem("cache"));
  await fillDevice();
  await fillIn(page, { ...PRODUCT, Açıklama: PRODUCT.Açıklama.repeat(50) });
  await expect(text(page, "Cihazınızda yer yok")).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, "Taslak kaydedildi")).toBeVisible();
  await chooseFiles(page, button(page, "Fotoğraf ekle"), [await photoFile()]);
  await continueToPreview(page);
  await publishAndExpectOnePhotoAd(page, farmer);
});

test("what an ad's page learns reaches the list: a new price, and that the ad is gone", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const { id } = await farmer.ok.post("/ads", sampleAd());
  const page = await open("/pazar");
  await expect(adCards(page)).toHaveCount(1);

  // The list's own refresh never arrives.
  await page.route(/\/ads(\?|$)/, () => {});
  await farmer.ok.put(`/ads/${id}`, { price: 777 });
  await adCards(page).click();
  await expect(text(page, "777 ₺")).toBeVisible();
  await page.goBack();
  await expect(adCards(page)).toHaveText([/777 ₺/]);

  await farmer.ok.delete(`/ads/${id}`);
  await adCards(page).click();
  await button(page, "Pazara git").click();
  await expect(text(page, "Henüz ilan yok")).toBeVisible();
});

test("the ads that came with a page are kept, but not shown by another release", async ({ open, world }) => {
  await (await world.farmer()).ok.post("/ads", sampleAd());
  const page = await open("/pazar");
  await page.waitForFunction(() => localStorage.cache?.includes("pages"));
  await page.route(/\/ads(\?|$)/, () => {});
  await enterMarket(page);
  await expect(adCards(page)).toHaveCount(1);

  // Earlier releases named themselves otherwise, or not at all.
  await page.addInitScript(() => {
    localStorage.cache = JSON.stringify({ ...JSON.parse(localStorage.cache), buster: "" });
  });
  const summary = page.waitForResponse(/summary/);
  await enterMarket(page);
  await summary;
  await expect(page.getByRole("progressbar", { name: "Yükleniyor" })).toBeVisible();
});
