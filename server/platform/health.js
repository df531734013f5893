import { statfs } from "node:fs/promises";

import { MINUTE } from "@tarim-agi/rules/time";

import { wasRefusedLately } from "./http/refusals.js";

const PROBE_EVERY_MS = MINUTE / 2;
const LEAST_FREE_BYTES = 100e6;

// A request that met one of these refusals proves the problem sooner than a probe would.
const PROBLEMS_BY_REFUSAL = {
  storage_full: "disk_full",
  storage_unavailable: "storage_lost",
  file_missing: "files_missing",
};

export async function freeBytesIn(folder) {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Looks for what the host must mend, in the background, so that `/health` never waits for a lost store. */
export function createHealth(app) {
  const { context, log } = app;
  // Each returns the names of the problems that it finds.
  const probes = [
    async () => ((await freeBytesIn(context.folder)) < LEAST_FREE_BYTES ? ["disk_full"] : []),
    async () =>
      (await app.jobs.status()).filter(({ isStalled }) => isStalled).map(({ name }) => `job_stalled:${name}`),
  ];
  let found = [];
  let latest;
  let timer;

  async function probe() {
    // A probe that fails says nothing: the database is away, which the status of /health tells.
    const outcomes = await Promise.allSettled(probes.map((each) => each()));
    const current = outcomes.flatMap(({ value = [] }) => value);
    for (const problem of current)
      if (!found.includes(problem)) log.error({ problem }, "the server needs attention");
    found = current;
  }

  return {
    addProbe: (each) => probes.push(each),
    probe,

    problems() {
      const met = Object.keys(PROBLEMS_BY_REFUSAL).filter((code) => wasRefusedLately(app, code));
      return [...new Set([...found, ...met.map((code) => PROBLEMS_BY_REFUSAL[code])])].sort();
    },

    start() {
      latest = probe();
      timer = setInterval(() => (latest = probe()), PROBE_EVERY_MS);
    },

    async stop() {
      clearInterval(timer);
      await latest;
    },
  };
}
