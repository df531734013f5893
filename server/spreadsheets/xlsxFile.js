import path from "node:path";

import { SPREADSHEET_LIMITS } from "@tarim-agi/rules/limits";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";

import { Refusal } from "#server/platform/errors.js";

import { tooMuchContent, unsupportedFile } from "./errors.js";

const MOST_CELLS = 1_000_000;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

export const isZip = (bytes) => strFromU8(bytes.subarray(0, 4), true) === "PK\x03\x04";

/** No part is inflated beyond the size that it declares, so the declared sizes bound the memory. */
function unzipXml(bytes) {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += originalSize;
      if (total > SPREADSHEET_LIMITS.unzippedBytes) throw tooMuchContent();
      return true;
    },
  });
}

const isFilled = (cells) => cells.some((cell) => cell !== null);

const columnNumber = (letters) =>
  [...letters].reduce((sum, letter) => 26 * sum + parseInt(letter, 36) - 9, 0);

/** The reader fills the whole rectangle up to the farthest cell. */
function requireCompact(sheetXml) {
  let [width, height] = [0, 0];
  for (const [, letters, line] of sheetXml.matchAll(FILLED_CELL))
    [width, height] = [Math.max(width, columnNumber(letters)), Math.max(height, line)];
  if (width * height > MOST_CELLS) throw tooMuchContent();
}

/** The reader would return a failed formula as an empty cell, which means "no change". */
const withErrorsAsText = (sheetXml) => sheetXml.replace(/(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g, '$1"str"');

const tagsIn = (xml, name) => xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, "g")) ?? [];
const attribute = (tag, name) => new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1];

/** The name of each sheet's part, in the workbook's order. */
function sheetParts(parts) {
  const relations = tagsIn(strFromU8(parts["xl/_rels/workbook.xml.rels"]), "Relationship");
  return tagsIn(strFromU8(parts["xl/workbook.xml"]), "sheet").map((sheet) => {
    const relation = relations.find((tag) => attribute(tag, "Id") === attribute(sheet, "id"));
    return path.posix.resolve("/xl", attribute(relation, "Target")).slice(1);
  });
}

/** A cell that is merged down several rows, such as a district's name, holds for each of them. */
function fillMerged(rows, sheetXml) {
  for (const tag of tagsIn(sheetXml, "mergeCell")) {
    const [, letters, first, last] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(attribute(tag, "ref")) ?? [];
    if (!letters) continue;
    const column = columnNumber(letters) - 1;
    for (const cells of rows.slice(first, last).filter(isFilled)) cells[column] = rows[first - 1][column];
  }
}

/** Every sheet as `{ name, rows }`, each row as `{ line, cells }`. */
export async function readSheets(bytes) {
  try {
    const parts = unzipXml(bytes);
    const xmls = sheetParts(parts).map((name) => {
      const xml = strFromU8(parts[name]);
      requireCompact(xml);
      parts[name] = strToU8(withErrorsAsText(xml));
      return xml;
    });
    const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
    // A sheet that holds a chart has no data.
    return sheets.map(({ sheet, data = [] }, index) => {
      fillMerged(data, xmls[index]);
      return {
        name: sheet,
        rows: data.flatMap((cells, at) => (isFilled(cells) ? [{ line: at + 1, cells }] : [])),
      };
    });
  } catch (error) {
    throw error instanceof Refusal ? error : unsupportedFile();
  }
}
