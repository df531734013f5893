import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { databaseFileIn } from "#server/platform/context.js";
import { openDatabase } from "#server/platform/database/open.js";

import { createTestDatabase } from "./databases.js";

const THIS_CHECKOUT = [process.execPath, path.join(import.meta.dirname, "../cli.js")];

/**
 * An installation in a scratch folder, driven through the real command. `settings` are given as in
 * the environment: a DATABASE_URL among them, even an empty one, replaces the test run's database.
 */
export async function startInstallation(t, settings = {}, { command = THIS_CHECKOUT } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), "tarim-agi-test-"));
  const database = "DATABASE_URL" in settings ? undefined : await createTestDatabase();
  const env = {
    PATH: process.env.PATH,
    PORT: "0",
    DATA_DIR: path.join(folder, "data"),
    DATABASE_URL: database?.url,
    ...settings,
  };
  const [program, ...firstWords] = command;
  const servers = [];

  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop("SIGKILL")));
    await database?.drop();
    await rm(folder, { recursive: true, force: true });
  });

  /** Runs a command to its end. */
  const run = (...words) =>
    new Promise((resolve) => {
      execFile(program, [...firstWords, ...words], { env, cwd: folder }, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
      );
    });

  /** Starts `serve` or `demo`, perhaps through a `wrapper` program, and resolves once it is ready. */
  function start(name = "serve", { wrapper = [] } = {}) {
    const [launcher, ...words] = [...wrapper, ...command, name];
    const child = spawn(launcher, words, { env, cwd: folder });
    const closed = once(child, "close");
    const server = {
      pid: child.pid,
      output: "",
      async stop(signal = "SIGTERM") {
        child.kill(signal);
        return (await closed)[0];
      },
    };
    servers.push(server);

    return new Promise((resolve, reject) => {
      const collect = (chunk) => {
        server.output += chunk;
        server.url ??= /ready at (\S+)\n/.exec(server.output)?.[1];
        if (server.url) resolve(server);
      };
      child.stdout.on("data", collect);
      child.stderr.on("data", collect);
      closed.then(() => reject(new Error(server.output)));
    });
  }

  /** Runs `work` on the installation's database as it is, without migrating it. */
  async function withDatabase(work) {
    const file = databaseFileIn(env.DATA_DIR);
    const db = await openDatabase({ url: env.DATABASE_URL, file, prepare: () => {} });
    try {
      return await work(db);
    } finally {
      await db.destroy();
    }
  }

  return { folder, env, run, start, withDatabase };
}
