import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { AD_LIMITS, FORUM_LIMITS, PROFILE_LIMITS, SERVICE_LIMITS } from "@tarim-agi/rules/limits";

import { fillWithSamples } from "#server/demo/fill.js";
import { DEMO_PASSWORD } from "#server/demo/stage.js";
import { createClient } from "#server/testing/client.js";
import { grantBadge } from "#server/testing/experts.js";
import { place, sampleAd } from "#server/testing/samples.js";

const SCREENS = path.join(import.meta.dirname, "../../app/screens");

/** The address pattern of every screen, read from the app's route tables. */
export function screenPatterns() {
  const tables = readdirSync(SCREENS, { recursive: true }).filter((file) => file.endsWith("routes.js"));
  return tables.flatMap((file) =>
    [...readFileSync(path.join(SCREENS, file), "utf8").matchAll(/path: "([^"]+)"/g)].map(
      ([, pattern]) => `/${pattern}`,
    ),
  );
}

const longest = ({ max }) =>
  "Muvaffakiyetsizleştiricileştiriveremeyebileceklerimizden ".repeat(3).slice(0, max).trim();

/** The demo's content, plus the longest names and the highest prices that the rules allow. */
export async function furnish(world) {
  await fillWithSamples(world.app, () => {});
  async function signIn(key) {
    const { token, profile } = await world.visitor.ok.post("/auth/sign-in", {
      login: `${key}@ornek.example`,
      password: DEMO_PASSWORD,
    });
    return Object.assign(createClient(world.url, token), { id: profile.id });
  }
  const [farmer, expert, moderator] = await Promise.all(["ciftci", "uzman", "gorevli"].map(signIn));

  const farAway = place(16, "Mustafakemalpaşa");
  for (const user of [farmer, expert])
    await user.ok.put("/me", { displayName: longest(PROFILE_LIMITS.displayName), ...farAway });
  await grantBadge(moderator, expert, { profession: longest(PROFILE_LIMITS.profession) });
  const { description } = sampleAd();
  const photos = [(await farmer.ok.upload()).url, (await farmer.ok.upload()).url];

  return {
    users: { visitor: undefined, farmer, expert, applicant: await world.expert(), moderator },
    ad: await farmer.ok.post(
      "/ads",
      sampleAd({
        title: longest(AD_LIMITS.title),
        price: AD_LIMITS.price - 0.01,
        quantity: AD_LIMITS.quantity,
        categoryId: 7,
        photos,
        ...farAway,
      }),
    ),
    service: await expert.ok.post("/services", {
      title: longest(SERVICE_LIMITS.title),
      priceNote: longest(SERVICE_LIMITS.priceNote),
      description,
      categoryId: 103,
      areaProvinceIds: [3, 16, 46],
    }),
    topic: await farmer.ok.post("/topics", {
      title: longest(FORUM_LIMITS.title),
      body: `<p>${description}</p>`,
      categoryId: 205,
      photos,
    }),
  };
}

/** Runs in the page: sets the size of text, and waits until the app has laid itself out for it. */
export async function setFontSize(size) {
  document.documentElement.style.fontSize = size;
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

/** Runs in the page: the texts that reach past the screen's edge, or past a box that clips them. */
export function cutOffTexts() {
  function isCutOff(node) {
    const range = document.createRange();
    range.selectNodeContents(node);
    const { left, right, bottom } = range.getBoundingClientRect();

    for (let box = node.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, webkitLineClamp, textOverflow } = getComputedStyle(box);
      // A strip scrolls sideways, and a card's title ends in an ellipsis, on purpose.
      if (overflowX === "auto" || webkitLineClamp !== "none" || textOverflow === "ellipsis") return false;
      if (overflowX !== "hidden") continue;
      const edges = box.getBoundingClientRect();
      if (left < edges.left - 1 || right > edges.right + 1) return true;
      if (overflowY === "auto") return false;
      if (bottom > edges.bottom + 2) return true;
    }
    return false;
  }

  const cut = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode: node } = walker;
    const isShown =
      node.data.trim() &&
      !node.parentElement.closest("select, svg") &&
      node.parentElement.checkVisibility({ visibilityProperty: true });
    if (isShown && isCutOff(node)) cut.push(node.data);
  }
  return cut;
}

/** Runs in the page: the words that break in the middle, or reach out of their link or button. */
export function brokenWords() {
  // No line holds a longer word, such as those of `furnish`.
  const LONGEST_WORD = 20;
  const broken = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode: node } = walker;
    if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
    const isShortened = getComputedStyle(node.parentElement).textOverflow === "ellipsis";
    const control = node.parentElement.closest("a, button, [role=tab]")?.getBoundingClientRect();

    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+([.,’@/][\p{L}\d]+)*/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      const lines = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      const reachesOut =
        lines > 0 && !isShortened && (left < control?.left - 1 || right > control?.right + 1);
      if (word.length <= LONGEST_WORD && (lines > 1 || reachesOut)) broken.push(word);
    }
  }
  return broken;
}

/** Runs in the page: the links and buttons that fill a clipping box, where no focus ring would show. */
export function hiddenFocusRings() {
  function isHidden(control) {
    if (parseFloat(getComputedStyle(control).outlineOffset) < 0) return false;
    const own = control.getBoundingClientRect();
    for (let box = control.parentElement; box; box = box.parentElement) {
      const edges = box.getBoundingClientRect();
      const shared = ["top", "right", "bottom", "left"].filter(
        (side) => Math.abs(edges[side] - own[side]) < 1,
      );
      if (shared.length >= 3 && getComputedStyle(box).overflow !== "visible") return true;
    }
    return false;
  }
  return [...document.querySelectorAll("a, button")]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }) && isHidden(control))
    .map((control) => control.ariaLabel ?? control.innerText);
}

/** Runs in the page: everything that is shown or read aloud, but for the names of copyright holders. */
export function wording() {
  const labels = [...document.querySelectorAll("[aria-label], [placeholder], [title], [alt]")].flatMap(
    (element) =>
      ["aria-label", "placeholder", "title", "alt"].map((name) => element.getAttribute(name) ?? ""),
  );
  return [document.title, document.body.innerText, ...labels].join("\n").replace(/©[^,\n]+/g, "");
}
