import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { freePort } from "./postgres.js";
import { onPath } from "./run.js";

/** SeaweedFS's program, if it is on the PATH. */
export const findSeaweed = () => onPath("weed");

/** Starts a throwaway S3 server on loopback, which takes some seconds to serve. It admits one key. */
export async function startSeaweed() {
  const folder = mkdtempSync(path.join(tmpdir(), "tarim-agi-seaweed-"));
  const [accessKey, secretKey] = ["tarim", `${randomUUID()}/+`];
  const identity = { name: "tarim", credentials: [{ accessKey, secretKey }], actions: ["Admin"] };
  writeFileSync(path.join(folder, "s3.json"), JSON.stringify({ identities: [identity] }));

  const options = {
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.peers": "none",
    "master.volumeSizeLimitMB": 16,
    "volume.max": 100,
    "volume.minFreeSpace": 0,
    "filer.localSocket": path.join(folder, "filer.sock"),
    s3: true,
    "s3.config": path.join(folder, "s3.json"),
    "s3.localSocket": path.join(folder, "s3.sock"),
    "s3.port.iceberg": 0,
  };
  for (const part of ["master", "volume", "filer", "s3"])
    for (const port of ["port", "port.grpc"]) options[`${part}.${port}`] = await freePort();

  const words = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(findSeaweed(), ["server", ...words], { cwd: folder, stdio: "ignore" });
  const closed = once(child, "close");

  return {
    endpoint: `http://127.0.0.1:${options["s3.port"]}`,
    accessKey,
    secretKey,
    async remove() {
      child.kill("SIGKILL");
      await closed;
      rmSync(folder, { recursive: true });
    },
  };
}
