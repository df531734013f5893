import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** A proxy on loopback that gives each new connection to the next server. Answers its address. */
export async function startRoundRobin(t, servers) {
  const connections = new Set();
  let turn = 0;
  const proxy = createServer((client) => {
    const { hostname, port } = new URL(servers[turn++ % servers.length].url);
    connections.add(client);
    pipeline(client, connect(port, hostname), client, () => connections.delete(client));
  });
  t.after(() => {
    proxy.close();
    for (const client of connections) client.destroy();
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${proxy.address().port}`;
}
