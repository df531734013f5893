import { DAY } from "@tarim-agi/rules/time";

import { atomically } from "#server/platform/transactions.js";
import { updateProfile } from "#server/profiles/queries.js";

import { deleteSession, deleteSessionsOf, extendSession, findCaller, insertSession } from "./queries.js";
import { hashToken, newToken } from "./secrets.js";

// A season's sellers may stay away for most of a year.
const IDLE_LIFE = 365 * DAY;
const EXTEND_AFTER = 7 * DAY;

export async function startSession({ db, now }, profileId) {
  const token = newToken();
  await insertSession(db, { id: hashToken(token), profileId, expiresAt: now() + IDLE_LIFE });
  return token;
}

/** Who holds this token: `{ id, type, role, suspendedAt, deletionRequestedAt, sessionId }`, or null. */
export async function identifyCaller({ db, now }, token) {
  const caller = await findCaller(db, hashToken(token));
  if (!caller || caller.expiresAt <= now()) return null;

  const expiresAt = now() + IDLE_LIFE;
  if (expiresAt - caller.expiresAt > EXTEND_AFTER) await extendSession(db, caller.sessionId, expiresAt);

  // A moderator who is suspended or leaving sees and decides no more than anyone else.
  return caller.suspendedAt || caller.deletionRequestedAt ? { ...caller, role: "user" } : caller;
}

export function signOut(context, caller) {
  return atomically(context, async ({ db, realtime, afterCommit }) => {
    await updateProfile(db, caller.id, { pushToken: null });
    await deleteSession(db, caller.sessionId);
    afterCommit(() => realtime.endSessions([caller.sessionId]));
  });
}

/** Ends a profile's sign-ins and their sockets, but for the one to keep. */
export function endSessions(context, profileId, keptSessionId) {
  return atomically(context, async ({ db, realtime, afterCommit }) => {
    const ended = await deleteSessionsOf(db, profileId, keptSessionId);
    afterCommit(() => realtime.endSessions(ended));
  });
}
