import { MINUTE } from "@tarim-agi/rules/time";
import pLimit from "p-limit";
import { Piscina } from "piscina";

import { overloaded, Refusal } from "#server/platform/errors.js";

import { tooMuchContent } from "./errors.js";

const MOST_WAITING = 20;
const TIMEOUT_MS = 10_000;

/** Files are read and written on a thread of their own, which starts when needed, so that none holds up a request. */
export function openSpreadsheetThread() {
  const pool = new Piscina({
    filename: import.meta.resolve("./worker.js"),
    minThreads: 0,
    maxThreads: 1,
    // Long enough to look through a preview before applying it.
    idleTimeout: 5 * MINUTE,
    resourceLimits: { maxOldGenerationSizeMb: 384 },
  });
  // The timeout counts from a task's own turn, so a slow file fails no other.
  const inTurn = pLimit(1);

  async function run(name, input) {
    if (inTurn.pendingCount >= MOST_WAITING) throw overloaded();
    try {
      return await inTurn(() => pool.run(input, { name, signal: AbortSignal.timeout(TIMEOUT_MS) }));
    } catch (error) {
      throw error.name === "AbortError" || error.code === "ERR_WORKER_OUT_OF_MEMORY"
        ? tooMuchContent()
        : error;
    }
  }

  return {
    writeAds: async (ads) => Buffer.from(await run("writeAds", ads)),
    async planFile(input) {
      const { refusal, ...plan } = await run("planFile", input);
      if (refusal) throw new Refusal(refusal.statusCode, refusal.code, refusal.message, refusal);
      return plan;
    },
    close: () => pool.destroy(),
  };
}
