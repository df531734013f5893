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

/** Returns whether the login was free. */
export const insertAccount = (db, account) => insertIfNew(db, "accounts", account);

export async function updateAccount(db, id, changes) {
  await db.updateTable("accounts").set(changes).where("id", "=", id).execute();
}

const UNIQUE_VIOLATIONS = ["23505", "SQLITE_CONSTRAINT_UNIQUE"];

export const isLoginTaken = (error) => UNIQUE_VIOLATIONS.includes(error.code);

/** Locks an account's row, and returns it as it now stands. */
export const lockAccount = (db, id) =>
  lockRow(db, "accounts", id, "termsAcceptedAt").returningAll().executeTakeFirst();

export async function insertSession(db, session) {
  await db.insertInto("sessions").values(session).execute();
}

const selectCaller = compiledQuery(
  (db, { sessionId }) =>
    db
      .selectFrom("sessions")
      .innerJoin("profiles", "profiles.id", "sessions.profileId")
      .select(["profiles.id", "type", "role", "suspendedAt", "deletionRequestedAt"])
      .select(["sessions.id as sessionId", "expiresAt"])
      .where("sessions.id", "=", sessionId),
  { isPrepared: true },
);

export const findCaller = async (db, sessionId) => (await selectCaller(db, { sessionId }))[0];

export async function extendSession(db, id, expiresAt) {
  await db.updateTable("sessions").set({ expiresAt }).where("id", "=", id).execute();
}

export async function deleteSession(db, id) {
  await db.deleteFrom("sessions").where("id", "=", id).execute();
}

/** Moves a profile's sessions to `endedSessions`, and returns their ids. */
export async function endSessionsOf(db, profileId, keptId = "") {
  const theirs = (row) => row.and([row("profileId", "=", profileId), row("id", "!=", keptId)]);
  const columns = ["id", "profileId", "expiresAt"];
  await db
    .insertInto("endedSessions")
    .columns(columns)
    .expression(db.selectFrom("sessions").select(columns).where(theirs))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const deleted = await db.deleteFrom("sessions").where(theirs).returning("id").execute();
  return deleted.map(({ id }) => id);
}

/** `{ profileId, deletionRequestedAt }`, where `profileId` is null once the profile is erased. */
export function findEndedSession(db, id) {
  return db
    .selectFrom("endedSessions")
    .leftJoin("profiles", "profiles.id", "endedSessions.profileId")
    .select(["profileId", "deletionRequestedAt"])
    .where("endedSessions.id", "=", id)
    .executeTakeFirst();
}

export async function deleteExpiredSessions(db, now) {
  for (const table of ["sessions", "endedSessions"])
    await db.deleteFrom(table).where("expiresAt", "<=", now).execute();
}

export function findSessionsOf(db, profileId) {
  return db.selectFrom("sessions").select("expiresAt").where("profileId", "=", profileId).execute();
}

/** Deletes an account, and with it the profile and every row that belongs to that. */
export async function deleteAccount(db, id) {
  await db.deleteFrom("accounts").where("id", "=", id).execute();
}
