import { HOUR } from "@tarim-agi/rules/time";
import { Cron } from "croner";

import { watchClock } from "./clock.js";
import { insertIfNew } from "./database/writing.js";

// Croner only reads the patterns: its timers would wait out a clock that was once far ahead.
const TICK_MS = 10_000;

/** Whichever server first moves a job's turn runs it. A turn far too late was set by a wrong clock. */
async function claimTurn(db, name, nextTurnAt) {
  const claimed = await db
    .insertInto("jobTurns")
    .values({ name, nextTurnAt })
    .onConflict((conflict) =>
      conflict
        .column("name")
        .doUpdateSet({ nextTurnAt })
        .where((row) =>
          row("jobTurns.nextTurnAt", "<", nextTurnAt).or("jobTurns.nextTurnAt", ">", nextTurnAt + HOUR),
        ),
    )
    .returning("name")
    .executeTakeFirst();
  return Boolean(claimed);
}

const noteOutcome = (db, name, outcome) =>
  db
    .insertInto("jobTurns")
    .values({ name, nextTurnAt: 0, ...outcome })
    .onConflict((conflict) => conflict.column("name").doUpdateSet(outcome))
    .execute();

/** Scheduled work. A job must be safe to run again: a crash may cut it short at any point. */
export function createScheduler(context, log) {
  const { db, now } = context;
  const jobs = new Map();
  const startedAt = now();
  const stopping = new AbortController();
  let timer;

  const turnAfter = ({ cron }, moment) => cron.nextRun(new Date(moment)).getTime();

  async function run(name) {
    try {
      await jobs.get(name).work({ ...context, signal: stopping.signal });
    } catch (error) {
      if (error.name === "AbortError") return;
      // What stopped the job may stop this too, and its error is the one to report.
      await noteOutcome(db, name, { isFailing: 1 }).catch(() => {});
      throw error;
    }
    await noteOutcome(db, name, { isFailing: 0, succeededAt: now() });
  }

  async function takeTurn(name, job) {
    const { hasLeapt, isTrusted } = await watchClock(context);
    if (hasLeapt)
      log.warn("no server has run for over a day, or the clock is wrong: jobs that erase wait a day");
    if (!isTrusted && job.isIrreversible) return;
    if (job.skipsFirstTurn && (await insertIfNew(db, "jobTurns", { name, nextTurnAt: job.nextTurnAt })))
      return;
    if (await claimTurn(db, name, job.nextTurnAt)) await run(name);
  }

  /** Starts each job whose turn has come, also if it passed while no server ran. Settles when all end. */
  function tick() {
    for (const [name, job] of jobs) {
      const nextTurnAt = turnAfter(job, now());
      if (job.running || job.nextTurnAt === nextTurnAt) continue;
      job.nextTurnAt = nextTurnAt;
      job.running = takeTurn(name, job)
        .catch((error) => log.error({ err: error, job: name }, "job failed"))
        .finally(() => (job.running = null));
    }
    return whenIdle();
  }

  const whenIdle = () => Promise.all([...jobs.values()].map(({ running }) => running));

  return {
    /**
     * `work(context)` gets a `signal` that aborts when the server stops. See clock.js for `isIrreversible`.
     * `backlog(context)` counts what waits for the job. `skipsFirstTurn` spares a database's first start.
     */
    add(name, pattern, work, options) {
      jobs.set(name, { cron: new Cron(pattern), work, ...options });
    },

    backlogs: () =>
      Promise.all(
        [...jobs]
          .filter(([, job]) => job.backlog)
          .map(async ([name, job]) => [name, await job.backlog(context)]),
      ),

    names: () => [...jobs.keys()].sort(),

    /** Runs a job now, whoever's turn it is and whatever the clock has done. */
    run,

    tick,

    /** Each job as `{ name, succeededAt, isStalled }`: its last run failed, or a turn is an hour overdue. */
    async status() {
      const rows = await db.selectFrom("jobTurns").selectAll().execute();
      return [...jobs].map(([name, job]) => {
        const { succeededAt, isFailing } = rows.find((row) => row.name === name) ?? {};
        const isOverdue = turnAfter(job, Math.max(succeededAt ?? 0, startedAt)) + HOUR < now();
        return { name, succeededAt, isStalled: Boolean(isFailing) || isOverdue };
      });
    },

    start() {
      timer = setInterval(tick, TICK_MS);
      tick();
    },

    async stop() {
      clearInterval(timer);
      stopping.abort();
      await whenIdle();
    },
  };
}
