import { existsSync } from "node:fs";

import { databaseFileIn, openContext } from "#server/platform/context.js";
import { appliedMigrations, MIGRATIONS, requireKnownFormat } from "#server/platform/database/migrate.js";
import { HostError } from "#server/platform/errors.js";
import { readSettings } from "#server/platform/settings.js";

/**
 * Runs a command on the data of an installation. Creating it would hide a mistyped setting, and
 * migrating it would pull the tables from under a server of the release before.
 */
export async function withExistingData(work, { mayBeOlder = false } = {}) {
  const settings = readSettings();
  const { dataDir, databaseUrl, bucket } = settings;
  if (!(databaseUrl && bucket) && !existsSync(dataDir))
    throw new HostError(`DATA_DIR ${dataDir} does not exist.`);
  if (!databaseUrl && !existsSync(databaseFileIn(dataDir)))
    throw new HostError(`DATA_DIR ${dataDir} holds no database, and DATABASE_URL is not set.`);

  async function checkFormat(db) {
    const applied = await appliedMigrations(db);
    requireKnownFormat(applied, "The database");
    if (applied.length === 0) throw new HostError("The database is empty. Check DATA_DIR and DATABASE_URL.");
    if (applied.length < MIGRATIONS.length && !mayBeOlder)
      throw new HostError("The database is older than this release. Run tarim-agi serve first.");
  }

  const context = await openContext(settings, { prepare: checkFormat });
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}
