import { randomUUID } from "node:crypto";

import { DRAFT_LIMITS } from "@tarim-agi/rules/limits";
import sharp from "sharp";

import { sampleAd } from "#server/testing/samples.js";

import { button, chooseFiles, field, fillIn, link, photoFile, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { continueToPreview, PRODUCT, saveDraft, signIn } from "./support/journeys.js";

const UPLOAD = /\/uploads(\?|$)/;

const savedTitles = async (farmer) =>
  (await farmer.all("/me/drafts")).map(({ content }) => content.title).sort();

test("a draft and its photo survive lost signal and a reload, and open on another device @wide", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const page = await open("/ilan-ver", { as: farmer });
  await expect(field(page, "Başlık")).toBeVisible();
  await page.context().setOffline(true);
  await fillIn(page, PRODUCT);
  await chooseFiles(page, button(page, "Fotoğraf ekle"), [await photoFile()]);
  await expect(button(page, /1\. fotoğraf yüklenemedi/)).toBeVisible();
  await continueToPreview(page);
  await expect(button(page, "Yayınla")).toBeDisabled();

  // The app is closed before the signal is back.
  const address = page.url();
  await page.goto("about:blank");
  await page.context().setOffline(false);
  await page.goto(address);
  await expect(text(page, "18,50 ₺")).toBeVisible();
  await expect.poll(async () => (await farmer.all("/me/drafts"))[0]?.photos).toHaveLength(1);

  const other = await open("/ilan-ver", { as: farmer });
  await button(other, "Devam et").click();
  await expect(field(other, "Başlık")).toHaveValue(PRODUCT.Başlık);
  await continueToPreview(other, {});
  await button(other, "Yayınla").click();
  await expect(text(other, "İlanınız yayında")).toBeVisible();
  expect(await farmer.all("/me/ads")).toMatchObject([{ price: 18.5, photos: [expect.any(String)] }]);
});

test("when two devices change one draft, both versions are kept", async ({ open, world }) => {
  const farmer = await world.farmer();
  const phone = await open("/ilan-ver", { as: farmer });
  await fillIn(phone, { Başlık: "İlk hâli" });
  await expect(text(phone, "Taslak kaydedildi")).toBeVisible();

  const laptop = await open(phone.url(), { as: farmer });
  await expect(field(laptop, "Başlık")).toHaveValue("İlk hâli");
  await fillIn(laptop, { Başlık: "Bilgisayardan" });
  await expect.poll(() => savedTitles(farmer)).toEqual(["Bilgisayardan"]);

  for (const title of ["Telefondan", "Telefondan, yine"]) {
    await fillIn(phone, { Başlık: title });
    await expect.poll(() => savedTitles(farmer)).toEqual(["Bilgisayardan", title]);
  }
  await phone.goto("/hesap/ilanlarim?durum=taslaklar");
  await expect(text(phone, "Bu cihazda az önce değiştirildi")).toBeVisible();
  await expect(text(phone, /Başka bir (telefon|bilgisayar)da az önce değiştirildi/)).toBeVisible();
  await button(phone, "Sil").first().click();
  await button(phone, "Taslağı sil").click();
  await expect.poll(() => savedTitles(farmer)).toEqual(["Bilgisayardan"]);
});

test("an expired sign-in leads to the sign-in form and back to the draft", async ({ open, world }) => {
  const farmer = await world.farmer();
  const page = await open("/ilan-ver", { as: farmer });
  await fillIn(page, PRODUCT);
  await continueToPreview(page);
  await expect(text(page, "Taslak kaydedildi")).toBeVisible();
  // The session ends just as the ad is sent.
  await page.route("**/ads", (route) => farmer.post("/auth/sign-out").then(() => route.continue()), {
    times: 1,
  });
  await button(page, "Yayınla").click();

  await expect(text(page, "Oturumunuz sona erdi. Giriş yapınca")).toBeVisible();
  await signIn(page, farmer);
  await button(page, "Yayınla").click();
  await expect(text(page, "İlanınız yayında")).toBeVisible();
});

test("a reload shows what another device has added to the draft", async ({ open, world }) => {
  const farmer = await world.farmer();
  const page = await open("/ilan-ver", { as: farmer });
  await fillIn(page, { Başlık: "İlk hâli" });
  await expect(text(page, "Taslak kaydedildi")).toBeVisible();
  const [{ id, content, revision }] = await farmer.all("/me/drafts");
  await farmer.ok.put(`/me/drafts/${id}`, {
    kind: "ad",
    content: { ...content, title: "Son hâli" },
    revision,
  });

  await page.reload();
  await expect(field(page, "Başlık")).toHaveValue("Son hâli");
});

test("the browser's Back steps through the editor, and a reload keeps the result in sight", async ({
  open,
  world,
}) => {
  const page = await open("/pazar", { as: await world.farmer() });
  await link(page, "İlan ver").click();
  await fillIn(page, PRODUCT);
  await continueToPreview(page);
  await expect(page).toHaveURL(/adim=3/);
  await page.goBack();
  await expect(field(page, "Fiyat")).toHaveValue("18,5");
  await expect(page).toHaveURL(/adim=2/);
  await page.goBack();
  await expect(field(page, "Başlık")).toHaveValue(PRODUCT.Başlık);
  await expect(page).toHaveURL(/taslak=[\w-]+$/);

  await continueToPreview(page, {});
  await button(page, "Yayınla").click();
  await expect(page).toHaveURL(/ilan-ver\/.+/);
  await page.reload();
  await expect(button(page, "İlanı paylaş")).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL("/pazar");
});

test("photos added offline wait with the draft, keep their order, and upload with no editor open", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const phone = await open("/ilan-ver", { as: farmer });
  await phone.route(UPLOAD, (route) => route.fulfill({ status: 500, json: {} }));
  await fillIn(phone, PRODUCT);
  const widths = [300, 400, 500];
  const files = await Promise.all(widths.map((width) => photoFile({ width, height: 200 })));
  await chooseFiles(phone, button(phone, "Fotoğraf ekle"), files);
  await expect.poll(async () => (await farmer.all("/me/drafts"))[0]?.photoSlots).toHaveLength(3);

  const laptop = await open(phone.url(), { as: farmer });
  await phone.goto("about:blank");
  await continueToPreview(laptop);
  await expect(text(laptop, "3 fotoğraf başka bir cihazınızda bekliyor")).toBeVisible();
  await expect(button(laptop, "Yayınla")).toBeDisabled();

  await phone.unroute(UPLOAD);
  await phone.route(UPLOAD, (route) => route.fulfill({ status: 500, json: {} }), { times: 1 });
  await phone.goto("/pazar");
  await expect.poll(async () => (await farmer.all("/me/drafts"))[0].photos).toHaveLength(2);
  await phone.reload();
  await expect.poll(async () => (await farmer.all("/me/drafts"))[0].photos).toHaveLength(3);

  await laptop.reload();
  await button(laptop, "Yayınla").click();
  await expect(text(laptop, "İlanınız yayında")).toBeVisible();
  const [{ photos }] = await farmer.all("/me/ads");
  const widthOf = async (url) => (await sharp((await farmer.get(url)).body).metadata()).width;
  expect(await Promise.all(photos.map(widthOf))).toEqual(widths);
  expect(await farmer.all("/me/drafts")).toEqual([]);
});

test("a draft that is published elsewhere never replaces its ad, nor the profile's new number", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const page = await open("/ilan-ver", { as: farmer });
  await fillIn(page, PRODUCT);
  await button(page, "Devam").click();
  await fillIn(page, { Fiyat: "18,5", "Telefon numaranız": "0532 111 22 33" });
  await expect(text(page, "Taslak kaydedildi")).toBeVisible();
  const [{ id }] = await farmer.all("/me/drafts");
  const first = await farmer.ok.post("/ads", sampleAd({ id }));
  await farmer.ok.put("/me", { phone: "0533 444 55 66" });

  await fillIn(page, { Fiyat: "25" });
  await expect(text(page, "Sonradan yazdıklarınız yeni bir taslak oldu")).toBeVisible();
  await button(page, "Devam").click();
  await button(page, "Yayınla").click();
  await button(page, "Ayrıca yayınla").click();
  await expect(text(page, "İlanınız yayında")).toBeVisible();
  expect(await farmer.all("/me/ads")).toMatchObject([
    { title: PRODUCT.Başlık, price: 25 },
    { id, title: first.title, price: first.price },
  ]);
  expect((await farmer.ok.get("/me")).phone).toBe("+905334445566");
});

test("the editor takes the district chosen on the way, shows its preview, and stops a suspended user at once", async ({
  open,
  world,
}) => {
  const [member, moderator] = [await world.member(), await world.moderator()];
  const page = await open("/ilan-ver", { as: member });
  await link(page, "Profilimi düzenle").click();
  await page.getByRole("radio", { name: /Çiftçi/ }).click();
  await fillIn(page, { İlçe: "Meram" });
  await button(page, "Kaydet").click();
  await fillIn(page, PRODUCT);
  await button(page, "Devam").click();
  await fillIn(page, { Fiyat: "18,5" });
  await button(page, "Devam").dblclick({ delay: 60 });
  await expect(text(page, "Meram")).toBeVisible();
  await button(page, "Yayınla").click({ trial: true });
  expect(await member.all("/me/ads")).toEqual([]);

  await moderator.ok.post(`/moderation/profiles/${member.id}/suspend`, { reason: "Kapora isteyen ilanlar." });
  await page.goto("/ilan-ver");
  await expect(text(page, "Hesabınız askıya alındı")).toBeVisible();
  await expect(field(page, "Başlık")).toBeHidden();
});

test("a full account says so, and abandoned replies can be found and deleted to make room", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  await saveDraft(farmer, "reply", {
    topicId: randomUUID(),
    body: `Yarım bir yanıt${"\nve devamı".repeat(5)}`,
  });
  for (let count = 1; count < DRAFT_LIMITS.perAccount; count += 1) await saveDraft(farmer, "service", {});
  const page = await open("/ilan-ver", { as: farmer });
  await fillIn(page, { Başlık: "Sığmayan taslak" });
  await expect(text(page, "eski taslakları silin")).toBeVisible();
  const editor = page.url();

  await page.goto("/forum");
  await link(page, "Yarım kalan yazılarınız").click();
  expect(await text(page, "Yarım bir yanıt").evaluate((all) => all.scrollHeight - all.clientHeight)).toBe(0);
  await expect(button(page, "Kopyala")).toBeVisible();
  await button(page, "Sil").click();
  await button(page, "Taslağı sil").click();
  await expect.poll(() => savedTitles(farmer)).toContain("Sığmayan taslak");
  await page.goto(editor);
  await expect(text(page, "Taslak kaydedildi")).toBeVisible();
});
