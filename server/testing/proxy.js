import { once } from "node:events";
import { connect, createServer } from "node:net";

/**
 * A proxy on loopback that gives each new connection to the next of `servers`, each `{ url }`.
 * Returns `{ host, silence, cut }`: after `silence`, the open connections pass nothing on but stay open,
 * and after `cut(true)` all are reset until `cut(false)`.
 */
export async function startProxy(t, servers) {
  const connections = new Set();
  let turn = 0;
  let isCut = false;
  const proxy = createServer((client) => {
    if (isCut) return void client.resetAndDestroy();
    const { hostname, port } = new URL(servers[turn++ % servers.length].url);
    const ends = [client, connect(port, hostname)];
    for (const [index, end] of ends.entries()) {
      connections.add(end);
      end.on("error", () => ends[1 - index].destroy()).pipe(ends[1 - index]);
    }
  });
  t.after(() => {
    proxy.close();
    for (const end of connections) end.destroy();
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return {
    host: `127.0.0.1:${proxy.address().port}`,
    silence: () => connections.forEach((end) => end.unpipe()),
    cut(state) {
      isCut = state;
      for (const end of connections) end.destroy();
    },
  };
}
