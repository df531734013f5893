import { formatDecimal } from "@tarim-agi/rules/numbers";
import { accept, reject } from "@tarim-agi/rules/reading";
import { plainLine } from "@tarim-agi/rules/text";
import { readWithUnit, UNIT_NAMES } from "@tarim-agi/rules/units";

import { COLUMNS } from "./columns.js";
import { readCategory, readDistrict, readProvince } from "./names.js";
import { readUnitCell } from "./unitCell.js";

const FORMULA_ERROR = /^#(?:[\p{Lu}/0]+[!?]|N\/A|YOK)$/u;
const EXPONENT = /^\d(?:[.,]\d+)?e[+-]?\d+$/i;
const ONE_GROUP = /(?<![\d.,])([1-9]\d{0,2})([.,])(\d{3})(?![\d.,])/;

/**
 * The form reads "1.250" as thousands and "1,250" as decimals, and a table saved abroad means the
 * reverse. Returns the Turkish spelling, or null where the table does not show which it is.
 */
function inTurkishMarks(typed, { decimals, decimalMark, delimiter }) {
  const [, , mark, group] = ONE_GROUP.exec(typed) ?? [];
  if (!mark || decimalMark === ",") return typed;
  if (mark === ",") return decimalMark ? typed.replace(",", "") : null;
  // A program writes no more decimals than there are, so 1.250 is thousands or was typed by hand.
  const mayBeDecimals = delimiter === "," && decimals === 3 && !group.endsWith("0");
  if (decimalMark) return mayBeDecimals ? typed.replace(".", ",") : null;
  return mayBeDecimals ? null : typed;
}

/** An amount as the form's own readers take it: in Turkish digits, with the `unit` of its heading. */
function readAmount(cell, options) {
  const { decimals, unit } = options;
  if (typeof cell === "string" && EXPONENT.test(cell))
    return readAmount(Number(cell.replace(",", ".")), options);

  // A formula's result has more digits than its cell shows.
  const typed =
    typeof cell === "number" ? formatDecimal(cell, { maxDecimals: decimals }) : inTurkishMarks(cell, options);
  if (typed !== null)
    return accept(unit && !readWithUnit(typed, accept).unit ? `${typed} ${UNIT_NAMES[unit]}` : typed);
  const [, whole, , group] = ONE_GROUP.exec(cell);
  return reject(
    `“${cell}” iki türlü okunabilir. Tam sayı ise ${whole}${group} yazın; değilse tablodaki küsuratları 18,50 gibi virgülle yazın.`,
  );
}

function cellProblem(cell) {
  if (cell instanceof Date) return "Bu hücre tarihe dönüşmüş. Biçimini değiştirip yeniden yazın.";
  if (typeof cell === "string" && FORMULA_ERROR.test(cell.trim()))
    return `Bu hücrede formül hatası var: ${cell}`;
  return null;
}

/**
 * Reads a row's filled cells into `typed`, the ad's fields as a form would hold them, and
 * `problems`, a message by field. `home` is the place that the ad has if the row names none.
 */
export function readCells(cells, { units, decimalMark, delimiter }, home) {
  const typed = {};
  const problems = {};
  const line = (cell) => plainLine(String(cell)).slice(0, 100);

  function amount(field, cell, decimals) {
    const { value, problem } = readAmount(typeof cell === "number" ? cell : line(cell), {
      decimals,
      unit: units[field],
      decimalMark,
      delimiter,
    });
    return problem ? reject(problem) : accept({ [field]: value });
  }

  const readers = {
    title: (cell) => accept({ title: String(cell) }),
    // Windows-1254 has no lira sign, so a cell formatted as currency is saved with "?" in its place.
    price: (cell) => amount("price", delimiter ? cell.replace("?", "₺") : cell, 2),
    unit: (cell) => readUnitCell(line(cell)),
    quantity: (cell) => amount("quantity", cell, 3),
    category: (cell) => readCategory(line(cell)),
    description: (cell) => accept({ description: String(cell) }),
    province: (cell) => readProvince(line(cell)),
    district: (cell) => (problems.provinceId ? accept({}) : readDistrict(line(cell), typed.provinceId, home)),
  };

  for (const [column, read] of Object.entries(readers)) {
    if (!(column in cells)) continue;
    const unreadable = cellProblem(cells[column]);
    const { value, problem } = unreadable ? reject(unreadable) : read(cells[column]);
    if (problem) problems[COLUMNS[column].fields[0]] = problem;
    else Object.assign(typed, value);
  }
  if (typed.provinceId && typed.provinceId !== home.provinceId && !typed.districtId)
    problems.districtId ??= "İlçeyi de yazın.";
  return { typed, problems };
}
