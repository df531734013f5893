import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { buildServer } from "#server/build.js";
import { fillWithSamples } from "#server/demo/fill.js";
import { openContext, uploadsFolderIn } from "#server/platform/context.js";
import { readSettings } from "#server/platform/settings.js";

import { dumpRecords } from "./hosted.js";

/** Puts the demo's content, which every area adds to, into an installation's own database and folder. */
export async function storeSamples({ env }) {
  let lag = 0;
  const app = await buildServer(await openContext(readSettings(env), { now: () => Date.now() - lag }));
  await fillWithSamples(app, (milliseconds) => (lag = milliseconds)).finally(() => app.close());
}

/** All that an installation holds: its records, and its files' digests by name. */
export async function contentsOf(installation) {
  const files = readdirSync(uploadsFolderIn(installation.env.DATA_DIR), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map(({ name, parentPath }) => [
      name,
      createHash("sha256")
        .update(readFileSync(path.join(parentPath, name)))
        .digest("hex"),
    ]);
  return { records: await installation.withDatabase(dumpRecords), files: Object.fromEntries(files) };
}
