import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDriver, SqliteIntrospector, SqliteQueryCompiler } from "kysely";
import { LRUCache } from "lru-cache";

// For each connection. The system's own cache holds the rest, and does not count against the process.
const CACHE_KIB = 16 * 1024;

class WriteFirstDriver extends SqliteDriver {
  // Taking the write lock at once lets a command in another process wait its turn instead of failing.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

// Where PostgreSQL takes an array, SQLite takes JSON.
const bindable = (parameters) =>
  parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));

/** A statement that makes its row objects here, in two thirds of the time that the driver takes. */
function prepare(connection, text) {
  const statement = connection.prepare(text);
  if (!statement.reader) return { run: (parameters) => statement.run(bindable(parameters)) };

  let names = [];
  let blank;
  function toRow(values) {
    // A migration can widen a `select *` that is already prepared.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  }

  return {
    reader: true,
    all: (parameters) => statement.raw(true).all(bindable(parameters)).map(toRow),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

export function sqliteDialect(file) {
  const connection = new Database(file);
  connection.pragma("journal_mode = WAL");
  // Without FULL, a commit is acknowledged before it is on disk.
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  // Erased rows are overwritten, not just unlinked.
  connection.pragma("secure_delete = ON");
  connection.pragma(`cache_size = -${CACHE_KIB}`);

  const statements = new LRUCache({ max: 1000, memoMethod: (text) => prepare(connection, text) });
  // What Kysely asks of a database. By `inTransaction` it learns that a full disk has rolled back already.
  const database = {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };

  return {
    createDriver: () => new WriteFirstDriver({ database }),
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
