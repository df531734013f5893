// Node accepts one connection in each turn of its loop. Under long turns new clients would wait in
// the system's queue, where nothing can refuse them and no health check gets past.

const PER_TURN = { served: 4, refused: 64 };

// While connections queue up, this many are accepted for each waiting request that gets its turn.
const ACCEPTED_PER_REQUEST = 16;

const MOST_WAITING = 20_000;

/** Keeps the loop's turns short. `later(kind, work)` runs a request that is "served" or "refused" in one of them. */
export function createPacer(server) {
  const queues = { served: [], refused: [] };
  let hasAccepted = false;
  let acceptingTurns = 0;
  let turn;

  const schedule = () => (turn ??= setImmediate(runSome));

  /** Whether connections have come in turn after turn, so that more are likely to be waiting. */
  const isAccepting = () => acceptingTurns > 1;

  function allowance() {
    if (!isAccepting()) return PER_TURN;
    return acceptingTurns % ACCEPTED_PER_REQUEST === 0 ? { served: 1, refused: 1 } : {};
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
