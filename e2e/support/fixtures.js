import { test as base, expect } from "@playwright/test";

import { openWorld } from "#server/testing/world.js";

// The browser logs every refusal and lost request, which tests cause on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection|MIME type .+ is not executable/;

/** Puts a sign-in where the app keeps one, once: a later reload finds whatever the app left there. */
function plantSession({ token, profile }) {
  if (location.protocol === "about:" || localStorage.planted) return;
  Object.assign(localStorage, {
    planted: true,
    token,
    session: JSON.stringify({ state: { profile }, version: 0 }),
  });
}

/** Waits until the app has replaced the page that the server sent, if it sent one. */
export const takenOver = (page) => page.locator("#page").waitFor({ state: "detached" });

/** Makes `goto` and `reload` wait for that too, unless they are given a `waitUntil`. */
function waitForAppOnLoads(page) {
  for (const method of ["goto", "reload"]) {
    const load = page[method].bind(page);
    page[method] = async (...given) => {
      const response = await load(...given);
      if (!given.at(-1)?.waitUntil) await takenOver(page);
      return response;
    };
  }
}

export const test = base.extend({
  /** Options for `openWorld`, such as `settings`. Set them with `test.use`. */
  worldOptions: [{}, { option: true }],

  /** The real server on an empty database: see server/testing/world.js. */
  async world({ worldOptions }, use) {
    const world = await openWorld(worldOptions);
    await use(world);
    await world.close();
  },

  /**
   * `open(path, { as: user })` gives a page on a device of its own, signed in as a user of the
   * world or else a visitor. Other options are Playwright's. An error in any page fails the test.
   */
  async open({ browser, world }, use) {
    const contexts = [];
    const errors = [];

    await use(async (path, { as: user, prepare, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: world.url, serviceWorkers: "block", ...options });
      contexts.push(context);
      if (user)
        await context.addInitScript(plantSession, { token: user.token, profile: await user.ok.get("/me") });

      const page = await context.newPage();
      page.on("pageerror", (error) => errors.push(error.stack));
      page.on(
        "console",
        (line) => line.type() === "error" && !NETWORK_NOISE.test(line.text()) && errors.push(line.text()),
      );
      await prepare?.(page);
      waitForAppOnLoads(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
