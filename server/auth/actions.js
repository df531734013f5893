import { randomUUID } from "node:crypto";

import { invalid, notSignedIn } from "#server/platform/errors.js";
import { atomically } from "#server/platform/transactions.js";
import { readOwnProfile } from "#server/profiles/actions.js";
import { insertProfile } from "#server/profiles/queries.js";

import { hashNewPassword, isPasswordOf } from "./passwords.js";
import { findAccount, insertAccount, isLoginTaken, lockAccount, updateAccount } from "./queries.js";
import { hashRecoveryCode, hashToken, newRecoveryCode } from "./secrets.js";
import { endSessions, startSession } from "./sessions.js";
import { limitGuesses } from "./throttle.js";

const wrongCredentials = (message) => notSignedIn(message, "wrong_credentials");
const wrongSignIn = () => wrongCredentials("Telefon, e-posta veya şifre hatalı.");
const wrongRecovery = () => wrongCredentials("Telefon, e-posta veya kurtarma kodu hatalı.");
const LOGIN_TAKEN = "Bu telefon veya e-postayla bir hesap zaten var.";

/** Locks an account. Returns it, unless its password changed while it was being checked. */
async function lockIfSamePassword(db, { id, passwordHash }) {
  const locked = await lockAccount(db, id);
  return locked?.passwordHash === passwordHash ? locked : undefined;
}

/** Replaces the recovery code. With `codeShownTo`, a session's id, the new one awaits confirmation. */
export async function issueRecoveryCode({ db }, account, codeShownTo = null) {
  const recoveryCode = newRecoveryCode();
  await updateAccount(db, account.id, { recoveryHash: hashRecoveryCode(recoveryCode), codeShownTo });
  return recoveryCode;
}

async function signInWithNewCode(context, account, willConfirmCode) {
  const token = await startSession(context, account.profileId);
  const recoveryCode = await issueRecoveryCode(context, account, willConfirmCode ? hashToken(token) : null);
  return { token, recoveryCode, profile: await readOwnProfile(context, account.profileId) };
}

export async function signUp(context, { login, password, willConfirmCode }) {
  const passwordHash = await hashNewPassword(password);

  return atomically(context, async (context) => {
    const [id, profileId, now] = [randomUUID(), randomUUID(), context.now()];
    if (
      !(await insertAccount(context.db, { id, login, passwordHash, recoveryHash: "", termsAcceptedAt: now }))
    )
      throw invalid({ login: `${LOGIN_TAKEN} Giriş yapmayı deneyin.` });
    await insertProfile(context.db, { id: profileId, authId: id, createdAt: now });
    return signInWithNewCode(context, { id, profileId }, willConfirmCode);
  });
}

export async function signIn(context, { login, password }, address) {
  const account = await findAccount(context.db, { login });
  if (!(await isPasswordOf(context, account, { login, password, address }))) throw wrongSignIn();

  return atomically(context, async (context) => {
    const locked = await lockIfSamePassword(context.db, account);
    if (!locked) throw wrongSignIn();
    const token = await startSession(context, account.profileId);
    // Whoever has just typed the password is not asked for it again to get the code.
    if (locked.codeShownTo) await updateAccount(context.db, account.id, { codeShownTo: hashToken(token) });
    return { token, profile: await readOwnProfile(context, account.profileId) };
  });
}

export async function recover(context, { login, recoveryCode, password, willConfirmCode }, address) {
  const account = await findAccount(context.db, { login });
  const codeHash = hashRecoveryCode(recoveryCode);
  const guesser = { secret: account?.recoveryHash ?? `recovery ${login}`, address };
  const isKnown = () => [account?.recoveryHash, account?.spentRecoveryHash].includes(codeHash);
  if (!(await limitGuesses(context, guesser, isKnown))) throw wrongRecovery();

  // A spent code works only with the password that it set: that is a retry after a lost response.
  const isSpent = codeHash !== account.recoveryHash;
  if (isSpent && !(await isPasswordOf(context, account, { password, address })))
    throw wrongCredentials(
      "Bu kodla şifreniz zaten yenilendi. O sırada belirlediğiniz şifreyle giriş yapın.",
    );
  const passwordHash = await hashNewPassword(password);

  return atomically(context, async (context) => {
    const locked = await lockIfSamePassword(context.db, account);
    if (locked?.recoveryHash !== account.recoveryHash) throw wrongRecovery();
    await updateAccount(context.db, account.id, { passwordHash, spentRecoveryHash: codeHash });
    await endSessions(context, account.profileId);
    return signInWithNewCode(context, account, willConfirmCode);
  });
}

/** The caller's account, once they have shown that they know its password. */
async function confirmPassword(context, caller, field, password) {
  const account = await findAccount(context.db, { profileId: caller.id });
  if (!(await isPasswordOf(context, account, { password, address: caller.sessionId })))
    throw invalid({ [field]: "Şifreniz hatalı." });
  return account;
}

/** Runs `change` only if the confirmed password still stands: a recovery may have come between. */
function whileConfirmed(context, account, change) {
  return atomically(context, async (context) => {
    if (!(await lockIfSamePassword(context.db, account)))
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

export async function changeLogin(context, caller, { login, password }) {
  const account = await confirmPassword(context, caller, "password", password);
  await whileConfirmed(context, account, ({ db }) => updateAccount(db, account.id, { login })).catch(
    (error) => {
      throw isLoginTaken(error) ? invalid({ login: LOGIN_TAKEN }) : error;
    },
  );
  return readOwnProfile(context, caller.id);
}

/** Needs the password, except from the session whose code is still unconfirmed: it has seen one already. */
export async function renewRecoveryCode(context, caller, { password, willConfirmCode }) {
  const account = password
    ? await confirmPassword(context, caller, "password", password)
    : await findAccount(context.db, { profileId: caller.id });
  if (!password && account.codeShownTo !== caller.sessionId) throw invalid({ password: "Şifrenizi yazın." });

  const issue = (context) => issueRecoveryCode(context, account, willConfirmCode ? caller.sessionId : null);
  return { recoveryCode: await whileConfirmed(context, account, issue) };
}

export function confirmRecoveryCode(context, caller, { recoveryCode }) {
  return atomically(context, async (context) => {
    const { id } = await findAccount(context.db, { profileId: caller.id });
    if ((await lockAccount(context.db, id)).recoveryHash !== hashRecoveryCode(recoveryCode))
      throw invalid({ recoveryCode: "Bu kod artık geçerli değil: yerine yenisi oluşturulmuş." });
    await updateAccount(context.db, id, { codeShownTo: null });
    return readOwnProfile(context, caller.id);
  });
}
