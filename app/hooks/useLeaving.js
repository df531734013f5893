import { queryClient } from "#/api/cache";
import { adoptProfile } from "#/api/session";
import { trustApi } from "#/api/trust";
import { saveJsonFile } from "#/device/savedFile";
import { toast } from "#/stores/messages";
import { useSession } from "#/stores/session";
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

/** `mutate({ early })` asks for deletion. `useWipeOnDeletion` does the rest, as on the account's other devices. */
export const useDeletionRequest = () =>
  useAction(trustApi.requestDeletion, {
    onSuccess: (request) => useSession.setState({ deletionNotice: DELETION.receipt.message(request) }),
  });

export function useDeletionCancelling() {
  return useAction(trustApi.cancelDeletion, {
    onSuccess(profile) {
      adoptProfile(profile);
      queryClient.invalidateQueries();
      toast(DELETION.pending.cancelled);
    },
  });
}
