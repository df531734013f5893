import { districtOf, PROVINCES } from "@tarim-agi/rules/places";
import { sql } from "kysely";

// An area is one bit for each province. A JavaScript number holds fewer than 81, so it takes two.
// The districts that narrow it are a JSON list of "province:district".

const LOW_BITS = 41;

function flagOf(provinceId) {
  return { column: provinceId <= LOW_BITS ? "areaLow" : "areaHigh", bit: 2 ** ((provinceId - 1) % LOW_BITS) };
}

const entryOf = (districtId) => `${districtOf(districtId).provinceId}:${districtId}`;

export function areaColumns(provinceIds, districtIds = []) {
  const entries = districtIds.toSorted((a, b) => a - b).map(entryOf);
  const columns = { areaLow: 0, areaHigh: 0, areaDistricts: JSON.stringify(entries) };
  for (const { column, bit } of [...new Set(provinceIds)].map(flagOf)) columns[column] += bit;
  return columns;
}

const FLAGS = PROVINCES.map((_province, index) => ({ provinceId: index + 1, ...flagOf(index + 1) }));

export const provincesIn = (row) =>
  FLAGS.filter(({ column, bit }) => (row[column] / bit) & 1).map(({ provinceId }) => provinceId);

export const districtsIn = (row) => JSON.parse(row.areaDistricts).map((entry) => Number(entry.split(":")[1]));

/** A condition for `where`: the service's area has this province. */
export const coversProvince = (provinceId) => (row) => {
  const { column, bit } = flagOf(provinceId);
  return row(row.parens(`services.${column}`, "&", bit), "!=", 0);
};

/** A condition for `where`: `comesTo` of the rules, in SQL. */
export const coversDistrict = (districtId) => (row) => {
  const { provinceId } = districtOf(districtId);
  // A subquery, so that only a row which passes the index's own filters is read from the table.
  const admitsDistrict = sql`(
    select own."areaDistricts" not like ${`%"${provinceId}:%`} or own."areaDistricts" like ${`%"${entryOf(districtId)}"%`}
    from services as own where own.id = services.id)`;
  return row.and([coversProvince(provinceId)(row), admitsDistrict]);
};
