import { fetchPage, loadPage } from "#server/platform/paging.js";
import { withoutBlocked } from "#server/profiles/blockQueries.js";
import { fetchNearest } from "#server/profiles/nearestQueries.js";
import { matching } from "#server/search/matchQueries.js";

import { coversProvince } from "./area.js";
import { isListed, NEWEST_FIRST, withOwner } from "./queries.js";
import { SERVICE_INDEX } from "./searchIndex.js";

const listedServices = (db) => db.selectFrom("services").where(isListed);

function filteredServices(db, { category, province, verified, owner, q, blockerId }) {
  return listedServices(db)
    .$call(matching(db, SERVICE_INDEX, q))
    .$call(withoutBlocked(blockerId, "services.ownerId"))
    .$if(Boolean(category), (rest) => rest.where("services.categoryId", "=", category))
    .$if(Boolean(verified), (rest) => rest.where("services.verification", "=", "verified"))
    .$if(Boolean(province), (rest) => rest.where(coversProvince(province)))
    .$if(Boolean(owner), (rest) => rest.where("services.ownerId", "=", owner));
}

/** Nearest first, or newest first where the viewer's point is not known. */
export async function findListedServices(db, { near, page, ...filters }) {
  const services = filteredServices(db, filters);
  const areFew = Boolean(filters.owner || filters.q);
  const keys = await (near
    ? fetchNearest(db, services, { table: "services", near, areFew }, page)
    : fetchPage(services.select(Object.keys(NEWEST_FIRST.by)), NEWEST_FIRST, page));
  return loadPage(keys, (ids) => withOwner(listedServices(db)).where("services.id", "in", ids).execute());
}
