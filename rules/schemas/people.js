import { PROFILE_TYPES } from "../permissions.js";
import { accept, reject } from "../reading.js";
import { districtField, idField, provinceField, readField } from "./fields.js";
import { areaFields, pageField, searchField } from "./query.js";
import { object, string } from "./yup.js";

export const followSchema = object({ followeeId: idField().required() });
export const blockParams = object({ profileId: idField().required() });

function readBounds(typed) {
  const edges = typed.split(",").map((edge) => (edge.trim() === "" ? NaN : Number(edge)));
  const [west, south, east, north] = edges;
  const isOrdered = (low, high, limit) => -limit <= low && low <= high && high <= limit;
  // A map that is zoomed far out reports longitudes past 180.
  return edges.length === 4 && isOrdered(west, east, 720) && isOrdered(south, north, 90)
    ? accept({ west, south, east, north })
    : reject("Harita alanını batı,güney,doğu,kuzey biçiminde verin. Örnek: 32.1,37.5,33.0,38.2");
}

export const pinsQuery = object({
  q: searchField(),
  type: string().oneOf(PROFILE_TYPES),
  province: provinceField(),
  district: districtField(),
  bounds: readField(readBounds),
  ...areaFields(),
});

export const peopleQuery = pinsQuery.shape({ page: pageField() });
