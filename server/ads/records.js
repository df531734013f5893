import { AD_FIELDS } from "@tarim-agi/rules/adFields";
import { adStatus, expiresAt, hiddenCauses } from "@tarim-agi/rules/adLife";
import { kilogramsPerUnit } from "@tarim-agi/rules/packs";
import { KILOGRAMS_IN } from "@tarim-agi/rules/units";

import { personOf } from "#server/profiles/person.js";

// Between an ad as the API has it and its row, where amounts are whole numbers.

const same = (value) => value;

const FIELDS = Object.entries(AD_FIELDS).map(([name, field]) => {
  const { column = name, toColumn = same, fromColumn = same, absent = null } = field;
  return { name, column, toColumn, fromColumn, absent };
});

/** The columns that `toAd` reads. */
export const AD_COLUMNS = [
  ...["id", "ownerId", "state", "hiddenBy", "createdAt", "publishedAt", "updatedAt", "priceChangedAt"],
  ...FIELDS.map(({ column }) => column),
];

/** What lists compare by weight: the price of a ton, and the whole lot's kilograms. */
function weightColumns({ priceKurus, quantityThousandths }, kilograms) {
  return {
    tonKurus: kilograms && Math.max(1, Math.round((priceKurus * KILOGRAMS_IN.ton) / kilograms)),
    lotKg: kilograms && quantityThousandths && Math.floor((quantityThousandths * kilograms) / 1000),
  };
}

export function toAdColumns(content) {
  const columns = {};
  for (const { name, column, toColumn, absent } of FIELDS) {
    const value = content[name] ?? absent;
    columns[column] = value === null ? null : toColumn(value);
  }
  return { ...columns, ...weightColumns(columns, kilogramsPerUnit(content)) };
}

const PRICE_COLUMNS = ["priceKurus", "unit", "pack"];

/** The columns for an edit of the ad in `row`. */
export function toEditedColumns(content, row, now) {
  const columns = toAdColumns(content);
  const isRepriced = PRICE_COLUMNS.some((column) => columns[column] !== row[column]);
  return { ...columns, ...(isRepriced && { priceChangedAt: now }) };
}

// Times stay dates, which the serialiser writes faster than `toISOString` does.
export function toAd(row, now) {
  const ad = {
    id: row.id,
    ownerId: row.ownerId,
    status: adStatus(row, now),
    createdAt: new Date(row.createdAt),
    publishedAt: new Date(row.publishedAt),
    updatedAt: new Date(row.updatedAt),
    priceChangedAt: row.priceChangedAt && new Date(row.priceChangedAt),
    owner: personOf(row),
  };
  for (const { name, column, fromColumn } of FIELDS)
    ad[name] = row[column] === null ? null : fromColumn(row[column]);
  return ad;
}

export function toOwnAd(row, now) {
  return { ...toAd(row, now), hiddenCauses: hiddenCauses(row, now), expiresAt: new Date(expiresAt(row)) };
}
