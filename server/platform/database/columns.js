import { PostgresAdapter, sql } from "kysely";

// Both databases hold the same values: times are milliseconds in a bigint, booleans are 0 or 1,
// and lists are JSON in a text column.

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** The type of ids and search terms: text that both databases order byte by byte. */
export const keyType = (db) => (isPostgres(db) ? sql`text collate "C"` : "text");

export const required = (column) => column.notNull();
export const primary = (column) => column.notNull().primaryKey();
export const startsAt = (value) => (column) => column.notNull().defaultTo(value);

/** A reference to a row, along with which this row is deleted. */
export const belongsTo = (target) => (column) => column.notNull().references(target).onDelete("cascade");
