import { canShare, copyText, share } from "#/device/links";
import { SERVER_URL } from "#/device/serverAddress";
import { toast } from "#/stores/messages";
import { COMMON } from "#/text/common";

import { useSite } from "./useSite";

/** Shares a page of the web app by its path: in the system's sheet, or else through the clipboard. */
export function useShare() {
  const origin = useSite().data?.publicUrl ?? (SERVER_URL || window.location.origin);

  return async function sharePage({ text, path }) {
    const url = origin + path;
    if (canShare()) return share({ text, url });
    await copyText(url);
    return toast(COMMON.linkCopied);
  };
}
