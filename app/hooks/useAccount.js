import { useNavigation } from "@react-navigation/native";

import { accountApi } from "#/api/account";
import { refetch } from "#/api/cache";
import { syncDrafts } from "#/api/draftSync";
import { ALL_CONTENT } from "#/api/keys";
import { adoptProfile, beginSession, endSession } from "#/api/session";
import { draftsOf, gatherDrafts } from "#/stores/drafts";
import { confirm } from "#/stores/messages";
import { useSession } from "#/stores/session";
import { ACCOUNT } from "#/text/account";

export { abandonSession } from "#/api/session";

export const signUp = (form) =>
  accountApi.signUp(form).then((session) => beginSession({ ...session, newLogin: form.login }));
export const signIn = (form) => accountApi.signIn(form).then(beginSession);
export const recoverAccount = (form) => accountApi.recover(form).then(beginSession);
export const { changePassword, renewRecoveryCode } = accountApi;

export async function saveProfile(changes) {
  adoptProfile(await accountApi.change(changes));
  // The name, the phone and the type show on, or hide, whatever this user has published.
  refetch(...ALL_CONTENT);
}

const isOnlyOnDevice = (draft) =>
  !draft.isDiscarded && (!draft.isSynced || draft.photos.some(({ url }) => !url));

export function useSignOut() {
  const navigation = useNavigation();

  return async function signOut() {
    if (!(await confirm(ACCOUNT.signOut.question))) return;
    await gatherDrafts();
    await syncDrafts({ sendOnly: true });
    const losesDraft = draftsOf(useSession.getState().profile.id).some(isOnlyOnDevice);
    if (losesDraft && !(await confirm({ ...ACCOUNT.signOut.unsentDraft, isDestructive: true }))) return;

    navigation.reset({ routes: [{ name: "Home" }] });
    await endSession();
  };
}
