import { randomUUID } from "node:crypto";

import { DRAFT_LIMITS } from "@tarim-agi/rules/limits";

import { sampleAd } from "#server/testing/samples.js";

import { button, chooseFiles, field, fillIn, link, photoFile, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { continueToPreview, PRODUCT, signIn } from "./support/journeys.js";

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
  await expect(link(phone, "Devam et")).toHaveCount(2);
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

const saveDraft = (user, kind, content, id = randomUUID()) =>
  user.ok.put(`/me/drafts/${id}`, { kind, content });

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

test("a draft can still be published when the ad that it made, or edits, has been deleted", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const { id } = await farmer.ok.post("/ads", sampleAd());
  await saveDraft(farmer, "ad", {}, id);
  await farmer.ok.delete(`/ads/${id}`);

  const page = await open(`/ilan-ver?taslak=${id}`, { as: farmer });
  await fillIn(page, PRODUCT);
  await continueToPreview(page);
  await button(page, "Yayınla").click();
  await expect(text(page, "İlanınız yayında")).toBeVisible();
  const ads = await farmer.all("/me/ads");
  expect(ads).toMatchObject([{ title: PRODUCT.Başlık }]);

  await page.goto(`/ilan-ver?duzenle=${ads[0].id}`);
  await fillIn(page, { Başlık: "Pembe domates" });
  await expect(page).toHaveURL(/taslak=/);
  await expect(text(page, "Taslak kaydedildi")).toBeVisible();
  const resumed = await open(page.url(), { as: farmer });
  await expect(field(resumed, "Başlık")).toHaveValue("Pembe domates");
  await expect(button(resumed, "Kaydet")).toBeHidden();

  await farmer.ok.delete(`/ads/${ads[0].id}`);
  await button(page, "Kaydet").click();
  await expect(text(page, "Düzenlediğiniz ilan silinmiş")).toBeVisible();
  await page.reload();
  await expect(text(page, "Düzenlediğiniz ilan silinmiş")).toBeVisible();
  await continueToPreview(page, {});
  await button(page, "Yayınla").click();
  await expect(text(page, "İlanınız yayında")).toBeVisible();
  expect(await farmer.all("/me/ads")).toMatchObject([{ title: "Pembe domates" }]);
});

test("a full account says so, and abandoned replies can be found and deleted to make room", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  await saveDraft(farmer, "reply", { topicId: randomUUID(), body: "Yarım bir yanıt" });
  for (let count = 1; count < DRAFT_LIMITS.perAccount; count += 1) await saveDraft(farmer, "service", {});
  const page = await open("/ilan-ver", { as: farmer });
  await fillIn(page, { Başlık: "Sığmayan taslak" });
  await expect(text(page, "eski taslakları silin")).toBeVisible();
  const editor = page.url();

  await page.goto("/forum");
  await link(page, "Yarım kalan yazılarınız").click();
  await expect(text(page, "Yarım bir yanıt")).toBeVisible();
  await button(page, "Sil").click();
  await button(page, "Taslağı sil").click();
  await expect.poll(() => savedTitles(farmer)).toContain("Sığmayan taslak");
  await page.goto(editor);
  await expect(text(page, "Taslak kaydedildi")).toBeVisible();
});
