import { DAY, HOUR, MINUTE } from "@tarim-agi/rules/time";

import { sampleService } from "#server/testing/experts.js";
import { place } from "#server/testing/samples.js";

import { button, dialog, fillIn, link, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";

const expertCards = (page) => page.getByRole("main").getByRole("article");

test("a farmer dials the nearest vet on call in four taps, and a card closes on time", async ({
  open,
  world,
}) => {
  async function add(displayName, district, categoryId, profile) {
    const expert = await world.expert({
      displayName,
      phone: "0532 000 00 00",
      ...place(42, district),
      ...profile,
    });
    await expert.ok.post("/services", sampleService({ categoryId }));
    return expert;
  }
  await add("Yakın Sulamacı", "Karatay", 104, { onCall: true });
  await add("Gündüz Veterineri", "Karatay", 107, {
    hours: [{ days: [1, 2, 3, 4, 5], opens: "08:30", closes: "18:00" }],
  });
  await add("Uzak Veteriner", "Ereğli", 107, { onCall: true });
  const vet = await add("Nöbetçi Veteriner", "Çumra", 107, { onCall: true, phone: "0532 111 22 33" });

  // The next Monday at 17:50 in Türkiye.
  world.travel(7 * DAY - ((world.context.now() - Date.parse("2023-01-02T17:50+03:00")) % (7 * DAY)));
  const farmer = await world.farmer();
  async function prepare(page) {
    await page.clock.install({ time: world.context.now() });
    await page.addInitScript(() => {
      window.taps = 0;
      addEventListener("pointerup", () => (window.taps += 1), true);
      window.open = (address) => (window.dialled = { address, taps: window.taps });
    });
  }
  const cached = await open("/uzmanlar?kategori=107", {
    as: farmer,
    prepare,
    timezoneId: "America/New_York",
  });
  await expect(expertCards(cached).first()).toHaveText(/Gündüz Veterineri.*Şu an açık.*İlçenize geliyor/);
  await cached.context().setOffline(true);
  await cached.clock.fastForward(10 * MINUTE);
  await expect(expertCards(cached).first()).toHaveText(/Kapalı · Açılış yarın 08:30/);

  world.travel(6 * HOUR);
  const page = await open("/", { as: farmer, prepare });
  await tab(page, "Uzmanlar").tap();
  await page.getByRole("checkbox", { name: "Veteriner" }).tap();
  await page.getByRole("checkbox", { name: "Şu an açık" }).tap();
  await expect(expertCards(page)).toHaveText([/Nöbetçi Veteriner.*7\/24 acil/, /Uzak Veteriner/]);
  await button(page, /^Ara:/).first().tap();
  await expect
    .poll(() => page.evaluate(() => window.dialled))
    .toEqual({ address: "tel:+905321112233", taps: 4 });
  await expect
    .poll(async () => (await vet.ok.get("/me/services")).items[0].stats)
    .toEqual({ views: 1, contacts: 1 });
});

test("an expert gives hours and districts, and the directory finds them by district", async ({
  open,
  world,
}) => {
  const expert = await world.expert({ phone: "0532 111 22 33" });
  const { id } = await expert.ok.post("/services", sampleService());
  const page = await open("/hesap", { as: expert });
  await link(page, "Çalışma saatlerim").click();
  await page.getByRole("switch", { name: /^7\/24/ }).click();
  await page.getByRole("switch", { name: /^Çalışma saatlerimi/ }).click();
  await fillIn(page, { Kapanış: "02:00" });
  await expect(text(page, "Kapanış ertesi gün saat 02:00.")).toBeVisible();
  await button(page, "Başka gün veya saat ekle").click();
  await page
    .getByRole("group", { name: "2. saat aralığı" })
    .getByRole("checkbox", { name: "Pazar", exact: true })
    .click();
  await button(page, "Kaydet").click();
  await expect(text(page, "Çalışma saatleriniz kaydedildi")).toBeVisible();

  await page.goto(`/hizmet-ekle?duzenle=${id}`);
  await button(page, /Konya.*Tüm ilçeler/).click();
  await dialog(page).getByRole("checkbox", { name: "Çumra" }).click();
  await button(page, "Tamam (1 ilçe)").click();
  await button(page, "Kaydet").click();
  await expect(text(page, "Hizmetiniz güncellendi")).toBeVisible();

  const farmer = await open("/uzmanlar", { as: await world.farmer() });
  await button(farmer, "Filtreler").click();
  await farmer.getByRole("switch", { name: /^İlçeme gelenler/ }).click();
  await button(farmer, "Uzmanları göster").click();
  await button(farmer, "İlin tamamında ara").click();
  await expect(expertCards(farmer)).not.toContainText("İlçenize geliyor");
  await link(farmer, /Toprak analizi/).click();
  for (const words of ["Konya (Çumra)", "7/24 acil", /Hafta içi 08:30–02:00.*Hafta sonu 09:00–13:00/s])
    await expect(text(farmer, words)).toBeVisible();
});
