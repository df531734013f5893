import { erasureAt } from "@tarim-agi/rules/deletion";
import { DAY } from "@tarim-agi/rules/time";

import { notSignedIn } from "#server/platform/errors.js";
import { atomically } from "#server/platform/transactions.js";
import { updateProfile } from "#server/profiles/queries.js";

import {
  deleteSession,
  endSessionsOf,
  extendSession,
  findCaller,
  findEndedSession,
  insertSession,
} from "./queries.js";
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

const LONG_DATE = new Intl.DateTimeFormat("tr", { dateStyle: "long", timeZone: "Europe/Istanbul" });

/** The 401 for a token that does not work. `account_deleted` tells its device to wipe itself. */
async function refusalOf({ db }, token) {
  const ended = await findEndedSession(db, hashToken(token));
  if (ended?.profileId === null)
    return notSignedIn("Hesabınız isteğiniz üzerine silindi.", "account_deleted");
  if (!ended?.deletionRequestedAt) return notSignedIn("Oturumunuz sona erdi. Yeniden giriş yapın.");

  const date = LONG_DATE.format(erasureAt(ended.deletionRequestedAt));
  return notSignedIn(
    `Profiliniz gizlendi. Hesabınız en geç ${date} tarihinde silinecek. Vazgeçerseniz silinmeden önce giriş yapmanız yeterli.`,
    "account_deleted",
  );
}

export async function requireCaller(context, token) {
  const caller = await identifyCaller(context, token);
  if (!caller) throw await refusalOf(context, token);
  return caller;
}

export async function signOut(context, sessionId) {
  const caller = await findCaller(context.db, sessionId);
  if (!caller) return;
  await atomically(context, async ({ db, realtime, afterCommit }) => {
    await updateProfile(db, caller.id, { pushToken: null });
    await deleteSession(db, sessionId);
    afterCommit(() => realtime.endSessions([sessionId]));
  });
}

/** Ends a profile's sign-ins and their sockets, but for the one to keep. */
export function endSessions(context, profileId, keptSessionId) {
  return atomically(context, async ({ db, realtime, afterCommit }) => {
    const ended = await endSessionsOf(db, profileId, keptSessionId);
    afterCommit(() => realtime.endSessions(ended));
  });
}
