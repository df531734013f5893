import { fetchPage, loadPage } from "#server/platform/paging.js";
import { withoutBlocked } from "#server/profiles/blockQueries.js";
import { fetchNearest } from "#server/profiles/nearestQueries.js";
import { planSearch } from "#server/search/matchQueries.js";

import { coversDistrict, coversProvince } from "./area.js";
import { isAvailableAt } from "./availability.js";
import { isListed, withOwner } from "./queries.js";
import { SERVICE_INDEX } from "./searchIndex.js";

const NEWEST_BY_EXPERT = {
  by: {
    "services.ownerLatestAt": "integer",
    "services.ownerId": "text",
    "services.createdAt": "integer",
    "services.id": "text",
  },
  direction: "desc",
};

const listedServices = (db) => db.selectFrom("services").where(isListed);

function filteredServices(db, { category, province, district, availableAt, verified, owner, blockerId }) {
  return listedServices(db)
    .$call(withoutBlocked(blockerId, "services.ownerId"))
    .$if(Boolean(category), (rest) => rest.where("services.categoryId", "=", category))
    .$if(Boolean(verified), (rest) => rest.where("services.verification", "=", "verified"))
    .$if(Boolean(province), (rest) => rest.where(coversProvince(province)))
    .$if(Boolean(district), (rest) => rest.where(coversDistrict(district)))
    .$if(Boolean(availableAt), (rest) => rest.where(isAvailableAt(availableAt)))
    .$if(Boolean(owner), (rest) => rest.where("services.ownerId", "=", owner));
}

/** Nearest first, or newest first where the viewer's point is not known. An expert's services stand together. */
export async function findListedServices(db, { near, page, q, ...filters }) {
  const search = await planSearch(db, SERVICE_INDEX, q);
  const services = filteredServices(db, filters).$call(search.keep);
  const areFew = Boolean(filters.owner) || search.areFew;
  const keys = await (near
    ? fetchNearest(db, services, { table: "services", near, areFew, thenBy: ["ownerId", "id"] }, page)
    : fetchPage(services.select(Object.keys(NEWEST_BY_EXPERT.by)), NEWEST_BY_EXPERT, page));
  return loadPage(keys, (ids) => withOwner(listedServices(db)).where("services.id", "in", ids).execute());
}
