import readWorkbook from "read-excel-file/node";
import writeWorkbook from "write-excel-file/node";

export const DESCRIPTION = "Kooperatif üyelerinin bu yılki mahsulü.";

const CROPS = ["domates", "biber", "patlıcan", "salatalık", "patates", "soğan", "elma", "armut", "nohut"];

/** A header and this many products, as a cooperative would list them. */
export const productTable = (count) => [
  ["Başlık", "Fiyat", "Miktar", "Açıklama"],
  ...Array.from({ length: count }, (_, index) => [
    `Yerli ${CROPS[index % CROPS.length]}, ${index + 1}. parti`,
    10.5 + index,
    1000,
    DESCRIPTION,
  ]),
];

export const toXlsx = (rows) => writeWorkbook(rows).toBuffer();

export const fromXlsx = async (bytes) => (await readWorkbook(bytes))[0].data;

/** A request body with bytes as a file, or with a string as pasted text. */
export function fileBody(content) {
  const body = new FormData();
  body.set("file", typeof content === "string" ? content : new Blob([content]));
  return body;
}
