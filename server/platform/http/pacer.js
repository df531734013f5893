// Node accepts one connection in each turn of its loop. Under long turns new clients would wait in
// the system's queue, where nothing can refuse them and no health check gets past.

const PER_TURN = { served: 4, refused: 64 };

// While connections queue up, a turn refuses a little, and serves one request only this often.
const WHILE_ACCEPTING = { refused: 2, serveEveryMs: 2 };

const MOST_WAITING = 20_000;

/** Keeps the loop's turns short. `later(kind, work)` runs a request that is "served" or "refused" in one of them. */
export function createPacer(server) {
  const queues = { served: [], refused: [] };
  let hasAccepted = false;
  let acceptingTurns = 0;
  let nextServeAt = 0;
  let turn;

  const schedule = () => (turn ??= setImmediate(runSome));

  /** Whether connections have come in turn after turn, so that more are likely to be waiting. */
  const isAccepting = () => acceptingTurns > 1;

  function allowance() {
    if (!isAccepting()) return PER_TURN;
    const isDue = performance.now() >= nextServeAt;
    if (isDue) nextServeAt = performance.now() + WHILE_ACCEPTING.serveEveryMs;
    return { served: isDue ? 1 : 0, refused: WHILE_ACCEPTING.refused };
  }

  function runSome() {
    acceptingTurns = hasAccepted ? acceptingTurns + 1 : 0;
    const batch = Object.entries(allowance()).flatMap(([kind, count]) => queues[kind].splice(0, count));
    turn = hasAccepted || batch.length > 0 ? setImmediate(runSome) : undefined;
    hasAccepted = false;
    for (const work of batch) work();
  }

  server.on("connection", () => {
    hasAccepted = true;
    schedule();
  });

  function later(kind, work) {
    if (queues[kind].length >= MOST_WAITING) return void work();
    queues[kind].push(work);
    schedule();
  }

  return { later, isAccepting };
}
