import { useMutation } from "@tanstack/react-query";
import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { useState } from "react";

import { sendFile } from "#/api/uploads";
import { pickFile } from "#/device/filePicker";
import { lastingMessage } from "#/text/common";
import { VERIFICATION } from "#/text/verification";

import { showFailure } from "./useAction";

// A download often has no type on Android. The server goes by the content.
const PDF = { mimeTypes: ["application/pdf", "application/octet-stream"], extensions: [".pdf"] };

/**
 * A verification document that is chosen as a file. `pageUrls` is set once the server has drawn its
 * pages, and `problem` if it could not. The device keeps no copy.
 */
export function useDocumentFile() {
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    async mutationFn(file) {
      if (file.isTooLarge) throw new Error(VERIFICATION.pdf.tooLarge);
      setProgress(0);
      const options = { params: { purpose: "document" }, onProgress: setProgress };
      return sendFile("/uploads", file.part, options).finally(file.release);
    },
    gcTime: 0,
  });

  return {
    pageUrls: upload.data?.pageUrls,
    problem: upload.error ? lastingMessage(upload.error) : undefined,
    isSending: upload.isPending,
    progress,
    choose: () =>
      pickFile({ ...PDF, maxBytes: PHOTO_LIMITS.bytes }).then(
        (file) => file && upload.mutate(file),
        () => showFailure(new Error(VERIFICATION.pdf.unreadable)),
      ),
    remove: upload.reset,
  };
}
