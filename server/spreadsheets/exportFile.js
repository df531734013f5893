import { categoryOf } from "@tarim-agi/rules/categories";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";
import writeWorkbook from "write-excel-file/node";

import { COLUMNS } from "./columns.js";
import { formatUnitCell } from "./unitCell.js";
import { versionOf } from "./versions.js";

// The format reads "_x0041_" as "A", and the writer does not escape that.
const escaped = (value) => value.replace(/_(?=x[0-9a-f]{4}_)/gi, "_x005F_");

// A cell of the format "text" stays text even when it is edited and starts with "=".
const text = (value, style) => ({ value: escaped(value), type: String, format: "@", ...style });
const MUTED = { textColor: "#5B6472" };

const CELLS = {
  id: ({ id }) => text(id, MUTED),
  title: ({ title }) => text(title),
  price: ({ price }) => ({ value: price, type: Number }),
  unit: (ad) => text(formatUnitCell(ad)),
  quantity: ({ quantity }) => ({ value: quantity, type: Number }),
  category: ({ categoryId }) => text(categoryOf(categoryId).name),
  description: ({ description }) => text(description),
  province: ({ provinceId }) => text(provinceOf(provinceId).name),
  district: ({ districtId }) => text(districtOf(districtId).name),
  version: (ad) => text(versionOf(ad), MUTED),
};

/** Ads as the bytes of an .xlsx file. Without any it is a blank table to fill in. */
export function writeAds(ads) {
  const columns = Object.entries(COLUMNS);
  const header = columns.map(([, { name }]) =>
    text(name, { fontWeight: "bold", backgroundColor: "#ECFDF5" }),
  );
  const rows = ads.map((ad) => columns.map(([column]) => CELLS[column](ad)));
  return writeWorkbook([header, ...rows], {
    sheet: "İlanlar",
    stickyRowsCount: 1,
    columns: columns.map(([, { width }]) => ({ width })),
  }).toBuffer();
}
