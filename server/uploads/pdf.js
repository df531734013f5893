import { randomUUID } from "node:crypto";

import { PDF_LIMITS } from "@tarim-agi/rules/limits";
import { Piscina } from "piscina";

import { invalid, tooLarge } from "#server/platform/errors.js";

import { renderPage } from "./pictures.js";

/** A PDF names itself within this many bytes. */
export const PDF_HEAD_BYTES = 1024;

export const isPdf = (bytes) => bytes.subarray(0, PDF_HEAD_BYTES).includes("%PDF-");

const REFUSALS = {
  locked: () =>
    invalid({
      file: "Bu PDF şifreli olduğu için açılamadı. Şifresiz hâlini veya belgenin fotoğrafını yükleyin.",
    }),
  broken: () =>
    invalid({ file: "Bu PDF bozuk veya eksik inmiş. Yeniden indirin ya da belgenin fotoğrafını yükleyin." }),
  tooLong: ({ pageCount }) =>
    tooLarge(
      `Bu PDF ${pageCount} sayfa. En çok ${PDF_LIMITS.pages} sayfa olabilir; yalnızca gereken sayfaları yükleyin.`,
    ),
  tooHeavy: () =>
    tooLarge(
      "Bu PDF açılamayacak kadar ağır. Daha düşük çözünürlükte tarayın veya belgenin fotoğrafını yükleyin.",
    ),
};

// It starts when needed, and gives its memory back soon after.
const thread = new Piscina({
  filename: import.meta.resolve("./pdfWorker.js"),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5000,
  recordTiming: false,
});

/** A JPEG of each page. The time limit runs from the call, so call it for one file at a time. */
export async function renderPdf(original, signal = AbortSignal.timeout(PDF_LIMITS.seconds * 1000)) {
  // A view would take its whole buffer to the thread, with what other uploads left there.
  const file = { id: randomUUID(), bytes: new Uint8Array(original) };
  const pictures = [];
  let page;
  do {
    page = await thread.run({ ...file, index: pictures.length }, { signal }).catch((error) => {
      if (signal.aborted) return { problem: "tooHeavy" };
      throw error;
    });
    if (page.problem) throw REFUSALS[page.problem](page);
    pictures.push(await renderPage(page));
  } while (pictures.length < page.pageCount);
  return pictures;
}
