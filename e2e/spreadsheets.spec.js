import { readFile } from "node:fs/promises";

import { sampleAd } from "#server/testing/samples.js";
import { DESCRIPTION, fromXlsx, productTable, toXlsx } from "#server/testing/spreadsheets.js";

import { button, chooseFiles, dialog, field, fillIn, heading, link, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { adCards, loseResponse } from "./support/journeys.js";

const fileOf = async (rows) => ({
  name: "liste.xlsx",
  mimeType: "application/octet-stream",
  buffer: await toXlsx(rows),
});

async function publishEach(farmer, titles) {
  const ads = [];
  for (const title of titles.toReversed()) ads.unshift(await farmer.ok.post("/ads", sampleAd({ title })));
  return ads;
}

test("45 products go from a spreadsheet to the market in under ten taps", async ({ open, world }) => {
  const farmer = await world.farmer();
  const table = productTable(45);
  const page = await open("/pazar", { as: farmer });
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => (window.taps += 1), true);
  });

  await tab(page, "Profil").click();
  await link(page, "İlanlarım").click();
  await link(page, "Excel ile yükle").click();
  await chooseFiles(page, button(page, "Dosya seç"), await fileOf(table));
  await expect(page.getByRole("listitem").first()).toContainText(/domates.*10,50 ₺ \/ kg.*Sebze.*Karatay/);
  await button(page, "45 ilanı yayınla").click();
  await expect(text(page, "45 ilan yayınlandı.")).toBeVisible();
  await button(page, "Pazara dön").click();

  await expect(adCards(page).first()).toContainText(table[1][0]);
  expect(await farmer.all("/ads")).toHaveLength(45);
  const inFileChooser = 2;
  expect((await page.evaluate(() => window.taps)) + inFileChooser).toBe(8);
});

test("a downloaded file comes back without undoing a newer price, once, also when the response is lost", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const [barley] = await publishEach(farmer, ["Yemlik arpa", "Sert buğday"]);
  const page = await open("/hesap/excel", { as: farmer });

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, /İlanlarımı indir/).click(),
  ]);
  const table = await fromXlsx(await readFile(await download.path()));
  table[2][2] = 14000;
  table.push([null, "Beyaz yulaf", "dokuz bin", "ton", null, null, DESCRIPTION]);
  await page.route(/\/import/, (route) => route.abort(), { times: 1 });
  await chooseFiles(page, button(page, "Dosya seç"), await fileOf(table));
  await expect(text(page, "Bağlantı koptuğu için")).toBeVisible();
  await expect(text(page, "Çevrimdışısınız")).toHaveCount(0);
  await chooseFiles(page, button(page, "Dosya seç"), await fileOf(table));
  await expect(page.getByRole("listitem").first()).toContainText(
    /4\. satır.*Hatalı.*Fiyat: Sayı anlaşılamadı/,
  );

  table[3][2] = 9000;
  await chooseFiles(page, button(page, "Düzeltilmiş dosyayı seç"), await fileOf(table));
  const save = button(page, "1 ilanı yayınla, 1 ilanı güncelle");
  await expect(save).toBeEnabled();
  await farmer.ok.put(`/ads/${barley.id}`, { price: 15000 });
  await save.click();
  await expect(page.getByRole("radio")).toHaveText([/Kayıtlı olan.*15\.000 ₺/, /Dosyadaki.*13\.500 ₺/]);
  await expect(save).toBeDisabled();
  await page.getByRole("radio").first().click();

  await loseResponse(page, /apply=true/);
  await save.click();
  await expect.poll(() => farmer.all("/me/ads")).toHaveLength(3);
  await save.click();
  await expect(text(page, "1 ilan yayınlandı, 1 ilan güncellendi.")).toBeVisible();
  await button(page, "İlanlarımı gör").click();
  await expect(adCards(page)).toHaveText([/yulaf.*9\.000/, /arpa.*15\.000/, /buğday.*14\.000/]);
});

test("the price list is searched, takes pasted columns and saves quantities @wide", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  await publishEach(farmer, ["Yemlik arpa", "Sert buğday", "Yumuşak buğday"]);
  const page = await open("/hesap/fiyatlarim", {
    as: farmer,
    permissions: ["clipboard-read", "clipboard-write"],
  });

  await field(page, "Sert buğday: Miktar").focus();
  await page.evaluate(() => navigator.clipboard.writeText("40\r\nçok\r\n"));
  await page.keyboard.press("ControlOrMeta+V");
  await expect(field(page, "Yumuşak buğday: Miktar")).toHaveValue("çok");
  await expect(page.getByRole("table")).toHaveCount(page.viewportSize().width > 900 ? 1 : 0);

  await page.getByRole("searchbox").fill("BUGDAY");
  await expect(field(page, "Yemlik arpa: Fiyat")).toHaveCount(0);
  await button(page, "Sütun yapıştır").click();
  await fillIn(dialog(page), { "Kopyaladığınız sütun": "1\n2\n3" });
  await button(page, "Listeye yaz").click();
  await expect(text(page, "3 satır yapıştırdınız, ama yazılacak 2 ilan var.")).toBeVisible();
  await fillIn(dialog(page), { "Kopyaladığınız sütun": "Fiyat\n₺14.000,50\n13.500,00\n" });
  await button(page, "Listeye yaz").click();

  // The refused cell is out of the search's sight, and comes back into it.
  await page.getByRole("searchbox").fill("arpa");
  await expect(field(page, "Sert buğday: Fiyat")).toHaveCount(0);
  await button(page, "3 değişikliği kaydet").click();
  await expect(text(page, "Yalnızca rakam kullanın")).toBeVisible();
  await fillIn(page, { "Yumuşak buğday: Miktar": "1.250" });
  await button(page, "3 değişikliği kaydet").click();
  await expect(heading(page, "Fiyatları güncelle")).toHaveCount(0);
  expect((await farmer.all("/me/ads")).map(({ price, quantity }) => [price, quantity])).toEqual([
    [13500, null],
    [14000.5, 40],
    [13500, 1250],
  ]);
});
