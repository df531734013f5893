import { compiledQuery } from "#server/platform/database/compiledQuery.js";
import { insertIfNew, lockRow } from "#server/platform/database/writing.js";

/** An account with its profile's id, by `{ login }` or `{ profileId }`. */
export function findAccount(db, { login, profileId }) {
  return db
    .selectFrom("accounts")
    .innerJoin("profiles", "profiles.authId", "accounts.id")
    .selectAll("accounts")
    .select("profiles.id as profileId")
    .where(login ? "accounts.login" : "profiles.id", "=", login ?? profileId)
    .executeTakeFirst();
}

/** Answers whether the login was free. */
export const insertAccount = (db, account) => insertIfNew(db, "accounts", account);

export async function updateAccount(db, id, changes) {
  await db.updateTable("accounts").set(changes).where("id", "=", id).execute();
}

/** Locks an account's row, and answers it as it now stands. */
export const lockAccount = (db, id) =>
  lockRow(db, "accounts", id, "termsAcceptedAt").returningAll().executeTakeFirst();

export async function insertSession(db, session) {
  await db.insertInto("sessions").values(session).execute();
}

const selectCaller = compiledQuery((db, { sessionId }) =>
  db
    .selectFrom("sessions")
    .innerJoin("profiles", "profiles.id", "sessions.profileId")
    .select(["profiles.id", "type", "role", "suspendedAt", "deletionRequestedAt"])
    .select(["sessions.id as sessionId", "expiresAt"])
    .where("sessions.id", "=", sessionId),
);

export const findCaller = async (db, sessionId) => (await selectCaller(db, { sessionId }))[0];

export async function extendSession(db, id, expiresAt) {
  await db.updateTable("sessions").set({ expiresAt }).where("id", "=", id).execute();
}

export async function deleteSession(db, id) {
  await db.deleteFrom("sessions").where("id", "=", id).execute();
}

/** Answers the ids of the sessions that it deleted. */
export async function deleteSessionsOf(db, profileId, keptId = "") {
  const deleted = await db
    .deleteFrom("sessions")
    .where("profileId", "=", profileId)
    .where("id", "!=", keptId)
    .returning("id")
    .execute();
  return deleted.map(({ id }) => id);
}

export async function deleteExpiredSessions(db, now) {
  await db.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
}

export function findSessionsOf(db, profileId) {
  return db.selectFrom("sessions").select("expiresAt").where("profileId", "=", profileId).execute();
}

/** Deletes an account, and with it the profile and every row that belongs to that. */
export async function deleteAccount(db, id) {
  await db.deleteFrom("accounts").where("id", "=", id).execute();
}
