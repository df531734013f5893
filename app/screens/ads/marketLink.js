import { paramsFor } from "./marketFilters";

/** The `to` of a link to the market with these filters. Back returns to where it was followed. */
export const marketLink = (filters) => ["Home", { screen: "AdList", params: paramsFor(filters) }];
