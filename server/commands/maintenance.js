import { vacuum } from "#server/personalData/vacuum.js";
import { HostError } from "#server/platform/errors.js";
import { lockFolder } from "#server/platform/folderLock.js";

import { withExistingData } from "./existingData.js";

export function runJob(name) {
  return withExistingData(async (context) => {
    const { buildServer } = await import("#server/build.js");
    // The jobs are the server's plugins. The metrics' port is the running server's, and the context is not ours to close.
    const settings = { ...context.settings, metricsPort: undefined };
    const app = await buildServer({ ...context, settings, close() {} });
    try {
      const names = app.jobs.names();
      if (!name) return console.log(names.join("\n"));
      if (!names.includes(name))
        throw new HostError(`No job is named ${name}. These are: ${names.join(", ")}.`);
      await app.jobs.run(name);
      return console.log(`${name} is done.`);
    } finally {
      await app.close();
    }
  });
}

export function rewriteDatabase() {
  return withExistingData(async (context) => {
    if (!context.databaseFile)
      throw new HostError("This is for the embedded database. On PostgreSQL, use VACUUM FULL.");
    const unlock = lockFolder(context.settings.dataDir, "Stop it first.");
    await vacuum(context).finally(unlock);
    console.log("The database is rewritten.");
  });
}
