import { causesOf } from "@tarim-agi/rules/hiding";

import { toIso } from "#server/platform/http/shapes.js";
import { personWithProfession } from "#server/profiles/person.js";
import { hoursOf } from "#server/profiles/publicProfile.js";

import { areaColumns, districtsIn, provincesIn } from "./area.js";

/**
 * A service as the API returns it.
 *
 * @typedef {object} Service
 * @property {string} id
 * @property {string} ownerId
 * @property {object} owner The expert: a Person with their profession and hours
 * @property {string} title
 * @property {string} description
 * @property {number} categoryId
 * @property {string | null} priceNote Free text, never compared or sorted
 * @property {number[]} areaProvinceIds
 * @property {number[]} areaDistrictIds Narrows those of the provinces that it names districts of
 * @property {"active" | "paused" | "hidden" | "deleted"} status
 */

// Between a service as the API has it and its row.

export function toServiceColumns({
  title,
  categoryId,
  description,
  priceNote = null,
  areaProvinceIds,
  areaDistrictIds,
}) {
  return { title, categoryId, description, priceNote, ...areaColumns(areaProvinceIds, areaDistrictIds) };
}

/** "active", "paused" by its owner, "hidden" by any cause, or "deleted". */
export const serviceStatus = ({ state, hiddenBy }) =>
  state !== "deleted" && hiddenBy !== 0 ? "hidden" : state;

export function toService(row) {
  return {
    id: row.id,
    ownerId: row.ownerId,
    title: row.title,
    categoryId: row.categoryId,
    description: row.description,
    priceNote: row.priceNote,
    areaProvinceIds: provincesIn(row),
    areaDistrictIds: districtsIn(row),
    status: serviceStatus(row),
    createdAt: toIso(row.createdAt),
    updatedAt: toIso(row.updatedAt),
    owner: { ...personWithProfession(row), ...hoursOf(row) },
  };
}

export const toOwnService = (row) => ({ ...toService(row), hiddenCauses: causesOf(row.hiddenBy) });
