import { fetchPage, loadPage } from "#server/platform/paging.js";
import { fetchMatches, planSearch } from "#server/platform/search.js";
import { fetchNearest } from "#server/profiles/nearestQueries.js";

import { coversProvince } from "./area.js";
import { isListed, NEWEST_FIRST, withOwner } from "./queries.js";

const SERVICE_OR_NAME = { table: "services", idColumns: { service: "id", profile: "ownerId" } };

const listedServices = (db) => db.selectFrom("services").where(isListed);

function filteredServices(db, { category, province, verified, owner }) {
  return listedServices(db)
    .$if(Boolean(category), (rest) => rest.where("services.categoryId", "=", category))
    .$if(Boolean(verified), (rest) => rest.where("services.verification", "=", "verified"))
    .$if(Boolean(province), (rest) => rest.where(coversProvince(province)))
    .$if(Boolean(owner), (rest) => rest.where("services.ownerId", "=", owner));
}

/** Nearest first, or newest first where the viewer's point is not known. */
export async function findListedServices(db, { near, q, page, ...filters }) {
  const services = filteredServices(db, filters);
  if (!near && !q) return fetchPage(withOwner(services), NEWEST_FIRST, page);

  const search = q && (await planSearch(db, q, SERVICE_OR_NAME));
  const keys = await (near
    ? fetchNearest(db, services, { table: "services", near, search, areFew: Boolean(filters.owner) }, page)
    : fetchMatches(db, services, search, NEWEST_FIRST, page));
  return loadPage(keys, (ids) => withOwner(listedServices(db)).where("services.id", "in", ids).execute());
}
