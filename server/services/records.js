import { causesOf } from "@tarim-agi/rules/hiding";

import { toIso } from "#server/platform/http/shapes.js";
import { personOf } from "#server/profiles/person.js";

import { areaColumns, provincesIn } from "./area.js";

// Between a service as the API has it and its row.

export function toServiceColumns({ title, categoryId, description, priceNote = null, areaProvinceIds }) {
  return { title, categoryId, description, priceNote, ...areaColumns(areaProvinceIds) };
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
    status: serviceStatus(row),
    createdAt: toIso(row.createdAt),
    updatedAt: toIso(row.updatedAt),
    owner: personOf(row),
  };
}

export const toOwnService = (row) => ({ ...toService(row), hiddenCauses: causesOf(row.hiddenBy) });
