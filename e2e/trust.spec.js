import { readFile } from "node:fs/promises";

import { erasureAt } from "@tarim-agi/rules/deletion";
import { AD_LIMITS } from "@tarim-agi/rules/limits";

import { applyForBadge, grantBadge } from "#server/testing/experts.js";
import { postReply, postTopic } from "#server/testing/forums.js";
import { sampleAd } from "#server/testing/samples.js";
import { unzip } from "#server/testing/unzip.js";

import { button, dialog, field, heading, link, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { loseResponse, signIn } from "./support/journeys.js";

const inTurkish = (moment) =>
  new Date(moment).toLocaleDateString("tr", { dateStyle: "long", timeZone: "Europe/Istanbul" });

async function downloadData(page) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, /Verilerimi indir/).click()]);
  expect(file.suggestedFilename()).toBe("tarim-agi-verilerim.zip");
  return JSON.parse((await unzip(await readFile(await file.path())))["tarim-agi-verilerim.json"]);
}

async function requestDeletion(page) {
  await button(page, "Hesabımın silinmesini iste").click();
  await button(dialog(page), "Hesabımı sil").click();
  await expect(heading(page, "Silme isteğiniz alındı")).toBeFocused();
}

test("help opens from the sign-in, and sends people to the host only if it can be reached", async ({
  open,
  world,
}) => {
  const page = await open("/");
  await link(page, "Yardım").click();
  await expect(text(page, "yeni hesap açabilirsiniz")).toBeVisible();
  await link(page, "Gizlilik ve verilerim").click();
  await expect(heading(page, "Haklarınız")).toBeVisible();
  await expect(text(page, /veri sorumlusuna|Bize ulaşın/)).toHaveCount(0);

  world.context.settings.operatorContact = "bilgi@ornek.example";
  await expect(text(await open("/yardim"), "bizden isteyin: bilgi@ornek.example")).toBeVisible();
});

test("the chosen text size multiplies the browser's own, and survives a restart", async ({ open }) => {
  const page = await open("/hesap");
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 20 } });
  await button(page, /Yazı boyutu/).click();
  await page.getByRole("radio", { name: "Çok büyük" }).click();
  await expect(text(page, "Yazı boyutu")).toHaveCSS("font-size", "30px");
  await page.reload();
  await expect(text(page, "Yazı boyutu")).toHaveCSS("font-size", "30px");
});

test("a visitor reads the promise and the privacy page, from the sign-in", async ({ open, world }) => {
  Object.assign(world.context.settings, {
    operatorName: "Örnek Kooperatif",
    operatorContact: "bilgi@ornek.example",
  });
  const page = await open("/");
  await link(page, "Ücretsiz kullanım sözümüz").click();
  await expect(page).toHaveURL(/\/ucretsiz$/);
  await expect(page.getByRole("listitem").first()).toHaveText(`Aynı anda yayındaki ilan${AD_LIMITS.active}`);
  await expect(text(page, "ilanı yukarı taşımaz")).toBeVisible();

  await link(page, "Gizlilik ve verilerim").click();
  await expect(text(page, /Örnek Kooperatif\s+İletişim: bilgi@ornek.example/)).toBeVisible();
  await expect(text(page, "Mapbox")).toBeHidden();
  await expect(button(page, /Verilerimi indir/)).toBeHidden();
});

test("asking for deletion wipes the device and takes the profile out of search and Explore at once", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer({ displayName: "Ayrılan Çiftlik" });
  await world.farmer({ displayName: "Kalan Çiftlik" });
  await farmer.ok.post("/ads", sampleAd());
  const neighbour = await open("/pazar", { as: await world.member() });

  async function expectListed(isListed) {
    for (const address of ["/kisiler?ara=çiftlik", "/kesfet?gorunum=liste"]) {
      await neighbour.goto(address);
      await expect(link(neighbour, "Kalan Çiftlik")).toBeVisible();
      await expect(link(neighbour, "Ayrılan Çiftlik")).toHaveCount(Number(isListed));
    }
  }
  await expectListed(true);

  const page = await open("/hesap", { as: farmer });
  await link(page, "Gizlilik ve verilerim").click();
  const { account, ads } = await downloadData(page);
  expect([account.login, ads[0].title]).toEqual([farmer.login, "Ekmeklik buğday"]);

  await link(page, "Hesabımı sil").click();
  await button(page, "Hesabımın silinmesini iste").click();
  await expect(dialog(page)).toContainText(inTurkish(erasureAt(Date.now())));
  await button(dialog(page), "Vazgeç").click();
  await requestDeletion(page);
  await expectListed(false);

  for (const secret of [farmer.token, farmer.id, "Ayrılan"])
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(secret);
  await button(page, "Kapat").click();
  await expect(text(page, "Henüz ilan yok")).toBeVisible();
});

test("a visitor signs in to delete the account, and later comes back and cancels", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const moderator = await world.moderator();
  await farmer.ok.post("/ads", sampleAd());
  const page = await open("/hesap-silme");
  await link(page, "Giriş yap ve devam et").click();
  await expect(page).toHaveURL("/giris?neden=silme&sonra=%2Fhesap-silme");
  await page.reload();
  await signIn(page, farmer);
  await page.getByRole("checkbox", { name: /Beklemek istemiyorum/ }).click();
  await requestDeletion(page);
  expect((await moderator.ok.get("/moderation/deletion-requests")).items).toMatchObject([{ early: true }]);
  await (await world.member()).ok.post("/me/deletion-request", {});
  await expect(link(await open("/hesap", { as: moderator }), "Moderasyon")).toContainText("1 bekliyor");

  await button(page, "Kapat").click();
  await tab(page, "Profil").click();
  await button(page, /Tema/).click();
  await page.getByRole("radio", { name: "Koyu" }).click();
  const refused = [];
  page.on("response", (answer) => answer.status() === 403 && refused.push(answer.url()));
  await link(page, "Giriş yap veya kayıt ol").click();
  await signIn(page, farmer);
  await expect(text(page, inTurkish(erasureAt(Date.now())))).toBeVisible();
  expect((await downloadData(page)).ads).toHaveLength(1);

  await page.goto("/pazar");
  await expect(heading(page, "Hesabınız silinmek üzere")).toBeVisible();
  const themeSent = page.waitForRequest((call) => call.method() === "PUT" && call.url().endsWith("/me"));
  await button(page, "Silmekten vazgeç").click();
  await expect(link(page, "Ekmeklik buğday")).toBeVisible();
  expect((await themeSent).postDataJSON()).toMatchObject({ theme: "dark" });
  expect(refused).toEqual([]);
});

test("a deletion whose response is lost warns first, says that it went through and wipes both devices", async ({
  open,
  world,
}) => {
  const expert = await world.expert({ phone: "0532 123 45 67" });
  await applyForBadge(expert);
  const other = await open("/hizmet-ekle", { as: expert });
  await expect(other.getByLabel("Başlık")).toBeVisible();
  await other.context().setOffline(true);
  await other.getByLabel("Başlık").fill("Gizli taslak");
  await expect(text(other, "Taslak bu cihaza kaydedildi")).toBeVisible();

  const page = await open("/hesap-silme", { as: expert });
  await expect(text(page, "doğrulama başvurunuz iptal edilir")).toBeVisible();
  await loseResponse(page, "**/me/deletion-request");
  await requestDeletion(page);
  await other.context().setOffline(false);

  for (const device of [page, other]) {
    await expect(text(device, `en geç ${inTurkish(erasureAt(Date.now()))}`)).toBeVisible();
    await expect
      .poll(() => device.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(new RegExp([expert.token, expert.id, "5321234567", "Gizli taslak"].join("|")));
  }
});

test("an account that was never set up is deleted without giving more data", async ({ open, world }) => {
  const newcomer = await world.signUp();
  const page = await open("/pazar", { as: newcomer });
  await button(page, "Hesap seçenekleri").click();
  await button(page, "Hesabımı sil").click();
  await requestDeletion(page);

  await page.goto("/giris");
  await signIn(page, newcomer);
  await button(page, "Çıkış yap").click();
  await button(dialog(page), "Çıkış yap").click();
  await expect(heading(page, "Pazar")).toBeVisible();
});

test("a visitor signs in to report an ad, blocks its seller and lifts the block", async ({ open, world }) => {
  const [farmer, member, moderator] = [await world.farmer(), await world.member(), await world.moderator()];
  const ad = await farmer.ok.post("/ads", sampleAd());
  const page = await open(`/ilan/${ad.id}`);
  await expect(text(page, "Önceden kapora göndermeyin.")).toBeVisible();
  await link(page, "Şikâyet et").click();
  await signIn(page, member);

  await field(page, "Açıklama").fill("Görmeden para istedi.");
  await button(page, "Şikâyeti gönder").click();
  await expect(text(page, "Şikâyet nedenini seçin.")).toBeInViewport();
  await page.getByRole("radio", { name: /kapora isteme/ }).click();
  await button(page, "Şikâyeti gönder").click();
  await expect(heading(page, "Şikâyetiniz alındı")).toBeFocused();
  expect((await moderator.ok.get("/moderation/reports")).items).toMatchObject([
    { targetId: ad.id, reports: [{ note: "Görmeden para istedi." }] },
  ]);

  await button(page, "Engelle").click();
  await button(dialog(page), "Engelle").click();
  await expect(button(page, "Engeli kaldır")).toBeVisible();
  await button(page, "Geri dön").click();
  await expect(heading(page, "Ekmeklik buğday")).toBeVisible();
  expect((await farmer.post("/follows", { followeeId: member.id })).status).toBe(403);

  await page.goto("/gizlilik");
  await link(page, "Engellediklerim").click();
  await expect(link(page, "Örnek Çiftlik")).toBeVisible();
  await button(page, "Engeli kaldır").click();
  await expect(heading(page, "Kimseyi engellemediniz")).toBeVisible();
  await farmer.ok.post("/follows", { followeeId: member.id });
});

test("a topic's card shows its author's badge, and a hidden reply does not stand above “no replies”", async ({
  open,
  world,
}) => {
  const [moderator, expert, writer] = [await world.moderator(), await world.expert(), await world.member()];
  await grantBadge(moderator, expert);
  const topic = await postTopic(expert);
  const { id } = await postReply(writer, topic);
  await moderator.ok.post("/moderation/hidings", {
    targetType: "reply",
    targetId: id,
    reason: "Reklam içeriyor",
  });

  const page = await open(`/konu/${topic.id}?yanit=${id}`, { as: writer });
  await expect(page.getByRole("article").last()).toContainText("Havalandırmayı artırın.");
  await expect(text(page, "Henüz yanıt yok")).toBeHidden();
  await page.goto(`/forum/${topic.forumId}`);
  await expect(link(page, /Doğrulanmış/)).toContainText(topic.title);
});
