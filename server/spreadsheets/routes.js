import { buffer } from "node:stream/consumers";

import multipart from "@fastify/multipart";
import { SPREADSHEET_LIMITS } from "@tarim-agi/rules/limits";
import { importQuery } from "@tarim-agi/rules/schemas/spreadsheet";
import { FILE_TOO_LARGE, XLSX_TYPE } from "@tarim-agi/rules/spreadsheets";
import { MINUTE } from "@tarim-agi/rules/time";

import { tooLarge } from "#server/platform/errors.js";

import { exportAds, importAds } from "./actions.js";
import { badFile } from "./errors.js";
import { importRefusalShape, importShape } from "./shapes.js";
import { openSpreadsheetThread } from "./thread.js";

const FILES = { max: 30, timeWindow: MINUTE };

/** The multipart field `file`, which is a file or plain text. */
async function receiveFile(request) {
  let part, bytes;
  try {
    part = (await request.parts().next()).value;
    bytes = part.file ? await buffer(part.file) : Buffer.from(part.value);
  } catch {
    // The rest must be read, or the connection stalls before the client gets the reason.
    request.raw.unpipe().resume();
    throw badFile("Dosya alınamadı. Yeniden deneyin.");
  }
  if (part.file?.truncated || part.valueTruncated) throw tooLarge(FILE_TOO_LARGE);
  return bytes;
}

export default async function spreadsheetRoutes(app) {
  const { context } = app;
  const thread = openSpreadsheetThread();
  app.addHook("onClose", thread.close);

  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: SPREADSHEET_LIMITS.bytes, fieldSize: SPREADSHEET_LIMITS.bytes, parts: 1 },
  });

  app.get("/me/ads/export", {
    config: { access: "account", rateLimit: FILES },
    schema: { summary: "The caller's active ads as an .xlsx file" },
    async handler({ caller }, reply) {
      const file = await exportAds(context, caller, thread);
      return reply
        .type(XLSX_TYPE)
        .header("content-disposition", 'attachment; filename="ilanlarim.xlsx"')
        .send(file);
    },
  });

  app.post("/me/ads/import", {
    config: { access: "member", rateLimit: FILES },
    schema: {
      summary: "Preview or apply a table of ads: .xlsx, CSV or pasted cells, as the multipart field `file`",
      querystring: importQuery,
      response: { 200: importShape, 422: importRefusalShape },
    },
    async handler(request, reply) {
      const { caller, query: options } = request;
      const result = await importAds(context, caller, { thread, bytes: await receiveFile(request), options });
      const refused = options.apply && result.rows.find(({ action }) => action === "error");
      if (!refused) return result;
      const message = `Hiçbir satır kaydedilmedi. ${refused.line}. satır: ${Object.values(refused.fields)[0]}`;
      return reply.code(422).send({ code: "invalid_rows", message, ...result });
    },
  });
}
