import { SPREADSHEET_LIMITS } from "@tarim-agi/rules/limits";
import { CsvError, parse } from "csv-parse/sync";
import jschardet from "jschardet";

import { findHeader, HEADER_WITHIN } from "./columns.js";
import { badFile, tooManyRows, tooMuchContent, unsupportedFile } from "./errors.js";

const DELIMITERS = ["\t", ";", ","];

// As many as Excel has.
const MOST_COLUMNS = 16_384;

// The names that jschardet returns, and the labels that TextDecoder knows them by.
const ENCODINGS = { "utf-8": "utf-8", "utf-16-le": "utf-16le", "windows-1254": "windows-1254" };

function decode(bytes) {
  const { encoding } = jschardet.detect(bytes, { detectEncodings: Object.values(ENCODINGS) });
  if (!encoding) throw unsupportedFile();
  return new TextDecoder(ENCODINGS[encoding.toLowerCase()]).decode(bytes);
}

/** `line` counts rows as a spreadsheet does, where a cell of several lines is in one row. */
function parseRows(text, options) {
  const rows = [];
  let records = 0;
  try {
    parse(text, {
      ...options,
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      on_record(cells, { empty_lines: emptyLines }) {
        records += 1;
        if (cells.length > MOST_COLUMNS) throw tooMuchContent();
        if (cells.some((cell) => cell.trim())) rows.push({ line: records + emptyLines, cells });
        if (rows.length > SPREADSHEET_LIMITS.rows + HEADER_WITHIN) throw tooManyRows();
      },
    });
    return { rows };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, brokenLine: records + error.empty_lines + 1 };
  }
}

/** CSV or pasted cells as one sheet, `{ rows, delimiter }`. The delimiter is the one that reveals most columns. */
export function readText(bytes) {
  const text = decode(bytes);
  const columnCount = (delimiter) =>
    findHeader(parseRows(text, { delimiter, to: HEADER_WITHIN }).rows)?.columns.length ?? 0;
  const counts = DELIMITERS.map(columnCount);
  const delimiter = DELIMITERS[counts.indexOf(Math.max(...counts))];

  const { rows, brokenLine } = parseRows(text, { delimiter });
  if (brokenLine) throw badFile(`${brokenLine}. satırda açılan tırnak işareti (") kapanmamış.`);
  return { rows, delimiter };
}
