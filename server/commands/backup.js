import { open } from "node:fs/promises";

import { backUp } from "#server/backup/backUp.js";
import { restore } from "#server/backup/restore.js";
import { HostError } from "#server/platform/errors.js";
import { readSettings } from "#server/platform/settings.js";

import { withExistingData } from "./existingData.js";
import { describeTally, withProgress } from "./progress.js";

export async function backUpTo(file, { files: filesFolder }) {
  // A backup changes no record, so it also works between installing a release and starting it.
  const tally = await withExistingData(
    (context) =>
      withProgress("Backing up", (progress) => backUp(context, file, { ...progress, filesFolder })),
    { mayBeOlder: true },
  );
  console.log(`Wrote ${describeTally(tally)} to ${[file, filesFolder].filter(Boolean).join(" and ")}.`);
  const store = readSettings().bucket ? "the bucket" : "DATA_DIR";
  if (tally.missingFiles > 0)
    throw new HostError(`The backup lacks ${tally.missingFiles} files that were missing from ${store}.`);
}

export async function restoreFrom(file, { files: filesFolder }) {
  const settings = readSettings();
  const archive = await open(file);
  const tally = await withProgress("Restoring", (progress) =>
    restore(settings, archive.createReadStream(), { ...progress, filesFolder }),
  ).finally(() => archive.close());
  console.log(`Restored ${describeTally(tally)} from ${file}.`);
  if (tally.missingFiles > 0)
    throw new HostError(`${tally.missingFiles} files were missing from ${filesFolder}.`);
}
