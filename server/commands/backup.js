import { open } from "node:fs/promises";

import { backUp } from "#server/backup/backUp.js";
import { restore } from "#server/backup/restore.js";
import { HostError } from "#server/platform/errors.js";
import { readSettings } from "#server/platform/settings.js";

import { withExistingData } from "./existingData.js";
import { describeTally, withProgress } from "./progress.js";

export async function backUpTo(file) {
  // A backup changes nothing, so it also works between installing a release and starting it.
  const tally = await withExistingData(
    (context) => withProgress("Backing up", (progress) => backUp(context, file, progress)),
    { mayBeOlder: true },
  );
  console.log(`Wrote ${describeTally(tally)} to ${file}.`);
  if (tally.missingFiles > 0)
    throw new HostError(`The backup lacks ${tally.missingFiles} files that were missing from DATA_DIR.`);
}

export async function restoreFrom(file) {
  const settings = readSettings();
  const archive = await open(file);
  const tally = await withProgress("Restoring", (progress) =>
    restore(settings, archive.createReadStream(), progress),
  ).finally(() => archive.close());
  console.log(`Restored ${describeTally(tally)} from ${file}.`);
}
