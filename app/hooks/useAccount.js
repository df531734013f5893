import { readPhone } from "@tarim-agi/rules/phone";
import { useEffect } from "react";

import { accountApi } from "#/api/account";
import { refetch } from "#/api/cache";
import { ALL_CONTENT } from "#/api/keys";
import { adoptProfile, beginSession, wipeSession } from "#/api/session";
import { toast } from "#/stores/messages";
import { useOwnProfile, useSession } from "#/stores/session";
import { WELCOME } from "#/text/welcome";

export { abandonSession } from "#/api/session";

export const { changePassword } = accountApi;
export const changeLogin = (form) => accountApi.changeLogin(form).then(adoptProfile);
export const signIn = (form) => accountApi.signIn(form).then(beginSession);

/** A taken login with its own password signs in: it is a returning user's, or a retry after a lost response. */
export function signUp(form) {
  return accountApi.signUp(form).then(
    ({ recoveryCode, ...session }) => beginSession({ ...session, newCode: { recoveryCode, isFirst: true } }),
    (refusal) => {
      if (!refusal.fields?.login) throw refusal;
      return signIn(form).catch(() => Promise.reject(refusal));
    },
  );
}

export async function recoverAccount(form) {
  const { recoveryCode, ...session } = await accountApi.recover(form);
  await beginSession({ ...session, newCode: { recoveryCode } });
  toast(WELCOME.recovery.done);
}

/** The welcome then opens on the new code. */
export async function renewRecoveryCode(form) {
  useSession.setState({ newCode: await accountApi.renewRecoveryCode(form), isCodePutOff: false });
}

export async function confirmRecoveryCode(recoveryCode) {
  try {
    adoptProfile(await accountApi.confirmRecoveryCode(recoveryCode));
    useSession.setState({ newCode: null });
  } catch (error) {
    // Another device has replaced it.
    if (error.fields) useSession.setState({ newCode: null });
    throw error;
  }
}

export async function saveProfile(changes) {
  adoptProfile(await accountApi.change(changes));
  // The name, the phone and the type show on, or hide, whatever this user has published.
  refetch(...ALL_CONTENT);
}

/** A number that is added in passing never replaces one that the profile has got since. */
export const addPhone = (phone) =>
  saveProfile({ phone, base: { phone: null } }).catch((error) => {
    if (error.code !== "changed_elsewhere") throw error;
  });

/** The number that the user signs in with, if they do. */
export const useLoginPhone = () => readPhone(useOwnProfile().login ?? "").value;

/** Once the account's deletion is known, whichever device asked for it, wipes this one and says why. */
export function useWipeOnDeletion(navigation) {
  const isDeleted = useSession(({ profile, deletionNotice }) => Boolean(profile && deletionNotice));
  useEffect(() => {
    if (!isDeleted) return;
    // In this order, since the welcome refuses to close for as long as there is a token.
    wipeSession();
    navigation.reset({ index: 1, routes: [{ name: "Home" }, { name: "AccountDeletion" }] });
  }, [isDeleted, navigation]);
}
