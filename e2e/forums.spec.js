import { DAY } from "@tarim-agi/rules/time";

import { grantBadge } from "#server/testing/experts.js";
import { postReply, postTopic } from "#server/testing/forums.js";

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
import { signIn } from "./support/journeys.js";

const OFFLINE = "Çevrimdışısınız. Bağlantı gelince yeniden deneyin.";
const ODD_TEXT = `<b>Taze</b> & "ucuz" $& </script>`;

const replies = (page) => page.getByRole("article");
const bodyEditor = (page) => page.getByRole("textbox", { name: "Açıklama" });
const format = (page, name) => page.getByRole("switch", { name }).click();
const storedReplies = async (user, topic) =>
  (await user.all(`/replies?topic=${topic.id}`)).map(({ body }) => body);

async function reply(page, words) {
  await fillIn(page, { Yanıtınız: words });
  await button(page, "Yanıtla").click();
}

/** Opens a page, and waits until its socket has asked for live events. */
async function openWatching(open, path, user) {
  const sent = [];
  const prepare = (page) =>
    page.on("websocket", (socket) => socket.on("framesent", ({ payload }) => sent.push(payload)));
  const page = await open(path, { as: user, prepare });
  await expect.poll(() => sent.join()).toContain(":watch");
  return page;
}

test("a formatted topic survives its draft, publishing and an edit, and can be deleted @wide", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  const page = await open("/pazar", { as: farmer });
  await tab(page, "Forum").click();
  await page.getByRole("tab", { name: "Bölgesel" }).click();
  await expect(page.getByRole("main").locator('a[href^="/forum/"]').first()).toHaveText("KonyaSizin iliniz");
  await link(page, "Konya").click();
  await expect(heading(page, "Henüz konu yok")).toBeVisible();
  await link(page, "Konu aç").click();

  await button(page, "Yayınla").click();
  await expect(text(page, "Sorunuzu veya konunuzu yazın.")).toBeVisible();
  await fillIn(page, { Başlık: "Buğdayda sarı pas", Kategori: "Hastalık ve Zararlılar" });
  await bodyEditor(page).click();
  for (const [mark, words] of [
    ["Kalın", "Acil"],
    ["Eğik", "sarı pas"],
  ]) {
    await format(page, mark);
    await page.keyboard.type(words);
    await format(page, mark);
    await page.keyboard.type(", ");
  }
  await page.keyboard.type("bakanlık");
  await format(page, "Bağlantı");
  await expect(text(page, "Önce bağlantıya dönüşecek kelimeleri seçin.")).toBeVisible();
  await page.keyboard.press("Control+Shift+ArrowLeft");
  await format(page, "Bağlantı");
  await fillIn(dialog(page), { "İnternet adresi": "javascript:alert(1)" });
  await button(dialog(page), "Kaydet").click();
  await expect(text(page, "Bir internet sitesi adresi yazın")).toBeVisible();
  await fillIn(dialog(page), { "İnternet adresi": "ciftlik.example/pas" });
  await button(dialog(page), "Kaydet").click();
  await expect(bodyEditor(page)).toBeFocused();
  await page.keyboard.press("Enter");
  await format(page, "Numaralı liste");
  await page.keyboard.type("İlaçladım\nSuladım");
  await chooseFiles(page, button(page, "Fotoğraf ekle"), [await photoFile()]);
  await expect.poll(async () => (await farmer.all("/me/drafts"))[0]?.photos).toHaveLength(1);

  await page.goto("/konu-ac");
  await button(page, "Devam et").click();
  await expect(bodyEditor(page).locator("strong")).toHaveText("Acil");
  await button(page, "Yayınla").click();

  await expect(heading(page, "Konya forumu")).toBeVisible();
  await expect(page.getByText("Acil", { exact: true })).toHaveCSS("font-weight", "600");
  await expect(page.getByText("sarı pas", { exact: true })).toHaveCSS("font-style", "italic");
  await expect(link(page, "bakanlık")).toHaveAttribute("href", "https://ciftlik.example/pas");
  await expect(page.getByRole("listitem")).toHaveText(["1.İlaçladım", "2.Suladım"]);
  const [{ id }] = await farmer.all("/topics");
  const published = await farmer.ok.get(`/topics/${id}`);
  expect(published).toMatchObject({ forumId: 42, categoryId: 209, photos: [expect.any(String)] });

  await button(page, "Konu seçenekleri").click();
  await button(page, "Düzenle").click();
  await bodyEditor(page).getByText("Suladım").click();
  await page.keyboard.press("End");
  await page.keyboard.type(" da");
  await button(page, "Kaydet").click();
  await expect(page.getByRole("listitem")).toHaveText(["1.İlaçladım", "2.Suladım da"]);
  expect((await farmer.ok.get(`/topics/${id}`)).body).toBe(published.body.replace("Suladım", "Suladım da"));

  await button(page, "Konu seçenekleri").click();
  await button(page, "Sil").click();
  await button(page, "Konuyu sil").click();
  await expect(text(page, "Konunuz silindi.")).toBeVisible();
  expect(await farmer.all("/topics")).toEqual([]);
  await expect.poll(() => farmer.all("/me/drafts")).toEqual([]);
});

test("a reply arrives live, is pinned as the solution, and is edited and deleted by its author", async ({
  open,
  world,
}) => {
  const [asker, expert, neighbour] = await Promise.all([world.farmer(), world.expert(), world.member()]);
  const topic = await postTopic(asker);
  await postReply(neighbour, topic, "Bende de oldu.");
  const askerPage = await openWatching(open, `/konu/${topic.id}`, asker);
  const expertPage = await open(`/konu/${topic.id}`, { as: expert });

  await reply(expertPage, "Havalandırmayı artırın.");
  await expect(field(expertPage, "Yanıtınız")).toHaveValue("");
  for (const page of [expertPage, askerPage]) {
    await expect(replies(page)).toContainText(["Bende de oldu.", "Havalandırmayı artırın."]);
    await expect(heading(page, "2 yanıt")).toBeVisible();
    await expect(replies(page)).toHaveCount(2);
  }
  await expect(button(expertPage, "Çözüm olarak işaretle")).toHaveCount(0);

  await button(replies(askerPage).last(), "Çözüm olarak işaretle").click();
  await expect(replies(askerPage)).toHaveText([
    /^Çözüm.*Havalandırmayı/,
    /Bende de/,
    /^Çözüm.*Havalandırmayı/,
  ]);

  await fillIn(expertPage, { Yanıtınız: "Yarım kalan bir not" });
  await button(expertPage, "Yanıt seçenekleri").click();
  await button(expertPage, "Düzenle").click();
  await fillIn(expertPage, { Yanıtınız: "Gölge tülü çekin." });
  await button(expertPage, "Kaydet").click();
  await expect(replies(expertPage)).toHaveText([/^Çözüm.*Gölge tülü/, /Bende de/, /düzenlendi.*Gölge tülü/]);
  await expect(field(expertPage, "Yanıtınız")).toHaveValue("Yarım kalan bir not");

  await button(expertPage, "Yanıt seçenekleri").first().click();
  await button(expertPage, "Sil").click();
  await button(expertPage, "Yanıtı sil").click();
  await expect(replies(expertPage)).toHaveText([/Bende de oldu/]);

  // The first reply is pinned where it stands, and outlasts the question.
  await askerPage.reload();
  // The device's older copy of the thread may show first.
  await button(replies(askerPage).filter({ hasText: "Bende de" }), "Çözüm olarak işaretle").click();
  await expect(replies(askerPage)).toHaveText([/^Çözüm.*Bende de oldu.*işaretini kaldır/]);
  await asker.ok.delete(`/topics/${topic.id}`);
  await expertPage.reload();
  await expect(text(expertPage, "Yazarı bu konuyu sildi.")).toBeVisible();
  await expect(replies(expertPage)).toHaveText([/Bende de oldu/]);
  await expect(field(expertPage, "Yanıtınız")).toHaveCount(0);
});

test("offline, a cached topic opens and Reply is disabled, and what was typed waits", async ({
  open,
  world,
}) => {
  const member = await world.member();
  const topic = await postTopic(await world.farmer());
  await postReply(member, topic, "İlk yanıt");
  const page = await open("/forum/204", { as: member });
  await link(page, topic.title).click();
  await fillIn(page, { Yanıtınız: "Tarladan yazıyorum" });
  await expect(replies(page)).toHaveCount(1);
  await button(page, "Geri").click();

  await page.context().setOffline(true);
  await link(page, topic.title).click();
  await expect(heading(page, topic.title)).toBeVisible();
  await expect(replies(page)).toContainText(["İlk yanıt"]);
  await expect(button(page, "Yanıtla")).toBeDisabled();
  await expect(text(page, OFFLINE)).toBeVisible();
  await expect(field(page, "Yanıtınız")).toHaveValue("Tarladan yazıyorum");

  await fillIn(page, { Yanıtınız: "Tarladan yazıyorum, çekmiyor" });
  await page.goto("about:blank");
  await page.context().setOffline(false);
  await page.goto(`/konu/${topic.id}`);
  await button(page, "Yanıtla").click();
  await expect(replies(page)).toContainText(["İlk yanıt", "Tarladan yazıyorum, çekmiyor"]);
});

test("signal lost during a reply loses and doubles nothing", async ({ open, world }) => {
  const member = await world.member();
  const topic = await postTopic(await world.farmer());
  // Without a socket, only the requests below can tell the page what happened.
  const prepare = (page) => page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  const page = await open(`/konu/${topic.id}`, { as: member, prepare });
  await expect(heading(page, "Henüz yanıt yok")).toBeVisible();

  async function replyAndLoseSignal(words, { getsThrough }) {
    const cut = async (route) => {
      if (getsThrough) await route.fetch();
      await page.context().setOffline(true);
      await route.abort();
    };
    await page.route("**/replies", cut, { times: 1 });
    await reply(page, words);
    await expect(text(page, OFFLINE)).toBeVisible();
    await expect(field(page, "Yanıtınız")).toHaveValue(words);
  }

  await replyAndLoseSignal("Bir", { getsThrough: false });
  await page.context().setOffline(false);
  await button(page, "Yanıtla").click();
  await expect(field(page, "Yanıtınız")).toHaveValue("");

  await replyAndLoseSignal("İki", { getsThrough: true });
  await page.context().setOffline(false);
  await expect(field(page, "Yanıtınız")).toHaveValue("");

  await replyAndLoseSignal("Üç", { getsThrough: true });
  await fillIn(page, { Yanıtınız: "Üç, düzeltildi" });
  await page.context().setOffline(false);

  // The box stays as it is, focus and all, while its words move to a new draft.
  await expect(text(page, "önceki hâli zaten yayınlandı")).toBeVisible();
  await page.keyboard.type("!");
  await expect(field(page, "Yanıtınız")).toHaveValue("Üç, düzeltildi!");
  expect(await storedReplies(member, topic)).toEqual(["Bir", "İki", "Üç"]);
});

test("markup that people type stays text, and a new topic reaches its open forum", async ({
  open,
  world,
}) => {
  const [author, reader] = await Promise.all([world.member(), world.farmer()]);
  const forum = await openWatching(open, "/forum/204", reader);
  const page = await open("/konu-ac?forum=204", { as: author });
  await fillIn(page, { Başlık: ODD_TEXT });
  await bodyEditor(page).fill(ODD_TEXT);
  await chooseFiles(page, button(page, "Fotoğraf ekle"), [await photoFile()]);
  await button(page, "Yayınla").click();
  await reply(page, ODD_TEXT);

  await expect(replies(page)).toHaveCount(1);
  await expect(heading(page, "1 yanıt")).toBeVisible();
  await expect(replies(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(ODD_TEXT, { exact: true })).toHaveCount(3);
  await expect(page).toHaveTitle(`${ODD_TEXT} · Tarım Ağı`);
  await expect(link(forum, ODD_TEXT)).toBeVisible();
});

test("a visitor searches, signs in to reply, and finds blocked users collapsed", async ({ open, world }) => {
  const [asker, rude, reader] = await Promise.all([world.farmer(), world.expert(), world.member()]);
  const topic = await postTopic(asker, { title: "Çorum'da ıspanak ekimi" });
  await postTopic(asker, { title: "Başka bir soru" });
  await postReply(rude, topic, "Kaba bir söz");
  await reader.ok.put(`/me/blocks/${rude.id}`);

  const page = await open("/forum");
  await expect(link(page, topic.title)).toContainText("1 yanıt");
  await fillIn(page, { "Tüm forumlarda ara": "CORUM" });
  await expect(page.getByRole("main").getByRole("link", { name: /Çorum|soru/ })).toHaveText([
    "Çorum",
    /ıspanak ekimi/,
  ]);
  await link(page, topic.title).click();
  await expect(replies(page)).toContainText(["Kaba bir söz"]);
  await button(page, "Yanıtlamak için giriş yapın").click();
  await signIn(page, reader);

  await expect(text(page, "Engellediğiniz bir kullanıcının yazısı")).toBeVisible();
  await expect(replies(page)).toHaveCount(0);
  await button(page, "Göster").click();
  await expect(replies(page)).toContainText(["Kaba bir söz"]);

  await reply(page, "a".repeat(5001));
  await expect(page.getByRole("alert")).toContainText("5.000");
  await expect(field(page, "Yanıtınız")).toHaveValue("a".repeat(5001));
});

test("a long thread points out a linked reply, pages in order and scrolls to a sent one", async ({
  open,
  world,
}) => {
  const [asker, member] = await Promise.all([world.farmer(), world.member()]);
  const topic = await postTopic(asker, { body: "<p>Uzun bir soru.</p>".repeat(30) });
  let last;
  for (let number = 1; number <= 45; number += 1) last = await postReply(member, topic, `Deneme ${number}.`);

  const page = await open(`/konu/${topic.id}?yanit=${last.id}`, { as: asker });
  await expect(replies(page).first()).toHaveText(/^İlgili yanıt.*Deneme 45\./);
  await expect(replies(page).first()).toBeInViewport({ ratio: 1 });
  await expect(replies(page).nth(1)).toContainText("Deneme 1.");

  await reply(page, "Hepinize teşekkürler.");
  await expect(text(page, "Yanıtınız konunun sonuna eklendi.")).toBeVisible();
  await expect(async () => {
    await replies(page).last().scrollIntoViewIfNeeded();
    expect(await replies(page).last().innerText()).toContain("Hepinize teşekkürler.");
  }).toPass();
  await expect(replies(page).nth(-2)).toContainText("Deneme 45.");

  await replies(page).nth(-8).scrollIntoViewIfNeeded();
  await reply(page, "Son bir not.");
  await expect(replies(page).filter({ hasText: "Son bir not." })).toBeInViewport();
});

test("posts show badges, lead to their authors' pages, and outlive an erased account as placeholders", async ({
  open,
  world,
}) => {
  const [leaver, expert, moderator] = await Promise.all([world.member(), world.expert(), world.moderator()]);
  await grantBadge(moderator, expert);
  const topic = await postTopic(leaver);
  await postReply(expert, topic, "Gölge tülü çekin.");
  await postReply(leaver, topic, "Sağ olun.");
  await postTopic(expert, { title: "Toprak analizi zamanı" });

  const page = await open(`/konu/${topic.id}`, { as: moderator });
  await fillIn(page, { Yanıtınız: "Başı" });
  await link(replies(page).first(), "Doğrulanmış").click();
  await page.getByRole("tab", { name: "Forum yazıları" }).click();
  await expect(link(page, /Toprak analizi zamanı|Gölge tülü/)).toHaveText([/Toprak analizi/, /Gölge tülü/]);

  // The topic is now open twice, and both show one draft.
  await link(page, "Gölge tülü").click();
  await fillIn(page, { Yanıtınız: "Başı ve devamı" });
  await button(page, "Geri").click();
  await expect(heading(page, topic.title)).toHaveCount(0);
  await button(page, "Geri").click();
  await expect(field(page, "Yanıtınız")).toHaveValue("Başı ve devamı");

  await leaver.ok.post("/me/deletion-request");
  world.travel(31 * DAY);
  await world.runJob("erase-due-accounts");
  await page.reload();
  await expect(heading(page, "Silinmiş konu")).toBeVisible();
  await expect(replies(page)).toHaveText([/Gölge tülü/, /^Silinmiş kullanıcı.*bu yazı kaldırıldı\.$/]);
});
