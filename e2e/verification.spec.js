import { DAY } from "@tarim-agi/rules/time";
import sharp from "sharp";

import { applyForBadge, grantBadge } from "#server/testing/experts.js";
import { samplePdf } from "#server/testing/pdfs.js";

import {
  button,
  chooseFiles,
  dialog,
  field,
  fillIn,
  heading,
  link,
  photoFile,
  text,
} from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";

const BADGE = /rozetin anlamı/;

async function addDocument(page, size) {
  await chooseFiles(page, button(page, /Fotoğraf ekle/), [await photoFile(size)]);
  await expect(text(page, "Yakınlaştırıp")).toBeVisible();
}

const photosOnDevice = (page) =>
  page.evaluate(async () => {
    const outcome = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await outcome(indexedDB.open("photos"));
    return outcome(database.transaction("photos").objectStore("photos").count());
  });

test("an expert applies, a moderator approves, and the badge and a notification arrive live @wide", async ({
  open,
  world,
}) => {
  const expert = await world.expert({ displayName: "Ova Danışmanlık" });
  const page = await open("/hesap", { as: expert });
  await link(page, "Doğrulama için başvurun").click();
  await expect(text(page, "Yalnızca siz ve moderatörler")).toBeVisible();
  await expect(text(page, "Doğrulama ücretsizdir.")).toBeVisible();

  await field(page, "Meslek veya unvan").fill("veter");
  await button(page, "Veteriner Hekim").click();
  await button(page, "Başvuruyu gönder").click();
  await expect(text(page, "belgenizi ekleyin")).toBeVisible();
  await addDocument(page, { width: 3600, height: 2400 });
  await button(page, "Yakınlaştır").click();
  await fillIn(page, { Not: "Oda sicil no 1234" });
  await expect(button(page, "Uzaklaştır")).toBeVisible();
  await button(page, "Başvuruyu gönder").click();
  await expect(heading(page, "Başvurunuz bize ulaştı")).toBeVisible();
  await expect.poll(() => photosOnDevice(page)).toBe(0);

  const [{ documentUrl }] = (await expert.ok.get("/me/verification-requests")).items;
  const stored = await fetch(world.url + documentUrl, {
    headers: { authorization: `Bearer ${expert.token}` },
  });
  expect(await sharp(await stored.arrayBuffer()).metadata()).toMatchObject({ width: 2400, height: 1600 });
  await button(page, "Geri").click();
  await expect(text(page, "tarihinde gönderildi")).toBeVisible();

  const desk = await open("/moderasyon", { as: await world.moderator() });
  await link(desk, /Ova Danışmanlık/).click();
  await expect(desk).toHaveURL(/basvuru/);
  await desk.reload();
  await expect(text(desk, "Oda sicil no 1234")).toBeVisible();
  await button(desk, "Onayla").click();
  await button(dialog(desk), "Onayla").click();
  await expect(heading(desk, "Bekleyen başvuru yok")).toBeVisible();

  await expect(text(page, "Profiliniz doğrulandı. “Veteriner Hekim”")).toBeVisible();
  await expect(button(page, BADGE)).toBeVisible();

  await page.goto("/uzmanlar");
  await link(page, "Bildirimler, 1 okunmamış").click();
  await expect(text(page, "Doğrulama başvurunuz onaylandı")).toBeVisible();
  await expect(button(await open(`/profil/${expert.id}`), BADGE)).toContainText("Veteriner Hekim");
});

test("a pending request blocks another until it is withdrawn", async ({ open, world }) => {
  const expert = await world.expert();
  await applyForBadge(expert);
  const page = await open("/hesap/dogrulama", { as: expert });
  await expect(button(page, "Başvuruyu gönder")).toBeDisabled();
  await expect(text(page, "Başvurunuz inceleniyor")).toBeVisible();

  await button(page, "Başvuruyu geri çek").click();
  await button(page, "Geri çek").click();
  await expect(field(page, "Meslek veya unvan")).toHaveValue("Ziraat Mühendisi");
  await addDocument(page);
  await button(page, "Geri").click();
  await expect(heading(page, "Kaydetmeden çıkılsın mı?")).toBeVisible();
  await button(page, "Vazgeç").click();

  // Another device is first.
  await applyForBadge(expert, { profession: "Zooteknist" });
  await button(page, "Başvuruyu gönder").click();
  await expect(text(page, "Zooteknist")).toBeVisible();
  await expect(button(page, "Başvuruyu gönder")).toBeDisabled();
});

test("a rejection gives its reason and a way to apply again, also after a failed upload", async ({
  open,
  world,
}) => {
  const [expert, moderator] = [await world.expert(), await world.moderator()];
  const { id } = await applyForBadge(expert, { note: "2015 mezunuyum" });
  await moderator.ok.post(`/moderation/verification-requests/${id}/reject`, { reason: "Belge okunmuyor" });
  const page = await open("/hesap", { as: expert });
  await expect(
    text(page, "“Ziraat Mühendisi” başvurunuz reddedildi. Gerekçe: Belge okunmuyor"),
  ).toBeVisible();

  await link(page, "Yeniden başvur").click();
  await expect(field(page, "Not")).toHaveValue("2015 mezunuyum");
  await page.route("**/uploads?*", (route) => route.fulfill({ status: 500 }), { times: 1 });
  await chooseFiles(page, button(page, /Fotoğraf ekle/), [await photoFile()]);
  await expect(text(page, "Yüklenemeyen fotoğraf var")).toBeVisible();
  await expect(button(page, "Başvuruyu gönder")).toBeDisabled();
  await button(page, "Yeniden dene").click();
  await button(page, "Başvuruyu gönder").click();
  await expect(heading(page, "Başvurunuz bize ulaştı")).toBeVisible();
});

test("the badge keeps what was approved through edits, until it is revoked", async ({ open, world }) => {
  const [expert, moderator] = [await world.expert({ displayName: "Ayşe Demir" }), await world.moderator()];
  await grantBadge(moderator, expert);
  const nextWeek = (page) => page.clock.install({ time: Date.now() + 8 * DAY });
  const page = await open("/hesap", { as: expert, prepare: nextWeek });
  await link(page, "Profili düzenle").click();
  await fillIn(page, { "Adınız veya işletmenizin adı": "Demir Tarım", Meslek: "Sera Uzmanı" });
  await button(page, "Kaydet").click();
  await expect(heading(page, "Demir Tarım")).toBeVisible();
  await expect(text(page, "1 / 3")).toBeVisible();
  await expect(text(page, "Profiliniz doğrulandı.")).toHaveCount(0);

  const visitor = await open(`/profil/${expert.id}`);
  await expect(text(visitor, "Sera Uzmanı (kendi beyanı)")).toBeVisible();
  await button(visitor, BADGE).click();
  await expect(dialog(visitor)).toContainText(
    /Onaylanan meslekZiraat Mühendisi.*Onay tarihi\d+ \S+ \d{4}.*adıAyşe Demir/,
  );

  await moderator.ok.post(`/moderation/profiles/${expert.id}/revoke-verification`, {
    reason: "Belge geçersiz",
  });
  await expect(text(page, "Rozetiniz geri alındı. Gerekçe: Belge geçersiz")).toBeVisible();
  await expect(button(page, BADGE)).toHaveCount(0);
  await link(page, "Yeniden başvur").click();
  await expect(button(page, "Başvuruyu gönder")).toBeEnabled();
});

test("a verified expert applies for another profession with a PDF, whose pages a moderator turns", async ({
  open,
  world,
}) => {
  const [expert, moderator] = [await world.expert(), await world.moderator()];
  await grantBadge(moderator, expert);
  const page = await open("/hesap/dogrulama", { as: expert });
  const addPdf = (pages) =>
    chooseFiles(page, button(page, /PDF ekle/), [
      { name: "belge.pdf", mimeType: "application/pdf", buffer: samplePdf({ pages }) },
    ]);

  await button(page, "Başka bir meslek için başvur").click();
  await fillIn(page, {
    "Meslek veya unvan": "Veteriner Hekim",
    "Barkod veya oda sicil numarası": "YOK1A2B3C",
  });
  await addPdf(6);
  await expect(text(page, "Bu PDF 6 sayfa.")).toBeVisible();
  await addPdf(2);
  await expect(text(page, "Sayfa 1 / 2")).toBeVisible();
  await button(page, "Başvuruyu gönder").click();
  await expect(heading(page, "Başvurunuz bize ulaştı")).toBeVisible();

  const desk = await open("/moderasyon", { as: moderator });
  await link(desk, /Örnek Danışmanlık/).click();
  await expect(text(desk, "YOK1A2B3C")).toBeVisible();
  await expect(text(desk, "Şimdiki rozeti: Ziraat Mühendisi.")).toBeVisible();
  await Promise.all([desk.waitForResponse("**/documents/*/2.jpg"), button(desk, "Sonraki sayfa").click()]);
  await button(desk, "Döndür").click();
  await expect(
    desk.locator("[style*='rotate(90deg)']").getByRole("img", { name: "Başvuru belgesi" }),
  ).toBeVisible();
  await button(desk, "Onayla").click();
  await button(dialog(desk), "Onayla").click();
  await expect(button(page, BADGE)).toContainText("Veteriner Hekim");
});
