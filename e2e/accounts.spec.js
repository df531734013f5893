import { PASSWORD, sampleAd } from "#server/testing/samples.js";

import {
  button,
  chooseFiles,
  dialog,
  field,
  fillIn,
  heading,
  link,
  photoFile,
  tab,
  text,
} from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { loseResponse, signIn } from "./support/journeys.js";

const LIGHT = "rgb(249, 250, 251)";
const DARK = "rgb(15, 23, 42)";
const RECOVERY_CODE = /^(\w{4}-){4}\w{4}$/;

test("a newcomer signs up, sets up a profile and keeps the recovery code @wide", async ({ open, world }) => {
  const page = await open("/");
  await fillIn(page, { "Telefon veya e-posta": "0532 123 45 67", Şifre: "12345678" });
  await button(page, "Hesap oluştur").click();
  await expect(text(page, "kullanım koşullarını kabul edin")).toBeVisible();
  await page.getByRole("checkbox", { name: /Kullanım koşullarını/ }).click();
  await button(page, "Hesap oluştur").click();
  await expect(text(page, "Bu şifre çok yaygın")).toBeVisible();
  await fillIn(page, { Şifre: PASSWORD });
  await button(page, "Hesap oluştur").click();

  await expect(page.getByRole("radio", { name: /Çiftçi/ })).not.toBeChecked();
  await page.getByRole("radio", { name: /Çiftçi/ }).click();
  await expect(field(page, "Telefon")).toHaveValue("");
  await button(page, "Giriş numaramı kullan").click();
  await expect(field(page, "Telefon")).toHaveValue("0532 123 45 67");
  await chooseFiles(page, button(page, "Fotoğraf ekle"), [await photoFile()]);
  await fillIn(page, {
    "Adınız veya işletmenizin adı": "Ova Çiftliği",
    İl: "Konya",
    İlçe: "Karatay",
    Telefon: "0900 111 22 33",
  });
  await expect(button(page, "Değiştir")).toBeVisible();
  await button(page, "Kaydet ve başla").click();
  await expect(text(page, "Özel ücretli numaralar")).toBeInViewport();
  await expect(text(page, "En az bir ilgi alanı seçin.")).toBeAttached();
  await fillIn(page, { Telefon: "(532) 123-4567" });
  await page.getByRole("checkbox", { name: "Seracılık" }).click();
  await button(page, "Kaydet ve başla").click();

  await expect(text(page, RECOVERY_CODE)).toBeVisible();
  await button(page, "Kodu kaydettim").click();
  await expect(heading(page, "Pazar")).toBeVisible();
  await expect(page).toHaveURL(/\/pazar$/);
  const { profile } = await world.visitor.ok.post("/auth/sign-in", {
    login: "5321234567",
    password: PASSWORD,
  });
  expect(profile).toMatchObject({
    needsRecoveryCode: false,
    type: "farmer",
    phone: "+905321234567",
    interests: [204],
    photoUrl: expect.any(String),
  });
});

test("a visitor is welcomed once, and recovers a password through a lost response and a restart", async ({
  open,
  world,
}) => {
  world.context.settings.operatorContact = "bilgi@ornek.example";
  const user = await world.member();
  const page = await open("/", { viewport: { width: 360, height: 740 } });
  for (const name of ["Hesap oluştur", "Göz at"])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await button(page, "Göz at").click();
  await expect(text(page, "Henüz ilan yok")).toBeVisible();
  await page.goto("/");
  await tab(page, "Profil").click();
  await link(page, "Giriş yap veya kayıt ol").click();

  await signIn(page, user, "unuttum-gitti");
  await expect(text(page, "şifre hatalı")).toBeVisible();
  await button(page, "Şifremi unuttum").click();
  await expect(field(page, "Yeni şifre")).toHaveValue("");
  await expect(text(page, "yenisini bizden isteyin: bilgi@ornek.example")).toBeVisible();
  await fillIn(page, { "Kurtarma kodu": user.recoveryCode.toLowerCase(), "Yeni şifre": "yeni-harman-7" });
  await loseResponse(page, "**/auth/recover");
  await button(page, "Şifremi yenile").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await button(page, "Şifremi yenile").click();
  await expect(text(page, "Eski kodunuz artık geçersiz")).toBeVisible();

  await page.reload();
  await button(page, "Daha sonra").click();
  await expect(heading(page, "Örnek Üye")).toBeVisible();
  await page.reload();
  await button(page, "Yeni kod oluştur").click();
  const recoveryCode = await text(page, RECOVERY_CODE).textContent();
  await button(page, "Kodu kaydettim").click();
  await expect(heading(page, "Örnek Üye")).toBeVisible();
  await page.reload();
  await expect(heading(page, "Örnek Üye")).toBeVisible();
  await world.visitor.ok.post("/auth/recover", { login: user.login, recoveryCode, password: PASSWORD });
});

test("the login, the password and the recovery code are changed in settings", async ({ open, world }) => {
  const user = await world.member();
  const page = await open("/hesap/guvenlik", { as: user });
  await expect(text(page, user.login)).toBeVisible();
  await button(page, "Değiştir").click();
  await fillIn(page, { "Yeni telefon veya e-posta": "5337654321", Şifre: PASSWORD });
  await button(page, "Giriş bilgimi değiştir").click();
  await expect(text(page, "0533 765 43 21")).toBeVisible();

  await fillIn(page, { "Mevcut şifre": "yanlış", "Yeni şifre": "yeni-harman-7" });
  await button(page, "Şifreyi değiştir").click();
  await expect(text(page, "Şifreniz hatalı.")).toBeVisible();
  await fillIn(page, { "Mevcut şifre": PASSWORD });
  await button(page, "Şifreyi değiştir").click();
  await expect(text(page, "Şifreniz değişti.")).toBeVisible();

  await fillIn(page, { Şifreniz: "yeni-harman-7" });
  await button(page, "Yeni kod oluştur").click();
  const recoveryCode = await text(page, RECOVERY_CODE).textContent();
  await button(page, "Kodu kaydettim").click();
  await expect(field(page, "Şifreniz")).toHaveValue("");
  await world.visitor.ok.post("/auth/recover", { login: "05337654321", recoveryCode, password: PASSWORD });
});

test("editing the profile asks before changes are lost, and before ads are hidden", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  await farmer.ok.post("/ads", sampleAd());
  const page = await open("/hesap", { as: farmer });
  await link(page, "Profili düzenle").click();
  await page.getByRole("radio", { name: /Üye/ }).click();
  await button(page, "Geri").click();
  await button(dialog(page), "Vazgeç").click();
  await page.goBack();
  await button(dialog(page), "Vazgeç").click();
  await expect(page).toHaveURL("/hesap/duzenle");

  await button(page, "Kaydet").click();
  await expect(dialog(page)).toContainText("İlanlarınız yayından kalkacak");
  await button(page, "Türü değiştir").click();
  await expect(text(page, "Üye · Konya / Karatay")).toBeVisible();
  await link(page, "İlanlarım").click();
  await page.getByRole("radio", { name: "Yayından kalkan (1)" }).click();
  await expect(text(page, "Profil türünüz değişince")).toBeVisible();

  await farmer.ok.put("/me", { type: "farmer" });
  await button(page, "Geri").click();
  await expect(text(page, "1 ilanınız yayından kalktı")).toBeVisible();
  await link(page, "İlanları gör").click();
  await button(page, "Yeniden yayınla").click();
  await expect(text(page, "Yayındaki ilanlar: 1 / 50")).toBeVisible();
});

test("dark theme applies at once, survives a restart and follows the account @wide", async ({
  open,
  world,
}) => {
  const user = await world.member();
  const page = await open("/pazar", { as: user });
  const ground = (of) => of.getByRole("main").locator("> div");
  await expect(ground(page)).toHaveCSS("background-color", LIGHT);

  await tab(page, "Profil").click();
  await button(page, /Tema/).click();
  await page.getByRole("radio", { name: "Koyu" }).click();
  await expect(ground(page)).toHaveCSS("background-color", DARK);
  await tab(page, "Pazar").click();
  await expect(ground(page)).toHaveCSS("background-color", DARK);

  await page.reload();
  await expect(ground(page)).toHaveCSS("background-color", DARK);
  await expect.poll(async () => (await user.ok.get("/me")).theme).toBe("dark");
  await expect(ground(await open("/pazar", { as: user }))).toHaveCSS("background-color", DARK);
});

test("signing out offline warns of an unsent draft, wipes the device, and ends the sign-in once online", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const page = await open("/hesap", { as: farmer });
  await link(page, "İlanlarım").click();
  await link(page, "İlan ver").first().click();
  await page.context().setOffline(true);
  await field(page, "Başlık").fill("Gizli taslak");
  await expect(text(page, "Taslak bu cihaza kaydedildi")).toBeVisible();
  await button(page, "Geri").click();
  await expect(heading(page, "İlanlarım")).toBeVisible();
  await button(page, "Geri").click();

  await button(page, "Çıkış yap").click();
  await button(dialog(page), "Çıkış yap").click();
  await button(page, "Yine de çık").click();
  await expect(heading(page, "Pazar")).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  for (const secret of [farmer.token, farmer.id, "Gizli taslak"])
    await expect.poll(stored).not.toContain(secret);

  expect((await farmer.get("/me")).status).toBe(200);
  await page.goto("about:blank");
  await page.context().setOffline(false);
  await page.goto("/giris");
  await expect.poll(async () => (await farmer.get("/me")).status).toBe(401);
  await expect(button(page, "Giriş yap")).toBeVisible();
});

test("a visitor who taps İlan ver can turn back, or is set up as a farmer", async ({ open, world }) => {
  const page = await open("/pazar");
  await link(page, "İlan ver").click();
  await button(page, "Ziyaretçi olarak devam et").click();
  await expect(heading(page, "Pazar")).toBeVisible();
  await expect(page).toHaveURL("/pazar");

  await link(page, "İlan ver").click();
  await expect(text(page, "İlan vermek için giriş yapın")).toBeVisible();
  await expect(page).toHaveURL("/giris?neden=ilan&sonra=%2Filan-ver");
  await page.goBack();
  await expect(heading(page, "Pazar")).toBeVisible();
  await expect(page).toHaveURL("/pazar");

  await page.goto("/giris?neden=ilan&sonra=%2Filan-ver");
  await button(page, "Geri").click();
  await expect(heading(page, "Pazar")).toBeVisible();

  await link(page, "İlan ver").click();
  await signIn(page, await world.signUp());
  await fillIn(page, { "Adınız veya işletmenizin adı": "Ova Çiftliği" });
  await page.goBack();
  await expect(page).toHaveURL(/neden=ilan/);
  await expect(field(page, "Adınız veya işletmenizin adı")).toHaveValue("Ova Çiftliği");
  await expect(page.getByRole("radio", { name: /Çiftçi/ })).toBeChecked();
});

test("two tabs sign out and in together, and neither loses the other's draft", async ({ open, world }) => {
  const [farmer, member] = [await world.farmer(), await world.member()];
  const page = await open("/hesap", { as: farmer });
  await expect(button(page, "Çıkış yap")).toBeVisible();
  const other = await page.context().newPage();
  await other.route("**/me/drafts/*", () => {});
  await other.goto("/ilan-ver");
  await fillIn(other, { Başlık: "Öbür sekmeden" });
  await expect(text(other, "Taslak bu cihaza kaydedildi")).toBeVisible();

  await button(page, "Çıkış yap").click();
  await button(dialog(page), "Çıkış yap").click();
  await expect(field(other, "Telefon veya e-posta")).toBeVisible();
  await expect(text(other, "Oturumunuz sona erdi")).toBeHidden();
  await expect.poll(() => other.evaluate(() => JSON.stringify(localStorage))).not.toContain(farmer.id);
  const { token } = await world.visitor.ok.post("/auth/sign-in", { login: farmer.login, password: PASSWORD });
  const drafts = await page.request.get("/me/drafts", { headers: { authorization: `Bearer ${token}` } });
  expect((await drafts.json()).items).toMatchObject([{ content: { title: "Öbür sekmeden" } }]);

  await signIn(other, member);
  await tab(page, "Profil").click();
  await expect(heading(page, "Örnek Üye")).toBeVisible();
});

test("after an expired sign-in, a visitor or another account sees nothing of the first", async ({
  open,
  world,
}) => {
  const [first, second] = [await world.farmer(), await world.farmer()];
  const ad = await first.ok.post("/ads", sampleAd());
  const page = await open("/pazar", { as: first });
  await field(page, "Ürün ara").fill("dolu vurmuş elma");
  await page.keyboard.press("Enter");
  const kept = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(kept).toContain("dolu vurmuş elma");
  await page.goto(`/ilan-ver?duzenle=${ad.id}`);
  await expect(field(page, "Başlık")).toHaveValue(ad.title);
  await first.post("/auth/sign-out");
  await expect(text(page, "Oturumunuz sona erdi. Giriş yapınca")).toBeVisible();
  await signIn(page, second);
  await expect(text(page, "Bu ilan sizin değil")).toBeVisible();
  await expect.poll(kept).not.toContain("dolu vurmuş elma");

  const token = await page.evaluate(() => localStorage.token);
  await page.request.post("/auth/sign-out", { headers: { authorization: `Bearer ${token}` } });
  await button(page, "Ziyaretçi olarak devam et").click();
  await expect(heading(page, "Pazar")).toBeVisible();
});
