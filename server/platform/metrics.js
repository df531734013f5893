import { once } from "node:events";
import { createServer } from "node:http";

import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";

import { HostError } from "./errors.js";
import { freeBytesIn } from "./health.js";

/** Each gauge's `read` returns its value, or with a `label` its values by that label's. */
const gaugesOf = (app) => ({
  http_requests_in_flight: { help: "Requests in hand", read: app.countInFlight },
  sockets: { help: "Connected apps", read: () => app.context.realtime.io.sockets.sockets.size },
  disk_free_bytes: { help: "Free space in DATA_DIR", read: () => freeBytesIn(app.context.folder) },
  problem: {
    help: "1 for each problem that /health names",
    label: "problem",
    read: () => app.health.problems().map((problem) => [problem, 1]),
  },
  job_last_success_timestamp_seconds: {
    help: "When a job last ended well on any server, or 0",
    label: "name",
    read: async () =>
      (await app.jobs.status()).map(({ name, succeededAt }) => [name, (succeededAt ?? 0) / 1000]),
  },
  job_backlog: { help: "Items that wait for a job", label: "name", read: app.jobs.backlogs },
});

function addGauge(registry, name, { help, label, read }) {
  async function collect() {
    this.reset();
    try {
      const values = await read();
      if (!label) this.set(values);
      else for (const [key, value] of values) this.labels(key).set(value);
    } catch {
      // While the database is away its gauges are absent, and the others matter most.
    }
  }
  new Gauge({
    name: `tarim_${name}`,
    help,
    labelNames: label ? [label] : [],
    registers: [registry],
    collect,
  });
}

/** Measures the server, and serves the figures to Prometheus on a loopback port of their own. */
export function useMetrics(app, port) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  for (const [name, gauge] of Object.entries(gaugesOf(app))) addGauge(registry, name, gauge);

  const durations = new Histogram({
    name: "tarim_http_request_duration_seconds",
    help: "Requests by their route's pattern, and how long they took",
    labelNames: ["method", "route", "status"],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
    registers: [registry],
  });
  app.addHook("onResponse", ({ method, routeOptions }, reply, done) => {
    durations.labels(method, routeOptions.url ?? "none", reply.statusCode).observe(reply.elapsedTime / 1000);
    done();
  });

  const server = createServer(async (request, response) => {
    if (request.url !== "/metrics") return response.writeHead(404).end();
    return response.setHeader("content-type", registry.contentType).end(await registry.metrics());
  });
  app.addHook("onReady", async () => {
    await once(server.listen(port, "127.0.0.1"), "listening").catch((error) => {
      throw new HostError(`METRICS_PORT ${port} cannot be used: ${error.message}.`);
    });
  });
  app.addHook("preClose", async () => {
    server.close().closeAllConnections();
  });
}
