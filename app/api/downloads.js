import { saveDownload } from "#/device/savedFile";
import { fileAddress } from "#/device/serverAddress";
import { useSession } from "#/stores/session";
import { DOWNLOAD_FAILED } from "#/text/downloads";

/** Saves one of the user's own files as `{ name, mimeType }`. It has no time limit, since it may be large. */
export function download(path, file) {
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  return saveDownload(fileAddress(path), { headers, ...file }).catch((cause) => {
    throw new Error(DOWNLOAD_FAILED, { cause });
  });
}
