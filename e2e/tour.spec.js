import { AxeBuilder } from "@axe-core/playwright";

import { sampleAd } from "#server/testing/samples.js";

import { button, dialog, field, heading, link, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { adCards, PRODUCT } from "./support/journeys.js";
import {
  brokenWords,
  cutOffTexts,
  furnish,
  hiddenFocusRings,
  screenPatterns,
  setFontSize,
  wording,
} from "./support/tour.js";

// Who looks at which screens. After each ">" comes a control to tap, and what it opens is looked at
// too. ":id" stands for a fitting record.
const TOURS = {
  visitor: [
    "/giris>Giriş yap>Şifremi unuttum",
    "/giris>Hesap oluştur",
    "/kosullar",
    "/hesap>Yazı boyutu",
    "/yardim",
    "/hakkinda",
    "/ucretsiz",
    "/gizlilik",
    "/pazar>Filtreler",
    "/fiyatlar",
    "/fiyatlar/:productId>Gün gün göster",
    "/ilan/:id>1. fotoğrafı büyüt",
    "/uzmanlar>Yakındakiler için yerinizi seçin",
    "/hizmet/:id",
    "/kisiler",
    "/uzmanlar>Filtreler",
    "/forum>Bölgesel",
    "/forum/:id",
    "/kesfet>Liste>Yakınımda",
    "/boyle-bir-sayfa-yok",
  ],
  farmer: [
    "/hesap>İlgi alanlarım",
    "/hesap/duzenle",
    "/hesap/guvenlik>Değiştir",
    "/hesap/ilanlarim>Fiyatı değiştir>Kapat>Diğer işlemler",
    "/hesap/fiyatlarim>Sütun yapıştır",
    "/hesap/excel>Hücreleri yapıştır",
    "/hesap/favorilerim",
    "/hesap/aramalarim",
    "/hesap/engellediklerim",
    "/hesap/sikayet/:targetType/:targetId",

    "/ilan-ver>Devam",
    "/ilan-ver?duzenle=:id>2. Fiyat ve yer>Satış koşulu ekle>3. Önizleme",
    "/ilan-ver/:id",
    "/hesap/forum-taslaklari",
    "/ilan/:id",
    "/konu/:id",
    "/konu-ac",
    "/bildirimler",
    "/bildirimler/ayarlar",
    "/profil/:id>rozetin anlamı",
  ],
  expert: [
    "/hesap",
    "/hesap/hizmetlerim",
    "/hesap/saatlerim",
    "/hesap/dogrulama",
    "/hizmet-ekle>İl seç",
    "/profil/:id/takipciler",
    "/profil/:id/takip",
    "/kesfet>kişi",
    "/hesap-silme>Hesabımın silinmesini iste",
  ],
  applicant: ["/hesap", "/hesap/dogrulama>Başvuruyu gönder>Belgemi nereden alırım?"],
  moderator: [
    "/moderasyon>Şikâyet>Kararlar>Rozetliler>Günlük>Özet",
    "/moderasyon/icerik/:targetType/:targetId>Düzelt",
    "/moderasyon/basvuru/:id>Yakınlaştır>Reddet",
  ],
};

const NARROWEST = { width: 320, height: 2400 };
// Low enough for every long page to scroll, which keys must be able to do.
const WIDE_AND_LOW = { width: 1360, height: 480 };

const TEXT_SIZES = [
  // The app's largest text on top of a larger system font.
  { width: 320, fontSize: "200%", mayBreakWords: true },
  { width: 360, fontSize: "150%" },
  // What a browser's zoom of 150% leaves of 360 px.
  { width: 240, fontSize: "100%" },
  { width: 320, fontSize: "100%", mayBreakWords: true },
];

const ENGLISH =
  /\b(the|and|error|loading|undefined|null|NaN|invalid|failed|close|search|select|submit|cancel|back|next|page|object)\b/i;

async function addressesIn({ users, ad, service, topic }) {
  const [request] = await users.moderator.all("/moderation/verification-requests");
  const ids = {
    ilan: ad.id,
    "ilan-ver": ad.id,
    hizmet: service.id,
    konu: topic.id,
    forum: topic.forumId,
    profil: users.expert.id,
    moderasyon: request.id,
  };
  return (pattern) =>
    pattern
      .replace(":targetType/:targetId", `service/${service.id}`)
      .replace(":productId", "patates")
      .replace(":id", ids[pattern.split(/[/?]/)[1]]);
}

async function violationsOn(page, colorScheme, viewport) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme);
  // The builder would send and compile axe's megabyte of script again for every check.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? "// Loaded" : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`),
  );
}

async function expectFitForEveryone(page, stop) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  expect.soft(await violationsOn(page, "dark", WIDE_AND_LOW), `axe on ${stop}, dark`).toEqual([]);
  expect.soft(await violationsOn(page, "light", NARROWEST), `axe on ${stop}, light`).toEqual([]);
  expect.soft(ENGLISH.exec(await page.evaluate(wording))?.[0], `English on ${stop}`).toBeUndefined();
  expect.soft(await page.evaluate(hiddenFocusRings), `focus rings on ${stop}`).toEqual([]);

  for (const { width, fontSize, mayBreakWords } of TEXT_SIZES) {
    await page.setViewportSize({ ...NARROWEST, width });
    await page.evaluate(setFontSize, fontSize);
    const where = `${stop}, ${width} px at ${fontSize}`;
    expect.soft(await page.evaluate(cutOffTexts), `cut off on ${where}`).toEqual([]);
    if (!mayBreakWords) expect.soft(await page.evaluate(brokenWords), `broken on ${where}`).toEqual([]);
  }
}

test("the check for cut-off text sees each way of cutting it", async ({ page }) => {
  await page.setContent(`<body style="overflow: hidden; width: 320px; margin: 0">
    <p>fits</p>
    <p style="margin-left: 300px; white-space: nowrap">past the edge</p>
    <p style="overflow: hidden; width: 20px">narrow</p>
    <p style="overflow: hidden; height: 8px">low</p>
    <p style="overflow: hidden auto; height: 8px">scrolls</p>`);
  expect(await page.evaluate(cutOffTexts)).toEqual(["past the edge", "narrow", "low"]);
});

test("the check for broken words sees a split word and one that leaves its tab", async ({ page }) => {
  await page.setContent(`<p style="width: 60px">two short words</p>
    <p style="width: 15px; overflow-wrap: break-word">split</p>
    <a style="display: block; width: 30px">colliding</a>`);
  expect(await page.evaluate(brokenWords)).toEqual(["split", "colliding"]);
});

test("the tour leaves out no screen", () => {
  const toured = Object.values(TOURS)
    .flat()
    .map((stop) => stop.split(">")[0]);
  expect(screenPatterns().filter((pattern) => !toured.includes(pattern))).toEqual([]);
});

for (const [who, stops] of Object.entries(TOURS)) {
  test(`the ${who}'s screens suit everyone, contact no other host and set no cookie`, async ({
    open,
    world,
  }) => {
    const startedAt = Date.now();
    const content = await furnish(world);
    const addressOf = await addressesIn(content);
    const hosts = new Set();
    const note = (traffic) => /^(http|ws)/.test(traffic.url()) && hosts.add(new URL(traffic.url()).host);
    const page = await open("/kosullar", {
      as: content.users[who],
      viewport: NARROWEST,
      reducedMotion: "reduce",
      prepare: (fresh) => fresh.on("websocket", note).context().on("request", note),
    });

    for (const stop of stops) {
      // A minute for each stop, however many there are.
      test.setTimeout(Date.now() - startedAt + 60_000);
      const [pattern, ...taps] = stop.split(">");
      await page.goto(addressOf(pattern), { waitUntil: "networkidle" });
      await expectFitForEveryone(page, pattern);
      for (const name of taps) {
        const roles = ["button", "tab", "radio", "checkbox"].map((role) => page.getByRole(role, { name }));
        await roles
          .reduce((either, role) => either.or(role))
          .first()
          .click();
        await expectFitForEveryone(page, `${pattern}>${name}`);
      }
    }

    expect([...hosts]).toEqual([new URL(world.url).host]);
    expect(await page.context().cookies()).toEqual([]);
  });
}

/** Presses Tab until the control has the focus, which fails if no key can reach it. */
async function tabTo(page, control) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 60; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
}

test("a sheet holds the focus and gives it back, and an ad is published by keys alone @wide", async ({
  open,
  world,
}) => {
  const farmer = await world.farmer();
  await farmer.ok.post("/ads", sampleAd());
  const page = await open("/pazar", { as: farmer });
  const use = (control, key = "Enter") => tabTo(page, control).then(() => page.keyboard.press(key));
  const type = (label, words) => tabTo(page, field(page, label)).then(() => page.keyboard.type(words));

  await use(button(page, "Filtreler"));
  for (let presses = 0; presses < 12; presses += 1) {
    await page.keyboard.press("Tab");
    await expect(dialog(page).locator(":focus")).toHaveCount(1);
  }
  await page.keyboard.press("Escape");
  await expect(button(page, "Filtreler")).toBeFocused();

  await use(link(page, "İlan ver"));
  for (const [label, words] of Object.entries(PRODUCT)) await type(label, words);
  await use(button(page, "Devam"));
  await use(page.getByRole("radio", { name: "kasa" }), "Space");
  await type("Fiyat", "480");
  await use(button(page, "Devam"));
  await use(button(page, "Yayınla"));
  await use(button(page, "Pazara dön"));
  await use(adCards(page).first());
  await expect(heading(page, PRODUCT.Başlık)).toBeVisible();
  await expect(text(page, "/ kasa")).toBeVisible();

  await expect(page.getByRole("main")).toBeFocused();
  await use(button(page, "Geri"));
  await expect(adCards(page).first()).toBeFocused();
});

test("a linked screen lies over its own tab @wide", async ({ open }) => {
  const page = await open("/forum/204");
  await button(page, "Geri").click();
  await expect(page).toHaveURL("/forum");
  await expect(tab(page, "Forum")).toHaveAttribute("aria-current", "page");
});
