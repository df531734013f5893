import path from "node:path";

import { buildServer } from "#server/build.js";
import { DEMO_PASSWORD } from "#server/demo/stage.js";
import { openContext } from "#server/platform/context.js";
import { readSettings } from "#server/platform/settings.js";
import { createClient } from "#server/testing/client.js";

export const FORMATS = path.join(import.meta.dirname, "formats");

const LISTS = [
  "/ads",
  "/ads?q=bugday",
  "/services",
  "/topics",
  "/profiles?province=42",
  "/me/ads",
  "/notifications",
];

/** What the sample farmer sees of an installation at a given moment, by address. */
export async function answersOf({ env }, moment, lists = LISTS) {
  const settings = readSettings({ ...env, LOG_LEVEL: "error" });
  const app = await buildServer(await openContext(settings, { now: () => moment }));
  try {
    const url = await app.listen({ host: "127.0.0.1", port: 0 });
    const signIn = { login: "ciftci@ornek.example", password: DEMO_PASSWORD };
    const farmer = createClient(url, (await createClient(url).ok.post("/auth/sign-in", signIn)).token);

    const answers = {};
    for (const list of lists) {
      const items = await farmer.all(list);
      answers[list] = Object.fromEntries(items.map((item) => [item.id, item]));
    }
    return answers;
  } finally {
    await app.close();
  }
}
