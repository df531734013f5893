import { isDeadlock } from "./outages.js";

const ATTEMPTS = 3;

async function commit(context, work, attempt = 1) {
  const effects = [];
  const afterCommit = (effect) => effects.push(effect);
  try {
    const result = await context.db.transaction().execute((db) => work({ ...context, db, afterCommit }));
    return { result, effects };
  } catch (error) {
    if (!isDeadlock(error) || attempt === ATTEMPTS) throw error;
    return commit(context, work, attempt + 1);
  }
}

/**
 * Runs `work` in a transaction, or within the one that is open. `work` gets a context whose `db`
 * is the transaction and whose `afterCommit` holds an effect back until the writes are on disk.
 * Name that parameter `context` too: on SQLite the outer `db` would wait for the transaction forever.
 * An effect is handed that outer context. If PostgreSQL ends `work` to break a deadlock, it runs again.
 */
export async function atomically(context, work) {
  if (context.db.isTransaction) return work(context);

  const { result, effects } = await commit(context, work);
  for (const effect of effects) await effect(context);
  return result;
}
