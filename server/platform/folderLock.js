import path from "node:path";

import Database from "better-sqlite3";

import { HostError } from "./errors.js";

/**
 * Takes a data folder for this process alone, and returns a function that lets it go. An empty
 * SQLite file carries the lock, which the system releases however the process ends.
 */
export function lockFolder(folder, advice) {
  // A server that is just closing gets this long.
  const lock = new Database(path.join(folder, "server.lock"), { timeout: 1000 });
  try {
    lock.exec("pragma journal_mode = memory; begin exclusive");
    return () => lock.close();
  } catch (error) {
    lock.close();
    throw error.code === "SQLITE_BUSY"
      ? new HostError(`DATA_DIR ${folder} is in use by a server. ${advice}`)
      : error;
  }
}
