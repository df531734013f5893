import { SPREADSHEET_LIMITS } from "@tarim-agi/rules/limits";
import { tidyLine } from "@tarim-agi/rules/text";

import { COLUMNS, findHeader, keyOf } from "./columns.js";
import { badFile, tooManyRows } from "./errors.js";
import { readText } from "./textFile.js";
import { isZip, readSheets } from "./xlsxFile.js";

const MOST_IGNORED = 30;

const isBlank = (cell) => /^[-–—]?$/.test(tidyLine(String(cell ?? "")));
const quoted = (names) => names.map((name) => `“${tidyLine(name)}”`).join(" ve ");

function isSum(cells) {
  const [label, ...others] = cells.filter((cell) => typeof cell === "string" && /\p{L}{3}/u.test(cell));
  return others.length === 0 && /^(genel|ara)?toplam$|^total$/.test(keyOf(label));
}

function chooseSheet(sheets) {
  const tables = sheets
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows) }))
    .filter(({ header }) => header);
  if (tables.length === 0)
    throw badFile(
      "Sütun adlarını bulamadık. Tablonun ilk satırında Başlık, Fiyat ve Açıklama gibi sütun adları olmalı.",
    );

  const filled = tables.filter(({ rows, header }) => rows.length > header.at + 1);
  if (filled.length > 1)
    throw badFile(
      `${quoted(filled.map(({ name }) => name))} sayfalarında ayrı tablolar var. Satırları tek sayfada toplayın.`,
    );
  return filled[0] ?? tables[0];
}

/** Of two columns for one thing, such as "Ürün" and "Başlık", the one with an export's name counts. */
function chooseColumns(candidates, headings) {
  const columns = Object.keys(COLUMNS).flatMap((name) => {
    const named = candidates.filter(({ column }) => column === name);
    const exact = named.filter(({ isExact }) => isExact);
    const best = exact.length > 0 ? exact : named;
    if (best.length > 1)
      throw badFile(
        `${quoted(best.map(({ index }) => headings[index]))} sütunlarından hangisinin kullanılacağı belli değil. Birini silin.`,
      );
    return best;
  });
  if (!columns.some(({ column }) => ["id", "title"].includes(column)))
    throw badFile("Tabloda Başlık sütunu yok. Ürün adlarının üstüne “Başlık” yazın.");
  return columns;
}

/** The mark, if any, that the table's amounts plainly use before their decimals. */
function decimalMarkOf(rows, delimiter) {
  const amounts = rows
    .flatMap(({ cells }) => [cells.price, cells.quantity])
    .filter((cell) => typeof cell === "string");
  if (amounts.some((amount) => /\d,\d{1,2}(?!\d)/.test(amount))) return ",";
  if (amounts.some((amount) => /\d\.\d{1,2}(?!\d)/.test(amount))) return ".";
  return delimiter === ";" ? "," : undefined;
}

/**
 * Finds the table of ads in a file. Returns `rows` of `{ line, cells, overflows }`, where `cells` holds
 * the filled ones by column; its `columns`; `units`, by the column whose heading names one; a text file's `delimiter`; `decimalMark`; and
 * `ignoredColumns`, the headings that are not used.
 */
export async function readTable(bytes) {
  if (bytes.length === 0) throw badFile("Bu dosya boş.");
  const sheet = chooseSheet(isZip(bytes) ? await readSheets(bytes) : [readText(bytes)]);
  const headings = sheet.rows[sheet.header.at].cells;
  const columns = chooseColumns(sheet.header.columns, headings);

  const toRow = ({ line, cells }) => ({
    line,
    cells: Object.fromEntries(
      columns
        .filter(({ index }) => !isBlank(cells[index]))
        .map(({ column, index }) => [column, cells[index]]),
    ),
    // A delimiter within a cell that is not quoted shifts the rest of its row.
    overflows: !cells.slice(headings.length).every(isBlank),
  });
  // A long table repeats its header, and may end in a sum.
  const isHeader = (cells) => columns.every(({ index }) => keyOf(cells[index]) === keyOf(headings[index]));
  const isData = ({ cells }) => !isHeader(cells) && !isSum(cells);

  const body = sheet.rows.slice(sheet.header.at + 1);
  if (body.length > SPREADSHEET_LIMITS.rows) throw tooManyRows();
  const rows = body
    .filter(isData)
    .map(toRow)
    .filter(({ cells }) => Object.values(cells).some(keyOf));
  if (rows.length === 0) throw badFile("Sütun adlarının altında hiç satır yok.");

  const isIgnored = (heading, at) => !isBlank(heading) && !columns.some(({ index }) => index === at);
  return {
    rows,
    columns: columns.map(({ column }) => column),
    units: Object.fromEntries(columns.map(({ column, unit }) => [column, unit])),
    delimiter: sheet.delimiter,
    decimalMark: decimalMarkOf(rows, sheet.delimiter),
    ignoredColumns: headings
      .filter(isIgnored)
      .slice(0, MOST_IGNORED)
      .map((heading) => tidyLine(String(heading)).slice(0, 60)),
  };
}
