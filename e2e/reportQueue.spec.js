import { REPORT_LIMITS } from "@tarim-agi/rules/limits";
import { REPORT_REASONS } from "@tarim-agi/rules/reports";

import { newMembers, sampleReport } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";

import { button, card, dialog, fillIn, heading, link, tab } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";

/** Reports `count` new ads of each `[owner, count, reason]`. */
async function fillQueue(world, groups) {
  const cases = groups.flatMap(([owner, count, reason]) => Array(count).fill({ owner, reason }));
  const reporters = await newMembers(world, Math.ceil(cases.length / REPORT_LIMITS.perDay));
  for (const [index, { owner, reason }] of cases.entries()) {
    const ad = await owner.ok.post("/ads", sampleAd({ title: `Buğday, parti ${index + 1}` }));
    await reporters[index % reporters.length].ok.post("/reports", sampleReport("ad", ad, { reason }));
  }
}

const actionsLogged = async (moderator) =>
  (await moderator.all("/moderation/log")).map(({ action }) => action).sort();

test("sixty waiting items, 25 of them about one account, take under 40 taps", async ({ open, world }) => {
  const [FRAUD, , BANNED, WRONG_CATEGORY, , SPAM] = REPORT_REASONS;
  const [swindler, farmer, moderator] = await Promise.all([
    world.farmer(),
    world.farmer(),
    world.moderator(),
  ]);
  await fillQueue(world, [
    [swindler, 25, FRAUD],
    [farmer, 3, WRONG_CATEGORY],
    [farmer, 14, BANNED],
    [farmer, 18, SPAM],
  ]);
  const page = await open("/pazar", { as: moderator });
  let taps = 0;
  const tap = async (...controls) => {
    for (const control of controls) await control.click();
    taps += controls.length;
  };
  // A phone's picker takes a tap to open and one to choose.
  const pick = (scope, choice) => fillIn(scope, choice).then(() => (taps += 2));
  const waiting = (count) =>
    expect(page.getByRole("radio", { name: new RegExp(`\\b${count}\\s*Şikâyet`) })).toBeVisible();
  const selectAll = (count) => page.getByRole("checkbox", { name: `Listedeki ${count} içeriği seç` });

  await tap(
    tab(page, "Profil, 60 iş karar bekliyor"),
    link(page, "Moderasyon"),
    button(page, "Askıya al").first(),
  );
  await expect(page.getByRole("checkbox", { name: /25 içeriğini de gizle/ })).toBeChecked();
  await tap(page.getByRole("radio", { name: "Dolandırıcılık" }), button(dialog(page), "Askıya al"));
  await waiting(35);

  for (const number of [26, 27, 28]) {
    const misfiled = card(page, `parti ${number}`);
    await tap(button(misfiled, "Düzelt"));
    await pick(dialog(page), { Kategori: "Yem ve Saman" });
    await tap(button(dialog(page), "Düzelt"));
    await expect(misfiled).toBeHidden();
  }
  await pick(page, { Neden: BANNED });
  await tap(selectAll(14), button(page, "Seçilenleri gizle"), button(dialog(page), "Seçilenleri gizle"));
  await tap(button(page, "Filtreleri temizle"));
  await tap(selectAll(18), button(page, "Şikâyetleri reddet"), button(dialog(page), "Şikâyetleri reddet"));
  await expect(heading(page, "Bekleyen şikâyet yok")).toBeVisible();

  expect(taps).toBe(26);
  const expected = { correct: 3, dismiss: 18, hide: 39, suspend: 1 };
  expect(await actionsLogged(moderator)).toEqual(
    Object.entries(expected).flatMap(([action, count]) => Array(count).fill(action)),
  );
  expect(await moderator.all("/moderation/hidings")).toHaveLength(39);
  await page.getByRole("tab", { name: "Özet" }).click();
  await expect(page.getByRole("img", { name: "Son 30 günde 60 yeni" })).toBeVisible();
});

test("on a desktop the queue is a table beside the open item, and works by keyboard", async ({
  open,
  world,
}) => {
  const moderator = await world.moderator();
  await fillQueue(world, [[await world.farmer(), 4, REPORT_REASONS[0]]]);
  const page = await open("/pazar", {
    as: moderator,
    viewport: { width: 1360, height: 800 },
    isMobile: false,
  });
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  async function decideByKey(key) {
    await press(key);
    await expect(dialog(page)).toBeVisible();
    await press("Control+Enter");
    await expect(page.getByRole("dialog")).toBeHidden();
  }

  await tab(page, /Moderasyon\s*4/).click();
  await expect(page.getByRole("article")).toHaveText([/parti 1/]);
  await press("ArrowDown");
  await expect(button(page, /parti 2/)).toBeFocused();
  await decideByKey("g");
  await expect(page.getByRole("article")).toHaveText([/parti 3/]);
  await press("x", "ArrowDown", "x");
  await decideByKey("r");
  await expect(button(page, /parti/)).toHaveText([/parti 1/]);
  expect(await actionsLogged(moderator)).toEqual(["dismiss", "dismiss", "hide"]);
});
