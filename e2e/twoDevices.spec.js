import { sampleService } from "#server/testing/experts.js";
import { place, sampleAd } from "#server/testing/samples.js";

import { button, dialog, fillIn, link, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { adCards, loseResponse } from "./support/journeys.js";

// The page is one device, and the API client the same account on another.

const version = (page, name) => dialog(page).getByRole("group", { name });

async function publishEach(farmer, titles, changes) {
  const ads = [];
  for (const title of titles) ads.push(await farmer.ok.post("/ads", sampleAd({ title, ...changes })));
  return ads;
}

test("the profile and the switches save only what was changed here, and a conflict is asked about", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const page = await open("/hesap", { as: farmer });
  const me = () => farmer.ok.get("/me");
  async function edit(here, elsewhere) {
    await link(page, "Profili düzenle").click();
    await fillIn(page, here);
    await farmer.ok.put("/me", elsewhere);
    await button(page, "Kaydet").click();
  }

  const moved = { displayName: "Yeni Çiftlik", phone: "+905321234567", ...place(7, "Kumluca") };
  await edit({ "İşletme tanıtımı": "Sera domatesi." }, moved);
  await expect.poll(me).toMatchObject({ ...moved, description: "Sera domatesi." });

  await edit({ Telefon: "0533 000 11 22", "İşletme tanıtımı": "Biber." }, { phone: "0544 999 88 77" });
  await expect(version(page, "Buradaki")).toContainText("533 000 11 22");
  await expect(version(page, "Kayıtlı olan")).toContainText("544 999 88 77");
  await button(dialog(page), "Kapat").click();
  await expect(text(page, "başka bir yerde değiştirildiği için kaydedilmedi")).toBeVisible();
  await button(page, "Kaydet").click();
  await button(page, "Kayıtlı olan kalsın").click();
  await expect.poll(me).toMatchObject({ phone: "+905449998877", description: "Biber." });

  await edit({ İlçe: "Serik" }, place(42, "Çumra"));
  await expect(version(page, "Kayıtlı olan")).toContainText("Konya / Çumra");
  await button(page, "Buradakini kaydet").click();
  await expect.poll(me).toMatchObject(place(7, "Serik"));

  // The screen's own read of the profile arrives after the switch's save.
  const slowRead = new Promise((resolve) => {
    page.route("**/me", async (route) => resolve([route, await route.fetch()]), { times: 1 });
  });
  await link(page, "Bildirim ayarları").click();
  const [route, response] = await slowRead;
  const switches = page.getByRole("switch");
  await expect(switches.first()).toBeChecked();
  await farmer.ok.put("/me", { mutedPushes: ["ad_expiring"] });
  await switches.first().click();
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(2);
  await route.fulfill({ response });
  expect((await me()).mutedPushes).toHaveLength(2);
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(2);

  await farmer.ok.put("/me", { mutedPushes: [] });
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(0);
});

test("prices are saved all or none, and the last typed one wins after a lost response", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const [barley, wheat, oats] = await publishEach(farmer, ["Yemlik arpa", "Sert buğday", "Beyaz yulaf"], {
    price: 10,
  });
  const prices = async () => (await farmer.all("/me/ads")).map(({ price }) => price).reverse();
  const priceOf = ({ title }) => `${title}: Fiyat`;
  const page = await open("/hesap/ilanlarim", { as: farmer });

  await link(page, "Fiyatları güncelle").click();
  await fillIn(page, { [priceOf(barley)]: "11", [priceOf(wheat)]: "12", [priceOf(oats)]: "13" });
  await farmer.ok.delete(`/ads/${oats.id}`);
  await button(page, "3 değişikliği kaydet").click();
  await expect(text(page, "İlanlardan biri silindiği için")).toBeVisible();
  expect(await prices()).toEqual([10, 10]);

  await loseResponse(page, "**/me/ads/prices");
  await button(page, "2 değişikliği kaydet").click();
  await expect(text(page, "Bağlantı koptuğu için")).toBeVisible();
  await expect(text(page, "Çevrimdışısınız")).toHaveCount(0);
  await fillIn(page, { [priceOf(barley)]: "10", [priceOf(wheat)]: "14" });
  await button(page, "1 değişikliği kaydet").click();
  await expect(adCards(page)).toHaveText([/14 ₺/, /10 ₺/]);
  expect(await prices()).toEqual([10, 14]);

  await button(page, "Fiyatı değiştir").first().click();
  await fillIn(page, { "Yeni fiyat": "15" });
  await farmer.ok.put(`/ads/${wheat.id}`, { price: 16 });
  await button(page, "Kaydet").click();
  await expect(version(page, "Kayıtlı olan")).toContainText("16 ₺");
  await button(page, "Buradakini kaydet").click();
  await expect(adCards(page)).toHaveText([/15 ₺/, /10 ₺/]);

  await link(page, "Fiyatları güncelle").click();
  await fillIn(page, { [priceOf(barley)]: "9", [priceOf(wheat)]: "17" });
  await farmer.ok.put(`/ads/${wheat.id}`, { unit: "sack", price: 400 });
  await button(page, "2 değişikliği kaydet").click();
  await expect(text(page, "birimi başka bir yerde değiştirilmiş")).toBeVisible();
  await button(page, "1 değişikliği kaydet").click();
  await expect(adCards(page)).toHaveText([/400 ₺/, /9 ₺/]);
});

test("lists refresh when they come back into view", async ({ open, world }) => {
  const [farmer, expert, buyer] = await Promise.all([world.farmer(), world.expert(), world.member()]);
  const [sold, deleted, kept] = await publishEach(farmer, ["Yemlik arpa", "Sert buğday", "Beyaz yulaf"]);
  const service = await expert.ok.post("/services", sampleService());
  const page = await open("/uzmanlar", { as: buyer });
  await expect(text(page, service.title)).toBeVisible();
  await tab(page, "Pazar").click();
  await expect(adCards(page)).toHaveCount(3);

  await expert.ok.post(`/services/${service.id}/pause`);
  await tab(page, "Uzmanlar").click();
  await expect(text(page, service.title)).toHaveCount(0);

  await farmer.ok.post(`/ads/${sold.id}/sold`);
  await farmer.ok.delete(`/ads/${deleted.id}`);
  await farmer.ok.put(`/ads/${kept.id}`, { title: "Siyah yulaf", ...place(7, "Kumluca") });
  await buyer.ok.put(`/me/favourites/${kept.id}`);
  await tab(page, "Pazar").click();
  await expect(adCards(page)).toHaveText([/Siyah yulaf.*Kumluca/]);
  await expect(page.getByRole("checkbox", { name: /Siyah yulaf/ })).toBeChecked();

  await page.goto(`/hizmet/${service.id}`);
  await button(page, "Uzmanlara git").click();
  await expect(page).toHaveURL("/uzmanlar");
  await page.goto(`/konu/${service.id}`);
  await button(page, "Foruma git").click();
  await expect(page).toHaveURL("/forum");
});

test("what one screen learns shows on the others, also offline", async ({ open, world }) => {
  const [farmer, buyer] = await Promise.all([world.farmer({ phone: "0532 123 45 67" }), world.member()]);
  const photos = [(await farmer.ok.upload()).url];
  const [sold, liked] = await publishEach(farmer, ["Yemlik arpa", "Sert buğday"], { photos });
  const page = await open("/pazar", { as: buyer });
  await page.route(`**${photos[0]}`, (route) => route.abort());
  await link(page, sold.title).click();
  await expect(button(page, "Ara")).toBeVisible();
  await page.goBack();
  await tab(page, "Profil").click();

  for (const { id } of [sold, liked]) await buyer.ok.put(`/me/favourites/${id}`);
  await farmer.ok.post(`/ads/${sold.id}/sold`);
  await link(page, "Favori").click();
  await expect(adCards(page).filter({ visible: true })).toHaveCount(2);

  await page.context().setOffline(true);
  await link(page, sold.title).click();
  await expect(text(page, "Bu ürün satıldı")).toBeVisible();
  await expect(button(page, "Ara")).toHaveCount(0);
  const brokenImages = (images) => images.filter((image) => image.complete && !image.naturalWidth).length;
  await expect.poll(() => page.locator("img:visible").evaluateAll(brokenImages)).toBe(0);

  await page.goBack();
  await page.goBack();
  await tab(page, "Pazar").click();
  await expect(adCards(page).filter({ visible: true })).toHaveText([/Sert buğday/]);
  await expect(page.getByRole("checkbox", { name: /Sert buğday/ })).toBeChecked();
});
