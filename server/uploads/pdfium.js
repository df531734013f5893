import { readFile } from "node:fs/promises";

import { init } from "@embedpdf/pdfium";
import { PDF_LIMITS } from "@tarim-agi/rules/limits";

const read = (specifier) => readFile(new URL(import.meta.resolve(specifier)));

const PROGRAM = await WebAssembly.compile(await read("@embedpdf/pdfium/pdfium.wasm"));
const FONT = await read("@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf");

export class OutOfMemory extends Error {}

/** A thread's limits do not cover WebAssembly's memory, so PDFium's own requests for more are capped. */
function instantiateWasm(imports, done) {
  function resize(bytes) {
    // If it were only refused, it would leave a large picture out and draw the rest.
    if (bytes >>> 0 > PDF_LIMITS.memory) throw new OutOfMemory();
    return imports.env.emscripten_resize_heap(bytes);
  }
  const env = { ...imports.env, emscripten_resize_heap: resize };
  const instance = new WebAssembly.Instance(PROGRAM, { ...imports, env });
  done(instance, PROGRAM);
  return instance.exports;
}

/** PDFium's substitutes for a font that a file does not include lack ğ, ş and İ. Ours has them, at Arial's widths. */
function installFont({ pdfium, FPDF_SetSystemFontInfo }) {
  // A signature has a letter for the result and for each argument.
  const mapFont = pdfium.addFunction(() => 1, "iiiiiiii");
  const getFontData = pdfium.addFunction((_info, _font, table, buffer, size) => {
    if (table !== 0) return 0;
    if (size >= FONT.length) pdfium.HEAPU8.set(FONT, buffer);
    return FONT.length;
  }, "iiiiii");

  // FPDF_SYSFONTINFO of fpdf_sysfontinfo.h: its version, then its callbacks.
  const fields = [1, 0, 0, mapFont, 0, getFontData, 0, 0, 0];
  const info = pdfium.wasmExports.malloc(fields.length * 4);
  pdfium.HEAP32.set(fields, info / 4);
  FPDF_SetSystemFontInfo(info);
}

/** A PDFium for one file. Its memory is its own, so no file meets another, and is dropped whole. */
export async function openPdfium() {
  const library = await init({ instantiateWasm });
  library.PDFiumExt_Init();
  installFont(library);
  return library;
}
