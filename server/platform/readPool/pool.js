import { availableParallelism } from "node:os";

import { MINUTE } from "@tarim-agi/rules/time";
import { Piscina } from "piscina";

// One core stays with this thread, which cannot feed more than two others.
const THREADS = Math.min(2, availableParallelism() - 1);

// Enough to keep the threads busy while this one takes requests in and sends responses out.
const READS_IN_HAND = 28;

/**
 * SQLite works on the thread that calls it, so the busiest reads share their load with other
 * threads, each with a connection of its own. `reads` maps names to `{ read, shape }`, and is what
 * the module at `moduleUrl` exports. Returns `handlerFor(name)`.
 */
export function useReadPool(app, moduleUrl, reads) {
  const { context } = app;
  const pool =
    context.databaseFile && THREADS > 0
      ? new Piscina({
          filename: import.meta.resolve("./worker.js"),
          workerData: { moduleUrl, file: context.databaseFile },
          minThreads: 1,
          maxThreads: THREADS,
          idleTimeout: MINUTE,
          // So a second thread starts only when the first has its hands full.
          concurrentTasksPerWorker: READS_IN_HAND / THREADS,
          recordTiming: false,
          resourceLimits: { maxYoungGenerationSizeMb: 8 },
        }).on("error", (error) => app.log.error({ err: error }, "a reading thread failed"))
      : null;
  app.addHook("onClose", async () => pool?.destroy());

  let inHand = 0;
  async function askThread(task) {
    if (!pool || inHand >= READS_IN_HAND) return null;
    inHand += 1;
    try {
      return await pool.run(task);
    } catch (error) {
      app.log.error({ err: error, read: task.name }, "a reading thread failed");
      return null;
    } finally {
      inHand -= 1;
    }
  }

  return (name) =>
    async ({ caller, query }, reply) => {
      const json = await askThread({ name, caller, query, now: context.now() });
      if (!json) return reads[name].read(context, caller, query);
      return reply.type("application/json; charset=utf-8").send(Buffer.from(json.buffer, 0, json.length));
    };
}
