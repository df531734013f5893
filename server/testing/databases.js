import { randomUUID } from "node:crypto";

import pg from "pg";

import { openDatabase } from "#server/platform/database/open.js";

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * A new PostgreSQL database if TEST_DATABASE_URL is set; else nothing, which means SQLite. It is
 * empty, or a copy of the database named `template`.
 */
export async function createTestDatabase(template = "template1") {
  if (!process.env.TEST_DATABASE_URL) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name} template ${template}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}

/** Makes a database with all the tables, which is quicker to copy than to migrate. Returns its name. */
export async function createTemplate() {
  const { url } = await createTestDatabase();
  await (await openDatabase({ url })).destroy();
  return new URL(url).pathname.slice(1);
}
