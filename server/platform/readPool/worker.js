import compileSerialiser from "fast-json-stringify";
import { Kysely } from "kysely";
import { Piscina } from "piscina";

import { sqliteDialect } from "#server/platform/database/sqlite.js";
import { Refusal } from "#server/platform/errors.js";

const { moduleUrl, file } = Piscina.workerData;
const db = new Kysely({ dialect: sqliteDialect(file) });
const reads = await import(moduleUrl);

// The serialiser that Fastify uses, on the same shapes, so all threads let out the same fields.
const serialisers = new Map(
  Object.entries(reads).map(([name, { shape }]) => [name, compileSerialiser(shape)]),
);

/** Returns a response's bytes, or null for a refusal, which loses its class between threads and is made anew. */
export default async function readTask({ name, caller, query, now }) {
  try {
    const found = await reads[name].read({ db, now: () => now }, caller, query);
    return Piscina.move(new Uint8Array(Buffer.from(serialisers.get(name)(found))));
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}
