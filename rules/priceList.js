import { UNIT_FIELDS } from "./changes.js";
import { accept, reject } from "./reading.js";

// A price list is edited as cells, each named by its ad and its field, as in "<ad id>:price".

export const PRICE_LIST_FIELDS = ["price", "quantity"];

export const cellName = (id, field) => `${id}:${field}`;

/** The ad's `id` and the `field` that a cell's name stands for. */
export function readCellName(name) {
  const [id, field] = name.split(":");
  return { id, field };
}

/** Every cell that these ads, or changes of ads, have. Its value is `valueOf(ad, field)`. */
export function cellsOf(ads, valueOf = (ad, field) => ad[field]) {
  const cells = ads.flatMap((ad) =>
    PRICE_LIST_FIELDS.filter((field) => field in ad).map((field) => [
      cellName(ad.id, field),
      valueOf(ad, field),
    ]),
  );
  return Object.fromEntries(cells);
}

/** What an ad's amounts count, as cells that are never edited: the server only checks that they still hold. */
export const unitCellsOf = (ad) =>
  Object.fromEntries(UNIT_FIELDS.map((field) => [cellName(ad.id, field), ad[field]]));

/** The reverse of `cellsOf`. */
export function changesIn(cells) {
  const byId = {};
  for (const [name, value] of Object.entries(cells)) {
    const { id, field } = readCellName(name);
    byId[id] = { ...byId[id], id, [field]: value };
  }
  return Object.values(byId);
}

/**
 * The values of a column copied from a spreadsheet, without its heading, for a list of `rows`. An empty
 * cell is "". A column of another length would put prices beside the wrong ads, and is refused.
 */
export function readPastedColumn(text, { rows, mayBeShorter }) {
  const lines = text
    .replace(/\r?\n$/, "")
    .split(/\r\n?|\n/)
    .map((line) => line.trim());
  if (lines.some((line) => line.includes("\t")))
    return reject("Birden çok sütun kopyalamışsınız. Yalnızca sayıların sütununu kopyalayın.");

  const values = /^\D+$/.test(lines[0]) && /\p{L}/u.test(lines[0]) ? lines.slice(1) : lines;
  if (!values.some(Boolean)) return reject("Tablonuzdan kopyaladığınız sayıları yapıştırın.");
  if (values.slice(rows).some(Boolean) || (values.length < rows && !mayBeShorter))
    return reject(`${values.length} satır yapıştırdınız, ama yazılacak ${rows} ilan var.`);
  return accept(values.slice(0, rows));
}

function isOneKeyApart(...texts) {
  const [shorter, longer] = texts.sort((a, b) => a.length - b.length);
  return [...longer].some((_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter);
}

/**
 * Phones paste a column into a one-line input with spaces for its line ends. Returns that column, or
 * null if `text` is not several numbers, or is what one key made of the text `before`.
 */
export function unfoldColumn(text, before) {
  const cells = text.trim().split(/\r\n|\s/);
  const isColumn = cells.length > 1 && cells.every((cell) => /^(₺?\d[\d.,]*)?$/.test(cell));
  return isColumn && !isOneKeyApart(text, before ?? "") ? cells.join("\n") : null;
}
