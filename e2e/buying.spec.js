import { KUMLUCA } from "#server/testing/samples.js";

import { button, dialog, drag, heading, link, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { adCards, publish, signIn } from "./support/journeys.js";

/** Notes the addresses that the app asks the system to open, instead of opening them. */
const catchLinks = (page) => page.addInitScript(() => (window.open = (url) => (window.opened = url)));

test("the list loads as it scrolls, and Back returns to the same place @wide", async ({ open, world }) => {
  const farmer = await world.farmer();
  const [first] = await publish(
    farmer,
    ...Array.from({ length: 45 }, (_, index) => ({ title: `Buğday, parti ${index + 1}.` })),
  );
  const page = await open("/pazar");
  const oldest = link(page, "Buğday, parti 1.");
  await expect(async () => {
    await adCards(page).last().scrollIntoViewIfNeeded();
    await expect(oldest).toBeInViewport({ ratio: 0.5, timeout: 500 });
  }).toPass();

  await oldest.hover();
  // Read at the tap: until then the list still swaps far rows for spacers, which moves it by a fraction.
  await oldest.evaluate((card) =>
    card.addEventListener("click", () => (window.tappedAt = card.parentElement.getBoundingClientRect().y)),
  );
  await oldest.click();
  const y = await page.evaluate("tappedAt");
  await expect(heading(page, "Buğday, parti 1.")).toBeVisible();
  await farmer.ok.put(`/ads/${first.id}`, { price: 777 });
  await page.goBack();
  await expect(oldest).toContainText("777 ₺");
  expect((await oldest.evaluate((card) => card.parentElement.getBoundingClientRect())).y).toBeCloseTo(y, 0);
});

test("a visitor follows a shared link, signs in and reaches the seller @wide", async ({ open, world }) => {
  const title = '<b>Taze</b> & "ucuz" $& </script>';
  const [ad] = await publish(await world.farmer({ phone: "05321234567" }), { title });
  const page = await open(`/ilan/${ad.id}`, { prepare: catchLinks });
  await expect(heading(page, title)).toBeVisible();
  await expect(page).toHaveTitle(`${title} · Tarım Ağı`);

  await button(page, "Ara").click();
  await signIn(page, await world.member());
  await expect(dialog(page)).toContainText("0532 123 45 67");
  await button(dialog(page), "Ara").click();
  expect(await page.evaluate("opened")).toBe("tel:+905321234567");
  await button(dialog(page), "Kapat").click();

  await button(page, "WhatsApp").click();
  const chat = new URL(await page.evaluate("opened"));
  expect(chat.origin + chat.pathname).toBe("https://wa.me/905321234567");
  expect(chat.searchParams.get("text")).toContain(title);
  await button(page, "Geri").click();
  await expect(heading(page, "Pazar")).toBeVisible();
});

test("a landline can only be called, and a seller without a phone has no buttons", async ({
  open,
  world,
}) => {
  const [landline] = await publish(await world.farmer({ phone: "0332 123 45 67" }), {});
  const [silent] = await publish(await world.farmer(), {});
  const page = await open(`/ilan/${landline.id}`, { as: await world.member(), prepare: catchLinks });
  await button(page, "Ara").click();
  expect(await page.evaluate("opened")).toBe("tel:+903321234567");
  await expect(button(page, "WhatsApp")).toHaveCount(0);

  await page.goto(`/ilan/${silent.id}`);
  await expect(text(page, "Satıcı telefon numarası paylaşmamış.")).toBeVisible();
  await expect(button(page, "Ara")).toHaveCount(0);
});

test("an ad's page has a gallery, following, sharing and the seller's other ads @wide", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const photos = [(await farmer.ok.upload()).url, (await farmer.ok.upload()).url];
  const [, ad] = await publish(farmer, { title: "Yemlik arpa" }, { photos });
  const page = await open(`/ilan/${ad.id}`, {
    as: await world.member(KUMLUCA),
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await expect(text(page, /^2[56]\d km$/)).toBeVisible();

  await button(page, "1. fotoğrafı büyüt").click();
  await expect(dialog(page)).toBeVisible();
  await page.goBack();
  await expect(dialog(page)).toBeHidden();

  await button(page, "Sonraki fotoğraf").click();
  await button(page, "2. fotoğrafı büyüt").click();
  await expect(text(dialog(page), "2 / 2")).toBeVisible();
  await expect(dialog(page).getByRole("img", { name: "2. fotoğraf" }).last()).toBeInViewport();
  await page.keyboard.press("ArrowLeft");
  await expect(text(dialog(page), "1 / 2")).toBeVisible();

  const photo = dialog(page).getByRole("img", { name: "1. fotoğraf" });
  const scale = async () => (await photo.boundingBox()).width / page.viewportSize().width;
  await expect(button(dialog(page), "Yakınlaştır").first()).toBeVisible();
  await drag(page, [160, 120], [200, 240]);
  await expect.poll(scale).toBeGreaterThan(1.5);
  await drag(page, [330, 30]);
  await expect(text(dialog(page), "1 / 2")).toBeVisible();
  await page.mouse.dblclick(180, 250);
  await expect.poll(scale).toBe(1);
  await page.keyboard.press("Escape");

  await button(page, "Takip et").click();
  await expect(text(page, "2 ilan · 1 takipçi")).toBeVisible();
  await button(page, "Paylaş").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${world.url}/ilan/${ad.id}`);
  await link(page, "Yemlik arpa").click();
  await expect(heading(page, "Yemlik arpa")).toBeVisible();
});

test("a visitor's favourite is kept through sign-in, and shows when it is sold @wide", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const [ad] = await publish(farmer, {});
  const buyer = await world.member();
  const page = await open("/pazar");
  await page.getByRole("checkbox", { name: /Favori/ }).click();
  await expect(text(page, "Favorilerinizi saklamak için")).toBeVisible();
  await signIn(page, buyer);
  await expect(page.getByRole("checkbox", { name: /Favori/ })).toBeChecked();
  await expect.poll(() => buyer.all("/me/favourites")).toHaveLength(1);

  await farmer.ok.post(`/ads/${ad.id}/sold`);
  await page.goto("/hesap/favorilerim");
  await expect(adCards(page)).toContainText("Satıldı");
  await farmer.ok.delete(`/ads/${ad.id}`);
  await adCards(page).click();
  await expect(text(page, "Bu ilan yayında değil.")).toBeVisible();
});

test("a visitor who turns out to own the ad gets no heart on it, and can remove one", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const [ad] = await publish(farmer, {});
  const page = await open("/pazar");
  const heart = page.getByRole("checkbox", { name: /Favori/ });
  await heart.click();
  await signIn(page, farmer);
  await expect(adCards(page)).toBeVisible();
  await expect(heart).toBeHidden();
  expect(await farmer.all("/me/favourites")).toEqual([]);

  await farmer.ok.put(`/me/favourites/${ad.id}`);
  await page.goto("/hesap/favorilerim");
  await heart.click();
  await expect.poll(() => farmer.all("/me/favourites")).toEqual([]);
});

test("pulling the list down refreshes it, and the distances too", async ({ open, world }) => {
  const farmer = await world.farmer();
  await publish(farmer, {});
  const inKonya = { geolocation: { latitude: 37.87, longitude: 32.49 }, permissions: ["geolocation"] };
  const page = await open("/pazar?sirala=yakin", inKonya);
  await expect(adCards(page)).toHaveText([/Karatay.*km/]);
  await publish(farmer, { title: "Yemlik arpa", ...KUMLUCA });
  await page.context().setGeolocation({ latitude: 36.4, longitude: 30.3 });

  const device = await page.context().newCDPSession(page);
  const touch = (type, y) =>
    device.send("Input.dispatchTouchEvent", { type, touchPoints: y ? [{ x: 280, y }] : [] });
  await touch("touchStart", 300);
  for (const y of [340, 400, 460]) await touch("touchMove", y);
  await touch("touchEnd");
  await expect(adCards(page)).toHaveText([/Kumluca/, /Karatay.*2\d\d km/]);
});

test("offline, cached ads open under a banner and following is refused", async ({ open, world }) => {
  await publish(await world.farmer(), {});
  const page = await open("/pazar", { as: await world.member() });
  await expect(adCards(page)).toHaveCount(1);
  await page.context().setOffline(true);

  await expect(text(page, "Çevrimdışısınız. Kayıtlı sayfalar")).toBeVisible();
  await adCards(page).click();
  await expect(button(page, "Takip et")).toHaveCSS("background-color", "rgb(229, 231, 235)");
  await button(page, "Takip et").click();
  await expect(text(page, "Bağlantı gelince yeniden deneyin")).toBeVisible();
  await page.goBack();
  await page.getByRole("radio", { name: "Sebze" }).click();
  await expect(text(page, "Bağlantı yok")).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, "Bu filtrelere uyan ilan yok")).toBeVisible();
});
