import { grantBadge } from "#server/testing/experts.js";
import { GREENHOUSE, postReply, postTopic } from "#server/testing/forums.js";
import { hideAs } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";

import { button, dialog, heading, link, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";

const TITLE = '<b>Taze</b> & "ucuz" $& </script>';

/** Stands in for the system's tray, which a browser without a screen lacks. Runs in the page. */
function fakeTray(permission) {
  window.tray = [];
  window.Notification = class {
    static permission = permission;
    static requestPermission = async () => (Notification.permission = "granted");
    constructor(title, { body }) {
      window.tray.push(Object.assign(this, { text: `${title}\n${body}` }));
    }
    close() {
      window.tray = window.tray.filter((shown) => shown !== this);
    }
  };
}

const withTray = (permission) => (page) => page.addInitScript(fakeTray, permission);
const trayOf = (page) => page.evaluate(() => window.tray.map((shown) => shown.text));

const setInFront = (page, isInFront) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
    },
    isInFront ? "visible" : "hidden",
  );

const socketsOf = (world) => world.context.realtime.io.of("/").sockets;
const untilConnected = (world, count) => expect.poll(() => socketsOf(world).size).toBe(count);

const bell = (page) => link(page, /^Bildirimler/);
const expectUnread = (page, count) =>
  expect(bell(page)).toHaveAccessibleName(count ? `Bildirimler, ${count} okunmamış` : "Bildirimler");
const rows = (page) => page.getByRole("main").getByRole("button", { name: /önce/ });

async function followedFarmer(world, follower) {
  const farmer = await world.farmer();
  await follower.ok.post("/follows", { followeeId: farmer.id });
  return farmer;
}

test("check 8: a topic in an interest reaches that user's tray and inbox, and not its author's", async ({
  open,
  world,
}) => {
  const [a, b] = [
    await world.member({ interests: [GREENHOUSE] }),
    await world.member({ interests: [GREENHOUSE] }),
  ];
  const pageOfA = await open("/bildirimler", { as: a, prepare: withTray("default") });
  const pageOfB = await open("/pazar", { as: b, prepare: withTray("granted") });

  await expect(heading(pageOfA, "Henüz bildiriminiz yok")).toBeVisible();
  expect(await pageOfA.evaluate(() => Notification.permission)).toBe("default");
  await button(pageOfA, "Bildirimlere izin ver").click();
  await expect(button(pageOfA, "Bildirimlere izin ver")).toBeHidden();
  await untilConnected(world, 2);
  await Promise.all([pageOfA, pageOfB].map((page) => setInFront(page, false)));

  const topic = await postTopic(b, { title: TITLE });
  await expect.poll(() => trayOf(pageOfA)).toEqual([expect.stringContaining(TITLE)]);
  await expect(rows(pageOfA)).toContainText([TITLE]);

  // A second topic within ten minutes goes to the inbox only.
  await postTopic(b, { title: "Serada gece ısıtması" });
  await expect(rows(pageOfA)).toContainText(["Serada gece ısıtması", TITLE]);
  expect(await trayOf(pageOfA)).toHaveLength(1);

  await pageOfA.evaluate(() => window.tray[0].onclick());
  await expect(pageOfA).toHaveURL(`/konu/${topic.id}`);
  await expect.poll(async () => (await a.ok.get("/notifications")).unreadCount).toBe(1);

  await expectUnread(pageOfB, 0);
  await bell(pageOfB).click();
  await expect(heading(pageOfB, "Henüz bildiriminiz yok")).toBeVisible();
  expect(await trayOf(pageOfB)).toEqual([]);
});

test("what came in a gap is shown once after reconnecting, and sign-out clears it", async ({
  open,
  world,
}) => {
  const [asker, helper] = [await world.member(), await world.expert()];
  const topic = await postTopic(asker);
  const page = await open("/pazar", { as: asker, prepare: withTray("granted") });
  await untilConnected(world, 1);
  await expect.poll(async () => (await asker.ok.get("/me")).pushToken).not.toBeNull();
  await setInFront(page, false);

  let isAway = true;
  let refusals = 0;
  world.context.realtime.io.use((_socket, next) =>
    next(isAway && ++refusals ? new Error("unavailable") : undefined),
  );
  world.context.realtime.io.disconnectSockets(true);
  await expect.poll(() => refusals).toBeGreaterThan(0);
  await postReply(helper, topic);
  isAway = false;
  await untilConnected(world, 1);
  await expectUnread(page, 1);
  expect(await trayOf(page)).toHaveLength(1);

  await page.reload();
  await expectUnread(page, 1);
  await expect(button(page, "Aç")).toBeHidden();
  await setInFront(page, false);
  await postReply(helper, topic, "Sulamayı da azaltın.");
  await expectUnread(page, 2);
  expect(await trayOf(page)).toHaveLength(1);

  await setInFront(page, true);
  await tab(page, "Profil").click();
  await button(page, "Çıkış yap").click();
  await button(dialog(page), "Çıkış yap").click();
  await expect.poll(() => trayOf(page)).toEqual([]);
  await untilConnected(world, 0);
  await expectUnread(page, 0);
  expect(await page.evaluate(() => [localStorage.pushToken, localStorage.shownPushes])).toEqual([
    undefined,
    undefined,
  ]);
});

test("a reply is announced on returning, even under more than a page of quiet notifications", async ({
  open,
  world,
}) => {
  const asker = await world.member({ mutedPushes: ["new_ad_from_followed"] });
  const farmer = await followedFarmer(world, asker);
  const topic = await postTopic(asker);
  const page = await open("/pazar", { as: asker });
  await page.waitForFunction(() => localStorage.inboxCheckedUntil);
  await page.goto("about:blank");

  const reply = await postReply(farmer, topic);
  for (let count = 0; count < 25; count += 1) await farmer.ok.post("/ads", sampleAd());
  await world.runJob("deliver-announcements");
  await page.goto("/pazar");
  await button(page, "Aç").click();
  await expect(page).toHaveURL(`/konu/${topic.id}?yanit=${reply.id}`);

  await page.goto("/forum");
  await expect(link(page, topic.title)).toContainText("1 yanıt");
  await untilConnected(world, 1);
  await postReply(farmer, topic);
  await expect(link(page, topic.title)).toContainText("2 yanıt");
  await expectUnread(page, 26);
  await link(page, topic.title).click();
  await expect.poll(async () => (await asker.ok.get("/notifications")).unreadCount).toBe(25);
});

test("a toast opens its target, the inbox marks read, and a target that is gone says so", async ({
  open,
  world,
}) => {
  const buyer = await world.member();
  const farmer = await followedFarmer(world, buyer);
  const page = await open("/pazar", { as: buyer });
  await untilConnected(world, 1);

  const ad = await farmer.ok.post("/ads", sampleAd());
  await button(page, "Aç").click();
  await expect(page).toHaveURL(`/ilan/${ad.id}`);
  await button(page, "Geri").click();

  await farmer.ok.post("/ads", sampleAd({ title: "Yemlik arpa" }));
  const withdrawn = await farmer.ok.post("/ads", sampleAd({ title: "Kuru fasulye" }));
  await farmer.ok.post("/ads", sampleAd({ title: "Yeşil mercimek" }));
  await expectUnread(page, 3);
  await bell(page).click();
  await expect(rows(page)).toContainText([
    /mercimek.*Okunmadı/,
    /fasulye.*Okunmadı/,
    /arpa.*Okunmadı/,
    /önce$/,
  ]);

  await farmer.ok.delete(`/ads/${withdrawn.id}`);
  await rows(page).nth(1).click();
  await expect(text(page, "içerik kaldırılmış olabilir")).toBeVisible();

  // The address that a tap opens when no tab is open.
  const [newest] = (await buyer.ok.get("/notifications")).items;
  await page.goto(`/bildirimler?ac=${newest.id}`);
  await expect(heading(page, "Yeşil mercimek")).toBeVisible();
  await button(page, "Geri").click();
  await expect(text(page, "1 okunmamış")).toBeVisible();
  await button(page, "Tümünü okundu işaretle").click();
  await expect(text(page, "Okunmadı")).toHaveCount(0);
  expect((await buyer.ok.get("/notifications")).unreadCount).toBe(0);
});

test("a toggle silences the push and not the inbox, and a decision updates the own profile", async ({
  open,
  world,
}) => {
  const expert = await world.expert();
  const farmer = await followedFarmer(world, expert);
  const page = await open("/bildirimler/ayarlar", { as: expert, prepare: withTray("granted") });
  const toggle = (name) => page.getByRole("switch", { name });
  await expect(text(page, "Uygulama kapalıyken bildirim anında gelmez")).toBeVisible();

  await toggle("Yeni ilanlar").click();
  await toggle("Yeni konular").press("Space");
  await expect
    .poll(async () => (await expert.ok.get("/me")).mutedPushes.toSorted())
    .toEqual(["new_ad_from_followed", "new_topic"]);
  await page.reload();
  await expect(toggle("Yeni ilanlar")).not.toBeChecked();
  await expect(toggle("Yanıtlar")).toBeChecked();

  await page.goto("/pazar");
  await expectUnread(page, 0);
  await setInFront(page, false);
  await farmer.ok.post("/ads", sampleAd());
  await expectUnread(page, 1);
  expect(await trayOf(page)).toEqual([]);

  await grantBadge(await world.moderator(), expert);
  await expectUnread(page, 2);
  expect(await trayOf(page)).toHaveLength(1);
  await page.waitForFunction(
    () => JSON.parse(localStorage.session).state.profile.verification === "verified",
  );
});

test("only replies that come into view are read, and another device's bell follows", async ({
  open,
  world,
}) => {
  const [asker, neighbour] = [await world.member(), await world.member()];
  const topic = await postTopic(asker);
  const replies = [];
  while (replies.length < 25) replies.push(await postReply(neighbour, topic, `${replies.length + 1}. öneri`));
  const firstUnread = async () => {
    const unread = (await asker.all("/notifications")).findLast(({ read }) => !read);
    return replies.find(({ id }) => id === unread?.replyId)?.body;
  };
  const other = await open("/pazar", { as: asker });
  await expectUnread(other, 25);

  const page = await open(`/konu/${topic.id}`, { as: asker });
  await expect.poll(firstUnread).toMatch(/^[2-6]\. /);
  for (let body = await firstUnread(); body; body = await firstUnread()) {
    const reply = page.getByRole("article").filter({ has: page.getByText(body, { exact: true }) });
    await reply.evaluate((card) => card.parentElement.parentElement.scrollIntoView());
    await expect.poll(firstUnread).not.toBe(body);
  }
  await expectUnread(other, 0);
});

test("a sign-in that was ended elsewhere leads to the welcome without a tap", async ({ open, world }) => {
  const member = await world.member();
  const page = await open("/pazar", { as: member });
  await untilConnected(world, 1);

  await member.ok.post("/auth/sign-out");
  await expect(button(page, "Giriş yap")).toBeVisible();
});

test("a notice about a reply opens its topic", async ({ open, world }) => {
  const author = await world.member();
  const topic = await postTopic(await world.farmer());
  await hideAs(await world.moderator(), "reply", await postReply(author, topic));

  const page = await open("/forum", { as: author });
  await expect(button(page, "Aç")).toBeVisible();
  await bell(page).click();
  const notice = button(page, /Yanıtınız moderatör kararıyla gizlendi/);
  await expect(notice).toBeVisible();
  expect(await button(page, "Aç").count()).toBe(0);
  await notice.click();
  await expect(heading(page, topic.title)).toBeVisible();
});
