import { DAY } from "@tarim-agi/rules/time";
import sharp from "sharp";

import { sampleAd } from "#server/testing/samples.js";

import {
  button,
  chooseFiles,
  dialog,
  field,
  fillIn,
  heading,
  link,
  photoFile,
  tab,
  text,
} from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { adCards, continueToPreview, PRODUCT } from "./support/journeys.js";

test("a farmer publishes an ad with two photos, and it is first in the market and in Konya @wide", async ({
  open,
  world,
}) => {
  await (await world.farmer()).ok.post("/ads", sampleAd());
  const farmer = await world.farmer();
  const page = await open("/pazar", { as: farmer });
  await link(page, "İlan ver").click();

  const photos = [
    await photoFile({ width: 4000, height: 3000, colour: "red" }),
    await photoFile({ colour: "blue" }),
  ];
  await chooseFiles(page, button(page, "Fotoğraf ekle"), photos);
  await fillIn(page, { Başlık: "Domates fidesi" });
  await expect(field(page, "Kategori").locator(":checked")).toHaveText("Tohum, Fide ve Fidan");
  await fillIn(page, { Kategori: "Diğer", Başlık: "Domates" });
  await expect(field(page, "Kategori").locator(":checked")).toHaveText("Diğer");
  await fillIn(page, PRODUCT);
  await button(page, "2. fotoğraf").click();
  await button(page, "Kapak yap").click();
  await button(page, "Devam").click();

  await expect(field(page, "İlçe").locator(":checked")).toHaveText("Karatay");
  await fillIn(page, { Fiyat: "1.250,5", "Telefon numaranız": "0532 123 45 67" });
  await expect(text(page, "İlanda görünecek: 1.250,50 ₺ / kg")).toBeVisible();
  await button(page, "Devam").click();
  await button(page, "Yayınla").click();
  await expect(button(page, "İlanı paylaş")).toBeVisible();
  await button(page, "Pazara dön").click();

  await expect(adCards(page)).toHaveText([/Salkım domates1\.250,50 ₺.*Konya \/ Karatay/, /buğday/]);
  await expect(page.getByRole("checkbox", { name: /Favori/ })).toHaveAccessibleName(/buğday/);
  await button(page, "Filtreler").click();
  await fillIn(dialog(page), { İl: "Konya" });
  await button(page, "2 ilanı göster").click();
  await expect(adCards(page).first()).toContainText("Salkım domates");

  const [ad] = await farmer.all("/me/ads");
  const widths = await Promise.all(
    ad.photos.map(async (url) => (await sharp(await farmer.ok.get(url)).metadata()).width),
  );
  expect(widths).toEqual([320, 1600]);
  expect((await farmer.ok.get("/me")).phone).toBe("+905321234567");
  await expect.poll(() => farmer.all("/me/drafts")).toEqual([]);
});

test("a member is not offered publishing @wide", async ({ open, world }) => {
  const page = await open("/pazar", { as: await world.member() });
  await expect(text(page, "Henüz ilan yok")).toBeVisible();
  await expect(link(page, "İlan ver")).toHaveCount(0);
  await page.goto("/ilan-ver");
  await expect(text(page, "Yalnızca çiftçiler ilan verebilir")).toBeVisible();
});

test("bad input is named beside its field, and nothing typed is lost", async ({ open, world }) => {
  const page = await open("/ilan-ver", { as: await world.farmer() });
  await chooseFiles(page, button(page, "Fotoğraf ekle"), [
    { name: "not.jpg", mimeType: "image/jpeg", buffer: Buffer.from("düz metin") },
  ]);
  await expect(text(page, "not.jpg fotoğraf olarak açılamadı")).toBeVisible();
  const photo = await photoFile();
  await chooseFiles(page, button(page, "Fotoğraf ekle"), Array(9).fill(photo));
  await expect(text(page, "En çok 8 fotoğraf")).toBeVisible();
  await expect(text(page, "8 / 8")).toBeVisible();

  await fillIn(page, { ...PRODUCT, Açıklama: "Taze domates" });
  await button(page, "Devam").click();
  await expect(text(page, "En az 20 karakter yazın.")).toBeInViewport();
  await fillIn(page, PRODUCT);
  await continueToPreview(page, { Fiyat: "12,505" });
  await expect(text(page, "Virgülden sonra en çok 2 basamak")).toBeVisible();
  await expect(field(page, "Fiyat")).toHaveValue("12,505");
  await button(page, "Geri").click();
  await expect(field(page, "Başlık")).toHaveValue(PRODUCT.Başlık);
});

test("a failed photo blocks publishing until it is retried", async ({ open, world }) => {
  const farmer = await world.farmer();
  const page = await open("/ilan-ver", { as: farmer });
  await page.route(
    /\/uploads(\?|$)/,
    (route) => route.fulfill({ status: 500, json: { code: "server_error", message: "Sorun oluştu." } }),
    { times: 1 },
  );
  await chooseFiles(page, button(page, "Fotoğraf ekle"), [await photoFile(), await photoFile()]);
  await fillIn(page, PRODUCT);
  await continueToPreview(page);

  await expect(text(page, "Yüklenemeyen fotoğraf var")).toBeVisible();
  await expect(button(page, "Yayınla")).toBeDisabled();
  await button(page, /1\. fotoğraf yüklenemedi/).click();
  await button(dialog(page), /Yeniden dene/).click();
  await button(page, "Yayınla").click();
  await expect(text(page, "İlanınız yayında")).toBeVisible();
  expect((await farmer.all("/me/ads"))[0].photos).toHaveLength(2);
});

test("a publish whose response is lost makes one ad, and leaves no draft", async ({ open, world }) => {
  const farmer = await world.farmer();
  const page = await open("/ilan-ver", { as: farmer });
  await fillIn(page, PRODUCT);
  await continueToPreview(page);
  await page.route("**/ads", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, "Yayınla").click();
  await expect(text(page, "işlem yarım kaldı")).toBeVisible();
  await expect(text(page, "Çevrimdışısınız")).toHaveCount(0);

  await button(page, "Yayınla").dblclick();
  await expect(text(page, "İlanınız yayında")).toBeVisible();
  expect([await farmer.all("/me/ads"), await farmer.all("/me/drafts")]).toMatchObject([
    [{ price: 18.5 }],
    [],
  ]);
});

test("a sold ad leaves the market and stays under My Profile; the sale can be undone @wide", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  await farmer.ok.post("/ads", sampleAd());
  const page = await open("/pazar", { as: farmer });
  await adCards(page).click();
  await button(page, "Sattım").click();
  await expect(text(page, "Bu ürün satıldı.")).toBeInViewport();
  await button(page, "Geri al").click();
  await button(page, "Sattım").click();
  await expect(text(page, "Bu ürün satıldı.")).toBeVisible();

  await page.goBack();
  await expect(text(page, "Henüz ilan yok")).toBeVisible();
  await tab(page, "Profil").click();
  await link(page, "İlanlarım").click();
  await page.getByRole("radio", { name: "Satılan (1)" }).click();
  await expect(adCards(page)).toContainText(/buğday.*Satıldı/);
});

test("a double tap sells one ad, and the toast names it", async ({ open, world }) => {
  const farmer = await world.farmer();
  for (const title of ["Sert buğday", "Beyaz yulaf", "Yemlik arpa"])
    await farmer.ok.post("/ads", sampleAd({ title }));
  // With one ad sold already, no new tab moves the list.
  await farmer.ok.post(`/ads/${(await farmer.ok.post("/ads", sampleAd())).id}/sold`);
  const page = await open("/hesap/ilanlarim", { as: farmer });
  const markSold = button(page, "Sattım");
  // In the page, so that the second tap comes in the very moment when the next row moves up.
  await markSold.first().evaluate((first) => {
    const { x, y, width, height } = first.getBoundingClientRect();
    new MutationObserver((_changes, observer) => {
      if (first.isConnected) return;
      observer.disconnect();
      document.elementFromPoint(x + width / 2, y + height / 2).click();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await markSold.first().click();

  await expect(text(page, "“Yemlik arpa” satıldı olarak işaretlendi.")).toBeVisible();
  await button(page, "Geri al").click();
  await expect(adCards(page)).toHaveCount(3);
  expect(await farmer.ok.get("/me/ads/summary")).toMatchObject({ active: 3, sold: 1 });
});

test("an owner reprices in place, edits, copies and deletes @wide", async ({ open, world }) => {
  const farmer = await world.farmer({ phone: "05321234567" });
  await farmer.ok.post("/ads", sampleAd({ quantity: 1500, photos: [(await farmer.ok.upload()).url] }));
  const page = await open("/hesap/ilanlarim", { as: farmer });
  const choose = async (action) => {
    await button(page, /Diğer işlemler: Ekmeklik/).click();
    await button(dialog(page), action).click();
  };
  await expect(text(page, "90 gün kaldı")).toBeVisible();

  await button(page, "Fiyatı değiştir").click();
  await fillIn(dialog(page), { "Yeni fiyat": "14,25" });
  await button(page, "Kaydet").click();
  await expect(dialog(page)).toContainText("Önceki fiyatınız: 13.500 ₺ / ton");
  await button(page, "Düzelt").click();
  await fillIn(dialog(page), { "Yeni fiyat": "14.250" });
  await button(page, "Kaydet").click();
  await expect(adCards(page)).toContainText("14.250 ₺/ ton(14,25 ₺/kg)");
  // Nothing is pinned to the bottom here, so the toast goes all the way down.
  const note = await text(page, "İlanınız güncellendi.").boundingBox();
  expect(page.viewportSize().height - note.y).toBeLessThan(60);

  await choose("Düzenle");
  await fillIn(page, { Başlık: "Ekmeklik sert buğday" });
  await button(page, "Kaydet").click();
  await expect(adCards(page)).toContainText("Ekmeklik sert buğday");

  await choose("Kopyasını oluştur");
  await fillIn(page, { Başlık: "Makarnalık buğday" });
  await continueToPreview(page, {});
  await button(page, "Yayınla").click();
  await expect(heading(page, "İlanınız yayında")).toBeVisible();
  await button(page, "Geri").click();
  await expect(text(page, "Yayındaki ilanlar: 2 / 50")).toBeVisible();

  await link(page, "Fiyatları güncelle").click();
  await fillIn(page, { "Ekmeklik sert buğday: Fiyat": "15.000", "Makarnalık buğday: Fiyat": "0" });
  await button(page, "2 değişikliği kaydet").click();
  await expect(text(page, "Fiyat sıfırdan büyük olmalı.")).toBeVisible();
  await fillIn(page, { "Makarnalık buğday: Fiyat": "14250" });
  await button(page, "1 değişikliği kaydet").click();
  await expect(adCards(page)).toHaveText([/Makarnalık.*14\.250 ₺/, /Ekmeklik.*15\.000 ₺/]);

  await choose("Sil");
  await button(page, "İlanı sil").click();
  await expect(adCards(page)).toHaveText([/Makarnalık/]);
  expect(await farmer.all("/me/ads")).toMatchObject([
    { price: 14250, quantity: 1500, photos: [expect.any(String)] },
  ]);
});

test("expired ads are renewed one by one, or all at once", async ({ open, world }) => {
  const farmer = await world.farmer();
  for (let count = 0; count < 3; count += 1) await farmer.ok.post("/ads", sampleAd());
  world.travel(91 * DAY);
  const page = await open("/hesap/ilanlarim?durum=dolan", { as: farmer });

  await button(page, "Yeniden yayınla").first().click();
  await expect(adCards(page)).toHaveCount(2);
  await button(page, "Süreleri uzat").click();
  await expect(page.getByRole("radio", { name: "Yayında (3)" })).toBeVisible();
});
