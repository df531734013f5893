import { XLSX_TYPE } from "@tarim-agi/rules/spreadsheets";

import { download } from "./downloads";
import { sendFile } from "./uploads";

// `part` is a picked file's, or pasted text.
export const spreadsheetsApi = {
  download: (name) => download("/me/ads/export", { name, mimeType: XLSX_TYPE }),
  preview: (part) => sendFile("/me/ads/import", part),
  apply: (part, { preview, keep, overwrite }) =>
    sendFile("/me/ads/import", part, {
      params: { apply: true, preview, keep: keep.join(), overwrite: overwrite.join() },
    }),
};
