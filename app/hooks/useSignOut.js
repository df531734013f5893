import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { useNavigation } from "@react-navigation/native";

import { draftEngine } from "#/api/draftSync";
import { queueRevocation, sendRevocations } from "#/api/revocations";
import { wipeSession } from "#/api/session";
import { confirm } from "#/stores/messages";
import { useSession } from "#/stores/session";
import { ACCOUNT } from "#/text/account";

export function useSignOut() {
  const navigation = useNavigation();

  return async function signOut() {
    if (!(await confirm(ACCOUNT.signOut.question))) return;
    const losesDraft = !(await draftEngine.sendEverything());
    if (losesDraft && !(await confirm({ ...ACCOUNT.signOut.unsentDraft, isDestructive: true }))) return;

    // The device is wiped before the server is told, so that signing out works offline too.
    const { token } = useSession.getState();
    if (token) await queueRevocation(bytesToHex(sha256(utf8ToBytes(token))));
    navigation.reset({ routes: [{ name: "Home" }] });
    await wipeSession();
    await sendRevocations();
  };
}
