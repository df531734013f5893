import { randomUUID } from "node:crypto";

import { invalid, notSignedIn } from "#server/platform/errors.js";
import { atomically } from "#server/platform/transactions.js";
import { readOwnProfile } from "#server/profiles/actions.js";
import { insertProfile } from "#server/profiles/queries.js";

import { isCommonPassword } from "./commonPasswords.js";
import { findAccount, insertAccount, lockAccount, updateAccount } from "./queries.js";
import { hashPassword, hashRecoveryCode, isPasswordOf, newRecoveryCode } from "./secrets.js";
import { endSessions, startSession } from "./sessions.js";
import { limitGuesses } from "./throttle.js";

const wrongSignIn = () => notSignedIn("Telefon, e-posta veya şifre hatalı.", "wrong_credentials");
const wrongRecovery = () => notSignedIn("Telefon, e-posta veya kurtarma kodu hatalı.", "wrong_credentials");

function hashNewPassword(password) {
  if (isCommonPassword(password))
    throw invalid({ password: "Bu şifre çok yaygın, kolayca tahmin edilir. Başka bir şifre seçin." });
  return hashPassword(password);
}

/** Locks an account, and answers whether its password stayed the same while it was being checked. */
async function keepsPassword(db, { id, passwordHash }) {
  return (await lockAccount(db, id))?.passwordHash === passwordHash;
}

async function enter(context, profileId) {
  return { token: await startSession(context, profileId), profile: await readOwnProfile(context, profileId) };
}

export async function signUp(context, { login, password }) {
  const passwordHash = await hashNewPassword(password);
  const recoveryCode = newRecoveryCode();

  return atomically(context, async (context) => {
    const now = context.now();
    const account = {
      id: randomUUID(),
      login,
      passwordHash,
      recoveryHash: hashRecoveryCode(recoveryCode),
      termsAcceptedAt: now,
    };
    if (!(await insertAccount(context.db, account))) {
      throw invalid({ login: "Bu telefon veya e-postayla bir hesap zaten var. Giriş yapmayı deneyin." });
    }
    const profileId = randomUUID();
    await insertProfile(context.db, { id: profileId, authId: account.id, createdAt: now });
    return { ...(await enter(context, profileId)), recoveryCode };
  });
}

export async function signIn(context, { login, password }, address) {
  const account = await findAccount(context.db, { login });
  if (!(await limitGuesses(context, { login, address }, () => isPasswordOf(account, password))))
    throw wrongSignIn();

  return atomically(context, async (context) => {
    if (!(await keepsPassword(context.db, account))) throw wrongSignIn();
    return enter(context, account.profileId);
  });
}

export async function issueRecoveryCode({ db }, account) {
  const recoveryCode = newRecoveryCode();
  await updateAccount(db, account.id, { recoveryHash: hashRecoveryCode(recoveryCode) });
  return recoveryCode;
}

export async function recover(context, { login, recoveryCode, password }, address) {
  const account = await findAccount(context.db, { login });
  const holdsCode = (stored) => stored?.recoveryHash === hashRecoveryCode(recoveryCode);
  // Counted apart from passwords: whoever needs a code has just used up those guesses.
  if (!(await limitGuesses(context, { login: `recovery ${login}`, address }, () => holdsCode(account))))
    throw wrongRecovery();
  const passwordHash = await hashNewPassword(password);

  return atomically(context, async (context) => {
    // A code works once, also when it is sent twice at the same moment.
    if (!holdsCode(await lockAccount(context.db, account.id))) throw wrongRecovery();
    await updateAccount(context.db, account.id, { passwordHash });
    await endSessions(context, account.profileId);
    return {
      ...(await enter(context, account.profileId)),
      recoveryCode: await issueRecoveryCode(context, account),
    };
  });
}

/** The caller's account, once they have shown that they know its password. */
async function confirmPassword(context, caller, field, password) {
  const account = await findAccount(context.db, { profileId: caller.id });
  const guesser = { login: account.login, address: caller.sessionId };
  if (!(await limitGuesses(context, guesser, () => isPasswordOf(account, password))))
    throw invalid({ [field]: "Şifreniz hatalı." });
  return account;
}

/** Runs `change` only if the confirmed password still stands: a recovery may have come between. */
function whileConfirmed(context, account, change) {
  return atomically(context, async (context) => {
    if (!(await keepsPassword(context.db, account)))
      throw notSignedIn("Şifreniz değişti. Yeniden giriş yapın.");
    return change(context);
  });
}

export async function changePassword(context, caller, { currentPassword, password }) {
  const account = await confirmPassword(context, caller, "currentPassword", currentPassword);
  const passwordHash = await hashNewPassword(password);

  await whileConfirmed(context, account, async (context) => {
    await updateAccount(context.db, account.id, { passwordHash });
    await endSessions(context, caller.id, caller.sessionId);
  });
}

export async function renewRecoveryCode(context, caller, { password }) {
  const account = await confirmPassword(context, caller, "password", password);
  return {
    recoveryCode: await whileConfirmed(context, account, (context) => issueRecoveryCode(context, account)),
  };
}
