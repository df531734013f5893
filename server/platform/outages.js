// Tells the errors that the machine causes from those of our own code. The codes are those of the
// operating system, SQLite and PostgreSQL.

const FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;

// With PostgreSQL's: connection failures, shutting down or starting, too many connections, a deadlock.
const AWAY =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY\w*|08\w{3}|57P0[123]|53300|40P01)$/;

// The pg package gives these no code.
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

export const isDiskFull = (error) => FULL.test(error.code);

export const isDeadlock = (error) => error.code === "40P01";

export const isDatabaseAway = (error) => AWAY.test(error.code) || CONNECTION_LOST.test(error.message);

/** The folder or bucket of uploads is out of reach. Its cause may look like the database's, so it has no code. */
export class StorageError extends Error {
  constructor(place, cause) {
    super(`The files in ${place} are out of reach: ${cause.code ?? cause.name}: ${cause.message}`);
  }
}
