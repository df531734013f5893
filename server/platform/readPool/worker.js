import compileSerialiser from "fast-json-stringify";
import { Kysely } from "kysely";
import { Piscina } from "piscina";

import { postgresDialect } from "#server/platform/database/postgres.js";
import { sqliteDialect } from "#server/platform/database/sqlite.js";
import { Refusal } from "#server/platform/errors.js";
import { isDatabaseAway } from "#server/platform/outages.js";

const CONNECTIONS = 4;

const { moduleUrl, file, url } = Piscina.workerData;
const db = new Kysely({ dialect: url ? postgresDialect(url, { max: CONNECTIONS }) : sqliteDialect(file) });
const reads = await import(moduleUrl);

// The serialiser that Fastify uses, on the same shapes, so all threads let out the same fields.
const serialisers = new Map(
  Object.entries(reads).map(([name, { shape }]) => [name, compileSerialiser(shape)]),
);

const encoder = new TextEncoder();

/** Returns a response's bytes, or null for a refusal or an outage, which the main thread then meets and reports. */
export default async function readTask({ name, caller, query, now }) {
  try {
    const found = await reads[name].read({ db, now: () => now }, caller, query);
    return Piscina.move(encoder.encode(serialisers.get(name)(found)));
  } catch (error) {
    if (error instanceof Refusal || isDatabaseAway(error)) return null;
    throw error;
  }
}
