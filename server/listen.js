import closeWithGrace from "close-with-grace";

import { guardConnections } from "./platform/connections.js";
import { HostError } from "./platform/errors.js";

// The system drops a connection that finds this queue full, and its client tries again only after
// 1, 3 and 7 s. Linux caps it at `net.core.somaxconn`.
const BACKLOG = 16_384;

const LISTEN_PROBLEMS = {
  EADDRINUSE: ({ port }) => `PORT ${port} is in use. Stop what uses it, or set another PORT.`,
  EACCES: ({ port }) => `PORT ${port} needs privileges. Set one above 1023.`,
  EADDRNOTAVAIL: ({ host }) => `HOST ${host} is not an address of this machine.`,
  ENOTFOUND: ({ host }) => `HOST ${host} is not an address of this machine.`,
  EAI_AGAIN: ({ host }) => `HOST ${host} is not an address of this machine.`,
};

/** Listens and starts the jobs. On a signal it finishes the requests in hand, then closes. */
export async function listen(app) {
  const { settings } = app.context;
  guardConnections(app.server);
  try {
    await app.listen({ host: settings.host, port: settings.port, backlog: BACKLOG });
  } catch (error) {
    await app.close();
    throw error.code in LISTEN_PROBLEMS ? new HostError(LISTEN_PROBLEMS[error.code](settings)) : error;
  }

  app.jobs.start();
  app.health.start();
  closeWithGrace({ delay: 15_000, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, "closing after an error");
    // Node closes only the connections that are idle now, not those that become so.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
  });

  if (!settings.rateLimits)
    console.warn("RATE_LIMITS is off: nothing limits how often anyone calls this server.");
  console.log(`Tarım Ağı is ready at ${app.listeningOrigin}`);
}
