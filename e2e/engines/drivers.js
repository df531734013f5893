// Each driver opens a browser and returns `{ goto, run, element, close }`. `run` and `element`
// evaluate an expression in the page: the first for its value, the second for something to click.
import { spawn } from "node:child_process";
import { once } from "node:events";

import puppeteer from "puppeteer-core";

import { findFirefox, findWebKitDriver } from "#scripts/lib/browser.js";
import { freePort } from "#scripts/lib/postgres.js";
import { until } from "#server/testing/hosted.js";

const WINDOW = { width: 420, height: 860 };

// The test's server has a numeric address, so Firefox needs to look up no name at all.
const NO_BACKGROUND_NETWORKING = {
  "network.dns.disabled": true,
  "network.trr.mode": 5,
  "network.proxy.type": 0,
  "network.captive-portal-service.enabled": false,
  "network.connectivity-service.enabled": false,
  "dom.push.connection.enabled": false,
};

/** The installed Firefox, over WebDriver BiDi. Playwright supports only a build of its own. */
async function openFirefox() {
  const browser = await puppeteer.launch({
    browser: "firefox",
    executablePath: findFirefox(),
    extraPrefsFirefox: NO_BACKGROUND_NETWORKING,
    defaultViewport: WINDOW,
  });
  const page = await browser.newPage();
  return {
    goto: (url) => page.goto(url),
    run: (expression) => page.evaluate(expression),
    element: (expression) => page.evaluateHandle(expression),
    close: () => browser.close(),
  };
}

/** WebKitGTK, over WebDriver. It needs a display and a message bus, and calls nobody by itself. */
async function openWebKit() {
  const port = await freePort();
  const driver = spawn("xvfb-run", ["-a", "dbus-run-session", findWebKitDriver(), `--port=${port}`], {
    detached: true,
    stdio: "ignore",
  });
  // The whole group, since xvfb-run passes no signal on.
  const stop = () => process.kill(-driver.pid);
  process.once("exit", stop);

  async function call(path, body, method = "POST") {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }

  await until(() => call("/status", undefined, "GET").catch(() => false));
  const session = `/session/${(await call("/session", { capabilities: {} })).sessionId}`;
  await call(`${session}/window/rect`, WINDOW);
  const run = (expression) => call(`${session}/execute/sync`, { script: `return ${expression}`, args: [] });

  return {
    goto: (url) => call(`${session}/url`, { url }),
    run,
    async element(expression) {
      const element = `${session}/element/${Object.values(await run(expression))[0]}`;
      return {
        click: () => call(`${element}/click`, {}),
        type: (text) => call(`${element}/value`, { text }),
      };
    },
    async close() {
      await call(session, undefined, "DELETE");
      process.off("exit", stop);
      stop();
      await once(driver, "exit");
    },
  };
}

export const DRIVERS = { Firefox: openFirefox, WebKit: openWebKit };
