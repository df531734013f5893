import { DAY } from "@tarim-agi/rules/time";

import { applyForBadge } from "#server/testing/experts.js";
import { hideAs, newMembers, REASON, reportAs } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";

import { button, card, dialog, field, fillIn, heading, link, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";

const choose = (page, name) => page.getByRole("radio", { name }).click();
const segment = (page, name) => page.getByRole("tab", { name }).click();

const expectPhoto = (scope) =>
  expect(scope.locator("img[src^='data:']").first()).toHaveJSProperty("naturalWidth", 320);

/** Taps a decision, gives the reason if there is one, and confirms. */
async function decide(page, scope, label, reason) {
  await button(scope, label).click();
  if (reason) await field(dialog(page), "Gerekçe").fill(reason);
  await button(dialog(page), label).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("only a moderator is offered moderation or let in", async ({ open, world }) => {
  const page = await open("/hesap", { as: await world.member() });
  await expect(link(page, "Gizlilik ve verilerim")).toBeVisible();
  await expect(link(page, "Moderasyon")).toBeHidden();
  await page.goto("/moderasyon");
  await expect(heading(page, "Bu bölüm moderatörler içindir")).toBeVisible();
});

test("reports hide an ad until a moderator dismisses them, or hides it and undoes that", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const photos = [(await farmer.ok.upload()).url];
  const wheat = await farmer.ok.post("/ads", sampleAd({ photos }));
  const poison = await farmer.ok.post(
    "/ads",
    sampleAd({ title: "Etiketsiz ot ilacı", photos: [(await farmer.ok.upload()).url] }),
  );
  const [first, ...others] = await newMembers(world);
  await reportAs(others, "ad", wheat);
  await reportAs([first], "ad", poison);
  await farmer.ok.put(`/ads/${poison.id}`, { title: "Masum bidon" });
  const statusOf = async ({ id }) => (await world.visitor.get(`/ads/${id}`)).status;

  const reporter = await open(`/ilan/${wheat.id}`, { as: first });
  await link(reporter, "Şikâyet et").click();
  await choose(reporter, "Yanlış kategori");
  await button(reporter, "Şikâyeti gönder").click();
  await expect(heading(reporter, "Şikâyetiniz alındı")).toBeVisible();
  expect(await statusOf(wheat)).toBe(404);
  const owner = await open(`/ilan/${wheat.id}`, { as: farmer });
  await expect(text(owner, "Şikâyetler nedeniyle inceleniyor.")).toBeVisible();
  await expect(link(owner, "Şikâyet et")).toBeHidden();

  const page = await open("/hesap", { as: await world.moderator() });
  await link(page, /Moderasyon\s*2/).click();
  await expect(page.getByRole("radio", { name: /2\s*Şikâyet/ })).toBeChecked();
  await expect(card(page, "Ekmeklik buğday")).toContainText(/Şikâyetlerle gizlendi.*3 şikâyet/s);
  await expect(card(page, "Etiketsiz ot ilacı")).toContainText(/Şimdiki hâli\s*Masum bidon/);
  await expectPhoto(card(page, "Ekmeklik buğday"));
  await decide(page, card(page, "Ekmeklik buğday"), "Şikâyeti reddet");
  await expect(page.getByRole("radio", { name: /1\s*Şikâyet/ })).toBeVisible();
  expect(await statusOf(wheat)).toBe(200);

  await decide(page, card(page, "Masum bidon"), "Gizle", "Zirai ilaç satılamaz.");
  await expect(heading(page, "Bekleyen şikâyet yok")).toBeVisible();
  await owner.goto(`/ilan/${poison.id}`);
  await expect(text(owner, "Gerekçe: “Zirai ilaç satılamaz.”")).toBeVisible();
  await expectPhoto(owner);
  await owner.goto("/bildirimler");
  await expect(text(owner, "Gerekçe: Zirai ilaç satılamaz.")).toBeVisible();

  await segment(page, "Kararlar");
  await decide(page, card(page, "Zirai ilaç satılamaz."), "Gizlemeyi kaldır");
  await expect(heading(page, "Gizlenen içerik yok")).toBeVisible();
  expect(await statusOf(poison)).toBe(200);
  await segment(page, "Günlük");
  await expect(page.getByRole("article")).toHaveText([
    /^Gizleme kaldırıldı/,
    /^Gizlendi/,
    /^Şikâyet reddedildi/,
  ]);
});

test("a moderator corrects and hides without a report, suspends, lifts it, and erases an account early", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const ad = await farmer.ok.post("/ads", sampleAd());
  await reportAs([await world.member()], "profile", farmer);
  for (const [displayName, early] of [
    ["Bekleyen Kişi", false],
    ["Aceleci Kişi", true],
  ])
    await (await world.member({ displayName })).ok.post("/me/deletion-request", { early });

  const page = await open(`/ilan/${ad.id}`, { as: await world.moderator() });
  await link(page, "Moderatör işlemleri").click();
  await button(page, "Düzelt").click();
  await fillIn(dialog(page), { Kategori: "Yem ve Saman" });
  await button(dialog(page), "Değiştir").click();
  await dialog(page).getByRole("searchbox").fill("arpa");
  await choose(dialog(page), "Arpa Tahıl");
  await button(dialog(page), "Düzelt").click();
  await expect(card(page, "Düzeltildi")).toContainText("→ Arpa");
  await decide(page, page, "Gizle", "Yanıltıcı fiyat");
  await expect(button(page, "Gizlemeyi kaldır")).toBeVisible();
  await button(page, "Geri").click();
  await expect(text(page, "Moderatör tarafından kaldırıldı.")).toBeVisible();

  await page.goto("/moderasyon?bolum=gizlenenler");
  await button(page, "Askıya al").click();
  await button(dialog(page), "Askıya al").click();
  await expect(text(page, "Kullanıcıya iletilecek gerekçeyi yazın.")).toBeVisible();
  await choose(page, "Sahte hesap");
  await button(dialog(page), "Askıya al").click();
  await expect(button(page, "Askıyı kaldır")).toBeVisible();
  await expect(text(await open("/hesap", { as: farmer }), "Gerekçe: “Sahte hesap”")).toBeVisible();

  await link(page, "Geçmişi").click();
  await expect(page.getByRole("article")).toHaveText([
    /^Askıya alındı.*Sahte hesap/,
    /Yanıltıcı fiyat/,
    /^Düzeltildi/,
  ]);
  await button(page, "Geri").click();
  await choose(page, "Askıdakiler");
  await decide(page, card(page, "Sahte hesap"), "Askıyı kaldır");
  await expect(heading(page, "Askıda hesap yok")).toBeVisible();
  expect((await farmer.ok.get("/me")).suspendedAt).toBeNull();

  await segment(page, "Bekleyenler");
  await choose(page, /2\s*Silme/);
  const earlyOnly = page.getByRole("checkbox", { name: "Şimdi silinebilenler" });
  await earlyOnly.click();
  await expect(page.getByRole("article")).toHaveText([/Aceleci Kişi/]);
  await decide(page, card(page, "Aceleci Kişi"), "Şimdi sil");
  await expect(heading(page, "Erken silinmeyi isteyen yok")).toBeVisible();
  await earlyOnly.click();
  await expect(page.getByRole("article")).toHaveText([/Bekleyen Kişi.*Süre dolmadan silinemez$/]);
});

test("an ad does not link to a seller whom reports hide, whose photo a moderator still sees", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  await farmer.ok.put("/me", { photoUrl: (await farmer.ok.upload()).url });
  const ad = await farmer.ok.post("/ads", sampleAd());
  await reportAs(await newMembers(world), "profile", farmer);

  const page = await open(`/ilan/${ad.id}`);
  await expect(text(page, "Örnek Çiftlik")).toBeVisible();
  await expect(link(page, /Örnek Çiftlik/).or(button(page, "Takip et"))).toBeHidden();

  const review = await open(`/profil/${farmer.id}`, { as: await world.moderator() });
  await expect(text(review, "Ekmeklik buğday")).toBeVisible();
  await expectPhoto(review);
});

test("a removed ad keeps its reason after its days are up, and offers no way back", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const ad = await farmer.ok.post("/ads", sampleAd());
  await hideAs(await world.moderator(), "ad", ad);
  world.travel(100 * DAY);

  const page = await open(`/ilan/${ad.id}`, { as: farmer });
  await expect(text(page, `“${REASON.reason}”`)).toBeVisible();
  await expect(page.getByText(/yeniden yayınla/i)).toBeHidden();
});

test("a suspended user is told why Ara gives no number, and removes what an earlier type left", async ({
  open,
  world,
}) => {
  const phone = "05321234567";
  const ad = await (await world.farmer({ phone })).ok.post("/ads", sampleAd());
  const user = await world.expert({ phone, onCall: true });
  await user.ok.put("/me", { type: "member" });
  await (await world.moderator()).ok.post(`/moderation/profiles/${user.id}/suspend`, REASON);

  const page = await open(`/ilan/${ad.id}`, { as: user });
  await button(page, "Ara").click();
  await expect(text(page, "Hesabınız askıya alındığı için")).toBeVisible();

  await page.goto("/hesap/duzenle");
  await field(page, /telefon/i).fill("");
  await page.getByRole("switch", { checked: true }).click();
  await button(page, "Kaydet").click();
  await expect.poll(() => user.ok.get("/me")).toMatchObject({ phone: null, onCall: false });
});

test("a reported topic shows where its links lead, and a reported reply opens in its topic", async ({
  open,
  world,
}) => {
  const [author, reporter] = await newMembers(world, 2);
  const topic = await author.ok.post("/topics", {
    title: "Destek başvurusu açıldı",
    body: '<ul><li><p><a href="https://tuzak.example/ode">Resmî başvuru sayfası</a></p></li></ul>',
    categoryId: 213,
  });
  const reply = await author.ok.post("/replies", { topicId: topic.id, body: "Önce harcı yatırın." });
  await reportAs([reporter], "topic", topic);
  await reportAs([reporter], "reply", reply);

  const page = await open("/moderasyon?bolum=sikayetler", { as: await world.moderator() });
  await expect(card(page, "Resmî başvuru sayfası")).toContainText("https://tuzak.example/ode");
  await link(card(page, "Önce harcı yatırın."), "Sayfasını aç").click();
  await expect(heading(page, "Destek başvurusu açıldı")).toBeVisible();
  await expect(text(page, "Önce harcı yatırın.")).toBeInViewport();
});

test("a document is reviewed without being kept, and a badge is refused, given and revoked @wide", async ({
  open,
  world,
}) => {
  const expert = await world.expert();
  await applyForBadge(expert, { note: "Oda kaydım ektedir." });
  const verification = async () => (await expert.ok.get("/me")).verification;
  const page = await open("/moderasyon", { as: await world.moderator() });

  await link(page, "Örnek Danışmanlık").click();
  const document = page.getByRole("img", { name: "Başvuru belgesi" });
  await expect(document).toHaveJSProperty("naturalWidth", 320);
  await expect(button(page, "Yakınlaştır")).toBeVisible();
  const { width } = await document.boundingBox();
  await button(page, "Yakınlaştır").click();
  await expect.poll(async () => (await document.boundingBox()).width).toBeGreaterThan(2 * width);

  // Once a page fetched later is on the device, the queue and the document have had their chance.
  await link(page, "Örnek Danışmanlık").click();
  const stored = () => page.evaluate(() => localStorage.cache ?? "");
  await expect.poll(stored).toContain("followerCount");
  expect(await stored()).not.toMatch(/moderation|data:image|Oda kaydım/);
  await button(page, "Geri").click();

  await button(page, "Reddet").click();
  await field(page, "Gerekçe").fill("Belge bulanık.");
  await button(dialog(page), "Kapat").click();
  await decide(page, page, "Reddet");
  await expect(heading(page, "Bekleyen başvuru yok")).toBeVisible();
  expect(await verification()).toBe("rejected");

  await applyForBadge(expert);
  await page.reload();
  await link(page, /Örnek Danışmanlık.*1 eski başvuru/).click();
  await expect(text(page, "Gerekçe: Belge bulanık.")).toBeVisible();
  await expert.ok.put("/me", { displayName: "Yeni Danışmanlık" });
  await decide(page, page, "Onayla");
  await expect(text(page, "Başvurudaki adı “Örnek Danışmanlık” idi.")).toBeVisible();
  expect(await verification()).toBe("pending");
  await decide(page, page, "Onayla");
  await expect(heading(page, "Bekleyen başvuru yok")).toBeVisible();
  expect(await verification()).toBe("verified");

  await segment(page, "Kararlar");
  await choose(page, "Rozetliler");
  await decide(page, page, "Rozeti geri al", "Belge başkasına ait.");
  await expect(heading(page, "Rozetli uzman bulunamadı")).toBeVisible();
  expect(await verification()).toBe("none");
});

test("a moderator who comes second is told so, changes nothing, and is led to the next application", async ({
  open,
  world,
}) => {
  const expert = await world.expert();
  const { id } = await applyForBadge(expert);
  const next = await applyForBadge(await world.expert({ displayName: "Sıradaki Uzman" }));
  const page = await open(`/moderasyon/basvuru/${id}`, { as: await world.moderator() });
  await expect(page.getByRole("img", { name: "Başvuru belgesi" })).toBeVisible();

  const colleague = await world.moderator();
  await colleague.ok.post(`/moderation/verification-requests/${id}/approve`);
  const { body } = await colleague.post(`/moderation/verification-requests/${id}/approve`);
  await decide(page, page, "Reddet", "Belge okunmuyor");
  await expect(text(page, body.message)).toBeVisible();
  await expect(page).toHaveURL(`/moderasyon/basvuru/${next.id}`);
  await expect(link(page, "Sıradaki Uzman")).toBeVisible();
  await expect(text(page, "1 bekliyor")).toBeVisible();

  await page.goto(`/moderasyon/basvuru/${id}`);
  await button(page, "Sıradaki başvuru").click();
  await expect(page).toHaveURL(`/moderasyon/basvuru/${next.id}`);
  expect((await expert.ok.get("/me")).verification).toBe("verified");
});
