import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { useNavigation } from "@react-navigation/native";

import { syncDrafts } from "#/api/draftSync";
import { queueRevocation, sendRevocations } from "#/api/revocations";
import { wipeSession } from "#/api/session";
import { draftsOf, gatherDrafts } from "#/stores/drafts";
import { confirm } from "#/stores/messages";
import { useSession } from "#/stores/session";
import { ACCOUNT } from "#/text/account";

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

    // The device is wiped before the server is told, so that signing out works offline too.
    const { token } = useSession.getState();
    if (token) await queueRevocation(bytesToHex(sha256(utf8ToBytes(token))));
    navigation.reset({ routes: [{ name: "Home" }] });
    await wipeSession();
    await sendRevocations();
  };
}
