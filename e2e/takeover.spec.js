import { sampleService } from "#server/testing/experts.js";
import { sampleAd } from "#server/testing/samples.js";

import { button, field, heading, link, tab, text } from "./support/controls.js";
import { expect, takenOver, test } from "./support/fixtures.js";
import { adCards, signIn } from "./support/journeys.js";

const PHONE = { phone: "05321234567" };

/** Opens an address with the app's script held back. `start()` lets it through, and `calls` are its API requests. */
async function openEarly(open, address, options) {
  const page = await open("/robots.txt", options);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/\.js$/, (route) => released.then(() => route.continue()));
  const calls = [];
  page.on(
    "request",
    (request) => request.resourceType() === "xhr" && calls.push(new URL(request.url()).pathname),
  );

  await page.goto(address, { waitUntil: "commit" });
  await page.locator("#root").waitFor({ state: "attached" });
  return { page, calls, release, start: () => (release(), takenOver(page)) };
}

/** Runs in the page: each word in view, with its colour and place. */
async function whatIsInView() {
  await Promise.all([...document.fonts].map((font) => font.load()));
  const seen = [];
  const note = (name, element, { left, top, width }) => {
    if (
      width > 0 &&
      left < innerWidth &&
      top < innerHeight &&
      top >= 0 &&
      element.checkVisibility({ visibilityProperty: true })
    )
      seen.push({ name: `${name} ${getComputedStyle(element).color}`, left, top });
  };
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      note(word, node.parentElement, range.getBoundingClientRect());
    }
  }
  return seen;
}

const missingFrom = (others, words) =>
  words.filter(
    ({ name, left, top }) =>
      !others.some((other) => other.name === name && Math.hypot(other.left - left, other.top - top) < 2),
  );

const preferring = (state) => (page) =>
  page.addInitScript((value) => (localStorage.preferences = value), JSON.stringify({ state, version: 0 }));

async function fillMarket(world, count) {
  const farmers = [await world.farmer(PHONE), await world.farmer(), await world.farmer()];
  const ads = [];
  for (let index = 0; index < count; index += 1) {
    const ad = sampleAd({ price: 13000 + 100 * index, terms: ["delivers"] });
    ads.push(await farmers[index % 3].ok.post("/ads", ad));
  }
  return { farmer: farmers[0], ads };
}

test("the app draws each page where the server did, and fetches nothing @wide", async ({ open, world }) => {
  const { farmer, ads } = await fillMarket(world, 20);
  const { url } = await farmer.ok.upload();
  await farmer.ok.put(`/ads/${ads[0].id}`, {
    photos: [url],
    description: "Depoda hazır. Tel: 0532 123 45 67",
  });
  const service = await (await world.expert(PHONE)).ok.post("/services", sampleService());

  for (const [address, colorScheme, textScale = 1] of [
    ["/pazar", "light"],
    ["/pazar", "dark", 1.25],
    ["/pazar", "dark", 1.5],
    [`/ilan/${ads[0].id}`, "dark"],
    [`/ilan/${ads[0].id}`, "light", 1.5],
    [`/hizmet/${service.id}`, "light"],
    [`/hizmet/${service.id}`, "light", 1.5],
    [`/fiyatlar/${ads[0].productId}`, "dark"],
    [`/fiyatlar/${ads[0].productId}`, "dark", 1.5],
  ]) {
    const prepare = preferring({ textScale });
    const { page, calls, start } = await openEarly(open, address, { colorScheme, prepare });
    const before = await page.evaluate(whatIsInView);
    await start();
    const after = await page.evaluate(whatIsInView);

    expect(before.length).toBeGreaterThan(20);
    expect
      .soft(
        { moved: missingFrom(after, before), added: missingFrom(before, after) },
        `${address} at ${textScale}`,
      )
      .toEqual({ moved: [], added: [] });
    expect(calls).toEqual([]);
  }
});

test("a tap on Ara before the app has loaded leads to the call", async ({ open, world }) => {
  const { ads } = await fillMarket(world, 1);
  const buyer = await world.member();
  const { page, start } = await openEarly(open, `/ilan/${ads[0].id}`);
  await button(page, "Paylaş").tap();
  await button(page, "Ara").tap();
  await expect(button(page, "Ara")).toHaveAttribute("aria-busy", "true");
  await start();
  await signIn(page, buyer);
  await expect(page.getByRole("dialog")).toContainText("0532 123 45 67");

  const signedIn = await openEarly(open, `/ilan/${ads[0].id}`, { as: buyer });
  await button(signedIn.page, "Ara").tap();
  await signedIn.start();
  await expect(signedIn.page.getByRole("dialog")).toContainText("0532 123 45 67");
});

test("a shared link starts without the forms, and signing in waits for them", async ({ open, world }) => {
  const { ads } = await fillMarket(world, 1);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const page = await open("/robots.txt");
  await page.route(/\/__common-/, (route) => released.then(() => route.continue()));
  await page.goto(`/ilan/${ads[0].id}`, { waitUntil: "commit" });
  await page.locator("#root").waitFor({ state: "attached" });
  await takenOver(page);
  await button(page, "Ara").tap();
  await expect(page).toHaveURL(/\/giris/);

  release();
  await expect(field(page, "Şifre")).toBeVisible();
});

test("what was scrolled, typed or half tapped carries over", async ({ open, world }) => {
  const { ads } = await fillMarket(world, 20);
  const oldest = (page) => page.locator(`a[href="/ilan/${ads[0].id}"]`).filter({ visible: true });

  const scrolled = await openEarly(open, "/pazar");
  await oldest(scrolled.page).scrollIntoViewIfNeeded();
  const { y } = await oldest(scrolled.page).boundingBox();
  await scrolled.start();
  expect((await oldest(scrolled.page).boundingBox()).y).toBeCloseTo(y, -1);

  const typed = await openEarly(open, "/pazar");
  await field(typed.page, "Ürün ara").pressSequentially("buğ");
  await typed.start();
  await typed.page.keyboard.type("day");
  await expect(field(typed.page, "Ürün ara")).toHaveValue("buğday");

  const { page, release } = await openEarly(open, "/pazar");
  await button(page, "Filtreler").hover();
  await page.mouse.down();
  release();
  await page.locator("#root [role=main]").waitFor({ state: "attached" });
  await page.mouse.up();
  await expect(heading(page, "Filtreler")).toBeVisible();
});

test("an account gets its theme at once, and never a visitor's view", async ({ open, world }) => {
  const farmer = await world.farmer(PHONE);
  await farmer.ok.put("/me", { theme: "dark" });
  const ad = await farmer.ok.post("/ads", sampleAd({ description: "Depoda hazır. Tel: 0532 123 45 67" }));
  const prepare = preferring({ theme: "dark" });

  const { page, start } = await openEarly(open, `/ilan/${ad.id}`, { as: farmer, prepare });
  await expect(page.locator("#page")).toHaveCSS("color-scheme", "dark");
  await expect(text(page, "Tel: [numara gizli]")).toBeVisible();
  await start();
  await expect(text(page, "Tel: 0532 123 45 67")).toBeVisible();
  await expect(link(page, "Düzenle")).toBeVisible();

  const blocked = await world.farmer();
  await blocked.ok.post("/ads", sampleAd());
  await farmer.ok.put(`/me/blocks/${blocked.id}`);
  const market = await openEarly(open, "/pazar", { as: farmer });
  const listAsked = new Promise((resolve) => market.page.route(/\/ads$/, resolve));
  const cardsInView = adCards(market.page).filter({ visible: true });
  await expect(cardsInView).toHaveCount(0);
  market.release();
  const list = await listAsked;
  await expect(cardsInView).toHaveCount(0);
  await list.continue();
  await expect(cardsInView).toHaveCount(1);
});

test("embedded data is fetched anew on returning to its screen", async ({ open, world }) => {
  const { farmer } = await fillMarket(world, 1);
  const page = await open("/pazar");
  await tab(page, "Profil").click();
  await expect(page.locator("link[rel=canonical]")).toHaveCount(0);
  await farmer.ok.post("/ads", sampleAd());
  await tab(page, "Pazar").click();
  await expect(adCards(page)).toHaveCount(2);
});
