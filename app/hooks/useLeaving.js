import { queryClient } from "#/api/cache";
import { download } from "#/api/downloads";
import { adoptProfile } from "#/api/session";
import { trustApi } from "#/api/trust";
import { toast } from "#/stores/messages";
import { useSession } from "#/stores/session";
import { DELETION } from "#/text/deletion";
import { PRIVACY } from "#/text/privacy";

import { useAction } from "./useAction";

export const useDataDownload = () =>
  useAction(() =>
    download("/me/export.zip", { name: PRIVACY.download.fileName, mimeType: "application/zip" }),
  );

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
