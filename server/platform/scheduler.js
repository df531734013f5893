import { Cron } from "croner";

/** Whichever server first moves a job's turn forward is the one that runs it. */
async function claimTurn(db, name, nextTurnAt) {
  const claimed = await db
    .insertInto("jobTurns")
    .values({ name, nextTurnAt })
    .onConflict((conflict) =>
      conflict.column("name").doUpdateSet({ nextTurnAt }).where("jobTurns.nextTurnAt", "<", nextTurnAt),
    )
    .returning("name")
    .executeTakeFirst();
  return Boolean(claimed);
}

/** Scheduled work. A job must be safe to run again: a crash may cut it short at any point. */
export function createScheduler(context, log) {
  const jobs = new Map();
  const running = new Set();

  async function takeTurn(name) {
    const { cron, work } = jobs.get(name);
    try {
      if (await claimTurn(context.db, name, cron.nextRun().getTime())) await work(context);
    } catch (error) {
      log.error({ err: error, job: name }, "job failed");
    }
  }

  return {
    add(name, pattern, work) {
      jobs.set(name, { cron: new Cron(pattern, { protect: true }), work });
    },

    /** Runs a job now, whoever's turn it is. */
    run: (name) => jobs.get(name).work(context),

    start() {
      for (const [name, { cron }] of jobs) {
        const tick = () => {
          const turn = takeTurn(name).finally(() => running.delete(turn));
          running.add(turn);
          return turn;
        };
        cron.schedule(tick);
        // Catches up on a turn that passed while no server ran.
        cron.trigger();
      }
    },

    async stop() {
      for (const { cron } of jobs.values()) cron.stop();
      await Promise.all(running);
    },
  };
}
