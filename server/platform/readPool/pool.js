import { availableParallelism } from "node:os";

import { MINUTE } from "@tarim-agi/rules/time";
import { Piscina } from "piscina";

// This thread cannot feed more than two others. PostgreSQL does much of the work in its own processes,
// so a second would add more memory than speed.
const MOST_THREADS = { sqlite: 2, postgres: 1 };

// Enough to keep the threads busy while this one takes requests in and sends responses out.
const READS_IN_HAND = 40;

// PostgreSQL does not block this thread, so another starts only when it has this many reads in hand.
const OWN_READS_ON_POSTGRES = 2;

function startThreads({ context, log }, moduleUrl) {
  const { databaseFile: file, settings } = context;
  const url = settings.databaseUrl;
  const maxThreads = Math.min(MOST_THREADS[url ? "postgres" : "sqlite"], availableParallelism() - 1);
  if (maxThreads === 0 || !(file || url)) return null;
  return new Piscina({
    filename: import.meta.resolve("./worker.js"),
    workerData: { moduleUrl, file, url },
    minThreads: url ? 0 : 1,
    maxThreads,
    idleTimeout: MINUTE,
    // So a second thread starts only when the first has its hands full.
    concurrentTasksPerWorker: READS_IN_HAND / maxThreads,
    // A thread that blocks while it is idle would not notice that a connection has closed.
    atomics: url ? "disabled" : "sync",
    recordTiming: false,
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  }).on("error", (error) => log.error({ err: error }, "a reading thread failed"));
}

/**
 * The busiest reads share their load with other threads, each with connections of its own. `reads`
 * maps names to `{ read, shape }`, and is what the module at `moduleUrl` exports. Returns
 * `handlerFor(name)`.
 */
export function useReadPool(app, moduleUrl, reads) {
  const { context } = app;
  const pool = startThreads(app, moduleUrl);
  app.addHook("onClose", async () => pool?.close());

  const ownShare = context.settings.databaseUrl ? OWN_READS_ON_POSTGRES : 0;
  const inHand = { own: 0, threads: 0 };
  async function counting(reader, reading) {
    inHand[reader] += 1;
    try {
      return await reading;
    } finally {
      inHand[reader] -= 1;
    }
  }

  const askThread = (task) =>
    counting("threads", pool.run(task)).catch((error) => {
      app.log.error({ err: error, read: task.name }, "a reading thread failed");
    });

  return (name) =>
    async ({ caller, query }, reply) => {
      const isForThread = pool && inHand.own >= ownShare && inHand.threads < READS_IN_HAND;
      const json = isForThread && (await askThread({ name, caller, query, now: context.now() }));
      if (!json) return counting("own", reads[name].read(context, caller, query));
      return reply.type("application/json; charset=utf-8").send(Buffer.from(json.buffer, 0, json.length));
    };
}
