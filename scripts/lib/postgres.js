import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** The folder of PostgreSQL's server programs, if they are installed. */
export function findPostgres() {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((version) => path.join(DEBIAN_VERSIONS, version, "bin"))
    : [];
  return [...process.env.PATH.split(path.delimiter), ...debian.reverse()].find((folder) =>
    existsSync(path.join(folder, "initdb")),
  );
}

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ["-u", "-g"].map((flag) => Number(execFileSync("id", [flag, "nobody"])));
  return { uid, gid };
}

/** Starts a throwaway cluster on loopback. Unless it is `durable`, it never syncs to disk. */
export async function startPostgres({ durable = false } = {}) {
  const programs = findPostgres();
  const folder = mkdtempSync(path.join(tmpdir(), "tarim-agi-postgres-"));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);

  const call = (program, ...words) =>
    execFileSync(path.join(programs, program), ["-D", folder, ...words], {
      cwd: folder,
      stdio: "ignore",
      ...user,
    });
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable ? "on" : "off"}`;
  const start = (more = "") =>
    call("pg_ctl", "-w", "-o", `${options} ${more}`, "-l", path.join(folder, "log"), "start");
  const stop = (mode = "fast") => call("pg_ctl", "-w", "-m", mode, "stop");

  call("initdb", "--username=tarim", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync");
  start();
  return {
    url: `postgres://tarim@127.0.0.1:${port}/postgres`,
    folder,
    start,
    stop,
    remove() {
      if (existsSync(path.join(folder, "postmaster.pid"))) stop();
      rmSync(folder, { recursive: true });
    },
  };
}
