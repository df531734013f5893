import { fold, tidyLine } from "@tarim-agi/rules/text";
import { unitNamed } from "@tarim-agi/rules/units";

/** A header is looked for in this many rows from the top. */
export const HEADER_WITHIN = 30;

/**
 * The columns, in the order of an export. `name` is the one that an export writes, and `also` lists
 * what people call it in their own tables. `fields` are the ad's fields that it holds.
 */
export const COLUMNS = {
  id: { name: "İlan no", also: ["İlan numarası", "İlan kimliği"], width: 12 },
  title: {
    name: "Başlık",
    also: [
      "İlan başlığı",
      "İlan adı",
      "Ürün",
      "Ürünler",
      "Ürün adı",
      "Ürün ismi",
      "Ürün başlığı",
      "Ürün cinsi",
      "Malın cinsi",
      "Malın adı",
      "Mal adı",
      "Stok adı",
      "Cinsi",
      "Adı",
      "İsim",
      "Title",
      "Product",
    ],
    fields: ["title"],
    width: 40,
  },
  price: {
    name: "Fiyat",
    also: [
      "Fiyatı",
      "Fiyatlar",
      "Birim fiyat",
      "Birim fiyatı",
      "Satış fiyatı",
      "Ürün fiyatı",
      "Yeni fiyat",
      "Güncel fiyat",
      "Liste fiyatı",
      "Price",
    ],
    fields: ["price"],
    isAmount: true,
    width: 14,
  },
  unit: {
    name: "Birim",
    also: ["Birimi", "Ölçü birimi", "Satış birimi", "Unit"],
    fields: ["unit", "pack"],
    width: 14,
  },
  quantity: {
    name: "Miktar",
    also: ["Miktarı", "Stok", "Stok miktarı", "Stok adedi", "Mevcut", "Mevcut miktar", "Adet", "Quantity"],
    fields: ["quantity"],
    isAmount: true,
    width: 12,
  },
  category: {
    name: "Kategori",
    also: ["Kategorisi", "Ürün kategorisi", "Ürün grubu", "Category"],
    fields: ["categoryId"],
    width: 26,
  },
  description: {
    name: "Açıklama",
    also: [
      "Açıklaması",
      "Açıklamalar",
      "Ürün açıklaması",
      "İlan açıklaması",
      "Detay",
      "Ayrıntı",
      "Özellikler",
      "Description",
    ],
    fields: ["description"],
    width: 60,
  },
  province: { name: "İl", also: ["İli", "Şehir", "Vilayet"], fields: ["provinceId"], width: 16 },
  district: { name: "İlçe", also: ["İlçesi"], fields: ["districtId"], width: 16 },
  version: { name: "Sürüm", also: [], width: 10 },
};

/** The words of a cell in lower-case ASCII, without punctuation. */
export const wordsIn = (cell) => fold(tidyLine(String(cell ?? ""))).match(/[\p{L}\p{N}$€£]+/gu) ?? [];

/** What two spellings of one name have in common. */
export const keyOf = (cell) => wordsIn(cell).join("");

const COLUMN_BY_NAME = new Map(
  Object.entries(COLUMNS).flatMap(([column, { name, also }]) =>
    [name, ...also].map((each) => [keyOf(each), column]),
  ),
);

const REMARKS = ["tl", "try", "lira", "kdv", "dahil", "zorunlu"];

/** "Fiyat (TL/kg)" and "Kilo fiyatı" name the unit of their amounts too. */
function readHeading(cell) {
  const words = wordsIn(cell).filter((word) => !REMARKS.includes(word));
  const name = words.join("");
  const column = COLUMN_BY_NAME.get(name);
  if (column) return { column, isExact: name === keyOf(COLUMNS[column].name) };

  const units = words.filter(unitNamed);
  const amount = COLUMN_BY_NAME.get(words.filter((word) => !unitNamed(word)).join(""));
  return COLUMNS[amount]?.isAmount && units.length === 1
    ? { column: amount, unit: unitNamed(units[0]) }
    : null;
}

/** The columns that a row names, as `{ column, index, unit, isExact }`, if it is a header. */
function readHeader(cells) {
  const columns = cells.flatMap((cell, index) => {
    const heading = typeof cell === "string" && cell.length < 60 && readHeading(cell);
    return heading ? [{ ...heading, index }] : [];
  });
  return new Set(columns.map(({ column }) => column)).size >= 2 ? columns : null;
}

/** The header among the first rows, as `{ at, columns }`. A row of group names above it names fewer. */
export function findHeader(rows) {
  const headers = rows.slice(0, HEADER_WITHIN).map(({ cells }, at) => ({ at, columns: readHeader(cells) }));
  const first = headers.find(({ columns }) => columns);
  const next = first && headers[first.at + 1];
  return next?.columns?.length > first?.columns.length ? next : first;
}
