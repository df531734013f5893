import AsyncStorage from "@react-native-async-storage/async-storage";

import { writeToDevice } from "#/stores/storage";

import { accountApi } from "./account";

// Sign-outs that the server has not received yet. Each is kept as its token's hash, which can end
// the sign-in but not use it.
const PREFIX = "revocation:";

export const queueRevocation = (tokenHash) => writeToDevice(PREFIX + tokenHash, "1");

/** What fails stays for the next call. */
export async function sendRevocations() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  await Promise.allSettled(
    keys.map((key) => accountApi.revoke(key.slice(PREFIX.length)).then(() => AsyncStorage.removeItem(key))),
  );
}
