import { sampleAd } from "#server/testing/samples.js";

import { button, dialog, field, fillIn, link, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { adCards, continueToPreview } from "./support/journeys.js";

const ABOUT = "Yerinde görülebilir, hemen teslim edilir.";
const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const chosen = (page, label) => field(page, label).locator(":checked");

async function describe(page, title, product) {
  await fillIn(page, { Başlık: title, Açıklama: ABOUT });
  await expect(text(page, `Ürün: ${product}`)).toBeVisible();
}

test("the ordinary ad takes seven taps, also for heifers", async ({ open, world }) => {
  const page = await open("/pazar", { as: await world.farmer({ phone: "05321234567" }) });
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener("pointerdown", () => (window.taps += 1), true);
  });
  const type = async (label, typed) => {
    await field(page, label).click();
    await page.keyboard.insertText(typed);
  };

  await link(page, "İlan ver").click();
  await type("Başlık", "12 adet gebe düve");
  await type("Açıklama", ABOUT);
  await expect(chosen(page, "Kategori")).toHaveText("Büyükbaş ve Küçükbaş");
  await button(page, "Devam").click();
  await type("Fiyat", "135 bin");
  await button(page, "Devam").click();
  await button(page, "Yayınla").click();

  await expect(adCards(page)).toContainText("135.000 ₺/ baş");
  expect(await page.evaluate(() => window.taps)).toBe(7);
  await adCards(page).click();
  await expect(text(page, "90 gün kaldı")).toBeVisible();
  const drawing = page.locator('img[src="/pictures/duve.png"]').filter({ visible: true });
  await expect(drawing).toHaveJSProperty("naturalWidth", 320);
});

test("hives, oil, eggs, seedlings, a tractor and a field to let each read rightly", async ({
  open,
  world,
}) => {
  const page = await open("/ilan-ver", { as: await world.farmer({ phone: "05321234567" }) });
  for (const [title, product, typed, reads] of [
    ["Arılı kovan, sekiz çerçeve", "Arı", { Fiyat: "4500" }, "4.500 ₺/ kovan"],
    [
      "Zeytinyağı, 17 litrelik teneke",
      "Zeytinyağı",
      { Fiyat: "4250" },
      "4.250 ₺/ 17 litrelik teneke(250 ₺/litre)",
    ],
    [
      "Köy yumurtası",
      "Yumurta",
      { "Bir koli ne kadar?": "30", Fiyat: "180" },
      "180 ₺/ 30 adetlik koli(6 ₺/adet)",
    ],
    ["Aşılı domates fidesi", "Domates fidesi", { Fiyat: "7,5" }, "7,50 ₺/ adet"],
    ["İkinci el traktör", "Traktör", { Fiyat: "685.000" }, "685.000 ₺Konya"],
    ["Kiralık sulu tarla", "Tarla", { "Yıllık kira": "3500" }, "Yıllık kira3.500 ₺/ dekar"],
  ]) {
    await describe(page, title, product);
    await continueToPreview(page, typed);
    await button(page, "Yayınla").click();
    await expect(adCards(page)).toContainText(reads);
    await button(page, "Bir ilan daha ver").click();
  }
});

test("the going price is shown, slips are asked about, and a copy follows its new title", async ({
  open,
  world,
}) => {
  const tomatoes = { title: "Salkım domates", categoryId: 3, unit: "kg" };
  for (const price of [18, 20, 22]) {
    const seller = await world.farmer();
    for (let count = 0; count < 2; count += 1) await seller.ok.post("/ads", sampleAd({ ...tomatoes, price }));
  }
  const farmer = await world.farmer({ phone: "05321234567" });
  const page = await open("/ilan-ver", { as: farmer });

  await fillIn(page, { Başlık: "Bu yılın mahsulü", Açıklama: ABOUT });
  await button(page, "Seç").click();
  await fillIn(dialog(page), { "Ürün adı": "doma" });
  await radio(page, "Domates Sebze").click();
  await expect(chosen(page, "Kategori")).toHaveText("Sebze");
  await button(page, "Devam").click();
  await expect(text(page, "ilanlarda kilosu genelde 19–21 ₺")).toBeVisible();
  await button(page, "Satış koşulu ekle").click();
  await page.getByRole("checkbox", { name: "Organik" }).click();
  await field(page, "Hazır olacağı gün").selectOption({ index: 3 });
  await fillIn(page, { Fiyat: "1850", "En az sipariş": "50", "Ayın kaçı": "15" });
  await button(page, "Devam").click();
  await button(page, "Yayınla").click();
  await expect(dialog(page)).toContainText(/1\.850 ₺ \/ kg.*genelde 20 ₺\/kg/s);
  await button(page, "Düzelt").click();

  await button(page, "Diğer birimler").click();
  await radio(page, "demet").click();
  await fillIn(page, { Fiyat: "18,50" });
  await button(page, "Devam").click();
  await button(page, "Yayınla").click();
  await expect(dialog(page)).toContainText("Domates genelde kg ile satılır.");
  await button(page, "Evet, doğru").click();
  await expect(text(page, "İlanınız yayında")).toBeVisible();

  const [ad] = await farmer.all("/me/ads");
  expect(ad).toMatchObject({ productId: "domates", unit: "bunch", price: 18.5 });
  await farmer.ok.put(`/ads/${ad.id}`, { price: 19 });
  await page.goto(`/ilan/${ad.id}`);
  await expect(page.getByRole("main")).toContainText(
    /Fiyat az önce güncellendi.*Organik \(satıcı beyanı\).*En az sipariş50 demet.*Hazır olacağı gün15 /,
  );

  await page.goto(`/ilan-ver?kopya=${ad.id}`);
  await expect(text(page, "Ürün: Domates")).toBeVisible();
  await describe(page, "Damızlık düve", "Düve");
  await expect(chosen(page, "Kategori")).toHaveText("Büyükbaş ve Küçükbaş");
  await button(page, "Devam").click();
  await expect(radio(page, "baş")).toBeChecked();
});

test("a seller without a number is told until they add one or decline, and sees who looked as totals", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer({ login: "0532 123 45 67" });
  const { id } = await farmer.ok.post("/ads", sampleAd());
  const page = await open("/ilan-ver", { as: farmer });
  await describe(page, "Salkım domates", "Domates");
  await button(page, "Devam").click();
  await expect(button(page, "Giriş numaramı kullan")).toBeInViewport();

  await page.goto("/hesap/ilanlarim");
  await button(page, /532 123 45 67 görünsün/).click();
  await expect(text(page, "Alıcılar size ulaşamıyor")).toHaveCount(0);

  const buyer = await open(`/ilan/${id}`, { as: await world.member() });
  const counted = buyer.waitForResponse(/\/contacts$/);
  await expect(text(buyer, /\d takipçi/)).toBeVisible();
  await button(buyer, "Ara").click();
  await counted;

  await farmer.ok.put("/me", { phone: null });
  await page.reload();
  await expect(page.getByRole("main")).toContainText(/1 bakan.*1 arayan\/yazan.*0 favori/);
  await button(page, "İstemiyorum").click();
  await expect(text(page, "Alıcılar size ulaşamıyor")).toHaveCount(0);
  expect(await farmer.ok.get("/me")).toMatchObject({ phone: null, declinesPhone: true });
});
