import { sql } from "kysely";

import { fetchPage } from "#server/platform/paging.js";
import { planSearch, sortedHolders } from "#server/platform/search.js";

export const BY_NAME = { by: { "profiles.nameKey": "text", "profiles.id": "text" }, direction: "asc" };

export const planNameSearch = (db, query, rareBelow) =>
  planSearch(db, query, { table: "profiles", idColumns: { profile: "id" }, rareBelow });

/** One page of the ids of those `profiles` whose name matches a query, in the order `BY_NAME`. */
export async function fetchNamed(db, profiles, query, page) {
  const search = await planNameSearch(db, query);
  if (!search.areCommon)
    return fetchPage(profiles.select(["nameKey", "id"]).where(search.fromWords), BY_NAME, page);

  // People with a common name stand together in the list, perhaps far from its top.
  const isMatch = profiles.select(sql.lit(1).as("one")).whereRef("id", "=", "itemId").where(search.rowByRow);
  const holders = sortedHolders(db, search).where(isMatch, "=", sql.lit(1));
  const { items, nextPage } = await fetchPage(
    holders,
    { ...BY_NAME, by: { sortKey: "text", itemId: "text" } },
    page,
  );
  return { items: items.map(({ itemId }) => ({ id: itemId })), nextPage };
}
