import { deflateSync } from "node:zlib";

// As many official documents are: in Windows-1254, with a font that is named but not included.
const FONT = `<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding<</BaseEncoding/WinAnsiEncoding
  /Differences[208/Gbreve 221/Idotaccent/Scedilla 240/gbreve 253/dotlessi/scedilla]>>>>`;

/** A PDF of equal A4 pages, each drawn by the operators in `content`. */
export function samplePdf({
  pages = 1,
  rotate = 0,
  content = "BT /F 28 Tf 60 740 Td (Mezun Belgesi: Ay\xfee Da\xf0) Tj ET",
  trailer = "",
} = {}) {
  const stream = deflateSync(Buffer.from(content, "latin1")).toString("latin1");
  const page = `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Rotate ${rotate}/Contents 3 0 R/Resources<</Font<</F ${FONT}>>>>>>`;
  const kids = Array.from({ length: pages }, (_, index) => `${index + 4} 0 R`);
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    `<</Type/Pages/Count ${pages}/Kids[${kids.join(" ")}]>>`,
    `<</Length ${stream.length}/Filter/FlateDecode>>stream\n${stream}\nendstream`,
    ...kids.map(() => page),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join("");
  return Buffer.from(`%PDF-1.4\n${body}trailer<</Root 1 0 R${trailer}>>\n%%EOF`, "latin1");
}
