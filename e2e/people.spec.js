import { grantBadge, sampleService } from "#server/testing/experts.js";
import { KUMLUCA, sampleAd } from "#server/testing/samples.js";

import { button, dialog, field, fillIn, heading, link, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { adCards, signIn } from "./support/journeys.js";

const personRows = (page) => page.getByRole("main").locator('a[href^="/profil/"]');

test("a business page shows what its owner filled in, and a visitor signs in to follow @wide", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer({
    displayName: "Kumluca Serası",
    description: "Yıl boyu sebze yetiştiriyoruz.",
    website: "www.sera.example",
    phone: "0532 111 22 33",
    ...KUMLUCA,
  });
  await farmer.ok.post("/ads", sampleAd());
  await farmer.ok.post("/topics", { categoryId: 201, title: "Buğdayda pas", body: "Ne önerirsiniz?" });
  const prepare = (page) => page.addInitScript(() => (window.open = (url) => (window.opened = url)));
  const page = await open(`/profil/${farmer.id}`, { prepare });

  await expect(text(page, "Yıl boyu sebze")).toBeVisible();
  await expect(adCards(page)).toHaveText([/Ekmeklik buğday/]);
  await button(page, /sera\.example/).click();
  expect(await page.evaluate(() => window.opened)).toBe("https://www.sera.example");
  await button(page, /Antalya \/ Kumluca/).click();
  await expect(dialog(page).getByRole("img", { name: "Kumluca Serası" })).toBeVisible();
  await expect(text(page, "ilçenin merkezini gösteriyor")).toBeVisible();
  await button(page, "Kapat").click();
  await page.getByRole("tab", { name: "Forum yazıları" }).click();
  await expect(link(page, /Buğdayda pas/)).toBeVisible();

  await button(page, "Takip et").click();
  await signIn(page, await world.member({ displayName: "Elif Kaya" }));
  await expect(button(page, "Takip ediliyor")).toBeVisible();
  await link(page, /1\s*Takipçi/).click();
  await expect(personRows(page)).toHaveText([/Elif Kaya/]);

  await personRows(page).click();
  await expect(page.getByRole("tab")).toHaveText(["Forum yazıları"]);
  await expect(button(page, /^(Ara|WhatsApp|Takip et)$/)).toHaveCount(0);
  await link(page, /1\s*Takip$/).click();
  await expect(personRows(page)).toHaveText([/Kumluca Serası/]);
});

test("people are found by name, type and province", async ({ open, world }) => {
  await world.member({ displayName: "Işıl Çelik" });
  await world.farmer({ displayName: "Çelik Çiftliği", ...KUMLUCA });
  const expert = await world.expert({ displayName: "Cem Çelik" });
  await expert.ok.post("/services", sampleService());
  const page = await open("/uzmanlar?ara=isil");

  await link(page, "Kişiler arasında ara").click();
  await expect(personRows(page)).toHaveText([/Işıl Çelik/]);
  await field(page, "Ad, meslek veya yer").fill("CELIK");
  await expect(personRows(page)).toHaveText([/Cem Çelik/, /Çelik Çiftliği/, /Işıl Çelik/]);
  await button(page, /^İl:/).click();
  await page.getByRole("radio", { name: "Konya" }).click();
  await page.getByRole("checkbox", { name: "Çiftçi" }).click();
  await expect(heading(page, "Kimse bulunamadı")).toBeVisible();
  await page.getByRole("checkbox", { name: "Uzman" }).click();
  await expect(page).toHaveURL("/kisiler?ara=CELIK&il=42&tur=uzman");

  await expect(personRows(page)).toHaveText([/Cem Çelik/]);
  await personRows(page).click();
  await expect(link(page, /Toprak analizi ve gübre programı/)).toBeVisible();
  await expect(button(page, /^(Ara|WhatsApp)$|İnternet sitesi/)).toHaveCount(0);
});

test("an owner shows an exact location after a warning, and takes it back", async ({ open, world }) => {
  const farmer = await world.farmer();
  const seen = () => world.visitor.ok.get(`/profiles/${farmer.id}`);
  const rough = await seen();
  const page = await open("/hesap", { as: farmer, geolocation: { latitude: 48.1, longitude: 11.6 } });
  async function showLocation() {
    await button(page, /Tam konumum/).click();
    await expect(heading(page, "Tam konumunuz herkese açık olacak")).toBeVisible();
    await button(page, "Konumumu göster").click();
  }

  await page.context().grantPermissions([]);
  await showLocation();
  await expect(text(page, "Konum izni yok")).toBeVisible();
  await page.context().grantPermissions(["geolocation"]);
  await showLocation();
  await expect(dialog(page)).toContainText(/Konya \/ Karatay merkezinden [\d.]+ km uzakta/);
  await button(page, "Evet, burayı kaydet").click();
  await expect(text(page, "Türkiye sınırları dışında")).toBeVisible();

  await page.context().setGeolocation({ latitude: 37.91234, longitude: 32.65432 });
  await showLocation();
  await expect(button(page, /Tam konumum/)).toContainText("Herkese açık");
  expect(await seen()).toMatchObject({ showExactLocation: true, lat: 37.91234, lng: 32.65432 });

  await link(page, "Profili düzenle").click();
  await fillIn(page, { İlçe: "Meram" });
  await expect(text(page, "tam konumunuz kaldırılır")).toBeVisible();
  await button(page, "Geri").click();
  await button(page, "Kaydetmeden çık").click();

  await button(page, /Tam konumum/).click();
  await button(page, "Tam konumu kaldır").click();
  await expect(button(page, /Tam konumum/)).toContainText("Yalnızca ilçeniz");
  expect(await seen()).toEqual(rough);
});

test("the longest names and titles fit a screen of 320 pixels", async ({ open, world }) => {
  const word = (length) => "Ş".padEnd(length, "m");
  const expert = await world.expert({
    displayName: word(60),
    profession: word(60),
    website: `${word(60)}.example/${word(100)}`,
  });
  await grantBadge(await world.moderator(), expert);
  const { id } = await expert.ok.post("/services", sampleService({ title: word(80), priceNote: word(80) }));
  const page = await open("/uzmanlar", { as: expert, viewport: { width: 320, height: 640 } });

  for (const path of [
    "/uzmanlar",
    `/hizmet/${id}`,
    `/profil/${expert.id}`,
    "/hesap/hizmetlerim",
    "/kisiler",
  ]) {
    await page.goto(path);
    const longTexts = text(page, /Şm{50}/);
    await expect(longTexts.first()).toBeVisible();
    const overflowing = await longTexts.evaluateAll((elements) =>
      elements
        .map((element) => element.getBoundingClientRect())
        .filter(({ left, right }) => left < 0 || right > 320),
    );
    expect(overflowing, path).toEqual([]);
  }
});
