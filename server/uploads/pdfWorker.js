import { PDF_LIMITS, PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { Piscina } from "piscina";

import { openPdfium, OutOfMemory } from "./pdfium.js";

// From PDFium's fpdfview.h.
const ERRORS = { password: 4, security: 5 };
const FLAGS = { annotations: 0x01, rgba: 0x10 };
const WHITE = 0xffffffff;

async function openFile(id, bytes) {
  const library = await openPdfium();
  const address = library.pdfium.wasmExports.malloc(bytes.length);
  library.pdfium.HEAPU8.set(bytes, address);
  const document = library.FPDF_LoadMemDocument(address, bytes.length, "");
  if (!document)
    return { problem: Object.values(ERRORS).includes(library.FPDF_GetLastError()) ? "locked" : "broken" };

  const pageCount = library.FPDF_GetPageCount(document);
  if (pageCount > PDF_LIMITS.pages) return { problem: "tooLong", pageCount };
  // Without this, what was typed into a form's fields may be left out.
  const form = library.PDFiumExt_InitFormFillEnvironment(document, library.PDFiumExt_OpenFormFillInfo());
  return { id, library, document, form, pageCount };
}

function draw({ library, document, form, pageCount }, index) {
  const page = library.FPDF_LoadPage(document, index);
  if (!page) return { problem: "broken" };
  library.FORM_OnAfterLoadPage(page, form);

  const sides = [library.FPDF_GetPageWidthF(page), library.FPDF_GetPageHeightF(page)];
  const scale = PHOTO_LIMITS.documentSide / Math.max(...sides);
  const [width, height] = sides.map((side) => Math.round(side * scale));
  const bitmap = library.FPDFBitmap_Create(width, height, 1);
  if (!bitmap) return { problem: "broken" };

  const drawing = [bitmap, page, 0, 0, width, height, 0, FLAGS.annotations | FLAGS.rgba];
  library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  library.FPDF_RenderPageBitmap(...drawing);
  library.FPDF_FFLDraw(form, ...drawing);
  const start = library.FPDFBitmap_GetBuffer(bitmap);
  const pixels = library.pdfium.HEAPU8.slice(start, start + width * height * 4);

  library.FPDFBitmap_Destroy(bitmap);
  library.FORM_OnBeforeClosePage(page, form);
  library.FPDF_ClosePage(page);
  return Piscina.move({
    [Piscina.transferableSymbol]: [pixels.buffer],
    [Piscina.valueSymbol]: { pageCount, width, height, pixels },
  });
}

// It stays open from one of its pages to the next.
let file;

/** Returns `{ pageCount, width, height, pixels }` for one page of the file `id`, or a `problem`. */
export default async function drawPage({ id, bytes, index }) {
  try {
    if (file?.id !== id) file = await openFile(id, bytes);
    return file.problem ? file : draw(file, index);
  } catch (error) {
    if (error instanceof OutOfMemory) return { problem: "tooHeavy" };
    if (error instanceof WebAssembly.RuntimeError) return { problem: "broken" };
    throw error;
  }
}
