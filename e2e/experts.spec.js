import { grantBadge, sampleService } from "#server/testing/experts.js";
import { KUMLUCA, place } from "#server/testing/samples.js";

import { button, dialog, field, fillIn, heading, link, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { signIn } from "./support/journeys.js";

const serviceCards = (page) => page.locator('a[href^="/hizmet/"]:visible');
const expertCards = (page) => page.getByRole("main").getByRole("article");

const FROM_KARATAY = [/Çumra Veteriner/, /Polatlı Proje/, /Kumluca Koruma/];
const FROM_ANTALYA = [/Kumluca Koruma/, /Çumra Veteriner/, /Polatlı Proje/];
const IN_ANTALYA = { latitude: 36.89712, longitude: 30.71334 };

/** Three experts with a service each, published in an order that no distance gives. */
async function fillDirectory(world) {
  async function add(profile, service) {
    const expert = await world.expert(profile);
    return { expert, service: await expert.ok.post("/services", sampleService(service)) };
  }
  const vet = await add(
    { displayName: "Çumra Veteriner", phone: "0532 111 22 33", ...place(42, "Çumra") },
    { title: "Sürü sağlığı takibi", categoryId: 107, areaProvinceIds: [42, 70], priceNote: "Ziyaret başına" },
  );
  await add(
    { displayName: "Kumluca Koruma", ...KUMLUCA },
    { title: "Serada ilaçlama", categoryId: 102, areaProvinceIds: [7] },
  );
  await add({ displayName: "Polatlı Proje", ...place(6, "Polatlı") }, { areaProvinceIds: [6, 42] });
  return vet;
}

async function allowLocation(page, banner) {
  await button(page, banner).click();
  await expect(text(dialog(page), "saklanmaz ve kimseye gösterilmez")).toBeVisible();
  await button(page, "Konumumu kullan").click();
}

test("with location denied, experts are ordered from the profile's district and a banner says so @wide", async ({
  open,
  world,
}) => {
  await fillDirectory(world);
  // An empty list of permissions makes the browser refuse all of them.
  const deny = (page) => page.context().grantPermissions([]);
  const page = await open("/uzmanlar", { as: await world.member(), geolocation: IN_ANTALYA, prepare: deny });

  await expect(expertCards(page)).toHaveText(FROM_KARATAY);
  await expect(expertCards(page).first()).toContainText("39 km");
  await allowLocation(page, "Konum izni yok. Yeriniz: Karatay");
  await expect(heading(page, "Konum izni kapalı")).toBeVisible();

  await page.reload();
  await button(page, "Uyarıyı gizle").click();
  await page.reload();
  await expect(expertCards(page)).toHaveText(FROM_KARATAY);
  await expect(text(page, "Konum izni yok")).toBeHidden();
});

test("a visitor picks a province, then shares a point that stays out of the address", async ({
  open,
  world,
}) => {
  await fillDirectory(world);
  const page = await open("/uzmanlar", { geolocation: IN_ANTALYA });
  await expect(serviceCards(page)).toHaveCount(3);
  await expect(text(page, /\d km/)).toHaveCount(0);

  await button(page, "Yakındakiler için yerinizi seçin").click();
  await dialog(page).getByRole("radio", { name: "Ankara" }).click();
  await expect(expertCards(page)).toHaveText([/Polatlı/, /Çumra/, /Kumluca/]);

  await page.context().grantPermissions(["geolocation"]);
  const request = page.waitForRequest(/\/services\?.*near=36/);
  await allowLocation(page, "Uzaklıklar Ankara merkezinden");
  expect(new URL((await request).url()).searchParams.get("near")).toBe("36.9,30.71");
  await expect(expertCards(page)).toHaveText(FROM_ANTALYA);
  await expect(text(page, "merkezinden")).toHaveCount(0);
  await expect(page).toHaveURL("/uzmanlar");
});

test("a device that stays silent for 8 seconds is given up on, and a late fix still counts", async ({
  open,
  world,
}) => {
  await fillDirectory(world);
  async function prepare(page) {
    await page.clock.install();
    await page.addInitScript(() => {
      navigator.geolocation.getCurrentPosition = (answer) => (window.answerPosition = answer);
    });
  }
  const page = await open("/uzmanlar", { as: await world.member(), prepare });
  await expect(expertCards(page)).toHaveText(FROM_KARATAY);

  await button(page, "Uzaklıklar Karatay merkezinden").click();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await button(page, "Konumumu kullan").dispatchEvent("click");
  await expect.poll(() => page.evaluate(() => "answerPosition" in window)).toBe(true);
  await page.clock.runFor(7900);
  await expect(text(page, "Konumunuz aranıyor")).toBeVisible();
  await page.clock.runFor(100);
  await expect(text(page, "Konum alınamadı. Yeriniz: Karatay")).toBeVisible();
  await expect(expertCards(page)).toHaveText(FROM_KARATAY);

  await page.clock.resume();
  await page.evaluate((coords) => window.answerPosition({ coords }), IN_ANTALYA);
  await expect(expertCards(page)).toHaveText(FROM_ANTALYA);
});

test("filters live in the address, an empty result widens, and a service leads to its expert @wide", async ({
  open,
  world,
}) => {
  const vet = await fillDirectory(world);
  await grantBadge(await world.moderator(), vet.expert);
  const page = await open("/uzmanlar");

  await field(page, "Hizmet veya uzman ara").fill("POLATLI toprak");
  await expect(expertCards(page)).toHaveText([/Polatlı Proje/]);
  await field(page, "Hizmet veya uzman ara").fill("konya ziraat mühendisi");
  await expect(expertCards(page)).toHaveText([/Çumra Veteriner/]);
  await button(page, "Aramayı temizle").click();
  await page.getByRole("checkbox", { name: "Veteriner" }).click();
  await expect(expertCards(page)).toHaveText([
    /Çumra Veteriner.*Doğrulanmış.*Ziraat Mühendisi.*Veterinerlik/,
  ]);
  await button(page, "Filtreler").click();
  await page.getByRole("switch", { name: "Yalnız doğrulanmış" }).click();
  await fillIn(page, { "Hizmet verilen il": "Şanlıurfa" });
  await button(page, "Uzmanları göster").click();
  await expect(page).toHaveURL("/uzmanlar?il=63&kategori=107&dogrulanmis=1");

  await page.reload();
  await button(page, "Tüm Türkiye’de ara").click();
  await expect(page).toHaveURL("/uzmanlar?kategori=107&dogrulanmis=1");
  await serviceCards(page).click();
  await expect(page).toHaveURL(`/hizmet/${vet.service.id}`);
  await expect(text(page, "Karaman, Konya")).toBeVisible();
  await expect(text(page, "Ziyaret başına")).toBeVisible();

  await button(page, "Ara").click();
  await signIn(page, await world.member());
  await expect(text(dialog(page), /532 111 22 33/)).toBeVisible();
  await button(page, "Kapat").click();
  await link(page, /Çumra Veteriner/).click();
  await expect(page).toHaveURL(`/profil/${vet.expert.id}`);
  await page.reload();
  if (page.viewportSize().width > 900)
    await expect(tab(page, "Uzmanlar")).toHaveAttribute("aria-current", "page");
});

test("an expert keeps one heading across pages, and a listed service opens offline", async ({
  open,
  world,
}) => {
  const { expert } = await fillDirectory(world);
  const neighbour = await world.expert({ displayName: "Karatay Ziraat", profession: "Zooteknist" });
  for (let count = 0; count < 12; count += 1)
    for (const owner of [expert, neighbour]) await owner.ok.post("/services", sampleService());
  const page = await open("/uzmanlar", { as: await world.member() });
  await expect(expertCards(page)).toHaveText([/Zooteknist \(kendi beyanı\)/, ...FROM_KARATAY]);
  await button(page, "10 hizmet daha göster").click();
  await expect(serviceCards(expertCards(page).nth(1))).toHaveCount(13);

  await page.context().setOffline(true);
  await serviceCards(page).last().click();
  await expect(heading(page, "Serada ilaçlama")).toBeVisible();
  await expect(text(page, "Çevrimdışısınız")).toBeVisible();
});

test("a new expert works through the first steps, then edits, pauses and deletes a service", async ({
  open,
  world,
}) => {
  const expert = await world.expert();
  const listed = async () => (await world.visitor.ok.get("/services")).items;
  const page = await open("/hesap", { as: expert });
  await expect(text(page, "0 / 3")).toBeVisible();
  await link(page, "İlk hizmetinizi ekleyin").click();

  await button(page, "Konya seçimini kaldır").click();
  await button(page, "Yayınla").click();
  await expect(text(page, "en az bir ili seçin")).toBeVisible();
  await fillIn(page, {
    Başlık: "Zeytinde budama",
    Kategori: "Budama ve Aşılama",
    Açıklama: "Yaşlı ağaçları gençleştiririm.",
  });
  await button(page, "İl seç").click();
  for (const [typed, name] of [
    ["IZMIR", "İzmir"],
    ["09", "Aydın"],
  ]) {
    await field(page, "İl adı veya plaka").fill(typed);
    await expect(dialog(page).getByRole("checkbox")).toHaveText([name]);
    await dialog(page).getByRole("checkbox").click();
  }
  await button(page, "Tamam (2 il)").click();
  await expect(text(page, "Taslak kaydedildi")).toBeVisible();

  await page.goto("/hesap/hizmetlerim");
  await link(page, "Devam et").click();
  await expect(field(page, "Başlık")).toHaveValue("Zeytinde budama");
  const everywhere = page.getByRole("checkbox", { name: "Tüm Türkiye" });
  await everywhere.click();
  await everywhere.click();
  await fillIn(page, { "Telefon numaranız": "0 (532) 111 22 33" });
  await button(page, "Yayınla").click();
  await expect(heading(page, "Zeytinde budama")).toBeVisible();
  await expect(link(page, "Doğrulama için başvurun")).toHaveAttribute("href", "/hesap/dogrulama");
  expect(await listed()).toMatchObject([{ areaProvinceIds: [9, 35], owner: { hasPhone: true } }]);

  await link(page, "Düzenle").click();
  await everywhere.click();
  await fillIn(page, { "Ücret notu": "Ağaç başına 150 TL" });
  await button(page, "Kaydet").click();
  await expect(text(page, "Ağaç başına 150 TL")).toBeVisible();
  expect((await listed())[0].areaProvinceIds).toHaveLength(81);

  await page.goto("/hesap");
  await expect(text(page, "2 / 3")).toBeVisible();
  await link(page, "Hizmetlerim").click();
  await expect(page.getByRole("article")).toHaveText([/Yayında.*Tüm Türkiye/]);
  await button(page, "Duraklat").click();
  await expect(page.getByRole("article")).toContainText("Duraklatıldı");
  expect(await listed()).toEqual([]);
  await button(page, "Yayına al").click();
  await expect(page.getByRole("article")).toContainText("Yayında");
  await button(page, "Sil: Zeytinde budama").click();
  await button(page, "Hizmeti sil").click();
  await expect(heading(page, "Henüz hizmetiniz yok")).toBeVisible();
  expect(await listed()).toEqual([]);
});

test("leaving Expert warns and hides the services, until the type is back", async ({ open, world }) => {
  const expert = await world.expert();
  const service = await expert.ok.post("/services", sampleService());
  const page = await open("/uzmanlar", { as: expert });
  await expect(expertCards(page)).toHaveText([/Örnek DanışmanlıkSiz/]);
  await serviceCards(page).click();
  await expect(link(page, "Telefonunuzu ekleyin")).toHaveAttribute("href", "/hesap/duzenle");
  await button(page, "Geri").click();

  await tab(page, "Profil").click();
  await link(page, "Profili düzenle").click();
  await page.getByRole("radio", { name: /^Üye/ }).click();
  await button(page, "Kaydet").click();
  await expect(heading(page, "Hizmetleriniz yayından kalkacak")).toBeVisible();
  await button(page, "Türü değiştir").click();
  await tab(page, "Uzmanlar").click();
  await expect(heading(page, "Henüz hizmet yok")).toBeVisible();
  await expect(link(page, "Sorunuzu forumda sorun")).toBeVisible();
  await expect(link(page, "Hizmet ekle")).toHaveCount(0);
  await expect(heading(await open(`/hizmet/${service.id}`), "Bu hizmet yayında değil")).toBeVisible();

  await page.goto("/hizmet-ekle");
  await expect(heading(page, "Bu sayfa uzmanlar için")).toBeVisible();
  await page.goto("/hesap/hizmetlerim");
  await expect(text(page, "Profil türünüz değişince yayından kalktı")).toBeVisible();
  await expect(button(page, "Yayına al")).toHaveCount(0);

  await expert.ok.put("/me", { type: "expert" });
  await page.reload();
  await expect(page.getByRole("article")).toContainText("Yayında");
});
