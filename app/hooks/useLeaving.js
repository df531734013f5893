import { useNavigation, useRoute } from "@react-navigation/native";

import { queryClient } from "#/api/cache";
import { adoptProfile, wipeSession } from "#/api/session";
import { trustApi } from "#/api/trust";
import { saveJsonFile } from "#/device/savedFile";
import { toast } from "#/stores/messages";
import { DELETION } from "#/text/deletion";
import { PRIVACY } from "#/text/privacy";

import { useAction } from "./useAction";

async function downloadData() {
  const json = JSON.stringify(await trustApi.exportData(), null, 2);
  await saveJsonFile(PRIVACY.download.fileName, json).catch((cause) => {
    throw new Error(PRIVACY.download.failed, { cause });
  });
}

export const useDataDownload = () => useAction(downloadData);

/** `mutate({ early })` asks for deletion, wipes the device and closes every screen but the calling one. */
export function useDeletionRequest({ onRequested }) {
  const navigation = useNavigation();
  const { key, name } = useRoute();

  return useAction(trustApi.requestDeletion, {
    onSuccess(request) {
      onRequested(request);
      navigation.reset({ index: 1, routes: [{ name: "Home" }, { key, name }] });
      return wipeSession();
    },
  });
}

export function useDeletionCancelling() {
  return useAction(trustApi.cancelDeletion, {
    onSuccess(profile) {
      adoptProfile(profile);
      queryClient.invalidateQueries();
      toast(DELETION.pending.cancelled);
    },
  });
}
