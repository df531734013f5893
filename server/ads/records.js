import { AD_FIELDS } from "@tarim-agi/rules/adFields";
import { adStatus, expiresAt, hiddenCauses } from "@tarim-agi/rules/adLife";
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
  ...["id", "ownerId", "state", "hiddenBy", "createdAt", "publishedAt", "updatedAt"],
  ...FIELDS.map(({ column }) => column),
];

const tonKurusOf = ({ priceKurus, unit }) =>
  unit in KILOGRAMS_IN ? priceKurus * (KILOGRAMS_IN.ton / KILOGRAMS_IN[unit]) : null;

export function toAdColumns(content) {
  const columns = {};
  for (const { name, column, toColumn, absent } of FIELDS) {
    const value = content[name] ?? absent;
    columns[column] = value === null ? null : toColumn(value);
  }
  return { ...columns, tonKurus: tonKurusOf(columns) };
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
    owner: personOf(row),
  };
  for (const { name, column, fromColumn } of FIELDS)
    ad[name] = row[column] === null ? null : fromColumn(row[column]);
  return ad;
}

export function toOwnAd(row, now) {
  return { ...toAd(row, now), hiddenCauses: hiddenCauses(row, now), expiresAt: new Date(expiresAt(row)) };
}
