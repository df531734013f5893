import { buildServer } from "../build.js";
import { listen } from "../listen.js";
import { openContext } from "../platform/context.js";
import { readSettings } from "../platform/settings.js";

export async function serve() {
  await listen(await buildServer(await openContext(readSettings())));
}
