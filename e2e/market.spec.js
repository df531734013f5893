import { KUMLUCA, place } from "#server/testing/samples.js";

import { button, dialog, field, fillIn, heading, link, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { adCards, publish, signIn } from "./support/journeys.js";

async function search(page, words) {
  await field(page, "Ürün ara").fill(words);
  await field(page, "Ürün ara").press("Enter");
}

const options = (page) => page.getByRole("listbox").getByRole("option");

async function sortBy(page, name) {
  await button(page, /^Sıralama/).click();
  await page.getByRole("radio", { name }).click();
}

test("filters live in the address, count as they change, and can be cleared @wide", async ({
  open,
  world,
}) => {
  await publish(
    await world.farmer(),
    {},
    { title: "Salkım domates", categoryId: 3, price: 18.5, unit: "kg", ...KUMLUCA },
  );
  const page = await open("/pazar");
  await button(page, "Filtreler").click();
  await expect(dialog(page)).toBeVisible();
  await page.goBack();
  await expect(dialog(page)).toBeHidden();
  await expect(adCards(page)).toHaveCount(2);

  await button(page, "Filtreler").click();
  await fillIn(dialog(page), { "En az fiyat (₺)": "1.2.3" });
  await expect(text(page, "yanlış yerde")).toBeVisible();
  await fillIn(dialog(page), { "En az fiyat (₺)": "12.500", "En çok fiyat (₺)": "20" });
  await expect(text(page, "en düşük fiyattan az olamaz")).toBeVisible();
  await fillIn(dialog(page), { "En az fiyat (₺)": "12,5", İl: "Antalya", İlçe: "Kumluca" });
  await button(page, "1 ilanı göster").click();

  await expect(page).toHaveURL(`/pazar?il=7&ilce=${KUMLUCA.districtId}&enaz=12.5&encok=20`);
  await page.reload();
  await expect(adCards(page)).toHaveText([/domates/]);
  await button(page, "Kumluca seçimini kaldır").click();
  await expect(page).toHaveURL("/pazar?il=7&enaz=12.5&encok=20");
  await tab(page, "Profil").click();
  await tab(page, "Pazar").click();
  await expect(page).toHaveURL("/pazar?il=7&enaz=12.5&encok=20");

  await button(page, "Filtreler").click();
  await fillIn(dialog(page), { İl: "Rize" });
  await button(page, "Uyan ilan yok").click();
  await expect(text(page, "Bu filtrelere uyan ilan yok")).toBeVisible();
  await button(page, "Filtreleri temizle").click();
  await expect(adCards(page)).toHaveCount(2);
  await page.getByRole("radio", { name: "Tahıl" }).click();
  await expect(adCards(page)).toHaveText([/buğday/]);
  await page.getByRole("radio", { name: "Tümü" }).click();
  await expect(adCards(page)).toHaveCount(2);
  const [first, second] = await Promise.all(
    [/^18,50 ₺$/, /^13\.500 ₺$/].map((price) => text(page, price).boundingBox()),
  );
  expect(first.y).toBe(second.y);

  await page.goto("/pazar?enaz=50&encok=5");
  await expect(adCards(page)).toHaveText([/buğday/]);
});

test("a search tells the going price, and compares by the kilogram until the buyer says otherwise @wide", async ({
  open,
  world,
}) => {
  await publish(await world.farmer(), { price: 13_000 }, { price: 12, unit: "kg" });
  await publish(await world.farmer(), { price: 18, unit: "kg" }, { price: 400, unit: "sack" });
  await publish(await world.farmer(), { price: 15_000 }, { price: 14, unit: "kg" });
  const page = await open("/pazar");
  const goingPrice = text(page, "İlanlarda kilosu genelde 13,50–16,25 ₺");

  await search(page, "BUGDAY");
  await expect(goingPrice).toBeVisible();
  await expect(text(page, "Buğday · 3 satıcı")).toBeVisible();

  // On a slow line, the last search's results are marked as old and its price goes.
  await page.route(/q=kestane/, () => {});
  await search(page, "kestane");
  await expect(text(page, "Yeni sonuçlar yükleniyor")).toBeVisible();
  await expect(page.locator("[aria-busy=true]").locator('a[href^="/ilan/"]').first()).toBeVisible();
  await expect(goingPrice).toBeHidden();

  await search(page, "BUGDAY");
  await sortBy(page, "Kilosu en pahalı");
  await expect(adCards(page)).toHaveText([/18 ₺/, /15 ₺\/kg/, /14 ₺/, /13 ₺\/kg/, /12 ₺/]);

  await button(page, /^Sıralama/).click();
  await page.getByRole("switch", { name: "Kilo fiyatına göre" }).click();
  await page.getByRole("switch", { name: "Liste görünümü" }).click();
  await button(dialog(page), "Kapat").click();
  await expect(adCards(page)).toHaveText([/15\.000/, /13\.000/, /400/, /18/, /14/, /12/]);
});

test("the box suggests, shows what it understood, and remembers searches until sign-out @wide", async ({
  open,
  world,
}) => {
  await publish(
    await world.farmer(),
    { title: "Salkım domates", ...KUMLUCA },
    { title: "Pembe domates" },
    { title: "Plastik kasa", description: "Domates taşımaya uygun, az kullanılmış." },
  );
  const page = await open("/pazar", { as: await world.member() });
  const box = field(page, "Ürün ara");

  await box.pressSequentially("doma");
  await expect(options(page).first()).toHaveText("Domates3 ilan");
  await box.press("ArrowDown");
  await box.press("Enter");
  await expect(box).toHaveValue("Domates");
  await expect(page.getByRole("listbox")).toBeHidden();
  await expect(page.getByRole("main")).toContainText(/Pembe.*Salkım.*geçtiği diğer ilanlar.*Plastik kasa/);

  await box.fill("domates kuml");
  await options(page).filter({ hasText: "domates Kumluca1 ilan" }).click();
  await expect(adCards(page)).toHaveText([/Salkım/]);
  await button(page, "Kumluca seçimini kaldır").click();
  await expect(box).toHaveValue("domates");

  await search(page, "domatez");
  await expect(button(page, "Domates seçimini kaldır")).toBeVisible();
  await button(page, "Hayır, “domatez” ara").click();
  await expect(heading(page, "“domatez” için ilan bulunamadı")).toBeVisible();

  await page.goto("/pazar");
  await box.click();
  await expect(options(page)).toHaveText(["domatez", "domates Kumluca", "Domates", "Son aramaları sil"]);
  await box.press("Escape");
  await tab(page, "Profil").click();
  await button(page, "Çıkış yap").click();
  await button(dialog(page), "Çıkış yap").click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain("domatez");
});

test("a wholesaler gets 20 tons of potatoes within 300 km, cheapest first, in under ten taps, and is told of the next", async ({
  open,
  world,
}) => {
  const lot = (title, price, unit, quantity, where) => ({ title, price, unit, quantity, ...where });
  const [adapazari, bolu] = [place(54, "Adapazarı"), place(14, "Merkez")];
  await publish(
    await world.farmer(),
    lot("Bahçeden patates", 6, "kg", 300, place(34, "Çatalca")),
    lot("Niğde patatesi", 7, "kg", 90_000, place(51, "Merkez")),
    lot("Kuru soğan", 5, "kg", 40_000, bolu),
    { ...lot("Bolu patatesi", 9000, "ton", 25, bolu), terms: ["delivers"] },
    lot("Kızartmalık patates", 11, "kg", 20_000, adapazari),
  );
  const page = await open("/pazar");
  const choice = (name) => dialog(page).getByRole("radio", { name, exact: true });
  let taps = 0;
  const tap = (control) => control.tap().then(() => (taps += 1));

  await tap(field(page, "Ürün ara"));
  await page.keyboard.type("pata");
  await tap(options(page).first());
  await tap(button(page, "Filtreler"));
  // The system's picker takes one tap to open and one to choose.
  await fillIn(dialog(page), { İl: "İstanbul" });
  taps += 2;
  for (const name of ["300 km", "20 ton", "En ucuz"]) await tap(choice(name));
  await tap(button(page, "2 ilanı göster"));

  await expect(adCards(page)).toHaveText([
    /Bolu patatesi.*Teslimatlı.*2\d\d km.*25 ton/,
    /Kızartmalık.*20 ton/,
  ]);
  await expect(button(page, "İstanbul + 300 km seçimini kaldır")).toBeVisible();
  expect(taps).toBeLessThan(10);

  await button(page, "Bu aramayı kaydet").tap();
  await signIn(page, await world.member());
  await expect(link(page, "Bu arama kayıtlı")).toBeVisible();
  await publish(
    await world.farmer(),
    lot("Yeni mahsul patates", 8, "kg", 500, bolu),
    lot("Agria patates", 8500, "ton", 30, bolu),
  );
  await world.runJob("match-saved-searches");
  await link(page, "Bildirimler, 1 okunmamış").tap();
  await button(page.getByRole("main"), /Aramanıza uyan yeni bir ilan var.*önce/).tap();
  await expect(heading(page, "Agria patates")).toBeVisible();

  await page.goto("/hesap");
  await link(page, "Kayıtlı aramalarım").tap();
  await link(page, /patates.*İstanbul \+ 300 km · En az 20 ton/i).tap();
  await expect(adCards(page)).toHaveText([/Agria/, /Bolu patatesi/, /Kızartmalık/]);
  await link(page, "Bu arama kayıtlı").tap();
  await button(page, /^Kayıtlı aramayı sil/).tap();
  await expect(heading(page, "Henüz kayıtlı aramanız yok")).toBeVisible();

  await page.goto("/pazar?ara=patat");
  await button(page, "Bu aramayı kaydet").tap();
  await expect(field(page, "Ürün ara")).toHaveValue("Patates");
  await expect(link(page, "Bu arama kayıtlı")).toBeVisible();
});

test("on a small phone the first card starts in the top 40%, whatever is chosen", async ({ open, world }) => {
  const ad = { terms: ["organic", "delivers"], quantity: 40 };
  for (const farmer of await Promise.all([world.farmer(), world.farmer(), world.farmer()]))
    await publish(farmer, ad, ad);
  const page = await open("/pazar", { as: await world.member() });
  const everything = "ara=konya+ekmeklik+bugdey&km=300&kategori=1&miktar=20000&kosul=organic,delivers&enaz=1";

  for (const [choices, lastToShow] of [
    ["", "6 ilan"],
    ["kategori=1&sirala=yakin", "6 ilan · Tahıl"],
    [`${everything}&sirala=pahali`, "İlanlarda kilosu genelde"],
  ]) {
    await page.goto(`/pazar?${choices}`);
    await expect(text(page, lastToShow)).toBeVisible();
    await expect(button(page, "Uyarıyı gizle")).toHaveCount(choices ? 1 : 0);
    const { y } = await adCards(page).first().boundingBox();
    expect(y, choices).toBeLessThan(0.4 * page.viewportSize().height);
  }
});

test("nearest first uses a picked province, then the device, and keeps the point out of the address @wide", async ({
  open,
  world,
}) => {
  await publish(
    await world.farmer(),
    { title: "Kumluca buğdayı", ...KUMLUCA },
    { title: "Rize buğdayı", ...place(53, "Merkez") },
    {},
  );
  const page = await open("/pazar", { geolocation: { latitude: 36.37123, longitude: 30.28765 } });
  // A browser that is slow to tell whether it may give its location is not yet looking for it.
  await page.evaluate(() => void (navigator.permissions.query = () => new Promise(() => {})));
  await sortBy(page, "En yakın");
  await button(page, "Yakındakiler için yerinizi seçin").click();
  await dialog(page).getByRole("radio", { name: "Trabzon" }).click();
  await expect(text(page, "Uzaklıklar Trabzon merkezinden")).toBeVisible();
  await expect(adCards(page)).toHaveText([/Rize.*6\d km/, /Karatay/, /Kumluca/]);

  await search(page, "buğday");
  await button(page, "Yalnız Trabzon").click();
  await expect(text(page, "Şu aramada ilan var: “buğday” · Tüm Türkiye")).toBeVisible();
  await button(page, "3 ilanı göster").click();
  await expect(adCards(page)).toHaveCount(3);
  await button(page, "Aramayı temizle").click();
  await expect(page).toHaveURL("/pazar?sirala=yakin");

  await page.context().grantPermissions(["geolocation"]);
  const request = page.waitForRequest(/near=36\.37(,|%2C)30\.29/);
  await page.reload();
  await request;
  await expect(adCards(page)).toHaveText([/Kumluca/, /Karatay/, /Rize/]);
  await expect(page).toHaveURL("/pazar?sirala=yakin");
});
