import { PASSWORD, sampleAd } from "#server/testing/samples.js";

import { button, field, fillIn, heading, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";

/** Records what a visitor does and where it leads, from the page's own events. Runs in the page. */
function recordEffort() {
  window.effort = { taps: 0, fields: new Set(), forms: 0, opened: [] };
  window.addEventListener("pointerdown", () => (window.effort.taps += 1), true);
  window.addEventListener("input", ({ target }) => window.effort.fields.add(target), true);
  window.addEventListener("submit", () => (window.effort.forms += 1), true);
  window.open = (url) => window.effort.opened.push(url);
  navigator.storage.persist = async () => (window.effort.askedToPersist = true);
  // As in Safari on an iPhone.
  navigator.standalone = false;
}

test("a visitor calls a seller in six taps and two fields, and sets up afterwards", async ({
  open,
  world,
}) => {
  const seller = await world.farmer({ phone: "0532 123 45 67" });
  const ad = await seller.ok.post("/ads", sampleAd({ categoryId: 10 }));
  const page = await open(`/ilan/${ad.id}`, { prepare: (opened) => opened.addInitScript(recordEffort) });
  await button(page, "Ara").click();
  await expect(field(page, "Telefon veya e-posta")).toHaveAttribute("inputmode", "tel");
  for (const [label, typed] of Object.entries({ "Telefon veya e-posta": "05337654321", Şifre: PASSWORD })) {
    await field(page, label).click();
    await page.keyboard.type(typed);
  }
  await page.getByRole("checkbox", { name: /Kullanım koşullarını/ }).click();
  await button(page, "Hesap oluştur").click();
  await expect(heading(page, "Profilinizi oluşturun")).toBeVisible();

  await expect(text(page, "0532 123 45 67")).toBeInViewport();
  await expect(button(page, "Ara")).toBeInViewport({ ratio: 1 });
  await button(page, "Ara").click();
  expect(await page.evaluate(() => ({ ...window.effort, fields: window.effort.fields.size }))).toEqual({
    taps: 6,
    fields: 2,
    forms: 1,
    askedToPersist: true,
    opened: ["tel:+905321234567"],
  });

  await expect(page.getByRole("radio", { name: /Üye/ })).toBeChecked();
  await expect(page.getByRole("checkbox", { name: "Arıcılık" })).toBeChecked();
  await expect(text(page, /Çıkış yap|Hesabımı sil/)).toHaveCount(0);
  await fillIn(page, { "Adınız veya işletmenizin adı": "Ayşe Demir", İl: "Konya", İlçe: "Karatay" });
  await button(page, "Kaydet ve başla").click();
  await expect(text(page, "Ana Ekrana Ekle")).toBeVisible();
  await button(page, "Kodu kaydettim").click();
  await expect(heading(page, ad.title)).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("an e-mail address gets its own keyboard, and keeps what was typed", async ({ open }) => {
  const page = await open("/giris");
  const login = field(page, "Telefon veya e-posta");
  await login.fill("42");
  await button(page, "E-posta yazacağım").click();
  await expect(login).toHaveAttribute("inputmode", "email");
  await expect(login).toBeFocused();
  await expect(login).toHaveValue("42");
});
